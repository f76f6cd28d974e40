import type { AppProcess } from '../appProcess';
import { isAndroid } from '../files/disk';

/** Changes the app's window. Android has none between two activities. */
function onWindow(app: AppProcess, work: (window) => unknown) {
  return app.later(() => {
    if (!app.device.window) throw new Error('The current activity is no longer available');
    work(app.device.window);
  });
}

/** expo-keep-awake sets the flag for its first tag only, and its tags outlive the window. */
export function createKeepAwake(app: AppProcess) {
  const tags = new Set<string>();
  return {
    activateKeepAwakeAsync: (tag = 'default') =>
      onWindow(app, (window) => {
        if (tags.size === 0) window.staysOn = true;
        tags.add(tag);
      }),
    deactivateKeepAwake: (tag = 'default') =>
      onWindow(app, (window) => {
        if (tags.delete(tag) && tags.size === 0) window.staysOn = false;
      }),
  };
}

/** expo-screen-capture does nothing for a key that it believes to be in force. */
export function createScreenCapture(app: AppProcess) {
  const keys = new Set<string>();
  const cover = (isCovered: boolean) => onWindow(app, (window) => (window.isCovered = isCovered));
  const onIos = (call) => (isAndroid ? () => Promise.reject(new Error('Only on iOS')) : call);
  return {
    async preventScreenCaptureAsync(key = 'default') {
      if (keys.has(key)) return;
      keys.add(key);
      await cover(true).catch((error) => {
        keys.delete(key);
        throw error;
      });
    },
    async allowScreenCaptureAsync(key = 'default') {
      keys.delete(key);
      if (keys.size === 0) await cover(false);
    },
    enableAppSwitcherProtectionAsync: onIos(() => cover(true)),
    disableAppSwitcherProtectionAsync: onIos(() => cover(false)),
  };
}
