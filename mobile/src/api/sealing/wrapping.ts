import { wrappingOn, type Wrapping } from '@paperless/shared/sealing';
import { Failure } from '../failure';

/** The library is large, so a browser fetches it after the first screen. */
export async function loadWrapping(): Promise<Wrapping> {
  const { suite } = await import('./nobleSuite').catch(() => {
    throw new Failure('unreachable');
  });
  return wrappingOn(suite);
}
