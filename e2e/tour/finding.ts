import { randomUUID } from 'node:crypto';
import { linkedPdf } from '../../testkit/linkedPdf';
import type { ScriptedDevice } from '../../testkit/scriptedDevice';
import type { Guide } from './guide';

export async function findInPapers(guide: Guide, chair: ScriptedDevice) {
  const { page } = guide;
  const openTab = (name: string) => page.getByRole('tab', { name, exact: true }).click();
  await chair.handOut({ name: 'Pack.pdf', content: await linkedPdf(), pageCount: 8 });
  await page.getByRole('tab', { name: 'Pack.pdf' }).click();
  await guide.press('find.title');
  await guide.stop('find-pages', page.getByTestId('page-thumbnail').locator('canvas'));
  await openTab(guide.say('find.tabs.contents'));
  await guide.stop('find-contents', page.getByTestId('outline-row'));
  await openTab(guide.say('find.tabs.search'));
  await page.getByTestId('search-field').fill('the budget');
  await guide.stop('find-search', page.getByTestId('search-result'));
  await page.getByTestId('search-result').first().click();
  await guide.stop('found', page.getByTestId('page-comment'));
  await page.getByTestId('sync-badge').click();
}

export async function showOnWall(guide: Guide, chair: ScriptedDevice) {
  const { page } = guide;
  await page.goto(`/join/${chair.meetingId}/screen`);
  await guide.press('join.screen.showCode');
  await guide.stop('screen', page.getByTestId('invite-link'));
  const voteId = randomUUID();
  await chair.perform({ type: 'voteOpen', voteId, subject: 'Adopt the capital budget' });
  await chair.perform({ type: 'ballot', voteId, choice: 'for' });
  await chair.perform({ type: 'voteClose', voteId });
  await guide.stop('screen-result', page.getByTestId('tally-for'));
}
