import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type FlatListProps } from 'react-native';
import { SPACE } from '../theme';
import { List } from './List';

type Passed = Pick<FlatListProps<unknown>, 'testID' | 'refreshing' | 'onRefresh'>;

interface Props<Item> extends Passed {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactNode;
  /** Shown in place of the rows if there are none. */
  empty?: ReactElement;
  /** It takes the rest of a screen, and not only the height of its rows as in a sheet. */
  fills?: boolean;
}

const HEADER = { id: 'header' };

function Space(): ReactElement {
  return <View style={styles.space} />;
}

/**
 * Rows under a header. FlatList mounts all of its rows if its window ends anywhere but in a cell,
 * so the header is a cell too, and the space between two lies within the first.
 */
export function RowList<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { items, renderRow, header, empty, fills, ...passed } = props;
  const isEmpty = items.length === 0;
  return (
    <List
      {...passed}
      data={header ? [HEADER, ...items] : items}
      renderItem={({ item }) =>
        item === HEADER ? <View style={styles.header}>{header}</View> : renderRow(item as Item)
      }
      // Rows are slow to mount, and half a screenful is enough to scroll into.
      windowSize={2}
      initialNumToRender={8}
      ItemSeparatorComponent={Space}
      ListFooterComponent={isEmpty ? empty : undefined}
      ListFooterComponentStyle={styles.empty}
      style={fills ? styles.fill : styles.fit}
      contentContainerStyle={fills && styles.toBottom}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fit: { flexGrow: 0 },
  toBottom: { flexGrow: 1, paddingBottom: SPACE.xl },
  header: { gap: SPACE.md, marginBottom: SPACE.xs },
  space: { height: SPACE.sm },
  empty: { flexGrow: 1, paddingTop: SPACE.sm },
});
