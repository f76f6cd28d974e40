import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { hostMeeting, type ScriptedDevice } from '../../../testkit/scriptedDevice';
import { type TestServer } from '../../../testkit/server';
import { sourceOf } from '../../src/device/files/byteSource';
import type { Launched } from '../../src/launch';
import { runApp, until, type Tablet } from './support';

export const MARKER = 'Zebrafinch';
export const NOTE = `${MARKER} note`;
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const FILE = { name: `${MARKER}.pdf`, content: Buffer.from(`%PDF ${MARKER} `.repeat(999)) };
const STROKE = { color: '#112233', width: 0.004, points: [[0.25, 0.75]] as [number, number][] };

export function hostMarkedMeeting(server: TestServer) {
  return hostMeeting(server.url, {
    name: `${MARKER} chair`,
    title: `${MARKER} title`,
    agenda: [`${MARKER} item`],
    files: [{ ...FILE, pageCount: 3 }],
  });
}

export function noteFiles({ disk }: Tablet) {
  return disk.filesIn(disk.cache).filter((file) => /notes\/.*\.json$/.test(file));
}

/** Seats a tablet that holds the file, a note, a whiteboard stroke, a ballot and a question. */
export async function seatWithContent(host: ScriptedDevice, tablet: Tablet) {
  const voteId = randomUUID();
  await host.command({ type: 'voteOpen', voteId, subject: `${MARKER} vote` });
  const app = await runApp(tablet);
  await app.meetings.join(host.meetingId);
  const attendance = app.meetings.attendance!;
  const page = { materialId: host.snapshot.meeting.materials[0].id, page: 1 };
  await until(() => expect(attendance.online).toBe(true));
  attendance.notes.setText(page, NOTE);
  attendance.notes.addStroke(page, STROKE);
  await attendance.send({ type: 'stroke', page: 1, stroke: { ...STROKE, id: randomUUID() } });
  await attendance.send({
    type: 'ballot',
    voteId: app.store.getState().room.votes[0].id,
    choice: 'for',
  });
  await attendance.send({ type: 'question', questionId: randomUUID(), text: `${MARKER} question` });
  await until(() => {
    // The room is written to the folder every two seconds.
    tablet.skipTime(100);
    expect(tablet.search(`${MARKER} question`)).toHaveLength(1);
    expect(tablet.search(`%PDF ${MARKER}`)).toHaveLength(1);
    expect(noteFiles(tablet)).toHaveLength(1);
  });
  expect(tablet.search(NOTE)).toEqual([]);
  return { ...app, tablet, attendance, page, deviceId: app.store.getState().device.id };
}

/** Uploads the marked file as a draft. */
export function prepareDraft({ meetings }: Launched, title: string, pageCount = 1) {
  const files = [
    { name: FILE.name, kind: 'pdf' as const, pageCount, source: sourceOf(FILE.content) },
  ];
  const transfer = { signal: new AbortController().signal, onProgress() {} };
  return meetings.prepare({ title, agenda: [], password: null, files }, transfer);
}

export async function receiptOf(host: ScriptedDevice, deviceId: string): Promise<number | null> {
  const { json } = await host.request('GET', `/meetings/${host.meetingId}/receipts`);
  return (json as { deviceId: string; erasedAt: number | null }[]).find(
    (receipt) => receipt.deviceId === deviceId,
  )!.erasedAt;
}

/** The paper, the room and the sealed note. */
export function expectAllKept(tablet: Tablet) {
  expect([tablet.search(MARKER).length, noteFiles(tablet).length]).toEqual([2, 1]);
}

export function expectNothingLeft(tablet: Tablet) {
  expect(tablet.search(MARKER)).toEqual([]);
  expect(tablet.disk.filesIn(join(tablet.disk.cache))).toEqual([]);
}
