/** Length as a reader counts it: the same for both Unicode forms, and 1 for a rare kanji. */
export function characterCount(text: string): number {
  return [...text.normalize('NFC')].length;
}

/** Typed text in the one form that is stored and shown. */
export function tidyText(text: string): string {
  return text.normalize('NFC').trim();
}
