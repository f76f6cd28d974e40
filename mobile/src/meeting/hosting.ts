import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { formatPasswordHash, PASSWORD_ROUNDS, type Material } from '@paperless/shared';
import { Failure } from '../api/failure';
import type { Transfer } from '../api/meetings';
import { handoutName } from './downloads';
import { readHostingKey } from './hostingKey';
import type { SeatRecord } from './seatRecords';
import type { Ports } from './ports';

const SALT_BYTES = 16;

export interface PlannedFile extends Pick<Material, 'name' | 'kind' | 'pageCount' | 'pageSizes'> {
  content: Uint8Array;
}

export interface MeetingPlan {
  title: string;
  agenda: string[];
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

/** Creates the draft and uploads its files. `onProgress` is given a fraction. */
export async function uploadDraft(
  ports: Ports,
  seat: SeatRecord,
  { title, agenda, password, files }: MeetingPlan,
  { signal, onProgress }: Transfer,
): Promise<void> {
  const stopIfCancelled = (): void => {
    if (signal.aborted) throw new Failure('cancelled');
  };
  const uploads = await Promise.all(
    files.map(async ({ content: given, name, kind, pageCount, pageSizes }, order) => {
      const content = new Uint8Array(given);
      const facts = { bytes: content.length, sha256: await ports.sha256Hex(content) };
      return {
        content,
        sent: 0,
        material: {
          id: ports.newId(),
          version: 1,
          name,
          kind,
          pageCount,
          pageSizes,
          order,
          ...facts,
        },
      };
    }),
  );
  const passwordHash =
    password === null ? null : await hashPassword(password, ports.randomHex(SALT_BYTES));
  const { device } = ports.store.getState();
  const hostingKey = await readHostingKey(ports, seat.serverUrl);
  stopIfCancelled();
  await ports.api.create(
    seat,
    {
      id: seat.meetingId,
      title,
      agenda,
      accessMode: password === null ? 'none' : 'password',
      passwordHash,
      hostDeviceId: device.id,
      hostName: device.name,
      materials: uploads.map(({ material }) => material),
    },
    hostingKey,
  );

  const total = uploads.reduce((sum, { content }) => sum + content.length, 0);
  await Promise.all(
    uploads.map((upload) =>
      ports.api.upload(seat, upload.material.id, upload.content, {
        signal,
        onProgress: (bytes) => {
          upload.sent = bytes;
          onProgress(uploads.reduce((sum, { sent }) => sum + sent, 0) / total);
        },
      }),
    ),
  );

  stopIfCancelled();
  // The host reads what was sent, whatever happens to its Library meanwhile.
  try {
    const folder = ports.folders.open(seat.id);
    for (const { material, content } of uploads) folder.putHandout(handoutName(material), content);
  } catch {
    throw new Failure('deviceFull');
  }
}
