import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { samplePdf } from '../../testkit/samples';
import { LibraryPage } from '../pages/LibraryPage';
import { breakMethod, offerFolder } from './faults';
import type { Guide } from './guide';

export async function chooseServer(guide: Guide) {
  const { page } = guide;
  await guide.press('home.join');
  await guide.press('home.server.connect');
  await guide.stop('server', guide.text('home.server.problems.malformed'));
  await page.goto(`/join/${randomUUID()}`);
  await guide.stop('invited-elsewhere');
}

export async function shareFolder(guide: Guide) {
  const { page } = guide;
  await guide.press('home.host');
  await offerFolder(page, 'Minutes.pdf', await samplePdf());
  await guide.press('library.folder.choose');
  const library = new LibraryPage(page);
  await expect(library.rows).toContainText(guide.say('library.states.ready'));
  await guide.sheet('from-a-computer', 'library.steps.title');
  await guide.sheet('delete-file', guide.button('library.deleteNamed', { name: 'Minutes.pdf' }));
  await page.evaluate(`{
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([], 'Plan.pdf'));
    dispatchEvent(new DragEvent('dragover', { dataTransfer }));
  }`);
  await guide.stop('drop', guide.text('library.dropHere'));
  await page.addInitScript(`FileSystemHandle.prototype.queryPermission = async () => 'denied'`);
  await page.reload();
  await guide.stop('folder-lost', guide.text('library.folder.lost'));
  await page.getByRole('searchbox').fill('budget');
  await guide.stop('no-match', guide.text('library.noMatch'));

  await guide.press('common.back');
  await page.reload();
  await expect(guide.button('home.host')).toBeVisible();
  await breakMethod(page, 'IDBDatabase', 'transaction');
  await guide.press('home.host');
  await guide.stop('library-failed', guide.text('library.failed'));
  await page.addInitScript('FontFace = undefined');
  await page.reload();
  await guide.stop('launch-failed', guide.text('ending.crash.hint'));
}
