/** A tablet app is not reloaded or navigated away from. */
export function warnBeforeUnload(): () => void {
  return () => undefined;
}
