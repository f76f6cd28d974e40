import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { FaultProxy } from '../../testkit/faultProxy';
import { sampleMp4, samplePdf } from '../../testkit/samples';
import { joinMeeting } from '../../testkit/scriptedDevice';
import { LibraryPage } from '../pages/LibraryPage';
import { RegisterPage } from '../pages/RegisterPage';
import { boardPaper } from './boardPaper';
import type { Guide } from './guide';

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

  await guide.press('host.register');
  await guide.press('host.review');
  await guide.stop('register-errors', guide.text('host.problems.titleMissing'));
  const form = new RegisterPage(page);
  const agenda = ['Approve the minutes', 'Adopt the capital budget'];
  await form.fill({ title: 'Finance committee', agenda, materials: fit.map(({ name }) => name) });
  await guide.stop('register', form.chosen);
  await guide.press('host.review');
  const lift = proxy.inject({ kind: 'cut' }, { method: 'PUT' });
  await guide.press('host.start');
  await guide.stop('confirm-failed', page.getByRole('alert').filter({ hasText: /\S/ }));
  lift();
  await guide.press('host.start');
  await guide.stop('ready', guide.button('host.ready.begin'));
  await guide.press('host.ready.begin');
}

export async function leadMeeting(guide: Guide, serverUrl: string) {
  const { page } = guide;
  const painted = page.locator('canvas[data-quality=sharp]');
  await expect(painted.first()).toBeVisible();
  const [{ id }] = await (await fetch(`${serverUrl}/meetings?state=open`)).json();
  const treasurer = await joinMeeting(serverUrl, id, { name: 'Treasurer' });
  await joinMeeting(serverUrl, id, { name: 'Secretary' });
  await guide.stop('room', page.getByText('3/5'));
  await guide.sheet('attendees', page.getByText('3/5'));
  await guide.sheet('invite', 'room.invite');
  await guide.sheet('hand-over', 'tools.handOver.title');
  const text = 'Does the figure for roads include the bridge?';
  await treasurer.perform({ type: 'question', questionId: randomUUID(), text });
  await guide.sheet('inbox', page.getByTestId('questions-inbox'));

  await guide.press('tools.vote.start');
  await page.getByRole('dialog').getByText('Adopt the capital budget').click();
  await guide.stop('start-vote');
  await guide.press('tools.vote.open');
  const { vote } = await treasurer.next('voteOpen');
  await treasurer.perform({ type: 'ballot', voteId: vote.id, choice: 'for' });
  await guide.stop('tally', guide.button('tools.vote.close'));
  await guide.press('tools.vote.close');
  await guide.stop('vote-result', guide.text('tools.vote.result'));
  await guide.dismiss();
  await guide.sheet('agenda', 'tools.agenda.title');

  await guide.press('room.split');
  await guide.press('tools.pen.title');
  await guide.stop('split-pen', page.getByTestId('pane-right'));
  await guide.press('room.split');
  await page.getByRole('tab', { name: guide.say('room.whiteboard') }).click();
  await guide.stop('whiteboard', guide.button('tools.addPage'));
  await page.getByRole('tab', { name: 'Site visit.mp4' }).click();
  await guide.stop('video', page.getByTestId('video-play'));
  await page.getByTestId('end-meeting').click();
  await guide.stop('end');
  await page.getByTestId('end-confirm').click();
  await guide.stop(
    'summary',
    page.getByText(guide.say('ending.receipts.count', { erased: 1, total: 3 })),
  );
}
