import { TIMINGS, type Camera } from '@paperless/shared';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { isSameCamera } from './touches';
import type { ViewActions } from './useViewActions';

export interface CameraRig {
  /** What is on the screen. A gesture writes to it directly. */
  camera: SharedValue<Camera>;
  /** The user has moved the camera, and holds it until `release`. */
  hold: (camera: Camera) => void;
  release: () => void;
}

/** A little longer than the gap between states, so that a follower's view never stands still. */
const GLIDE = { duration: 1.2 * TIMINGS.viewInterval, easing: Easing.linear };

interface RigState {
  scene: string;
  isHeld?: boolean;
  unsent?: Camera;
  /** A target that came during the hold, and after the last report. */
  missed?: Camera;
  timer?: ReturnType<typeof setTimeout>;
}

function glide(camera: SharedValue<Camera>, to: Camera): void {
  if (!isSameCamera(to, camera.get())) camera.set(withTiming(to, GLIDE));
}

/**
 * Glides to `target`, or jumps there when `scene` changes. While the user holds the camera it is
 * the other way round: the view follows it, ten times a second and at the end.
 */
export function useCamera(target: Camera, scene: string, actions: ViewActions): CameraRig {
  const camera = useSharedValue(target);
  const state = useRef<RigState>({ scene }).current;

  const { zoom, offsetX, offsetY } = target;
  useLayoutEffect(() => {
    const next = { zoom, offsetX, offsetY };
    if (state.scene !== scene) {
      Object.assign(state, { scene, unsent: undefined, missed: undefined });
      actions.track(undefined);
      camera.set(next);
    } else if (state.isHeld) state.missed = next;
    else glide(camera, next);
  }, [zoom, offsetX, offsetY, scene, camera, actions, state]);
  useLayoutEffect(() => () => clearTimeout(state.timer), [state]);

  return useMemo(() => {
    const send = (): void => {
      const { unsent } = state;
      clearTimeout(state.timer);
      state.timer = unsent && setTimeout(send, TIMINGS.viewInterval);
      if (!unsent) return;
      state.unsent = state.missed = undefined;
      actions.move(unsent);
    };
    return {
      camera,
      hold(moved) {
        Object.assign(state, { isHeld: true, unsent: moved });
        actions.track(moved);
        if (state.timer === undefined) send();
      },
      release() {
        send();
        actions.track(undefined);
        if (state.missed) glide(camera, state.missed);
        Object.assign(state, { isHeld: false, missed: undefined });
      },
    };
  }, [camera, actions, state]);
}
