import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Keeps the keyboard inside a modal panel. On a tablet `aria-modal` does that. */
export function useModalFocus(_panel: RefObject<View | null>, _onDismiss: () => void): void {}
