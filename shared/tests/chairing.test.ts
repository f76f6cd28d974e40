import { expect, test } from 'vitest';
import { TIMINGS } from '../src';
import { nextDeadline, SERVER_ACTOR } from '../src/rules';
import { table } from './support/table';

const MINUTE = 60_000;

function withVote() {
  const meeting = table();
  meeting.act('host', { type: 'voteOpen', voteId: 'v', subject: 'S' });
  meeting.act('kim', { type: 'ballot', voteId: 'v', choice: 'for' });
  meeting.act('lee', { type: 'ballot', voteId: 'v', choice: 'against' });
  return { ...meeting, tally: () => meeting.seenBy('host').votes[0].tally };
}

test('a ballot counts though its voter leaves, and once if that device returns', () => {
  const { act, knock, tally, seenBy } = withVote();
  act('lee', { type: 'leave' });
  expect(tally()).toEqual({ for: 1, against: 1, abstain: 0, notVoted: 1 });
  knock('lee', 'lee2');
  expect(seenBy('lee').votes[0].ownChoice).toBe('against');
  act('lee2', { type: 'ballot', voteId: 'v', choice: 'abstain' });
  expect(tally()).toEqual({ for: 1, against: 0, abstain: 1, notVoted: 1 });
});

test('removal withdraws a ballot', () => {
  const { act, tally } = withVote();
  act('host', { type: 'remove', deviceId: 'lee' });
  expect(tally()).toEqual({ for: 1, against: 0, abstain: 0, notVoted: 1 });
});

test('a seat that stops voting loses its ballot, is told so, and stays so on its return', () => {
  const { act, knock, told, tally, seenBy } = withVote();
  act('host', { type: 'voting', deviceId: 'lee', voting: false });
  expect(told('lee')).toContainEqual({ type: 'ballot', voteId: 'v', choice: null });
  act('lee', { type: 'leave' });
  knock('lee', 'lee2');
  expect(act('lee2', { type: 'ballot', voteId: 'v', choice: 'for' })).toBe('notVoting');
  act('host', { type: 'voteClose', voteId: 'v' });
  expect(tally()).toEqual({ for: 1, against: 0, abstain: 0, notVoted: 1 });
  expect(['host', 'kim'].map((id) => seenBy(id).votes[0].entitled)).toEqual([
    ['host', 'kim'],
    undefined,
  ]);
});

test('a closed vote keeps its totals alone, and a withdrawn one nothing', () => {
  const { act, live } = withVote();
  act('host', { type: 'voteClose', voteId: 'v' });
  act('host', { type: 'voteOpen', voteId: 'w', subject: 'S' });
  act('host', { type: 'voteWithdraw', voteId: 'w' });
  expect(live().votes.map(({ id, ballots }) => [id, ballots])).toEqual([['v', []]]);
});

test('a result that the organiser missed outlives the meeting, until it is collected or 12 hours pass', () => {
  for (const collects of [true, false]) {
    const { act, handOver, remains, tick } = withVote();
    handOver('kim');
    // The organiser's link is dead, though the server does not know it yet.
    act('kim', { type: 'voteClose', voteId: 'v' }, 5_000);
    act('kim', { type: 'end' });
    expect(remains().missed?.votes).toMatchObject([
      { subject: 'S', tally: { for: 1, against: 1 } },
    ]);
    expect(act('kim', { type: 'missedCollected' })).toBe('hostOnly');
    if (collects) act('host', { type: 'missedCollected' });
    else tick(5_000 + TIMINGS.missedRecord);
    expect(remains()).toMatchObject({ missed: null, hostKeyHash: 'host' });
    expect(nextDeadline(remains())).toBe(5_000 + TIMINGS.receiptRetention);
  }
});

test('nothing is kept for an organiser who ends the meeting', () => {
  const { act, remains } = withVote();
  act('host', { type: 'voteClose', voteId: 'v' });
  act('host', { type: 'end' });
  expect(remains().missed).toBeNull();
});

test('the timers rest through a break and a restart in it, and start afresh afterwards', () => {
  const { act, handOver, tick, live } = table();
  handOver('kim');
  expect(act('kim', { type: 'break', minutes: 120 })).toBe('hostOnly');
  act('host', { type: 'break', minutes: 120 });
  tick(50 * MINUTE);
  act(SERVER_ACTOR, { type: 'resume' }, 60 * MINUTE);
  tick(120 * MINUTE + 59_000);
  expect(live()).toMatchObject({ state: 'open', presenterDeviceId: 'kim', countdown: null });
  tick(129 * MINUTE);
  expect(live()).toMatchObject({ presenterDeviceId: 'host', countdown: { endsAt: 130 * MINUTE } });
  tick(130 * MINUTE);
  expect(live().state).toBe('ended');
});

test('any attendee stops the idle countdown', () => {
  const { act, connect, tick, live } = table();
  act('host', { type: 'sync', synced: true }, 26 * MINUTE);
  connect('host');
  tick(26 * MINUTE);
  expect(live().countdown?.cause).toBe('presenterIdle');
  act('lee', { type: 'keepOpen' });
  expect(live().countdown).toBeNull();
});

test('the role goes back to the organiser from either side, and an offer can be withdrawn', () => {
  const { act, handOver, live } = table();
  handOver('kim');
  expect(act('lee', { type: 'takeBack' })).toBe('hostOnly');
  act('host', { type: 'takeBack' });
  handOver('lee');
  act('lee', { type: 'handBack' });
  expect(live().presenterDeviceId).toBe('host');
  act('host', { type: 'handOver', toDeviceId: 'kim' });
  act('host', { type: 'handOverWithdraw' });
  expect(act('kim', { type: 'handOverAnswer', accept: true })).toBe('noOffer');
});
