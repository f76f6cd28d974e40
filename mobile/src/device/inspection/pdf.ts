import type { PageSize } from '@paperless/shared';
import type { Inspection } from './inspection';
import { demandUndamaged } from './pdfDamage';
import { PdfObjects } from './PdfObjects';
import { readPages } from './pdfPages';
import { scanPdf } from './pdfScan';
import type { Reader } from './Reader';

function withoutTrailingRepeats(sizes: PageSize[]): PageSize[] {
  let kept = sizes.length;
  while (kept > 1 && String(sizes[kept - 1]) === String(sizes[kept - 2])) kept -= 1;
  return sizes.slice(0, kept);
}

export async function inspectPdf(reader: Reader): Promise<Inspection> {
  const scan = await scanPdf(reader);
  const objects = await PdfObjects.from(reader, scan);
  const { sizes, contents } = await readPages(reader, objects);
  await demandUndamaged(reader, scan, objects, contents);
  return { verdict: 'ready', pageCount: sizes.length, pageSizes: withoutTrailingRepeats(sizes) };
}
