const SHORT_CHARS = 80;

/** As much of a long text as fits on a line. */
export function shortened(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, SHORT_CHARS).join('') + (characters.length > SHORT_CHARS ? '…' : '');
}
