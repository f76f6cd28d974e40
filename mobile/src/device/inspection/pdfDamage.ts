import type { PDFObject } from '@cantoo/pdf-lib';
import { PIECE_BYTES, piecesOf } from '../files/byteSource';
import { adler32, inflate } from './inflate';
import { demand } from './inspection';
import { hasJpegHole } from './jpeg';
import { hasStream, type PdfObjects, type StreamObject } from './PdfObjects';
import { HOLE, type Extent, type PdfScan } from './pdfScan';
import type { Reader } from './Reader';

/** Converted line ends spoil every compressed stream, so a sample of the unsuspected ones tells. */
const SAMPLE_BYTES = 2 * PIECE_BYTES;
const SUSPECTS_BYTES = 32 * PIECE_BYTES;
/** No page, font or form is this large. A picture may be. */
const MOST_STREAM_BYTES = 64 * PIECE_BYTES;
const MOST_PIXELS = 2 ** 32;
/** A picture's header may hold a few zeroes. */
const PICTURE_HOLE_BYTES = 512;
const CHECKSUM_WINDOW = 8;
const LINE_END_SAMPLE_BYTES = 65_536;

const REFERENCE = /(\d{1,10})\s+\d{1,5}\s+R\b/g;
/** Their output never holds a long run of zeroes. */
const DENSE_FILTER = /^\/(ASCII|CCITTFax|JBIG2|JPX|LZW)/;

interface Stream extends Extent {
  filters: string[];
  isPicture: boolean;
  /** Whether its bytes are more than text, so that a changed line end spoils them. */
  isBinary: boolean;
  hasWrongLength: boolean;
  /** 0 for a stream with no sign of damage. */
  suspicion: number;
}

function describe(
  reader: Reader,
  objects: PdfObjects,
  { text, stream }: StreamObject,
  offsetsHold: boolean,
): Stream {
  const dictionary: PDFObject = objects.parse(text);
  const number = (key: string): number => objects.number(objects.entry(dictionary, key)) ?? 0;
  demand(number('Length') <= reader.bytes && number('Width') * number('Height') <= MOST_PIXELS);
  const filters = objects.filters(dictionary);
  const isPicture = String(objects.entry(dictionary, 'Subtype')) === '/Image';
  const lineEnd = stream.end - stream.start - number('Length');
  // Where bytes were dropped, the line end before `endstream` may have taken their place.
  const hasWrongLength = lineEnd < (offsetsHold ? 0 : 1) || lineEnd > 2;
  return {
    ...stream,
    filters,
    isPicture,
    isBinary: filters[0] ? !filters[0].startsWith('/ASCII') : isPicture || number('Length1') > 0,
    hasWrongLength,
    suspicion: stream.hole + (hasWrongLength ? PIECE_BYTES : 0) + (offsetsHold ? 0 : 1),
  };
}

/** A hole loses the objects that began in it, and spoils any that it lies in, except in a string. */
async function demandAllObjects(reader: Reader, objects: PdfObjects): Promise<void> {
  for (const { text } of objects.written.values()) {
    demand(!text.split('(', 1)[0]?.includes(HOLE));
    for (const [, number] of text.matchAll(REFERENCE)) demand(objects.written.has(Number(number)));
    await reader.tick();
  }
}

/** Compressed data holds every byte about equally often, unless its line ends were converted. */
async function demandBothLineEnds(reader: Reader, streams: Stream[]): Promise<void> {
  let sample = '';
  for (const { start, end } of streams) {
    if (sample.length > LINE_END_SAMPLE_BYTES) break;
    sample += await reader.text(start, Math.min(end - start - 2, LINE_END_SAMPLE_BYTES));
  }
  const isTelling = [...'\b\t\v\f'].every((neighbour) => sample.split(neighbour).length > 16);
  demand(!isTelling || (sample.includes('\r') && /[^\r]\n/.test(sample)));
}

/** Resolves to the number of bytes that it inflated. A picture is left once `budget` is spent. */
async function demandInflates(reader: Reader, stream: Stream, budget: number): Promise<number> {
  const layers = stream.filters.findIndex((filter) => filter !== '/FlateDecode');
  const depth = layers < 0 ? stream.filters.length : layers;
  let pieces = piecesOf(reader, stream.start, stream.end);
  for (let layer = 0; layer < depth; layer += 1) pieces = inflate(reader, pieces);
  // Some writers end a whole stream badly, so the checksum decides only where there is doubt.
  const isSummed = depth === 1 && stream.suspicion > 0;
  let [bytes, sum] = [0, 1];
  for await (const piece of pieces) {
    bytes += piece.length;
    if (stream.isPicture && bytes > budget) return bytes;
    demand(bytes <= MOST_STREAM_BYTES);
    if (isSummed) sum = adler32(sum, piece);
  }
  if (isSummed) {
    const written = String.fromCharCode(...[24, 16, 8, 0].map((shift) => (sum >>> shift) & 0xff));
    demand((await reader.text(stream.end - CHECKSUM_WINDOW, CHECKSUM_WINDOW)).includes(written));
  }
  return bytes;
}

/** Throws if bytes were lost or changed in a way that would leave a page blank or garbled. */
export async function demandUndamaged(
  reader: Reader,
  scan: PdfScan,
  objects: PdfObjects,
  pageContents: Set<number>,
): Promise<void> {
  const deflated: Stream[] = [];
  const compressed: Stream[] = [];
  let { hasHole } = scan;
  for (const object of [...objects.written.values()].filter(hasStream)) {
    const stream = describe(reader, objects, object, scan.offsetsHold);
    const [filter] = stream.filters;
    const isCiphered = objects.isEncrypted && !/\/(XRef|Metadata)\b/.test(object.text);
    hasHole ||= stream.hole > 0 && stream.hasWrongLength;
    if (isCiphered || (filter && stream.isBinary)) compressed.push(stream);
    await reader.tick();
    if (filter === '/FlateDecode' && !objects.isEncrypted) {
      if (stream.end - stream.start > CHECKSUM_WINDOW) deflated.push(stream);
      continue;
    }
    demand(!stream.hasWrongLength || scan.offsetsHold || !(stream.isBinary || isCiphered));
    if (stream.hole === 0) continue;
    demand(!isCiphered && !stream.hasWrongLength);
    if (stream.hole < PICTURE_HOLE_BYTES && stream.isPicture) continue;
    demand(!pageContents.has(object.number) && !DENSE_FILTER.test(filter ?? ''));
    demand(filter !== '/DCTDecode' || !(await hasJpegHole(reader, stream)));
  }
  await demandBothLineEnds(reader, compressed);
  if (hasHole) await demandAllObjects(reader, objects);

  let spent = 0;
  for (const stream of deflated.sort((one, other) => other.suspicion - one.suspicion)) {
    const budget = (stream.suspicion > 0 ? SUSPECTS_BYTES : SAMPLE_BYTES) - spent;
    if (budget <= 0) return;
    spent += await demandInflates(reader, stream, budget);
  }
}
