import type { Rect } from '@paperless/shared';
import type { ViewStyle } from 'react-native';

/** The style of a view that covers this part of the page. */
export function placed({ x, y, w, h }: Rect): ViewStyle {
  return {
    position: 'absolute',
    left: `${100 * x}%`,
    top: `${100 * y}%`,
    width: `${100 * w}%`,
    height: `${100 * h}%`,
  };
}
