import { dragged, scrolled, type Layout, type Point } from '@paperless/shared';
import { useEffect, useRef, type RefObject } from 'react';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { usePointerOrder, useWheel, type ViewRef } from '../platform/viewing/viewerInput';
import { isSameCamera } from './touches';
import type { CameraRig } from './useCamera';
import type { TouchSignal } from './useTouchGesture';
import type { ViewActions } from './useViewActions';
import type { WetInkHandle } from './WetInk';

const DOUBLE_TAP = { ms: 350, distance: 40 };
const WHEEL_REST_MS = 80;
/** A mouse's notch reports far more than a trackpad's pinch, and is cut down to this. */
const WHEEL_ZOOM = { mostPerEvent: 30, perUnit: 0.01 };
/** How far the wheel pushes past a page's edge to turn it, and the pause that starts a new push. */
const WHEEL_TURN = { distance: 100, restMs: 250 };

interface Options {
  pane: ViewRef;
  layout: Layout;
  rig: CameraRig;
  wetInk: RefObject<WetInkHandle | null>;
  actions: ViewActions;
  onStylus?: () => void;
}

/** Acts on the wheel, and returns the receiver of the touch gesture's signals. */
export function usePaneInput(options: Options): (signal: TouchSignal) => void {
  const { pane, layout, rig, wetInk, actions } = options;
  const lastTap = useRef<{ time: number; at: Point }>(undefined);
  const wheelRest = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(wheelRest.current), []);

  usePointerOrder(pane);

  const push = useRef({ time: -Infinity, step: 0, distance: 0 }).current;
  // A trackpad coasts in ever smaller steps, which must not turn page after page.
  const pushOn = (step: number, isAtEdge: boolean): void => {
    const time = performance.now();
    if (time - push.time > WHEEL_TURN.restMs) Object.assign(push, { step: 0, distance: 0 });
    const isCoasting = Math.abs(step) < Math.abs(push.step);
    const distance = isAtEdge && !isCoasting ? push.distance + step : 0;
    const turns = Math.abs(distance) >= WHEEL_TURN.distance;
    Object.assign(push, { time, step, distance: turns ? 0 : distance });
    if (turns) actions.readOn(Math.sign(distance));
  };

  useWheel(pane, ({ at, distance, zooms }) => {
    const before = rig.camera.get();
    const turn = Math.sign(distance[1]) * Math.min(Math.abs(distance[1]), WHEEL_ZOOM.mostPerEvent);
    const camera = zooms
      ? dragged(layout, before, at, at, Math.exp(-turn * WHEEL_ZOOM.perUnit))
      : scrolled(layout, before, distance);
    const isStill = isSameCamera(camera, before);
    if (!zooms && layout.leastZoom !== undefined) pushOn(distance[1], isStill);
    if (isStill) return;
    rig.camera.set(camera);
    rig.hold(camera);
    clearTimeout(wheelRest.current);
    wheelRest.current = setTimeout(rig.release, WHEEL_REST_MS);
  });

  const tap = (at: Point): void => {
    const first = lastTap.current;
    const time = performance.now();
    const isSecond =
      first &&
      time - first.time < DOUBLE_TAP.ms &&
      Math.hypot(at[0] - first.at[0], at[1] - first.at[1]) < DOUBLE_TAP.distance;
    lastTap.current = isSecond ? undefined : { time, at };
    if (isSecond) actions.toggleZoom(at);
  };

  return useLatestCallback((signal: TouchSignal) => {
    switch (signal.type) {
      case 'moved':
        return rig.hold(signal.camera);
      case 'released':
        return rig.release();
      case 'swipe': {
        const [across, down] = signal.direction;
        return down === 0 ? actions.turn(across) : actions.readOn(down);
      }
      case 'stylus':
        return options.onStylus?.();
      case 'tap':
        return tap(signal.at);
      case 'tapTaken':
        return void (lastTap.current = undefined);
      case 'drawStart':
        return wetInk.current?.start(signal.at);
      case 'drawMove':
        return wetInk.current?.extend(signal.at);
      case 'drawEnd':
        return wetInk.current?.finish();
      case 'drawCancel':
        return wetInk.current?.cancel();
    }
  });
}
