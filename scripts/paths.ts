import { fileURLToPath } from 'node:url';
import { join } from 'node:path';

export const root = fileURLToPath(new URL('..', import.meta.url));

export function fromRoot(...segments: string[]): string {
  return join(root, ...segments);
}
