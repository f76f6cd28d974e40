import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const { SERVER_URL, BUGSNAG_API_KEY } = process.env;

const config: ExpoConfig = {
  name: 'Paperless Meeting',
  slug: 'paperless-meeting',
  scheme: 'paperless-meeting',
  version,
  orientation: 'landscape',
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
  extra: {
    ...(SERVER_URL && { serverUrl: SERVER_URL }),
    ...(BUGSNAG_API_KEY && { bugsnag: { apiKey: BUGSNAG_API_KEY } }),
  },
};

export default config;
