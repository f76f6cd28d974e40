const SLICE_MS = 30;

/**
 * Returns a function to await inside a long loop. A tablet's file calls block the thread, so it
 * lets touches and drawing through whenever the loop has run for a slice.
 */
export function createPacer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    await new Promise((resume) => setTimeout(resume));
    sliceStart = performance.now();
  };
}

/** Runs tasks one after another, whether or not the earlier ones failed. */
export function createQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
