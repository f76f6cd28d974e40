import { randomBytes } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sampleMp4, samplePdf } from '../../testkit/samples';
import { expect, test } from '../fixtures';
import { chosenFolder } from '../fixtures/chosenFolder';
import { LibraryPage, pickThrough } from '../pages/LibraryPage';
import { button } from '../pages/controls';

const MIB = 1_048_576;
const pdf = async (name: string, options = {}) => ({ name, content: await samplePdf(options) });

test('Acceptance 1: a fresh Library is empty, and takes dropped files', async ({ openDevice }) => {
  const page = await openDevice();
  const library = await LibraryPage.open(page);
  await expect(
    page.getByText(
      "No files. Add PDF or MP4 from the file picker or your computer's file sharing.",
    ),
  ).toBeVisible();

  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'Dropped.pdf'));
      return transfer;
    },
    [...(await samplePdf({ pages: 1 }))],
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(library.row('Dropped.pdf')).toContainText('1 page');
});

test('Acceptance 2: a file over 1 MB is marked and disabled', async ({ openDevice }) => {
  const library = await LibraryPage.open(await openDevice());
  await library.import([
    await pdf('Exact.pdf', { bytes: MIB }),
    await pdf('Large.pdf', { bytes: Math.round(1.2 * MIB) }),
  ]);
  const form = await library.register();
  await expect(form.option('Large.pdf')).toBeDisabled();
  await expect(form.option('Large.pdf')).toContainText('Over 1 MB');
  await form.option('Exact.pdf').check();
});

test('Acceptance 3: a sixth file is blocked; the form keeps its text', async ({ openDevice }) => {
  const page = await openDevice();
  const library = await LibraryPage.open(page);
  const names = ['1.pdf', '2.pdf', '3.pdf', '4.pdf', '5.pdf'];
  await library.import(await Promise.all(names.map((name) => pdf(name))));
  const form = await library.register();
  await form.review();
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await expect(page.getByText('Choose at least one file.')).toBeVisible();

  await form.fill({
    title: 'Budget',
    agenda: ['x'.repeat(121)],
    password: 'abc',
    materials: names,
  });
  await form.review();
  await expect(page.getByText('Shorten item 1 to 120 characters.')).toBeVisible();
  await expect(page.getByText('Enter a password of 4–32 characters.')).toBeVisible();

  await pickThrough(page.getByTestId('register-import'), [await pdf('6.pdf')]);
  await form.option('6.pdf').click();
  await expect(page.getByText('Up to 5 files per meeting.')).toBeVisible();
  await expect(form.option('6.pdf')).not.toBeChecked();
  await button(page, 'Move 2.pdf up').click();
  await expect(form.chosen).toHaveText(['12.pdf', '21.pdf', '33.pdf', '44.pdf', '55.pdf']);

  await button(page, 'Back').click();
  await expect(library.rows.first()).toBeVisible();
});

test('imports are judged, kept, previewed and deleted', async ({ openDevice }) => {
  const page = await openDevice();
  const library = await LibraryPage.open(page);
  const plan = await pdf('Plan 10.pdf', { pages: 16 });
  await library.import([
    plan,
    plan,
    await pdf('Plan 10.pdf', { pages: 2 }),
    await pdf('Plan 2.pdf'),
    await pdf('._Plan 2.pdf'),
    { name: 'minutes.docx', content: Buffer.from('PK') },
    { name: 'Cut.pdf', content: plan.content.subarray(0, 900) },
    { name: 'Site.mp4', content: sampleMp4() },
    await pdf('Re\u0301sume\u0301.pdf'),
  ]);
  await expect(
    page.getByText('6 files added. 1 file was already there. Not listed: minutes.docx.'),
  ).toBeVisible();

  await page.reload();
  await expect(library.rows).toHaveText([
    /^Cut.pdf.*Cannot open this file\..*cut short/,
    /^Plan 2.pdf/,
    /^Plan 10.pdf.*16 pages/,
    /^Plan 10.pdf.*2 pages/,
    /^R\u00e9sum\u00e9.pdf/,
    /^Site.mp4.*0:20/,
  ]);
  await library.search.fill('resume');
  await expect(library.rows).toHaveCount(1);
  await library.rows.click();
  await expect(page.getByTestId('page-indicator')).toHaveText('1 / 3');
  await button(page, 'Back').click();
  await library.search.clear();

  await button(page, 'Delete Cut.pdf').click();
  await expect(page.getByTestId('toast').filter({ hasText: 'Undo' })).toContainText(
    '“Cut.pdf” deleted.',
  );
  await expect(library.rows).toHaveCount(5);
  await button(page, 'Undo').click();
  await expect(library.rows).toHaveCount(6);
  await button(page, 'Delete Cut.pdf').dblclick();
  await expect(library.rows).toHaveCount(5);
  const row = (await library.row('Plan 2.pdf').boundingBox())!;
  await page.mouse.move(row.x + 500, row.y + 30);
  await page.mouse.down();
  await page.mouse.move(row.x + 50, row.y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(library.rows).toHaveCount(4);
  await expect(library.rows.first()).toBeVisible();
});

test('an untidy file previews, and any other says why not', async ({ openDevice }) => {
  const page = await openDevice();
  const library = await LibraryPage.open(page);
  await library.import([
    { name: 'Mail.pdf', content: Buffer.concat([Buffer.from('From: clerk\n'), await samplePdf()]) },
    { name: 'Empty.pdf', content: Buffer.alloc(0) },
    await pdf('Large.pdf', { bytes: 2 * MIB }),
  ]);
  await expect(page.getByText('Not usable: Empty.pdf.')).toBeVisible();
  for (const name of ['Mail.pdf', 'Large.pdf']) {
    await library.row(name).click();
    await expect(page.locator('canvas[data-page="1"]').first()).toBeVisible();
    await button(page, 'Back').click();
  }
  await library.row('Empty.pdf').click();
  const toast = page.getByTestId('toast').filter({ hasText: /Empty.pdf.*It is empty/ });
  const { x, y } = (await toast.boundingBox())!;
  const takesClicks = await toast.evaluate(
    (card, at) => {
      const hit = document.elementFromPoint(at.x + 20, at.y + 20)!;
      return card.contains(hit) || hit.contains(card);
    },
    { x, y },
  );
  expect(takesClicks).toBe(false);
});

test('a full browser store is named, and leaves no row', async ({ openDevice }) => {
  const page = await openDevice();
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 100_000 });
  const library = await LibraryPage.open(page);
  // Random bytes, since the browser compresses what it stores.
  await library.pick([{ name: 'Plan.pdf', content: randomBytes(MIB) }]);
  await expect(page.getByText('Could not be saved: Plan.pdf.')).toBeVisible();
  await expect(library.rows).toHaveCount(0);
});

test('a chosen folder is followed, and its loss forgets nothing', async ({ openDevice }) => {
  const page = await openDevice(chosenFolder.device);
  const write = (content: Buffer) => chosenFolder.write(page, 'Plan.pdf', content);
  const library = await LibraryPage.open(page);
  await expect(button(page, 'Choose folder')).toBeVisible();
  await button(page, 'Choose folder').click();
  await expect(button(page, 'Change folder')).toBeVisible();

  const content = await samplePdf();
  await write(content.subarray(0, 900));
  await expect(library.rows).toContainText('Copying…');
  await write(content);
  await expect(library.rows).toContainText('Ready');

  const form = await library.register();
  await form.fill({ title: 'Budget', materials: ['Plan.pdf'] });
  const confirm = await form.review();
  await write(await samplePdf({ pages: 5 }));
  await button(page, 'Start meeting').click();
  await expect(page.getByText('“Plan.pdf” has changed. Nothing was sent.')).toBeVisible();
  await button(page, 'Start meeting').click();
  await expect(confirm.readyDialog).toBeVisible();
  await write(await samplePdf({ pages: 7 }));
  await confirm.begin();
  await expect(page.getByText('“Plan.pdf” has changed.')).toBeVisible();
  await expect(confirm.materials).toContainText('7 pages');
  await confirm.back();
  await button(page, 'Back').click();
  await page.reload();
  await expect(library.rows).toContainText('7 pages');

  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry('Papers', { recursive: true }),
  );
  await expect(button(page, 'Choose folder again')).toBeVisible();
  await expect(library.rows).toContainText('Out of reach');
  await button(page, 'Forget folder').click();
  await expect(page.getByText(/^No files\./)).toBeVisible();
  await expect(button(page, 'Choose folder again')).toBeHidden();
});

test('a dropped folder is imported with its subfolders', async ({ openDevice }, testInfo) => {
  const folder = testInfo.outputPath('Papers');
  mkdirSync(join(folder, 'March'), { recursive: true });
  writeFileSync(join(folder, 'March', 'Plan.pdf'), await samplePdf());
  writeFileSync(join(folder, '.DS_Store'), 'x');
  const page = await openDevice();
  const library = await LibraryPage.open(page);
  await expect(page.getByText(/^No files\./)).toBeVisible();

  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: [folder], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, x: 400, y: 300, data });
  }
  await expect(library.rows).toHaveText([/^Plan.pdf.*Ready.*Papers\/March/]);
});
