import { expect, test } from '../fixtures';
import { hostPlan, openMeetings } from '../fixtures/meetings';

test('a browser that cannot run the app says what is needed, and takes no seat', async ({
  server,
  openDevice,
}) => {
  const { meetingId } = await hostPlan(server);
  const path = `/join/${meetingId}`;
  const without = (feature: string, locale = 'en-US') =>
    openDevice({ path, locale, prepare: (page) => page.addInitScript(`delete ${feature}`) });

  const old = await without('URL.parse');
  await expect(old.getByRole('heading')).toHaveText('This browser is too old');
  await expect(old.getByRole('main')).toContainText('Safari 18');
  // The app would have taken the invitation out of the address.
  expect(new URL(old.url()).pathname).toBe(path);
  expect(await old.evaluate('typeof __r')).toBe('undefined');

  const lockedDown = await without('window.WebAssembly', 'de-DE');
  await expect(lockedDown.getByRole('main')).toContainText('Blockierungsmodus');
  expect(await openMeetings(server)).toMatchObject([{ attendeeCount: 1 }]);
});

test('a script that does not arrive or does not parse leaves no blank page', async ({
  server,
  page,
}) => {
  await page.route('**/_expo/**/index-*.js', (route) => route.abort());
  await page.goto(server.url);
  await expect(page.getByRole('main')).toContainText('reload this page');

  await page.route('**/_expo/**/index-*.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: 'syntax of the future' }),
  );
  await page.reload();
  await expect(page.getByRole('heading')).toHaveText('This browser is too old');
});
