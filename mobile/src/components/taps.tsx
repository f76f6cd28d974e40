import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** A second tap this soon and this near belongs to the first, whatever lies there by then. */
const DOUBLE_TAP_MS = 500;
const DOUBLE_TAP_REACH = 20;
/** How long it takes to notice that something has appeared, and to stop a finger. */
const REACTION_MS = 700;

interface Tap {
  x: number;
  y: number;
  at: number;
}

let lastTap: Tap | undefined;
let coverSpot: ((tap: Tap) => void) | undefined;

/** A key or a screen reader presses a control without a place. */
function tapOf(event?: GestureResponderEvent): Tap | undefined {
  if (!event?.nativeEvent?.pageX) return undefined;
  const { pageX: x, pageY: y, timestamp = event.timeStamp } = event.nativeEvent;
  return { x, y, at: timestamp };
}

function isSecondHalf({ x, y, at }: Tap, first: Tap): boolean {
  const distance = Math.max(Math.abs(x - first.x), Math.abs(y - first.y));
  return at - first.at < DOUBLE_TAP_MS && distance < DOUBLE_TAP_REACH;
}

/** Whether a tap may act. Unless it `repeats`, its spot then takes no other for a moment. */
export function admitTap(event: GestureResponderEvent | undefined, repeats?: boolean): boolean {
  const tap = tapOf(event);
  if (!tap) return true;
  if (lastTap && isSecondHalf(tap, lastTap)) return false;
  lastTap = repeats ? undefined : tap;
  if (lastTap) coverSpot?.(lastTap);
  return true;
}

/** Lies over the spot of the last tap, so that a second one reaches no scrim or page either. */
export function DoubleTapShield(): ReactElement | null {
  const [tap, setTap] = useState<Tap>();
  useEffect(() => {
    coverSpot = setTap;
  }, []);
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  return <View collapsable={false} style={[styles.spot, { left: tap.x, top: tap.y }]} />;
}

/**
 * Goes after an overlay that appears without the user's doing. It takes every touch until the
 * finger has paused, since those were meant for what was there before.
 */
export function ArrivalShield(): ReactElement | null {
  const [touches, setTouches] = useState(0);
  const [hasPaused, setHasPaused] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasPaused(true), REACTION_MS);
    return () => clearTimeout(timer);
  }, [touches]);
  if (hasPaused) return null;
  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setTouches(touches + 1)}
    />
  );
}

const styles = StyleSheet.create({
  spot: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
    margin: -DOUBLE_TAP_REACH,
  },
});
