import { join } from 'node:path';
import { noteFiles } from './erasureSupport';
import {
  expectPapers,
  headless,
  hostOnTablet,
  LARGE_FILES,
  paper,
  paperFiles,
} from './papersSupport';
import released from './released/0.2.0-seat.json';
import { serverPerTest, Tablet, until } from './support';

const room = serverPerTest(LARGE_FILES);

// As on Hermes, which has no `crypto` until the app supplies its random source.
const nodeCrypto = Object.getOwnPropertyDescriptor(globalThis, 'crypto')!;
beforeEach(() => {
  Object.defineProperty(globalThis, 'crypto', {
    value: undefined,
    writable: true,
    configurable: true,
  });
});
afterEach(() => void Object.defineProperty(globalThis, 'crypto', nodeCrypto));

test('a seat that release 0.2.0 stored opens offline, with its paper and notes', async () => {
  const tablet = new Tablet({});
  tablet.online = false;
  for (const [key, value] of Object.entries(released.records)) {
    tablet.asyncStorage.set(key, value.replace(/(?<="checkedAt":)\d+/, String(Date.now())));
  }
  for (const [key, value] of Object.entries(released.secrets)) tablet.secureStore.set(key, value);
  for (const [path, content] of Object.entries(released.cache)) {
    tablet.disk.put(join(tablet.disk.cache, path), content);
  }
  await tablet.launch();
  await tablet.screen.findByText('2 / 3');
  await tablet.press('Text note');
  const field = await tablet.screen.findByDisplayValue('Ask about the roof');
  tablet.fire.changeText(field, 'Ask about the gutter');
  await until(() => expect(tablet.search('gutter')).toHaveLength(1));

  tablet.kill();
  const { notes, transfers } = (await headless(tablet)).state();
  const note = { text: 'Ask about the gutter', version: 1, strokes: [{ points: [[0.25, 0.75]] }] };
  expect(Object.values(notes.byPage)).toMatchObject([note]);
  expect(Object.keys(transfers.uris)).toHaveLength(1);
});

test('notes lie sealed, a readable one is taken over, and all is back after a restart offline', async () => {
  const plan = await paper('Plan.pdf');
  const chair = await hostOnTablet(room.server.url, [plan]);
  const [materialId] = chair.ids;
  const tablet = new Tablet({ serverUrl: room.server.url });
  const guest = await headless(tablet);
  await guest.meetings.join(chair.meetingId);
  await until(() => expect(guest.state().seat.stage).toBe('seated'));
  guest.attendance.notes.setText({ materialId, page: 1 }, 'Zebrafinch');
  await until(() => {
    tablet.skipTime(100);
    expect([noteFiles(tablet).length, tablet.search('Plan.pdf').length]).toEqual([1, 2]);
  });
  const value = { materialId, page: 2, strokes: [], text: 'Zebrafinch, as 0.2.0 wrote it' };
  const path = noteFiles(tablet)[0].replace('.1.json', '.2.json');
  expect(tablet.search('Zebrafinch')).toEqual([]);
  tablet.disk.put(join(tablet.disk.cache, path), JSON.stringify({ version: 1, value }));

  tablet.online = false;
  for (let launch = 0; launch < 2; launch++) {
    tablet.kill();
    const { state } = await headless(tablet);
    await until(() => expect(state().seat.stage).toBe('seated'));
    const texts = Object.values(state().notes.byPage).map(({ text }) => text);
    expect(texts.sort()).toEqual(['Zebrafinch', value.text]);
    await until(() => expect(tablet.search('Zebrafinch')).toEqual([]));
  }
  await expectPapers(tablet, [plan]);
  expect(chair.state().room.meeting!.keyCheck).not.toBeNull();
  expect(Object.keys(globalThis.crypto)).toEqual(['getRandomValues']);
});

test('a changed, swapped or repeated chunk is a failed download, and never part of a paper', async () => {
  const files = await Promise.all(
    ['Changed', 'Swapped', 'Repeated'].map((name) => paper(`${name}.pdf`, { chunks: 3 })),
  );
  const chair = await hostOnTablet(room.server.url, files);
  const [changed, swapped, repeated] = chair.ids;
  const tablet = new Tablet({ serverUrl: room.proxy.url });
  const guest = await headless(tablet);
  const { chunksApi } = tablet.require('src/api/chunks');
  const { download } = chunksApi;
  const forgery = jest
    .spyOn(chunksApi, 'download')
    .mockImplementation((seat, asked, chunk, how) => {
      const isForged = chunk.index === 1;
      const from = isForged && asked.id === swapped ? { ...asked, id: repeated } : asked;
      const index = isForged && asked.id === repeated ? 0 : chunk.index;
      return download(seat, from, { ...chunk, index }, { ...how, onProgress() {} });
    });
  room.proxy.inject({ kind: 'corrupt' }, { path: `${changed}/versions/1/chunks/1` });

  await guest.meetings.join(chair.meetingId);
  await until(() => {
    tablet.skipTime(20);
    const failures = Object.values(guest.state().transfers.downloads).map(({ failure }) => failure);
    expect(failures).toEqual(['network', 'network', 'network']);
  });
  expect(paperFiles(tablet).map((name) => name.slice(-5))).toEqual(['.part', '.part', '.part']);

  forgery.mockRestore();
  room.proxy.heal();
  guest.attendance.downloads.retry();
  await expectPapers(tablet, files);
  expect(room.proxy.count({ path: `${changed}/versions/1/chunks/0` })).toBe(1);
});
