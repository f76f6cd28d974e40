import { useSyncExternalStore } from 'react';

const USUAL_REM = 16;

/** Pixels would ignore the browser's font size. react-native-web passes a CSS length through. */
export function scalable(points: number): number {
  return `${points / USUAL_REM}rem` as unknown as number;
}

// No event tells of a new font size, but a box measured in it changes.
const gauge = document.body.appendChild(document.createElement('div'));
gauge.style.cssText = 'position:fixed;width:1rem;height:1px;visibility:hidden';
let scale = gauge.offsetWidth / USUAL_REM;

// One observer for all, since every row of a list asks.
const watchers = new Set<() => void>();
new ResizeObserver(() => {
  scale = gauge.offsetWidth / USUAL_REM;
  for (const tell of watchers) tell();
}).observe(gauge);

function watchScale(onChange: () => void): () => void {
  watchers.add(onChange);
  return () => void watchers.delete(onChange);
}

export function useTextScale(): number {
  return useSyncExternalStore(watchScale, () => scale);
}
