import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { repositoryRoot } from '../../testkit/repository';

export type Visit = (page: Page, stop: string) => Promise<void>;

/** The app's own words in a language, so that one script can drive any of them. */
export function wordsOf(locale: string) {
  const folder = join(repositoryRoot, 'mobile/src/i18n/locales', locale.slice(0, 2));
  const sections = readdirSync(folder)
    .filter((name) => name.endsWith('.json'))
    .map((name) => [basename(name, '.json'), JSON.parse(readFileSync(join(folder, name), 'utf8'))]);
  const words = createInstance();
  void words.init({
    lng: locale,
    initAsync: false,
    resources: { [locale]: { translation: Object.fromEntries(sections) } },
  });
  return (key: string, values = {}): string => words.t(key, values);
}

export class Guide {
  readonly say: ReturnType<typeof wordsOf>;

  constructor(
    readonly page: Page,
    locale: string,
    private readonly visit: Visit,
  ) {
    this.say = wordsOf(locale);
  }

  button(key: string, values = {}) {
    return this.page.getByRole('button', { name: this.say(key, values), exact: true }).last();
  }

  text(key: string, values = {}) {
    return this.page.getByText(this.say(key, values)).filter({ visible: true }).first();
  }

  /** For a text whose one value is not known: finds the longer of the parts around it. */
  textAround(key: string, value: string) {
    const [longest] = this.say(key, { [value]: '|' })
      .split('|')
      .sort((a, b) => b.length - a.length);
    return this.page.getByText(longest!).first();
  }

  press(key: string) {
    return this.button(key).click();
  }

  async stop(name: string, sign: Locator = this.page.getByRole('dialog')) {
    await expect(sign.first()).toBeVisible();
    await this.visit(this.page, name);
  }

  async dismiss() {
    await this.page.keyboard.press('Escape');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async sheet(name: string, opener: string | Locator) {
    await (typeof opener === 'string' ? this.button(opener) : opener).click();
    await this.stop(name);
    await this.dismiss();
  }
}
