import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Its children follow in the background, so that the room's first page does not wait for them. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  // Not useDeferredValue, which defers nothing when the room itself is rendered in the background.
  const [isDue, setIsDue] = useState(false);
  useEffect(() => startTransition(() => setIsDue(true)), []);
  return isDue && children;
}
