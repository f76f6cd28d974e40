import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';

/** Lies over the foot of a pane. */
export function Floating({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.floating}>{children}</View>;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    bottom: SPACE.lg,
    start: SPACE.lg,
    end: SPACE.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
});
