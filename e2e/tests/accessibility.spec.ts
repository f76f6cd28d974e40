import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '../fixtures';
import { SCHEMES, settle, tour } from '../tour';
import { clippedText, scaleText } from '../tour/largeText';

/** The schemes differ in nothing but colour, so the dark one needs only these rules. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function seriousFindings(page: Page, rules?: string[]) {
  // For speed, axe is loaded once a page, and in legacy mode, which opens no second page.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const axe = new AxeBuilder({ page, axeSource }).setLegacyMode();
  axe.options({ resultTypes: ['violations'] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

tour('axe finds nothing serious and large text does not clip', 'en-US', async (page, stop) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  for (const colorScheme of SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    const findings = await seriousFindings(page, colorScheme === 'dark' ? COLOR_RULES : undefined);
    expect.soft(findings, `${stop}, ${colorScheme}`).toEqual([]);
  }
  await scaleText(page, 2);
  await settle(page);
  expect.soft(await clippedText(page), `${stop}, large text`).toEqual([]);
  await scaleText(page, 1);
});
