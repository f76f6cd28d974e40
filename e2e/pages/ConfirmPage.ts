import { expect, type Locator, type Page } from '@playwright/test';

export class ConfirmPage {
  readonly materials: Locator;
  readonly readyDialog: Locator;

  constructor(readonly page: Page) {
    this.materials = page.getByTestId('confirm-material');
    this.readyDialog = page.getByRole('dialog', { name: 'Ready' });
  }

  start() {
    return this.page.getByRole('button', { name: 'Start meeting' }).click();
  }

  back() {
    return this.page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  async begin() {
    await this.readyDialog.getByRole('button', { name: 'Begin' }).click();
    await expect(this.readyDialog).toBeHidden();
  }
}
