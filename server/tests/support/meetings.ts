import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { queryPostgres } from '../../../testkit/postgres';
import {
  hostMeeting,
  joinMeeting,
  ScriptedDevice,
  type Answer,
  type MeetingPlan,
} from '../../../testkit/scriptedDevice';
import type { TestServer } from '../../../testkit/server';

export async function pair(url: string, plan?: MeetingPlan, memberUrl = url) {
  const host = await hostMeeting(url, plan);
  const id = host.meetingId;
  return { id, host, member: await joinMeeting(memberUrl, id, { password: plan?.password }) };
}

export function markedPlan(marker: string, length = 2_000) {
  const files = [{ name: `${marker}.pdf`, content: Buffer.from(marker.repeat(length)) }];
  return { name: marker, title: marker, agenda: [marker], files };
}

export { question, stroke } from '../../../testkit/scriptedCommands';

export const codeOf = ({ json, status }: Answer) => (json as { code?: string })?.code ?? status;
export const statusOf = async (device: ScriptedDevice) =>
  (await device.request('GET', `/meetings/${device.meetingId}`)).json;
export const filePath = ({ meetingId, snapshot }: ScriptedDevice) =>
  `/meetings/${meetingId}/materials/${snapshot.meeting.materials[0].id}`;

/** Connects, and fetches the whiteboard's first page batch by batch. */
export async function strokesSeenBy(device: ScriptedDevice) {
  let [page] = (await device.connect()).whiteboard;
  const strokes = [...page.strokes];
  while (page.moreAfter !== undefined) {
    device.socket.send({ type: 'strokes', pageId: page.id, after: page.moreAfter });
    ({ page } = await device.next('strokes'));
    strokes.push(...page.strokes);
  }
  return strokes;
}

export async function handOver(from: ScriptedDevice, to: ScriptedDevice) {
  await from.perform({ type: 'handOver', toDeviceId: to.deviceId });
  await to.perform({ type: 'handOverAnswer', accept: true });
}

/** The logs with the data folder's bytes, or with PostgreSQL's rows. */
export async function allKeptBy(server: TestServer, databaseUrl?: string) {
  const tables = ['meetings', 'checkpoints', 'journal', 'pulses', 'listings'].map(
    (table) => `select row::text from ${table} row`,
  );
  const query = [...tables, `select encode(content, 'escape') from chunks`].join(' union all ');
  const stored = databaseUrl
    ? JSON.stringify(await queryPostgres(databaseUrl, query))
    : readdirSync(server.dataDir).map((name) => readFileSync(join(server.dataDir, name), 'latin1'));
  return `${server.logs()}${stored}`;
}

export async function expectOneWinsLastSeat(urls: string[]) {
  const { id } = await pair(urls[0]);
  for (let seat = 0; seat < 2; seat++) await new ScriptedDevice(urls[0]).join(id);
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, n) => new ScriptedDevice(urls[n % urls.length]).tryJoin(id)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(403)]);
  expect(answers.find(({ status }) => status === 403)?.json).toEqual({
    code: 'meetingFull',
    message: 'Meeting is full (5 devices).',
    limit: 5,
  });
}

/** Returns the locked device. */
export async function expectThreeGuessesEvaluated(urls: string[]) {
  const { id } = await pair(urls[0], { password: 'café 1' });
  const device = new ScriptedDevice(urls[0]);
  const answers = await Promise.all(
    Array.from({ length: 10 }, (_, n) => {
      device.serverUrl = urls[n % urls.length];
      return device.tryJoin(id, `wrong ${n}`);
    }),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([401, 401, ...Array(8).fill(429)]);
  const right = await device.tryJoin(id, 'café 1');
  expect(codeOf(right)).toBe('joinLocked');
  expect(Number(right.headers['retry-after'])).toBeGreaterThan(50);
  return device;
}
