import type { Camera, Layout, Point } from '@paperless/shared';
import { useMemo } from 'react';
import { Gesture, PointerType, type ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  cameraUnder,
  centreOf,
  isSameCamera,
  pagePointUnder,
  pullOf,
  swipeOf,
  touchOf,
  withFingers,
  withMoves,
  type Touch,
} from './touches';

export type TouchSignal =
  | { type: 'moved'; camera: Camera }
  | { type: 'drawStart' | 'drawMove' | 'tap'; at: Point }
  | { type: 'swipe'; direction: Point }
  | { type: 'drawEnd' | 'drawCancel' | 'released' | 'stylus' | 'tapTaken' };

interface Options {
  layout: Layout;
  camera: SharedValue<Camera>;
  /** How far a swipe has drawn the page aside. */
  pull: SharedValue<Point>;
  draws: boolean;
  hasStylus: boolean;
  testID: string;
  /** Must keep its identity. Drawn points are in page coordinates, taps in the pane's. */
  signal: (signal: TouchSignal) => void;
}

const PULL_RESISTANCE = 0.3;

/**
 * Reads raw touches on the UI thread. The stock recognisers drop the movement made before they
 * activate, which would shorten every stroke and every pinch. A press activates nothing, so that a
 * link under it gets its tap.
 */
export function useTouchGesture(options: Options): ManualGesture {
  const { layout, camera, pull, draws, hasStylus, testID, signal } = options;
  const touch = useSharedValue<Touch | null>(null);

  return useMemo(() => {
    const finish = (): void => {
      'worklet';
      touch.set(null);
      pull.set(withTiming<Point>([0, 0], { duration: 120 }));
      scheduleOnRN(signal, { type: 'released' });
    };
    /** A touch that gives way to a stylus, or that the system takes away, was a palm. */
    const abandon = (open: Touch): void => {
      'worklet';
      if (open.kind === 'draw') {
        scheduleOnRN(signal, { type: open.isStylus ? 'drawEnd' : 'drawCancel' });
      } else if (!isSameCamera(open.firstCamera, camera.get())) {
        camera.set(open.firstCamera);
        scheduleOnRN(signal, { type: 'moved', camera: open.firstCamera });
      }
      finish();
    };

    return Gesture.Manual()
      .withTestId(testID)
      .onTouchesDown(({ changedTouches, pointerType }, manager) => {
        'worklet';
        const isStylus = pointerType === PointerType.STYLUS;
        const open = touch.get();
        if (open?.isStylus && open.kind === 'draw') return;
        if (open && isStylus && draws) abandon(open);
        if (isStylus && draws && !hasStylus) scheduleOnRN(signal, { type: 'stylus' });

        const before = touch.get();
        const now = camera.get();
        const mayBePalm = draws && hasStylus && pointerType === PointerType.TOUCH;
        const kind = draws && !mayBePalm ? 'draw' : 'press';
        const fingers = [...(before?.fingers ?? []), ...changedTouches];
        const next = withFingers(
          before ?? touchOf(kind, now, { isStylus, mayBePalm }),
          fingers,
          now,
        );
        touch.set(next);
        if (next.kind !== 'press') manager.activate();
        if (before?.kind === 'draw') scheduleOnRN(signal, { type: 'drawCancel' });
        if (next.kind === 'draw') {
          scheduleOnRN(signal, { type: 'drawStart', at: pagePointUnder(layout, now, next) });
        }
      })
      .onTouchesMove(({ changedTouches }, manager) => {
        'worklet';
        const before = touch.get();
        if (!before) return;
        const next = withMoves(before, changedTouches);
        touch.set(next);
        if (next.kind !== before.kind) manager.activate();
        if (next.kind === 'draw') {
          scheduleOnRN(signal, {
            type: 'drawMove',
            at: pagePointUnder(layout, camera.get(), next),
          });
        } else if (next.kind !== 'press') {
          const [across, down] = pullOf(layout, next);
          pull.set([across * PULL_RESISTANCE, down * PULL_RESISTANCE]);
          const moved = cameraUnder(layout, next);
          if (isSameCamera(moved, camera.get())) return;
          camera.set(moved);
          scheduleOnRN(signal, { type: 'moved', camera: moved });
        }
      })
      .onTouchesUp(({ changedTouches }, manager) => {
        'worklet';
        const before = touch.get();
        if (!before) return manager.fail();
        const left = before.fingers.filter(({ id }) => !changedTouches.some((up) => up.id === id));
        if (left.length > 0) return touch.set(withFingers(before, left, camera.get()));

        finish();
        const direction = swipeOf(layout, before);
        if (direction) scheduleOnRN(signal, { type: 'swipe', direction });
        if (before.kind === 'draw') scheduleOnRN(signal, { type: 'drawEnd' });
        if (before.kind !== 'press') return manager.end();
        if (!before.mayBePalm) scheduleOnRN(signal, { type: 'tap', at: centreOf(before.fingers) });
        manager.fail();
      })
      .onTouchesCancelled(({ changedTouches }) => {
        'worklet';
        const open = touch.get();
        const isOwn = open?.fingers.some(({ id }) => changedTouches.some((lost) => lost.id === id));
        if (open && isOwn) abandon(open);
      })
      .onFinalize(() => {
        'worklet';
        const open = touch.get();
        if (open) abandon(open);
      });
  }, [layout, camera, pull, draws, hasStylus, testID, signal, touch]);
}
