import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

const KEY_BYTES = 32;

export function newKey(): Uint8Array {
  return randomBytes(KEY_BYTES);
}

/** What the meeting carries, so that a device can tell a wrong key from the right one. */
export function keyCheckOf(meetingKey: Uint8Array): string {
  return bytesToHex(sha256(meetingKey));
}

/**
 * Seals vote subjects. The organiser keeps it past the end, to read results that it missed; the
 * meeting's key cannot be worked out from it.
 */
export function recordKeyOf(meetingKey: Uint8Array): Uint8Array {
  return hkdf(sha256, meetingKey, undefined, utf8ToBytes('record'), KEY_BYTES);
}

export function meetingKeyContext(meetingId: string): string {
  return `meeting key ${meetingId}`;
}
