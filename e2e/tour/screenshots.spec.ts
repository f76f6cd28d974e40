import { expect } from '../fixtures';
import { SCHEMES, settle, tour } from '.';
import { clippedText, scaleText } from './largeText';

const { LOCALE = 'en-US', SIZES = '1024x768,1280x800,1366x1024,768x1024,1024x768x2' } = process.env;

tour('Screenshots', LOCALE, async (page, stop) => {
  const opening = page.viewportSize()!;
  for (const size of SIZES.split(',')) {
    const [width = 0, height = 0, textScale = 1] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    await scaleText(page, textScale);
    for (const colorScheme of SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      await page.screenshot({ path: `screenshots/${LOCALE}/${size}-${colorScheme}/${stop}.png` });
    }
    expect.soft(await clippedText(page), `${stop}, ${size}`).toEqual([]);
  }
  await scaleText(page, 1);
  await page.setViewportSize(opening);
});
