import type { KeyValue } from '../device/keyValue';

/** Of seats, notes, summaries and the cached room. Raise it only with a migration in `decode`. */
const FORMAT_VERSION = 1;

/** A browser keeps records and secrets in one store, so no prefix may begin with another. */
export const KEY_PREFIXES = {
  seat: 'seat.',
  summary: 'summary.',
  prepared: 'prepared.',
  seatKey: 'seatKey.',
  summaryKey: 'summaryKey.',
  hostingKey: 'hostingKey.',
} as const;

export function encode(value: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Null for what is damaged or of a newer release; the caller leaves that where it is. */
export function decode<Value>(text: string | null): Value | null {
  try {
    const stored = JSON.parse(text ?? '') as { version: number; value: Value };
    return stored.version === FORMAT_VERSION ? stored.value : null;
  } catch {
    return null;
  }
}

export async function keysUnder(records: KeyValue, prefix: string): Promise<string[]> {
  return (await records.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readAllUnder<Value>(records: KeyValue, prefix: string): Promise<Value[]> {
  const keys = await keysUnder(records, prefix);
  const texts = await Promise.all(keys.map((key) => records.getItem(key)));
  return texts.map((text) => decode<Value>(text)).filter((value) => value !== null);
}
