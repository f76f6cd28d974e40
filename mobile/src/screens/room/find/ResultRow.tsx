import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { numberOfPage } from '../../../documents/pageLabels';
import { excerpt } from '../../../documents/search';
import { SPACE, useColors } from '../../../theme';
import type { Result } from './useSearch';

interface Props extends Result {
  pattern: RegExp;
  isPicked: boolean;
  onPress: () => void;
}

export function ResultRow({ hit, name, pdf, pattern, isPicked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { page, index } = hit;
  const [before, found, after] = useMemo(() => {
    const span = pdf.findHits(page, pattern)[index];
    return span ? excerpt(pdf.contentOf(page)?.text ?? '', span) : [];
  }, [pdf, page, pattern, index]);
  return (
    <Touchable
      testID="search-result"
      aria-current={isPicked}
      onPress={onPress}
      style={[
        styles.row,
        { borderColor: colors.border },
        isPicked && { backgroundColor: colors.accentWash },
      ]}
    >
      <Text size="small" color="muted">
        {t('room.place', { name, page: numberOfPage(pdf.structure, page) })}
      </Text>
      <Text>
        {before}
        <Text weight="semibold" style={{ backgroundColor: colors.warningWash }}>
          {found}
        </Text>
        {after}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { gap: 2, padding: SPACE.sm, borderTopWidth: 1 } });
