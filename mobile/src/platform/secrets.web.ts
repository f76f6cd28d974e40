import { keyValue, type KeyValue } from './keyValue';

/** Keeps a secret apart from the record of the same name, as a tablet's key store does. */
const PREFIX = 'secret.';

/** A browser has nothing safer than its origin's storage. */
export const secrets: Omit<KeyValue, 'getAllKeys'> = {
  getItem: (name) => keyValue.getItem(PREFIX + name),
  setItem: (name, value) => keyValue.setItem(PREFIX + name, value),
  removeItem: (name) => keyValue.removeItem(PREFIX + name),
};
