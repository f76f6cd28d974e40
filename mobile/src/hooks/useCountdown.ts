import { useEffect, useState } from 'react';

const SECOND_MS = 1_000;

/** Milliseconds left until a `performance.now()` reading. Renders once a second, down to 0. */
export function useCountdown(until: number | null | undefined): number {
  const [ticks, setTicks] = useState(0);
  const left = msLeft(until);
  useEffect(() => {
    if (left === 0) return;
    const timer = setTimeout(() => setTicks(ticks + 1), left % SECOND_MS || SECOND_MS);
    return () => clearTimeout(timer);
  }, [left, ticks]);
  return left;
}

function msLeft(until: number | null | undefined): number {
  return Math.max(0, Math.ceil((until ?? 0) - performance.now()));
}
