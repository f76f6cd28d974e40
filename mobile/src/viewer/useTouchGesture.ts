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
  turnOf,
  withFingers,
  withMoves,
  type Touch,
} from './touches';

export type TouchSignal =
  | { type: 'moved'; camera: Camera }
  | { type: 'drawStart' | 'drawMove' | 'tap'; at: Point }
  | { type: 'swipe'; pages: number }
  | { type: 'drawEnd' | 'drawCancel' | 'released' };

interface Options {
  layout: Layout;
  camera: SharedValue<Camera>;
  /** How far a swipe has drawn the page aside. */
  pull: SharedValue<number>;
  draws: boolean;
  testID: string;
  /** Must keep its identity. Drawn points are in page coordinates, taps in the pane's. */
  signal: (signal: TouchSignal) => void;
}

const PULL_RESISTANCE = 0.3;

/**
 * Reads raw touches on the UI thread. The stock recognisers drop the movement made before they
 * activate, which would shorten every stroke and every pinch.
 */
export function useTouchGesture(options: Options): ManualGesture {
  const { layout, camera, pull, draws, testID, signal } = options;
  const touch = useSharedValue<Touch | null>(null);

  return useMemo(() => {
    const finish = (): void => {
      'worklet';
      touch.set(null);
      pull.set(withTiming(0, { duration: 120 }));
      scheduleOnRN(signal, { type: 'released' });
    };

    return Gesture.Manual()
      .withTestId(testID)
      .onTouchesDown(({ changedTouches, pointerType }, manager) => {
        'worklet';
        const before = touch.get();
        if (before?.isStylus && before.kind === 'draw') return;
        const now = camera.get();
        const fingers = [...(before?.fingers ?? []), ...changedTouches];
        const begun: Touch = before ?? {
          kind: draws ? 'draw' : 'press',
          fingers,
          anchor: { fingers, camera: now },
          isStylus: pointerType === PointerType.STYLUS,
        };
        const next = withFingers(begun, fingers, now);
        touch.set(next);
        if (!before) manager.activate();
        if (before?.kind === 'draw') scheduleOnRN(signal, { type: 'drawCancel' });
        if (next.kind === 'draw') {
          scheduleOnRN(signal, { type: 'drawStart', at: pagePointUnder(layout, now, next) });
        }
      })
      .onTouchesMove(({ changedTouches }) => {
        'worklet';
        const before = touch.get();
        if (!before) return;
        const next = withMoves(before, changedTouches);
        touch.set(next);
        if (next.kind === 'draw') {
          scheduleOnRN(signal, {
            type: 'drawMove',
            at: pagePointUnder(layout, camera.get(), next),
          });
        } else if (next.kind !== 'press') {
          pull.set(pullOf(layout, next) * PULL_RESISTANCE);
          const moved = cameraUnder(layout, next);
          if (isSameCamera(moved, camera.get())) return;
          camera.set(moved);
          scheduleOnRN(signal, { type: 'moved', camera: moved });
        }
      })
      .onTouchesUp(({ changedTouches }, manager) => {
        'worklet';
        const before = touch.get();
        if (!before) return;
        const left = before.fingers.filter(({ id }) => !changedTouches.some((up) => up.id === id));
        if (left.length > 0) return touch.set(withFingers(before, left, camera.get()));

        finish();
        const pages = turnOf(layout, before);
        if (pages !== 0) scheduleOnRN(signal, { type: 'swipe', pages });
        if (before.kind === 'draw') scheduleOnRN(signal, { type: 'drawEnd' });
        if (before.kind === 'press') {
          scheduleOnRN(signal, { type: 'tap', at: centreOf(before.fingers) });
        }
        manager.end();
      })
      .onFinalize(() => {
        'worklet';
        // Only a touch that the system took away is still open here.
        if (!touch.get()) return;
        finish();
        scheduleOnRN(signal, { type: 'drawEnd' });
      });
  }, [layout, camera, pull, draws, testID, signal, touch]);
}
