import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { windowFlag } from '../../device/windowFlag';

const FULL_BLUR = 1;

/**
 * Keeps the screen out of the app switcher's picture until the result is called. Android's only
 * means of doing so also blocks screenshots.
 */
export const coverInAppSwitcher = windowFlag(
  Platform.OS === 'ios'
    ? {
        raise: () => ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR),
        lower: ScreenCapture.disableAppSwitcherProtectionAsync,
      }
    : {
        raise: ScreenCapture.preventScreenCaptureAsync,
        lower: ScreenCapture.allowScreenCaptureAsync,
      },
);
