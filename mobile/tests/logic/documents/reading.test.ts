import { expect, test } from 'vitest';
import { linkedPdf, textlessPdf } from '../../../../testkit/linkedPdf';
import { samplePdf } from '../../../../testkit/samples';
import { pageNamed } from '../../../src/documents/pageLabels';
import { textUnder } from '../../../src/documents/textPlaces';
import { documentsOf, readInNode } from './openInNode';

const linked = await readInNode(await linkedPdf());

test('links and bookmarks lead to a page, also by name, to a missing one or to the web, and scripts and files nowhere', () => {
  const targets = [
    ['Budget', { kind: 'page', page: 3 }],
    ['Annex für März', { kind: 'page', page: 7, point: [72 / 595, 642 / 842] }],
    ['Lost chapter', { kind: 'missing' }],
    ['Our website', { kind: 'web', url: 'https://board.example/report' }],
  ];
  const first = linked.contentOf(1);
  expect(first.links.map(({ rect, target }) => [textUnder(first, rect), target])).toEqual(targets);
  expect(linked.structure.outline.map(({ title, target }) => [title, target])).toEqual([
    ...targets,
    ['Run a script', undefined],
    ['Open a file', undefined],
  ]);
});

test('a sticky note and its reply are one comment', () => {
  expect(linked.contentOf(3).comments.map(({ remarks }) => remarks)).toEqual([
    [
      { author: 'Treasurer', text: 'Check the <b>total</b> for März.' },
      { author: 'Chair', text: 'Checked.' },
    ],
  ]);
});

test.each([
  ['ii', 2],
  [' II ', 2],
  ['A-3', 8],
  ['ａ－１', 6],
  ['Aー2', 7],
  ['1', 3],
  ['７', 7],
  ['9', null],
  ['iv', null],
  ['0', null],
  ['1e0', null],
  ['', null],
])('the page typed as "%s" is %s', (typed, page) => {
  expect(pageNamed(typed, 8, linked.structure.labels)).toBe(page);
});

test('a file that cannot be read says so, and one without text is read', async () => {
  expect((await readInNode(Buffer.from('%PDF-1.7 and no more'))).failure).toBe('unreadable');
  expect(await readInNode(await textlessPdf())).toMatchObject({
    isRead: true,
    failure: undefined,
    pagesWithoutText: 1,
  });
});

test('the page in view is read first', async () => {
  const pdf = documentsOf({ long: await samplePdf({ pages: 40 }) }).get('long');
  let firstRead;
  pdf.subscribe(
    () =>
      (firstRead ??= pdf.pagesRead > 0 ? [20, 30].map((page) => !!pdf.contentOf(page)) : undefined),
  );
  await pdf.read(30);
  expect(firstRead).toEqual([false, true]);
});

test('a forgotten or released document keeps no word, even of pages that were being read', async () => {
  const documents = documentsOf({ read: await linkedPdf(), late: await samplePdf({ pages: 40 }) });
  const [read, late] = [documents.get('read'), documents.get('late')];
  await read.read();
  expect(read.countHits(/budget/g)).not.toEqual([]);
  await documents.forget('read');
  expect(documents.get('late')).toBe(late);

  const reading = late.read();
  await expect.poll(() => late.structure, { interval: 1 }).toBeDefined();
  await documents.release();
  await reading;
  for (const pdf of [read, late]) {
    expect(
      JSON.stringify(pdf, (_key, value) => (value instanceof Map ? [...value] : value)),
    ).not.toMatch(/budget|sample/i);
    expect(pdf.countHits(/./g)).toEqual([]);
  }
  expect([documents.get('read'), documents.get('late')]).toEqual([undefined, undefined]);
});
