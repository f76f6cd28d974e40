/** Screen readers choose their voice by it, and browsers the shapes of Japanese characters. */
export function declareLanguage(tag: string): void {
  document.documentElement.lang = tag;
}
