import type { Size } from '@paperless/shared';
import { useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';
import type { KeyActions, ViewRef, Wheel } from './viewerInput';

const LINE_HEIGHT = 16;
const KEEPS_ITS_KEYS = 'input, textarea, select';
const CLICK_SLOP = 8;
const POINTER_EVENTS = ['pointerdown', 'pointermove', 'pointerup', 'pointercancel'] as const;

function elementOf(view: View | null): HTMLElement {
  return view as unknown as HTMLElement;
}

/** onLayout comes a frame late on the web. */
export function firstSize(view: View): Size {
  const { offsetWidth, offsetHeight } = elementOf(view);
  return { width: offsetWidth, height: offsetHeight };
}

export function useWheel(view: ViewRef, onWheel: (wheel: Wheel) => void): void {
  const report = useEffectEvent(onWheel);
  useEffect(() => {
    const element = elementOf(view.current);
    const listener = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : LINE_HEIGHT;
      report({
        at: [event.clientX - left, event.clientY - top],
        distance: [event.deltaX * unit, event.deltaY * unit],
        zooms: event.ctrlKey || event.metaKey,
      });
    };
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, [view]);
}

export function useKeys(view: ViewRef, actions: KeyActions, anywhere = false): void {
  const handle = useEffectEvent((event: KeyboardEvent): boolean => {
    const { key, shiftKey, target } = event;
    const action = actions[shiftKey && /^(Arrow| )/.test(key) ? `Shift+${key}` : key];
    const isTaken = event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey;
    if (!action || isTaken) return false;
    if (target instanceof Element && target.closest(KEEPS_ITS_KEYS)) return false;
    // Under a sheet, and under another screen, the view is hidden from assistive technology.
    if (elementOf(view.current).closest('[aria-hidden="true"]')) return false;
    event.preventDefault();
    action();
    return true;
  });
  useEffect(() => {
    const source: HTMLElement = anywhere ? document.documentElement : elementOf(view.current);
    const stop = new AbortController();
    const { signal } = stop;
    const capture = { signal, capture: true };
    source.addEventListener('keydown', (event) => event.key !== ' ' && handle(event), { signal });

    // Space presses a button that was reached by the keyboard, but not one that was just clicked.
    let tabbedTo: EventTarget | null = null;
    const noteFocus = ({ target }: FocusEvent): void => {
      tabbedTo = target instanceof Element && target.matches(':focus-visible') ? target : null;
    };
    const takeSpace = (event: KeyboardEvent): void => {
      if (event.key !== ' ' || event.target === tabbedTo || !handle(event)) return;
      event.stopPropagation();
      if (event.target instanceof HTMLElement) event.target.blur();
    };
    source.addEventListener('focusin', noteFocus, capture);
    source.addEventListener('keydown', takeSpace, capture);
    return () => stop.abort();
  }, [view, anywhere]);
}

/**
 * The gesture library knows only its first pointer's type, and gives up when any is cancelled. So
 * a stylus cancels the touches that are down, and no touch gets through beside it.
 */
export function usePointerOrder(view: ViewRef): void {
  useEffect(() => {
    const element = elementOf(view.current);
    const stop = new AbortController();
    const capture = { signal: stop.signal, capture: true };
    const down = new Map<number, PointerEvent>();
    const palms = new Set<number>();
    let pressed: PointerEvent | undefined;

    const admit = (event: PointerEvent): void => {
      const others = [...down.values()];
      palms.delete(event.pointerId);
      if (event.pointerType === 'pen') {
        for (const touch of others) {
          element.dispatchEvent(new PointerEvent('pointercancel', touch));
          palms.add(touch.pointerId);
        }
      } else if (others.some(({ pointerType }) => pointerType === 'pen')) {
        return void palms.add(event.pointerId);
      }
      down.set(event.pointerId, (pressed = event));
    };
    const sift = (event: PointerEvent): void => {
      if (event.type === 'pointerdown') admit(event);
      else if (event.type !== 'pointermove') down.delete(event.pointerId);
      if (palms.has(event.pointerId)) event.stopImmediatePropagation();
    };
    for (const type of POINTER_EVENTS) element.addEventListener(type, sift, capture);

    const dropDraggedClick = (click: MouseEvent): void => {
      const moved = pressed && Math.hypot(click.x - pressed.x, click.y - pressed.y) > CLICK_SLOP;
      // A key's or a screen reader's click has no count.
      if (moved && click.detail > 0) click.stopPropagation();
    };
    element.addEventListener('click', dropDraggedClick, capture);
    return () => stop.abort();
  }, [view]);
}
