import type { Page } from '@playwright/test';
import { test } from '../fixtures';
import { Guide, type Visit } from './guide';
import { leadMeeting, prepareMeeting } from './organiser';
import { attendMeeting } from './participant';

export const SCHEMES = ['light', 'dark'] as const;

/** Waits until a change of size or colours has been laid out and painted. */
export function settle(page: Page) {
  return page.evaluate(async () => {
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
