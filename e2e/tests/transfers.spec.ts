import { CHUNK_BYTES } from '@paperless/shared';
import type { Page } from '@playwright/test';
import { sampleMp4, samplePdf } from '../../testkit/samples';
import { hostMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { placesHolding, recordBlobUrls } from '../fixtures/leftovers';
import { JoinPage } from '../pages/JoinPage';
import { reviewMeeting } from '../pages/LibraryPage';
import { RoomPage } from '../pages/RoomPage';

test.use({ serverOptions: { env: { MAX_FILE_MB: '20' } } });

const LARGE = 10 * CHUNK_BYTES;
const chunk = (index: number | string, id = '') => ({
  path: new RegExp(`${id}/versions/\\d+/chunks/${index}$`),
});

async function pdf(name: string, text: string, pageCount: number, bytes?: number) {
  return { name, pageCount, content: await samplePdf({ pages: pageCount, text, bytes }) };
}

/** The sample, followed by a box that players skip. */
function largeVideo() {
  const free = Buffer.alloc(5 * CHUNK_BYTES);
  free.writeUInt32BE(free.length);
  free.write('free', 4);
  return { name: 'Site.mp4', content: Buffer.concat([sampleMp4(), free]), pageCount: null };
}

/** Beside the notes that the browser has stored already. */
function plantPlainNote(page: Page, note: { materialId: string; page: number } & object) {
  return page.evaluate(async (value) => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('meetings'));
    const store = database.transaction('notes', 'readwrite').objectStore('notes');
    const [[folderId]] = (await done(store.getAllKeys())) as string[][];
    const name = `${value.materialId}.${value.page}.json`;
    await done(store.put(JSON.stringify({ version: 1, value }), [folderId, name]));
    database.close();
  }, note);
}

test('large papers arrive behind the room, resume, lie sealed, and go when replaced or withdrawn', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const files = [await pdf('Plan.pdf', 'Plan', 3), await pdf('Pack.pdf', 'Zebrafinch', 9, LARGE)];
  const chair = await hostMeeting(server.url, { files: [...files, largeVideo()] });
  const [plan, pack, video] = chair.snapshot.meeting.materials;
  const proxy = await openProxy();
  const page = await openDevice({ via: proxy, prepare: recordBlobUrls });
  const room = new RoomPage(page);

  await test.step('Enter is offered, and a download that was cut at 90% resumes after a reload', async () => {
    const mend = proxy.inject({ kind: 'cut', afterBytes: 1_000 }, chunk(9, pack.id));
    await (await JoinPage.open(page)).rows.click();
    await room.press('Enter');
    await room.viewer.expectPage(1);
    await expect(room.button('Not sealed')).toBeVisible();
    chair.show({ materialId: pack.id, page: 9 });
    await expect(page.getByText(/^(Downloading Pack.pdf|Pack.pdf could not)/)).toBeVisible();
    await page.goto('about:blank');
    mend();
    await page.goto('/');
    await room.viewer.expectPage(9);
    expect([0, 8].map((index) => proxy.count(chunk(index, pack.id)))).toEqual([1, 1]);
    await room.writeNote('Ask about the roof');
    // The shown page's text is there for screen readers.
    await expect.poll(() => placesHolding(page, 'Zebrafinch')).toEqual(['page']);
    expect(await placesHolding(page, `${pack.id}.pdf`)).toEqual(['meeting-papers/chunks']);
  });

  await test.step('a readable note, as release 0.2.0 left it, is taken over and sealed', async () => {
    await plantPlainNote(page, { materialId: plan.id, page: 2, strokes: [], text: 'Old note' });
    expect(await placesHolding(page, 'Old note')).toEqual(['meetings/notes']);
    await page.reload();
    await room.press('Note index');
    await expect(page.getByTestId('note-row')).toHaveText([/Old note/, /Ask about the roof/]);
    await room.press('Close');
    await expect.poll(() => placesHolding(page, 'Old note')).toEqual([]);
  });

  await test.step('a large video plays', async () => {
    chair.show({ materialId: video.id, videoPosMs: 4_000 });
    await expect.poll(async () => (await room.viewer.playback()).ms).toBeCloseTo(4_000, -3);
  });

  await test.step('the old version is never shown, and a note beyond the new last page stays', async () => {
    chair.show({ materialId: pack.id, page: 9 });
    await room.viewer.expectPage(9);
    const release = proxy.inject({ kind: 'stall', afterBytes: 10 }, chunk(0, pack.id));
    const second = await chair.handOut(await pdf('Pack.pdf', 'Second', 12), pack);
    await expect(page.getByText('Downloading the new version of Pack.pdf')).toBeVisible();
    await expect(page.locator('canvas[data-page]')).toHaveCount(0);
    await expect.poll(() => placesHolding(page, `${pack.id}.pdf`)).toEqual([]);
    await chair.handOut(await pdf('Pack.pdf', 'Third', 4), second);
    release();
    await room.viewer.expectPage(4);
    await room.press('Note index');
    const note = page.getByTestId('note-row').filter({ hasText: 'Ask about the roof' });
    await expect(note).toContainText('earlier version');
    await room.press('Close');
  });

  await test.step('what is withdrawn while offline goes at first contact, and the rest at the end', async () => {
    const mend = proxy.inject({ kind: 'cut' });
    await expect(room.reconnecting).toBeVisible();
    await chair.perform({ type: 'materialWithdraw', materialId: pack.id });
    mend();
    await expect(page.getByRole('tab', { name: 'Pack.pdf' })).toHaveCount(0);
    await expect.poll(() => placesHolding(page, 'Third')).toEqual([]);
    await chair.perform({ type: 'end' });
    await expect(page.getByRole('heading', { name: 'Meeting ended' })).toBeVisible();
    for (const { id } of [plan, pack, video]) expect(await placesHolding(page, id)).toEqual([]);
  });
});

test('an upload that is cut at 90% resumes, and its sender reads it without a download', async ({
  openDevice,
  openProxy,
}) => {
  const proxy = await openProxy();
  const page = await openDevice({ via: proxy });
  const confirm = await reviewMeeting(page, { files: [await pdf('Pack.pdf', 'Pack', 9, LARGE)] });
  proxy.inject({ kind: 'cut' }, { ...chunk(9), times: 2 });
  await confirm.start();
  await confirm.begin();
  const { viewer } = new RoomPage(page);
  await viewer.expectPage(1);
  await page.reload();
  await viewer.expectPage(1);
  expect([0, 9].map((index) => proxy.count(chunk(index)))).toEqual([1, 3]);
  expect(proxy.count({ method: 'GET', ...chunk('\\d+') })).toBe(0);
});

test('a large paper that has just arrived is shown without being read back', async ({
  openDevice,
  server,
}) => {
  await hostMeeting(server.url, { files: [await pdf('Pack.pdf', 'Pack', 9, LARGE)] });
  const page = await openDevice();
  await page.evaluate(() => {
    const { get } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      const neverAnswered = {} as IDBRequest;
      return this.name === 'chunks' ? neverAnswered : get.call(this, key);
    };
  });
  await (await JoinPage.open(page)).rows.click();
  await new RoomPage(page).viewer.expectPage(1);
});

test('a large paper is sealed and opened also where no worker can be fetched for that', async ({
  openDevice,
  server,
}) => {
  await hostMeeting(server.url, { files: [await pdf('Pack.pdf', 'Pack', 9, LARGE)] });
  const page = await openDevice();
  let refusals = 0;
  await page.context().route('**/cipherWorker-*.js', (route) => (refusals++, route.abort()));
  await (await JoinPage.open(page)).rows.click();
  const { viewer } = new RoomPage(page);
  await viewer.expectPage(1);
  await page.reload();
  await viewer.expectPage(1);
  expect(refusals).toBeGreaterThan(0);
});

test('a browser that runs out of space in a large paper says so, and Retry finishes it', async ({
  openDevice,
  server,
}) => {
  await hostMeeting(server.url, { files: [await pdf('Pack.pdf', 'Pack', 9, LARGE)] });
  const page = await openDevice();
  const mend = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      const isLast = this.name === 'chunks' && (key as unknown[])[2] === 9;
      if (isLast) throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, value, key);
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await (await JoinPage.open(page)).rows.click();
  await expect(page.getByText(/space/)).toBeVisible();
  await mend.evaluate((restore) => restore());
  const room = new RoomPage(page);
  await room.press('Retry');
  await room.viewer.expectPage(1);
});
