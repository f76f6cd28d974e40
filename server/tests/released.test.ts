import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Libsql from 'libsql';
import { expect, onTestFinished, test } from 'vitest';
import { queryPostgres } from '../../testkit/postgres';
import { ScriptedDevice } from '../../testkit/scriptedDevice';
import { allKeptBy, codeOf, filePath, statusOf } from './support/meetings';
import { DATABASES, serverForTest, useDatabases } from './support/servers';

const { settingsFor } = useDatabases('the meeting of an earlier release');
const read = (name: string) => readFileSync(join(import.meta.dirname, 'released', name), 'utf8');

const CONTENT = /(Budget review|%PDF-1).{0,80}/g;
const STORED = [
  ['0.1.0', 'SQLite'],
  ['0.2.0-sqlite', 'SQLite'],
  ['0.2.0-postgres', 'PostgreSQL'],
].filter(([, database]) => DATABASES.includes(database));

async function settingsWith(dump: string, database: string): Promise<Record<string, string>> {
  const env = await settingsFor(database);
  if (env.DATABASE_URL) return queryPostgres(env.DATABASE_URL, dump).then(() => env);
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'paperless-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const file = new Libsql(join(DATA_DIR, 'meetings.db'));
  file.exec(`pragma secure_delete = on; ${dump}`);
  file.close();
  return { DATA_DIR };
}

test.each(STORED)('a meeting stored by %s goes on as it was', async (release, database) => {
  const env = await settingsWith(read(`${release}.sql`), database);
  const { seat, endedSeat, snapshot } = JSON.parse(read(`${release}.json`));
  // A closed vote now keeps its totals alone.
  for (const vote of snapshot.votes) if (vote.state === 'closed') vote.ownChoice = null;

  const server = await serverForTest({ ...env, MAX_DEVICES: '2' });
  const member = Object.assign(new ScriptedDevice(server.url), seat);
  expect(await member.connect()).toMatchObject(snapshot);
  await server.restart();
  expect(await member.connect()).toMatchObject(snapshot);
  expect(String((await member.request('GET', filePath(member))).bytes)).toBe('%PDF-1.7');
  expect((await member.request('GET', '/meetings')).json).toMatchObject([{ maxDevices: 5 }]);
  const guest = new ScriptedDevice(server.url);
  expect(codeOf(await guest.tryJoin(seat.meetingId, 'cafe 1'))).toBe('wrongPassword');
  expect(codeOf(await guest.tryJoin(seat.meetingId, 'café 1'))).toBe(200);
  if (endedSeat) {
    const formerHost = Object.assign(new ScriptedDevice(server.url), endedSeat);
    expect(await statusOf(formerHost)).toMatchObject({ state: 'ended', cause: 'presenterEnded' });
  }

  await member.perform({ type: 'end' });
  expect((await allKeptBy(server, env.DATABASE_URL)).match(CONTENT)).toBeNull();
});

test('a meeting of 0.2.0 that cannot be read is set aside, and the rest is upgraded', async () => {
  const dump = read('0.2.0-sqlite.sql').replace('"type":"voteClose"', '"type":voteClose"');
  const { seat, endedSeat } = JSON.parse(read('0.2.0-sqlite.json'));
  const env = await settingsWith(dump, 'SQLite');
  const server = await serverForTest(env);
  const statusFor = (held: object) => statusOf(Object.assign(new ScriptedDevice(server.url), held));
  expect(await statusFor(seat)).toMatchObject({ code: 'serverFault' });
  expect(await statusFor(endedSeat)).toMatchObject({ state: 'ended' });
  expect((await allKeptBy(server)).match(CONTENT)).toBeNull();
});
