import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type * as Drawing from 'react-native-qrcode-svg';
import { RADIUS, useColors } from '../../theme';

/** The blank margin that a camera needs, as a share of the side. */
const MARGIN = 1 / 11;

interface Props {
  value: string;
  label: string;
  side?: number;
}

/** Black on white in dark mode too, for the camera's sake. */
export function QrCode({ value, label, side = 264 }: Props): ReactElement {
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
      style={[
        styles.frame,
        { width: side, height: side, backgroundColor: colors.paper, borderColor: colors.border },
      ]}
    >
      {drawing && <drawing.default value={value} size={Math.round(side * (1 - 2 * MARGIN))} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
