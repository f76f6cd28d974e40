import { concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import type { CipherSuite } from 'hpke';

const ENCAPSULATED_BYTES = 32;

/** Both halves as base64. */
export interface KeyPair {
  publicKey: string;
  privateKey: string;
}

/** Sealing for whoever has the private half of a key pair. */
export interface Wrapping {
  newKeyPair(): Promise<KeyPair>;
  wrap(publicKey: string, context: string, plain: Uint8Array): Promise<string>;
  /** Null if it was changed, or wrapped for another key pair or context. */
  unwrap(pair: KeyPair, context: string, wrapped: string): Promise<Uint8Array | null>;
}

/** HPKE (RFC 9180) in base mode. The suite is X25519, HKDF-SHA256 and AES-256-GCM, from any library. */
export function wrappingOn(suite: CipherSuite): Wrapping {
  return {
    async newKeyPair(): Promise<KeyPair> {
      const pair = await suite.GenerateKeyPair(true);
      return {
        publicKey: fromByteArray(await suite.SerializePublicKey(pair.publicKey)),
        privateKey: fromByteArray(await suite.SerializePrivateKey(pair.privateKey)),
      };
    },

    async wrap(publicKey, context, plain): Promise<string> {
      const recipient = await suite.DeserializePublicKey(toByteArray(publicKey));
      const sealed = await suite.Seal(recipient, plain, { info: utf8ToBytes(context) });
      return fromByteArray(concatBytes(sealed.encapsulatedSecret, sealed.ciphertext));
    },

    async unwrap(pair, context, wrapped): Promise<Uint8Array | null> {
      const keys = {
        publicKey: await suite.DeserializePublicKey(toByteArray(pair.publicKey)),
        privateKey: await suite.DeserializePrivateKey(toByteArray(pair.privateKey)),
      };
      try {
        const bytes = toByteArray(wrapped);
        const [secret, ciphertext] = [
          bytes.slice(0, ENCAPSULATED_BYTES),
          bytes.slice(ENCAPSULATED_BYTES),
        ];
        return await suite.Open(keys, secret, ciphertext, { info: utf8ToBytes(context) });
      } catch {
        return null;
      }
    },
  };
}
