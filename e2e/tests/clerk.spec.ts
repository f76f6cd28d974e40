import { readFile } from 'node:fs/promises';
import { TIMINGS } from '@paperless/shared';
import { samplePdf } from '../../testkit/samples';
import { expect, test } from '../fixtures';
import { EndingPage } from '../pages/EndingPage';
import { joinFromList } from '../pages/JoinPage';
import { LibraryPage } from '../pages/LibraryPage';
import { RoomPage } from '../pages/RoomPage';

const HOUR = 3_600_000;

test('A clerk prepares the evening before, chairs through lunch, and leaves with the record', async ({
  openDevice,
  server,
}) => {
  const [page, guestPage] = await Promise.all(['Ada', 'Ben'].map((name) => openDevice({ name })));
  const [chair, guest] = [page!, guestPage!].map((device) => new RoomPage(device)) as [
    RoomPage,
    RoomPage,
  ];
  const library = await LibraryPage.open(chair.page);
  await library.import([{ name: 'Plan.pdf', content: await samplePdf({ pages: 9 }) }]);
  const form = await library.register();

  await test.step('prepare', async () => {
    const agenda = ['Welcome', 'Budget'];
    await form.fill({ title: 'Board', agenda, password: 'secret', materials: ['Plan.pdf'] });
    await chair.press('Papers for the agenda');
    await chair.sheet.getByRole('button', { name: '2. Budget' }).click();
    await chair.sheet.getByRole('radio', { name: 'Plan.pdf' }).click();
    await chair.sheet.getByRole('textbox').fill('４');
    await chair.press('Set', 'Done', 'Save for later');
    await expect(chair.page.getByTestId('prepared-meeting')).toBeVisible();
    await chair.page.goto('/');
    await chair.page.getByTestId('prepared-meeting').click();
    await expect(form.password).toHaveValue('');
    await form.password.fill('1234 ');
    await chair.press('Review', 'Start meeting', 'Begin');
    await joinFromList(guest.page, { password: '１２３４' });
  });

  await test.step('go to an item, and look ahead', async () => {
    await chair.press('Agenda');
    await chair.page.getByTestId('agenda-item').last().click();
    await guest.viewer.expectPage(4);
    await expect(guest.page.getByTestId('current-item')).toHaveText('2. Budget');
    await chair.press('Look ahead', 'Next page', 'Next page', 'Minutes');
    await chair.page.keyboard.type('Ben declared');
    await chair.press('Done', 'Minutes');
    await chair.page.keyboard.type(' an interest.');
    await chair.press('Done');
    await chair.viewer.expectPage(6);
    await guest.viewer.expectPage(4);
    await chair.press('Look ahead');
    await chair.viewer.expectPage(4);
    await expect(guest.button('Minutes')).toBeHidden();
  });

  await test.step('withdraw a vote, and stop a seat from voting with its ballot cast', async () => {
    await chair.press('Start vote', 'Open vote');
    await expect(guest.sheet).toContainText('Budget');
    await chair.press('Withdraw vote', 'Withdraw vote');
    await expect(guest.sheet).toBeHidden();
    await chair.press('Start vote');
    await chair.sheet.getByRole('textbox').fill('Adopt it\nas amended');
    await chair.press('Open vote');
    await guest.vote('For');
    await chair.press('Close');
    await chair.page.getByTestId('attendee-count').click();
    await chair.page.getByRole('checkbox', { name: 'May vote: Ben' }).click();
    await expect(guest.sheet).toContainText('marked you as not voting');
    await chair.press('Close', 'Show vote');
    await chair.vote('Against');
    await chair.press('Close vote');
    await guest.expectTally([0, 1, 0, 0]);
    await Promise.all([chair.press('Close'), guest.press('Close')]);
  });

  await test.step('pass the role to and fro', async () => {
    await chair.offerRoleTo('Ben');
    await expect(guest.button('Accept')).toBeVisible();
    await chair.press('Withdraw offer');
    await expect(guest.sheet).toBeHidden();
    for (const giveBack of [
      () => guest.press('End meeting', 'Hand back to the organiser'),
      () => chair.press('Take role back'),
    ]) {
      await chair.offerRoleTo('Ben');
      await guest.press('Accept');
      await guest.expectPresenterTools(true);
      await giveBack();
      await chair.expectPresenterTools(true);
    }
  });

  await test.step('shut both devices for two hours of a break, with a restart in it', async () => {
    await guest.writeNote('Ask about roads');
    await chair.press('Agenda', 'Break');
    await chair.sheet.getByRole('radio', { name: '180 min' }).click();
    await chair.press('Start break');
    await expect(guest.page.getByText(/^Break until/)).toBeVisible();
    await Promise.all([chair, guest].map(({ page }) => page.goto('about:blank')));
    await server.advanceClock(HOUR);
    await server.restart();
    await server.advanceClock(HOUR);
    await Promise.all([chair, guest].map(({ page }) => page.goto('/')));
    await guest.press('Note index');
    await expect(guest.page.getByTestId('note-row')).toContainText('Ask about roads');
    await guest.press('Close');
    await chair.press('End break');
    await expect(guest.page.getByText(/^Break until/)).toBeHidden();
    await server.advanceClock(TIMINGS.presenterIdle - TIMINGS.endingWarning + 1_000);
    await guest.press("We're still here");
    await expect(guest.page.getByText(/The meeting ends in/)).toBeHidden();
  });

  await test.step('export the record, and use the meeting again', async () => {
    const ending = new EndingPage(chair.page);
    await ending.endMeeting();
    await expect(ending.receipt('Ben')).toContainText('Erased');
    await expect(chair.page.getByText(/The server deleted its copies at/)).toBeVisible();
    await chair.page.getByRole('textbox', { name: /^Remark/ }).fill('Sent <back>');
    await ending.goHome();
    await expect(chair.page.getByTestId('prepared-meeting')).toBeHidden();
    await chair.page.reload();
    await chair.page.getByTestId('past-meeting').click();
    const download = chair.page.waitForEvent('download');
    await chair.press('Share as text');
    const text = await readFile(await (await download).path(), 'utf8');
    expect(text).toContain('- 2. Budget\n  Ben declared an interest.');
    expect(text).toMatch(
      /as amended\n.*\n {2}2. Budget · Closed .*\n {2}Entitled to vote \(1\): Ada\n/,
    );

    // A headless browser has no print dialog.
    await chair.page.addInitScript(
      'window.print = () => (parent.printed = document.body.innerText)',
    );
    await chair.press('Print');
    await expect.poll(() => chair.page.evaluate('window.printed')).toContain('Remark: Sent <back>');

    await chair.press('Use again');
    await expect(form.password).toHaveValue('');
    await form.password.fill('next time');
    await form.review();
    await expect(chair.page.getByRole('listitem').last()).toHaveText('2. BudgetPlan.pdf, page 4');
  });
});
