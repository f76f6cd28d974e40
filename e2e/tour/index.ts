import type { Page } from '@playwright/test';
import { hostMeeting } from '../../testkit/scriptedDevice';
import { test } from '../fixtures';
import { boardPaper } from './boardPaper';
import { askForServer } from './faults';
import { showOnWall } from './finding';
import { Guide, type Visit } from './guide';
import { findMeeting } from './joining';
import { HOSTING_KEY, prepareMeeting } from './organiser';
import { attendMeeting } from './participant';
import { leadMeeting } from './presenter';
import { chooseServer, shareFolder } from './setUp';
import { loseSeat, meetTrouble } from './trouble';

export const SCHEMES = ['light', 'dark'] as const;

/** Waits until a change of size or colours has been laid out and painted. */
export async function settle(page: Page) {
  // The body follows the scheme at once through CSS, and the app only when it has rendered.
  await page.waitForFunction(() => {
    const ground = (element: Element) => getComputedStyle(element).backgroundColor;
    const screens = [...document.querySelectorAll('main')];
    const stages = screens.map((main) => main.parentElement!.parentElement!);
    return stages.some(
      (stage) => stage.checkVisibility() && ground(stage) === ground(document.body),
    );
  });
  await page.evaluate(async () => {
    // A toast fades in and out, and is judged as it stands in between.
    const solid = new CSSStyleSheet();
    solid.replaceSync(
      'div:has(> [data-testid=toast]) { opacity: 1 !important; transform: none !important }',
    );
    document.adoptedStyleSheets = [solid];
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
    await new Promise((done) => requestIdleCallback(done, { timeout: 1000 }));
  });
}

/** Declares the tests that walk through the app, and calls `visit` at each screen and sheet. */
export function tour(purpose: string, locale: string, visit: Visit) {
  test.describe(() => {
    test.use({ serverOptions: { env: { HOSTING_KEY } } });
    test(`${purpose}: the organiser's screens`, async ({ openDevice, openProxy, server }) => {
      const proxy = await openProxy();
      const guide = new Guide(await openDevice({ via: proxy, locale }), locale, visit);
      await prepareMeeting(guide, proxy);
      await leadMeeting(guide, server, proxy);
    });
  });

  test(`${purpose}: a participant's screens`, async ({ openDevice, openProxy, server }) => {
    const proxy = await openProxy();
    const guide = new Guide(await openDevice({ via: proxy, locale }), locale, visit);
    const chair = await findMeeting(guide, server, proxy);
    await attendMeeting(guide, chair);
    await meetTrouble(guide, server, proxy, chair);
    await loseSeat(guide, server, proxy);
  });

  test(`${purpose}: a projector`, async ({ openDevice, server }) => {
    const files = [{ name: 'Capital budget.pdf', content: await boardPaper(), pageCount: 12 }];
    const chair = await hostMeeting(server.url, { files });
    await showOnWall(new Guide(await openDevice({ locale }), locale, visit), chair);
  });

  test(`${purpose}: choosing a server and a folder`, async ({ openDevice }) => {
    await chooseServer(
      new Guide(await openDevice({ locale, prepare: askForServer }), locale, visit),
    );
    await shareFolder(new Guide(await openDevice({ locale, localhost: true }), locale, visit));
  });
}
