import { describe, expect, test } from 'vitest';
import { openingView, TIMINGS } from '../src';
import { decide, pulseOf, SERVER_ACTOR, withPulse, type LiveMeeting } from '../src/rules';
import { table } from './support/table';

describe('the meeting rules', () => {
  test('keep equal names apart', () => {
    expect(
      table()
        .live()
        .seats.map((seat) => seat.displayName),
    ).toEqual(['Kim', 'Kim (2)', 'Kim (3)']);
  });

  test('leave a silent presenter the role at 59 s, and not at 61 s', () => {
    const { act, live } = table();
    act('host', { type: 'handOver', toDeviceId: 'kim' });
    act('kim', { type: 'handOverAnswer', accept: true });
    act(SERVER_ACTOR, { type: 'tick' }, 59_000);
    expect(live().presenterDeviceId).toBe('kim');
    act(SERVER_ACTOR, { type: 'tick' }, 61_000);
    expect(live().presenterDeviceId).toBe('host');
  });

  test('allow one offer, for its target only, until it lapses', () => {
    const { act } = table();
    act('host', { type: 'handOver', toDeviceId: 'kim' });
    expect(act('host', { type: 'handOver', toDeviceId: 'lee' })).toBe('offerPending');
    expect(act('lee', { type: 'handOverAnswer', accept: true })).toBe('noOffer');
    expect(act('kim', { type: 'handOverAnswer', accept: true }, TIMINGS.handOverOffer)).toBe(
      'noOffer',
    );
  });

  test('allow one open vote, and never change a closed result', () => {
    const { act, seenBy } = table();
    act('host', { type: 'voteOpen', voteId: 'v', subject: 'S' });
    expect(act('host', { type: 'voteOpen', voteId: 'w', subject: 'S' })).toBe('voteAlreadyOpen');
    act('kim', { type: 'ballot', voteId: 'v', choice: 'for' });
    expect(seenBy('lee').votes).toMatchObject([{ tally: null, ownChoice: null }]);
    act('host', { type: 'voteClose', voteId: 'v' });
    expect(act('lee', { type: 'ballot', voteId: 'v', choice: 'for' })).toBe('voteNotOpen');
    act('kim', { type: 'leave' });
    expect(seenBy('lee').votes[0].tally).toEqual({ for: 1, against: 0, abstain: 0, notVoted: 2 });
  });

  test('show a question to its author and the presenter only', () => {
    const { act, seenBy } = table();
    act('kim', { type: 'question', questionId: 'q', text: 'Why?' });
    expect(['host', 'kim', 'lee'].map((id) => seenBy(id).questions.length)).toEqual([1, 1, 0]);
  });

  test("undo only the author's own last stroke", () => {
    const { act } = table();
    for (const id of ['a', 'b']) {
      act('kim', {
        type: 'stroke',
        page: 1,
        stroke: { id, color: '#000000', width: 0.01, points: [[0, 0]] },
      });
    }
    const undo = (actor: string, strokeId: string) =>
      act(actor, { type: 'undo', page: 1, strokeId });
    expect([undo('lee', 'b'), undo('kim', 'a')]).toEqual(['notOwnLastStroke', 'notOwnLastStroke']);
    expect([undo('kim', 'b'), undo('kim', 'a')]).toEqual([undefined, undefined]);
  });

  test('keep a view that was on its way when a term began, under the higher seq', () => {
    const { act, live } = table();
    const view = (page: number) => ({ ...openingView('file'), page });
    expect(act('host', { type: 'viewstate', view: view(10) })).toBe('unknownPage');
    const resumed = decide(live(), { type: 'resume' }, SERVER_ACTOR, 1).meeting as LiveMeeting;
    act('host', { type: 'viewstate', view: view(4) }, 2);
    const merged = { view: { page: 4, seq: resumed.view.seq } };
    expect(withPulse(resumed, pulseOf(live()))).toMatchObject(merged);
    expect(withPulse(live(), pulseOf(resumed))).toMatchObject(merged);
  });
});
