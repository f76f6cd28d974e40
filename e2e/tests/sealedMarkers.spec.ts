import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MEBIBYTE } from '@paperless/shared';
import { chromium, type Page } from '@playwright/test';
import { browserLaunchOptions, lanOrigin } from '../../testkit/browser';
import { leaveOut } from '../../testkit/leaveOut';
import { filesHolding, holdsMarker } from '../../testkit/markers';
import { hasPostgres, startPostgres } from '../../testkit/postgres';
import { startRecordingProxy } from '../../testkit/recordingProxy';
import { samplePdf } from '../../testkit/samples';
import { startTestServer } from '../../testkit/server';
import { expect, test } from '../fixtures';
import { JoinPage } from '../pages/JoinPage';
import { hostThroughScreens } from '../pages/LibraryPage';
import { PapersPage } from '../pages/PapersPage';
import { RoomPage } from '../pages/RoomPage';

/** Planted in everything that is sealed. */
const SECRET = 'Zebrafinch';
/** Planted in the title and a device's name, which are not sealed, to show that the search works. */
const PUBLIC = 'Kookaburra';
/** A stroke and a ballot have no text to plant a marker in. */
const SEALED = [SECRET, '"points":[['];
const SEALED_ON_THE_WAY = [...SEALED, '"choice":"against"', 'pbkdf2-sha256$10000$'];

const markedPdf = async (name: string, bytes?: number) => ({
  name: `${SECRET} ${name}.pdf`,
  content: await samplePdf({ text: SECRET, bytes }),
});

/** Uses every sealed field, and reloads both browsers. The guest goes in the middle of a note. */
async function meet(hostPage: Page, guestPage: Page) {
  const [host, guest] = [new RoomPage(hostPage), new RoomPage(guestPage)];
  const password = `${SECRET} password`;
  const agenda = [`${SECRET} item`];
  const files = [await markedPdf('pack', 5 * MEBIBYTE)];
  await hostThroughScreens(hostPage, { title: PUBLIC, agenda, password, files });
  await host.viewer.expectPage(1);
  await host.writeNote(`${SECRET} of the host`);

  await hostPage.goto('about:blank');
  await guestPage.goto('/');
  await guestPage.getByRole('textbox').first().fill(PUBLIC);
  const list = await JoinPage.open(guestPage);
  await list.rows.click();
  await list.enterPassword(password);
  await expect(guestPage.getByText('Waiting for a device that has this meeting')).toBeVisible();
  await expect(guestPage.getByTestId('download-row')).toContainText('Paper 15 MB of 5 MB');
  await hostPage.goto('/');
  await guest.viewer.expectPage(1);
  await guest.press('Sealed');
  await expect(guest.sheet).toContainText(/Only the devices in this meeting.*plain HTTP/);
  await guest.press('Close');
  await guest.writeNote(`${SECRET} of the guest`);

  const papers = await PapersPage.open(hostPage);
  await host.press('Add paper');
  await papers.import(await markedPdf('late'));
  await host.press('Hand out');
  await expect(guestPage.getByRole('tab', { name: `${SECRET} late.pdf` })).toBeVisible();
  await papers.close();

  await host.press('Start vote', agenda[0], 'Open vote');
  await expect(guest.sheet).toContainText(agenda[0]);
  await Promise.all([host.vote('Against'), guest.vote('Against')]);
  await host.press('Close vote');
  await guest.expectTally([0, 2, 0, 0]);
  await Promise.all([host.press('Close'), guest.press('Close')]);

  await guest.press('Questions');
  await guest.sheet.getByRole('textbox').fill(`${SECRET} question`);
  await guest.press('Send', 'Close');
  await host.press('Questions inbox');
  await expect(host.sheet).toContainText(`${SECRET} question`);
  await host.press('Close');

  await host.openTab('Whiteboard');
  await expect(guest.viewer.control('page-indicator')).toHaveText('1 / 1');
  await host.draw();
  await guest.expectStrokes(1);

  await guestPage.reload();
  for (const room of [guest, host]) {
    await room.press('Note index');
    await expect(room.page.getByTestId('note-row')).toContainText(`${SECRET} of the`);
    await room.page.getByTestId('note-row').click();
    await room.viewer.expectPage(1);
  }

  // A browser saves the fields of a page that it leaves, to restore the tab.
  await guest.press('Text note');
  await guestPage.getByTestId('text-note').fill(`${SECRET}, still being typed`);
  await guestPage.goto('about:blank');
}

function expectSealedIn(folder: string) {
  expect(SEALED.flatMap((marker) => filesHolding(folder, marker))).toEqual([]);
}

for (const database of ['SQLite', 'PostgreSQL']) {
  test(`nothing sealed is in the traffic, in ${database}'s files or in a closed browser`, async ({
    openDevice,
  }) => {
    const wantsPostgres = database === 'PostgreSQL';
    if (wantsPostgres && !hasPostgres) return leaveOut('markers in PostgreSQL', 'not installed');
    const postgres = wantsPostgres ? await startPostgres() : undefined;
    const env = { MAX_FILE_MB: '10', ...(postgres && { DATABASE_URL: postgres.url }) };
    const server = await startTestServer({ env });
    const dataDir = postgres?.folder ?? server.dataDir;
    const proxy = await startRecordingProxy(server.url);
    const profile = mkdtempSync(join(tmpdir(), 'paperless-profile-'));
    const guestBrowser = await chromium.launchPersistentContext(profile, {
      ...browserLaunchOptions(),
      baseURL: lanOrigin(proxy.url),
    });
    try {
      const host = await openDevice({ via: proxy });
      await meet(host, await guestBrowser.newPage());
      await guestBrowser.close();

      for (const folder of [profile, dataDir]) {
        expect(filesHolding(folder, PUBLIC)).not.toEqual([]);
        expectSealedIn(folder);
      }
      expect(filesHolding(profile, '"sealed":'), 'the note was stored').not.toEqual([]);

      await new RoomPage(host).end();
      await expect(host.getByRole('heading', { name: 'Meeting ended' })).toBeVisible();
      expectSealedIn(dataDir);
      const traffic = proxy.record();
      const heard = [PUBLIC, ...SEALED_ON_THE_WAY].filter((marker) => holdsMarker(traffic, marker));
      expect(heard).toEqual([PUBLIC]);
      expect(server.logs()).not.toContain(SECRET);
    } finally {
      await guestBrowser.close();
      await proxy.close();
      await server.stop();
      await postgres?.stop();
      rmSync(profile, { recursive: true, force: true });
    }
  });
}
