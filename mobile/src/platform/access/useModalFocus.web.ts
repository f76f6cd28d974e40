import { createFocusTrap } from 'focus-trap';
import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';

export function useModalFocus(panel: RefObject<View | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  // Read while rendering, before a field in the panel can take the focus.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    const element = panel.current as unknown as HTMLElement;
    const trap = createFocusTrap(element, {
      // A field that took the focus, or else the panel, so that a stray Enter answers nothing.
      initialFocus: element.contains(document.activeElement) ? false : element,
      setReturnFocus: (focused) => (element.contains(focused) && opener ? opener : focused),
      fallbackFocus: element,
      delayInitialFocus: false,
      allowOutsideClick: true,
      escapeDeactivates: false,
    }).activate();
    const onKeyDown = ({ key, isComposing }: KeyboardEvent): void => {
      if (key === 'Escape' && !isComposing && !trap.paused) dismiss();
    };
    // On the way down, because a text field keeps its keys from bubbling.
    document.addEventListener('keydown', onKeyDown, true);
    return () => {
      document.removeEventListener('keydown', onKeyDown, true);
      trap.deactivate();
    };
  }, [panel, opener]);
}
