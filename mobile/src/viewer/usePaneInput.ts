import { dragged, scrolled, type Layout, type Point } from '@paperless/shared';
import { useEffect, useRef, type RefObject } from 'react';
import { useLatestCallback } from '../hooks/useLatestCallback';
import { useWheel, type ViewRef } from '../platform/viewing/viewerInput';
import type { DraftHandle } from './Draft';
import { isSameCamera } from './touches';
import type { CameraRig } from './useCamera';
import type { TouchSignal } from './useTouchGesture';
import type { ViewActions } from './useViewActions';

const DOUBLE_TAP = { ms: 350, distance: 40 };
const WHEEL_REST_MS = 80;
/** A mouse's notch reports far more than a trackpad's pinch, and is cut down to this. */
const WHEEL_ZOOM = { mostPerEvent: 30, perUnit: 0.01 };

interface Options {
  pane: ViewRef;
  layout: Layout;
  rig: CameraRig;
  draft: RefObject<DraftHandle | null>;
  actions: ViewActions;
}

/** Acts on the wheel, and returns the receiver of the touch gesture's signals. */
export function usePaneInput(options: Options): (signal: TouchSignal) => void {
  const { pane, layout, rig, draft, actions } = options;
  const lastTap = useRef<{ time: number; at: Point }>(undefined);
  const wheelRest = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(wheelRest.current), []);

  useWheel(pane, ({ at, distance, zooms }) => {
    const before = rig.camera.get();
    const turn = Math.sign(distance[1]) * Math.min(Math.abs(distance[1]), WHEEL_ZOOM.mostPerEvent);
    const camera = zooms
      ? dragged(layout, before, at, at, Math.exp(-turn * WHEEL_ZOOM.perUnit))
      : scrolled(layout, before, distance);
    if (isSameCamera(camera, before)) return;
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
      case 'swipe':
        return actions.turn(signal.pages);
      case 'tap':
        return tap(signal.at);
      case 'drawStart':
        return draft.current?.start(signal.at);
      case 'drawMove':
        return draft.current?.extend(signal.at);
      case 'drawEnd':
        return draft.current?.finish();
      case 'drawCancel':
        return draft.current?.cancel();
    }
  });
}
