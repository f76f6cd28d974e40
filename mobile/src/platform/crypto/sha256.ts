import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** Native, because Hermes has no JIT. */
export async function sha256Hex(content: Uint8Array<ArrayBuffer>): Promise<string> {
  return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, content)));
}
