import { isOnPage, ontoPage, type Point } from '@paperless/shared';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { HighlightBox, InkLayer, Lines } from './Ink';
import { lineOf, markOf, rectOf, type Trail } from './marks';
import { INK_WIDTH } from './strokePaths';
import type { MarkProps, Tool } from './types';

export interface WetInkHandle {
  start: (at: Point) => void;
  extend: (at: Point) => void;
  finish: () => void;
  cancel: () => void;
}

interface Props extends Pick<MarkProps, 'strokes' | 'onMark' | 'onMarking'> {
  ref: Ref<WetInkHandle>;
  tool: Tool;
  /** Names the page. */
  place: string;
  height: number;
  /** The page's width on the screen. */
  shownWidth: number;
}

/** A trail, and the props as they were when it began. */
type Begun = Trail & Omit<Props, 'ref'>;

/** The mark under the finger. A new point renders this and nothing else. */
export function WetInk({ ref, ...props }: Props): ReactElement | null {
  const { tool, place, height, shownWidth } = props;
  const current = useRef<Begun>(undefined);
  const [trail, setTrail] = useState<Begun>();
  const update = (next?: Begun): void => {
    current.current = next;
    setTrail(next);
  };
  useEffect(() => () => current.current?.onMarking?.(false), []);

  const start = (at: Point): void => {
    // A pen that starts beside the page starts drawing when it gets there.
    const points = tool.kind !== 'highlight' && !isOnPage(at) ? [] : [ontoPage(at)];
    update({ ...props, points, tallness: height / INK_WIDTH });
    props.onMarking?.(true);
  };
  const extend = (at: Point): void => {
    const open = current.current;
    // Once the page has been turned, the finger is no longer over the trail's own.
    if (open?.place !== place) return;
    const last = open.points.at(-1);
    const point = ontoPage(at);
    if (last ? String(last) === String(point) : !isOnPage(at)) return;
    update({ ...open, points: [...open.points, point] });
  };
  const cancel = (): void => {
    current.current?.onMarking?.(false);
    update();
  };
  const finish = (): void => {
    const done = current.current;
    const mark = done && markOf(done, done.strokes ?? []);
    if (mark) done.onMark?.(mark);
    cancel();
  };
  useImperativeHandle(ref, () => ({ start, extend, finish, cancel }));

  if (trail?.place !== place) return null;
  return (
    <InkLayer height={height} testID="wet-ink">
      {trail.tool.kind === 'highlight' ? (
        <HighlightBox rect={rectOf(trail)} height={height} shownWidth={shownWidth} />
      ) : (
        <Lines lines={[lineOf(trail)]} height={height} />
      )}
    </InkLayer>
  );
}
