import { CHUNK_BYTES } from '@paperless/shared';
import { newKey } from '@paperless/shared/sealing';
import { cipher } from '../../platform/crypto/cipher';
import { loadWrapping } from './wrapping';

/** The first key pair and the first chunk are slow, so these are made only to be thrown away. */
export async function warmUp(): Promise<void> {
  await (await loadWrapping()).newKeyPair();
  const [key, context] = [newKey(), new Uint8Array(1)];
  await cipher.open(key, await cipher.seal(key, new Uint8Array(CHUNK_BYTES / 2), context), context);
}
