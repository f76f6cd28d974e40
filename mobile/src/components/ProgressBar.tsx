import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors, type Palette } from '../theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: keyof Palette;
}

export function ProgressBar({ label, fraction, color = 'accent' }: Props): ReactElement {
  const colors = useColors();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: SPACE.sm, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
