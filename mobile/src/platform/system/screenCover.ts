import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { reportCrash } from './crashReports';

const FULL_BLUR = 1;

/**
 * Keeps the screen out of the app switcher's picture until the result is called. Android's only
 * means of doing so also blocks screenshots.
 */
export function coverInAppSwitcher(): () => void {
  if (Platform.OS === 'ios') {
    ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR).catch(reportCrash);
    return () => void ScreenCapture.disableAppSwitcherProtectionAsync().catch(reportCrash);
  }
  ScreenCapture.preventScreenCaptureAsync().catch(reportCrash);
  return () => void ScreenCapture.allowScreenCaptureAsync().catch(reportCrash);
}
