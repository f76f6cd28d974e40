import { useEffect } from 'react';
import { notify } from '../components/notify';
import { i18n } from '../i18n';
import { keepAwake } from '../platform/system/keepAwake';
import { coverInAppSwitcher } from '../platform/system/screenCover';
import { selectSeat } from '../store/selectors';
import { useAppSelector } from './useStore';

/** While the device has a seat, its screen stays on and out of the app switcher's picture. */
export function useSeatedScreen(): void {
  const hosts = useAppSelector((state) => selectSeat(state)?.hosts);
  useEffect(() => {
    if (hosts === undefined) return;
    const uncover = coverInAppSwitcher();
    const letSleep = keepAwake(() => {
      if (hosts) notify(i18n.t('ending.maySleep'));
    });
    return () => {
      uncover();
      letSleep();
    };
  }, [hosts]);
}
