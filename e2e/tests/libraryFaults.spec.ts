import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { leaveOut } from '../../testkit/leaveOut';
import { repositoryRoot } from '../../testkit/repository';
import { samplePdf } from '../../testkit/samples';
import { expect, test } from '../fixtures';
import { placesHolding, recordBlobUrls } from '../fixtures/leftovers';
import { EndingPage } from '../pages/EndingPage';
import { hostThroughScreens, LibraryPage } from '../pages/LibraryPage';
import { RoomPage } from '../pages/RoomPage';
import { button } from '../pages/controls';

const pdf = async (name: string, pages = 3) => ({ name, content: await samplePdf({ pages }) });
const samples = resolve(repositoryRoot, process.env.CORPUS_DIR ?? 'corpus', '../samples');

if (!existsSync(samples)) leaveOut('a meeting of untidy files', 'CORPUS_DIR has no ../samples');
else {
  test('on plain HTTP, a meeting of untidy files is hosted, followed and erased', async ({
    openDevice,
  }) => {
    const files = readdirSync(samples).map((name) => ({
      name,
      content: readFileSync(join(samples, name)),
    }));
    const [host, guest] = await Promise.all([
      openDevice(),
      openDevice({ prepare: recordBlobUrls }),
    ]);
    expect(await guest.evaluate(() => isSecureContext)).toBe(false);
    await hostThroughScreens(host, { files });
    const [presenter, follower] = [new RoomPage(host), await RoomPage.enter(guest)];

    for (const { name } of files) {
      await presenter.openTab(name);
      await expect(follower.viewer.pane).toHaveAccessibleName(new RegExp(`^${name}`));
      if (name.endsWith('.mp4')) {
        await expect(follower.viewer.video).toHaveJSProperty('videoWidth', 160);
        continue;
      }
      await presenter.viewer.control('page-next').click();
      await follower.viewer.expectPage(2);
      expect(await follower.viewer.inkShare()).toBeGreaterThan(0.0001);
    }

    await presenter.end();
    await expect(new EndingPage(guest).heading).toBeVisible();
    for (const sign of ['%PDF-', 'ftyp', files[0].name]) {
      await expect.poll(() => placesHolding(guest, sign)).toEqual([]);
    }
  });
}

test('a check that cannot be fetched blames no file, and Retry runs it in a worker', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await page.context().route('**/worker-*.js', (route) => route.abort());
  const library = await LibraryPage.open(page);
  await library.import([await pdf('Plan.pdf')]);
  await expect(
    page.getByText('Files cannot be checked until the server can be reached.'),
  ).toBeVisible();
  await expect(library.rows).toContainText('Checking…');

  await page.context().unrouteAll();
  await button(page, 'Retry').click();
  await expect(library.rows).toContainText(/3 pages.*Ready/);
  expect(page.workers().map((worker) => worker.url())).toContainEqual(
    expect.stringContaining('/worker-'),
  );
});

test('a second tab follows imports, replacements and deletions', async ({ openDevice }) => {
  const page = await openDevice();
  const library = await LibraryPage.open(page);
  const tab = await page.context().newPage();
  await tab.goto('/');
  const other = await LibraryPage.open(tab);

  await library.import([await pdf('Plan.pdf'), await pdf('.Hidden.pdf')]);
  await expect(other.rows).toHaveText([
    /^.Hidden.pdf/,
    /^Plan.pdf.*3 pages · \w+ \d+, \d{4}, \d+:\d\d/,
  ]);
  await button(page, 'Delete .Hidden.pdf').click();
  await library.pick([await pdf('Plan.pdf', 4)]);
  await expect(page.getByRole('dialog', { name: '“Plan.pdf” is already listed' })).toContainText(
    '3 pages',
  );
  await button(page, 'Replace').click();
  await expect(other.rows).toHaveText([/4 pages/]);
  await other.pick([await pdf('Plan.pdf', 5)]);
  await button(tab, 'Keep both').click();
  await expect(library.rows).toHaveText([/4 pages/, /5 pages/]);
});

test("a browser's Library of 0.2.0 opens whole, and is judged again", async ({ openDevice }) => {
  const page = await openDevice();
  const clipped = [...(await samplePdf()).subarray(0, -2)];
  await page.evaluate(async (bytes) => {
    const put = (name: string, store: string, value: unknown) =>
      new Promise((done) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore(store);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction(store, 'readwrite');
          transaction.objectStore(store).put(value, 'first');
          transaction.oncomplete = done;
        };
      });
    await put('library-content', 'contents', new Uint8Array(bytes));
    await put('library', 'records', {
      ...{ format: 1, id: 'first', origin: 'imported', folder: '', name: 'Plan.pdf', kind: 'pdf' },
      ...{ bytes: bytes.length, modifiedAt: 1e12, addedAt: 1e12, copyingUntil: null },
      ...{ verdict: 'cutShort', pageCount: null, durationMs: null },
    });
  }, clipped);
  const library = await LibraryPage.open(page);
  await expect(library.rows).toContainText(/3 pages.*Ready/);
  await library.rows.click();
  await expect(page.locator('canvas[data-page="1"]').first()).toBeVisible();
});
