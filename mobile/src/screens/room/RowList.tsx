import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../theme';

interface Props<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A sheet's list that may grow long. It mounts little beyond what is in view. */
export function RowList<Item extends { id: string }>({
  items,
  renderRow,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={8}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 0 }, rows: { gap: SPACE.sm } });
