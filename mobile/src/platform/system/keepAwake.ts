import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'meeting';

export const canKeepAwake: boolean = true;

/** Keeps the screen on until the result is called. */
export function keepAwake(onRefused: () => void): () => void {
  activateKeepAwakeAsync(TAG).catch(onRefused);
  return () => void deactivateKeepAwake(TAG).catch(() => undefined);
}
