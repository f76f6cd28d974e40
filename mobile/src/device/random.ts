import { getRandomValues } from 'expo-crypto';

export function randomBytes(length: number): Uint8Array {
  return getRandomValues(new Uint8Array(length));
}

// Hermes has no `crypto`, from which the ciphers take their keys and nonces.
globalThis.crypto ??= { getRandomValues } as Crypto;
