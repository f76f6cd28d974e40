import type { Page } from '@playwright/test';

export function button(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function press(page: Page, ...names: string[]) {
  for (const name of names) await button(page, name).click();
}
