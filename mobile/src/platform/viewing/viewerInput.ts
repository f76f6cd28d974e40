import type { Point, Size } from '@paperless/shared';
import type { RefObject } from 'react';
import { Dimensions, type View } from 'react-native';

export type ViewRef = RefObject<View | null>;

export interface Wheel {
  /** Where in the view the pointer is. */
  at: Point;
  distance: Point;
  /** Ctrl is held, which is also how a trackpad reports a pinch. */
  zooms: boolean;
}

/** Actions by the `key` of a keyboard event, with "Shift+" before a shifted arrow or space. */
export type KeyActions = Record<string, (() => void) | undefined>;

/** A size to start from. On a tablet it is a guess, which the view's first layout corrects. */
export function firstSize(_view: View): Size {
  return Dimensions.get('window');
}

/** React Native has no wheel events. */
export function useWheel(_view: ViewRef, _onWheel: (wheel: Wheel) => void): void {}

/**
 * Handles keys pressed inside a view or, with `anywhere`, all that no other view took. React Native
 * has no key events outside text fields.
 */
export function useKeys(_view: ViewRef, _actions: KeyActions, _anywhere?: boolean): void {}

/** Keeps a palm from a stylus, and a drag from pressing what it began on. A tablet's system does. */
export function usePointerOrder(_view: ViewRef): void {}
