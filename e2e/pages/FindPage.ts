import type { Page } from '@playwright/test';
import { press } from './controls';

/** The Find sheet, what lies on a page, and the bar after a jump. */
export class FindPage {
  readonly thumbnails;
  readonly bookmarks;
  readonly results;
  readonly outcome;
  readonly back;

  constructor(readonly page: Page) {
    this.thumbnails = page.getByTestId('page-thumbnail');
    this.bookmarks = page.getByTestId('outline-row');
    this.results = page.getByTestId('search-result');
    this.outcome = page.getByTestId('search-outcome');
    this.back = page.getByTestId('jump-back');
  }

  async open(tab: 'Pages' | 'Contents' | 'Search') {
    await press(this.page, 'Find');
    await this.page.getByRole('tab', { name: tab, exact: true }).click();
  }

  search(query: string) {
    return this.page.getByTestId('search-field').fill(query);
  }

  link(name: string) {
    return this.page.getByTestId('page-link').and(this.page.getByRole('link', { name }));
  }
}
