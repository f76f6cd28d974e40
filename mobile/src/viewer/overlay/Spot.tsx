import { createContext, use, useRef, type ReactElement } from 'react';
import { StyleSheet, type PointerEvent } from 'react-native';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import type { TouchSignal } from '../useTouchGesture';

/** The pane sees every tap too, and would take those on two links in a row for a double tap. */
export const PaneSignal = createContext<(signal: TouchSignal) => void>(() => undefined);

/** A pointer that has gone further than this was moving the page. */
const TAP_REACH = 10;

/**
 * Something on the page that can be tapped. It moves with a dragging pointer, which a browser then
 * takes for a click. On a tablet the pane's gesture cancels the press.
 */
export function Spot({ onPress, style, ...rest }: TouchableProps): ReactElement {
  const signal = use(PaneSignal);
  const pointer = useRef({ x: 0, y: 0, wasDragged: false });
  const land = ({ nativeEvent: { clientX: x, clientY: y } }: PointerEvent): void => {
    pointer.current = { x, y, wasDragged: false };
  };
  const lift = ({ nativeEvent: { clientX, clientY } }: PointerEvent): void => {
    const { x, y } = pointer.current;
    pointer.current.wasDragged = Math.hypot(clientX - x, clientY - y) > TAP_REACH;
    // The click follows at once, or never.
    setTimeout(() => (pointer.current.wasDragged = false));
  };
  const press = (): void => {
    signal({ type: 'tapTaken' });
    if (!pointer.current.wasDragged) onPress();
  };
  return (
    <Touchable
      {...rest}
      onPointerDown={land}
      onPointerUp={lift}
      onPress={press}
      style={[styles.spot, style]}
    />
  );
}

const styles = StyleSheet.create({ spot: { minWidth: 0, minHeight: 0 } });
