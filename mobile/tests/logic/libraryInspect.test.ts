import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import { LIMITS } from '@paperless/shared';
import { expect, test } from 'vitest';
import { corpusFiles } from '../../../testkit/corpus';
import { samplePdf } from '../../../testkit/samples';
import { inspect } from '../../src/library/inspect';
import { materialName } from '../../src/library/names';
import { walk } from '../../src/library/walk';

const VERDICTS = {
  opens: 'ready',
  'over-limit': 'overLimit',
  'needs-password': 'needsPassword',
  'codec-dependent': 'uncommonVideo',
};

for (const sample of corpusFiles("the Library's verdicts on real files")) {
  test(`L6 L7 ${sample.file} gets the state of its manifest`, async () => {
    const content = new Uint8Array(readFileSync(sample.path));
    const found = await inspect(sample.file, content);
    expect(found).toMatchObject({ kind: sample.kind, verdict: VERDICTS[sample.expect] });
    if (sample.expect !== 'opens') return;

    expect(found.pageCount).toBe(sample.pages ?? null);
    const [width = 0, height = 0] = found.pageSizes?.[0] ?? [];
    const { page1 } = sample;
    if (page1)
      expect([width, height]).toEqual([page1.width, page1.height].map((n) => expect.closeTo(n, 1)));
    else expect(Math.sign(width - height)).toBe(sample.file === 'phone-portrait.mp4' ? -1 : 1);
    expect(Math.abs((found.durationMs ?? 0) - (sample.durationMs ?? 0))).toBeLessThan(250);
    const half = await inspect(sample.file, content.slice(0, content.length >> 1));
    expect(half.verdict).toBe('cutShort');
  });
}

test('page sizes follow CropBox and Rotate, without trailing repeats', async () => {
  const cropBox = { x: 10, y: 20, width: 100, height: 200 };
  const pdf = await samplePdf({ pages: [{ cropBox, rotate: 90 }, {}, {}] });
  expect(await inspect('a.pdf', pdf)).toMatchObject({
    pageCount: 3,
    pageSizes: [
      [200, 100],
      [595, 842],
    ],
  });
});

test('a name that is too long for a meeting loses its middle', () => {
  const name = materialName(`${'𠮷'.repeat(300)}.pdf`, 'pdf');
  expect([...name]).toHaveLength(LIMITS.fileNameChars);
  expect(name).toMatch(/^𠮷+…𠮷+\.pdf$/u);
});

test.each([
  [5_000, 'ready'],
  [5_001, 'tooManyPages'],
])('a PDF of %i pages is %s', async (pages, verdict) => {
  const pdf = await PDFDocument.create();
  // One page many times over, since adding each anew takes seconds.
  const { ref } = pdf.addPage();
  for (let count = 1; count < pages; count++) pdf.catalog.Pages().pushLeafNode(ref);
  expect(await inspect('a.pdf', await pdf.save())).toMatchObject({ verdict });
});

test.each([
  [10_000, false],
  [10_001, true],
])('of %i files in two folders, 10,000 are looked at', async (count, tooMany) => {
  const folder = (name: string, length: number) => ({
    name,
    list: async () =>
      Array.from({ length }, (_, index) => ({
        name: `${index}.pdf`,
        stamp: async () => ({ bytes: 1, modifiedAt: 1 }),
        read: async () => new Uint8Array(),
      })),
  });
  const children = [folder('a', 6_000), folder('b', count - 6_000), folder('empty', 0)];
  const { sightings, gaps } = await walk({ name: '', list: async () => children });
  expect([sightings.length, gaps.tooMany]).toEqual([10_000, tooMany]);
});
