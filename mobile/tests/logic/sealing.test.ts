import { randomUUID } from 'node:crypto';
import {
  conversionOf,
  convertAgenda,
  convertEvent,
  newKey,
  openClientFrame,
  openCredentials,
  opener,
  openServerFrame,
  recordKeyOf,
  sealCredentials,
  sealer,
  sealFrame,
  wrappingOn,
} from '@paperless/shared/sealing';
import * as HPKE from 'hpke';
import { describe, expect, test } from 'vitest';
import { loadWrapping } from '../../src/api/sealing/wrapping';

function codecs(meetingId = 'm', meetingKey = newKey()) {
  const keys = { meetingId, meetingKey, recordKey: recordKeyOf(meetingKey) };
  return { keys, seal: sealer(keys), open: opener(keys, () => 'damaged') };
}

describe('sealed fields', () => {
  test('open only whole, in their own meeting, field and place', () => {
    const { keys, seal, open } = codecs();
    const [first, second] = convertAgenda(seal, ['予算', 'Café']);
    expect(convertAgenda(open, [first, second])).toEqual(['予算', 'Café']);
    expect(convertAgenda(open, [second, first])).toEqual(['damaged', 'damaged']);
    expect(convertAgenda(open, [first, first])).toEqual(['予算', 'damaged']);
    expect(convertAgenda(open, [first])).toEqual(['damaged']);
    expect(convertAgenda(open, [first.slice(0, -4), second])).toEqual(['damaged', 'Café']);
    expect(open.text('question', '0 2', first)).toBe('damaged');
    expect(convertAgenda(codecs('other', keys.meetingKey).open, [first, second])).toEqual([
      'damaged',
      'damaged',
    ]);
    expect(convertAgenda(seal, ['予算', 'Café'])[0]).not.toBe(first);
  });

  test("a stroke under another's id stays sealed", () => {
    const { seal, open } = codecs();
    const drawn = { id: randomUUID(), color: '#2563eb', width: 0.01, points: [[0.1, 0.2]] };
    const { stroke } = conversionOf({ type: 'stroke', page: 1, stroke: drawn })(seal);
    const heard = (id: string) =>
      convertEvent(open, {
        type: 'stroke',
        page: 1,
        stroke: { ...stroke, id, authorDeviceId: 'a' },
      }).stroke;
    expect(Object.keys(stroke).sort()).toEqual(['id', 'pointCount', 'sealed']);
    expect(heard(drawn.id)).toEqual({ ...drawn, authorDeviceId: 'a' });
    expect(heard(randomUUID())).not.toHaveProperty('points');
  });

  test('the key that the organiser keeps past the end opens vote subjects and nothing else', () => {
    const { keys, seal } = codecs();
    const kept = opener({ ...keys, meetingKey: keys.recordKey }, () => 'damaged');
    expect(kept.text('subject', 'v', seal.text('subject', 'v', 'Motion'))).toBe('Motion');
    expect(kept.text('question', 'q', seal.text('question', 'q', 'Why?'))).toBe('damaged');
  });
});

test('credentials have one length, and open for their own seat alone, on another HPKE library', async () => {
  const device = await loadWrapping();
  const server = wrappingOn(
    new HPKE.CipherSuite(
      HPKE.KEM_DHKEM_X25519_HKDF_SHA256,
      HPKE.KDF_HKDF_SHA256,
      HPKE.AEAD_AES_256_GCM,
    ),
  );
  const pair = await server.newKeyPair();
  const bearer = { meetingId: 'm', deviceId: 'd', keyHash: 'k', publicKey: 'p' };
  const sealed = await sealCredentials(device, pair.publicKey, bearer, { password: '1234' });
  expect(
    await sealCredentials(device, pair.publicKey, bearer, { password: '𠮷'.repeat(32) }),
  ).toHaveLength(sealed.length);
  expect(await openCredentials(server, pair, bearer, sealed)).toEqual({ password: '1234' });
  for (const part of Object.keys(bearer)) {
    expect(await openCredentials(server, pair, { ...bearer, [part]: 'other' }, sealed)).toBeNull();
  }
});

test('sealed ballots have one length, and open only on their own socket and in their own direction', () => {
  const key = newKey();
  const ballots = ['for', 'against', 'abstain'].map((choice) => ({
    type: 'ballot',
    voteId: randomUUID(),
    choice,
  }));
  const boxes = ballots.map((ballot) => sealFrame(key, 'server', ballot).box);
  expect(new Set(boxes.map(({ length }) => length)).size).toBe(1);
  expect(boxes.map((box) => openClientFrame(key, box))).toEqual(ballots);
  expect(openClientFrame(newKey(), boxes[0])).toBeUndefined();
  expect(openServerFrame(key, boxes[0])).toBeUndefined();
});
