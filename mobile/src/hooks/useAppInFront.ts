import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False while the app is in the background or its tab is hidden, when nothing should poll. */
export function useAppInFront(): boolean {
  return useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
}
