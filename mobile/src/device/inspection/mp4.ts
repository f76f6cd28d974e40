import type { PageSize } from '@paperless/shared';
import { PIECE_BYTES } from '../files/byteSource';
import { demand, type Inspection } from './inspection';
import { textOf, type Reader } from './Reader';

/** Offsets of a box's content, in the file. */
interface Box {
  type: string;
  start: number;
  end: number;
}

interface Track {
  id: number;
  isCommon: boolean;
  ticksPerSecond: number;
  ticks: number;
  /** Of a video alone. */
  size?: PageSize;
}

const BOX_HEADER = 8;
/** If one of these runs past the file's end, the file is cut short. Anything else there is a tail. */
const ESSENTIAL = ['moov', 'moof', 'mdat'];
/** H.264's Baseline, Main and High profiles: with AAC or MP3, what every tablet plays. */
const COMMON_PROFILES = [0x42, 0x4d, 0x64];
const VIDEO_ENTRY_HEADER = 78;
/** The bytes that each entry takes, in the tables that begin with their count. */
const TABLE_ENTRY_BYTES: Record<string, number> = {
  stts: 8,
  ctts: 8,
  stss: 4,
  stsc: 12,
  stco: 4,
  co64: 8,
};

async function viewOf(reader: Reader, box: Box | undefined): Promise<DataView> {
  demand(box);
  const content = await reader.read(box.start, Math.min(box.end - box.start, 8 * PIECE_BYTES));
  return new DataView(content.buffer, content.byteOffset, content.length);
}

/** Stops at the first thing that is not a box. Only the last may run past `end`. */
async function boxesIn(reader: Reader, parent: Omit<Box, 'type'> | undefined): Promise<Box[]> {
  demand(parent);
  const boxes: Box[] = [];
  for (let offset = parent.start; offset + BOX_HEADER <= parent.end;) {
    const header = await reader.read(offset, 2 * BOX_HEADER);
    const view = new DataView(header.buffer, header.byteOffset, header.length);
    // A length of 0 means "to the end", and 1 that a 64-bit length follows.
    const isLong = view.getUint32(0) === 1 && header.length === 2 * BOX_HEADER;
    const length = isLong
      ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
      : view.getUint32(0) || parent.end - offset;
    if (length < BOX_HEADER) break;
    const start = offset + (isLong ? 2 : 1) * BOX_HEADER;
    offset += length;
    boxes.push({ type: textOf(header.subarray(4, BOX_HEADER)), start, end: offset });
    demand(boxes.length < PIECE_BYTES, 'unfinished');
  }
  return boxes;
}

function ofType(boxes: Box[], type: string): Box[] {
  return boxes.filter((box) => box.type === type);
}

async function descend(reader: Reader, from: Box, ...path: string[]): Promise<Box | undefined> {
  let box: Box | undefined = from;
  for (const type of path) [box] = box ? ofType(await boxesIn(reader, box), type) : [];
  return box;
}

/** The length of a track's samples. Throws if a table counts more than the file can hold. */
async function sampleTicks(reader: Reader, tables: Box[]): Promise<number> {
  for (const table of tables) {
    const entryBytes = TABLE_ENTRY_BYTES[table.type];
    if (!entryBytes && table.type !== 'stsz') continue;
    const view = await viewOf(reader, table);
    if (entryBytes) demand(view.getUint32(4) * entryBytes <= table.end - table.start);
    else demand(view.getUint32(8) <= reader.bytes);
  }
  const times = await viewOf(reader, ofType(tables, 'stts')[0]);
  let [ticks, samples] = [0, 0];
  for (let entry = 1; entry <= times.getUint32(4); entry += 1) {
    samples += times.getUint32(8 * entry);
    ticks += times.getUint32(8 * entry) * times.getUint32(8 * entry + 4);
  }
  demand(samples <= reader.bytes);
  return ticks;
}

async function isCommonCodec(reader: Reader, descriptions: Box | undefined): Promise<boolean> {
  demand(descriptions);
  const [codec] = await boxesIn(reader, { ...descriptions, start: descriptions.start + 8 });
  if (!codec || !/^avc[13]$/.test(codec.type)) return codec?.type === 'mp4a';
  const details = { ...codec, start: codec.start + VIDEO_ENTRY_HEADER };
  const settings = await viewOf(reader, await descend(reader, details, 'avcC'));
  return COMMON_PROFILES.includes(settings.getUint8(1));
}

/** A phone stores upright video on its side, with a quarter turn in the track's matrix. */
function shownSize(header: DataView): PageSize | undefined {
  const matrix = header.getUint8(0) === 1 ? 52 : 40;
  const [width, height] = [header.getUint16(matrix + 36), header.getUint16(matrix + 40)];
  if (width === 0 || height === 0) return undefined;
  return header.getInt32(matrix) === 0 ? [height, width] : [width, height];
}

/** Null for a track that is neither video nor sound. */
async function readTrack(reader: Reader, track: Box): Promise<Track | null> {
  const view = async (...path: string[]): Promise<DataView> =>
    viewOf(reader, await descend(reader, track, ...path));
  const handler = await descend(reader, track, 'mdia', 'hdlr');
  const type = handler && (await reader.text(handler.start + 8, 4));
  if (type !== 'vide' && type !== 'soun') return null;
  const [header, media] = [await view('tkhd'), await view('mdia', 'mdhd')];
  // Version 1 has dates of 64 bits.
  const afterDates = (box: DataView): number => box.getUint32(box.getUint8(0) === 1 ? 20 : 12);
  const tables = await boxesIn(reader, await descend(reader, track, 'mdia', 'minf', 'stbl'));
  return {
    id: afterDates(header),
    isCommon: await isCommonCodec(reader, ofType(tables, 'stsd')[0]),
    ticksPerSecond: afterDates(media),
    ticks: await sampleTicks(reader, tables),
    size: type === 'vide' ? shownSize(header) : undefined,
  };
}

/** The bytes taken by those of a box's optional fields that its flags announce. */
function fieldBytes(box: DataView, sizes: Record<number, number>): number {
  const flags = box.getUint32(0);
  return Object.entries(sizes).reduce((all, [bit, size]) => all + (flags & +bit ? size : 0), 0);
}

function runTicks(run: DataView, usualTicks: number): number {
  const count = run.getUint32(4);
  if (fieldBytes(run, { 0x100: 4 }) === 0) return count * usualTicks;
  const first = 8 + fieldBytes(run, { 0x1: 4, 0x4: 4 });
  const step = fieldBytes(run, { 0x100: 4, 0x200: 4, 0x400: 4, 0x800: 4 });
  let ticks = 0;
  for (let sample = 0; sample < count; sample += 1) ticks += run.getUint32(first + sample * step);
  return ticks;
}

/** A fragmented file's header states no duration: its samples follow in fragments. */
async function addFragments(
  reader: Reader,
  movie: Box,
  fragments: Box[],
  tracks: Track[],
): Promise<void> {
  const usualTicks = new Map<number, number>();
  for (const defaults of await boxesIn(reader, await descend(reader, movie, 'mvex'))) {
    const view = await viewOf(reader, defaults);
    if (defaults.type === 'trex') usualTicks.set(view.getUint32(4), view.getUint32(12));
  }
  for (const fragment of fragments) {
    for (const part of ofType(await boxesIn(reader, fragment), 'traf')) {
      const boxes = await boxesIn(reader, part);
      const header = await viewOf(reader, ofType(boxes, 'tfhd')[0]);
      const track = tracks.find(({ id }) => id === header.getUint32(4));
      if (!track) continue;
      const usual = fieldBytes(header, { 0x8: 4 })
        ? header.getUint32(8 + fieldBytes(header, { 0x1: 8, 0x2: 4 }))
        : (usualTicks.get(track.id) ?? 0);
      for (const box of ofType(boxes, 'trun')) {
        const run = await viewOf(reader, box);
        demand(run.getUint32(4) <= reader.bytes);
        track.ticks += runTicks(run, usual);
      }
    }
  }
}

/** Reads only the tables, and none further than its box goes: a view throws past its end. */
export async function inspectMp4(reader: Reader): Promise<Inspection> {
  const boxes = await boxesIn(reader, { start: 0, end: reader.bytes });
  const essential = boxes.filter(({ type }) => ESSENTIAL.includes(type));
  const last = essential.at(-1);
  demand(last && last.end <= reader.bytes && last.type !== 'moof', 'cutShort');
  demand(ofType(boxes, 'mdat').length > 0, 'cutShort');
  const [movie] = ofType(boxes, 'moov');
  // A HEIC photo is made of the same boxes.
  demand(movie, ofType(boxes, 'meta').length > 0 ? 'wrongContent' : 'cutShort');

  const tracks: Track[] = [];
  for (const box of ofType(await boxesIn(reader, movie), 'trak')) {
    const track = await readTrack(reader, box);
    if (track) tracks.push(track);
  }
  const fragments = ofType(boxes, 'moof');
  if (fragments.length > 0) await addFragments(reader, movie, fragments, tracks);
  const seconds = Math.max(...tracks.map(({ ticks, ticksPerSecond }) => ticks / ticksPerSecond));
  demand(Number.isFinite(seconds) && seconds > 0);
  const size = tracks.find((track) => track.size)?.size;
  return {
    verdict: tracks.every(({ isCommon }) => isCommon) ? 'ready' : 'uncommonVideo',
    durationMs: Math.round(1000 * seconds),
    pageSizes: size && [size],
  };
}
