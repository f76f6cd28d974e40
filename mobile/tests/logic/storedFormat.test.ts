import { expect, test } from 'vitest';
import { KEY_PREFIXES } from '../../src/meeting/storedFormat';

test('listing the keys of one kind never finds a key of another', () => {
  const prefixes = Object.values(KEY_PREFIXES);
  for (const prefix of prefixes) {
    expect(prefixes.filter((other) => other.startsWith(prefix))).toEqual([prefix]);
  }
});
