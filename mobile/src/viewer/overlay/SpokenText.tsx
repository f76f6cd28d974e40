import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { PageContent } from '../../device/pdf/content';

/** Lines are joined up to one that ends a sentence, so that a voice does not pause within it. */
function passagesOf(text: string): string[] {
  return text
    .split(/(?<=[.!?:。])\s*\n/)
    .map((passage) => passage.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

/** The page's text for screen readers. They skip what is hidden, so it is tiny and has no colour. */
export const SpokenText = memo(function SpokenText(props: { content: PageContent }): ReactElement {
  const { t } = useTranslation();
  const passages = passagesOf(props.content.text);
  return (
    <View testID="page-text" style={styles.layer}>
      {(passages.length > 0 ? passages : [t('find.noTextOnPage')]).map((passage, index) => (
        <Text key={index} allowFontScaling={false} style={styles.unseen}>
          {passage}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-evenly',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  unseen: { fontSize: 1, color: 'transparent', userSelect: 'none' },
});
