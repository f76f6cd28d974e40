import type { Page } from '@playwright/test';

export class JoinPage {
  readonly rows;
  readonly password;
  readonly toast;
  readonly door;

  constructor(readonly page: Page) {
    this.rows = page.getByTestId('meeting-row');
    this.password = page.getByTestId('join-password');
    this.toast = page.getByTestId('toast');
    this.door = page.getByTestId('door-state');
  }

  static async open(page: Page) {
    await page.getByRole('button', { name: 'Join a meeting' }).click();
    return new JoinPage(page);
  }

  async enterPassword(password: string) {
    await this.password.fill(password);
    await this.page.getByRole('button', { name: 'Join', exact: true }).click();
  }
}

/** Goes from Home into the room. */
export async function joinFromList(
  page: Page,
  { title, password }: { title?: string; password?: string } = {},
) {
  const list = await JoinPage.open(page);
  await list.rows.filter({ hasText: title }).click();
  if (password) await list.enterPassword(password);
  await page.getByTestId('pane-left').waitFor();
}
