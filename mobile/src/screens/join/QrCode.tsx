import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as Drawing from 'react-native-qrcode-svg';
import { RADIUS, SPACE, useColors } from '../../theme';

const SIDE = 264;
const MARGIN = SPACE.xl;

/** Black on white in dark mode too, for the camera's sake. */
export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  const colors = useColors();
  const [drawing, setDrawing] = useState<typeof Drawing>();
  useEffect(() => {
    // Offline it may not load. The link beside it still serves.
    import('react-native-qrcode-svg').then(setDrawing, () => undefined);
  }, []);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: colors.paper, borderColor: colors.border }]}
    >
      {drawing && <drawing.default value={value} size={SIDE - 2 * MARGIN} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
