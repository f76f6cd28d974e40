import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holders = 0;

/** Keeps the screen on until the result is called. */
export function keepAwake(): () => void {
  const tag = `meeting-${++holders}`;
  // Android rejects both while it has no activity, and then it has no screen to keep on.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void deactivateKeepAwake(tag).catch(() => undefined);
}
