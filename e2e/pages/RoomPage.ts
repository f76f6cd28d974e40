import { expect, type Locator, type Page } from '@playwright/test';
import { enterMeeting, ViewerPage } from './ViewerPage';
import { button, press } from './controls';

const PRESENTER_TOOLS = [
  'Highlight',
  'Force sync',
  'Start vote',
  'Hand over',
  'Questions inbox',
  'End meeting',
];

/** The Meeting room, with its rail and sheets. */
export class RoomPage {
  readonly viewer: ViewerPage;
  readonly right: ViewerPage;
  readonly badge: Locator;
  readonly sheet: Locator;
  readonly reconnecting: Locator;

  constructor(readonly page: Page) {
    this.viewer = new ViewerPage(page);
    this.right = new ViewerPage(page, 'right');
    this.badge = page.getByTestId('sync-badge');
    this.sheet = page.getByRole('dialog');
    this.reconnecting = page.getByRole('main').getByText('Reconnecting', { exact: true });
  }

  /** From Home into the only open meeting. */
  static async enter(page: Page) {
    await enterMeeting(page);
    return new RoomPage(page);
  }

  button(name: string) {
    return button(this.page, name);
  }

  press(...names: string[]) {
    return press(this.page, ...names);
  }

  openTab(name: string, strip: 'Materials' | 'Right pane' = 'Materials') {
    return this.page.getByRole('tablist', { name: strip }).getByRole('tab', { name }).click();
  }

  /** With the pen on, a short line at this share of the page's height. */
  async draw(down = 0.5) {
    await this.viewer.drag(await this.viewer.at(0.3, down), await this.viewer.at(0.6, down + 0.05));
  }

  async expectStrokes(count: number) {
    const drawn = () =>
      this.viewer.pane
        .locator('[data-testid=ink] path')
        .evaluateAll(
          (paths) => paths.flatMap((path) => path.getAttribute('d')!.match(/M/g)).length,
        );
    await expect.poll(drawn).toBe(count);
  }

  async writeNote(text: string) {
    await this.press('Text note');
    await this.page.getByTestId('text-note').fill(text);
    await this.press('Done');
  }

  /** For, against, abstain and not voted. */
  expectTally(counts: [number, number, number, number]) {
    return expect(this.sheet.getByTestId(/^tally-/)).toHaveText(counts.map(String));
  }

  async vote(choice: 'For' | 'Against' | 'Abstain') {
    await this.press(choice);
    await expect(this.sheet).toContainText(`Recorded: ${choice}.`);
  }

  async offerRoleTo(name: string) {
    await this.press('Hand over');
    await this.sheet.getByRole('button', { name }).click();
  }

  async expectPresenterTools(visible: boolean) {
    for (const name of PRESENTER_TOOLS) await expect(this.button(name)).toBeVisible({ visible });
  }

  async end() {
    await this.page.getByTestId('end-meeting').click();
    await this.page.getByTestId('end-confirm').click();
  }
}
