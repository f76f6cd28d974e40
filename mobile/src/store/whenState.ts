import type { AppState, AppStore } from './index';

/** Resolves with the first value that `select` finds, and never once `signal` has aborted. */
export function whenState<Value>(
  store: AppStore,
  select: (state: AppState) => Value | false | null | undefined,
  signal: AbortSignal,
): Promise<Value> {
  return new Promise((resolve) => {
    const look = (): void => {
      const value = select(store.getState());
      if (!value) return;
      unsubscribe();
      resolve(value);
    };
    const unsubscribe = store.subscribe(look);
    signal.addEventListener('abort', unsubscribe);
    look();
  });
}
