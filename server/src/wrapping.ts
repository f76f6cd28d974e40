import { wrappingOn } from '@paperless/shared/sealing';
import { AEAD_AES_256_GCM, CipherSuite, KDF_HKDF_SHA256, KEM_DHKEM_X25519_HKDF_SHA256 } from 'hpke';

/** On Node's own cryptography, which works off the thread that relays page turns. */
export const wrapping = wrappingOn(
  new CipherSuite(KEM_DHKEM_X25519_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_AES_256_GCM),
);
