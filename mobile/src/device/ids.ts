import { v4 } from 'uuid';
import { randomBytes } from './random';

/** Not `crypto.randomUUID`, which a page served over plain HTTP lacks. */
export function newId(): string {
  return v4({ random: randomBytes(16) });
}
