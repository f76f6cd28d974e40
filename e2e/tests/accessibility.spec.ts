import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '../fixtures';
import { SCHEMES, settle, tour } from '../tour';

tour('axe finds nothing serious', 'en-US', async (page, stop) => {
  for (const colorScheme of SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    // Legacy mode saves opening a blank page for each run, and the app has no frames.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    if (colorScheme === 'dark') axe.withRules('color-contrast');
    // A toast is fading for part of its life. Its colours are those of any card.
    const { violations } = await axe.exclude('[data-testid=toast]').analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(serious, `${stop}, ${colorScheme}`).toEqual([]);
  }
});
