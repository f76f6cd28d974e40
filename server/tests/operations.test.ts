import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Libsql from 'libsql';
import { afterAll, expect, test } from 'vitest';
import { repositoryRoot } from '../../testkit/repository';
import { ScriptedDevice } from '../../testkit/scriptedDevice';
import { serverBundle } from '../../testkit/serverBundle';
import { ask } from '../../testkit/serverRequests';
import { readConfig, SETTING_NAMES } from '../src/config';
import { mayUsePlainHttp } from '../src/handlers/security';
import { pair } from './support/meetings';
import { serverForTest } from './support/servers';

const folder = mkdtempSync(join(tmpdir(), 'paperless-operations-'));
afterAll(() => rmSync(folder, { recursive: true }));
const read = (path: string) => readFileSync(join(repositoryRoot, path), 'utf8');

test('says in one line why it cannot start', async () => {
  const first = await serverForTest();
  const expectLine = (env: Record<string, string>, start: string) =>
    expect(serverForTest(env)).rejects.toThrow(new RegExp(`^${start}.*\n$`));
  await Promise.all([
    expectLine({ PORT: String(first.port) }, `Port ${first.port} is taken`),
    expectLine({ DATA_DIR: first.dataDir }, 'Another server is using'),
    expectLine({ DATA_DIR: join(first.dataDir, 'lock/inside') }, 'Cannot write to the data folder'),
    expectLine({ PORT: 'eighty' }, 'Bad setting. PORT'),
  ]);
  await first.kill();
  const file = new Libsql(join(first.dataDir, 'meetings.db'));
  file.exec(`insert into kysely_migration values ('999', '2999')`);
  file.close();
  await expectLine({ DATA_DIR: first.dataDir }, 'The database was written by a newer release');
});

test('prints its help and its version', () => {
  const run = (flag: string) => String(execFileSync(process.execPath, [serverBundle(), flag]));
  expect(run('--help')).toContain('--lan');
  expect(run('--version').trim()).toBe(JSON.parse(read('package.json')).version);
});

test('lets plain HTTP in from private addresses only', () => {
  const allowed = (address: string) => mayUsePlainHttp(address, readConfig({}));
  expect(['192.168.1.5', '::ffff:10.0.0.1', 'fd00::1'].map(allowed)).toEqual([true, true, true]);
  expect(['203.0.113.9', '2001:db8::1', ''].map(allowed)).toEqual([false, false, false]);
});

test('serves the web build for invitations, cached by kind, and upgrades nothing', async () => {
  const web = join(folder, 'web');
  mkdirSync(join(web, 'assets'), { recursive: true });
  for (const name of ['index.html', 'assets/a.js', 'assets/a.js.br'])
    writeFileSync(join(web, name), name);
  const server = await serverForTest({ WEB_DIR: web, PUBLIC_URL: 'http://meet.test' }, ['--lan']);
  await expect.poll(() => server.logs()).toMatch(/On tablets, open http:\/\/meet.test[^]*▄/);
  const page = await ask('GET', `${server.url}/join/anything`);
  expect([String(page.bytes), page.headers['cache-control']]).toEqual(['index.html', 'no-cache']);
  expect(JSON.stringify(page.headers)).not.toMatch(/upgrade-insecure|strict-transport/);
  const script = await ask('GET', `${server.url}/assets/a.js`, {
    headers: { 'accept-encoding': 'br' },
  });
  expect(script.headers['content-encoding']).toBe('br');
  expect(script.headers['cache-control']).toContain('immutable');
  const missing = await ask('GET', `${server.url}/assets/b.js`);
  expect([missing.status, missing.headers['cache-control']]).toEqual([404, 'no-store']);
});

test('needs the hosting key to create a meeting, and not to join', async () => {
  const { url } = await serverForTest({ HOSTING_KEY: 'the hosting key' });
  const host = new ScriptedDevice(url);
  await expect(host.host()).rejects.toThrow(/^401.*hostingKeyNeeded/);
  host.headers = { 'x-hosting-key': 'the hosting key' };
  await host.host();
  expect((await new ScriptedDevice(url).tryJoin(host.meetingId)).status).toBe(200);
});

test('limits each address, which a trusted proxy may forward', async () => {
  const { url } = await serverForTest({
    TRUSTED_PROXIES: '127.0.0.1',
    MAX_REQUESTS_PER_MINUTE: '10',
    MAX_SOCKETS_PER_ADDRESS: '2',
  });
  const { member } = await pair(url);
  await expect(member.connect()).rejects.toThrow('429');
  const from = (address: string) =>
    ask('GET', `${url}/health`, { headers: { 'x-forwarded-for': address } });
  for (let n = 0; n < 10; n++) expect((await from('192.0.2.1')).status).toBe(200);
  expect(await from('192.0.2.1')).toMatchObject({
    status: 429,
    json: { code: 'tooFast' },
    headers: { 'retry-after': expect.any(String) },
  });
  expect((await from('192.0.2.2')).status).toBe(200);
});

test('the OpenAPI document and the documented settings are current', async () => {
  const { url } = await serverForTest();
  const { json } = await ask('GET', `${url}/openapi.json`);
  // `npx vitest run operations -u` rewrites the file.
  await expect(`${JSON.stringify(json, null, 2)}\n`).toMatchFileSnapshot('../../docs/openapi.json');
  for (const page of ['.env.example', 'docs/self-hosting.md']) {
    expect(SETTING_NAMES.filter((name) => !read(page).includes(name))).toEqual([]);
  }
});
