import Constants from 'expo-constants';

export function defaultServerUrl(): string | null {
  const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
  return typeof configured === 'string' ? configured : null;
}

/** Whether the user has no say in which server is used. */
export const SERVER_IS_FIXED: boolean = false;
