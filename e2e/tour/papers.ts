import { samplePdf } from '../../testkit/samples';
import { pickThrough } from '../pages/LibraryPage';
import type { Guide } from './guide';

/** Replaces the last PDF, and keeps the new version from one attendee. */
export async function correctPaper(guide: Guide) {
  const { page } = guide;
  await guide.press('papers.title');
  await page
    .getByRole('button', { name: guide.say('papers.replace') })
    .nth(1)
    .click();
  const corrected = { name: 'Minutes.pdf', content: await samplePdf({ pages: 4 }) };
  await pickThrough(page.getByTestId('library-import'), [corrected]);
  await guide.stop('same-name', guide.button('library.namesake.keepBoth'));
  await guide.press('library.namesake.replace');
  await guide.stop('choose-paper', page.getByRole('radio', { checked: true }));
  await guide.press('papers.withhold');
  await page.getByRole('checkbox', { name: 'Secretary' }).click();
  await guide.stop('withhold');
  await guide.press('papers.save');
  await guide.press('papers.handOut');
  await guide.stop('papers', guide.text('papers.version', { version: 2 }));
  await guide.dismiss();
}
