import { createFocusTrap } from 'focus-trap';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

export function useModalFocus(panel: RefObject<View | null>, onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const element = panel.current as unknown as HTMLElement;
    const trap = createFocusTrap(element, {
      // The panel and not its first button, so that a stray Enter answers nothing.
      initialFocus: element,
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
  }, [panel]);
}
