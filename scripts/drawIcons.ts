// Redraws mobile/assets: node scripts/run.js scripts/drawIcons.ts
import { chromium } from '@playwright/test';
import { browserLaunchOptions } from '../testkit/browser';
import { fromRoot } from './paths';

const BLUE = '#2563eb';

/** A tablet that shows a page, above the three people who follow it. */
const MARK = `
  <rect x="20" y="21" width="60" height="41" rx="6" fill="#fff"/>
  <path d="M31 33h24M31 42h38M31 50h30" stroke="${BLUE}" stroke-width="4" stroke-linecap="round"/>
  <g fill="#bfdbfe">
    <circle cx="32" cy="74" r="5.5"/><circle cx="50" cy="74" r="5.5"/><circle cx="68" cy="74" r="5.5"/>
  </g>`;

const PICTURES = {
  icon: `<rect width="100" height="100" fill="${BLUE}"/>${MARK}`,
  badge: `<rect width="100" height="100" rx="22" fill="${BLUE}"/>${MARK}`,
  // Android's launchers show only the middle of this layer.
  'adaptive-icon': `<g transform="translate(17 17) scale(.66)">${MARK}</g>`,
};

const browser = await chromium.launch(browserLaunchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, shapes] of Object.entries(PICTURES)) {
  await page.setContent(
    `<body style="margin:0"><svg display="block" viewBox="0 0 100 100">${shapes}</svg>`,
  );
  await page.screenshot({ path: fromRoot(`mobile/assets/${name}.png`), omitBackground: true });
}
await browser.close();
