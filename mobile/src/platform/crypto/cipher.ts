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
    return (await aesDecryptAsync(data, imported, { additionalData })) as Bytes;
  },
};
