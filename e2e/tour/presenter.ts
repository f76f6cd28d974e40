import { randomUUID } from 'node:crypto';
import { TIMINGS } from '@paperless/shared';
import { expect } from '@playwright/test';
import type { FaultProxy } from '../../testkit/faultProxy';
import { joinMeeting } from '../../testkit/scriptedDevice';
import type { TestServer } from '../../testkit/server';
import type { Guide } from './guide';
import { correctPaper } from './papers';

export async function leadMeeting(guide: Guide, server: TestServer, proxy: FaultProxy) {
  const { page } = guide;
  const serverUrl = server.url;
  const painted = page.locator('canvas[data-quality=sharp]');
  await expect(painted.first()).toBeVisible();
  await guide.sheet('hand-over-alone', 'tools.handOver.title');
  await guide.sheet('inbox-empty', page.getByTestId('questions-inbox'));
  await page.getByTestId('questions-inbox').blur();
  const [{ id }] = await (await fetch(`${serverUrl}/meetings?state=open`)).json();
  const treasurer = await joinMeeting(serverUrl, id, { name: 'Treasurer', password: 'budget' });
  await joinMeeting(serverUrl, id, { name: 'Secretary', password: 'budget' });
  await guide.stop('room', page.getByText('3/5'));
  await page.getByText('3/5').click();
  await guide.stop('attendees');
  await guide.button('room.attendees.removeNamed', { name: 'Secretary' }).click();
  await guide.stop('remove-attendee', guide.text('door.remove.message'));
  await guide.press('common.cancel');
  await guide.dismiss();
  await correctPaper(guide);
  await guide.sheet('invite', 'room.invite');
  await guide.press('tools.handOver.title');
  await guide.stop('hand-over');
  await page.getByRole('dialog').getByText('Treasurer').click();
  await guide.stop(
    'hand-over-waiting',
    guide.text('tools.handOver.waiting', { name: 'Treasurer' }),
  );
  await treasurer.perform({ type: 'handOverAnswer', accept: false });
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
  await guide.stop('close-vote', guide.text('tools.vote.closeTitle'));
  await guide.press('tools.vote.close');
  await guide.stop('vote-result', guide.text('tools.vote.result'));
  await guide.dismiss();
  await guide.sheet('agenda', 'tools.agenda.title');

  await guide.press('room.highlight');
  await page.getByTestId('zoom-indicator').click();
  await page.getByTestId('page-indicator').click();
  await guide.press('viewer.go');
  await guide.press('room.highlightPage');
  await guide.stop('highlight-go-to-page', page.getByTestId('highlight'));
  await guide.press('common.cancel');
  await page.getByTestId('zoom-indicator').click();
  await guide.press('tools.pen.title');
  await page.getByRole('tab', { name: guide.say('room.whiteboard') }).click();
  await guide.stop('whiteboard', guide.button('tools.addPage'));
  await guide.press('room.split');
  await guide.press('room.forceSync');
  await guide.stop('split-pen', page.getByTestId('toast'));
  await guide.press('room.split');
  await guide.press('tools.pen.title');
  await page.getByRole('tab', { name: 'Site visit.mp4' }).click();
  await guide.stop('video', page.getByText('0:00 / 0:20'));
  await server.advanceClock(TIMINGS.presenterIdle - TIMINGS.endingWarning + 1_000);
  await guide.stop('presenter-idle', guide.button('room.ending.keepOpen'));
  await page.getByTestId('end-meeting').click();
  await guide.stop('end');
  await page.getByTestId('end-confirm').click();
  await guide.stop('summary', guide.text('ending.receipts.count', { erased: 1, total: 3 }));
  await guide.press('ending.home');
  await guide.stop('past-meetings', page.getByTestId('past-meeting'));
  proxy.inject({ kind: 'cut' });
  await page.getByTestId('past-meeting').click();
  await guide.stop('past-summary-offline', guide.text('ending.receipts.unreachable'));
  await guide.sheet('delete-summary', 'ending.summary.delete');
}
