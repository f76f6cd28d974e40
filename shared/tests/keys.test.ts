import { expect, test } from 'vitest';
import { TIMINGS } from '../src';
import { table } from './support/table';

/** Kim has the key, and Lee waits for it from the host. */
function sealedTable() {
  const meeting = table({ sealing: { keyCheck: 'check', wrappedKey: 'for host' } });
  meeting.act('host', { type: 'keyWrap', publicKey: 'kim', wrappedKey: 'for kim' });
  const asked = () =>
    ['host', 'kim', 'lee'].filter((id) => meeting.seenBy(id).keyRequests.includes('lee'));
  return { ...meeting, asked };
}

test('the organiser is asked for the key first, and another holder if it drops or stays silent', () => {
  const { asked, tick, drop, told } = sealedTable();
  expect(asked()).toEqual(['host']);
  tick(TIMINGS.keyAnswer);
  expect(told('kim')).toEqual([{ type: 'keyRequest', publicKey: 'lee' }]);
  drop('kim');
  expect(asked()).toEqual(['host']);
});

test('a wrong key is asked for again, from another holder', () => {
  const { act, asked, seenBy, told } = sealedTable();
  act('host', { type: 'keyWrap', publicKey: 'lee', wrappedKey: 'wrong' });
  act('lee', { type: 'keyReject', wrappedKey: 'wrong' });
  expect(asked()).toEqual(['kim']);
  act('kim', { type: 'keyWrap', publicKey: 'lee', wrappedKey: 'right' });
  expect(told('lee')).toMatchObject([{ type: 'key', wrappedKey: 'right' }]);
  act('host', { type: 'keyWrap', publicKey: 'lee', wrappedKey: 'late' });
  expect(seenBy('lee').wrappedKey).toBe('right');
});

test('with every holder offline, the first to return is asked', () => {
  const { asked, drop, connect } = sealedTable();
  drop('kim');
  drop('host');
  connect('kim');
  expect(asked()).toEqual(['kim']);
});

test("a seat's public key is fixed at its join, and its wrapped key ends with it", () => {
  const { act, live } = sealedTable();
  const again = { type: 'join', deviceId: 'kim', displayName: 'Kim', address: '' } as const;
  expect(act('kim', { ...again, publicKey: 'another' })).toBe('idTaken');
  act('kim', { type: 'leave' });
  expect(JSON.stringify(live())).not.toContain('for kim');
  act('host', { type: 'end' });
  expect(JSON.stringify(live())).not.toContain('for host');
});
