import { randomBytes, randomUUID } from 'node:crypto';
import { LITE_LIMITS } from '@paperless/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ScriptedDevice } from '../../testkit/scriptedDevice';
import { startTestServer, type TestServer } from '../../testkit/server';
import { ask, draftOf } from '../../testkit/serverRequests';
import {
  codeOf,
  expectOneWinsLastSeat,
  expectThreeGuessesEvaluated,
  filePath,
  pair,
} from './support/meetings';
import { DATABASES, serverForTest, useDatabases } from './support/servers';

const { settingsFor } = useDatabases('the HTTP suite');
const file = (bytes: number) => ({ name: '議案.pdf', content: randomBytes(bytes) });

describe.each(DATABASES)('HTTP on %s', (database) => {
  let server: TestServer;
  beforeAll(
    async () => void (server = await startTestServer({ env: await settingsFor(database) })),
  );
  afterAll(() => server.stop());

  test('lists an open meeting and hands its bytes to seated devices only', async () => {
    const largest = file(LITE_LIMITS.fileBytes);
    const { id, member } = await pair(server.url, { files: [largest], title: "a'\u0000<b>" });
    expect((await ask('GET', `${server.url}/meetings?state=open`)).json).toContainEqual({
      id,
      title: "a'\u0000<b>",
      hostName: 'Chair',
      locked: false,
      attendeeCount: 2,
      maxDevices: 5,
    });
    const { bytes, headers } = await member.request('GET', filePath(member));
    expect(bytes.equals(largest.content)).toBe(true);
    expect(headers).toMatchObject({ 'cache-control': 'no-store', 'content-length': '1048576' });
    expect(codeOf(await ask('GET', server.url + filePath(member)))).toBe('seatKeyNeeded');
    member.headers = { 'content-type': 'application/json' };
    expect((await member.leave()).status).toBe(204);
    expect(await member.next('unseated')).toMatchObject({ cause: 'left' });
    expect(codeOf(await member.request('GET', filePath(member)))).toBe('seatGone');
  });

  test('keeps nothing of an upload that is too large, a sixth, or not as declared', async () => {
    const host = new ScriptedDevice(server.url);
    const files = Array.from({ length: 6 }, () => file(100));
    const create = async (draft: object) => codeOf(await host.request('POST', '/meetings', draft));
    expect(await create(draftOf(host, { files }))).toBe('tooManyFiles');
    const draft = draftOf(host, { files: files.slice(0, 5) });
    expect(await create(draft)).toBe(201);
    const path = (n: number) =>
      `/meetings/${draft.id}/materials/${draft.materials[n]?.id ?? randomUUID()}`;
    const put = async (n: number, bytes: Buffer) =>
      codeOf(await host.request('PUT', path(n), bytes));
    host.headers = { 'transfer-encoding': 'chunked' };
    expect(await put(0, randomBytes(LITE_LIMITS.fileBytes + 1))).toBe('fileTooLarge');
    host.headers = {};
    expect(await put(0, randomBytes(100))).toBe('uploadMismatch');
    expect(await put(0, Buffer.alloc(0))).toBe('uploadMismatch');
    expect(codeOf(await host.request('GET', path(0)))).toBe('unknownMaterial');
    expect(codeOf(await host.request('POST', `/meetings/${draft.id}/open`))).toBe('filesMissing');
    expect(await Promise.all(files.map(({ content }, n) => put(n, content)))).toEqual([
      ...Array(5).fill(204),
      'tooManyFiles',
    ]);
  });

  test('refuses new meetings past the quotas, until one ends', async () => {
    const limits = { MAX_STORAGE_MB: '2', MAX_DRAFTS_PER_ADDRESS: '2' };
    const { url } = await serverForTest({ ...(await settingsFor(database)), ...limits });
    const files = [file(LITE_LIMITS.fileBytes)];
    const { host } = await pair(url, { files });
    const draft = (plan = {}) => new ScriptedDevice(url).draft(plan);
    await expect(draft({ files })).rejects.toThrow(/^507.*storageFull/);
    await host.perform({ type: 'end' });
    await Promise.all([draft({ files }), draft()]);
    await expect(draft()).rejects.toThrow(/^429.*tooManyDrafts/);
  });

  test('one of twenty devices gets the last seat', () => expectOneWinsLastSeat([server.url]));

  test('three of ten guesses count, and the lock holds for 60 s', async () => {
    const device = await expectThreeGuessesEvaluated([server.url]);
    await server.advanceClock(45_000);
    expect(codeOf(await device.tryJoin(device.meetingId, 'café 1'))).toBe('joinLocked');
    await server.advanceClock(15_000);
    expect(codeOf(await device.tryJoin(device.meetingId, 'café 1'.normalize('NFD')))).toBe(200);
  });

  test('guesses under new ids are capped, whatever address they claim', async () => {
    const { id, member } = await pair(server.url, { password: 'secret' });
    const codes = [];
    for (let n = 0; n < 31; n++) {
      const device = new ScriptedDevice(server.url);
      device.headers = { 'x-forwarded-for': `192.0.2.${n}` };
      codes.push(codeOf(await device.tryJoin(id, 'wrong')));
    }
    expect(codes).toEqual([...Array(30).fill('wrongPassword'), 'joinLocked']);
    expect(codeOf(await member.tryJoin(id))).toBe(200);
  });

  test("a seated device's id with another key gets nothing", async () => {
    const { id, member } = await pair(server.url);
    const other = Object.assign(new ScriptedDevice(server.url), { deviceId: member.deviceId });
    expect(codeOf(await other.tryJoin(id))).toBe('idTaken');
    expect(codeOf(await other.request('GET', filePath(member)))).toBe('noSeat');
    const socket = await other.sayHello();
    expect(await socket.closed).toBe(4002);
    expect(socket.frames).toMatchObject([{ type: 'refused', code: 'noSeat' }]);
  });

  test('answers generated bodies with a 4xx that names the cause, and changes nothing', async () => {
    const { id, host } = await pair(server.url);
    const stranger = new ScriptedDevice(server.url);
    const draft = draftOf(stranger, {});
    expect((await stranger.request('POST', '/meetings', { ...draft, title: ' ' })).json).toEqual({
      code: 'invalid',
      message: 'title: must not be empty',
    });
    const list = async () => (await host.request('GET', '/meetings')).json;
    const before = await list();
    const paths = [
      '',
      `/${id}/join`,
      `/${id}/open`,
      `/${id}/leave`,
      `/${id}/receipts`,
      '/%zz/join',
    ];
    const spoiled = fc
      .tuple(fc.constantFrom(...Object.keys(draft)), fc.object())
      .map(([key, value]) => ({ ...draft, [key]: value }));
    const body = fc.oneof(fc.jsonValue(), fc.uint8Array(), spoiled);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), body, async (path, sent) => {
        const { status, json } = await stranger.request('POST', `/meetings${path}`, sent);
        expect(Math.floor(status / 100)).toBe(4);
        expect(json).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      }),
      { numRuns: 200 },
    );
    expect(await list()).toEqual(before);
  });
});
