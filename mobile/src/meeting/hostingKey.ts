import { hostingKeySchema } from '@paperless/shared';
import { Failure } from '../api/failure';
import type { Ports } from './ports';
import { KEY_PREFIXES } from './storedFormat';

/** One per server, so that a key is never sent to another. Key stores allow few characters. */
function nameFor(serverUrl: string): string {
  const escaped = serverUrl.replace(/[^a-z0-9.]/gi, (char) => `_${char.charCodeAt(0)}_`);
  return KEY_PREFIXES.hostingKey + escaped;
}

export function readHostingKey({ secrets }: Ports, serverUrl: string): Promise<string | null> {
  return secrets.getItem(nameFor(serverUrl));
}

export async function storeHostingKey(
  { secrets }: Ports,
  serverUrl: string,
  typed: string,
): Promise<void> {
  // A Japanese keyboard types full-width letters.
  const key = hostingKeySchema.safeParse(typed.normalize('NFKC').trim()).data;
  // No server has such a key, and once stored it could break every request that carried it.
  if (key === undefined) throw new Failure('hostingKeyNeeded');
  await secrets.setItem(nameFor(serverUrl), key);
}
