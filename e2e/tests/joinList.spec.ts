import { hostMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { hostPlan } from '../fixtures/meetings';
import { joinFromList, JoinPage } from '../pages/JoinPage';
import { press } from '../pages/controls';

test('the Join list keeps itself current, and keeps its last state while the server is away', async ({
  server,
  openDevice,
  openProxy,
}) => {
  const proxy = await openProxy();
  const page = await openDevice({ via: proxy });
  const list = await JoinPage.open(page);
  await expect(page.getByText('No meetings in progress.')).toBeVisible();
  const host = await hostMeeting(server.url, {
    name: 'Chair',
    title: 'Budget',
    password: 'secret',
  });
  await expect(list.rows).toHaveText('BudgetHosted by ChairPassword1/5');

  proxy.inject({ kind: 'cut' });
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(list.toast).toContainText('Cannot reach the server.');
  await expect(page.getByText('This list may be out of date.')).toBeVisible();
  await expect(list.rows).toHaveCount(1);
  await host.leave();
  proxy.heal();
  await expect(list.rows).toHaveCount(0);
});

test('an invitation made on localhost says so, and notes come back after a reload', async ({
  server,
  openDevice,
}) => {
  const { meetingId } = await hostPlan(server, { password: 'secret' });
  const page = await openDevice({
    localhost: true,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await joinFromList(page, { password: 'secret' });
  await press(page, 'Invite');
  await expect(page.getByText('Other devices cannot use this link')).toBeVisible();
  await press(page, 'Copy link');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(`http://localhost:${server.port}/join/${meetingId}`);
  await press(page, 'Close');

  await press(page, 'Text note');
  await page.getByTestId('text-note').fill('Ask about the roof');
  await press(page, 'Done');
  await press(page, 'Note index');
  await expect(page.getByTestId('note-row')).toContainText('Ask about the roof');
  await page.reload();
  await press(page, 'Note index');
  await expect(page.getByTestId('note-row')).toContainText('Ask about the roof');
});

test('a long list mounts only the rows near those in view', async ({ server, openDevice }) => {
  const MEETINGS = 40;
  for (let count = 0; count < MEETINGS; count++) await hostMeeting(server.url);
  const page = await openDevice();
  const { rows } = await JoinPage.open(page);
  await expect(rows.nth(8)).toBeAttached();

  // FlatList mounts the rest of a list if the end of its window lies in no row's cell.
  const gaps = await page.getByTestId('meeting-list').evaluate((list) => {
    const cells = [...list.children[0].children].map((cell) => cell.getBoundingClientRect());
    return cells.slice(1).map(({ top }, index) => top - cells[index].bottom);
  });
  expect([...new Set(gaps)]).toEqual([0]);
  expect(await rows.count()).toBeLessThan(MEETINGS / 2);
});
