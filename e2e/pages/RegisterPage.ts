import type { Locator, Page } from '@playwright/test';
import { ConfirmPage } from './ConfirmPage';

interface Entries {
  title?: string;
  agenda?: string[];
  password?: string;
  materials?: string[];
}

export class RegisterPage {
  readonly title: Locator;
  readonly agenda: Locator;
  readonly password: Locator;
  readonly options: Locator;
  readonly chosen: Locator;

  constructor(readonly page: Page) {
    this.title = page.getByTestId('register-title');
    this.agenda = page.getByTestId('register-agenda');
    this.password = page.getByTestId('register-password');
    this.options = page.getByTestId('material-option');
    this.chosen = page.getByTestId('material-chosen');
  }

  option(name: string) {
    return this.options.filter({ has: this.page.getByText(name.normalize(), { exact: true }) });
  }

  async fill({ title, agenda, password, materials = [] }: Entries) {
    if (title !== undefined) await this.title.fill(title);
    if (agenda !== undefined) await this.agenda.fill(agenda.join('\n'));
    if (password !== undefined) {
      await this.page.getByRole('radio', { name: 'Password' }).click();
      await this.password.fill(password);
    }
    for (const name of materials) await this.option(name).check();
  }

  async review() {
    await this.page.getByRole('button', { name: 'Review', exact: true }).click();
    return new ConfirmPage(this.page);
  }
}
