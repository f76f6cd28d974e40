// Folding leaves out of a text what a search ignores. It treats each character by itself, so that
// a place in the folded text leads back to one in the original.

/** TeX writes these beside their letter, and decomposing would make each a space. */
const LOOSE_ACCENTS = /[\u00a8\u00af\u00b4\u00b8\u02c6\u02c7\u02d8-\u02dd]/g;
/** Accents, Hebrew and Arabic vowel points, and what is invisible. Kana's voicing marks stay. */
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]|[\ufe00-\ufe0f]|[\u0640\u200b-\u200f\u2060\ufeff]/g;
/** Characters that do not decompose, with what people type for them. */
const PLAIN: Record<string, string> = {
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' },
  ...{ '‘': "'", '’': "'", '‚': "'", '“': '"', '”': '"', '„': '"' },
  ...{ '‐': '-', '‒': '-', '–': '-', '—': '-', '−': '-', '⁄': '/' },
};
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

export function fold(text: string): string {
  return text
    .replace(LOOSE_ACCENTS, '')
    .replaceAll('\u309b', '\u3099')
    .replaceAll('\u309c', '\u309a')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(UNPLAIN, (character) => PLAIN[character] ?? character);
}

/** The characters of a text from `start` to before `end`. */
export interface Span {
  start: number;
  end: number;
}

/** Where spans of the folded text, in their order, lie in `text` itself. */
export function unfoldSpans(text: string, spans: Span[]): Span[] {
  const origins: Span[] = [];
  const needed = spans.at(-1)?.end ?? 0;
  let start = 0;
  for (const character of text) {
    const origin = { start, end: start + character.length };
    const length = character < '\x80' ? 1 : fold(character).length;
    if (length > 0 && origins.length >= needed) break;
    for (let unit = 0; unit < length; unit += 1) origins.push(origin);
    // An accent that was left out belongs to the letter before it.
    const last = origins.at(-1);
    if (length === 0 && last) last.end = origin.end;
    start = origin.end;
  }
  return spans.map((span) => ({
    start: origins[span.start]?.start ?? 0,
    end: origins[span.end - 1]?.end ?? 0,
  }));
}
