import {
  CHUNK_BYTES,
  chunkCount,
  overLimit,
  SEAL_OVERHEAD,
  type Material,
  type MeetingLimits,
} from '@paperless/shared';
import { sum } from 'es-toolkit';
import { Refused } from '../errors';

/** A request's body, still unread. */
export interface Body {
  announcedBytes?: number;
  pieces: AsyncIterable<Uint8Array>;
}

/** The length of each chunk as it is stored. */
export function chunkLengthsOf({ bytes, sha256 }: Material): number[] {
  const overhead = sha256 ? 0 : SEAL_OVERHEAD;
  return Array.from(
    { length: chunkCount(bytes) },
    (_, index) => Math.min(CHUNK_BYTES, bytes - index * CHUNK_BYTES) + overhead,
  );
}

/** Cuts a body into pieces of exactly these lengths. The last comes only once the body has ended. */
export async function* cut(
  body: Body,
  lengths: number[],
  limits: MeetingLimits,
): AsyncGenerator<Buffer> {
  const expected = sum(lengths);
  const tooLong = Math.max(limits.fileBytes, expected);
  const refuse = (bytes: number): Refused =>
    new Refused(bytes > tooLong ? overLimit('fileBytes', limits) : 'uploadMismatch');
  if ((body.announcedBytes ?? expected) !== expected) throw refuse(body.announcedBytes ?? 0);
  const left = [...lengths];
  let held: Uint8Array[] = [];
  let heldBytes = 0;
  let received = 0;
  for await (const piece of body.pieces) {
    received += piece.length;
    if (received > tooLong) break;
    if (received > expected) continue;
    held.push(piece);
    heldBytes += piece.length;
    while (left.length > 1 && heldBytes >= (left[0] ?? 0)) {
      const [joined, length = 0] = [Buffer.concat(held), left.shift()];
      held = [joined.subarray(length)];
      heldBytes -= length;
      yield joined.subarray(0, length);
    }
  }
  if (received !== expected) throw refuse(received);
  yield Buffer.concat(held);
}
