import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import type { CipherWork } from '../cipher';

const aes = managedNonce(gcm);

/** Not `crypto.subtle`, which a page served over plain HTTP lacks. */
export const nobleCipher: CipherWork = {
  seal: async (key, plain, context) => aes(key, context).encrypt(plain),
  open: async (key, sealed, context) => aes(key, context).decrypt(sealed),
};
