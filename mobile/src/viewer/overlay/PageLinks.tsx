import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { textUnder } from '../../documents/textPlaces';
import type { PageContent, Target } from '../../device/pdf/content';
import { placed } from './placed';
import { Spot } from './Spot';

interface Props {
  content: PageContent;
  onLink: (target: Target) => void;
}

/** Each is the size of its words, as a link in running text is. */
export function PageLinks({ content, onLink }: Props): ReactElement[] {
  const { t } = useTranslation();
  const words = useMemo(() => content.links.map(({ rect }) => textUnder(content, rect)), [content]);
  const nameOf = (target: Target): string => {
    if (target.kind === 'page') return t('find.page', { page: target.page });
    return target.kind === 'web' ? target.url : t('find.link.missing');
  };
  return content.links.map(({ rect, target }, index) => (
    <Spot
      key={index}
      testID="page-link"
      role="link"
      aria-label={words[index] || nameOf(target)}
      onPress={() => onLink(target)}
      style={[placed(rect), styles.link]}
    />
  ));
}

const styles = StyleSheet.create({ link: { backgroundColor: 'rgba(37, 99, 235, 0.08)' } });
