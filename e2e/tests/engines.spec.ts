import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { lanOrigin } from '../../testkit/browser';
import { leaveOut } from '../../testkit/leaveOut';
import { sampleMp4, samplePdf } from '../../testkit/samples';
import type { EngineKind } from '../engines/engine';
import { EnginePage, testId } from '../engines/EnginePage';
import { firefox } from '../engines/firefox';
import { startLanProxy } from '../engines/lanProxy';
import { webKit } from '../engines/webKit';
import { test as base, expect } from '../fixtures';
import { placesHolding } from '../fixtures/leftovers';
import { openMeetings } from '../fixtures/meetings';
import { EndingPage } from '../pages/EndingPage';
import { hostThroughScreens } from '../pages/LibraryPage';
import { RoomPage } from '../pages/RoomPage';

const SECRET = 'quokka';
/** More than a browser keeps in memory, so it lies sealed in IndexedDB and is read by range. */
const PACK_BYTES = 12 * 1_048_576;

const test = base.extend<{ home: string; openIn: (kind: EngineKind) => Promise<EnginePage> }>({
  serverOptions: { env: { MAX_FILE_MB: '20' } },
  // eslint-disable-next-line no-empty-pattern
  home: async ({}, use) => {
    const home = mkdtempSync(join(tmpdir(), 'paperless-engine-'));
    await use(home);
    rmSync(home, { recursive: true, force: true, maxRetries: 5 });
  },
  openIn: async ({ server, home }, use, testInfo) => {
    const proxy = await startLanProxy(server.port);
    let page: EnginePage | undefined;
    await use(async (kind) => {
      page = new EnginePage(await kind.start(home, proxy.port));
      await page.open(lanOrigin(server.url));
      return page;
    });
    try {
      if (page && testInfo.status !== 'passed') {
        writeFileSync(testInfo.outputPath('engine.png'), await page.engine.screenshot());
      }
      await page?.expectNoProblems();
    } finally {
      await page?.engine.close();
      proxy.close();
    }
  },
});

for (const kind of [webKit, firefox]) {
  if (!kind.isInstalled) {
    leaveOut(`a meeting in ${kind.name}`, 'it is not installed');
    continue;
  }

  test(`${kind.name} hosts Chromium and is its guest, on plain HTTP`, async ({
    server,
    home,
    openIn,
    openDevice,
  }) => {
    test.slow();
    const [other, chromium] = await Promise.all([openIn(kind), openDevice({ name: 'Chris' })]);
    const room = new RoomPage(chromium);
    expect(await other.engine.evaluate(() => isSecureContext)).toBe(false);

    await test.step('it imports, hosts, presents and ends', async () => {
      const path = join(home, 'Own.pdf');
      writeFileSync(path, await samplePdf({ pages: 5, bytes: PACK_BYTES }));
      await other.press('Host a meeting');
      await other.tap(testId('library-import'));
      await other.engine.chooseFiles([path]);
      await other.expectText('5 pages', testId('library-row'));
      await other.press('Register meeting');
      await other.fill('register-title', 'first');
      await other.tap(testId('material-option'));
      await other.press('Review', 'Start meeting', 'Begin');
      await other.expectPage(1);

      await RoomPage.enter(chromium);
      await other.tap(testId('page-next'));
      await room.viewer.expectPage(2);
      await other.tap(testId('end-meeting'));
      await other.tap(testId('end-confirm'));
      await other.expectText('Erased', testId('receipt'));
      await new EndingPage(chromium).goHome();
    });

    await test.step('it joins by a link, with a password, and follows a large sealed pack', async () => {
      await hostThroughScreens(chromium, {
        title: `Budget ${SECRET}`,
        agenda: ['Adopt the budget'],
        password: 'secret',
        files: [
          {
            name: 'Pack.pdf',
            content: await samplePdf({ pages: 14, text: SECRET, bytes: PACK_BYTES }),
          },
          { name: 'Site.mp4', content: sampleMp4() },
        ],
      });
      const [{ id }] = await openMeetings(server);
      await other.open(`${lanOrigin(server.url)}/join/${id}`);
      await other.fill('invited-name', 'wren');
      await other.press('Join');
      await other.fill('join-password', 'secret');
      await other.press('Join');
      await other.expectPage(1);
      await room.viewer.goTo(9);
      await other.expectPage(9);
    });

    await test.step('its notes outlast a reload', async () => {
      await other.press('Pen');
      await other.draw();
      await other.press('Text note');
      await other.fill('text-note', `ask the ${SECRET}`);
      await other.press('Done', 'Note index');
      await other.expectText(SECRET, testId('note-row'));
      await other.open(lanOrigin(server.url));
      await other.expectPage(9);
      await other.expectTexts(`${testId('ink')} path`).toHaveLength(1);
      await other.press('Note index');
      await other.expectText(SECRET, testId('note-row'));
      await other.press('Close');
    });

    await test.step('it stores nothing readable, and searches the pack', async () => {
      expect(await placesHolding(other.engine, SECRET)).toEqual(['page']);
      await other.press('Find', 'Search');
      await other.fill('search-field', SECRET);
      await other.expectText('14', testId('search-outcome'));
      await other.tap(testId('search-result'));
      await other.expectPage(1);
      await room.press('Force sync');
      await other.expectPage(9);
    });

    await test.step('it plays the video and votes', async () => {
      await room.openTab('Site.mp4');
      await room.press('Play');
      const played = () =>
        document.querySelector<HTMLVideoElement>('[data-testid=pane-left] video')?.currentTime ?? 0;
      await expect.poll(() => other.engine.evaluate(played)).toBeGreaterThan(1);
      await room.press('Pause', 'Start vote', 'Adopt the budget', 'Open vote');
      await other.press('For');
      await room.expectTally([1, 0, 0, 1]);
      await room.press('Close vote', 'Close vote', 'Close');
      await other.expectTexts('[data-testid^=tally-]').toEqual(['1', '0', '0', '1']);
    });

    await test.step('it erases everything at the end', async () => {
      await room.end();
      await other.expectText('Meeting ended');
      await expect(new EndingPage(chromium).receipt('wren')).toContainText('Erased');
      expect(await placesHolding(other.engine, SECRET)).toEqual([]);
    });
  });
}
