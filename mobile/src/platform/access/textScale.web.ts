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

function watchScale(onChange: () => void): () => void {
  const observer = new ResizeObserver(() => {
    scale = gauge.offsetWidth / USUAL_REM;
    onChange();
  });
  observer.observe(gauge);
  return () => observer.disconnect();
}

export function useTextScale(): number {
  return useSyncExternalStore(watchScale, () => scale);
}
