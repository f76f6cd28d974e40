import { wrappingOn, type Wrapping } from '@paperless/shared/sealing';
import { Failure } from '../failure';

/** The library is large, so a browser fetches it after the first screen. */
export async function loadWrapping(): Promise<Wrapping> {
  const { suite } = await import('./nobleSuite').catch(() => {
    throw new Failure('unreachable');
  });
  return wrappingOn(suite);
}

/** A run's first key pair builds the curve's tables and is slow, so this one is thrown away. */
export async function warmWrapping(): Promise<void> {
  await (await loadWrapping()).newKeyPair();
}
