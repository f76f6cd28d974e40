import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { formatPasswordHash, PASSWORD_ROUNDS } from '@paperless/shared';
import { sum } from 'es-toolkit/math/sum';
import { Failure } from '../api/failure';
import { readHostingKey } from './hostingKey';
import {
  COPYING_SHARE,
  copyIntoFolder,
  share,
  type OutgoingPaper,
  type PlannedFile,
  type UploadWatcher,
} from './papers/outgoing';
import { PaperUpload } from './papers/PaperUpload';
import type { SeatRecord } from './seatRecords';
import type { Ports } from './ports';

const SALT_BYTES = 16;

export interface MeetingPlan {
  title: string;
  agenda: string[];
  /** By agenda item: the page that it names, with the file's index in `files`. */
  agendaLinks?: ({ file: number; page: number } | null)[];
  password: string | null;
  files: PlannedFile[];
}

async function hashPassword(password: string, saltHex: string): Promise<string> {
  const key = await pbkdf2Async(sha256, password.normalize('NFC'), hexToBytes(saltHex), {
    c: PASSWORD_ROUNDS,
    dkLen: 32,
  });
  return formatPasswordHash({ rounds: PASSWORD_ROUNDS, saltHex, keyHex: bytesToHex(key) });
}

/** One step for each file, with a share of the bar as large as the file's. */
function stepsOf(whole: UploadWatcher, sizes: number[]): (index: number) => UploadWatcher {
  const before = (index: number): number => sum(sizes.slice(0, index)) / sum(sizes);
  return (index) => share(whole, before(index), before(index + 1));
}

/** Creates the draft and uploads its files. Resolves with their ids. */
export async function uploadDraft(
  ports: Ports,
  seat: SeatRecord,
  { title, agenda, agendaLinks, password, files }: MeetingPlan,
  watcher: UploadWatcher,
): Promise<string[]> {
  const key = Promise.resolve(await ports.keys.createMeetingKey(seat));
  const context = { ports, seat, folder: ports.folders.open(seat.id), key };
  const sizes = files.map(({ source }) => source.bytes);
  const copying = stepsOf(share(watcher, 0, COPYING_SHARE), sizes);
  const sending = stepsOf(share(watcher, COPYING_SHARE, 1), sizes);

  const papers: OutgoingPaper[] = [];
  for (const [order, file] of files.entries()) {
    const place = { id: ports.newId(), version: 1, order };
    papers.push(await copyIntoFolder(context, file, place, true, copying(order)));
  }
  const passwordHash =
    password === null ? null : await hashPassword(password, ports.randomHex(SALT_BYTES));
  const { device } = ports.store.getState();
  const hostingKey = await readHostingKey(ports, seat.serverUrl);
  if (watcher.signal.aborted) throw new Failure('cancelled');
  await ports.api.create(
    seat,
    {
      id: seat.meetingId,
      title,
      agenda,
      agendaLinks: agendaLinks?.map((link) => {
        const materialId = link && papers[link.file]?.material.id;
        return materialId ? { materialId, page: link.page } : null;
      }),
      accessMode: password === null ? 'none' : 'password',
      passwordHash,
      hostDeviceId: device.id,
      hostName: device.name,
      materials: papers.map(({ material }) => material),
    },
    hostingKey,
  );
  for (const [order, paper] of papers.entries()) {
    await new PaperUpload(context, paper, sending(order)).run();
  }
  return papers.map(({ material }) => material.id);
}
