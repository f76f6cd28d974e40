/** A page has no say over the pictures that a browser keeps of its tabs. */
export function coverInAppSwitcher(): () => void {
  return () => undefined;
}
