import { expect, test } from 'vitest';
import { holdsMarker } from '../testkit/markers';

test('a marker is found in every encoding, at every alignment, and nowhere else', () => {
  for (const text of ['Zebrafinch!', '"Zebrafinch"', '["Zebrafinch"]']) {
    for (const bytes of [Buffer.from(text), Buffer.from(text, 'utf16le')]) {
      const encoded = (['hex', 'base64', 'base64url'] as const).map((as) => bytes.toString(as));
      for (const content of [bytes, ...encoded, JSON.stringify(bytes)]) {
        expect(holdsMarker(Buffer.from(content), 'Zebrafinch')).toBe(true);
        expect(holdsMarker(Buffer.from(content), 'Kookaburra')).toBe(false);
      }
    }
  }
});
