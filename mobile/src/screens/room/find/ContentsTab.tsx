import ExternalLink from 'lucide-react-native/icons/external-link';
import ListTree from 'lucide-react-native/icons/list-tree';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { printedLabel } from '../../../documents/pageLabels';
import { usePdf, useReading } from '../../../hooks/useDocuments';
import type { Bookmark } from '../../../device/pdf/content';
import { ICON, SPACE, TARGET, useColors } from '../../../theme';
import type { ViewerDocument } from '../../../viewer/types';
import type { SheetProps } from '../sheets';
import { ReadingFailure } from './ReadingFailure';
import { useFollow } from './useFollow';

const DEEPEST_INDENT = 4;

export function ContentsTab({
  document,
  onClose,
}: SheetProps & { document: ViewerDocument }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const follow = useFollow(document);
  const pdf = usePdf(document.uri);
  useEffect(() => void pdf?.read(), [pdf]);
  const structure = useReading(pdf, (read) => read.structure);
  const failure = useReading(pdf, (read) => read.failure);

  if (pdf && failure && !structure) return <ReadingFailure name={document.name} pdf={pdf} />;
  if (document.kind === 'pdf' && !structure) return <SkeletonRows />;
  if (!structure?.outline.length) {
    const title = t('find.contents.none', { name: document.name });
    return <EmptyState icon={ListTree} title={title} hint={t('find.contents.noneHint')} />;
  }

  const renderRow = ({ title, depth, target }: Bookmark): ReactElement => {
    const indent = SPACE.sm + SPACE.xl * Math.min(depth, DEEPEST_INDENT);
    const style = [styles.row, { paddingStart: indent, borderColor: colors.border }];
    const words = (
      <Text
        weight={depth === 0 ? 'medium' : 'regular'}
        color={target ? 'text' : 'muted'}
        style={styles.title}
      >
        {title}
      </Text>
    );
    if (!target) {
      return (
        <View testID="outline-row" style={style}>
          {words}
        </View>
      );
    }
    const open = (): void => {
      if (target.kind !== 'missing') onClose();
      follow(target);
    };
    return (
      <Touchable testID="outline-row" onPress={open} style={style}>
        {words}
        {target.kind === 'web' && <ExternalLink size={ICON.small} color={colors.muted} />}
        {target.kind === 'page' && (
          <Text size="small" color="muted">
            {printedLabel(structure, target.page) ?? target.page}
          </Text>
        )}
      </Touchable>
    );
  };
  return (
    <List
      data={structure.outline}
      initialNumToRender={20}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderBottomWidth: 1,
  },
  title: { flex: 1 },
});
