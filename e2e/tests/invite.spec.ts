import { expect, test } from '../fixtures';
import { openMeetings, planPdf } from '../fixtures/meetings';
import { press } from '../pages/controls';
import { reviewMeeting } from '../pages/LibraryPage';

test.use({ serverOptions: { env: { PUBLIC_URL: 'http://192.168.1.5:8080' } } });

test('a host on localhost invites with the reachable address, on Ready and in the room', async ({
  server,
  openDevice,
}) => {
  const page = await openDevice({ localhost: true });
  const link = page.getByTestId('invite-link');
  const confirm = await reviewMeeting(page, { files: [await planPdf()], password: 'secret' });
  await confirm.start();
  await press(page, 'Invite');
  const early = await link.textContent();
  await expect(page.getByText('The link does not hold the password.')).toBeVisible();
  await expect(page.getByText('Other devices cannot use this link')).toBeHidden();
  await press(page, 'Close');
  await confirm.begin();

  const [{ id }] = await openMeetings(server);
  expect(early).toBe(`http://192.168.1.5:8080/join/${id}`);
  await press(page, 'Invite');
  await expect(link).toHaveText(early!);
  await press(page, 'Show the link for the app');
  await expect(link).toContainText(`server=${encodeURIComponent('http://192.168.1.5:8080')}`);
});
