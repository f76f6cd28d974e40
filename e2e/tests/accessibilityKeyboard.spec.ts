import type { Locator, Page } from '@playwright/test';
import { samplePdf } from '../../testkit/samples';
import { expect, test } from '../fixtures';

const MAX_TABS = 60;
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const announced = (page: Page, text: string) =>
  expect(page.locator(`[aria-live] [aria-label*="${text}"]`).first()).toBeAttached();

async function tabTo(control: Locator) {
  await expect(control).toBeEnabled();
  for (let tabs = 0; tabs < MAX_TABS; tabs += 1) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await control.page().keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function activate(control: Locator, key = 'Enter') {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('a keyboard alone hosts, joins, follows and votes, and changes are announced', async ({
  openDevice,
  openProxy,
}) => {
  const host = await openDevice();
  await activate(button(host, 'Host a meeting'));
  const chooser = host.waitForEvent('filechooser');
  await activate(host.getByTestId('library-import'));
  await (await chooser).setFiles({ name: 'Plan.pdf', mimeType: '', buffer: await samplePdf() });
  await expect(host.getByTestId('library-row')).toContainText('3 pages');
  await activate(button(host, 'Register meeting'));
  await tabTo(host.getByTestId('register-title'));
  await host.keyboard.type('Budget');
  await activate(host.getByTestId('material-option'), 'Space');
  for (const step of ['Review', 'Start meeting', 'Begin']) await activate(button(host, step));

  const proxy = await openProxy();
  const guest = await openDevice({ via: proxy });
  await activate(button(guest, 'Join a meeting'));
  await activate(guest.getByTestId('meeting-row'));
  await activate(host.getByTestId('page-next'));
  await expect(guest.getByTestId('page-indicator')).toHaveText('2 / 3');
  await activate(guest.getByTestId('sync-badge'));
  await announced(guest, 'Free. You browse');

  await activate(button(host, 'Start vote'));
  await tabTo(host.getByRole('textbox', { name: 'Question to vote on' }));
  await host.keyboard.type('Adopt it');
  await activate(button(host, 'Open vote'));
  await announced(guest, 'Vote open: Adopt it');
  await activate(guest.getByRole('dialog').getByLabel('For', { exact: true }));
  await expect(host.getByTestId('tally-for')).toContainText('1');
  await activate(button(host, 'Close vote'));
  await activate(
    host.getByRole('dialog', { name: 'Close the vote now?' }).getByLabel('Close vote'),
  );
  await announced(guest, 'Vote closed. For 1');

  proxy.inject({ kind: 'cut' });
  await announced(guest, 'The connection is lost');
});
