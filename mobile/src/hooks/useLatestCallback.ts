import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function of constant identity that calls the newest `callback`, from events and worklets. */
export function useLatestCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
