import { createHash, randomBytes } from 'node:crypto';
import type { Wrapping } from '@paperless/shared/sealing';

const HEAD_BYTES = 48;

const headOf = (publicKey: string, context: string) =>
  createHash('sha384')
    .update(publicKey + context)
    .digest();

/**
 * Opens and refuses as HPKE does, at the same length, and hides nothing. Ten thousand simulated
 * meetings have no time for curve arithmetic; the contract's real server has the real thing.
 */
export const quickWrapping: Wrapping = {
  newKeyPair: async () => ({ publicKey: randomBytes(32).toString('base64'), privateKey: '' }),
  wrap: async (publicKey, context, plain) =>
    Buffer.concat([headOf(publicKey, context), plain]).toString('base64'),
  async unwrap({ publicKey }, context, wrapped) {
    const bytes = Buffer.from(wrapped, 'base64');
    return headOf(publicKey, context).equals(bytes.subarray(0, HEAD_BYTES))
      ? new Uint8Array(bytes.subarray(HEAD_BYTES))
      : null;
  },
};
