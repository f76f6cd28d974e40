import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '../../components/List';
import { SPACE } from '../../theme';

interface Props<Item> {
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
}

/** A sheet's list that may grow long. */
export function RowList<Item extends { id: string }>({
  items,
  renderRow,
  header,
}: Props<Item>): ReactElement {
  return (
    <List
      data={items}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={8}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      style={styles.list}
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  header: { gap: SPACE.md },
  rows: { gap: SPACE.sm },
});
