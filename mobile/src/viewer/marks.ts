import { clamp, rectBetween, rounded, type Point, type Rect, type Stroke } from '@paperless/shared';
import type { Line } from './strokePaths';
import type { Mark, Tool } from './types';

/** A tool's way over a page, from where it came down. */
export interface Trail {
  tool: Tool;
  points: Point[];
  /** The page's width on the screen. */
  shownWidth: number;
  /** The page's height over its width. */
  tallness: number;
}

/** On the screen, at the zoom at which they are used. */
const PEN_WIDTH = 3;
const ERASER_WIDTH = 24;
const SMALLEST_HIGHLIGHT = 8;
/** A line of text, as a share of the page's width: 15 pt on A4. */
const LINE_HEIGHT = 0.025;
const MARKER = { color: '#facc1566', width: LINE_HEIGHT };
const ERASER_COLOR = '#6b728055';

/** What shows under a pen, a marker or an eraser. */
export function lineOf({ tool, points, shownWidth }: Trail): Line {
  if (tool.kind === 'marker') return { ...MARKER, points };
  if (tool.kind !== 'pen') return { color: ERASER_COLOR, width: ERASER_WIDTH / shownWidth, points };
  return { color: tool.color, width: clamp(rounded(PEN_WIDTH / shownWidth), 0.0005, 0.05), points };
}

function atLeast(start: number, length: number, least: number): [number, number] {
  if (length >= least) return [start, length];
  const span = rounded(Math.min(1, least));
  return [rounded(clamp(start + (length - span) / 2, 0, 1 - span)), span];
}

/** A drag along a line of text spans no area, and means that line. */
export function rectOf({ points, tallness }: Trail): Rect {
  const [first = [0, 0]] = points;
  const dragged = rectBetween(first, points.at(-1) ?? first);
  const [x, w] = atLeast(dragged.x, dragged.w, LINE_HEIGHT);
  const [y, h] = atLeast(dragged.y, dragged.h, LINE_HEIGHT / tallness);
  return { x, y, w, h };
}

/** Points along a line, at most `step` apart, in page widths both ways. */
function spotsAlong(points: Point[], tallness: number, step: number): Point[] {
  return points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    const count = Math.ceil(Math.hypot(nextX - x, (nextY - y) * tallness) / step) || 1;
    return Array.from({ length: count }, (_, spot): Point => {
      const share = spot / count;
      return [x + (nextX - x) * share, (y + (nextY - y) * share) * tallness];
    });
  });
}

function strokesUnder(trail: Trail, strokes: readonly Stroke[]): Stroke[] {
  const radius = lineOf(trail).width / 2;
  const rubbed = spotsAlong(trail.points, trail.tallness, radius);
  return strokes.filter(({ points, width }) => {
    const reach = (radius + width / 2) ** 2;
    return spotsAlong(points, trail.tallness, radius).some(([x, y]) =>
      rubbed.some(([atX, atY]) => (atX - x) ** 2 + (atY - y) ** 2 <= reach),
    );
  });
}

/** What a finished trail leaves on a page that has these strokes, if anything. */
export function markOf(trail: Trail, strokes: readonly Stroke[]): Mark | undefined {
  const [first, last] = [trail.points[0], trail.points.at(-1)];
  if (!first || !last) return undefined;
  if (trail.tool.kind === 'highlight') {
    const length = Math.hypot(last[0] - first[0], last[1] - first[1]) * trail.shownWidth;
    return length < SMALLEST_HIGHLIGHT ? undefined : { kind: 'highlight', rect: rectOf(trail) };
  }
  if (trail.tool.kind !== 'eraser') return { kind: 'stroke', ...lineOf(trail) };
  const strokeIds = strokesUnder(trail, strokes).map(({ id }) => id);
  return strokeIds.length > 0 ? { kind: 'erasure', strokeIds } : undefined;
}
