import { clamp } from '@paperless/shared';
import { range } from 'es-toolkit/math/range';
import Film from 'lucide-react-native/icons/film';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewToken } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { useAttendance } from '../../../hooks/useMeetings';
import { useTextScale } from '../../../platform/access/textScale';
import type { ViewerDocument } from '../../../viewer/types';
import type { SheetProps } from '../sheets';
import { PageTile, tileHeight, TILE_WIDTH } from './PageTile';

/** Rows that only fly past are never painted. On a tablet, each picture opens the file. */
const AT_REST = { minimumViewTime: 100, itemVisiblePercentThreshold: 1 };

interface Props extends SheetProps {
  document: ViewerDocument;
  /** The page that the reader is on. */
  page: number;
}

function Grid({ document, page, columns, onClose }: Props & { columns: number }): ReactElement {
  const { views } = useAttendance();
  const pageCount = document.pageCount ?? 1;
  const height = tileHeight(useTextScale());
  const rows = useMemo(() => range(Math.ceil(pageCount / columns)), [pageCount, columns]);
  const ownRow = clamp(Math.floor((page - 1) / columns), 0, rows.length - 1);
  const [paintedRows, setPaintedRows] = useState([ownRow]);
  const onRest = useCallback(({ viewableItems }: { viewableItems: ViewToken<number>[] }) => {
    setPaintedRows(viewableItems.map(({ item }) => item));
  }, []);
  const show = (picked: number): void => {
    views.jump({ materialId: document.id, page: picked });
    onClose();
  };
  return (
    <List
      data={rows}
      keyExtractor={String}
      initialNumToRender={4}
      initialScrollIndex={Math.max(0, ownRow - 1)}
      getItemLayout={(_rows, index) => ({ index, length: height, offset: index * height })}
      viewabilityConfig={AT_REST}
      onViewableItemsChanged={onRest}
      // Android's PDF view forgets its page when it is detached.
      removeClippedSubviews={false}
      renderItem={({ item: row }) => (
        <View style={[styles.row, { height }]}>
          {range(row * columns + 1, Math.min((row + 1) * columns, pageCount) + 1).map((number) => (
            <View key={number} style={{ width: `${100 / columns}%` }}>
              <PageTile
                document={document}
                page={number}
                isOwn={number === page}
                isPainted={paintedRows.includes(row)}
                onPress={() => show(number)}
              />
            </View>
          ))}
        </View>
      )}
    />
  );
}

export function PagesTab(props: Props): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const columns = Math.max(1, Math.floor(width / (TILE_WIDTH * Math.sqrt(useTextScale()))));
  if (props.document.kind === 'mp4')
    return <EmptyState icon={Film} title={t('find.pages.video')} hint={t('find.otherPaper')} />;
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && <Grid key={columns} {...props} columns={columns} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });
