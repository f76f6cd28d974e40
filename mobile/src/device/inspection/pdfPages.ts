import { PDFDict, PDFRef, type PDFObject } from '@cantoo/pdf-lib';
import { LIMITS, type PageSize } from '@paperless/shared';
import { demand } from './inspection';
import type { PdfObjects } from './PdfObjects';
import type { Reader } from './Reader';

type Box = [left: number, bottom: number, right: number, top: number];

/** What a page inherits from the tree above it. */
interface Shape {
  media: Box;
  crop?: Box;
  rotation: number;
}

export interface Pages {
  sizes: PageSize[];
  /** The numbers of the streams that draw them. */
  contents: Set<number>;
}

/** What viewers show for a page that states no size. */
const US_LETTER: Box = [0, 0, 612, 792];
/** A page tree whose branches are shared can be tiny and yet take for ever to walk. */
const MOST_TREE_NODES = 10 * LIMITS.pagesPerFile;
const MOST_TREE_DEPTH = 200;

function withArea(box: Box): Box | undefined {
  return box[2] > box[0] && box[3] > box[1] ? box : undefined;
}

function shapeOf(objects: PdfObjects, node: PDFDict, inherited: Shape): Shape {
  const box = (key: string): Box | undefined => {
    const corners = objects.list(node, key).slice(0, 4);
    const [x1 = NaN, y1 = NaN, x2 = NaN, y2 = NaN] = corners.map((one) => objects.number(one));
    return withArea([Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)]);
  };
  return {
    media: box('MediaBox') ?? inherited.media,
    crop: box('CropBox') ?? inherited.crop,
    rotation: objects.number(objects.entry(node, 'Rotate')) ?? inherited.rotation,
  };
}

function displayedSize({ media, crop = media, rotation }: Shape, unit: number): PageSize {
  const [left, bottom, right, top] =
    withArea([
      Math.max(media[0], crop[0]),
      Math.max(media[1], crop[1]),
      Math.min(media[2], crop[2]),
      Math.min(media[3], crop[3]),
    ]) ?? media;
  const length = (span: number): number => Number((span * unit).toPrecision(7));
  const [width, height] = [length(right - left), length(top - bottom)];
  return Math.abs(rotation % 180) === 90 ? [height, width] : [width, height];
}

/** Walks the page tree. A page or a page's content that is missing makes the file damaged. */
export async function readPages(reader: Reader, objects: PdfObjects): Promise<Pages> {
  const pages: Pages = { sizes: [], contents: new Set() };
  let nodes = 0;

  function takePage(page: PDFDict, shape: Shape): void {
    const unit = Math.abs(objects.number(objects.entry(page, 'UserUnit')) || 1);
    pages.sizes.push(displayedSize(shape, unit));
    for (const content of objects.list(page, 'Contents')) {
      if (!(content instanceof PDFRef)) continue;
      demand(objects.written.has(content.objectNumber));
      pages.contents.add(content.objectNumber);
    }
  }

  async function visit(node: PDFObject | undefined, above: Shape, depth: number): Promise<void> {
    demand(node instanceof PDFDict && depth <= MOST_TREE_DEPTH);
    demand((objects.number(objects.entry(node, 'Count')) ?? 0) <= reader.bytes);
    const shape = shapeOf(objects, node, above);
    const kids = objects.list(node, 'Kids');
    if (kids.length === 0 && String(objects.entry(node, 'Type')) !== '/Pages') {
      takePage(node, shape);
    }
    nodes += 1;
    demand(pages.sizes.length <= LIMITS.pagesPerFile && nodes <= MOST_TREE_NODES, 'tooManyPages');
    await reader.tick();
    for (const kid of kids) await visit(objects.resolve(kid), shape, depth + 1);
  }

  await visit(objects.entry(objects.catalog, 'Pages'), { media: US_LETTER, rotation: 0 }, 0);
  demand(pages.sizes.length > 0);
  return pages;
}
