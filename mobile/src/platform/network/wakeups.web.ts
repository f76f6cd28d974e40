import type { Wakeup } from './wakeups';

export function onWakeup(listener: (wakeup: Wakeup) => void): void {
  addEventListener('online', () => listener('network'));
  addEventListener('offline', () => listener('network'));
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) listener('foreground');
  });
}
