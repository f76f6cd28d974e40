import { useEffect, useEffectEvent } from 'react';
import { takeBack } from '../platform/access/backButton';

/** Answers the browser's Back and Android's back button, unless something mounted later does. */
export function useBack(onBack: () => void): void {
  const goBack = useEffectEvent(onBack);
  useEffect(() => takeBack(() => goBack()), []);
}
