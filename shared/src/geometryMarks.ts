import { clamp } from './geometry';
import { LIMITS } from './limits';
import type { Point, Rect } from './model';

/** Four decimals are under a pixel at the highest zoom, and keep messages short. */
export function rounded(value: number): number {
  return Math.round(value * 10_000) / 10_000;
}

/** The nearest point on the page. */
export function ontoPage([x, y]: Point): Point {
  return [rounded(clamp(x, 0, 1)), rounded(clamp(y, 0, 1))];
}

export function isOnPage([x, y]: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

export function rectBetween([x1, y1]: Point, [x2, y2]: Point): Rect {
  return {
    x: Math.min(x1, x2),
    y: Math.min(y1, y2),
    w: rounded(Math.abs(x2 - x1)),
    h: rounded(Math.abs(y2 - y1)),
  };
}

/** Cuts a line into strokes within the limit, each starting where the last one ended. */
export function splitLine(points: Point[]): Point[][] {
  const step = LIMITS.pointsPerStroke - 1;
  const count = Math.max(1, Math.ceil((points.length - 1) / step));
  return Array.from({ length: count }, (_, index) =>
    points.slice(index * step, (index + 1) * step + 1),
  );
}
