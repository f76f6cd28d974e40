import type { Secrets } from './secrets';

// A browser has nothing safer than its origin's storage.
export { keyValue as secrets } from '../../device/keyValue';

/** So the meeting's key stays in memory, and what a closed tab leaves behind is unreadable. */
export const keychain: Secrets | null = null;
