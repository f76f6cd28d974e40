import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomFillSync,
} from 'node:crypto';
import { readFileSync } from 'node:fs';

const [IV_BYTES, TAG_BYTES] = [12, 16];

type Later = <T>(work: () => T) => Promise<T>;

function bytesOf(input) {
  // A string would be read as base64, and Android takes none for combined data.
  if (!ArrayBuffer.isView(input)) throw new Error('Expected a Uint8Array');
  return Buffer.from(input as Uint8Array);
}

/** expo-crypto, after its Swift and Kotlin source, on OpenSSL. */
export function createCrypto(later: Later) {
  class AESEncryptionKey {
    private constructor(readonly key: Buffer) {}

    static import = (input) =>
      later(() => {
        if (![16, 24, 32].includes(input.length)) throw new Error('Invalid key byte length');
        return new AESEncryptionKey(bytesOf(input));
      });
  }

  class AESSealedData {
    private constructor(readonly content: Buffer) {}

    static fromCombined(combined) {
      if (combined.length < IV_BYTES + TAG_BYTES) throw new Error('Invalid SealedData config');
      return new AESSealedData(bytesOf(combined));
    }

    combined = () => later(() => new Uint8Array(this.content));
  }

  const algorithm = (key: Buffer) => `aes-${8 * key.length}-gcm` as 'aes-256-gcm';

  return {
    getRandomValues: randomFillSync,
    AESEncryptionKey,
    AESSealedData,
    aesEncryptAsync: (plain, { key }, { additionalData }) =>
      later(() => {
        const iv = randomBytes(IV_BYTES);
        const cipher = createCipheriv(algorithm(key), key, iv).setAAD(bytesOf(additionalData));
        const parts = [iv, cipher.update(bytesOf(plain)), cipher.final(), cipher.getAuthTag()];
        return AESSealedData.fromCombined(Buffer.concat(parts));
      }),
    aesDecryptAsync: ({ content }, { key }, { additionalData }) =>
      later(() => {
        const cipher = createDecipheriv(algorithm(key), key, content.subarray(0, IV_BYTES))
          .setAAD(bytesOf(additionalData))
          .setAuthTag(content.subarray(-TAG_BYTES));
        const plain = cipher.update(content.subarray(IV_BYTES, -TAG_BYTES));
        // Java's getOutputSize() is an upper bound, and Android returns a buffer of that size.
        const slack = Buffer.alloc(process.env.EXPO_OS === 'android' ? TAG_BYTES : 0);
        return new Uint8Array(Buffer.concat([plain, cipher.final(), slack]));
      }),
  };
}

/** react-native-blob-util takes a path, and never a uri. */
export function createBlobUtil(later: Later) {
  const hash = (path: string, algorithm: string) =>
    later(() => createHash(algorithm).update(readFileSync(path)).digest('hex'));
  return { fs: { hash } };
}
