import { randomUUID } from 'node:crypto';
import { WHITEBOARD_ID } from '@paperless/shared';
import { expect, test } from '../fixtures';
import { hostPlan } from '../fixtures/meetings';
import { JoinPage, joinFromList } from '../pages/JoinPage';
import { RoomPage } from '../pages/RoomPage';

test("the screen's link shows the presenter's view and results on a wall, takes a seat, never votes and is erased", async ({
  openDevice,
  server,
}) => {
  const host = await hostPlan(server, { password: 'sesame' });
  const materialId = host.snapshot.meeting.materials[0]!.id;
  const member = new RoomPage(await openDevice());
  await joinFromList(member.page, { password: 'sesame' });
  await member.press('Invite', 'Screen');
  await expect(member.sheet).toContainText('It takes one seat, and never votes.');
  const path = new URL(await member.page.getByTestId('invite-link').innerText()).pathname;

  const page = await openDevice({ path, viewport: { width: 1920, height: 1080 } });
  await new JoinPage(page).enterPassword('sesame');
  const wall = new RoomPage(page);
  await expect(wall.viewer.picture(1)).toBeVisible();
  await expect(page.getByText('takes one of the meeting’s 5 seats')).toBeVisible();
  const { attendees } = await host.connect();
  expect(attendees.at(-1)).toMatchObject({ displayName: 'Screen', screen: true, voting: false });

  await test.step('it follows whatever is done to it, also after a reload', async () => {
    await page.reload();
    await expect(wall.viewer.picture(1)).toBeVisible();
    await page.keyboard.press('End');
    await page.mouse.dblclick(900, 400);
    host.show({ page: 4, split: true, rightMaterialId: WHITEBOARD_ID, rightPage: 1 });
    await expect(wall.viewer.picture(4)).toBeVisible();
    await expect(wall.right.sheet).toBeVisible();
    const rect = { x: 0.1, y: 0.1, w: 0.5, h: 0.2 };
    const highlight = { id: randomUUID(), materialId, page: 4, rect };
    await host.perform({ type: 'highlight', highlight });
    await expect(page.getByTestId('highlight')).toBeVisible();
    await expect(page.getByRole('button')).toHaveText(['Leave', 'Show the join code']);
  });

  await test.step('the join code is an ordinary invitation', async () => {
    await wall.press('Show the join code');
    await expect(page.getByRole('img', { name: 'QR code' }).locator('svg')).toBeVisible();
    await expect(page.getByTestId('invite-link')).toHaveText(new RegExp(`${host.meetingId}$`));
    await wall.press('Hide the join code');
  });

  await test.step('a result stays until the presenter moves on, and does not count the screen', async () => {
    const voteId = randomUUID();
    await host.perform({ type: 'voteOpen', voteId, subject: 'Adopt the plan' });
    await expect(page.getByText('Adopt the plan')).toBeVisible();
    await host.perform({ type: 'ballot', voteId, choice: 'for' });
    await host.perform({ type: 'voteClose', voteId });
    await expect(page.getByTestId(/^tally-/)).toHaveText(['1', '0', '0', '1']);
    host.show({ page: 5, seq: 1 });
    await expect(page.getByTestId('tally-for')).toBeHidden();
  });

  await test.step('a browser that has a seat is told to use a private window', async () => {
    await member.page.goto(path);
    await expect(member.page.getByTestId('toast')).toContainText('private window');
  });

  await expect(page.getByTestId('screen-options')).toHaveCSS('opacity', '0');
  const pixelsLeft = await wall.viewer.watchCanvases();
  await host.command({ type: 'end' });
  await expect(page.getByText('Meeting ended')).toBeVisible();
  await expect.poll(pixelsLeft).toBe(0);
});
