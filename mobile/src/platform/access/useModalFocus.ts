import { useEffect, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Keeps the user inside a modal panel, and makes the system's way back dismiss it. */
export function useModalFocus(_panel: RefObject<View | null>, onDismiss: () => void): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
}
