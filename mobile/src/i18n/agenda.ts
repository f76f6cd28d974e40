/** As in "3. Budget", "4a) Roads" or "TOP 5: Parks". */
const OWN_NUMBER = /^(\S+ )?\(?\d{1,2}[a-z]?[.):、]/;

/** Numbers the items, unless the organiser has: a second set of numbers could disagree. */
export function numbered(items: readonly string[]): string[] {
  const isNumbered = items.some((item) => OWN_NUMBER.test(item.normalize('NFKC')));
  return items.map((item, index) => (isNumbered ? item : `${index + 1}. ${item}`));
}
