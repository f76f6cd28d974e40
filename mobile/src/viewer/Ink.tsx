import type { Rect as PageRect, Size, Stroke } from '@paperless/shared';
import { memo, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { INK_WIDTH, inkPaths, type Line } from './strokePaths';

const NEWEST_STROKES = 50;
/** Matches one random id in 32. */
const STARTS_BATCH = /[0-7]0$/;
/** About 250 strokes, which a frame has time for. */
const FIRST_BATCHES = 8;
/** The same on light and dark, as the paper is. */
const HIGHLIGHT = { fill: 'rgba(250, 204, 21, 0.3)', stroke: '#b45309' };
const HIGHLIGHT_EDGE = 3;

export function inkHeight({ width, height }: Size): number {
  return Math.round((INK_WIDTH * height) / width);
}

interface LayerProps {
  height: number;
  testID?: string;
  children: ReactNode;
}

/** Covers the page. As a layer of its own, it is not drawn again when another changes. */
export function InkLayer({ height, testID, children }: LayerProps): ReactElement {
  return (
    <View testID={testID} style={[styles.cover, styles.layer]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${INK_WIDTH} ${height}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  );
}

export function Lines({ lines, height }: { lines: readonly Line[]; height: number }): ReactNode {
  return inkPaths(lines, height).map(({ color, width, outline }, index) => (
    <Path
      key={index}
      d={outline}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}

interface InkProps {
  strokes: readonly Stroke[];
  height: number;
}

function isSameInk(before: InkProps, after: InkProps): boolean {
  return (
    before.height === after.height &&
    before.strokes.length === after.strokes.length &&
    before.strokes.every(({ id }, index) => id === after.strokes[index]?.id)
  );
}

/** Cut by id and not by count, so that undoing an old stroke changes one batch and shifts no other. */
function inBatches(strokes: readonly Stroke[]): Stroke[][] {
  const batches: Stroke[][] = [];
  for (const stroke of strokes) {
    if (batches.length === 0 || STARTS_BATCH.test(stroke.id)) batches.push([]);
    batches.at(-1)?.push(stroke);
  }
  return batches;
}

const Batch = memo(function Batch({ strokes, height }: InkProps): ReactElement {
  return <Lines lines={strokes} height={height} />;
}, isSameInk);

const Batches = memo(function Batches({ strokes, height }: InkProps): ReactElement {
  return (
    <InkLayer height={height}>
      {inBatches(strokes).map((batch) => (
        <Batch key={batch[0]?.id} strokes={batch} height={height} />
      ))}
    </InkLayer>
  );
}, isSameInk);

/** True from the frame after the first one in which it is asked. */
function useFrameLater(isAsked: boolean): boolean {
  const [isLater, setLater] = useState(false);
  useEffect(() => {
    if (!isAsked) return;
    // The first callback runs before its frame is drawn.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => setLater(true));
    });
    return () => cancelAnimationFrame(frame);
  }, [isAsked]);
  return isLater;
}

/**
 * The newest strokes have a layer that alone is drawn again. A full page is slow to draw, so the
 * oldest strokes answer the turn, and the bulk follows.
 */
export const Ink = memo(function Ink({ strokes, height }: InkProps): ReactElement {
  const settled = strokes.length - (strokes.length % NEWEST_STROKES);
  const oldest = inBatches(strokes.slice(0, settled)).slice(0, FIRST_BATCHES).flat();
  const bulk = strokes.slice(oldest.length, settled);
  const showsBulk = useFrameLater(bulk.length > 0);
  return (
    <View testID="ink" aria-busy={bulk.length > 0 && !showsBulk} style={styles.cover}>
      {settled > 0 && <Batches strokes={oldest} height={height} />}
      {showsBulk && <Batches strokes={bulk} height={height} />}
      <Batches strokes={strokes.slice(settled)} height={height} />
    </View>
  );
});

interface HighlightProps {
  rect: PageRect;
  height: number;
  /** The page's width on the screen, so that the edge is equally thick at any zoom. */
  shownWidth: number;
  testID?: string;
}

export function HighlightBox({ rect, height, shownWidth, testID }: HighlightProps): ReactElement {
  return (
    <Rect
      testID={testID}
      x={rect.x * INK_WIDTH}
      y={rect.y * height}
      width={rect.w * INK_WIDTH}
      height={rect.h * height}
      strokeWidth={(HIGHLIGHT_EDGE * INK_WIDTH) / shownWidth}
      strokeLinejoin="round"
      {...HIGHLIGHT}
    />
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  layer: { backfaceVisibility: 'hidden' },
});
