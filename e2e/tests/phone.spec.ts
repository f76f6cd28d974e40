import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../fixtures';
import { hostPlan } from '../fixtures/meetings';
import { FindPage } from '../pages/FindPage';
import { JoinPage } from '../pages/JoinPage';
import { RoomPage } from '../pages/RoomPage';
import { clippedText } from '../tour/largeText';

/** What is left of a phone's screen beside its browser's bars. */
const UPRIGHT = { width: 390, height: 664 };
const ON_ITS_SIDE = { width: 844, height: 340 };

async function expectToFit(page: Page) {
  await expect.poll(() => clippedText(page)).toEqual([]);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    page.viewportSize()!.width,
  );
}

test('a guest joins by the code on a phone, and the page gets its width, upright and on its side', async ({
  openDevice,
  server,
}) => {
  const host = await hostPlan(server, { password: 'sesame' });
  const path = `/join/${host.meetingId}`;
  const page = await openDevice({ path, viewport: UPRIGHT, isMobile: true, hasTouch: true });
  await page.getByTestId('invited-name').fill('Ms Okafor');
  await expectToFit(page);
  await page.keyboard.press('Enter');
  await new JoinPage(page).password.waitFor();
  await expectToFit(page);
  await new JoinPage(page).enterPassword('sesame');
  const room = new RoomPage(page);
  const { viewer } = room;
  await viewer.expectPage(1);

  for (const [size, leastWidth, leastHeight] of [
    [UPRIGHT, 0.95, 0.6],
    [ON_ITS_SIDE, 0.85, 0.6],
  ] as const) {
    await page.setViewportSize(size);
    await expect
      .poll(async () => (await viewer.paneBox()).width / size.width)
      .toBeGreaterThan(leastWidth);
    await viewer.control('page-next').tap();
    await expect(room.badge).toContainText('Free');
    expect((await viewer.paneBox()).height / size.height).toBeGreaterThan(leastHeight);
    for (const control of [room.badge, room.button('Fit width'), viewer.control('page-next')])
      await expect(control).toBeInViewport({ ratio: 1 });
    await expectToFit(page);
    await room.badge.tap();

    const voteId = randomUUID();
    await host.perform({ type: 'voteOpen', voteId, subject: 'Adopt the plan' });
    await room.vote('For');
    await expectToFit(page);
    await host.perform({ type: 'voteClose', voteId });
    await room.expectTally([1, 0, 0, 1]);
    await room.press('Close');

    await new FindPage(page).open('Pages');
    await expectToFit(page);
    await room.press('Close');
  }

  await page.setViewportSize(UPRIGHT);
  await room.press('More');
  for (const tool of await page.getByRole('toolbar').getByRole('button').all())
    await expect(tool).toBeInViewport({ ratio: 0.99 });
  await room.writeNote('Ask about the roof');
  await viewer.control('zoom-indicator').tap();
  await viewer.control('zoom-in').tap();
  await expect(viewer.control('zoom-indicator')).toHaveText('150%');
});
