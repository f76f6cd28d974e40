import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  atEdge,
  cameraFor,
  confined,
  dragged,
  layOut,
  LIMITS,
  nextZoom,
  ontoPage,
  pagePointAt,
  previousZoom,
  rectBetween,
  sheetShift,
  sizeOfPage,
  splitLine,
  visibleRegion,
  type Point,
} from '../src';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const pages = fc.tuple(between(50, 5000), between(50, 5000));
const panes = fc.record({ width: between(200, 2000), height: between(200, 2000) });
const rotations = fc.constantFrom(0, 90, 180, 270);
const cameras = fc.record({ zoom: between(1, 6), offsetX: between(0, 1), offsetY: between(0, 1) });
const SEEDED = { seed: 1, numRuns: 500 };
const A4: [number, number] = [595, 842];
const LANDSCAPE = { width: 1200, height: 700 };

test('a pane of any shape shows all that the presenter sees, on the same centre', () => {
  fc.assert(
    fc.property(pages, panes, panes, rotations, cameras, (page, theirs, ours, rotation, wanted) => {
      const presenter = layOut(page, theirs, rotation);
      const view = confined(presenter, wanted);
      const follower = layOut(page, ours, rotation);
      const camera = cameraFor(follower, view, theirs.width / theirs.height);

      expect(camera.offsetX).toBeCloseTo(view.offsetX, 6);
      expect(camera.offsetY).toBeCloseTo(view.offsetY, 6);
      const meant = visibleRegion(presenter, view);
      const shown = visibleRegion(follower, camera);
      expect(shown.x).toBeLessThan(meant.x + 1e-6);
      expect(shown.y).toBeLessThan(meant.y + 1e-6);
      expect(shown.x + shown.w).toBeGreaterThan(meant.x + meant.w - 1e-6);
      expect(shown.y + shown.h).toBeGreaterThan(meant.y + meant.h - 1e-6);
      // It is no smaller than it has to be.
      expect(Math.min(shown.w - meant.w, shown.h - meant.h)).toBeLessThan(1e-6);
    }),
    SEEDED,
  );
});

test('at zoom 1 every follower fits the whole page', () => {
  fc.assert(
    fc.property(pages, panes, rotations, between(0.2, 5), (page, pane, rotation, aspect) => {
      const view = { zoom: 1, offsetX: 0.1, offsetY: 0.9 };
      const camera = cameraFor(layOut(page, pane, rotation), view, aspect);
      expect(camera.zoom).toBeCloseTo(1, 6);
      expect(camera.offsetX).toBeCloseTo(0.5, 6);
    }),
    SEEDED,
  );
});

test("the transform and a finger's position agree on where the page is", () => {
  fc.assert(
    fc.property(pages, panes, rotations, cameras, (page, pane, rotation, camera) => {
      const layout = layOut(page, pane, rotation);
      const [x, y] = sheetShift(layout, camera);
      const middle = pagePointAt(layout, camera, [pane.width / 2 + x, pane.height / 2 + y]);
      expect(ontoPage(middle)).toEqual([0.5, 0.5]);
    }),
    SEEDED,
  );
});

test.each([
  [0, [0, 0]],
  [90, [0, 1]],
  [180, [1, 1]],
  [270, [1, 0]],
] as const)('turned by %i degrees, the corner at the top left is %j', (rotation, corner) => {
  const layout = layOut([100, 100], { width: 500, height: 500 }, rotation);
  const whole = { zoom: 1, offsetX: 0.5, offsetY: 0.5 };
  expect(ontoPage(pagePointAt(layout, whole, [0, 0]))).toEqual(corner);

  const top = atEdge(layout, { ...whole, zoom: 4 }, [0, -1]);
  const [x, y] = ontoPage(pagePointAt(layout, top, [250, 0]));
  expect(rotation % 180 === 0 ? [x, y] : [y, x]).toEqual([0.5, corner[rotation % 180 ? 0 : 1]]);
});

test('a pinch keeps the point between the fingers, and stops at the limits', () => {
  const layout = layOut(A4, LANDSCAPE, 90);
  const before = { zoom: 2, offsetX: 0.5, offsetY: 0.5 };
  const after = dragged(layout, before, [500, 300], [560, 320], 2);
  expect(after.zoom).toBe(4);
  expect(ontoPage(pagePointAt(layout, after, [560, 320]))).toEqual(
    ontoPage(pagePointAt(layout, before, [500, 300])),
  );
  expect(dragged(layout, before, [0, 0], [0, 0], 100).zoom).toBe(6);
  expect(dragged(layout, before, [0, 0], [0, 0], 0.01).zoom).toBe(1);
});

test('the zoom buttons step through 2× and go on from a pinch', () => {
  expect([1, 1.5, 1.999, 2.4, 6].map(nextZoom)).toEqual([1.5, 2, 3, 3, 6]);
  expect([1, 1.2, 2.001, 2.4, 6].map(previousZoom)).toEqual([1, 1, 1.5, 2, 4]);
});

test('the last page size stands for all later pages', () => {
  expect(sizeOfPage([A4, [16, 9]], 1)).toEqual(A4);
  expect(sizeOfPage([A4, [16, 9]], 40)).toEqual([16, 9]);
  expect(sizeOfPage(undefined, 1)).toBeUndefined();
});

test('a rectangle is the same from either corner', () => {
  expect(rectBetween([0.7, 0.2], [0.1, 0.5])).toEqual({ x: 0.1, y: 0.2, w: 0.6, h: 0.3 });
});

test.each([1, 2, 1000, 1001, 1999, 2000])('a line of %i points is split without a gap', (count) => {
  const line = Array.from({ length: count }, (_, index): Point => [index / count, 0]);
  const parts = splitLine(line);
  expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(LIMITS.pointsPerStroke);
  expect(parts.flatMap((part, index) => part.slice(index === 0 ? 0 : 1))).toEqual(line);
  for (const [index, part] of parts.slice(1).entries()) expect(part[0]).toBe(parts[index]?.at(-1));
});
