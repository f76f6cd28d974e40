import { samplePdf } from '../../testkit/samples';
import { hostMeeting, joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { hostPlan, openMeetings } from '../fixtures/meetings';
import { JoinPage } from '../pages/JoinPage';
import { press } from '../pages/controls';

const pdfs = (...names: string[]) =>
  Promise.all(names.map(async (name) => ({ name, content: await samplePdf({ text: name }) })));

test('a bad download is retried three times, and finished files are kept', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const files = await pdfs('Good.pdf', 'Cut.pdf', 'Portal.pdf', 'Corrupt.pdf', 'Stalled.pdf');
  const host = await hostMeeting(server.url, { files });
  const paths = host.snapshot.meeting.materials.map(({ id }) => ({ path: id }));
  const proxy = await openProxy();
  proxy.inject({ kind: 'cut', afterBytes: 100 }, paths[1]);
  proxy.inject({ kind: 'portal' }, paths[2]);
  proxy.inject({ kind: 'corrupt' }, paths[3]);
  proxy.inject({ kind: 'stall', afterBytes: 100 }, { ...paths[4], times: 1 });
  const page = await openDevice({ via: proxy });
  await (await JoinPage.open(page)).rows.click();

  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(retry).toBeVisible({ timeout: 20_000 });
  await expect(page.getByRole('button', { name: 'Leave' })).toBeVisible();
  await expect(page.getByTestId('download-row')).toContainText([
    'Ready',
    'Failed',
    'Failed',
    'Failed',
    'Ready',
  ]);
  expect(paths.map(proxy.count)).toEqual([1, 4, 4, 4, 2]);

  proxy.heal();
  await retry.click();
  await expect(page.getByTestId('pane-left')).toBeVisible();
  expect(paths.map(proxy.count)).toEqual([1, 5, 5, 5, 2]);
});

test('a lost answer costs no second seat, and Cancel frees the seat', async ({
  openDevice,
  openProxy,
  server,
}) => {
  await hostMeeting(server.url, { files: await pdfs('Plan.pdf') });
  const listed = () => openMeetings(server);
  const proxy = await openProxy();
  const lift = proxy.inject({ kind: 'loseAnswer' }, { method: 'POST', path: '/join' });
  proxy.inject({ kind: 'stall' }, { path: '/materials/' });
  const page = await openDevice({ via: proxy });
  const list = await JoinPage.open(page);
  await list.rows.click();
  await expect(list.toast).toContainText('Cannot reach the server');
  await expect(list.rows).toContainText('Your seat2/5');

  lift();
  await list.rows.click();
  await expect(page.getByTestId('download-row')).toBeVisible();
  expect(await listed()).toMatchObject([{ attendeeCount: 2 }]);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect.poll(listed).toMatchObject([{ attendeeCount: 1 }]);
});

test('a tap on a stale row says whether the meeting ended or filled', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const ending = await hostMeeting(server.url, { title: 'Audit' });
  const filling = await hostMeeting(server.url, { title: 'Budget' });
  const proxy = await openProxy();
  const page = await openDevice({ via: proxy });
  const list = await JoinPage.open(page);
  await expect(list.rows).toHaveCount(2);
  proxy.inject({ kind: 'cut' }, { path: 'state=open' });
  await expect(page.getByText('This list may be out of date.')).toBeVisible();
  await ending.perform({ type: 'end' });
  await Promise.all([1, 2, 3, 4].map(() => joinMeeting(server.url, filling.meetingId)));

  await list.rows.filter({ hasText: 'Audit' }).click();
  await expect(list.toast.getByText('This meeting has ended.')).toBeVisible();
  await list.rows.filter({ hasText: 'Budget' }).click();
  await expect(list.door).toHaveText('Meeting is full (5 devices).');
  await press(page, 'Cancel');
  proxy.heal();
  await expect(list.rows).toHaveText([/Budget.*5\/5/]);
  await filling.perform({ type: 'end' });
  await expect(page.getByText('No meetings in progress.')).toBeVisible();
});

test('Cancel takes back a password that is on its way, be it wrong or right', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const host = await hostPlan(server, { password: 'open sesame' });
  const proxy = await openProxy();
  const page = await openDevice({ via: proxy });
  const list = await JoinPage.open(page);
  for (const password of ['wrong', 'open sesame']) {
    await list.rows.click();
    await expect(list.password).toBeVisible();
    const answer = proxy.inject({ kind: 'stall' }, { method: 'POST', path: '/join' });
    await list.enterPassword(password);
    if (password !== 'wrong') await host.next('presence');
    await press(page, 'Cancel');
    await expect(list.rows).toHaveAttribute('aria-busy', 'true');
    answer();
    await expect(list.rows).toHaveAttribute('aria-busy', 'false');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect.poll(() => openMeetings(server)).toMatchObject([{ attendeeCount: 1 }]);
  await expect(list.toast).toHaveCount(0);
});

test('Back takes back a join whose answer is on its way', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const host = await hostPlan(server);
  const proxy = await openProxy();
  const answer = proxy.inject({ kind: 'stall' }, { method: 'POST', path: '/join' });
  const page = await openDevice({ via: proxy });
  await (await JoinPage.open(page)).rows.click();
  await host.next('presence');
  await press(page, 'Back');
  answer();
  await expect.poll(() => openMeetings(server)).toMatchObject([{ attendeeCount: 1 }]);
  await expect(page.getByRole('button', { name: 'Join a meeting' })).toBeVisible();
  expect(proxy.count({ path: '/materials/' })).toBe(0);
});
