import { describe, expect, test } from 'vitest';
import { LITE_LIMITS, openingView, TIMINGS } from '../src';
import { createDraft, decide, pulseOf, SERVER_ACTOR, snapshotFor, withPulse } from '../src/rules';
import type { Command, LiveMeeting, Meeting } from '../src/rules';

/** An open meeting of host, kim and lee, whose ids double as their key hashes. */
function room() {
  const file = {
    id: 'file',
    name: 'a.pdf',
    kind: 'pdf',
    bytes: 1,
    sha256: '',
    pageCount: 9,
    order: 0,
  } as const;
  const details = {
    id: 'm',
    title: 'T',
    agenda: [],
    passwordHash: null,
    hostDeviceId: 'host',
    hostName: 'Kim',
  };
  let meeting = createDraft(
    undefined,
    { ...details, accessMode: 'none', materials: [file] },
    'host',
    { limits: LITE_LIMITS, storageKey: '' },
    0,
  ) as Meeting;
  const act = (actor: string, command: Command, now = 0) => {
    const decision = decide(meeting, command, actor, now);
    meeting = decision.meeting;
    return decision.refusal?.code;
  };
  act('host', { type: 'upload', materialId: 'file', bytes: 1, sha256: '' });
  act('host', { type: 'open' });
  for (const deviceId of ['host', 'kim', 'lee']) {
    act(deviceId, { type: 'join', deviceId, displayName: 'Kim', address: '' });
    act(deviceId, {
      type: 'connect',
      deviceId,
      connection: { id: deviceId, runId: null },
      downloading: false,
    });
  }
  const live = () => meeting as LiveMeeting;
  return { act, live, seenBy: (deviceId: string) => snapshotFor(live(), deviceId, 's', 0) };
}

describe('the meeting rules', () => {
  test('keep equal names apart', () => {
    expect(
      room()
        .live()
        .seats.map((seat) => seat.displayName),
    ).toEqual(['Kim', 'Kim (2)', 'Kim (3)']);
  });

  test('leave a silent presenter the role at 59 s, and not at 61 s', () => {
    const { act, live } = room();
    act('host', { type: 'handOver', toDeviceId: 'kim' });
    act('kim', { type: 'handOverAnswer', accept: true });
    act(SERVER_ACTOR, { type: 'tick' }, 59_000);
    expect(live().presenterDeviceId).toBe('kim');
    act(SERVER_ACTOR, { type: 'tick' }, 61_000);
    expect(live().presenterDeviceId).toBe('host');
  });

  test('allow one offer, for its target only, until it lapses', () => {
    const { act } = room();
    act('host', { type: 'handOver', toDeviceId: 'kim' });
    expect(act('host', { type: 'handOver', toDeviceId: 'lee' })).toBe('offerPending');
    expect(act('lee', { type: 'handOverAnswer', accept: true })).toBe('noOffer');
    expect(act('kim', { type: 'handOverAnswer', accept: true }, TIMINGS.handOverOffer)).toBe(
      'noOffer',
    );
  });

  test('allow one open vote, and never change a closed result', () => {
    const { act, seenBy } = room();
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
    const { act, seenBy } = room();
    act('kim', { type: 'question', questionId: 'q', text: 'Why?' });
    expect(['host', 'kim', 'lee'].map((id) => seenBy(id).questions.length)).toEqual([1, 1, 0]);
  });

  test("undo only the author's own last stroke", () => {
    const { act } = room();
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
    const { act, live } = room();
    const view = (page: number) => ({ ...openingView('file'), page });
    expect(act('host', { type: 'viewstate', view: view(10) })).toBe('unknownPage');
    const resumed = decide(live(), { type: 'resume' }, SERVER_ACTOR, 1).meeting as LiveMeeting;
    act('host', { type: 'viewstate', view: view(4) }, 2);
    const merged = { view: { page: 4, seq: resumed.view.seq } };
    expect(withPulse(resumed, pulseOf(live()))).toMatchObject(merged);
    expect(withPulse(live(), pulseOf(resumed))).toMatchObject(merged);
  });
});
