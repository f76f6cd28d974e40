import { randomUUID } from 'node:crypto';
import type { FaultProxy } from '../../testkit/faultProxy';
import { hostMeeting } from '../../testkit/scriptedDevice';
import { boardPaper } from './boardPaper';
import type { Guide } from './guide';

export async function attendMeeting(guide: Guide, serverUrl: string, proxy: FaultProxy) {
  const { page } = guide;
  await guide.press('home.join');
  await guide.stop('join-empty', guide.text('join.list.empty'));
  const files = [{ name: 'Capital budget.pdf', content: await boardPaper(), pageCount: 12 }];
  const chair = await hostMeeting(serverUrl, {
    title: 'Finance committee',
    password: 'budget',
    files,
  });
  await guide.stop('join-list', page.getByTestId('meeting-row'));
  await page.getByTestId('meeting-row').click();
  const password = page.getByRole('dialog').locator('input');
  await password.fill('guess');
  await password.press('Enter');
  await guide.stop(
    'wrong-password',
    page.getByText(guide.say('join.password.wrong', { triesLeft: 2 })),
  );
  const lift = proxy.inject({ kind: 'cut' }, { method: 'GET', path: /materials/ });
  await password.fill('budget');
  await password.press('Enter');
  await guide.stop('download-failed', guide.button('common.retry'));
  lift();
  await guide.press('common.retry');
  await guide.stop('following', page.locator('canvas[data-quality=sharp]'));

  await guide.press('tools.textNote.title');
  await page.getByRole('textbox').fill('Ask about the bridge.');
  await guide.stop('text-note');
  await guide.dismiss();
  await guide.sheet('note-index', 'tools.noteIndex.title');
  await guide.sheet('ask', 'tools.questions.title');
  await guide.sheet('leave', 'common.leave');
  const voteId = randomUUID();
  await chair.perform({ type: 'voteOpen', voteId, subject: 'Adopt the capital budget' });
  await guide.stop('ballot');
  await guide.dismiss();

  const restore = proxy.inject({ kind: 'cut' });
  await guide.stop('reconnecting', guide.text('join.reconnecting'));
  restore();
  await chair.perform({ type: 'end' });
  await guide.stop('ended', guide.text('ending.title.ended'));
}
