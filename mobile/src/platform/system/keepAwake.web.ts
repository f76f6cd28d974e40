import NoSleep from '@zakj/no-sleep';

/**
 * On plain HTTP there is no wake lock, and the library plays a silent video. That may start only
 * inside a tap, and it stops when the tab is hidden or another video plays.
 */
const CHANCES_TO_PLAY =
  'wakeLock' in navigator ? [] : ['click', 'keydown', 'visibilitychange', 'pause', 'ended'];

let noSleep: InstanceType<typeof NoSleep> | undefined;
let holders = 0;

function play(): void {
  // A video that is heard keeps the screen on, and an iPad would stop it for ours.
  const videos = [...document.querySelectorAll('video')];
  if (!document.hidden && videos.every(({ paused, muted }) => paused || muted)) noSleep?.enable();
}

export function keepAwake(): () => void {
  if (holders++ === 0) {
    (noSleep ??= new NoSleep()).enable();
    for (const event of CHANCES_TO_PLAY) document.addEventListener(event, play, true);
  }
  // A moment later, so that one screen can pass the lock on to the next.
  return () =>
    queueMicrotask(() => {
      if (--holders > 0) return;
      for (const event of CHANCES_TO_PLAY) document.removeEventListener(event, play, true);
      noSleep?.disable();
      noSleep = undefined;
      // The library has no call that takes its video out of the page.
      document.querySelector('body > video')?.remove();
    });
}
