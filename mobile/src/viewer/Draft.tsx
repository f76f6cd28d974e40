import {
  clamp,
  isOnPage,
  ontoPage,
  rectBetween,
  rounded,
  splitLine,
  type Point,
  type Rect,
} from '@paperless/shared';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { HighlightBox, InkLayer, Lines } from './Ink';
import type { Line } from './strokePaths';
import type { MarkProps, PagePlace, Tool } from './types';

export interface DraftHandle {
  start: (at: Point) => void;
  extend: (at: Point) => void;
  finish: () => void;
  cancel: () => void;
}

interface Props extends Pick<MarkProps, 'onStroke' | 'onHighlight'> {
  ref: Ref<DraftHandle>;
  tool: Tool;
  place: PagePlace;
  height: number;
  /** The page's width on the screen. */
  shownWidth: number;
}

interface Mark {
  tool: Tool;
  place: PagePlace;
  width: number;
  points: Point[];
}

/** On the screen, at the zoom at which a stroke is drawn. */
const PEN_WIDTH = 3;
const SMALLEST_HIGHLIGHT = 8;

function rectOf({ points }: Mark): Rect {
  const [first = [0, 0]] = points;
  return rectBetween(first, points[points.length - 1] ?? first);
}

/** The mark under the finger. A new point renders this and nothing else. */
export function Draft(props: Props): ReactElement | null {
  const { ref, tool, place, height, shownWidth, onStroke, onHighlight } = props;
  const current = useRef<Mark>(undefined);
  const [mark, setMark] = useState<Mark>();
  const update = (next?: Mark): void => {
    current.current = next;
    setMark(next);
  };
  const isHere = ({ materialId, page }: PagePlace): boolean =>
    materialId === place.materialId && page === place.page;

  const start = (at: Point): void => {
    // A pen that starts beside the page starts drawing when it gets there.
    const points = tool.kind === 'pen' && !isOnPage(at) ? [] : [ontoPage(at)];
    update({ tool, place, points, width: clamp(rounded(PEN_WIDTH / shownWidth), 0.0005, 0.05) });
  };
  const extend = (at: Point): void => {
    const open = current.current;
    // After the presenter has turned the page, the finger is no longer over the mark's own.
    if (!open || !isHere(open.place)) return;
    const last = open.points[open.points.length - 1];
    const point = ontoPage(at);
    if (last ? String(last) === String(point) : !isOnPage(at)) return;
    update({ ...open, points: [...open.points, point] });
  };
  const finish = (): void => {
    const done = current.current;
    update();
    if (!done?.points.length) return;
    if (done.tool.kind === 'pen') {
      const pen = { ...done.place, color: done.tool.color, width: done.width };
      for (const points of splitLine(done.points)) onStroke?.({ ...pen, points });
      return;
    }
    const rect = rectOf(done);
    const isMeant = Math.hypot(rect.w, rect.h) * shownWidth >= SMALLEST_HIGHLIGHT;
    if (isMeant) onHighlight?.({ ...done.place, rect });
  };
  useImperativeHandle(ref, () => ({ start, extend, finish, cancel: () => update() }));

  if (!mark || !isHere(mark.place)) return null;
  const line: Line | false = mark.tool.kind === 'pen' && { ...mark, color: mark.tool.color };
  return (
    <InkLayer height={height} testID="draft">
      {line ? (
        <Lines lines={[line]} height={height} />
      ) : (
        <HighlightBox rect={rectOf(mark)} height={height} shownWidth={shownWidth} />
      )}
    </InkLayer>
  );
}
