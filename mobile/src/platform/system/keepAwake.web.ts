/** A browser offers the lock only on HTTPS and on localhost. */
export const canKeepAwake: boolean = 'wakeLock' in navigator;

export function keepAwake(onRefused: () => void): () => void {
  let lock: Promise<WakeLockSentinel | void> | undefined;
  // The browser drops the lock whenever the tab is hidden.
  function request(): void {
    if (canKeepAwake && !document.hidden) lock = navigator.wakeLock.request().catch(onRefused);
  }
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then((sentinel) => sentinel?.release());
  };
}
