import type { Point } from '@paperless/shared';
import type { PageViewport, PDFPageProxy } from 'pdfjs-dist';
import type { TextContent, TextItem, TextStyle } from 'pdfjs-dist/types/src/display/api';
import type { PageText, Run } from '../content';
import { pointOnPage, rectAround } from './places';

type Matrix = [a: number, b: number, c: number, d: number, x: number, y: number];

/** How far letters reach above and below their baseline, in font sizes. */
const ASCENT = 0.9;
const DESCENT = 0.25;

function unit([x, y]: Point): Point {
  const length = Math.hypot(x, y) || 1;
  return [x / length, y / length];
}

function flowBetween(viewport: PageViewport, from: Point, to: Point): Run['flow'] {
  const [[x1, y1], [x2, y2]] = [pointOnPage(viewport, from), pointOnPage(viewport, to)];
  const [across, down] = [(x2 - x1) * viewport.width, (y2 - y1) * viewport.height];
  if (Math.abs(across) >= Math.abs(down)) return across >= 0 ? 'right' : 'left';
  return down >= 0 ? 'down' : 'up';
}

function placeOf(
  { transform, width, height, dir }: TextItem,
  style: TextStyle | undefined,
  viewport: PageViewport,
): Omit<Run, 'start' | 'end'> {
  const [a, b, c, d, x, y] = transform as Matrix;
  const [ahead, up] = [unit([a, b]), unit([c, d])];
  const at = (along: number, above: number): Point => [
    x + along * ahead[0] + above * up[0],
    y + along * ahead[1] + above * up[1],
  ];
  // Vertical writing hangs from the middle of its first character's top.
  const [from, to, low, high] = style?.vertical
    ? [at(0, 0), at(0, -height), at(-width / 2, -height), at(width / 2, 0)]
    : [at(0, 0), at(width, 0), at(0, -DESCENT * height), at(width, ASCENT * height)];
  return {
    rect: rectAround(viewport, [from, to, low, high]),
    flow: dir === 'rtl' ? flowBetween(viewport, to, from) : flowBetween(viewport, from, to),
    isMonospaced: style?.fontFamily === 'monospace',
  };
}

/** Not `getTextContent`, which iterates a stream in a way that Safari 18 lacks. */
async function* chunksOf(page: PDFPageProxy): AsyncGenerator<TextContent> {
  const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
  for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
}

export async function textOf(page: PDFPageProxy, viewport: PageViewport): Promise<PageText> {
  const styles: TextContent['styles'] = {};
  const runs: Run[] = [];
  let text = '';
  for await (const chunk of chunksOf(page)) {
    Object.assign(styles, chunk.styles);
    for (const item of chunk.items as TextItem[]) {
      if (item.str.trim()) {
        const place = placeOf(item, styles[item.fontName], viewport);
        runs.push({ start: text.length, end: text.length + item.str.length, ...place });
      }
      text += item.hasEOL ? `${item.str}\n` : item.str;
    }
  }
  return { text, runs };
}
