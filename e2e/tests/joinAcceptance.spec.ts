import { joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { hostPlan } from '../fixtures/meetings';
import { JoinPage } from '../pages/JoinPage';

test('Acceptance 5: three wrong passwords lock joining for 60 s', async ({
  openDevice,
  server,
}) => {
  await hostPlan(server, { password: 'open sesame' });
  const page = await openDevice();
  const list = await JoinPage.open(page);
  await list.rows.click();
  for (const triesLeft of [2, 1]) {
    await expect(list.password).toBeFocused();
    await page.keyboard.type('wrong');
    await page.keyboard.press('Enter');
    await expect(page.getByText(`Wrong password. Tries left: ${triesLeft}.`)).toBeVisible();
  }
  await list.enterPassword('wrong');
  const join = page.getByRole('button', { name: 'Join', exact: true });
  await expect(page.getByText(/locked for (60|5\d) s/)).toBeVisible();
  await expect(join).toBeDisabled();

  await server.advanceClock(40_000);
  await page.reload();
  await list.rows.click();
  await expect(page.getByText(/locked for (20|1\d) s/)).toBeVisible();
  await expect(join).toBeDisabled();

  await server.advanceClock(20_000);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await list.rows.click();
  await list.enterPassword('open sesame');
  await expect(page.getByTestId('pane-left')).toBeVisible();
});

test('Acceptance 6: a sixth device is refused as full', async ({ openDevice, server }) => {
  const { meetingId } = await hostPlan(server);
  const members = await Promise.all([1, 2, 3, 4].map(() => joinMeeting(server.url, meetingId)));
  const page = await openDevice();
  const list = await JoinPage.open(page);
  await expect(list.rows).toContainText('Full5/5');
  await list.rows.click();
  await expect(page.getByText('Meeting is full (5 devices).', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();

  await members[0].leave();
  await expect(list.rows).toContainText('4/5');
  await list.rows.click();
  await expect(page.getByTestId('pane-left')).toBeVisible();
});
