import { expect, test } from 'vitest';
import { TIMINGS } from '../src';
import { receiptsOf } from '../src/rules';
import { table } from './support/table';

test('a removed device waits for the organiser, under its own id or a new one', () => {
  const { act, knock, seenBy } = table();
  expect(seenBy('host').door.askToAdmit).toBe(false);
  act('host', { type: 'remove', deviceId: 'kim' });
  expect([knock('kim', 'kim2'), knock('alias')]).toEqual([
    'awaitingAdmission',
    'awaitingAdmission',
  ]);
  expect(seenBy('host').door.waiting).toMatchObject([
    { deviceId: 'kim', waitsFor: 'admission' },
    { deviceId: 'alias' },
  ]);
  expect(seenBy('lee').door.waiting).toEqual([]);
  expect(act('lee', { type: 'doorAnswer', deviceIds: ['kim'], admit: true })).toBe('hostOnly');
  act('host', { type: 'doorAnswer', deviceIds: ['kim'], admit: true });
  act('host', { type: 'doorAnswer', deviceIds: ['alias'], admit: false });
  expect([knock('kim', 'kim2'), knock('alias')]).toEqual([undefined, 'turnedAway']);
  expect(seenBy('host').door.waiting).toEqual([]);
});

test('an admission is good only for the key that asked for it', () => {
  const { act, knock } = table();
  act('host', { type: 'door', askToAdmit: true });
  knock('ann');
  act('host', { type: 'doorAnswer', deviceIds: ['ann'], admit: true });
  expect(knock('ann', 'other key')).toBe('awaitingAdmission');
});

test('a device leaves the door by giving up or by falling silent', () => {
  const { act, knock, tick, seenBy } = table();
  act('host', { type: 'door', askToAdmit: true });
  knock('ann');
  knock('bob');
  expect(act('ann', { type: 'leave' })).toBeUndefined();
  expect(seenBy('host').door.waiting).toMatchObject([{ deviceId: 'bob' }]);
  tick(TIMINGS.knockMemory);
  expect(seenBy('host').door.waiting).toEqual([]);
});

test("a device refused as full is shown to the organiser, and takes an offline device's seat", () => {
  const { act, knock, drop, told, seenBy } = table({ limits: { devices: 3 } });
  expect(knock('ann')).toBe('meetingFull');
  expect(told('host')).toMatchObject([{ type: 'door', door: { waiting: [{ waitsFor: 'seat' }] } }]);
  expect(act('host', { type: 'freeSeat', deviceId: 'lee' })).toBe('attendeeOnline');
  drop('lee');
  act('host', { type: 'freeSeat', deviceId: 'lee' });
  expect(knock('ann')).toBeUndefined();
  expect(seenBy('host').door).toEqual({ askToAdmit: false, waiting: [] });
});

test('a device that leaves and returns 1,200 times uses up nobody else’s join', () => {
  const { act, knock, live } = table();
  for (let round = 0; round < 1_200; round += 1) {
    expect(knock('ann', `key ${round}`)).toBeUndefined();
    act(`key ${round}`, { type: 'leave' });
    if (round > 0) act(`key ${round}`, { type: 'receipt', erasedAgoMs: 0 });
  }
  expect(knock('bob')).toBeUndefined();
  expect(live().formerSeats).toHaveLength(10);
  expect(receiptsOf(live())).toContainEqual({ deviceId: 'ann', erasedAt: null });
});

test("anyone changes their own name, and only the organiser another's", () => {
  const { act, seenBy } = table();
  expect(act('kim', { type: 'rename', deviceId: 'lee', displayName: 'X' })).toBe('hostOnly');
  act('kim', { type: 'rename', deviceId: 'kim', displayName: 'Ito' });
  act('host', { type: 'rename', deviceId: 'lee', displayName: 'ito' });
  expect(seenBy('kim').attendees.map(({ displayName }) => displayName)).toEqual([
    'Kim',
    'Ito',
    'ito (2)',
  ]);
});

test('a screen takes a seat, and neither votes, presents nor draws', () => {
  const { act, connect, seenBy } = table();
  act('wall', { type: 'join', deviceId: 'wall', displayName: 'Screen', address: '', screen: true });
  connect('wall');
  act('host', { type: 'voteOpen', voteId: 'v', subject: 'S' });
  expect(act('wall', { type: 'ballot', voteId: 'v', choice: 'for' })).toBe('screenOnly');
  expect(act('wall', { type: 'whiteboardPage', pageId: 'p' })).toBe('screenOnly');
  expect(act('host', { type: 'handOver', toDeviceId: 'wall' })).toBe('screenOnly');
  expect(seenBy('host').attendees).toHaveLength(4);
  expect(seenBy('host').votes[0].tally?.notVoted).toBe(3);
});

test("in a large meeting a participant hears of no other participant's status", () => {
  const { act, drop, told } = table({ limits: { devices: 1_000 } });
  act('kim', { type: 'sync', synced: false });
  expect(['host', 'kim', 'lee'].map((id) => told(id).length)).toEqual([1, 1, 0]);
  drop('host');
  expect(told('lee')).toMatchObject([{ attendees: [{ deviceId: 'host', online: false }] }]);
});
