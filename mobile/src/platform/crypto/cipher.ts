import { SEAL_OVERHEAD } from '@paperless/shared';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Bytes, Cipher } from '../../device/cipher';

/** Native, because Hermes has no JIT. */
export const cipher: Cipher = {
  async seal(key, plain, additionalData) {
    const imported = await AESEncryptionKey.import(key);
    const sealed = await aesEncryptAsync(plain, imported, { additionalData });
    return (await sealed.combined()) as Bytes;
  },
  async open(key, sealed, additionalData) {
    const imported = await AESEncryptionKey.import(key);
    const data = AESSealedData.fromCombined(sealed);
    const plain = (await aesDecryptAsync(data, imported, { additionalData })) as Bytes;
    // Android returns its whole buffer, which Java may size larger than the content.
    return plain.subarray(0, sealed.length - SEAL_OVERHEAD);
  },
};
