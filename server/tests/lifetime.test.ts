import { randomUUID } from 'node:crypto';
import { TIMINGS } from '@paperless/shared';
import { describe, expect, test } from 'vitest';
import { hostMeeting, ScriptedDevice } from '../../testkit/scriptedDevice';
import {
  allKeptBy,
  codeOf,
  handOver,
  markedPlan,
  pair,
  question,
  statusOf,
  stroke,
} from './support/meetings';
import { DATABASES, serverForTest, useDatabases } from './support/servers';

const { settingsFor } = useDatabases('the lifetime suite');
const MINUTE = 60_000;

describe.each(DATABASES)("a meeting's life on %s", (database) => {
  test('all that was acknowledged outlives SIGKILL, and deadlines start afresh', async () => {
    const server = await serverForTest(await settingsFor(database));
    const { host, member } = await pair(server.url);
    const voteId = randomUUID();
    await host.perform({ type: 'voteOpen', voteId, subject: 'Budget' });
    // Enough to pass a checkpoint.
    await Promise.all(Array.from({ length: 150 }, () => member.perform(stroke())));
    host.show({ page: 13 });
    let { seq } = (await member.next('viewstate')).view;
    await member.perform({ type: 'ballot', voteId, choice: 'for' });
    await member.perform(question());
    for (const downForMs of [5_000, 40 * MINUTE]) {
      await server.restart({ downForMs });
      await server.advanceClock(4 * MINUTE);
      const snapshot = await member.connect();
      expect(snapshot).toMatchObject({
        view: { page: 13 },
        votes: [{ ownChoice: 'for' }],
        questions: [{ text: 'Why?' }],
        countdown: null,
      });
      expect(snapshot.whiteboard[0].strokes).toHaveLength(150);
      expect(snapshot.view.seq).toBeGreaterThan(seq);
      seq = snapshot.view.seq;
    }
    await server.sleep(120 * MINUTE);
    await member.perform(question());
    expect(await server.kill('SIGTERM')).toBe(0);
    expect(await member.socket.closed).toBe(4003);
  });

  test('a silent presenter loses the role after a minute; an idle one is warned', async () => {
    const server = await serverForTest(await settingsFor(database));
    const { host, member } = await pair(server.url);
    await handOver(host, member);
    await server.advanceClock(50_000, { silent: [member.deviceId] });
    expect((await host.connect()).presenterDeviceId).toBe(member.deviceId);
    await server.advanceClock(11_000);
    await host.next('presence', ({ presenterDeviceId }) => presenterDeviceId === host.deviceId);
    await server.advanceClock(26 * MINUTE);
    expect((await host.next('countdown')).countdown).toMatchObject({ cause: 'presenterIdle' });
    host.show({ page: 2 });
    expect((await host.next('countdown')).countdown).toBeNull();
    await server.advanceClock(29 * MINUTE);
    expect(await statusOf(host)).toMatchObject({ state: 'open' });
  });

  test('a closed vote keeps its totals alone, and they wait for an absent host only', async () => {
    const env = await settingsFor(database);
    const server = await serverForTest(env);
    const holds = async (text: string) =>
      (await allKeptBy(server, env.DATABASE_URL)).includes(text);
    for (const collects of [true, false]) {
      const { id: voteId, host, member } = await pair(server.url);
      const missed = `/meetings/${voteId}/missed`;
      await handOver(host, member);
      await host.disconnect();
      await member.perform({ type: 'voteOpen', voteId, subject: 'Merger' });
      await member.perform({ type: 'ballot', voteId, choice: 'against' });
      expect(await holds('ballotSet')).toBe(true);
      await member.perform({ type: 'voteClose', voteId });
      expect(await holds('ballotSet')).toBe(false);
      await member.perform({ type: 'end' });
      expect(codeOf(await member.request('GET', missed))).toBe('hostOnly');
      expect((await host.request('GET', missed)).json).toMatchObject({
        votes: [{ subject: 'Merger', tally: { against: 1, notVoted: 1 } }],
      });
      await (collects ? host.request('DELETE', missed) : server.advanceClock(TIMINGS.missedRecord));
      expect((await host.request('GET', missed)).json).toMatchObject({ votes: [] });
      expect(await holds('Merger')).toBe(false);
    }
  });

  test('every kind of ending leaves no content, and receipts last 30 days', async () => {
    const env = { ...(await settingsFor(database)), LOG_LEVEL: 'debug' } as Record<string, string>;
    const server = await serverForTest(env);
    const holds = async (text: string) =>
      (await allKeptBy(server, env.DATABASE_URL)).includes(text);
    const endings = {
      presenterEnded: (host: ScriptedDevice) => host.perform({ type: 'end' }),
      hostLeft: (host: ScriptedDevice) => host.leave(),
      hostAbsent: (host: ScriptedDevice) =>
        server.advanceClock(TIMINGS.hostAbsence, { silent: [host.deviceId] }),
      presenterIdle: () => server.advanceClock(TIMINGS.presenterIdle),
    };
    for (const [cause, end] of Object.entries(endings)) {
      const marker = `M${randomUUID().slice(0, 8)}`;
      const { id, host, member } = await pair(server.url, markedPlan(marker));
      await member.perform(question(marker));
      await host.perform({ type: 'voteOpen', voteId: id, subject: marker });
      expect(await holds(marker)).toBe(true);
      await end(host);
      expect(await member.next('ended')).toMatchObject({ cause });
      expect(await holds(marker)).toBe(false);
      expect(await (await member.sayHello()).next('ended')).toMatchObject({ cause });
      await member.request('POST', `/meetings/${id}/receipts`);
      expect((await host.request('GET', `/meetings/${id}/receipts`)).json).toEqual([
        { deviceId: host.deviceId, erasedAt: null },
        { deviceId: member.deviceId, erasedAt: expect.any(Number) },
      ]);
      expect(await holds(member.seatKey)).toBe(false);
    }
    const drafter = new ScriptedDevice(server.url);
    await drafter.draft(markedPlan('Unfinished'));
    await server.advanceClock(TIMINGS.draftIdle);
    expect([await holds('Unfinished'), await holds(drafter.deviceId)]).toEqual([false, true]);
    await server.advanceClock(TIMINGS.receiptRetention);
    expect(await holds(drafter.deviceId)).toBe(false);
    expect(await statusOf(drafter)).toMatchObject({ state: 'ended', cause: 'draftAbandoned' });
    await expect.poll(() => server.inspect()).toMatchObject({ rooms: 0, sockets: 0 });
  });
});

test('meetings that share SQLite pages leave nothing of each other behind', async () => {
  const server = await serverForTest();
  const hosts = await Promise.all(
    Array.from({ length: 120 }, (_, n) =>
      hostMeeting(server.url, markedPlan(`Mark${n % 4}`, n + 1)),
    ),
  );
  for (const group of [0, 1, 2, 3]) {
    const live = hosts.filter((_, n) => n % 4 >= group);
    await Promise.all(
      live.map((host, n) => host.perform(question(host.name.repeat(1 + (n % 50))))),
    );
    for (const host of live) if (host.name === `Mark${group}`) await host.perform({ type: 'end' });
    expect((await allKeptBy(server)).includes(`Mark${group}`)).toBe(false);
  }
});
