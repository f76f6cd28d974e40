const { withAndroidManifest } = require('expo/config-plugins');

const TABLET_SCREENS = {
  'android:smallScreens': 'false',
  'android:normalScreens': 'false',
  'android:largeScreens': 'true',
  'android:xlargeScreens': 'true',
  'android:requiresSmallestWidthDp': '600',
};

module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    android.modResults.manifest['supports-screens'] = [{ $: TABLET_SCREENS }];
    return android;
  });
