import { useDeferredValue } from 'react';

/** As many as a screen shows before it is scrolled. */
const AT_ONCE = 8;

/** The head of a list for a screen's first frame, and then all of it, rendered in the background. */
export function useHeadFirst<Item>(items: Item[]): Item[] {
  return useDeferredValue(true, false) ? items : items.slice(0, AT_ONCE);
}
