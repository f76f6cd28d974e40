import { readFileSync } from 'node:fs';
import { LIMITS } from '@paperless/shared';
import { expect, test } from 'vitest';
import { corpusFiles } from '../../../testkit/corpus';
import { samplePdf } from '../../../testkit/samples';
import { inspect } from '../../src/library/inspect';
import { materialName } from '../../src/library/names';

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
    expect(found.pageSizes?.[0]).toEqual(
      sample.page1 && [sample.page1.width, sample.page1.height].map((n) => expect.closeTo(n, 1)),
    );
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
