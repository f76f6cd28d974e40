import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, renameSync, rmSync, truncateSync, utimesSync } from 'node:fs';
import { dirname, join } from 'node:path';
import fc from 'fast-check';
import { sampleMp4, samplePdf } from '../../../testkit/samples';
import { bytesOf, openLibrary, share } from './librarySupport';
import { isAndroid } from './support';

const MIB = 1_048_576;

test('a file that another process writes slowly is Copying until it is whole', async () => {
  const { tablet, library, listing, expectStates } = await openLibrary();
  const pdf = await samplePdf();
  const script = 'process.stdin.pipe(require("fs").createWriteStream(process.argv[1]))';
  const writer = spawn(process.execPath, ['-e', script, join(tablet.disk.shared, 'Plan.pdf')]);
  try {
    writer.stdin.write(pdf.subarray(0, 900));
    await expectStates({ 'Plan.pdf': 'copying' });
    tablet.skipTime(10_000);
    await library.scan();
    await library.scan();
    await expectStates({ 'Plan.pdf': 'copying' });
  } finally {
    writer.stdin.end(pdf.subarray(900));
    await once(writer, 'exit');
  }
  await expectStates({ 'Plan.pdf': 'ready' });
  expect(listing.files[0].pageCount).toBe(3);
});

test('awkward names and namesakes keep their own name and bytes', async () => {
  const { tablet, library, listing, expectStates, pick } = await openLibrary();
  const names = ['議案.pdf', '予算.pdf', '\u00e9.pdf', 'e\u0301.pdf', '[1] a#b%20c.PDF'];
  const pdfs = await Promise.all(names.map((_, index) => samplePdf({ pages: index + 1 })));
  names.forEach((name, index) => share(tablet, name, pdfs[index]));
  await library.scan();
  await expectStates(Object.fromEntries(names.map((name) => [name, 'ready'])));
  for (const [index, name] of names.entries()) {
    const [outgoing] = await library.outgoing(listing.files.filter((file) => file.name === name));
    expect([outgoing.name, await bytesOf(outgoing)]).toEqual([name.normalize(), pdfs[index]]);
  }

  const report = await pick([0, 1].map((index) => ({ name: names[0], bytes: pdfs[index] })));
  expect(report).toEqual(['alreadyThere', 'added']);
  const both = await library.outgoing(listing.files.filter(({ name }) => name === names[0]));
  expect(await Promise.all(both.map(bytesOf))).toEqual(pdfs.slice(0, 2));
  expect(tablet.disk.filesIn(tablet.disk.shared)).toEqual([...names].sort());
});

test('the bytes decide, and a file past every limit is never read', async () => {
  const { tablet, library, expectStates, reads } = await openLibrary();
  const [pdf, mp4] = [await samplePdf(), sampleMp4()];
  const files: [string, Buffer | string, string][] = [
    ['exact.pdf', await samplePdf({ bytes: MIB }), 'ready'],
    ['over.pdf', await samplePdf({ bytes: MIB + 1 }), 'overLimit'],
    ['empty.pdf', '', 'empty'],
    ['text.pdf', 'Dear all', 'wrongContent'],
    ['cut.pdf', pdf.subarray(0, -200), 'cutShort'],
    ['cut.mp4', mp4.subarray(0, -200), 'cutShort'],
    ['hollow.pdf', '%PDF-1.4\n%%EOF', 'damaged'],
    ['prefixed.pdf', Buffer.concat([Buffer.from('junk\n'), pdf]), 'ready'],
    ['video.pdf', mp4, 'ready'],
    ['Budget v1.2', pdf, 'ready'],
  ];
  for (const [name, bytes] of files) share(tablet, name, bytes);
  const huge = share(tablet, 'huge.mp4', '');
  truncateSync(huge, 2 ** 31);
  utimesSync(huge, 1, 1);
  await library.scan();
  await expectStates({
    ...Object.fromEntries(files.map(([name, , state]) => [name, state])),
    'huge.mp4': 'overLimit',
  });
  expect(reads().filter(({ path }) => path.endsWith('huge.mp4'))).toEqual([]);
});

test('files that are replaced or removed after Review are named', async () => {
  const { tablet, library, listing, expectStates } = await openLibrary();
  const pdf = await samplePdf();
  const [, removed] = ['a.pdf', 'b.pdf', 'c.pdf'].map((name) => share(tablet, name, pdf));
  await library.scan();
  await expectStates({ 'a.pdf': 'ready', 'b.pdf': 'ready', 'c.pdf': 'ready' });
  const reviewed = listing.files;
  share(tablet, 'a.pdf', await samplePdf({ text: 'Elpmas' }));
  rmSync(removed);
  await expect(library.outgoing(reviewed)).rejects.toHaveProperty('files', [
    { name: 'a.pdf', cause: 'changed' },
    { name: 'b.pdf', cause: 'removed' },
  ]);
});

test('a folder out of reach forgets nothing, until it is given up', async () => {
  const { tablet, library, listing, expectStates } = await openLibrary();
  share(tablet, 'a.pdf', await samplePdf());
  await library.scan();
  await expectStates({ 'a.pdf': 'ready' });
  const before = listing.files;
  // An iPad has no grant to lose, but a listing can fail.
  const heal = isAndroid ? () => undefined : tablet.disk.fail('list');
  tablet.disk.grants.clear();
  await library.scan();
  await expectStates({ 'a.pdf': 'folderLost' });
  heal();
  await library.chooseFolder();
  await expectStates({ 'a.pdf': 'ready' });
  expect(listing.files).toEqual(before);
  if (!isAndroid) return;

  tablet.disk.grants.clear();
  await library.forgetFolder();
  expect(listing).toMatchObject({ folder: 'unchosen', files: [] });
  expect(tablet.disk.filesIn(tablet.disk.shared)).toEqual(['a.pdf']);
});

test('an import onto a full disk leaves no partial file', async () => {
  const { tablet, listing, pick } = await openLibrary();
  const bytes = await samplePdf();
  tablet.disk.freeBytes = 500;
  expect(await pick([{ name: 'a.pdf', bytes }])).toEqual(['notSaved']);
  expect(listing.files).toEqual([]);
  expect(tablet.disk.filesIn(tablet.disk.container)).toEqual([]);
});

test('a renamed file keeps its id and date over a restart, and is not read again', async () => {
  const { tablet, library, listing, expectStates } = await openLibrary();
  const path = share(tablet, 'a.pdf', await samplePdf());
  await library.scan();
  await expectStates({ 'a.pdf': 'ready' });
  const [before] = listing.files;
  tablet.kill();
  renameSync(path, join(dirname(path), 'b.pdf'));
  tablet.disk.operations.length = 0;

  const restarted = await openLibrary(tablet);
  expect(restarted.listing.files).toEqual([{ ...before, name: 'b.pdf' }]);
  restarted.publish.mockClear();
  await restarted.library.scan();
  expect(restarted.publish).not.toHaveBeenCalled();
  expect(restarted.reads()).toEqual([]);
});

test('after any sequence of changes the list equals the folder', async () => {
  const { tablet, library, listing, expectStates } = await openLibrary();
  const contents = [await samplePdf({ pages: 1 }), await samplePdf({ pages: 2 }), 'text'];
  const path = fc.constantFrom('a.pdf', 'b.pdf', 'é #1.pdf', 'x/a.pdf', 'x/y/c.pdf');
  const action = fc.constantFrom('write', 'write', 'remove', 'move', 'scan');
  const step = fc.record({ action, from: path, to: path, content: fc.nat(2) });
  const folder = new Map<string, number>();
  const real = (name: string) => join(tablet.disk.shared, name);

  const holds = fc.asyncProperty(fc.array(step), async (steps) => {
    for (const { action, from, to, content } of steps) {
      const held = folder.get(from);
      if (action === 'scan') await library.scan();
      else if (action === 'write') {
        share(tablet, from, contents[content]);
        folder.set(from, content);
      } else if (held !== undefined) {
        folder.delete(from);
        mkdirSync(dirname(real(to)), { recursive: true });
        if (action === 'remove') rmSync(real(from));
        else {
          renameSync(real(from), real(to));
          folder.set(to, held);
        }
      }
    }
    await library.scan();
    await expectStates(
      Object.fromEntries([...folder].map(([name, n]) => [name, n < 2 ? 'ready' : 'wrongContent'])),
    );
    expect(listing.files.map(({ pageCount }) => pageCount).sort()).toEqual(
      [...folder.values()].map((n) => (n < 2 ? n + 1 : null)).sort(),
    );
  });
  await fc.assert(holds, { seed: 1, numRuns: 40, endOnFailure: true });
});

test('files too deep in the folder are named, and an idle rescan publishes no list', async () => {
  const { tablet, library, listing, publish, expectStates } = await openLibrary();
  share(tablet, '1/2/3/4/5/In.pdf', await samplePdf());
  share(tablet, '1/2/3/4/5/6/Out.pdf', await samplePdf());
  await library.scan();
  await expectStates({ '1/2/3/4/5/In.pdf': 'ready' });
  expect(listing.gaps.tooDeep).toEqual(['1/2/3/4/5/6']);
  publish.mockClear();
  await library.scan();
  expect(publish.mock.calls.filter(([change]) => 'files' in change)).toEqual([]);
});

test('a file that is deleted and saved again is the same row, and never goes out mixed', async () => {
  const { tablet, library, listing, expectStates } = await openLibrary();
  const path = share(tablet, 'a.pdf', await samplePdf());
  await library.scan();
  await expectStates({ 'a.pdf': 'ready' });
  const reviewed = listing.files;
  const [{ source }] = await library.outgoing(reviewed);
  rmSync(path);
  await library.scan();
  await expectStates({});

  const saved = await samplePdf({ pages: 5 });
  share(tablet, 'a.pdf', saved);
  const [current] = await library.outgoing(await library.current(reviewed));
  expect([current.pageCount, await bytesOf(current)]).toEqual([5, saved]);
  await expect(source.read(100, 100)).rejects.toHaveProperty('files.0.cause', 'changed');
});

test('a file whose check brought the app down is left alone until Refresh', async () => {
  const { tablet, library } = await openLibrary();
  const path = share(tablet, 'a.pdf', await samplePdf());
  // The record of the new file, and then the mark that its check has begun.
  tablet.disk.killAfter(2);
  const killed = new Promise<void>((done) => tablet.process.onKill(done));
  void library.scan();
  await killed;
  tablet.disk.operations.length = 0;

  const restarted = await openLibrary(tablet);
  await restarted.library.scan();
  await restarted.expectStates({ 'a.pdf': 'unfinished' });
  expect(restarted.reads().filter((read) => read.path === path)).toEqual([]);
  await restarted.library.refresh();
  await restarted.expectStates({ 'a.pdf': 'ready' });
});

test('a scan of 1,000 files never holds the thread for long', async () => {
  const { tablet, library, listing } = await openLibrary();
  for (let index = 0; index < 1_000; index++) share(tablet, `${index}.docx`, 'x');
  const { provider } = tablet.disk;
  provider.queryMs = 2;
  let [longestHoldMs, queries, isScanning] = [0, provider.queries, true];
  const scanning = library.scan().then(() => (isScanning = false));
  while (isScanning) {
    await new Promise(setImmediate);
    longestHoldMs = Math.max(longestHoldMs, (provider.queries - queries) * provider.queryMs);
    queries = provider.queries;
  }
  await scanning;
  expect(listing.files).toHaveLength(1_000);
  expect(longestHoldMs).toBeLessThan(100);
});
