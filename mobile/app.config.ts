import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import LOCAL_DOMAINS from './src/api/localDomains.json';

const { SERVER_URL, BUGSNAG_API_KEY, APP_ID = 'app.paperlessmeeting' } = process.env;

const LOCAL_NETWORK_REASON = {
  en: 'Paperless Meeting connects to the meeting server on your local network.',
  de: 'Paperless Meeting verbindet sich mit dem Sitzungsserver in Ihrem lokalen Netzwerk.',
  ja: 'Paperless Meeting はローカルネットワーク上の会議サーバーに接続します。',
};

/** The template and libraries ask for these. Files come through the system's pickers instead. */
const UNUSED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const config: ExpoConfig = {
  name: 'Paperless Meeting',
  slug: 'paperless-meeting',
  scheme: 'paperless-meeting',
  version,
  orientation: 'landscape',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(LOCAL_NETWORK_REASON).map(([language, reason]) => [
      language,
      { ios: { NSLocalNetworkUsageDescription: reason } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    isTabletOnly: true,
    requireFullScreen: true,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
        // That key covers addresses, bare names and .local only.
        NSExceptionDomains: Object.fromEntries(
          LOCAL_DOMAINS.map((domain) => [
            domain,
            { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: true },
          ]),
        ),
      },
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_REASON.en,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2563eb' },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/badge.png' },
  plugins: [
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: Object.keys(LOCAL_NETWORK_REASON) }],
    [
      'expo-splash-screen',
      {
        image: './assets/badge.png',
        imageWidth: 128,
        backgroundColor: '#f9fafb',
        dark: { image: './assets/badge.png', backgroundColor: '#111827' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // Android cannot allow plain HTTP by address range, so the app refuses public ones itself.
          usesCleartextTraffic: true,
          // react-native-pdf's renderer brings a second copy of the C++ runtime.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
      },
    ],
    './plugins/withAndroidTabletsOnly',
    './plugins/withoutAndroidDataTransfer',
  ],
  extra: {
    ...(SERVER_URL && { serverUrl: SERVER_URL }),
    ...(BUGSNAG_API_KEY && { bugsnag: { apiKey: BUGSNAG_API_KEY } }),
  },
};

export default config;
