import { layOut, visibleRegion } from '@paperless/shared';
import { expect, test } from 'vitest';
import { fittingWidth, followingCamera, ownCamera, widthsAt } from '../../src/viewer/fitWidth';
import { markOf } from '../../src/viewer/marks';

const a4In = (width: number, height: number, rotation = 0) =>
  fittingWidth(layOut([595, 842], { width, height }, rotation));
const WHOLE = { zoom: 1, offsetX: 0.5, offsetY: 0.5 };

test('larger text is as far down the page as a presenter who has zoomed less', () => {
  const layout = a4In(1050, 690);
  const regionAt = (offsetY: number) =>
    visibleRegion(layout, followingCamera(layout, { ...WHOLE, zoom: 1.5, offsetY }, 1.5));
  const [top, foot] = [regionAt(0), regionAt(1)];
  expect([top.x, top.y, top.w, foot.y + foot.h]).toEqual(
    [0, 0, 2 / 3, 1].map((n) => expect.closeTo(n)),
  );
});

test('a page starts at its top as it is shown, unless a search result lies lower', () => {
  const [upright, upsideDown] = [a4In(1050, 690), a4In(1050, 690, 180)];
  expect(ownCamera(upright, WHOLE, 1).offsetY).toBeLessThan(0.3);
  expect(ownCamera(upsideDown, WHOLE, 1).offsetY).toBeGreaterThan(0.7);
  expect(followingCamera(upright, { ...WHOLE, offsetY: 0.6 }, 1).offsetY).toBe(0.6);
});

test('a page that fitted the width still does in a pane of another shape', () => {
  const [wide, split] = [a4In(1050, 690), a4In(520, 630)];
  const view = { ...ownCamera(wide, WHOLE, 1), paneAspect: 1050 / 690 };
  expect(widthsAt(split, ownCamera(split, view, 1).zoom)).toBeCloseTo(1);
});

const trail = (kind: string, ...points) => ({
  tool: { kind },
  points,
  shownWidth: 600,
  tallness: 1.4,
});

test('a level Highlight drag marks its line, also at the edge, and a tap marks nothing', () => {
  const { rect } = markOf(trail('highlight', [0.1, 0.4], [0.8, 0.4]), []);
  expect([rect.w, rect.y + rect.h / 2]).toEqual([0.7, expect.closeTo(0.4, 3)]);
  expect(rect.h * 842).toBeGreaterThan(11);
  expect(markOf(trail('highlight', [0.1, 0], [0.8, 0]), []).rect.y).toBe(0);
  expect(markOf(trail('highlight', [0.1, 0.4], [0.101, 0.4]), [])).toBeUndefined();
});

test('the eraser takes the strokes that it crosses, also between their points', () => {
  const level = (id: string, y: number) => ({
    id,
    width: 0.003,
    points: [
      [0.1, y],
      [0.9, y],
    ],
  });
  const strokes = [level('crossed', 0.3), level('beside', 0.6)];
  expect(markOf(trail('eraser', [0.5, 0.1], [0.5, 0.5]), strokes).strokeIds).toEqual(['crossed']);
});
