import { useEffectEvent, useLayoutEffect } from 'react';
import { takeBack } from '../platform/access/backButton';

/** Answers the browser's Back and Android's back button, unless something mounted later does. */
export function useBack(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  // Before the paint, or a quick Back would leave the step under a dialog that is already shown.
  useLayoutEffect(() => takeBack(() => goBack()), []);
}
