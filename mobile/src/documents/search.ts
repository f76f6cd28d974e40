import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { fold, unfoldSpans, type Span } from './folding';

/** Chinese and Japanese have no spaces, so a line may break or be spaced out anywhere. */
const UNSPACED = /[\u2e80-\u9fff\uf900-\ufaff\u{20000}-\u{3ffff}]/u;
/** A voicing mark or a Hangul final makes another syllable of what stands before it. */
const SYLLABLE_ENDS = '(?![\\u3099\\u309a\\u11a8-\\u11ff])';
const HYPHENATION = '(?:[-\\u00ad] ?\\n|\\u00ad)?';
/** Characters on each side of a hit, where its line is longer. */
const CONTEXT = { before: 40, after: 90 };

function gapBetween(before: string, after: string, isTyped: boolean): string {
  if (UNSPACED.test(before + after) || (before === '-' && !isTyped)) return '\\s*';
  return isTyped ? '\\s+' : HYPHENATION;
}

/** What to look for in folded text, or null for a query with nothing in it. */
export function patternFor(query: string): RegExp | null {
  const characters = [
    ...fold(query)
      .replaceAll('\u00ad', '')
      .matchAll(/(\s*)(\S)/gu),
  ];
  const parts = characters.map(([, space, character = ''], index) => {
    const before = characters[index - 1]?.[2];
    const gap = before === undefined ? '' : gapBetween(before, character, space !== '');
    return gap + escapeRegExp(character);
  });
  return parts.length > 0 ? new RegExp(parts.join('') + SYLLABLE_ENDS, 'g') : null;
}

/** One page's text, ready to be searched. */
export class SearchableText {
  private readonly folded: string;
  /** A search is repeated each time that more pages have been read. */
  private last?: { pattern: RegExp; count: number };

  constructor(private readonly text: string) {
    this.folded = fold(text);
  }

  count(pattern: RegExp): number {
    if (this.last?.pattern !== pattern)
      this.last = { pattern, count: this.folded.match(pattern)?.length ?? 0 };
    return this.last.count;
  }

  /** Slower than `count`, so it is for the pages whose hits are shown. */
  find(pattern: RegExp): Span[] {
    const matches = [...this.folded.matchAll(pattern)];
    const spans = matches.map(({ 0: found, index }) => ({
      start: index,
      end: index + found.length,
    }));
    return unfoldSpans(this.text, spans);
  }
}

/** A hit and the rest of its line. */
export function excerpt(text: string, { start, end }: Span): [string, string, string] {
  const before = [...text.slice(text.lastIndexOf('\n', start) + 1, start)];
  const after = [...(text.slice(end).split('\n', 1)[0] ?? '')];
  return [
    (before.length > CONTEXT.before ? '…' : '') + before.slice(-CONTEXT.before).join(''),
    text.slice(start, end).replace(/\s+/g, ' '),
    after.slice(0, CONTEXT.after).join('') + (after.length > CONTEXT.after ? '…' : ''),
  ];
}
