import type { Size } from '@paperless/shared';
import { useEffect, useEffectEvent } from 'react';
import type { View } from 'react-native';
import type { KeyActions, ViewRef, Wheel } from './viewerInput';

const LINE_HEIGHT = 16;
const KEEPS_ITS_KEYS = 'input, textarea, select';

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
  const handle = useEffectEvent((event: KeyboardEvent) => {
    const { key, shiftKey, target } = event;
    const action = actions[shiftKey && key.startsWith('Arrow') ? `Shift+${key}` : key];
    if (!action || event.defaultPrevented || event.ctrlKey || event.metaKey || event.altKey) return;
    if (target instanceof Element && target.closest(KEEPS_ITS_KEYS)) return;
    // Under a sheet, and under another screen, the view is hidden from assistive technology.
    if (elementOf(view.current).closest('[aria-hidden="true"]')) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    const source: GlobalEventHandlers = anywhere ? window : elementOf(view.current);
    const listener = (event: KeyboardEvent): void => handle(event);
    source.addEventListener('keydown', listener);
    return () => source.removeEventListener('keydown', listener);
  }, [view, anywhere]);
}
