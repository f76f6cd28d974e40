import type { Point, Rect } from '@paperless/shared';
import type { PageViewport } from 'pdfjs-dist';

/** From the PDF's own coordinates, through its crop and rotation. */
export function pointOnPage(viewport: PageViewport, [x, y]: Point): Point {
  const [across, down] = viewport.convertToViewportPoint(x, y) as Point;
  return [across / viewport.width, down / viewport.height];
}

export function rectAround(viewport: PageViewport, corners: Point[]): Rect {
  const points = corners.map((corner) => pointOnPage(viewport, corner));
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

export function touchesPage({ x, y, w, h }: Rect): boolean {
  return x < 1 && y < 1 && x + w > 0 && y + h > 0;
}
