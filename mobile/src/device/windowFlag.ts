interface Switch {
  raise: () => Promise<void>;
  lower: () => Promise<void>;
}

/**
 * A flag on the app's window that stays raised while anyone holds it. Android replaces the window
 * under running JavaScript, and Expo raises only what it believes to be down, so each new holder
 * lowers it first.
 */
export function windowFlag({ raise, lower }: Switch): () => () => void {
  let holders = 0;
  let changes = Promise.resolve();
  // Android rejects both while it has no window, which then needs no flag.
  const change = (step: () => Promise<void>): void =>
    void (changes = changes.then(step).catch(() => undefined));
  return () => {
    holders++;
    change(lower);
    change(raise);
    return () => {
      if (--holders === 0) change(lower);
    };
  };
}
