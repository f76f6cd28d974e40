import { Unzlib } from 'fflate';
import type { Reader } from './Reader';

/** Deflate shrinks data about a thousand times at most, which bounds what one step can yield. */
const STEP = 4_096;
const ADLER_BASE = 65_521;

type Pieces = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Throws on data that is not zlib's. Data that only stops early yields what it holds. */
export async function* inflate(reader: Reader, pieces: Pieces): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  const inflater = new Unzlib((piece) => output.push(piece));
  for await (const piece of pieces) {
    for (let start = 0; start < piece.length; start += STEP) {
      inflater.push(piece.subarray(start, start + STEP));
      yield* output.splice(0);
      await reader.tick();
    }
  }
}

/** Carries zlib's checksum, which starts at 1, over one more piece. fflate does not check it. */
export function adler32(sum: number, piece: Uint8Array): number {
  let [low, high] = [sum & 0xffff, sum >>> 16];
  for (let start = 0; start < piece.length; start += STEP) {
    const end = Math.min(start + STEP, piece.length);
    for (let index = start; index < end; index += 1) high += low += piece[index] ?? 0;
    [low, high] = [low % ADLER_BASE, high % ADLER_BASE];
  }
  return high * 0x10000 + low;
}
