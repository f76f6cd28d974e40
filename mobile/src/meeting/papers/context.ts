import { utf8ToBytes } from '@noble/hashes/utils.js';
import { CHUNK_BYTES, chunkContext, SEAL_OVERHEAD, type Material } from '@paperless/shared';
import { once } from 'es-toolkit/function/once';
import type { SeatAddress } from '../../api/meetings';
import type { MeetingFolder, PaperLayout } from '../../device/storage/meetingFolder';
import { paperName } from '../../store/transfersSlice';
import type { Ports } from '../ports';

/** What all that moves or stores one seat's papers and notes has in common. */
export interface PaperContext {
  ports: Ports;
  seat: SeatAddress;
  folder: MeetingFolder;
  /** Pending until this device has the meeting's key. */
  key: Promise<Uint8Array>;
}

export function layoutOf(
  { ports: { cipher }, seat, key }: PaperContext,
  material: Pick<Material, 'id' | 'version' | 'kind' | 'bytes'>,
  hashed: boolean,
): PaperLayout {
  const place = (index: number): Uint8Array =>
    utf8ToBytes(chunkContext(seat.meetingId, material, index));
  return {
    name: paperName(material),
    bytes: material.bytes,
    hashed,
    fromPlain: (index, plain) => ({
      plain: async () => plain,
      sealed: once(async () => cipher.seal(await key, plain, place(index))),
    }),
    fromSealed: (index, sealed) => ({
      plain: once(async () => cipher.open(await key, sealed, place(index))),
      sealed: async () => sealed,
    }),
  };
}

/** The length of a chunk as it travels. A paper without a hash is sealed. */
export function wireBytes({ bytes, sha256 }: Material, index: number): number {
  const plainBytes = Math.min(CHUNK_BYTES, bytes - index * CHUNK_BYTES);
  return sha256 === null ? plainBytes + SEAL_OVERHEAD : plainBytes;
}
