import { expect, test } from 'vitest';
import { transition, type SeatEvent, type SeatState } from '../../src/store/seatSlice';

const seat = {
  ...{ id: 's', serverUrl: 'http://x', meetingId: 'm', seatKey: 'k', hosts: false, serverId: 'x' },
  ...{ unheardMs: 0, checkedAt: 0, expired: false },
};
const ended = (cause, witnessed = true): SeatEvent => ({
  type: 'ended',
  ending: { cause, at: 1, witnessed },
});
const ASKED: SeatEvent = { type: 'asked', seat };
const GRANTED: SeatEvent = { type: 'granted', seat, admission: undefined! };
const READY: SeatEvent = { type: 'readiness', mayEnter: true };
const VERIFIED: SeatEvent = { type: 'eraseVerified' };
const DISMISSED: SeatEvent = { type: 'dismissed' };

const after = (...events: SeatEvent[]) =>
  events.reduce(transition, { stage: 'outside' } as SeatState);

test('a grant that arrives after the request was taken back seats nobody', () => {
  expect(after(ASKED, { type: 'withdrawn' }, GRANTED)).toEqual({ stage: 'outside' });
});

test('nothing but a verified erasure leads on from erasing, and the first cause stands', () => {
  const erasing = [ASKED, GRANTED, READY, ended('removed')];
  const noise = [DISMISSED, ASKED, GRANTED, READY, ended('left'), { type: 'replaced' } as const];
  expect(after(...erasing, { type: 'eraseFailed' }, ...noise)).toMatchObject({
    stage: 'erasing',
    failed: true,
  });
  expect(after(...erasing, ...noise, VERIFIED)).toMatchObject({
    stage: 'erased',
    ending: { cause: 'removed' },
  });
});

test('a Leave is not over until the server has heard it', () => {
  const left = [ASKED, GRANTED, ended('left', false), VERIFIED];
  expect(after(...left)).toMatchObject({ stage: 'leaving', obstacle: 'unreachable' });
  expect(after(...left, { type: 'leaveSent', obstacle: null }).stage).toBe('erased');
});

test('expiry keeps the seat, which downloads again', () => {
  expect(after(ASKED, GRANTED, READY, { type: 'overdue' }, VERIFIED)).toEqual({
    stage: 'downloading',
    seat: { ...seat, expired: true },
  });
});
