import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { CHUNK_BYTES, SEAL_OVERHEAD, type Material } from '@paperless/shared';
import { describe, expect, onTestFinished, test } from 'vitest';
import { joinMeeting, ScriptedDevice } from '../../testkit/scriptedDevice';
import { draftOf, materialOf } from '../../testkit/serverRequests';
import { allKeptBy, codeOf, filePath, handOver, pair, statusOf } from './support/meetings';
import { DATABASES, serverForTest, useDatabases } from './support/servers';

const { settingsFor } = useDatabases('the files suite');
const RAISED = { MAX_FILES: '6', MAX_FILE_MB: '40', MAX_DEVICES: '7' };

const chunkOf = (content: Buffer, n: number) =>
  content.subarray(n * CHUNK_BYTES, (n + 1) * CHUNK_BYTES);
const marked = (marker: string, chunks: number) => Buffer.alloc(chunks * CHUNK_BYTES, marker);
const chunksPath = ({ meetingId }: ScriptedDevice, { id, version }: Material) =>
  `/meetings/${meetingId}/materials/${id}/versions/${version}/chunks`;

/** Sends the start of a body and then nothing. */
function stall(device: ScriptedDevice, path: string, start: Buffer, length: number) {
  const headers = { authorization: `Bearer ${device.seatKey}`, 'content-length': length };
  const request = httpRequest(device.serverUrl + path, { method: 'PUT', headers });
  request.on('error', () => undefined).write(start);
  onTestFinished(() => void request.destroy());
  const answer = once(request, 'response').then(([response]) => json(response));
  answer.catch(() => undefined);
  return { request, answer };
}

describe.each(DATABASES)('files on %s', (database) => {
  async function start(settings: Record<string, string> = RAISED) {
    const env = { ...(await settingsFor(database)), ...settings };
    const server = await serverForTest(env);
    const holds = async (text: string) =>
      (await allKeptBy(server, env.DATABASE_URL)).includes(text);
    return { env, server, holds };
  }

  test('an upload resumes after a cut and a kill, and nobody sees half a paper', async () => {
    const { server } = await start();
    const { host, member } = await pair(server.url);
    const content = randomBytes(3.5 * CHUNK_BYTES);
    const material = materialOf({ name: 'Late.pdf', content });
    const path = chunksPath(host, material);
    const stored = async () => (await host.request('GET', path)).json;
    await host.perform({ type: 'materialDeclare', material });

    const whole = `/meetings/${host.meetingId}/materials/${material.id}`;
    const { request } = stall(host, whole, content.subarray(0, 2.5 * CHUNK_BYTES), content.length);
    await expect.poll(stored).toEqual([0, 1]);
    request.destroy();
    expect(codeOf(await host.request('PUT', `${path}/3`, chunkOf(content, 3)))).toBe(204);
    await server.restart();
    expect(await stored()).toEqual([0, 1, 3]);
    expect((await member.connect()).meeting.materials).toHaveLength(1);
    expect(codeOf(await member.request('GET', `${path}/0`))).toBe('unknownMaterial');
    expect(codeOf(await member.request('PUT', `${path}/2`, chunkOf(content, 2)))).toBe('hostOnly');

    const last = () => host.request('PUT', `${path}/2`, chunkOf(content, 2)).then(codeOf);
    expect([...(await Promise.all([last(), last()])), await last()]).toEqual([204, 204, 204]);
    await member.next('materials', ({ materials }) => materials.length === 2);
    await host.request('PUT', `${path}/1`, Buffer.alloc(CHUNK_BYTES));
    expect((await member.request('GET', `${path}/1`)).bytes.equals(chunkOf(content, 1))).toBe(true);
    expect((await member.request('GET', whole)).bytes.equals(content)).toBe(true);
    expect(codeOf(await member.request('GET', `${path}/4`))).toBe('unknownMaterial');
  });

  test('chunks that miss their length or hash are dropped; sealed ones need no hash', async () => {
    const { server, holds } = await start();
    const host = new ScriptedDevice(server.url);
    const plain = draftOf(host, { files: [{ name: 'A.pdf', content: marked('Right', 2) }] });
    host.meetingId = plain.id;
    await host.request('POST', '/meetings', plain);
    let path = chunksPath(host, plain.materials[0]);
    const put = async (n: number, bytes: Buffer) =>
      codeOf(await host.request('PUT', `${path}/${n}`, bytes));
    expect(await put(0, Buffer.alloc(10))).toBe('uploadMismatch');
    expect(await put(2, marked('Wrong', 1))).toBe('uploadMismatch');
    expect([await put(0, marked('Wrong', 1)), await put(1, marked('Wrong', 1))]).toEqual([
      204,
      'uploadMismatch',
    ]);
    expect([(await host.request('GET', path)).json, await holds('Wrong')]).toEqual([[], false]);

    const material = { ...plain.materials[0], sha256: null };
    const sealing = { keyCheck: '0'.repeat(64), wrappedKey: 'AAAA' };
    host.meetingId = randomUUID();
    await host.request('POST', '/meetings', {
      ...plain,
      id: host.meetingId,
      materials: [material],
      sealing,
    });
    path = chunksPath(host, material);
    const sealed = randomBytes(CHUNK_BYTES + SEAL_OVERHEAD);
    expect([await put(0, marked('Plain', 1)), await put(0, sealed), await put(1, sealed)]).toEqual([
      'uploadMismatch',
      204,
      204,
    ]);
    expect(codeOf(await host.request('POST', `/meetings/${host.meetingId}/open`))).toBe(200);
    expect((await host.request('GET', `${path}/1`)).bytes.equals(sealed)).toBe(true);
  });

  test('replaced, withdrawn and declined papers are erased, and a withheld one refused', async () => {
    const { server, holds } = await start();
    const file = (marker: string) => ({ name: `${marker}.pdf`, content: marked(marker, 1) });
    const { host, member } = await pair(server.url, { files: [file('First')] });
    const [first] = host.snapshot.meeting.materials;
    const second = await host.handOut(file('Second'), first);
    expect(String((await member.request('GET', filePath(member))).bytes)).toContain('Second');
    expect(codeOf(await member.request('GET', `${chunksPath(host, first)}/0`))).toBe(
      'unknownMaterial',
    );
    expect([await holds('First'), await holds('Second')]).toEqual([false, true]);

    await host.perform({
      type: 'materialWithhold',
      materialId: first.id,
      deviceIds: [member.deviceId],
    });
    expect(codeOf(await member.request('GET', `${chunksPath(host, second)}/0`))).toBe('withheld');
    await host.perform({ type: 'materialWithdraw', materialId: first.id });
    await handOver(host, member);
    const offered = await member.handOut(file('Offered'));
    expect(codeOf(await host.request('GET', `${chunksPath(host, offered)}/0`))).toBe(
      'unknownMaterial',
    );
    await host.perform({ type: 'materialCancel', materialId: offered.id });
    expect([await holds('Second'), await holds('Offered')]).toEqual([false, false]);
  });

  test('a meeting keeps its limits when the server’s are lowered, and late papers count in the quota', async () => {
    const { server, env } = await start();
    const { id, host } = await pair(server.url);
    expect((await host.request('GET', '/health')).json).toMatchObject({
      limits: { files: 6, fileBytes: 40 * CHUNK_BYTES, devices: 7 },
    });
    Object.assign(env, { MAX_FILES: '', MAX_FILE_MB: '', MAX_DEVICES: '', MAX_STORAGE_MB: '5' });
    await server.restart();
    await host.connect();
    for (let seat = 3; seat <= 7; seat++) await joinMeeting(server.url, id);
    expect((await new ScriptedDevice(server.url).tryJoin(id)).json).toMatchObject({
      message: 'Meeting is full (7 devices).',
    });
    const large = { name: 'Large.pdf', content: marked('Large', 3) };
    await host.handOut(large);
    await expect(host.handOut(large)).rejects.toThrow('no room left');
    await expect(new ScriptedDevice(server.url).draft({ files: [large] })).rejects.toThrow(
      'at most 1 MB',
    );
  });

  test('no chunk is left of a meeting that ends in an upload, with a kill while deleting', async () => {
    const { server, holds } = await start();
    const { host } = await pair(server.url, {
      files: [{ name: 'Pack.pdf', content: marked('Pack', 9) }],
    });
    const content = marked('Late', 3);
    const material = materialOf({ name: 'B.pdf', content });
    await host.perform({ type: 'materialDeclare', material });
    const path = `/meetings/${host.meetingId}/materials/${material.id}`;
    const { request, answer } = stall(host, path, content.subarray(0, -10), content.length);
    await expect
      .poll(async () => (await host.request('GET', chunksPath(host, material))).json)
      .toEqual([0, 1]);

    await server.holdSweeps();
    await host.perform({ type: 'end' });
    request.end(content.subarray(-10));
    expect(await answer).toMatchObject({ code: 'meetingEnded' });
    expect(codeOf(await host.request('GET', filePath(host)))).toBe('meetingEnded');
    expect(await statusOf(host)).not.toHaveProperty('deletedAt');
    expect((await holds('PackPack')) || (await holds('LateLate'))).toBe(true);
    await server.restart();
    await expect.poll(() => statusOf(host)).toHaveProperty('deletedAt');
    expect([await holds('PackPack'), await holds('LateLate')]).toEqual([false, false]);
  });

  test('an upload is refused before its body is read', async () => {
    const { server } = await start({});
    const host = new ScriptedDevice(server.url);
    const { id, materials } = await host.draft();
    const path = `/meetings/${id}/materials/${materials[0].id}`;
    const answerTo = (device: ScriptedDevice, to: string, length = CHUNK_BYTES) =>
      stall(device, to, Buffer.alloc(1), length).answer;
    const stranger = new ScriptedDevice(server.url);
    expect(await answerTo(stranger, path)).toMatchObject({ code: 'noSeat' });
    expect(await answerTo(stranger, `${chunksPath(host, materials[0])}/0`)).toMatchObject({
      code: 'noSeat',
    });
    expect(await answerTo(stranger, path.replace(id, randomUUID()))).toMatchObject({
      code: 'unknownMeeting',
    });
    expect(await answerTo(host, path)).toMatchObject({ code: 'uploadMismatch' });
    expect(await answerTo(host, path, 2 ** 31)).toMatchObject({ code: 'fileTooLarge' });
  });
});

test('stalled uploads of one address hold little memory, and the next goes on once they are cut', async () => {
  const server = await serverForTest();
  const host = new ScriptedDevice(server.url);
  const content = marked('Slow', 1);
  const { id, materials } = await host.draft({ files: [{ name: 'A.pdf', content }] });
  const path = `/meetings/${id}/materials/${materials[0].id}`;
  const { bufferBytes } = await server.inspect(true);
  const stalled = Array.from({ length: 100 }, () =>
    stall(host, path, content.subarray(1), CHUNK_BYTES),
  );
  const held = async () => ((await server.inspect(true)).bufferBytes - bufferBytes) / CHUNK_BYTES;
  await expect.poll(held).toBeGreaterThan(15);
  await statusOf(host);
  expect(await held()).toBeLessThan(30);
  for (const { request } of stalled) request.destroy();
  expect(codeOf(await host.request('PUT', path, content))).toBe(204);
});

test('a limit past its ceiling stops the start', async () => {
  await expect(serverForTest({ MAX_FILE_MB: '201' })).rejects.toThrow(
    'Bad setting. MAX_FILE_MB: must be a whole number from 1 to 200.',
  );
});
