import { randomUUID } from 'node:crypto';
import { openingView, TIMINGS, type RoomCommand } from '@paperless/shared';
import { expect, test } from 'vitest';
import type { Backend } from './backends';
import { MATERIAL_ID, seatThree } from './Client';

const highlight = {
  id: randomUUID(),
  materialId: MATERIAL_ID,
  page: 2,
  rect: { x: 0.1, y: 0.2, w: 0.3, h: 0.4 },
};

function strokeCommand(page = 1): Extract<RoomCommand, { type: 'stroke' }> {
  const stroke = { id: randomUUID(), color: '#2563eb', width: 0.01 };
  return { type: 'stroke', page, stroke: { ...stroke, points: [[0.5, 0.5]] } };
}

export function roomEventContract(backend: () => Backend): void {
  test('viewstate reaches the others with a rising seq, and is replayed on reconnect', async () => {
    const { host, ann } = await seatThree(backend());
    host.line.show({ page: 2, seq: 500 });
    const first = await ann.line.next('viewstate');
    host.line.show({ page: 3, zoom: 2, seq: 1 });
    const second = await ann.line.next('viewstate');
    expect([first.view.page, second.view.page, second.view.zoom]).toEqual([2, 3, 2]);
    expect(second.view.seq).toBeGreaterThan(first.view.seq);
    expect((await ann.connect()).view).toEqual(second.view);
    expect(await host.line.all('viewstate')).toEqual([]);
    host.line.show({ page: 4 });
    expect(await host.line.next('refused')).toMatchObject({ code: 'unknownPage' });
  });

  test('sync shows in presence, and forceSync also reaches a later snapshot', async () => {
    const { host, ann, bob } = await seatThree(backend());
    await ann.line.perform({ type: 'sync', synced: false });
    const free = await host.line.next('presence', (seen) => seen.attendees.some((a) => !a.synced));
    expect(free.attendees).toMatchObject([{ deviceId: ann.deviceId, synced: false }]);
    await host.line.perform({ type: 'forceSync' });
    expect(await ann.line.next('forceSync')).toMatchObject({ forceSyncCount: 1 });
    const snapshot = await bob.connect();
    expect(snapshot.forceSyncCount).toBe(1);
    expect(snapshot.attendees.map(({ synced }) => synced)).toEqual([true, true, true]);
  });

  test('highlight reaches everyone, and is gone after 10 s', async () => {
    const { host, ann } = await seatThree(backend());
    await host.line.perform({ type: 'highlight', highlight });
    const shown = await ann.line.next('highlight');
    expect(shown.highlight).toEqual({ ...highlight, remainingMs: TIMINGS.highlight });
    await backend().server.advanceClock(TIMINGS.highlight);
    expect((await ann.connect()).highlight).toBeNull();
  });

  test('a repeated stroke applies once, and undo takes only the own last stroke', async () => {
    const { ann, bob } = await seatThree(backend());
    await ann.line.perform({ type: 'whiteboardPage', pageId: randomUUID() });
    expect((await bob.line.next('whiteboardPage')).page.index).toBe(1);
    const command = strokeCommand(2);
    expect(await ann.line.perform(command, 'once')).toBe('ack');
    await ann.connect();
    expect(await ann.line.perform(command, 'once')).toBe('ack');
    expect(await bob.line.all('stroke')).toEqual([
      {
        type: 'stroke',
        page: 2,
        stroke: { ...command.stroke, authorDeviceId: ann.deviceId, serial: 1 },
      },
    ]);
    const undo = { type: 'undo', page: 2, strokeId: command.stroke.id } as const;
    expect(await bob.line.perform(undo)).toBe('notOwnLastStroke');
    expect(await ann.line.perform(undo)).toBe('ack');
    expect(await bob.line.next('undo')).toEqual(undo);
  });

  test('voteOpen, ballot, tally and voteClose keep each choice private', async () => {
    const { host, ann, bob } = await seatThree(backend());
    const voteId = randomUUID();
    await host.line.perform({ type: 'voteOpen', voteId, subject: 'Adopt?' });
    expect((await ann.line.next('voteOpen')).vote).toMatchObject({ state: 'open', tally: null });
    await ann.line.perform({ type: 'ballot', voteId, choice: 'for' });
    await ann.line.perform({ type: 'ballot', voteId, choice: 'against' });
    expect(await ann.line.all('ballot')).toMatchObject([{ choice: 'for' }, { choice: 'against' }]);
    const tally = { for: 0, against: 1, abstain: 0, notVoted: 2 };
    expect((await host.line.all('tally')).at(-1)).toEqual({ type: 'tally', voteId, tally });
    expect([await bob.line.all('ballot'), await bob.line.all('tally')]).toEqual([[], []]);
    await host.line.perform({ type: 'voteClose', voteId });
    expect((await bob.line.next('voteClose')).vote).toMatchObject({ tally, ownChoice: null });
    expect(await bob.line.perform({ type: 'ballot', voteId, choice: 'for' })).toBe('voteNotOpen');
  });

  test('question goes to the presenter and its author alone', async () => {
    const { host, ann, bob } = await seatThree(backend());
    const questionId = randomUUID();
    expect(await ann.line.perform({ type: 'question', questionId, text: ' ' })).toBe('invalid');
    await ann.line.perform({ type: 'question', questionId, text: ' Why? ' });
    expect((await host.line.next('question')).question).toMatchObject({ text: 'Why?' });
    await host.line.perform({ type: 'questionAnswered', questionId });
    expect(await ann.line.all('question')).toMatchObject([
      { question: { state: 'new' } },
      { question: { state: 'answered' } },
    ]);
    expect(await bob.line.all('question')).toEqual([]);
  });

  test('handOver is declined, lapses, or is accepted with the inbox', async () => {
    const { host, ann, bob } = await seatThree(backend());
    const offer = { type: 'handOver', toDeviceId: ann.deviceId } as const;
    await bob.line.perform({ type: 'question', questionId: randomUUID(), text: 'When?' });
    await host.line.perform(offer);
    expect((await ann.line.next('handOver')).offer.toDeviceId).toBe(ann.deviceId);
    await ann.line.perform({ type: 'handOverAnswer', accept: false });
    await host.line.perform(offer);
    await backend().server.advanceClock(TIMINGS.handOverOffer);
    expect(await ann.line.perform({ type: 'handOverAnswer', accept: true })).toBe('noOffer');
    await host.line.perform(offer);
    await ann.line.perform({ type: 'handOverAnswer', accept: true });
    expect(await host.line.all('handOverAnswer')).toMatchObject(
      ['declined', 'lapsed', 'accepted'].map((outcome) => ({ outcome })),
    );
    expect((await ann.line.next('inbox')).questions).toMatchObject([{ text: 'When?' }]);
    expect(await host.line.perform({ type: 'forceSync' })).toBe('presenterOnly');
    ann.line.show({ page: 3 });
    const turned = await host.line.next('viewstate', ({ view }) => view.page === 3);
    expect(await bob.connect()).toMatchObject({
      presenterDeviceId: ann.deviceId,
      view: turned.view,
    });
  });

  test("a participant's presenter-only events are refused and change nothing", async () => {
    const { host, ann, bob } = await seatThree(backend());
    const { view } = await bob.connect();
    const commands: RoomCommand[] = [
      { type: 'viewstate', view: { ...openingView(MATERIAL_ID), page: 2 } },
      { type: 'forceSync' },
      { type: 'highlight', highlight },
      { type: 'voteOpen', voteId: randomUUID(), subject: 'Mine' },
      { type: 'voteClose', voteId: randomUUID() },
      { type: 'questionAnswered', questionId: randomUUID() },
      { type: 'handOver', toDeviceId: bob.deviceId },
      { type: 'end' },
    ];
    for (const command of commands) expect(await ann.line.perform(command)).toBe('presenterOnly');
    expect(await ann.line.perform({ type: 'remove', deviceId: host.deviceId })).toBe('hostOnly');
    const untouched = { view, forceSyncCount: 0, highlight: null, votes: [], offer: null };
    expect(await bob.connect()).toMatchObject(untouched);
  });
}
