import { TIMINGS } from '@paperless/shared';
import { sampleMp4, samplePdf } from '../../testkit/samples';
import { expect, test } from '../fixtures';
import { openMeetings } from '../fixtures/meetings';
import { reviewMeeting } from '../pages/LibraryPage';
import { RegisterPage } from '../pages/RegisterPage';

const sampleFiles = async () => [
  { name: 'Site.mp4', content: sampleMp4() },
  { name: 'Plan.pdf', content: await samplePdf() },
];

test('Acceptance 4: a meeting that has begun is in the Join list', async ({ openDevice }) => {
  const host = await openDevice();
  const confirm = await reviewMeeting(host, { title: 'Budget', files: await sampleFiles() });
  await host.goBack();
  await host.getByTestId('register-name').fill('Kim Park');
  await new RegisterPage(host).review();
  await confirm.start();
  await confirm.begin();
  const guest = await openDevice();
  await guest.getByRole('button', { name: 'Join a meeting' }).click();
  await expect(guest.getByTestId('meeting-row')).toContainText(/Budget.*Kim Park/);
  await expect(guest.getByTestId('meeting-row')).toContainText('1/5');
});

test('Back, a failed upload and Cancel all keep the meeting as it was entered', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const proxy = await openProxy();
  const page = await openDevice({ via: proxy });
  const listed = () => openMeetings(server);
  const confirm = await reviewMeeting(page, {
    title: ' Budget ',
    agenda: ['One ', '', 'Two'],
    password: 'open sesame',
    files: await sampleFiles(),
  });
  await expect(page.getByRole('listitem')).toHaveText(['1. One', '2. Two']);
  await confirm.back();
  await new RegisterPage(page).review();
  await expect(confirm.materials).toHaveText([/^Site.mp4/, /^Plan.pdf/]);

  const lift = proxy.inject({ kind: 'cut' }, { method: 'PUT' });
  await confirm.start();
  await expect(page.getByRole('alert').filter({ hasText: /\w/ })).toBeVisible();
  lift();
  await confirm.start();
  await confirm.readyDialog.getByRole('button', { name: 'Cancel' }).click();
  expect(await listed()).toEqual([]);

  await confirm.start();
  await confirm.begin();
  expect(await listed()).toMatchObject([{ title: 'Budget', locked: true }]);
});

test('A second tab leaves the draft alone, and Begin opens it even after an idle hour', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  const confirm = await reviewMeeting(page, { title: 'Budget', files: await sampleFiles() });
  await confirm.start();
  await expect(confirm.readyDialog).toBeVisible();
  const storedUnder = async (prefix: string) =>
    (await page.evaluate(() => Object.keys(localStorage))).filter((key) => key.startsWith(prefix));
  const draft = await storedUnder('seat.');

  // A request that no tab uses is cleared away, which shows that the launch has judged both.
  await page.evaluate(([key]) => {
    const stored = JSON.parse(localStorage[key]);
    Object.assign(stored.value, { id: 'abandoned', hosts: false });
    localStorage['seat.abandoned'] = JSON.stringify(stored);
  }, draft);
  const second = await page.context().newPage();
  await second.goto('/');
  await expect.poll(() => storedUnder('seat.')).toEqual(draft);
  await second.close();

  await server.advanceClock(TIMINGS.draftIdle + 1_000);
  await confirm.begin();
  await expect(page.getByTestId('pane-left')).toBeVisible();
  expect(await openMeetings(server)).toMatchObject([{ title: 'Budget', attendeeCount: 1 }]);
  expect(await storedUnder('summaryKey.')).toHaveLength(1);
});
