import { PIECE_BYTES } from '../files/byteSource';
import { demand } from './inspection';
import { textOf, type Reader } from './Reader';
import { HOLE_BYTES, isBlank, longestHole } from './zeroes';

/** Where a stream's bytes are, up to its `endstream`, and its longest run of zeroes. */
export interface Extent {
  start: number;
  end: number;
  hole: number;
}

export interface WrittenObject {
  number: number;
  generation: number;
  /** Without its stream. */
  text: string;
  stream?: Extent;
}

export interface PdfScan {
  /** In the file's order, in which a later one replaces an earlier one of its number. */
  objects: WrittenObject[];
  /** Each begins with a trailer's dictionary. */
  trailers: string[];
  hasHole: boolean;
  /** Whether the cross-reference table is where the file says, so that no bytes were inserted. */
  offsetsHold: boolean;
}

/** Of all that is not a stream. */
export const MOST_TEXT_BYTES = 48 * PIECE_BYTES;
export const MOST_OBJECTS = 1_000_000;
const WINDOW = 2_048;
const OVERLAP = 64;
export const HOLE = '\0'.repeat(HOLE_BYTES);
const END_STREAM = 'endstream';

const STREAM_START = />>\s*stream(?: *\r\n| *\n|\r)?/;
const OBJECT_START = /(\d{1,10})\s+(\d{1,5})\s+obj/g;
const DIRECT_LENGTH = /\/Length\s+(\d+)\s*[/>]/;
/** The mark itself may be clipped, and anything but an object may follow it. */
const FILE_END = /startxref\s+(\d+)\s|%%EOF/;

/** The text from `offset` up to the next stream, whose start is null at the file's end. */
async function textBeforeStream(
  reader: Reader,
  offset: number,
  room: number,
): Promise<{ text: string; streamStart: number | null }> {
  const parts: string[] = [];
  for (let start = offset; start < reader.bytes; start += WINDOW) {
    const content = await reader.read(start, WINDOW + OVERLAP);
    if (isBlank(content)) {
      if (parts.at(-1) !== HOLE) parts.push(HOLE);
      continue;
    }
    const window = textOf(content);
    const found = STREAM_START.exec(window);
    if (found && found.index < WINDOW) {
      // Made anew, since a slice would keep its whole window in memory.
      parts.push(textOf(content.subarray(0, found.index + '>>'.length)));
      return { text: parts.join(''), streamStart: start + found.index + found[0].length };
    }
    parts.push(window.slice(0, WINDOW));
    demand(parts.length * WINDOW < room, 'unfinished');
  }
  return { text: parts.join(''), streamStart: null };
}

async function searchStreamEnd(reader: Reader, start: number): Promise<number | null> {
  const [first, second] = [END_STREAM.charCodeAt(0), END_STREAM.charCodeAt(1)];
  const step = 32 * WINDOW;
  for (let offset = start; offset < reader.bytes; offset += step) {
    const content = await reader.read(offset, step + OVERLAP);
    for (let at = content.indexOf(first); at >= 0; at = content.indexOf(first, at + 1)) {
      if (content[at + 1] !== second) continue;
      if (textOf(content.subarray(at, at + END_STREAM.length)) === END_STREAM) return offset + at;
    }
  }
  return null;
}

/** Viewers forgive a wrong length, and so does this. */
async function extentOf(reader: Reader, dictionary: string, start: number): Promise<Extent> {
  const declaredEnd = start + Number(DIRECT_LENGTH.exec(dictionary)?.[1] ?? reader.bytes);
  const gap = (await reader.text(declaredEnd, 2 + END_STREAM.length)).indexOf(END_STREAM);
  const end = gap >= 0 ? declaredEnd + gap : await searchStreamEnd(reader, start);
  demand(end !== null, 'cutShort');
  return { start, end, hole: await longestHole(reader, start, end) };
}

/** Notes the objects and trailers in a stretch of text. Returns what follows the last object's start. */
async function takeObjects(reader: Reader, scan: PdfScan, text: string): Promise<string> {
  let open: Omit<WrittenObject, 'text'> | null = null;
  let from = 0;
  const close = (to: number): string => {
    const stretch = text.slice(from, to);
    const end = open ? stretch.indexOf('endobj') : 0;
    const own = end < 0 ? stretch : stretch.slice(0, end);
    if (open) scan.objects.push({ ...open, text: own });
    for (const trailer of stretch.split(/trailer\s*(?=<<)/).slice(1)) scan.trailers.push(trailer);
    return stretch;
  };
  for (const found of text.matchAll(OBJECT_START)) {
    close(found.index);
    open = { number: Number(found[1]), generation: Number(found[2]) };
    from = found.index + found[0].length;
    demand(scan.objects.length < MOST_OBJECTS, 'unfinished');
    await reader.tick();
  }
  return close(text.length);
}

async function pointsAtTable(reader: Reader, offset: number): Promise<boolean> {
  const header = (await reader.text(0, WINDOW)).indexOf('%PDF-');
  const isTable = async (at: number): Promise<boolean> =>
    /^\s{0,2}(xref|\d+\s+\d+\s+obj)/.test(await reader.text(at, OVERLAP));
  return (await isTable(offset)) || isTable(header + offset);
}

/**
 * Goes through a PDF from its first byte to its last, and keeps all but the streams' bytes. It
 * trusts no cross-reference table: viewers rebuild a wrong one in the same way.
 */
export async function scanPdf(reader: Reader): Promise<PdfScan> {
  const scan: PdfScan = { objects: [], trailers: [], hasHole: false, offsetsHold: false };
  let room = MOST_TEXT_BYTES;
  for (let offset = 0; ;) {
    const { text, streamStart } = await textBeforeStream(reader, offset, room);
    room -= text.length;
    const before = scan.objects.length;
    const last = await takeObjects(reader, scan, text);
    if (streamStart === null) {
      const end = FILE_END.exec(last);
      demand(end, 'cutShort');
      scan.hasHole ||= text.slice(0, text.length - last.length + end.index).includes(HOLE);
      scan.offsetsHold = await pointsAtTable(reader, Number(end[1] ?? reader.bytes));
      return scan;
    }
    const stream = await extentOf(reader, last, streamStart);
    const owner = scan.objects.length > before ? scan.objects.at(-1) : undefined;
    if (owner) owner.stream = stream;
    if (/\/Type\s*\/XRef\b/.test(last)) scan.trailers.push(last);
    scan.hasHole ||= text.includes(HOLE);
    offset = stream.end + END_STREAM.length;
  }
}
