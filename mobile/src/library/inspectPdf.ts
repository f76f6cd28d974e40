import {
  ParseSpeeds,
  PDFArray,
  PDFDocument,
  PDFName,
  PDFNumber,
  PDFPageLeaf,
  type PDFObject,
} from '@cantoo/pdf-lib';
import { LIMITS, type PageSize } from '@paperless/shared';

type PdfFindings =
  | { verdict: 'ready'; pageCount: number; pageSizes: PageSize[] }
  | { verdict: 'needsPassword' | 'tooManyPages' | 'damaged' };

type Box = [left: number, bottom: number, right: number, top: number];

/** What viewers show for a page that states no size. */
const US_LETTER: Box = [0, 0, 612, 792];
/** A page tree whose branches are shared can be tiny and yet take for ever to walk. */
const MOST_TREE_NODES = 10 * LIMITS.pagesPerFile;

class TooManyPages extends Error {}

function attribute(page: PDFPageLeaf, name: string): PDFObject | undefined {
  return page.context.lookup(page.getInheritableAttribute(PDFName.of(name)));
}

function numberOf(value: PDFObject | undefined): number | undefined {
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

function withArea(box: Box): Box | undefined {
  return box[2] > box[0] && box[3] > box[1] ? box : undefined;
}

function boxOf(value: PDFObject | undefined): Box | undefined {
  if (!(value instanceof PDFArray)) return undefined;
  const corner = (index: number): number => numberOf(value.lookup(index)) ?? NaN;
  const [xs, ys] = [
    [corner(0), corner(2)],
    [corner(1), corner(3)],
  ];
  return withArea([Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)]);
}

function displayedSize(page: PDFPageLeaf): PageSize {
  const media = boxOf(attribute(page, 'MediaBox')) ?? US_LETTER;
  const crop = boxOf(attribute(page, 'CropBox')) ?? media;
  const [left, bottom, right, top] =
    withArea([
      Math.max(media[0], crop[0]),
      Math.max(media[1], crop[1]),
      Math.min(media[2], crop[2]),
      Math.min(media[3], crop[3]),
    ]) ?? media;
  const unit = Math.abs(numberOf(attribute(page, 'UserUnit')) || 1);
  const length = (span: number): number => Number((span * unit).toPrecision(7));
  const [width, height] = [length(right - left), length(top - bottom)];
  const sideways = Math.abs((numberOf(attribute(page, 'Rotate')) ?? 0) % 180) === 90;
  return sideways ? [height, width] : [width, height];
}

function displayedSizes(pdf: PDFDocument): PageSize[] {
  const sizes: PageSize[] = [];
  let nodes = 0;
  pdf.catalog.Pages().traverse((node) => {
    if (node instanceof PDFPageLeaf) sizes.push(displayedSize(node));
    nodes += 1;
    if (sizes.length > LIMITS.pagesPerFile || nodes > MOST_TREE_NODES) throw new TooManyPages();
  });
  return sizes;
}

function withoutTrailingRepeats(sizes: PageSize[]): PageSize[] {
  let kept = sizes.length;
  while (kept > 1 && String(sizes[kept - 1]) === String(sizes[kept - 2])) kept -= 1;
  return sizes.slice(0, kept);
}

export async function inspectPdf(content: Uint8Array): Promise<PdfFindings> {
  try {
    // The empty password opens a file that only restricts printing or editing.
    const pdf = await PDFDocument.load(content, {
      password: '',
      updateMetadata: false,
      parseSpeed: ParseSpeeds.Medium,
    });
    const sizes = displayedSizes(pdf);
    if (sizes.length === 0) return { verdict: 'damaged' };
    return { verdict: 'ready', pageCount: sizes.length, pageSizes: withoutTrailingRepeats(sizes) };
  } catch (error) {
    if (error instanceof TooManyPages) return { verdict: 'tooManyPages' };
    return { verdict: /password/i.test(String(error)) ? 'needsPassword' : 'damaged' };
  }
}
