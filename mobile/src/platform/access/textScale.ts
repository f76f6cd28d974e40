import { useWindowDimensions } from 'react-native';

/** A size that follows the user's text setting. A tablet scales all text by itself. */
export function scalable(points: number): number {
  return points;
}

/** How much larger than usual the user has set text. Boxes do not grow with it. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
