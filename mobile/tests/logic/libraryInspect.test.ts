import { readFileSync } from 'node:fs';
import { constants, deflateRawSync, deflateSync } from 'node:zlib';
import { PDFDocument } from '@cantoo/pdf-lib';
import { MEBIBYTE } from '@paperless/shared';
import { expect, test, vi } from 'vitest';
import { corpusFiles } from '../../../testkit/corpus';
import { sampleMp4, samplePdf } from '../../../testkit/samples';
import { sourceOf } from '../../src/device/files/byteSource';
import { inspect } from '../../src/device/inspection/inspect';

const VERDICTS = {
  opens: 'ready',
  'over-limit': 'ready',
  'needs-password': 'needsPassword',
  'codec-dependent': 'uncommonVideo',
};

const verdictOf = async (content: Uint8Array) => (await inspect(sourceOf(content))).verdict;
const join = (...parts: (string | Uint8Array)[]) =>
  Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );
const edited = (content: Uint8Array, from: RegExp | string, to: string) =>
  join(Buffer.from(content).toString('latin1').replaceAll(from, to));
const withZeroes = (content: Uint8Array) =>
  Buffer.from(content).fill(
    0,
    Math.round(content.length / 3),
    Math.round((2 * content.length) / 3),
  );

/** A page that object 4 draws. */
function onePage(dictionary: string, stream: Uint8Array, trailer = '') {
  return join(
    '%PDF-1.7\n1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj\n',
    '2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj\n',
    '3 0 obj <</Type/Page/Contents 4 0 R>> endobj\n',
    `4 0 obj <</Length ${stream.length}${dictionary}>> stream\n`,
    stream,
    `\nendstream endobj\ntrailer <</Root 1 0 R${trailer}>>\n%%EOF`,
  );
}

for (const sample of corpusFiles("the Library's verdicts on real files")) {
  test(`${sample.file} gets the verdict of its manifest, and is refused once spoilt`, async () => {
    const content = new Uint8Array(readFileSync(sample.path));
    const found = await inspect(sourceOf(content));
    expect(found).toMatchObject({ kind: sample.kind, verdict: VERDICTS[sample.expect] });
    if (sample.expect !== 'opens') return;

    expect(found.pageCount).toBe(sample.pages);
    const [width = 0, height = 0] = found.pageSizes?.[0] ?? [];
    const { page1 } = sample;
    if (page1)
      expect([width, height]).toEqual([page1.width, page1.height].map((n) => expect.closeTo(n, 1)));
    else expect(Math.sign(width - height)).toBe(sample.file === 'phone-portrait.mp4' ? -1 : 1);
    expect(Math.abs((found.durationMs ?? 0) - (sample.durationMs ?? 0))).toBeLessThan(250);
    expect(await verdictOf(content.slice(0, content.length >> 1))).toBe('cutShort');
    if (sample.kind === 'pdf') expect(await verdictOf(withZeroes(content))).toBe('damaged');
  });
}

const pdf = await samplePdf({ pages: 12 });
const mp4 = sampleMp4();
const webPage = `<html>${'<p>Committee papers</p>\n'.repeat(500)}</html>`;

test.each([
  ['a PDF followed by a web page', join(pdf, webPage)],
  ['a PDF followed by zeroes', join(pdf, Buffer.alloc(100_000))],
  ['a PDF whose end mark is clipped', pdf.subarray(0, -3)],
  ['a PDF that states wrong lengths', edited(pdf, /\/Length \d/g, '/Length 1')],
  ['an MP4 followed by a line break', join(mp4, '\r\n')],
  ['an MP4 followed by a web page', join(mp4, webPage)],
  ['an MP4 followed by a tag', join(mp4, 'TAG', Buffer.alloc(125))],
])('%s is whole', async (_, content) => {
  expect(await verdictOf(content)).toBe('ready');
});

test.each([
  ['in its table', pdf.subarray(0, -200)],
  ['in a later revision', join(pdf, '\n3 0 obj <</Type/Page>> endobj\n4 0 obj <<')],
  ['by a copy that reserved its length', Buffer.from(pdf).fill(0, 3_000)],
])('a PDF that stops %s is cut short', async (_, content) => {
  expect(await verdictOf(content)).toBe('cutShort');
});

const drawing = Array.from({ length: 20_000 }, (_, n) => `${(n * 7919) % 595} ${n % 842} l\n`).join(
  '',
);
const drawn = onePage('/Filter/FlateDecode', deflateSync(drawing));

test.each([
  ['zeroes over several objects', withZeroes(pdf)],
  ['zeroes inside a compressed stream', withZeroes(drawn)],
  ['zeroes inside a plain stream', withZeroes(onePage('', join(drawing)))],
  ['line ends made CR LF', edited(pdf, /\r?\n/g, '\r\n')],
  ['line ends made LF', edited(drawn, '\r', '\n')],
  ['line ends made CR', edited(drawn, '\n', '\r')],
])('a PDF with %s is damaged', async (_, content) => {
  expect([await verdictOf(drawn), await verdictOf(content)]).toEqual(['ready', 'damaged']);
});

test('a blank picture, which compresses to zeroes, is no damage', async () => {
  const blank = deflateSync(Buffer.alloc(4_000_000));
  expect(blank.includes(Buffer.alloc(1_000))).toBe(true);
  expect(await verdictOf(onePage('/Subtype/Image/Filter/FlateDecode', blank))).toBe('ready');
});

const spaces = deflateRawSync(' '.repeat(2 ** 24), { finishFlush: constants.Z_FULL_FLUSH });
const gigabyte = join('x\x9c', ...Array<Buffer>(64).fill(spaces));
const withCount = (box: string, offset: number) => {
  const content = Buffer.from(mp4);
  content.writeUInt32BE(0xffffffff, content.indexOf(box) + offset);
  return content;
};

test.each([
  ['a table of billions of objects', onePage('', join('q Q'), '/Size 4000000000')],
  ['billions of pages', edited(pdf, '/Count 12', '/Count 4000000000')],
  ['a stream longer than the file', edited(drawn, /\/Length \d+/g, '/Length 4000000000')],
  ['a picture of a trillion pixels', onePage('/Width 1000000/Height 1000000', join('x'))],
  ['a page that inflates to a gigabyte', onePage('/Filter/FlateDecode', gigabyte)],
  [
    'the same, compressed twice',
    onePage('/Filter[/FlateDecode/FlateDecode]', deflateSync(gigabyte)),
  ],
  ['a gigabyte of packed objects', onePage('/Type/ObjStm/Filter/FlateDecode', gigabyte)],
  ['billions of packed objects', onePage('/Type/ObjStm/N 4000000000/First 4', join('9 0 null'))],
  ['a page tree that holds itself', edited(drawn, 'Kids[3 0 R]', 'Kids[2 0 R]')],
  ['billions of video samples', withCount('stsz', 12)],
  ['billions of sample times', withCount('stts', 8)],
])('a small file that declares %s is refused', async (_, content) => {
  expect(['damaged', 'unfinished']).toContain(await verdictOf(content));
});

test('a check that has used up its time stops', async () => {
  let now = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => (now += 1_000));
  const verdict = await verdictOf(pdf);
  clock.mockRestore();
  expect(verdict).toBe('unfinished');
});

test('a PDF of 200 MB is judged from pieces of 1 MB, and a failed read is not its fault', async () => {
  const scan = 199 * MEBIBYTE;
  const [head, tail] = onePage('', join('@')).toString('latin1').split('@');
  const parts = [join(head.replace('Length 1', `Length ${scan}`)), join(tail)];
  const bytes = parts[0].length + scan + parts[1].length;
  let longest = 0;
  const read = async (offset: number, length: number) => {
    longest = Math.max(longest, length);
    const piece = Buffer.alloc(length, ' ');
    if (offset < parts[0].length) parts[0].copy(piece, 0, offset);
    const tailAt = bytes - parts[1].length - offset;
    if (tailAt < length) parts[1].copy(piece, Math.max(0, tailAt), Math.max(0, -tailAt));
    return piece;
  };
  expect(await inspect({ bytes, read })).toMatchObject({ verdict: 'ready', pageCount: 1 });
  expect(longest).toBe(MEBIBYTE);

  const failure = new Error('Unplugged');
  await expect(inspect({ bytes, read: () => Promise.reject(failure) })).rejects.toBe(failure);
});

test('page sizes follow CropBox and Rotate, without trailing repeats', async () => {
  const cropBox = { x: 10, y: 20, width: 100, height: 200 };
  const turned = await samplePdf({ pages: [{ cropBox, rotate: 90 }, {}, {}] });
  expect(await inspect(sourceOf(turned))).toMatchObject({
    pageCount: 3,
    pageSizes: [
      [200, 100],
      [595, 842],
    ],
  });
});

test.each([
  [5_000, 'ready'],
  [5_001, 'tooManyPages'],
])('a PDF of %i pages is %s', async (pages, verdict) => {
  const pdf = await PDFDocument.create();
  // One page many times over, since adding each anew takes seconds.
  const { ref } = pdf.addPage();
  for (let count = 1; count < pages; count++) pdf.catalog.Pages().pushLeafNode(ref);
  expect(await inspect(sourceOf(await pdf.save()))).toMatchObject({ verdict });
});
