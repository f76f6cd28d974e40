import { delay } from 'es-toolkit/promise/delay';

const SLICE_MS = 30;

/**
 * Returns a function to await inside a long loop. A tablet's file calls block the thread, so it
 * lets touches and drawing through whenever the loop has run for a slice. It resolves to the
 * length of the slice that it ended, or to 0.
 */
export function createPacer(): () => Promise<number> {
  let sliceStart = performance.now();
  return async () => {
    const sliceMs = performance.now() - sliceStart;
    if (sliceMs < SLICE_MS) return 0;
    await delay(0);
    sliceStart = performance.now();
    return sliceMs;
  };
}
