import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { makeCertificate } from '../../testkit/certificates';
import { hostMeeting } from '../../testkit/scriptedDevice';
import { ask } from '../../testkit/serverRequests';
import { readConfig } from '../src/config';
import { readTls } from '../src/startup/certificate';
import { serverForTest } from './support/servers';

const DAY_MS = 86_400_000;
const folder = mkdtempSync(join(tmpdir(), 'paperless-startup-'));
afterAll(() => rmSync(folder, { recursive: true }));
const files = makeCertificate(folder, 'IP:127.0.0.1');

test('serves HTTPS from a given certificate, and does not start once it has expired', async () => {
  const server = await serverForTest({ ...files });
  const answer = new Promise((resolve, reject) =>
    get(`${server.url}/health`, { ca: readFileSync(files.TLS_CERT_FILE) }, (response) =>
      resolve(response.resume().headers),
    ).on('error', reject),
  );
  expect(await answer).toHaveProperty('strict-transport-security');
  await expect(server.restart({ downForMs: 2 * DAY_MS })).rejects.toThrow(
    /Bad setting. TLS_CERT_FILE: the certificate expired on \S+ Renew it.\n$/,
  );
});

test('names the file that makes a certificate useless', () => {
  const starting = (changes: object, now = Date.now()) =>
    expect(() => readTls(readConfig({ ...files, ...changes }), now));
  for (const kind of ['ec', 'rsa:2048']) {
    const { TLS_KEY_FILE } = makeCertificate(folder, 'IP:127.0.0.1', kind);
    starting({ TLS_KEY_FILE }).toThrow('does not match the key in TLS_KEY_FILE');
  }
  starting({}, Date.now() - DAY_MS).toThrow('is not valid until');
  starting({ TLS_KEY_FILE: join(folder, 'none') }).toThrow(/TLS_KEY_FILE: .* cannot be read/);
  starting({ TLS_KEY_FILE: files.TLS_CERT_FILE }).toThrow(/TLS_KEY_FILE: .* not a PEM private key/);
  starting({ TLS_CERT_FILE: files.TLS_KEY_FILE }).toThrow(/TLS_CERT_FILE: .* not a PEM cert/);
});

test('takes an origin as PUBLIC_URL, and refuses anything after it', () => {
  const read = (PUBLIC_URL: string) => readConfig({ PUBLIC_URL }).PUBLIC_URL;
  expect(read(' HTTPS://Meet.Example.org:443/ ')).toBe('https://meet.example.org');
  for (const tail of ['/meet', '/meet/', '?a', '#a']) {
    expect(() => read(`https://example.org${tail}`)).toThrow('PUBLIC_URL: must have no path');
  }
  expect(() => read('example.org')).toThrow('PUBLIC_URL: must start with https://');
});

test('gives the app and the terminal the same address, and none that only it can use', async () => {
  const [published, local] = await Promise.all([
    serverForTest({ PUBLIC_URL: 'https://meet.test/' }),
    serverForTest(),
  ]);
  expect((await ask('GET', `${published.url}/health`)).json.inviteUrl).toBe('https://meet.test');
  await expect.poll(() => published.logs()).toContain('On tablets, open https://meet.test,');
  expect((await ask('GET', `${local.url}/health`)).json).not.toHaveProperty('inviteUrl');
});

test('logs once what to set when an untrusted proxy forwards requests', async () => {
  const servers = await Promise.all([
    serverForTest(),
    serverForTest({ TRUSTED_PROXIES: '127.0.0.1' }),
  ]);
  for (const server of servers) {
    for (const guest of ['192.0.2.1', '192.0.2.2']) {
      await ask('GET', `${server.url}/health`, { headers: { 'x-forwarded-for': guest } });
    }
    await server.kill('SIGTERM');
  }
  const advice = servers.map((server) => server.logs().match(/set TRUSTED_PROXIES=[\d.]+/g));
  expect(advice).toEqual([['set TRUSTED_PROXIES=127.0.0.1'], null]);
});

test('a clean stop leaves one database file, which alone holds the meeting', async () => {
  const first = await serverForTest();
  const { meetingId } = await hostMeeting(first.url);
  expect(await first.kill('SIGTERM')).toBe(0);
  expect(readdirSync(first.dataDir).filter((name) => name.includes('.db'))).toEqual([
    'meetings.db',
  ]);

  const DATA_DIR = mkdtempSync(join(folder, 'copy-'));
  copyFileSync(join(first.dataDir, 'meetings.db'), join(DATA_DIR, 'meetings.db'));
  const second = await serverForTest({ DATA_DIR });
  expect((await ask('GET', `${second.url}/meetings/${meetingId}`)).json.state).toBe('open');
});
