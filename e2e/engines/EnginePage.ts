import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import type { Engine, Point } from './engine';

declare global {
  interface Window {
    problems: string[];
  }
}

const QUICKLY = { intervals: [50, 100, 200], timeout: 30_000 };

export const testId = (id: string) => `[data-testid="${id}"]`;

/** Runs in the page: the middle of the match that a finger would hit, once it has stopped moving. */
async function findTarget([selector, text]: [string, string?]): Promise<Point | null> {
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const names = [element.ariaLabel, ...element.innerText.split('\n')];
    if ((text && !names.includes(text)) || element.ariaDisabled === 'true') continue;
    element.scrollIntoView({ block: 'nearest' });
    const { x, y, width, height } = element.getBoundingClientRect();
    await new Promise((next) => requestAnimationFrame(() => requestAnimationFrame(next)));
    const point: Point = [x + width / 2, y + height / 2];
    const isStill = element.getBoundingClientRect().y === y;
    if (isStill && element.contains(document.elementFromPoint(...point))) return point;
  }
  return null;
}

/** Runs in the page, for want of scripts that run before the app's. */
function instrument() {
  window.problems = [];
  window.blobUrls = [];
  addEventListener('error', ({ message }) => window.problems.push(message));
  addEventListener('unhandledrejection', ({ reason }) => window.problems.push(String(reason)));
  addEventListener('securitypolicyviolation', (event) => window.problems.push(event.blockedURI));
  const create = URL.createObjectURL.bind(URL);
  URL.createObjectURL = (blob) => window.blobUrls[window.blobUrls.push(create(blob)) - 1];
  // The picker's click would open the system's file dialog, which no driver can answer.
  HTMLInputElement.prototype.dispatchEvent = () => true;
}

/** The app in a browser that Playwright cannot drive. */
export class EnginePage {
  private isOpen = false;

  constructor(readonly engine: Engine) {}

  async open(url: string) {
    if (this.isOpen) await this.expectNoProblems();
    await this.engine.goTo(url);
    await this.engine.evaluate(instrument);
    this.isOpen = true;
  }

  async expectNoProblems() {
    expect(await this.engine.evaluate(() => window.problems)).toEqual([]);
  }

  async tap(selector: string, text?: string) {
    let point: Point | null = null;
    const find = async () => (point = await this.engine.evaluate(findTarget, [selector, text]));
    await expect.poll(find, { ...QUICKLY, message: `${selector} ${text ?? ''}` }).not.toBeNull();
    await this.engine.stroke(point!);
  }

  async press(...names: string[]) {
    for (const name of names) await this.tap('button, [role=button], [role=tab]', name);
  }

  async fill(id: string, text: string) {
    await this.tap(testId(id));
    await this.engine.type(text);
  }

  /** The text of every match, for assertions that wait. */
  expectTexts(selector: string) {
    const read = (all: string) => [...document.querySelectorAll(all)].map((one) => one.textContent);
    return expect.poll(() => this.engine.evaluate(read, selector), {
      ...QUICKLY,
      message: selector,
    });
  }

  expectText(text: string, selector = '#root') {
    return this.expectTexts(selector).toContainEqual(expect.stringContaining(text));
  }

  /** The bar names the page, and its picture holds the sample's coloured marks. */
  async expectPage(page: number) {
    await this.expectTexts(testId('page-indicator')).toEqual([
      expect.stringMatching(`^${page} / `),
    ]);
    await this.expectTexts(`canvas[data-page="${page}"][data-quality=sharp]`).not.toEqual([]);
    const hasRed = async () => {
      const { data } = PNG.sync.read(await this.engine.screenshot());
      return data.includes(Buffer.from(Array(8).fill([255, 0, 0, 255]).flat()));
    };
    await expect.poll(hasRed, QUICKLY).toBe(true);
  }

  /** With the pen on, a short line across the middle of the page. */
  async draw() {
    const [x, y] = (await this.engine.evaluate(findTarget, [testId('pane-left')]))!;
    await this.engine.stroke([x - 60, y], [x - 20, y + 10], [x + 20, y + 20], [x + 60, y]);
  }
}
