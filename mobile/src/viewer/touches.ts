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
  firstCamera: Camera;
  /** A stylus goes on drawing when the palm comes down. */
  isStylus: boolean;
  /** Fingers beside a stylus move nothing until they have clearly moved themselves. */
  mayBePalm: boolean;
}

/** A press that moves less than this is a tap. */
const TAP_SLOP = 8;
const PALM_SLOP = 32;
const SWIPE_DISTANCE = 60;

export function touchOf(
  kind: Touch['kind'],
  camera: Camera,
  by: Pick<Touch, 'isStylus' | 'mayBePalm'>,
): Touch {
  'worklet';
  return { kind, fingers: [], anchor: { fingers: [], camera }, firstCamera: camera, ...by };
}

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
  const isResting = touch.mayBePalm && touch.kind === 'press';
  const kind = fingers.length > 1 && !isResting ? 'pinch' : touch.kind;
  return { ...touch, kind, fingers, anchor: { fingers, camera } };
}

export function withMoves(touch: Touch, moved: Finger[]): Touch {
  'worklet';
  const fingers = touch.fingers.map((held) => moved.find(({ id }) => id === held.id) ?? held);
  const slop = touch.mayBePalm ? PALM_SLOP : TAP_SLOP;
  const hasMoved = fingers.some(({ x, y }, index) => {
    const from = touch.anchor.fingers[index];
    return from && Math.hypot(x - from.x, y - from.y) > slop;
  });
  if (touch.kind !== 'press' || !hasMoved) return { ...touch, fingers };
  return { ...touch, fingers, kind: fingers.length > 1 ? 'pinch' : 'drag' };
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

/** How far a drag has pulled a page that could not follow it: sideways or, under Fit width, up. */
export function pullOf(layout: Layout, touch: Touch): Point {
  'worklet';
  if (touch.kind !== 'drag') return [0, 0];
  const [across, down] = travelOf(touch);
  const before = sheetShift(layout, dragged(layout, touch.anchor.camera, [0, 0], [0, 0], 1));
  const after = sheetShift(layout, cameraUnder(layout, touch));
  if (Math.abs(across) >= 2 * Math.abs(down)) {
    return [Math.abs(after[0] - before[0]) < 1 ? across : 0, 0];
  }
  const readsOn = layout.leastZoom !== undefined && Math.abs(down) >= 2 * Math.abs(across);
  return [0, readsOn && Math.abs(after[1] - before[1]) < 1 ? down : 0];
}

/** Where the next page lies, if letting go now turns to it. */
export function swipeOf(layout: Layout, touch: Touch): Point | undefined {
  'worklet';
  const [across, down] = pullOf(layout, touch);
  if (Math.hypot(across, down) < SWIPE_DISTANCE) return undefined;
  return [-Math.sign(across), -Math.sign(down)];
}

export function isSameCamera(a: Camera, b: Camera): boolean {
  'worklet';
  return Math.hypot(a.zoom - b.zoom, a.offsetX - b.offsetX, a.offsetY - b.offsetY) < 0.0002;
}
