import { randomUUID } from 'node:crypto';
import { LIMITS, openingView } from '@paperless/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { joinMeeting } from '../../testkit/scriptedDevice';
import { ScriptedSocket } from '../../testkit/scriptedSocket';
import { startTestServer, type TestServer } from '../../testkit/server';
import { codeOf, handOver, pair, question, stroke, strokesSeenBy } from './support/meetings';
import { DATABASES, useDatabases } from './support/servers';

const { settingsFor } = useDatabases('the socket suite');

describe.concurrent.each(DATABASES)('sockets on %s', (database) => {
  let server: TestServer;
  beforeAll(
    async () => void (server = await startTestServer({ env: await settingsFor(database) })),
  );
  afterAll(() => server.stop());

  test('a repeated join and a second socket at 5/5 keep the one seat', async () => {
    const { id, host, member } = await pair(server.url);
    for (let seat = 0; seat < 3; seat++) await joinMeeting(server.url, id);
    const hanging = member.socket;
    expect(codeOf(await member.tryJoin(id))).toBe(200);
    await member.connect();
    expect(await hanging.closed).toBe(4003);
    await member.perform(question());
    const { attendees } = await host.connect();
    expect(attendees.map(({ online }) => online)).toEqual(Array(5).fill(true));
  });

  test("seq rises across a hand-over, and the old presenter's state is refused", async () => {
    const { host, member } = await pair(server.url);
    host.show({ page: 7, seq: 500 });
    const { view: before } = await member.next('viewstate');
    await handOver(host, member);
    host.show({ page: 9, seq: 501 });
    expect(await host.next('refused')).toMatchObject({ code: 'presenterOnly' });
    expect((await host.connect()).view.page).toBe(7);
    member.show({ page: 2, seq: 1 });
    const { view } = await host.next('viewstate');
    expect(view.page).toBe(2);
    expect(view.seq).toBeGreaterThan(before.seq);
  });

  test('repeats and reconnects leave one ballot, which counts though its voter leaves', async () => {
    const { id, host, member } = await pair(server.url);
    const leaver = await joinMeeting(server.url, id);
    const voteId = randomUUID();
    await host.perform({ type: 'voteOpen', voteId, subject: 'Budget' });
    const inFavour = { type: 'ballot', voteId, choice: 'for', commandId: 'first' } as const;
    await Promise.all([leaver, ...Array(5).fill(member)].map((voter) => voter.perform(inFavour)));
    await member.perform({ type: 'ballot', voteId, choice: 'against' });
    for (let round = 0; round < 3; round++) {
      expect((await member.connect()).votes).toMatchObject([{ ownChoice: 'against', tally: null }]);
      await member.perform(inFavour);
    }
    await leaver.leave();
    await host.perform({ type: 'voteClose', voteId });
    const { vote } = await member.next('voteClose');
    expect(vote.tally).toEqual({ for: 1, against: 1, abstain: 0, notVoted: 1 });
  });

  test("a participant's presenter-only and malformed frames change nothing", async () => {
    const { id, member } = await pair(server.url);
    const { snapshot: before, deviceId } = member;
    const materialId = before.view.materialId;
    const highlight = { id, materialId, page: 1, rect: { x: 0, y: 0, w: 1, h: 1 } };
    const commands = [
      { type: 'viewstate', view: { ...openingView(materialId), page: 2 } },
      { type: 'forceSync' },
      { type: 'highlight', highlight },
      { type: 'voteOpen', voteId: id, subject: 'Mine' },
      { type: 'voteClose', voteId: id },
      { type: 'questionAnswered', questionId: id },
      { type: 'handOver', toDeviceId: deviceId },
      { type: 'end' },
    ] as const;
    for (const command of commands) {
      expect(await member.command(command)).toMatchObject({ code: 'presenterOnly' });
    }
    expect(await member.command(question(''))).toMatchObject({
      message: 'text: must not be empty',
    });
    const spoiled = fc
      .tuple(fc.constantFrom(stroke(), question(), commands[0], commands[2]), fc.object())
      .map(([command, value]) => JSON.stringify({ ...command, [Object.keys(command)[1]]: value }));
    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.json(), fc.string(), fc.uint8Array(), spoiled), async (sent) => {
        member.socket.raw.send(sent);
        expect(await member.next('refused')).toMatchObject({ code: 'invalid' });
      }),
      { numRuns: 200 },
    );
    const after = await member.connect();
    expect(after).toEqual({ ...before, attendees: after.attendees, viewAgeMs: after.viewAgeMs });
  });

  test('a flood is paced in order, garbage and silence are dropped, others follow', async () => {
    const { id, host, member } = await pair(server.url);
    const mute = new ScriptedSocket(server.url, id);
    const [flooder, deaf, rude] = await Promise.all(
      [1, 2, 3].map(() => joinMeeting(server.url, id)),
    );
    deaf.socket.raw.pause();
    rude.socket.raw.send('x'.repeat(LIMITS.frameBytes + 1));
    const flood = Array.from({ length: 700 }, () => stroke());
    for (const command of flood) flooder.socket.send(command);
    await member.next('stroke');
    host.show({ page: 4 });
    await member.next('viewstate');
    const drawn = () =>
      member.socket.frames.flatMap((f) => (f.type === 'stroke' ? f.stroke.id : []));
    expect(drawn().length).toBeLessThan(flood.length);
    expect(await rude.socket.closed).toBe(1009);
    const ids = flood.map((command) => command.stroke.id);
    for (const next of ids.slice(1)) await member.next('stroke', (f) => f.stroke.id === next);
    expect(drawn()).toEqual(ids);
    expect(await mute.closed).toBe(4003);
    expect(await strokesSeenBy(deaf)).toHaveLength(flood.length);
  });

  test('a device that stops reading is dropped, and recovers by snapshot', async () => {
    const { id, host, member: deaf } = await pair(server.url);
    const drawers = [
      host,
      ...(await Promise.all([1, 2, 3].map(() => joinMeeting(server.url, id)))),
    ];
    deaf.socket.raw.pause();
    // 12 MB, which is more than the system's buffers and the server's backlog hold together.
    const each = Array.from({ length: 75 });
    await Promise.all(drawers.flatMap((drawer) => each.map(() => drawer.perform(stroke(1_000)))));
    deaf.socket.raw.resume();
    // Cut without a closing frame, unlike a device that was merely silent.
    expect(await deaf.socket.closed).toBe(1006);
    expect(await strokesSeenBy(deaf)).toHaveLength(drawers.length * each.length);
  });

  test('a full whiteboard comes in batches behind a small snapshot', async () => {
    const { id, host } = await pair(server.url);
    await Promise.all(Array.from({ length: 20 }, () => host.perform(stroke(1_000))));
    const late = await joinMeeting(server.url, id);
    // A third of a second at 2 Mbit/s.
    const isSmall = (frame: object) => JSON.stringify(frame).length < 85_000;
    expect(late.snapshot.whiteboard[0].moreAfter).toBeDefined();
    expect(await strokesSeenBy(late)).toHaveLength(20);
    expect(late.socket.frames.every(isSmall)).toBe(true);
  });

  test('answers an unprompted heartbeat once, and not the answer to that', async () => {
    const { member } = await pair(server.url);
    await member.connect();
    member.socket.send({ type: 'heartbeat' });
    await member.next('heartbeat');
    await member.perform(question());
    await member.perform(question());
    expect(member.socket.frames.filter(({ type }) => type === 'heartbeat')).toHaveLength(1);
  });
});
