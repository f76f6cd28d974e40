import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { TIMINGS } from '@paperless/shared';
import Libsql from 'libsql';
import { describe, expect, test } from 'vitest';
import { queryPostgres } from '../../testkit/postgres';
import { hostMeeting, type ScriptedDevice } from '../../testkit/scriptedDevice';
import type { TestServer } from '../../testkit/server';
import { allKeptBy, codeOf, filePath, markedPlan, question, statusOf } from './support/meetings';
import { DATABASES, serverForTest, useDatabases } from './support/servers';

const { settingsFor } = useDatabases('the damage suite');
const PAGE_BYTES = 4_096;
const pathIn = ({ dataDir }: TestServer) => join(dataDir, 'meetings.db');

async function change(server: TestServer, databaseUrl: string | undefined, statement: string) {
  if (databaseUrl) return void (await queryPostgres(databaseUrl, statement));
  const file = new Libsql(pathIn(server));
  file.exec(`pragma secure_delete = on; ${statement}; pragma wal_checkpoint(truncate)`);
  file.close();
}

async function expectRunning(host: ScriptedDevice, marker: string) {
  await host.connect();
  await host.perform(question());
  expect(String((await host.request('GET', filePath(host))).bytes)).toContain(marker);
}

describe.each(DATABASES)('damage on %s', (database) => {
  test('a damaged meeting is set aside and can be erased, while the others run', async () => {
    const env = await settingsFor(database);
    const server = await serverForTest(env);
    const [sound, left, lapsed] = await Promise.all(
      ['Sound', 'Left', 'Lapsed'].map((name) => hostMeeting(server.url, markedPlan(`${name}Mark`))),
    );
    await server.kill();
    // The first is no longer JSON. The second still is, and would fail only when it is used.
    await change(
      server,
      env.DATABASE_URL,
      `update checkpoints set body = replace(body, '"title":', '"title"?') where meeting_id = '${left.meetingId}';
       update journal set body = replace(body, 'seatChanged', 'seatChanqed') where meeting_id = '${lapsed.meetingId}'`,
    );
    await server.start();

    await expectRunning(sound, 'SoundMark');
    expect((await sound.request('GET', '/meetings')).json).toMatchObject([{ title: 'SoundMark' }]);
    expect(await statusOf(left)).toMatchObject({ message: expect.stringContaining('damaged') });
    expect(server.logs().match(/set aside/g)).toHaveLength(2);
    expect(server.logs()).toContain(left.meetingId);
    expect(server.logs()).not.toContain('Mark');

    const stranger = await sound.request('POST', `/meetings/${left.meetingId}/leave`);
    expect([codeOf(stranger), codeOf(await left.leave())]).toEqual(['serverFault', 204]);
    expect(await statusOf(left)).toMatchObject({ state: 'ended', cause: 'hostLeft' });
    await server.advanceClock(TIMINGS.hostAbsence);
    expect(await (await lapsed.sayHello()).next('ended')).toMatchObject({ cause: 'hostAbsent' });
    expect(await allKeptBy(server, env.DATABASE_URL)).not.toMatch(/LeftMark|LapsedMark/);
    await expectRunning(sound, 'SoundMark');
  });
});

test('a stored file with a damaged SQLite page is erased all the same', async () => {
  const server = await serverForTest();
  const sound = await hostMeeting(server.url, markedPlan('SoundMark'));
  const files = [{ name: 'Torn.pdf', content: Buffer.from('TornMark'.repeat(5_000)) }];
  const torn = await hostMeeting(server.url, { files });
  await server.kill();
  await change(server, undefined, 'select 1');
  // Each page of a long row begins with the number of the next.
  const bytes = readFileSync(pathIn(server));
  const within = bytes.indexOf('TornMark'.repeat(500));
  bytes.writeUInt32BE(0xfff_ffff, within - (within % PAGE_BYTES));
  writeFileSync(pathIn(server), bytes);
  await server.start();

  expect(codeOf(await torn.leave())).toBe(204);
  expect(server.logs()).toContain('the database file is damaged');
  expect(await allKeptBy(server)).not.toContain('TornMark');
  await server.restart();
  await expectRunning(sound, 'SoundMark');
  await sound.perform({ type: 'end' });
  expect(await allKeptBy(server)).not.toContain('SoundMark');
});

test('a damaged database is named, with what to do', async () => {
  const server = await serverForTest();
  await server.kill();
  await change(server, undefined, 'select 1');
  writeFileSync(pathIn(server), readFileSync(pathIn(server)).fill(7, 0, 200));
  await expect(serverForTest({ DATA_DIR: server.dataDir })).rejects.toThrow(
    new RegExp(`^The database ${pathIn(server)} is damaged. Restore it .*\n$`),
  );
});

test.each(DATABASES.slice(1))('a read-only database is named on %s', async (database) => {
  const env = await settingsFor(database);
  await (await serverForTest(env)).kill();
  const name = new URL(env.DATABASE_URL).pathname.slice(1);
  await queryPostgres(
    env.DATABASE_URL,
    `alter database ${name} set default_transaction_read_only = on`,
  );
  await expect(serverForTest(env)).rejects.toThrow(/^Cannot write to the database at DATABASE_URL/);
});
