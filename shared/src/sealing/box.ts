import { gcm } from '@noble/ciphers/aes.js';
import { bytesToUtf8, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

const aes = managedNonce(gcm);

/** AES-256-GCM under a fresh nonce, as base64. It opens only in the same `context`. */
export function sealBox(key: Uint8Array, context: string, plain: Uint8Array): string {
  return fromByteArray(aes(key, utf8ToBytes(context)).encrypt(plain));
}

/** Null if the box was changed, moved or sealed under another key. */
export function openBox(key: Uint8Array, context: string, box: string): string | null {
  try {
    return bytesToUtf8(aes(key, utf8ToBytes(context)).decrypt(toByteArray(box)));
  } catch {
    return null;
  }
}

/** JSON with spaces after it, so that its length tells nothing of a password or a choice. */
export function paddedJson(value: object, blockBytes: number): Uint8Array {
  const json = utf8ToBytes(JSON.stringify(value));
  const padded = new Uint8Array(Math.ceil(json.length / blockBytes) * blockBytes).fill(0x20);
  padded.set(json);
  return padded;
}

/** Undefined for what is no JSON, which then fails its schema. */
export function parsedJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
