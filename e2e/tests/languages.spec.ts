import { hostMeeting, joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { wordsOf } from '../tour/guide';

test('German and Japanese follow the device, refusals included', async ({ openDevice, server }) => {
  const { meetingId } = await hostMeeting(server.url);
  for (let seat = 2; seat <= 5; seat += 1) await joinMeeting(server.url, meetingId);

  for (const [locale, full] of [
    ['de-DE', /voll.*5/],
    ['ja-JP', /満.*5/],
  ] as const) {
    const page = await openDevice({ locale });
    await page.getByRole('button', { name: wordsOf(locale)('home.join') }).click();
    await expect(page.locator('html')).toHaveAttribute('lang', locale);
    await page.getByTestId('meeting-row').click();
    await expect(page.getByTestId('door-state')).toContainText(full);
  }
});
