import { expect, type Locator, type Page } from '@playwright/test';
import { RegisterPage } from './RegisterPage';

export interface NamedFile {
  name: string;
  content: Buffer;
}

/** Hands files to the picker that `button` opens. */
export async function pickThrough(button: Locator, files: NamedFile[]) {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  const payloads = files.map(({ name, content }) => ({ name, mimeType: '', buffer: content }));
  await (await chooser).setFiles(payloads);
}

export class LibraryPage {
  readonly rows: Locator;
  readonly search: Locator;

  constructor(readonly page: Page) {
    this.rows = page.getByTestId('library-row');
    this.search = page.getByRole('searchbox', { name: 'Search files' });
  }

  /** From Home. */
  static async open(page: Page) {
    await page.getByRole('button', { name: 'Host a meeting' }).click();
    return new LibraryPage(page);
  }

  row(name: string) {
    return this.rows.filter({ has: this.page.getByText(name.normalize(), { exact: true }) });
  }

  /** Picks the files and does not wait for them. */
  pick(files: NamedFile[]) {
    return pickThrough(this.page.getByTestId('library-import'), files);
  }

  /** Picks PDFs and MP4s, and waits until the last has its row. */
  async import(files: NamedFile[]) {
    await this.pick(files);
    await expect(this.row(files.at(-1)!.name).first()).toBeVisible();
    await expect(this.page.getByRole('progressbar')).toBeHidden();
  }

  async register() {
    await this.page.getByRole('button', { name: 'Register meeting' }).click();
    return new RegisterPage(this.page);
  }
}

export interface MeetingPlan {
  title?: string;
  agenda?: string[];
  password?: string;
  files: NamedFile[];
}

/** From Home to Confirm, with the files in the given order. */
export async function reviewMeeting(page: Page, plan: MeetingPlan) {
  const { title = 'Budget meeting', agenda, password, files } = plan;
  const library = await LibraryPage.open(page);
  await library.import(files);
  const form = await library.register();
  await form.fill({ title, agenda, password, materials: files.map(({ name }) => name) });
  return form.review();
}

/** From Home into the room, as its presenter. */
export async function hostThroughScreens(page: Page, plan: MeetingPlan) {
  const confirm = await reviewMeeting(page, plan);
  await confirm.start();
  await confirm.begin();
}
