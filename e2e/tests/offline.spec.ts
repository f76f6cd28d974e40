import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { hostPlan, openMeetings, planPdf } from '../fixtures/meetings';
import { JoinPage } from '../pages/JoinPage';
import { RoomPage } from '../pages/RoomPage';
import { presentFile } from '../pages/ViewerPage';
import { press } from '../pages/controls';

const SOCKET = { path: '/socket' };
const noticeNetwork = (page: Page) => page.evaluate(() => dispatchEvent(new Event('online')));

test('What is cancelled on a dead link never happens, and Leave says what it could not do', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const proxy = await openProxy();
  const page = await openDevice({ via: proxy });
  await presentFile(page, await planPdf());
  const room = new RoomPage(page);
  const [{ id }] = await openMeetings(server);
  const member = await joinMeeting(server.url, id);
  await room.press('Start vote');
  await page.getByLabel('Question to vote on').fill('Adopt?');
  await room.press('Open vote');
  await member.next('voteOpen');
  await expect(room.button('Close vote')).toBeVisible();

  // The stalled socket delivers all that it was given once the stall ends.
  for (const changeOfMind of [
    () => room.press('Close vote', 'Close vote', 'Keep it open', 'Close'),
    () => room.offerRoleTo('Member').then(() => room.press('Close')),
    () => room.press('Attendees 2/5', 'Remove Member', 'Remove', 'Cancel', 'Close'),
    () => room.end().then(() => room.press('Cancel')),
  ]) {
    const resume = proxy.inject({ kind: 'stall' }, SOCKET);
    await changeOfMind();
    resume();
    await room.press('Force sync');
    await member.next('forceSync');
  }
  expect(await member.connect()).toMatchObject({ offer: null, votes: [{ state: 'open' }] });

  // Nor does one that was never cancelled wait for the next connection.
  const revive = proxy.inject({ kind: 'blackHole' }, SOCKET);
  await room.end();
  await noticeNetwork(page);
  await expect(page.getByTestId('toast').getByText('This needs a connection.')).toBeVisible();
  await expect(page.getByTestId('end-confirm')).toBeDisabled();
  revive();
  await noticeNetwork(page);
  await expect(page.getByTestId('end-confirm')).toBeEnabled();

  proxy.inject({ kind: 'cut' });
  await room.press('Leave', 'Leave and end');
  await expect(page.getByRole('heading', { name: 'You left the meeting' })).toBeVisible();
  await expect(page.getByText('the meeting goes on for the others')).toBeVisible();
  expect(await openMeetings(server)).toHaveLength(1);
  proxy.heal();
  await noticeNetwork(page);
  await expect(page.getByRole('heading', { name: 'Meeting ended' })).toBeVisible();
  expect(await openMeetings(server)).toEqual([]);
});

test('Offline, every dialog closes, the header is true, and a question arrives once', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const chair = await hostPlan(server);
  const proxy = await openProxy();
  const page = await openDevice({ via: proxy });
  const room = await RoomPage.enter(page);
  const { attendees } = await chair.next('presence', (news) => news.attendees[0]?.online);
  await chair.perform({ type: 'handOver', toDeviceId: attendees[0].deviceId });
  await expect(room.sheet).toBeVisible();
  const revive = proxy.inject({ kind: 'blackHole' }, SOCKET);
  await room.press('Decline', 'Questions');
  const field = page.getByLabel('Your question to the presenter');
  await field.fill('Why?');
  await room.press('Send');
  await expect(field).toBeEmpty();
  await expect(page.getByTestId('unsent-question')).toContainText('Not sent yet');
  await noticeNetwork(page);
  await room.press('Close');
  await expect(room.badge).toHaveText('Offline');
  await expect(page.getByTestId('attendee-count')).toHaveText('–/5');
  await room.press('Leave');
  await expect(room.sheet).toContainText('your seat stays taken');
  await room.press('Cancel');

  await chair.perform({ type: 'handOverWithdraw' });
  await chair.perform({ type: 'voteOpen', voteId: randomUUID(), subject: 'Adopt?' });
  revive();
  await noticeNetwork(page);
  await chair.next('question');
  await expect(room.sheet).toContainText('Adopt?');
  proxy.inject({ kind: 'cut', afterBytes: 0 }, { ...SOCKET, times: 1 });
  await room.press('Close');
  await expect(room.badge).toHaveText('Synced');
  expect((await chair.connect()).questions).toMatchObject([{ text: 'Why?' }]);

  await chair.disconnect();
  await expect(
    page.getByText('The presenter, Chair, has lost the connection.').first(),
  ).toBeVisible();
});

test("A reload keeps a Free reader's page, and the strokes that were drawn offline", async ({
  openDevice,
  openProxy,
  server,
}) => {
  const chair = await hostPlan(server);
  const proxy = await openProxy();
  const page = await openDevice({ via: proxy });
  const room = await RoomPage.enter(page);
  const indicator = page.getByTestId('page-indicator');
  const revive = proxy.inject({ kind: 'blackHole' }, SOCKET);
  await room.openTab('Whiteboard');
  await room.draw(0.3);
  await room.draw(0.6);
  await room.expectStrokes(2);
  await room.openTab('Plan.pdf');
  await page.getByTestId('page-next').click();
  await expect(indicator).toHaveText('2 / 14');
  chair.show({ page: 9 });
  revive();

  await page.reload();
  await expect(indicator).toHaveText('2 / 14');
  await expect(room.badge).toContainText('Free');
  await chair.next('stroke');
  await chair.next('stroke');

  await page.goto('about:blank');
  await chair.perform({ type: 'forceSync' });
  await page.goto('/');
  await expect(indicator).toHaveText('9 / 14');
  expect((await chair.connect()).whiteboard[0].strokes).toHaveLength(2);
});

test('A script that failed to load is fetched again by Retry, and no PDF is blamed', async ({
  openDevice,
  server,
}) => {
  await hostPlan(server);
  const page = await openDevice({ name: 'Ada' });
  const block = (pattern: string) => page.context().route(pattern, (route) => route.abort());
  const retryWith = async (pattern: string, label = 'Retry') => {
    await page.context().unroute(pattern);
    await press(page, label);
  };
  const scripts = ['paperScreens-*.js', 'pdf-*.js', 'pdf.worker.*', 'pdf.renderer.*'];
  const [screens, engine, worker] = scripts.map((name) => `**/${name}`);
  for (const name of scripts) await block(`**/${name}`);
  await page.reload();
  await (await JoinPage.open(page)).rows.click();
  await expect(page.getByText('This screen could not be shown')).toBeVisible();
  await retryWith(screens, 'Back to the meeting');
  const missing = page.getByText('The PDF viewer could not be loaded.');
  await expect(missing).toBeVisible();
  const asked = page.context().waitForEvent('requestfailed', (r) => r.url().includes('pdf.worker'));
  await retryWith(engine);
  await asked;
  await expect(missing).toBeVisible();
  await retryWith(worker);
  await expect(page.locator('canvas[data-page="1"]')).toBeVisible();
});
