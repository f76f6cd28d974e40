import type { Device } from './device';

interface Timer {
  callback: () => void;
  dueAt: number;
  everyMs?: number;
  handle?: NodeJS.Timeout;
}

/** Real timers that end with their process, and that a test can move ahead. */
export function createClock(device: Device) {
  const timers = new Map<number, Timer>();
  let lastId = 0;
  let skippedMs = 0;
  let stopped = false;
  let paused = false;
  const now = () => performance.now() + skippedMs;

  function arm(id: number, timer: Timer) {
    if (stopped) return;
    clearTimeout(timer.handle);
    timers.set(id, timer);
    if (paused) return;
    const fire = () => {
      if (timer.everyMs === undefined) timers.delete(id);
      else arm(id, { ...timer, dueAt: now() + timer.everyMs });
      timer.callback();
    };
    timer.handle = setTimeout(fire, Math.max(0, Math.ceil(timer.dueAt - now())));
  }

  function start(callback: () => void, delayMs = 0, everyMs?: number) {
    arm(++lastId, { callback, dueAt: now() + delayMs, everyMs });
    return lastId;
  }

  function clear(id: number) {
    clearTimeout(timers.get(id)?.handle);
    timers.delete(id);
  }

  function rearm() {
    const inOrder = [...timers].sort(([, a], [, b]) => a.dueAt - b.dueAt);
    for (const [id, timer] of inOrder) arm(id, timer);
  }

  const wallTime = () => Date.now() + device.clockOffsetMs;

  return {
    now,
    globals: {
      setTimeout: (callback, ms, ...args) => start(() => callback(...args), ms),
      setInterval: (callback, ms, ...args) => start(() => callback(...args), ms, ms),
      requestAnimationFrame: (callback) => start(() => callback(now()), 16),
      requestIdleCallback: (callback) =>
        start(() => callback({ didTimeout: false, timeRemaining: () => 16 })),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
      cancelIdleCallback: clear,
      performance: { now },
      Date: new Proxy(Date, {
        get: (target, key) => (key === 'now' ? wallTime : target[key]),
        construct: (target, args) => new target(...(args.length > 0 ? args : [wallTime()])),
      }),
    },
    skip(ms: number) {
      skippedMs += ms;
      rearm();
    },
    pause() {
      paused = true;
      rearm();
    },
    resume() {
      paused = false;
      rearm();
    },
    stop() {
      stopped = true;
      for (const id of timers.keys()) clear(id);
    },
  };
}
