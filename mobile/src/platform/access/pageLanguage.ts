/** Only a web page has a language to declare. */
export function declareLanguage(_tag: string): void {}
