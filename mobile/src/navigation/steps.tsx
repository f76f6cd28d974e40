import type { InitialState, NavigationState } from '@react-navigation/native';
import { useBack } from '../hooks/useBack';
import { recall, remember } from '../platform/storage/tabMemory';

const MEMORY = 'steps';

/** The stack as it was before a reload. */
export function recallSteps(): InitialState | undefined {
  return recall<InitialState>(MEMORY);
}

export function rememberSteps(state: NavigationState | undefined): void {
  // A preview's copy of its file does not outlive the page.
  const routes = state?.routes.filter(({ name }) => name !== 'Preview');
  remember(MEMORY, routes && { routes: routes.map(({ name, params }) => ({ name, params })) });
}

/** Stands before a screen, so that the screen's own sheets come after it and take Back first. */
export function BackStep({ onBack }: { onBack: () => void }): null {
  useBack(onBack);
  return null;
}
