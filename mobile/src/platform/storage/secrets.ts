import * as SecureStore from 'expo-secure-store';
import type { KeyValue } from '../../device/keyValue';

export type Secrets = Omit<KeyValue, 'getAllKeys'>;

// Readable while the screen is locked, and never restored to another device.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};

/** Holds the meeting's key, so that a tablet restarts offline. */
export const keychain: Secrets | null = secrets;
