import { SCHEMES, settle, tour } from '.';

const { LOCALE = 'en-US', SIZES = '1024x768,1280x800,1366x1024,768x1024' } = process.env;

tour('Screenshots', LOCALE, async (page, stop) => {
  const opening = page.viewportSize()!;
  for (const size of SIZES.split(',')) {
    const [width = 0, height = 0] = size.split('x').map(Number);
    await page.setViewportSize({ width, height });
    for (const colorScheme of SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      await page.screenshot({ path: `screenshots/${LOCALE}/${size}-${colorScheme}/${stop}.png` });
    }
  }
  await page.setViewportSize(opening);
});
