import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';

/** A line of buttons that wraps under large text. The main one goes last. */
export function Actions({
  children,
  centered,
}: {
  children: ReactNode;
  centered?: boolean;
}): ReactElement {
  return <View style={[styles.line, centered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
  },
  centered: { justifyContent: 'center' },
});
