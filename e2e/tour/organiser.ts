import type { FaultProxy } from '../../testkit/faultProxy';
import { sampleMp4, samplePdf } from '../../testkit/samples';
import { LibraryPage } from '../pages/LibraryPage';
import { RegisterPage } from '../pages/RegisterPage';
import { boardPaper } from './boardPaper';
import type { Guide } from './guide';

export const HOSTING_KEY = 'key of the clerks';

export async function prepareMeeting(guide: Guide, proxy: FaultProxy) {
  const { page } = guide;
  await guide.stop('home', guide.button('home.host'));
  await guide.press('home.host');
  await guide.stop('library-empty', page.getByTestId('library-import'));
  const fit = [
    { name: 'Capital budget.pdf', content: await boardPaper() },
    { name: 'Minutes.pdf', content: await samplePdf() },
    { name: 'Site visit.mp4', content: sampleMp4() },
  ];
  const library = new LibraryPage(page);
  await library.import([
    { name: 'Notes.docx', content: Buffer.from('PK') },
    { name: 'Audit.pdf', content: Buffer.from('not a PDF') },
    { name: 'Annual report with all appendices.pdf', content: await samplePdf({ bytes: 1.3e6 }) },
    ...fit,
  ]);
  await guide.stop('library', library.rows);
  await page.getByText('Capital budget.pdf').click();
  await guide.stop('preview', page.locator('canvas[data-quality=sharp]'));
  await guide.press('common.back');
  await page.getByText('Site visit.mp4').click();
  await guide.stop('preview-video', page.getByText('0:00 / 0:20'));
  await guide.press('common.back');

  await guide.press('host.register');
  await guide.press('host.review');
  await guide.stop('register-errors', guide.text('host.problems.titleMissing'));
  const form = new RegisterPage(page);
  const agenda = ['Approve the minutes', 'Adopt the capital budget'];
  await form.fill({ title: 'Finance committee', agenda, materials: fit.map(({ name }) => name) });
  await page.getByRole('radio').last().click();
  await form.password.fill('budget');
  await guide.stop('register', form.chosen);
  await guide.press('clerk.links.title');
  await page.getByRole('dialog').getByText(agenda[1]!).click();
  await page.getByRole('radio', { name: 'Capital budget.pdf' }).click();
  await guide.stop('agenda-link');
  await guide.press('clerk.links.set');
  await guide.dismiss();
  await guide.press('clerk.prepared.save');
  await guide.stop('prepared', page.getByTestId('prepared-meeting'));
  await page.getByTestId('prepared-meeting').click();
  await form.password.fill('budget');
  await guide.press('host.review');
  await guide.press('host.start');
  const key = page.getByRole('dialog').locator('input');
  await key.fill('guess');
  await key.press('Enter');
  await guide.stop('hosting-key', guide.text('host.key.refused'));
  const resume = proxy.inject({ kind: 'stall' }, { method: 'PUT' });
  await key.fill(HOSTING_KEY);
  await key.press('Enter');
  await guide.stop('uploading', page.getByRole('progressbar'));
  await guide.press('common.cancel');
  resume();
  const lift = proxy.inject({ kind: 'cut' }, { method: 'PUT' });
  await guide.press('host.start');
  await guide.stop('confirm-failed', page.getByRole('alert').filter({ hasText: /\S/ }));
  lift();
  await guide.press('host.start');
  await guide.stop('ready', guide.button('host.ready.begin'));
  await guide.press('host.ready.begin');
}
