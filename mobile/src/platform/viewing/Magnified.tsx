import { clamp, type Size } from '@paperless/shared';
import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';

export interface MagnifiedProps {
  size: Size;
  zoom: number;
  hidden?: boolean;
  children: ReactNode;
}

/** What Android's PDF view keeps in tiles. Beyond it, it shows a coarse preview. */
const PIXEL_BUDGET = 7_500_000;
const SETTLE_MS = 250;

/**
 * A transform magnifies a native view's pixels. Once the zoom has settled, this lays its content
 * out larger and shrinks it back, so that it is drawn with more of them.
 */
export function Magnified({ size, zoom, hidden, children }: MagnifiedProps): ReactNode {
  const [settledZoom, setSettledZoom] = useState(zoom);
  useEffect(() => {
    if (hidden) return;
    const timer = setTimeout(() => setSettledZoom(zoom), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [zoom, hidden]);

  const affordable = Math.sqrt(PIXEL_BUDGET / (size.width * size.height)) / PixelRatio.get();
  const factor = clamp(Math.ceil(settledZoom - 0.05), 1, Math.max(1, affordable));
  return (
    <View
      collapsable={false}
      aria-hidden={hidden}
      style={{
        position: 'absolute',
        left: 0,
        top: 0,
        width: size.width * factor,
        height: size.height * factor,
        pointerEvents: 'none',
        opacity: hidden ? 0 : 1,
        transformOrigin: 'left top',
        transform: [{ scale: 1 / factor }],
      }}
    >
      {children}
    </View>
  );
}
