import { TIMINGS } from '@paperless/shared';
import { joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { hostPlan, openMeetings, planPdf } from '../fixtures/meetings';
import { RoomPage } from '../pages/RoomPage';
import { presentFile } from '../pages/ViewerPage';

async function twoDevices(openDevice) {
  const [first, second] = await Promise.all([openDevice({ name: 'A' }), openDevice({ name: 'B' })]);
  await presentFile(first, await planPdf());
  return [new RoomPage(first), await RoomPage.enter(second)] as const;
}

test('Acceptance 7: a synced participant shows page 4 at 2×', async ({ openDevice }) => {
  const [a, b] = await twoDevices(openDevice);
  await a.viewer.goTo(4);
  await a.viewer.pinch(await a.viewer.at(0.5, 0.5), 2);
  await b.viewer.expectPage(4);
  await expect(b.viewer.control('zoom-indicator')).toHaveText('200%');
  await expect(b.badge).toHaveText('Synced');
});

test('Acceptance 8: a Free participant stays on page 9 until Force sync', async ({
  openDevice,
}) => {
  const [a, b] = await twoDevices(openDevice);
  await b.badge.click();
  await expect(b.badge).toContainText('Free');
  await b.viewer.goTo(9);
  await a.viewer.goTo(3);

  // The prompt comes by the same socket, after the page turn.
  await a.press('Highlight', 'Highlight page');
  await expect(b.page.getByText('The presenter is pointing at Plan.pdf, page 3.')).toBeVisible();
  await b.viewer.expectPage(9);

  await a.press('Force sync');
  await b.viewer.expectPage(3);
  await expect(b.badge).toHaveText('Synced');
});

test('Force sync works though the presenter has not moved, also on a device that was offline', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const host = await hostPlan(server);
  const proxy = await openProxy();
  const room = await RoomPage.enter(await openDevice({ via: proxy }));
  await room.viewer.goTo(9);
  await expect(room.badge).toContainText('Free');
  await host.perform({ type: 'forceSync' });
  await room.viewer.expectPage(1);

  proxy.inject({ kind: 'cut' });
  await expect(room.reconnecting).toBeVisible();
  await room.viewer.goTo(9);
  await room.viewer.expectPage(9);
  await host.perform({ type: 'forceSync' });
  proxy.heal();
  await room.viewer.expectPage(1);
  await expect(room.badge).toHaveText('Synced');
  await expect(room.reconnecting).toBeHidden();
});

test('Acceptance 11: the tools move to B once B accepts, and not when B declines', async ({
  openDevice,
}) => {
  const [a, b] = await twoDevices(openDevice);
  await a.viewer.goTo(6);
  await a.offerRoleTo('B');
  await b.press('Decline');
  await expect(a.page.getByTestId('toast').getByText('B declined.')).toBeVisible();
  await a.expectPresenterTools(true);
  await b.expectPresenterTools(false);

  await a.offerRoleTo('B');
  await b.press('Accept');
  await b.expectPresenterTools(true);
  await a.expectPresenterTools(false);
  await b.viewer.expectPage(6);
  await b.press('Next page');
  await a.viewer.expectPage(7);

  await a.press('Leave');
  await expect(a.sheet).toContainText('End the meeting for everyone?');
});

test('the host reclaims the role after 60 s, and the former presenter moves nothing', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await presentFile(page, await planPdf());
  const room = new RoomPage(page);
  const [{ id }] = await openMeetings(server);
  const guest = await joinMeeting(server.url, id, { name: 'Guest' });
  await room.offerRoleTo('Guest');
  await guest.next('handOver');
  await guest.perform({ type: 'handOverAnswer', accept: true });
  guest.show({ page: 5, seq: 500 });
  await room.viewer.expectPage(5);
  await room.expectPresenterTools(false);

  await guest.disconnect();
  await server.advanceClock(TIMINGS.presenterReclaim + 1_000);
  await room.expectPresenterTools(true);
  const { view } = await guest.connect();
  for (const command of [
    { type: 'viewstate', view: { ...view, page: 12, seq: 501 } },
    { type: 'forceSync' },
    { type: 'voteOpen', voteId: id, subject: 'Late' },
    { type: 'end' },
  ] as const) {
    expect(await guest.command(command)).toMatchObject({ code: 'presenterOnly' });
  }
  await room.viewer.expectPage(5);
  await room.press('Next page');
  await guest.next('viewstate', (frame) => frame.view.page === 6);

  await server.advanceClock(TIMINGS.presenterIdle - TIMINGS.endingWarning + 1_000);
  const warning = page.getByText(/The meeting ends in 4:\d\d/);
  await expect(warning).toBeVisible();
  // The warning makes the pane lower, which is no action of the presenter's.
  await expect(page.getByText(/The meeting ends in 4:5[0-6]/)).toBeVisible();
  await room.press("We're still here");
  await expect(warning).toBeHidden();
});

test('the screen is kept awake while seated, also after the tab was hidden', async ({
  openDevice,
  server,
}) => {
  const host = await hostPlan(server);
  // A headless browser has no screen to keep on, and refuses the lock.
  const page = await openDevice({
    localhost: true,
    prepare: (device) =>
      device.addInitScript(`const locks = (window.locks = new Set());
        navigator.wakeLock.request = async () => {
          const lock = { release: async () => void locks.delete(lock) };
          locks.add(lock);
          return lock;
        };`),
  });
  const expectLocks = (count: number) => expect.poll(() => page.evaluate('locks.size')).toBe(count);
  await expectLocks(0);
  await RoomPage.enter(page);
  await expectLocks(1);
  await page.evaluate(`locks.clear(); document.dispatchEvent(new Event('visibilitychange'))`);
  await expectLocks(1);
  await host.perform({ type: 'end' });
  await expectLocks(0);
});
