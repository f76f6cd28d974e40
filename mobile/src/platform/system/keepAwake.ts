import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { windowFlag } from '../../device/windowFlag';

const TAG = 'meeting';

/** Keeps the screen on until the result is called. */
export const keepAwake = windowFlag({
  raise: () => activateKeepAwakeAsync(TAG),
  lower: () => deactivateKeepAwake(TAG),
});
