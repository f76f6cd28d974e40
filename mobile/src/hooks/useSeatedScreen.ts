import { useEffect } from 'react';
import { keepAwake } from '../platform/system/keepAwake';
import { coverInAppSwitcher } from '../platform/system/screenCover';
import { selectSeat } from '../store/selectors';
import { useAppSelector } from './useStore';

/** While the device has a seat or waits for one, its screen stays on and out of the app switcher's picture. */
export function useSeatedScreen(): void {
  const attends = useAppSelector(
    (state) => selectSeat(state) !== null || state.seat.stage === 'waiting',
  );
  useEffect(() => {
    if (!attends) return;
    const uncover = coverInAppSwitcher();
    const letSleep = keepAwake();
    return () => {
      uncover();
      letSleep();
    };
  }, [attends]);
}
