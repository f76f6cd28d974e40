import { createSHA256 } from 'hash-wasm/dist/sha256.umd.min.js';

/** Not `crypto.subtle`, which a page served over plain HTTP lacks. */
const hasher = createSHA256();

export async function sha256Hex(content: Uint8Array<ArrayBuffer>): Promise<string> {
  return (await hasher).init().update(content).digest();
}
