import { TIMINGS } from '@paperless/shared';
import { describe, expect, test } from 'vitest';
import { queryPostgres } from '../../testkit/postgres';
import { TestServer } from '../../testkit/server';
import { ask } from '../../testkit/serverRequests';
import {
  expectOneWinsLastSeat,
  expectThreeGuessesEvaluated,
  filePath,
  handOver,
  pair,
  question,
  stroke,
} from './support/meetings';
import { DATABASES, serverForTest, useDatabases } from './support/servers';

const { settingsFor, postgres } = useDatabases('the suite of two nodes');

async function twoNodes() {
  const env = await settingsFor('PostgreSQL');
  const [a, b] = await Promise.all([serverForTest(env), serverForTest(env)]);
  const cutListeners = () =>
    queryPostgres(
      env.DATABASE_URL,
      `select pg_terminate_backend(pid) from pg_stat_activity where application_name like '%listener'`,
    );
  return { env, a, b, cutListeners, ...(await pair(a.url, {}, b.url)) };
}

test('says so when the database cannot be reached', async () => {
  const gone = await serverForTest();
  await gone.kill();
  const DATABASE_URL = `postgres://test@127.0.0.1:${gone.port}/meetings`;
  await expect(serverForTest({ DATABASE_URL })).rejects.toThrow(/^Cannot reach DATABASE_URL.*\n$/);
});

describe.each(DATABASES.slice(1))('two nodes on %s', () => {
  test('share seats and password tries, and pass on views and long strokes', async () => {
    const { a, b, host, member } = await twoNodes();
    await expectOneWinsLastSeat([a.url, b.url]);
    await expectThreeGuessesEvaluated([a.url, b.url]);
    await host.perform(stroke(1_000));
    expect((await member.next('stroke')).stroke.points).toHaveLength(1_000);
    await handOver(host, member);
    expect((await host.next('viewstate')).view.page).toBe(1);
    member.show({ page: 5 });
    expect((await host.next('viewstate')).view.page).toBe(5);
  });

  test('a commit that was never broadcast arrives, and applies once', async () => {
    const { a, b, cutListeners, host, member } = await twoNodes();
    const drawn = { ...stroke(), commandId: 'once' };
    await cutListeners();
    await host.perform(drawn);
    await a.kill();
    await member.next('stroke');
    host.serverUrl = b.url;
    await host.connect();
    await host.perform(drawn);
    expect((await member.connect()).whiteboard[0].strokes).toHaveLength(1);
  });

  test('devices converge after PostgreSQL restarts and LISTEN drops during End', async () => {
    const { a, b, cutListeners, host, member } = await twoNodes();
    const health = async ({ url }: TestServer) => (await ask('GET', `${url}/health`)).status;
    await postgres().crash();
    expect(await health(a)).toBe(503);
    const asked = { ...question(), commandId: 'again' };
    member.socket.send(asked);
    expect(await member.socket.closed).toBe(4003);
    await postgres().start();
    await expect.poll(() => Promise.all([a, b].map(health))).toEqual([200, 200]);
    await member.connect();
    await member.perform(asked);
    await host.next('question');
    await cutListeners();
    await host.perform({ type: 'end' });
    expect(await member.next('ended')).toMatchObject({ cause: 'presenterEnded' });
  });

  test('both sweep one deadline and the meeting ends once', async () => {
    const { a, b, host, member } = await twoNodes();
    await TestServer.advanceClocks([a, b], TIMINGS.presenterIdle);
    expect(await host.next('ended')).toEqual(await member.next('ended'));
    await expect.poll(() => (a.logs() + b.logs()).match(/meeting ended/g)).toHaveLength(1);
  });

  test('a node holds only meetings with a device on it, and serves and sweeps any', async () => {
    const env = await settingsFor('PostgreSQL');
    const [a, b] = await Promise.all([serverForTest(env), serverForTest(env)]);
    const { id, host, member } = await pair(a.url);
    member.serverUrl = b.url;
    expect((await member.request('GET', '/meetings')).json).toMatchObject([
      { id, attendeeCount: 2 },
    ]);
    expect(await b.inspect()).toMatchObject({ rooms: 0 });
    expect(String((await member.request('GET', filePath(member))).bytes)).toBe('%PDF-1.7');
    await member.leave();
    expect(await member.next('unseated')).toMatchObject({ cause: 'left' });
    await TestServer.advanceClocks([a, b], TIMINGS.hostAbsence);
    await expect.poll(() => b.inspect()).toMatchObject({ rooms: 0 });
    await host.perform(question());

    await a.kill();
    await b.advanceClock(TIMINGS.hostAbsence + 1_000);
    await expect.poll(() => b.logs()).toContain('hostAbsent');
  });

  test('refuses a database of a newer release', async () => {
    const { env } = await twoNodes();
    await queryPostgres(env.DATABASE_URL, `insert into kysely_migration values ('999', '2999')`);
    await expect(serverForTest(env)).rejects.toThrow('newer release');
  });
});
