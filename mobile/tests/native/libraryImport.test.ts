import { readFileSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { CEILINGS, MEBIBYTE } from '@paperless/shared';
import { waitFor } from '@testing-library/react-native/pure';
import { samplePdf } from '../../../testkit/samples';
import { bytesOf, openLibrary, share } from './librarySupport';
import { isAndroid, Tablet } from './support';

const importsOf = ({ disk }: Tablet) =>
  join(disk.container, isAndroid ? 'files' : 'Library/Application Support', 'imports');

test('a file over the limit is kept in pieces, previews, and is fit once the limit rises', async () => {
  const { tablet, library, listing, expectStates, pick } = await openLibrary();
  const bytes = await samplePdf({ bytes: 2.5 * MEBIBYTE });
  expect(await pick([{ name: '.Pack.pdf', bytes }])).toEqual(['added']);
  await expectStates({ '.Pack.pdf': 'overLimit' });
  listing.limits = CEILINGS;
  await expectStates({ '.Pack.pdf': 'ready' });

  const { uri, pageCount } = await library.preview(listing.files[0]);
  expect([pageCount, readFileSync(new URL(uri)).equals(bytes)]).toEqual([3, true]);
  const moved = tablet.disk.operations.filter(({ kind }) => kind === 'read' || kind === 'write');
  expect(Math.max(...moved.map((operation) => operation.bytes))).toBe(MEBIBYTE);

  await tablet.relaunch();
  await waitFor(() => expect(tablet.disk.filesIn(tablet.disk.cache)).toEqual([]));
});

test('under a listed name, an import replaces the file, joins it or is left out', async () => {
  const { tablet, library, listing, pick } = await openLibrary();
  const version = async (pages: number) => [{ name: 'a.pdf', bytes: await samplePdf({ pages }) }];
  const pages = () => listing.files.map(({ pageCount }) => pageCount);
  share(tablet, 'a.pdf', await samplePdf({ pages: 1 }));
  await library.scan();
  const [{ id }] = listing.files;

  expect(await pick(await version(2), 'replace')).toEqual(['replaced']);
  expect(await pick(await version(3), 'replace')).toEqual(['replaced']);
  expect(await pick(await version(4), 'cancel')).toEqual(['declined']);
  expect([pages(), listing.files[0].id]).toEqual([[3], id]);
  expect(await bytesOf((await library.outgoing(listing.files))[0])).toEqual(
    (await version(3))[0].bytes,
  );
  expect(tablet.disk.filesIn(tablet.disk.shared)).toEqual([]);
  expect(tablet.disk.filesIn(importsOf(tablet))).toHaveLength(1);

  expect(await pick(await version(5), 'keepBoth')).toEqual(['added']);
  expect(pages()).toEqual([3, 5]);
});

test('a deleted copy can be brought back at first, and then its bytes go', async () => {
  const { tablet, library, listing, pick } = await openLibrary();
  await pick([{ name: 'a.pdf', bytes: await samplePdf() }]);
  const [file] = listing.files;
  await library.remove(file);
  expect(listing.files).toEqual([]);
  await library.restore(file);
  tablet.skipTime(20_000);
  await library.scan();
  expect(await library.outgoing(listing.files)).toHaveLength(1);

  await library.remove(file);
  tablet.skipTime(20_000);
  await waitFor(() =>
    expect(tablet.search('Sample').filter((at) => !at.startsWith('external'))).toEqual([]),
  );
  await expect(library.restore(file)).rejects.toThrow();
});

test('the Library of 0.2.0 opens whole, and its files are judged again', async () => {
  const tablet = new Tablet({});
  const pdf = await samplePdf({ pages: 12 });
  const store = (id: string, name: string, bytes: number, verdict: string, origin = 'imported') => {
    const dates = { modifiedAt: 1_700_000_000_000, addedAt: 1_700_000_000_000, copyingUntil: null };
    const pageCount = verdict === 'ready' ? 12 : null;
    const record = {
      format: 1,
      id,
      origin,
      folder: '',
      name,
      bytes,
      kind: 'pdf',
      verdict,
      pageCount,
      durationMs: null,
    };
    tablet.asyncStorage.set(`library:${id}`, JSON.stringify({ ...record, ...dates }));
  };
  const copies: [string, Buffer, string][] = [
    ['whole', pdf, 'ready'],
    ['clipped', pdf.subarray(0, -2), 'cutShort'],
    ['zeroed', Buffer.from(pdf).fill(0, 3_000, 6_000), 'ready'],
  ];
  for (const [id, content, verdict] of copies) {
    store(id, `${id}.pdf`, content.length, verdict);
    tablet.disk.put(join(importsOf(tablet), id), content);
  }
  const newer = '{"format":99,"id":"newer"}';
  tablet.asyncStorage.set('library:newer', newer);
  const large = await samplePdf({ bytes: 2 * MEBIBYTE });
  store('bare', 'bare.pdf', large.length, 'overLimit');
  store('shared', 'shared.pdf', large.length, 'overLimit', 'shared');
  utimesSync(share(tablet, 'shared.pdf', large), 1_700_000_000, 1_700_000_000);

  const { library, listing, expectStates, pick } = await openLibrary(tablet);
  listing.limits = CEILINGS;
  const judged = {
    'whole.pdf': 'ready',
    'clipped.pdf': 'ready',
    'zeroed.pdf': 'damaged',
    'shared.pdf': 'ready',
  };
  await expectStates({ ...judged, 'bare.pdf': 'notKept' });
  const [whole] = await library.outgoing(listing.files.filter(({ id }) => id === 'whole'));
  expect(await bytesOf(whole)).toEqual(pdf);
  expect([listing.newerRecords, tablet.asyncStorage.get('library:newer')]).toEqual([1, newer]);

  await pick([{ name: 'bare.pdf', bytes: large }], 'cancel');
  await expectStates({ ...judged, 'bare.pdf': 'ready' });
  expect(listing.files.map(({ id }) => id)).toEqual([
    'bare',
    'clipped',
    'shared',
    'whole',
    'zeroed',
  ]);
});

test('an import that the end of the app cuts off leaves no row, and later no bytes', async () => {
  const { tablet, pick } = await openLibrary();
  const killed = new Promise<void>((done) => tablet.process.onKill(done));
  // Android's scratch folder and copy; the record, the empty file, and its first piece.
  tablet.disk.killAfter(isAndroid ? 5 : 3);
  void pick([{ name: 'a.pdf', bytes: await samplePdf({ bytes: 2.5 * MEBIBYTE }) }]);
  await killed;
  expect(tablet.disk.filesIn(importsOf(tablet))).toHaveLength(1);

  tablet.skipTime(11 * 60_000);
  const { listing } = await openLibrary(tablet);
  expect(listing.files).toEqual([]);
  expect([importsOf(tablet), tablet.disk.cache].flatMap((at) => tablet.disk.filesIn(at))).toEqual(
    [],
  );
});
