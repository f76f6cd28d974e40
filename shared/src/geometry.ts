// The functions are worklets, so that a gesture can call them on the UI thread. Worklets are not
// hoisted: each stands above its callers.
import { LIMITS } from './limits';
import type { PageSize, Point, Rect, Rotation, ViewState } from './model';

export interface Size {
  width: number;
  height: number;
}

/** A page in a pane. `sheet` is the page's size at zoom 1, before the user's rotation. */
export interface Layout {
  pane: Size;
  sheet: Size;
  rotation: Rotation;
  /** Given, the camera zooms out no further than this. */
  leastZoom?: number;
}

/** What one pane shows: the page point at its centre, and the zoom relative to its own fit. */
export type Camera = Pick<ViewState, 'zoom' | 'offsetX' | 'offsetY'>;

export function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.min(high, Math.max(low, value));
}

/** A size after a rotation, which is also the size before it. */
export function turnedSize(size: Size, rotation: Rotation): Size {
  'worklet';
  return rotation % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** Turns a vector clockwise on the screen, by a multiple of 90 degrees. */
function turnedVector([x, y]: Point, degrees: number): Point {
  'worklet';
  const cos = Math.round(Math.cos((degrees * Math.PI) / 180));
  const sin = Math.round(Math.sin((degrees * Math.PI) / 180));
  return [x * cos - y * sin, x * sin + y * cos];
}

/** The largest size of this shape that fits in the box. */
export function fitted([width, height]: PageSize, box: Size): Size {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: width * scale, height: height * scale };
}

export function layOut(page: PageSize, pane: Size, rotation: Rotation): Layout {
  return { pane, rotation, sheet: fitted(page, turnedSize(pane, rotation)) };
}

export function sizeOfPage(sizes: PageSize[] | undefined, page: number): PageSize | undefined {
  return sizes?.[Math.min(page, sizes.length) - 1];
}

/** How many page widths and heights the pane spans. */
function span({ pane, sheet, rotation }: Layout, zoom: number): Size {
  'worklet';
  const { width, height } = turnedSize(pane, rotation);
  return { width: width / (sheet.width * zoom), height: height / (sheet.height * zoom) };
}

function zoomWithin(layout: Layout, zoom: number): number {
  'worklet';
  return clamp(zoom, layout.leastZoom ?? LIMITS.minZoom, LIMITS.maxZoom);
}

/** The nearest camera within the zoom limits that shows no avoidable space beside the page. */
export function confined(layout: Layout, camera: Camera): Camera {
  'worklet';
  const zoom = zoomWithin(layout, camera.zoom);
  const { width, height } = span(layout, zoom);
  const marginX = Math.min(0.5, width / 2);
  const marginY = Math.min(0.5, height / 2);
  return {
    zoom,
    offsetX: clamp(camera.offsetX, marginX, 1 - marginX),
    offsetY: clamp(camera.offsetY, marginY, 1 - marginY),
  };
}

/** The part of the page that is inside the pane. */
export function visibleRegion(layout: Layout, { zoom, offsetX, offsetY }: Camera): Rect {
  const { width, height } = span(layout, zoom);
  const x = Math.max(0, offsetX - width / 2);
  const y = Math.max(0, offsetY - height / 2);
  return {
    x,
    y,
    w: Math.min(1, offsetX + width / 2) - x,
    h: Math.min(1, offsetY + height / 2) - y,
  };
}

/** Shows, on the same centre, all that `view` shows in a pane of the shape `paneAspect`. */
export function cameraFor(layout: Layout, view: Camera, paneAspect?: number): Camera {
  if (paneAspect === undefined) return confined(layout, view);
  const { sheet, rotation } = layout;
  const theirs = layOut([sheet.width, sheet.height], { width: paneAspect, height: 1 }, rotation);
  const camera = confined(theirs, view);
  const region = visibleRegion(theirs, camera);
  const { width, height } = span(layout, 1);
  return { ...camera, zoom: Math.min(width / region.w, height / region.h) };
}

/** How far the page's centre is from the pane's, on the screen. */
export function sheetShift({ sheet, rotation }: Layout, camera: Camera): Point {
  'worklet';
  const { zoom, offsetX, offsetY } = camera;
  return turnedVector(
    [(0.5 - offsetX) * sheet.width * zoom, (0.5 - offsetY) * sheet.height * zoom],
    rotation,
  );
}

/** The page coordinates under a point of the pane. Beside the page they lie outside 0–1. */
export function pagePointAt(layout: Layout, camera: Camera, [x, y]: Point): Point {
  'worklet';
  const { pane, sheet, rotation } = layout;
  const [across, down] = turnedVector([x - pane.width / 2, y - pane.height / 2], -rotation);
  return [
    camera.offsetX + across / (sheet.width * camera.zoom),
    camera.offsetY + down / (sheet.height * camera.zoom),
  ];
}

/** Takes the page point under `from` to `to` while zooming by `factor`: a pan, a pinch or both. */
export function dragged(
  layout: Layout,
  camera: Camera,
  from: Point,
  to: Point,
  factor: number,
): Camera {
  'worklet';
  const zoom = zoomWithin(layout, camera.zoom * factor);
  const [heldX, heldY] = pagePointAt(layout, camera, from);
  const [awayX, awayY] = pagePointAt(layout, { zoom, offsetX: 0, offsetY: 0 }, to);
  return confined(layout, { zoom, offsetX: heldX - awayX, offsetY: heldY - awayY });
}

/** Moves the view by a distance on the screen. */
export function scrolled(layout: Layout, camera: Camera, distance: Point): Camera {
  return dragged(layout, camera, distance, [0, 0], 1);
}

/** The same zoom at the page's edge in this direction on the screen. */
export function atEdge(layout: Layout, camera: Camera, [across, down]: Point): Camera {
  const { width, height } = layout.pane;
  return scrolled(layout, camera, [across * width * camera.zoom, down * height * camera.zoom]);
}

const ZOOM_STEPS = [LIMITS.minZoom, 1.5, 2, 3, 4, LIMITS.maxZoom];
/** A zoom this close to a step reads as that step. */
const STEP_TOLERANCE = 0.005;

export function nextZoom(zoom: number): number {
  return ZOOM_STEPS.find((step) => step > zoom + STEP_TOLERANCE) ?? LIMITS.maxZoom;
}

export function previousZoom(zoom: number): number {
  return Math.max(LIMITS.minZoom, ...ZOOM_STEPS.filter((step) => step < zoom - STEP_TOLERANCE));
}

export function nextRotation(rotation: Rotation): Rotation {
  return ((rotation + 90) % 360) as Rotation;
}
