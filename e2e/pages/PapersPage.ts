import { expect, type Locator, type Page } from '@playwright/test';
import { pickThrough, type NamedFile } from './LibraryPage';
import { button } from './controls';

/** The room's Papers sheet. */
export class PapersPage {
  readonly rows: Locator;
  readonly options: Locator;

  constructor(readonly page: Page) {
    this.rows = page.getByTestId('paper-row');
    this.options = page.getByTestId('material-option');
  }

  static async open(page: Page) {
    await button(page, 'Papers').click();
    return new PapersPage(page);
  }

  press(name: string, action: 'Replace' | 'Withhold' | 'Withdraw') {
    return this.rows.filter({ hasText: name }).getByRole('button', { name: action }).click();
  }

  /** After "Add paper" or "Replace". What is imported there is chosen. */
  async import(file: NamedFile, answer?: 'Replace' | 'Keep both') {
    await pickThrough(this.page.getByTestId('library-import'), [file]);
    if (answer) await button(this.page, answer).click();
    await expect(this.options.filter({ hasText: file.name }).first()).toBeChecked();
  }

  async tick(attendee: string) {
    await this.page.getByRole('checkbox', { name: attendee }).click();
    await button(this.page, 'Save').click();
  }

  close() {
    return button(this.page, 'Close').click();
  }
}
