import type { Page } from '@playwright/test';
import { test } from '../fixtures';
import { Guide, type Visit } from './guide';
import { leadMeeting, prepareMeeting } from './organiser';
import { attendMeeting } from './participant';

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
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
    await new Promise((done) => requestIdleCallback(done, { timeout: 1000 }));
  });
}

/** Declares the tests that walk through the app, and calls `visit` at each screen and sheet. */
export function tour(purpose: string, locale: string, visit: Visit) {
  test(`${purpose}: the organiser's screens`, async ({ openDevice, openProxy, server }) => {
    const proxy = await openProxy();
    const guide = new Guide(await openDevice({ via: proxy, locale }), locale, visit);
    await prepareMeeting(guide, proxy);
    await leadMeeting(guide, server.url);
  });

  test(`${purpose}: a participant's screens`, async ({ openDevice, openProxy, server }) => {
    const proxy = await openProxy();
    const guide = new Guide(await openDevice({ via: proxy, locale }), locale, visit);
    await attendMeeting(guide, server.url, proxy);
  });
}
