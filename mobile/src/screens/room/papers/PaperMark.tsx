import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { selectPaperNews } from '../../../store/seenPapersSlice';
import { RADIUS, SPACE, useColors } from '../../../theme';

/** "New" or "Updated", until the paper has been read. */
export function PaperMark({ materialId }: { materialId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { accent } = useColors();
  const news = useAppSelector((state) => selectPaperNews(state, materialId));
  if (!news) return null;
  return (
    <View style={[styles.mark, { backgroundColor: accent }]}>
      <Text size="caption" weight="semibold" color="onFill">
        {t(`papers.${news}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignSelf: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
