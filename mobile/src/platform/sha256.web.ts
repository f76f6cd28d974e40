import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/** Not `crypto.subtle`, which a page served over plain HTTP lacks. */
export function sha256Hex(content: Uint8Array<ArrayBuffer>): Promise<string> {
  return Promise.resolve(bytesToHex(sha256(content)));
}
