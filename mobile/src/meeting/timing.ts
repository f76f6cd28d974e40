export type Timer = ReturnType<typeof setTimeout>;

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

export interface Throttle {
  request(): void;
  cancel(): void;
}

/** Runs at once, then at most once an interval, and always once after the last request. */
export function throttle(intervalMs: number, run: () => void): Throttle {
  let timer: Timer | undefined;
  let wanted = false;
  function fire(): void {
    timer = wanted ? setTimeout(fire, intervalMs) : undefined;
    if (!wanted) return;
    wanted = false;
    run();
  }
  return {
    request(): void {
      wanted = true;
      if (timer === undefined) fire();
    },
    cancel: () => clearTimeout(timer),
  };
}
