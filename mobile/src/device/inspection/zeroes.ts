import { piecesOf } from '../files/byteSource';
import type { Reader } from './Reader';

/** A shorter run of zeroes is ordinary. A longer one may stand where bytes were lost. */
export const HOLE_BYTES = 64;

export function isBlank(content: Uint8Array): boolean {
  for (let index = 0; index < content.length; index += 1) if (content[index] !== 0) return false;
  return true;
}

/** The length of the longest run of zeroes that may be a hole, or 0. */
export async function longestHole(reader: Reader, start: number, end: number): Promise<number> {
  let longest = 0;
  for await (const piece of piecesOf(reader, start, end)) {
    // In strides, since a tablet would take too long over every byte of a large file.
    for (let probe = 0; probe < piece.length; probe += HOLE_BYTES) {
      if (piece[probe] !== 0) continue;
      let first = probe;
      while (piece[first - 1] === 0) first -= 1;
      while (piece[probe] === 0) probe += 1;
      longest = Math.max(longest, probe - first);
    }
  }
  return longest >= HOLE_BYTES ? longest : 0;
}
