import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

/**
 * A list that may grow long. It mounts one screenful on each side of what is in view, where
 * FlatList's own ten would make every change wait for a hundred rows.
 */
export function List<Item>(props: FlatListProps<Item>): ReactElement {
  return <FlatList windowSize={3} keyboardShouldPersistTaps="handled" {...props} />;
}
