// What fingers on a page mean. The functions are worklets, and each stands above its callers.
import {
  dragged,
  pagePointAt,
  sheetShift,
  type Camera,
  type Layout,
  type Point,
} from '@paperless/shared';

export interface Finger {
  id: number;
  x: number;
  y: number;
}

/** From the first finger down to the last one up. */
export interface Touch {
  /** A press becomes a drag once it has moved, and any touch a pinch with a second finger. */
  kind: 'press' | 'drag' | 'draw' | 'pinch';
  fingers: Finger[];
  /** The fingers and the camera as they were when a finger last came or went. */
  anchor: { fingers: Finger[]; camera: Camera };
  /** A stylus goes on drawing when the palm comes down. */
  isStylus: boolean;
}

/** A press that moves less than this is a tap. */
const TAP_SLOP = 8;
const SWIPE_DISTANCE = 60;

export function centreOf(fingers: Finger[]): Point {
  'worklet';
  const [first, second = first] = fingers;
  return first && second ? [(first.x + second.x) / 2, (first.y + second.y) / 2] : [0, 0];
}

function spreadOf([first, second]: Finger[]): number {
  'worklet';
  return first && second ? Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)) : 1;
}

function travelOf({ fingers, anchor }: Touch): Point {
  'worklet';
  const [fromX, fromY] = centreOf(anchor.fingers);
  const [toX, toY] = centreOf(fingers);
  return [toX - fromX, toY - fromY];
}

export function withFingers(touch: Touch, fingers: Finger[], camera: Camera): Touch {
  'worklet';
  const kind = fingers.length > 1 ? 'pinch' : touch.kind;
  return { ...touch, kind, fingers, anchor: { fingers, camera } };
}

export function withMoves(touch: Touch, moved: Finger[]): Touch {
  'worklet';
  const fingers = touch.fingers.map((held) => moved.find(({ id }) => id === held.id) ?? held);
  const [across, down] = travelOf({ ...touch, fingers });
  const startsDrag = touch.kind === 'press' && Math.hypot(across, down) > TAP_SLOP;
  return { ...touch, fingers, kind: startsDrag ? 'drag' : touch.kind };
}

/** Measured from the anchor, so that no movement is lost while the touch is being recognised. */
export function cameraUnder(layout: Layout, { fingers, anchor }: Touch): Camera {
  'worklet';
  const factor = spreadOf(fingers) / spreadOf(anchor.fingers);
  return dragged(layout, anchor.camera, centreOf(anchor.fingers), centreOf(fingers), factor);
}

export function pagePointUnder(layout: Layout, camera: Camera, { fingers }: Touch): Point {
  'worklet';
  return pagePointAt(layout, camera, centreOf(fingers));
}

/** How far a sideways drag has pulled a page that could not follow it. */
export function pullOf(layout: Layout, touch: Touch): number {
  'worklet';
  const [across, down] = travelOf(touch);
  if (touch.kind !== 'drag' || Math.abs(across) < 2 * Math.abs(down)) return 0;
  const [before] = sheetShift(layout, dragged(layout, touch.anchor.camera, [0, 0], [0, 0], 1));
  const [after] = sheetShift(layout, cameraUnder(layout, touch));
  return Math.abs(after - before) < 1 ? across : 0;
}

/** The number of pages by which letting go now turns. */
export function turnOf(layout: Layout, touch: Touch): number {
  'worklet';
  const pull = pullOf(layout, touch);
  return Math.abs(pull) < SWIPE_DISTANCE ? 0 : -Math.sign(pull);
}

export function isSameCamera(a: Camera, b: Camera): boolean {
  'worklet';
  return Math.hypot(a.zoom - b.zoom, a.offsetX - b.offsetX, a.offsetY - b.offsetY) < 0.0002;
}
