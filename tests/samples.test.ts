import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { samplePdf } from '../testkit/samples';

test('a sample PDF has the asked size and page shapes, and the same bytes every time', async () => {
  const cropBox = { x: 50, y: 60, width: 300, height: 200 };
  const options = { pages: [{}, { cropBox, rotate: 90 as const }], bytes: 1_048_576 };
  const bytes = await samplePdf(options);
  const page = (await PDFDocument.load(bytes)).getPage(1);

  expect(bytes).toHaveLength(1_048_576);
  expect([page.getCropBox(), page.getRotation().angle]).toEqual([cropBox, 90]);
  expect(bytes.equals(await samplePdf(options))).toBe(true);
});
