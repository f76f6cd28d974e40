import type { Point, Stroke } from '@paperless/shared';

/**
 * Marks are drawn in a box this many units wide, whatever the page's size on the screen. So
 * many that whole numbers will do, which are far quicker to write out than decimals.
 */
export const INK_WIDTH = 10_000;

export type Line = Pick<Stroke, 'color' | 'width' | 'points'>;

export interface InkPath {
  color: string;
  width: number;
  outline: string;
}

/** Curves through the midpoints, which rounds the corners between a finger's samples. */
function outlineOf(points: Point[], height: number): string {
  const place = ([x, y]: Point): string => `${Math.round(x * INK_WIDTH)} ${Math.round(y * height)}`;
  const steps = points.map((point, index) => {
    const next = points[index + 1];
    // The tiny line makes a single point a dot.
    if (index === 0) return `M${place(point)}l0.1 0`;
    if (!next) return `L${place(point)}`;
    return `Q${place(point)} ${place([(point[0] + next[0]) / 2, (point[1] + next[1]) / 2])}`;
  });
  return steps.join('');
}

/** Successive lines of one pen become one path. */
export function inkPaths(lines: readonly Line[], height: number): InkPath[] {
  const paths: InkPath[] = [];
  for (const { color, width, points } of lines) {
    const outline = outlineOf(points, height);
    const last = paths[paths.length - 1];
    if (last?.color === color && last.width === width * INK_WIDTH) last.outline += outline;
    else paths.push({ color, width: width * INK_WIDTH, outline });
  }
  return paths;
}
