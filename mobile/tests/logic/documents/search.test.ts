import { execFileSync, spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { corpusFiles } from '../../../../testkit/corpus';
import { leaveOut } from '../../../../testkit/leaveOut';
import { excerpt, patternFor, SearchableText } from '../../../src/documents/search';
import { rectsOf } from '../../../src/documents/textPlaces';
import { readInNode } from './openInNode';

const found = (text, query) =>
  new SearchableText(text).find(patternFor(query)).map(({ start, end }) => text.slice(start, end));

test.each([
  ['the contingency\nreserve', 'Contingency  reserve', ['contingency\nreserve']],
  ['the con-\ntingency', 'contingency', ['con-\ntingency']],
  ['long-\nterm, long-term', 'long-term', ['long-\nterm', 'long-term']],
  ['Café, CAFE\u0301, cafe', 'cafe', ['Café', 'CAFE\u0301', 'cafe']],
  ['cafe', 'café', ['cafe']],
  ['Caf´e', 'café', ['Caf´e']],
  ['ﬁne ﬁnance', 'finance', ['ﬁnance']],
  ['finance', 'ﬁnance', ['finance']],
  ['Straße 😀 STRASSE', 'strasse', ['Straße', 'STRASSE']],
  ['the chair’s 2024–25', "chair's 2024-25", ['chair’s 2024–25']],
  ['ＡＢＣ１２３', 'abc123', ['ＡＢＣ１２３']],
  ['はｶﾞｲﾄﾞとガイド', 'ガイド', ['ｶﾞｲﾄﾞ', 'ガイド']],
  ['ガイド', 'ｶﾞｲﾄﾞ', ['ガイド']],
  ['本年度の予\n算、予 算', '予算', ['予\n算', '予 算']],
  ['第3号議案', '第３号　議案', ['第3号議案']],
  ['ハパバ', 'ハ', ['ハ']],
  ['one two, one\ntwo', 'net', []],
  ['a.c abc (a+)', 'a.c', ['a.c']],
  ['a.c abc (a+)', '(a+', ['(a+']],
])('in %j, %j finds %j', (text, query, hits) => {
  expect(found(text, query)).toEqual(hits);
});

test('a query of spaces or accents alone asks for nothing', () => {
  expect(['', ' \u3000', '´'].map(patternFor)).toEqual([null, null, null]);
});

test('a result shows its own line, shortened if it is long', () => {
  const lineOf = (text) => excerpt(text, new SearchableText(text).find(patternFor('b c'))[0]);
  expect(lineOf('x\na b\nc d\ny')).toEqual(['a ', 'b c', ' d']);
  expect(lineOf(`${'x'.repeat(99)}b c${'y'.repeat(99)}`).join('')).toMatch(/^…x{40}b cy{90}…$/);
});

const PURPOSE = 'search beside pdftotext';
const hasPoppler = !spawnSync('pdftotext', ['-v']).error;
if (!hasPoppler) leaveOut(PURPOSE, 'pdftotext is not installed');
const corpus = corpusFiles(PURPOSE).filter(
  ({ kind, expect }) => hasPoppler && kind === 'pdf' && expect !== 'needs-password',
);

const WORD = /xMin="(.*?)" yMin="(.*?)" xMax="(.*?)" yMax="(.*?)">(\p{L}{3,})</gu;
const WORDS_PER_PAGE = 60;

/** A spread of the words on each page as poppler reads them, with their centres from 0 to 1. */
function popplerWords(path) {
  const run = (tool, ...options) =>
    execFileSync(tool, options, { encoding: 'utf8', maxBuffer: 1e8, stdio: 'pipe' });
  const rotations = [...run('pdfinfo', '-l', '999', path).matchAll(/rot:\s+(\d+)/g)];
  const pages = run('pdftotext', '-cropbox', '-bbox', path, '-').split('<page ').slice(1);
  return pages.flatMap((html, index) => {
    const size = /width="(.*?)" height="(.*?)"/.exec(html).slice(1);
    const [width, height] = rotations[index][1] % 180 === 0 ? size : size.reverse();
    const words = [...html.matchAll(WORD)];
    return words
      .filter((_word, at) => at % Math.ceil(words.length / WORDS_PER_PAGE) === 0)
      .map(([, x1, y1, x2, y2, word]) => ({
        page: index + 1,
        // With boxes, it gives letters from left to right in any script.
        word: /\p{sc=Hebrew}/u.test(word) ? [...word].reverse().join('') : word,
        centre: [(+x1 + +x2) / 2 / width, (+y1 + +y2) / 2 / height],
      }));
  });
}

if (corpus.length > 0) {
  test('the words that pdftotext reads in real files are found, and marked where it places them', async () => {
    const missed = [];
    let checked = 0;
    for (const { path, file } of corpus) {
      const pdf = await readInNode(readFileSync(path));
      expect(pdf.isRead, file).toBe(true);
      for (const { page, word, centre } of popplerWords(path)) {
        const [across, down] = centre;
        const isMarked = pdf
          .findHits(page, patternFor(word))
          .flatMap((span) => rectsOf(pdf.contentOf(page), span))
          .some(({ x, y, w, h }) => across >= x && across <= x + w && down >= y && down <= y + h);
        if (!isMarked) missed.push(`${file} ${page} ${word}`);
        checked += 1;
      }
    }
    expect(checked).toBeGreaterThan(3_000);
    // In forms, poppler also reads the captions of buttons, and lets a value overflow its field.
    expect(missed.filter((miss) => !/form|booklet/.test(miss.split(' ')[0]))).toEqual([]);
    expect(missed.length / checked).toBeLessThan(0.005);
  });

  test.each([
    ['japanese-not-embedded.pdf', 'いうえ'],
    ['japanese-embedded-vertical.pdf', 'えお日本'],
    ['chinese-not-embedded.pdf', '黑体'],
  ])('in %s, %s is found', async (name, query) => {
    const pdf = await readInNode(readFileSync(corpus.find(({ file }) => file === name).path));
    expect(pdf.countHits(patternFor(query))).toEqual([{ page: 1, count: 1 }]);
  });
}
