import { gcm } from '@noble/ciphers/aes.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';

const PREFIX = 'tab.';
const KEY_NAME = 'tabMemoryKey';

// An address that was typed or followed starts afresh.
const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
if (arrival?.type === 'navigate') {
  for (const name of Object.keys(sessionStorage)) {
    if (name.startsWith(PREFIX)) sessionStorage.removeItem(name);
  }
}

/** Browsers write a tab's storage to disk, so it is sealed under a key that is kept elsewhere. */
function cipher(): ReturnType<typeof gcm> {
  const key = localStorage.getItem(KEY_NAME) ?? bytesToHex(randomBytes(32));
  localStorage.setItem(KEY_NAME, key);
  return managedNonce(gcm)(hexToBytes(key));
}

export function recall<Value>(name: string): Value | undefined {
  const sealed = sessionStorage.getItem(PREFIX + name);
  if (sealed === null) return undefined;
  try {
    return JSON.parse(new TextDecoder().decode(cipher().decrypt(hexToBytes(sealed)))) as Value;
  } catch {
    // The site's data was cleared, and the key with it.
    return undefined;
  }
}

export function remember(name: string, value: unknown): void {
  sessionStorage.removeItem(PREFIX + name);
  if (value === undefined) return;
  try {
    const sealed = cipher().encrypt(new TextEncoder().encode(JSON.stringify(value)));
    sessionStorage.setItem(PREFIX + name, bytesToHex(sealed));
  } catch {
    // Full storage must not stop the typing. The screen still holds the value.
  }
}
