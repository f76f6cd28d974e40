import { sum } from 'es-toolkit/math/sum';
import type { Extent } from './pdfScan';
import type { Reader } from './Reader';
import { longestHole } from './zeroes';

const [PROGRESSIVE, CODE_TABLES, SCAN] = [0xc2, 0xc4, 0xda];
const TABLE_HEADER = 17;

/** Whether some table of detail codes gives its all-zero code to anything but "end of block". */
function zeroMeansDetail(tables: Uint8Array): boolean {
  for (let at = 0; at + TABLE_HEADER < tables.length;) {
    if ((tables[at] ?? 0) >> 4 === 1 && tables[at + TABLE_HEADER] !== 0) return true;
    at += TABLE_HEADER + sum([...tables.subarray(at + 1, at + TABLE_HEADER)]);
  }
  return false;
}

/** A whole JPEG holds runs of zeroes too: in its headers, and where they encode a blank area. */
export async function hasJpegHole(reader: Reader, { start, end }: Extent): Promise<boolean> {
  let neverWritesZeroes = false;
  for (let offset = start + 2; offset < end;) {
    const [lead, marker, high = 0, low = 0] = await reader.read(offset, 4);
    if (lead !== 0xff) return lead === 0;
    if (marker === PROGRESSIVE) return false;
    if (marker === SCAN) return neverWritesZeroes && (await longestHole(reader, offset, end)) > 0;
    const length = 256 * high + low;
    if (marker === CODE_TABLES) {
      neverWritesZeroes ||= zeroMeansDetail(await reader.read(offset + 4, length - 2));
    }
    offset += 2 + length;
  }
  return false;
}
