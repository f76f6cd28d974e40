import type { Rect } from '@paperless/shared';
import type { PageContent, Run } from '../device/pdf/content';
import type { Span } from './folding';

/** pdf.js measures only whole runs. Within one, letters are taken to be as wide as they usually are. */
const USUAL_WIDTHS: [RegExp, number][] = [
  [/[\u0300-\u036f\u3099\u309a]/, 0],
  [/[ijl'|]/, 0.24],
  [/[ ftI.,:;!/]/, 0.28],
  [/[r()[\]-]/, 0.34],
  [/[mMW%@]/, 0.84],
  [/[wA-Z&]/, 0.69],
  [/[cksvxyz]/, 0.48],
  [/[\u2e80-\ud7ff\uf900-\ufaff\uff00-\uff60]/, 1],
];
const OTHER_WIDTH = 0.54;

function widthOf(text: string, { isMonospaced }: Run): number {
  if (isMonospaced) return text.length;
  return [...text].reduce(
    (sum, letter) => sum + (USUAL_WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? OTHER_WIDTH),
    0,
  );
}

function partOf(text: string, run: Run, span: Span): Rect {
  if (!run.flow) return run.rect;
  const whole = widthOf(text.slice(run.start, run.end), run) || 1;
  const shareBefore = (at: number): number =>
    Math.min(1, widthOf(text.slice(run.start, Math.min(at, run.end)), run) / whole);
  const [from, to] = [shareBefore(span.start), shareBefore(span.end)];
  const offset = run.flow === 'right' || run.flow === 'down' ? from : 1 - to;
  const { x, y, w, h } = run.rect;
  return run.flow === 'right' || run.flow === 'left'
    ? { x: x + offset * w, y, w: (to - from) * w, h }
    : { x, y: y + offset * h, w, h: (to - from) * h };
}

/** Where a part of a page's text stands: one rectangle for each run that it touches. */
export function rectsOf({ text, runs }: PageContent, span: Span): Rect[] {
  return runs
    .filter(({ start, end }) => start < span.end && end > span.start)
    .map((run) => partOf(text, run, span));
}

/** The words under a rectangle, as a link's are. */
export function textUnder({ text, runs }: PageContent, area: Rect): string {
  const holdsCentreOf = ({ x, y, w, h }: Rect): boolean =>
    Math.abs(x + w / 2 - area.x - area.w / 2) <= area.w / 2 &&
    Math.abs(y + h / 2 - area.y - area.h / 2) <= area.h / 2;
  const overlaps = ({ x, y, w, h }: Rect): boolean =>
    x < area.x + area.w && x + w > area.x && y < area.y + area.h && y + h > area.y;
  return runs
    .filter(({ rect }) => overlaps(rect))
    .flatMap((run) =>
      [...text.slice(run.start, run.end).matchAll(/\S+/g)].filter(({ 0: word, index }) => {
        const start = run.start + index;
        return holdsCentreOf(partOf(text, run, { start, end: start + word.length }));
      }),
    )
    .join(' ');
}
