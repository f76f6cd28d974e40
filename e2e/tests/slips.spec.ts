import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { samplePdf } from '../../testkit/samples';
import { joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { placesHolding, recordBlobUrls } from '../fixtures/leftovers';
import { hostPlan, openMeetings } from '../fixtures/meetings';
import { button, press } from '../pages/controls';
import { JoinPage } from '../pages/JoinPage';
import { LibraryPage, reviewMeeting } from '../pages/LibraryPage';
import { RegisterPage } from '../pages/RegisterPage';
import { RoomPage } from '../pages/RoomPage';

const papers = (...names: string[]) =>
  Promise.all(names.map(async (name) => ({ name, content: await samplePdf({ pages: 9 }) })));

async function centreOf(control: Locator) {
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps that are stamped 200 ms apart, however busy the machine is. */
async function tap(page: Page, spot: { x: number; y: number }, times: number) {
  const devTools = await page.context().newCDPSession(page);
  const start = Date.now() / 1000;
  for (let count = 0; count < times; count++) {
    const mouse = {
      ...spot,
      button: 'left',
      clickCount: 1,
      timestamp: start + 0.2 * count,
    } as const;
    await devTools.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...mouse });
    await devTools.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...mouse });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

const doubleTap = async (control: Locator) => tap(control.page(), await centreOf(control), 2);

const keepsScreenOn = (page: Page) =>
  page.evaluate(() => [...document.querySelectorAll('video')].some((video) => !video.paused));

test('In portrait on plain HTTP, a double tap acts once, page turns all count, and the screen stays on', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice({ viewport: { width: 768, height: 1024 } });
  const library = await LibraryPage.open(page);
  const names = Array.from({ length: 9 }, (_, index) => `${index + 1}.pdf`);
  await library.import(await papers(...names));
  const form = await library.register();
  await form.fill({ title: 'Budget', agenda: ['A', 'B', 'C'], materials: names.slice(0, 3) });
  await expect(form.chosen.last()).toBeInViewport();
  await doubleTap(button(page, 'Take 3.pdf out'));
  await expect(form.chosen).toHaveText(['11.pdf', '22.pdf']);
  await doubleTap(button(page, 'Review'));
  await press(page, 'Start meeting', 'Begin');

  const room = new RoomPage(page);
  await room.viewer.expectPage(1);
  await expect.poll(() => keepsScreenOn(page)).toBe(true);
  await tap(page, await centreOf(page.getByTestId('page-next')), 3);
  await room.viewer.expectPage(4);

  const guest = await joinMeeting(server.url, (await openMeetings(server))[0]!.id);
  for (const text of ['Who?', 'When?']) {
    await guest.perform({ type: 'question', questionId: randomUUID(), text });
  }
  await doubleTap(room.button('Questions inbox'));
  await doubleTap(room.button('Mark answered').first());
  await expect(page.getByTestId('question-row')).toHaveText([/When.*New/, /Who.*Answered/]);
  await room.press('Close', 'Start vote');
  await room.sheet.getByRole('textbox').fill('Adopt the budget');
  await doubleTap(room.button('Open vote'));
  await room.vote('Against');
  await room.press('Close');
  await room.openTab('Whiteboard');
  await doubleTap(room.button('Add page'));
  await expect(page.getByTestId('page-indicator')).toHaveText('2 / 2');
  const { whiteboard, votes } = await guest.connect();
  expect([whiteboard.length, votes[0]!.state]).toEqual([2, 'open']);

  await page.evaluate(() => document.querySelector('video')!.pause());
  await expect.poll(() => keepsScreenOn(page)).toBe(true);
  await room.end();
  await expect.poll(() => keepsScreenOn(page)).toBe(false);
});

test('A double tap spends one password try, and a vote that opens under a finger gets no ballot', async ({
  openDevice,
  server,
}) => {
  const host = await hostPlan(server, { password: 'open sesame' });
  const page = await openDevice();
  const list = await JoinPage.open(page);
  await list.rows.click();
  await list.password.fill('guess');
  await doubleTap(button(page, 'Join'));
  await expect(page.getByRole('dialog')).toContainText('2');
  await list.enterPassword('open sesame');

  const room = new RoomPage(page);
  const [first, second] = [randomUUID(), randomUUID()];
  await host.perform({ type: 'voteOpen', voteId: first, subject: 'Adopt the plan' });
  const spot = await centreOf(room.button('For'));
  await host.perform({ type: 'voteClose', voteId: first });
  await room.expectTally([0, 0, 0, 2]);
  await room.press('Close');
  // The finger comes down as the ballot is first drawn.
  await page.evaluate(({ x, y }) => {
    const observer = new MutationObserver(() => {
      if (!document.querySelector('[role=dialog]')) return;
      observer.disconnect();
      const click = new MouseEvent('click', { bubbles: true, clientX: x, clientY: y });
      document.elementFromPoint(x, y)!.dispatchEvent(click);
    });
    observer.observe(document.body, { childList: true, subtree: true });
  }, spot);
  await host.perform({ type: 'voteOpen', voteId: second, subject: 'Adopt the plan' });
  await room.button('For').hover();
  await host.perform({ type: 'voteClose', voteId: second });
  await room.expectTally([0, 0, 0, 2]);
});

test('Back and reload keep the form at every step of hosting, and store none of it readable', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice({ prepare: recordBlobUrls });
  const plan = { title: 'Budget', agenda: ['Roads'], password: 'open sesame' };
  const confirm = await reviewMeeting(page, { ...plan, files: await papers('Plan.pdf') });
  const form = new RegisterPage(page);
  const expectForm = async () => {
    await expect(form.title).toBeVisible();
    await expect(form.title).toHaveValue('Budget');
    await expect(form.agenda).toHaveValue('Roads');
    await expect(form.password).toHaveValue('open sesame');
    await expect(form.option('Plan.pdf')).toBeChecked();
  };
  await confirm.start();
  await expect(confirm.readyDialog).toBeVisible();
  await page.goBack();
  await expect(confirm.readyDialog).toBeHidden();
  await page.reload();
  await expect(confirm.materials).toBeVisible();
  // The page itself has the password in its field.
  expect((await placesHolding(page, 'open sesame')).filter((at) => at !== 'page')).toEqual([]);
  await page.goBack();
  await expectForm();
  await page.reload();
  await expectForm();
  await press(page, 'Clear form');
  await expect(form.title).toHaveValue('');
  await press(page, 'Undo');
  await page.goBack();
  await new LibraryPage(page).register();
  await expectForm();

  await form.review();
  await confirm.start();
  await expect(confirm.readyDialog).toBeVisible();
  await page.reload();
  await confirm.start();
  await confirm.begin();
  const room = new RoomPage(page);
  await room.press('Agenda');
  await page.goBack();
  await expect(room.sheet).toBeHidden();
  await page.goBack();
  await room.viewer.expectPage(1);
  expect(await openMeetings(server)).toMatchObject([{ title: 'Budget', locked: true }]);

  await room.end();
  await press(page, 'Back to Home', 'Host a meeting', 'Register meeting');
  await expect(form.title).toHaveValue('');
});

test('An invitation outlives a reload, Back steps out of joining, and tabs share the name', async ({
  openDevice,
  server,
}) => {
  const host = await hostPlan(server, { password: 'open sesame' });
  const page = await openDevice({ path: `/join/${host.meetingId}` });
  const invitedName = page.getByTestId('invited-name');
  await expect(invitedName).toBeVisible();
  await page.reload();
  await invitedName.fill('Ada');
  await invitedName.press('Enter');
  const list = new JoinPage(page);
  await expect(list.password).toBeVisible();
  await page.goBack();
  await expect(list.password).toBeHidden();
  await page.reload();
  await expect(list.rows).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Host a meeting')).toBeVisible();

  const second = await page.context().newPage();
  await second.goto('/');
  const [name, secondName] = [page, second].map((tab) => tab.getByTestId('device-name'));
  await name!.pressSequentially('m');
  await expect(secondName!).toHaveValue(await name!.inputValue());
  await name!.fill('Grace');
  await name!.blur();
  await name!.press('End');
  for (let left = 5; left > 0; left--) await name!.press('Backspace');
  await expect(page.getByRole('alert')).toContainText('others see “Grace”');
  await expect(secondName!).toHaveValue('Grace');
});
