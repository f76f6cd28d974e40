import { randomBytes, randomUUID } from 'node:crypto';
import { CHUNK_BYTES, SEAL_OVERHEAD } from '@paperless/shared';
import { expect, test, vi } from 'vitest';
import { layoutOf } from '../../src/meeting/papers/context';
import { cipher as tablet } from '../../src/platform/crypto/cipher';
import { nobleCipher as browser } from '../../src/device/workers/nobleCipher';

vi.mock('expo-crypto', async () => {
  const { createCrypto } = await import('../native/support/standIns/crypto');
  return createCrypto(async (work) => work());
});

const usual = {
  key: randomBytes(32),
  meetingId: randomUUID(),
  id: randomUUID(),
  version: 2,
  bytes: 3 * CHUNK_BYTES,
};

function layout(cipher, change = {}) {
  const { key, meetingId, ...material } = { ...usual, ...change };
  const context = { ports: { cipher }, seat: { meetingId }, key: Promise.resolve(key) };
  return layoutOf(context as never, { ...material, kind: 'pdf' }, false);
}

test.each([
  ['tablet', 'browser', tablet, browser],
  ['browser', 'tablet', browser, tablet],
])('what a %s seals, a %s opens, in its own place only', async (_from, _to, sender, reader) => {
  const plain = new Uint8Array(randomBytes(1_000));
  const seal = () => layout(sender).fromPlain(1, plain).sealed();
  const sealed = await seal();
  const open = (content = sealed, index = 1, change = {}) =>
    layout(reader, change).fromSealed(index, content).plain();

  expect(await open()).toEqual(plain);
  expect(sealed).toHaveLength(plain.length + SEAL_OVERHEAD);
  expect((await seal()).subarray(0, 12), 'a fresh nonce').not.toEqual(sealed.subarray(0, 12));

  const flipped = (at: number) => sealed.map((byte, place) => (place === at ? byte ^ 1 : byte));
  const damaged = {
    'a changed nonce': () => open(flipped(0)),
    'a changed byte': () => open(flipped(500)),
    'a changed tag': () => open(flipped(sealed.length - 1)),
    'a chunk that is cut off': () => open(sealed.slice(0, -1)),
    'a swapped or repeated chunk': () => open(sealed, 2),
    'a paper that is cut off': () => open(sealed, 1, { bytes: 2 * CHUNK_BYTES }),
    'an earlier version': () => open(sealed, 1, { version: 3 }),
    'another paper': () => open(sealed, 1, { id: randomUUID() }),
    'another meeting': () => open(sealed, 1, { meetingId: randomUUID() }),
    'another key': () => open(sealed, 1, { key: randomBytes(32) }),
  };
  for (const [damage, read] of Object.entries(damaged)) {
    await expect(read(), damage).rejects.toThrow();
  }
});
