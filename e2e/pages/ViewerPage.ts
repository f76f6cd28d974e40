import { expect, type Locator, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { joinFromList } from './JoinPage';
import { hostThroughScreens } from './LibraryPage';

type Point = [x: number, y: number];
type Rgb = readonly [number, number, number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

const COLOR_TOLERANCE = 40;

export function centreOf({ x, y, width, height }: Box): Point {
  return [x + width / 2, y + height / 2];
}

/** One pane and its bar, in the room or in the Library's preview. Points are in CSS pixels. */
export class ViewerPage {
  readonly pane: Locator;
  /** The page itself, which carries the zoom and the rotation. */
  readonly sheet: Locator;
  readonly video: Locator;

  constructor(
    readonly page: Page,
    private readonly side: 'left' | 'right' = 'left',
  ) {
    this.pane = page.getByTestId(`pane-${side}`);
    this.sheet = page.getByTestId(`pane-${side}-page`);
    this.video = this.pane.locator('video');
  }

  /** A control of this pane's bar, such as page-next, zoom-in, rotate or video-play. */
  control(name: string) {
    return this.page.getByTestId(this.side === 'left' ? name : `right-${name}`);
  }

  picture(page: number, quality: 'sketch' | 'sharp' | 'detail' = 'sharp') {
    return this.pane.locator(`canvas[data-page="${page}"][data-quality="${quality}"]`);
  }

  /** The bar names this page of a PDF, and it is painted. */
  async expectPage(page: number) {
    await expect(this.control('page-indicator')).toHaveText(new RegExp(`^${page} / `));
    await expect(this.picture(page)).toBeVisible();
  }

  async goTo(page: number | string) {
    await this.control('page-indicator').click();
    await this.page.getByTestId('go-to-page').fill(String(page));
    await this.page.keyboard.press('Enter');
  }

  /** Where the pane is in the window. */
  async paneBox(): Promise<Box> {
    return (await this.pane.boundingBox())!;
  }

  /** Where the page is in the window, once it has stopped moving. */
  async sheetBox(): Promise<Box> {
    await (await this.sheet.elementHandle())!.waitForElementState('stable');
    return (await this.sheet.boundingBox())!;
  }

  /** The point of the window at these shares of the page's width and height as it is shown. */
  async at(across: number, down: number): Promise<Point> {
    const { x, y, width, height } = await this.sheetBox();
    return [x + across * width, y + down * height];
  }

  /** Drags the mouse through these points. */
  async drag(...[first, ...rest]: Point[]) {
    await this.page.mouse.move(...first!);
    await this.page.mouse.down();
    for (const point of rest) await this.page.mouse.move(...point, { steps: 3 });
    await this.page.mouse.up();
  }

  /** Puts one finger down and then another, and spreads them about `centre` by `factor`. */
  async pinch([x, y]: Point, factor: number, steps = 8) {
    const session = await this.page.context().newCDPSession(this.page);
    const fingers = (reach: number) => [
      { id: 0, x: x - reach, y },
      { id: 1, x: x + reach, y },
    ];
    const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: object[]) =>
      session.send('Input.dispatchTouchEvent', { type, touchPoints } as never);
    const reach = 40;
    await send('touchStart', fingers(reach).slice(0, 1));
    await send('touchStart', fingers(reach));
    for (let step = 1; step <= steps; step++) {
      await send('touchMove', fingers(reach * (1 + ((factor - 1) * step) / steps)));
    }
    await send('touchEnd', []);
    await session.detach();
  }

  /** The box around the pixels of this colour in a screenshot, in the window's coordinates. */
  async find(rgb: Rgb, within: Locator = this.pane): Promise<Box | undefined> {
    const { width, height, data } = PNG.sync.read(await within.screenshot({ scale: 'css' }));
    let [left, top, right, bottom] = [width, height, -1, -1];
    for (let pixel = 0; pixel < width * height; pixel++) {
      if (rgb.some((level, i) => Math.abs(data[4 * pixel + i]! - level) > COLOR_TOLERANCE))
        continue;
      const [x, y] = [pixel % width, Math.floor(pixel / width)];
      [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
    }
    if (right < 0) return undefined;
    const origin = (await within.boundingBox())!;
    return { x: origin.x + left, y: origin.y + top, width: right - left, height: bottom - top };
  }

  /** The pixels of this colour are centred on these shares of the page as it is shown. */
  async expectColorAt(rgb: Rgb, across: number, down: number) {
    const distance = async () => {
      const [x, y] = await this.at(across, down);
      const found = await this.find(rgb);
      return found ? Math.hypot(centreOf(found)[0] - x, centreOf(found)[1] - y) : Infinity;
    };
    await expect.poll(distance).toBeLessThan(3);
  }

  /** The share of the painted page that is not white. */
  inkShare(): Promise<number> {
    // Found and read in one step, since the viewer swaps its canvases in idle time.
    return this.pane.evaluate((pane) => {
      const canvas = pane.querySelector<HTMLCanvasElement>('canvas[data-page]')!;
      const copy = new OffscreenCanvas(canvas.width, canvas.height).getContext('2d')!;
      copy.drawImage(canvas, 0, 0);
      const { data } = copy.getImageData(0, 0, canvas.width, canvas.height);
      let inked = 0;
      for (let i = 0; i < data.length; i += 4) {
        if (Math.min(data[i]!, data[i + 1]!, data[i + 2]!) < 200) inked++;
      }
      return inked / (data.length / 4);
    });
  }

  /** Returns a function that counts the pixels left in the canvases that the pane has now. */
  async watchCanvases(): Promise<() => Promise<number>> {
    await expect(this.pane.locator('canvas:not([data-page])').first()).toBeAttached();
    const held = await this.pane.evaluateHandle((pane) =>
      Array.from(pane.querySelectorAll('canvas')),
    );
    return () =>
      held.evaluate((all) => all.reduce((sum, { width, height }) => sum + width * height, 0));
  }

  playback() {
    return this.video.evaluate(({ currentTime, paused, muted }: HTMLVideoElement) => ({
      ms: currentTime * 1000,
      paused,
      muted,
    }));
  }
}

/** Goes from Home into the only open meeting. */
export async function enterMeeting(page: Page): Promise<ViewerPage> {
  await joinFromList(page);
  const viewer = new ViewerPage(page);
  await viewer.sheet.waitFor();
  return viewer;
}

/** Goes from Home to presenting one file in a new meeting. */
export async function presentFile(
  page: Page,
  { name, content }: { name: string; content: Uint8Array },
): Promise<ViewerPage> {
  await hostThroughScreens(page, { files: [{ name, content: Buffer.from(content) }] });
  const viewer = new ViewerPage(page);
  await viewer.sheet.waitFor();
  return viewer;
}
