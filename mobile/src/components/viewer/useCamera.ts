import { TIMINGS, type Camera } from '@paperless/shared';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { isSameCamera } from './touches';
import { useLatestCallback } from './useLatestCallback';

export interface CameraRig {
  /** What is on the screen. A gesture writes to it directly. */
  camera: SharedValue<Camera>;
  /** The user has moved the camera, and holds it until `release`. */
  hold: (camera: Camera) => void;
  release: () => void;
}

/** A little longer than the gap between states, so that a follower's view never stands still. */
const GLIDE = { duration: 1.2 * TIMINGS.viewInterval, easing: Easing.linear };

/**
 * Glides to `target`, or jumps there when `scene` changes. While the user holds the camera it is
 * the other way round: `onMove` hears of it, ten times a second and at the end.
 */
export function useCamera(
  target: Camera,
  scene: string,
  onMove: (camera: Camera) => void,
): CameraRig {
  const camera = useSharedValue(target);
  const report = useLatestCallback(onMove);
  const state = useRef<{
    scene: string;
    isHeld?: boolean;
    unsent?: Camera;
    timer?: ReturnType<typeof setTimeout>;
  }>({ scene }).current;

  const { zoom, offsetX, offsetY } = target;
  useLayoutEffect(() => {
    const next = { zoom, offsetX, offsetY };
    if (state.scene !== scene) {
      Object.assign(state, { scene, unsent: undefined });
      camera.set(next);
    } else if (!state.isHeld && !isSameCamera(next, camera.get())) {
      camera.set(withTiming(next, GLIDE));
    }
  }, [zoom, offsetX, offsetY, scene, camera, state]);
  useLayoutEffect(() => () => clearTimeout(state.timer), [state]);

  return useMemo(() => {
    const send = (): void => {
      const { unsent } = state;
      clearTimeout(state.timer);
      state.unsent = undefined;
      state.timer = unsent && setTimeout(send, TIMINGS.viewInterval);
      if (unsent) report(unsent);
    };
    return {
      camera,
      hold(moved) {
        Object.assign(state, { isHeld: true, unsent: moved });
        if (state.timer === undefined) send();
      },
      release() {
        state.isHeld = false;
        send();
      },
    };
  }, [camera, report, state]);
}
