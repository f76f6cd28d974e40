import Constants from 'expo-constants';

export function defaultServerUrl(): string | null {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  return typeof configured === 'string' && configured !== '' ? configured : null;
}
