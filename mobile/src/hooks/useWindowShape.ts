import { useWindowDimensions } from 'react-native';

/** A phone upright is `narrow`, and on its side `low`. */
export type WindowShape = 'tablet' | 'narrow' | 'low';

const NARROWEST_TABLET = 600;
/** A tablet's window is as low under a keyboard, but it is wider than any phone's. */
const PHONE_ON_ITS_SIDE = { width: 960, height: 480 };

export function useWindowShape(): WindowShape {
  const { width, height } = useWindowDimensions();
  if (width < NARROWEST_TABLET) return 'narrow';
  return width < PHONE_ON_ITS_SIDE.width && height < PHONE_ON_ITS_SIDE.height ? 'low' : 'tablet';
}
