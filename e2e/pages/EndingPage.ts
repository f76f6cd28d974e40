import { expect, type Locator, type Page } from '@playwright/test';
import { RoomPage } from './RoomPage';

/** What follows the room: "Meeting ended", and for the host the receipts and the summary. */
export class EndingPage {
  readonly heading: Locator;

  constructor(readonly page: Page) {
    this.heading = page.getByRole('heading', { name: 'Meeting ended' });
  }

  receipt(name: string): Locator {
    return this.page.getByTestId('receipt').filter({ hasText: name });
  }

  async endMeeting() {
    await new RoomPage(this.page).end();
    await expect(this.heading).toBeVisible();
  }

  async goHome() {
    await this.page.getByRole('button', { name: 'Back to Home' }).click();
    await expect(this.page.getByRole('button', { name: 'Join a meeting' })).toBeVisible();
  }
}
