import { randomUUID } from 'node:crypto';
import { linkedPdf, textlessPdf, TURNED_WORDS } from '../../testkit/linkedPdf';
import { samplePdf } from '../../testkit/samples';
import { hostMeeting, joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { openMeetings } from '../fixtures/meetings';
import { FindPage } from '../pages/FindPage';
import { RoomPage } from '../pages/RoomPage';
import { centreOf, presentFile } from '../pages/ViewerPage';

const pageSizes = Array.from({ length: 8 }, (_, index): [number, number] =>
  index === 4 ? [500, 420] : [595, 842],
);
const pack = async () => ({
  name: 'Pack.pdf',
  content: await linkedPdf(),
  pageCount: 8,
  pageSizes,
});

test('links, bookmarks and printed page numbers jump, comments open, and one tap goes back', async ({
  openDevice,
  server,
}) => {
  const host = await hostMeeting(server.url, { files: [await pack()] });
  const room = await RoomPage.enter(await openDevice({ allowOrigins: ['https://board.example'] }));
  const { page, viewer } = room;
  const find = new FindPage(page);

  await test.step('a script or a file is no link, a missing page says so, and the web asks first', async () => {
    await expect(page.getByTestId('page-link')).toHaveCount(4);
    await find.link('Lost chapter').click();
    await expect(page.getByTestId('toast')).toContainText('not in the file');
    await page.context().route('https://board.example/**', (route) => route.fulfill({ body: '' }));
    await find.link('Our website').click();
    await expect(room.sheet).toContainText('https://board.example/report');
    expect(page.context().pages()).toHaveLength(1);
    const [tab] = await Promise.all([page.context().waitForEvent('page'), room.press('Open link')]);
    await tab.waitForURL('https://board.example/report');
    await tab.close();
    await expect(room.badge).toContainText('Synced');
  });

  await test.step('a drag that begins on a link is no tap', async () => {
    const [x, y] = centreOf((await find.link('Budget').boundingBox())!);
    await viewer.drag([x, y], [x, y + 30]);
    await find.link('Budget').focus();
    await viewer.expectPage(1);
  });

  await test.step('a link, its page for a screen reader, and the comment on it', async () => {
    await page.keyboard.press('Enter');
    await viewer.expectPage(3);
    expect(await viewer.pane.ariaSnapshot()).toContain('The budget for the coming year');
    await page.getByTestId('page-comment').click();
    await expect(room.sheet).toContainText(
      'TreasurerCheck the <b>total</b> for März.ChairChecked.',
    );
    await room.press('Close');
  });

  await test.step('a bookmark by name and a label, and back through each', async () => {
    await find.open('Contents');
    await expect(find.bookmarks).toHaveCount(6);
    await find.bookmarks.filter({ hasText: 'Annex für MärzA-2' }).click();
    await viewer.expectPage(7);
    await viewer.goTo('II');
    await viewer.expectPage(2);
    for (const before of [7, 3, 1]) {
      await find.back.press('Enter');
      await viewer.expectPage(before);
    }
    await expect(room.badge).toContainText('Synced');
    await expect(find.back).toBeHidden();
  });

  await test.step('back from Force sync', async () => {
    await viewer.goTo('a-3');
    await viewer.control('zoom-in').click();
    await host.perform({ type: 'forceSync' });
    await viewer.expectPage(1);
    await room.press('Back to page 8');
    await viewer.expectPage(8);
    await expect(viewer.control('zoom-indicator')).toHaveText('150%');
    await expect(room.badge).toContainText('Free');
  });

  await test.step('back from a paper that is withheld, to one that is named', async () => {
    const tender = await host.handOut({ name: 'Tender.pdf', content: await samplePdf() });
    const { attendees } = await host.connect();
    await host.perform({
      type: 'materialWithhold',
      materialId: tender.id,
      deviceIds: [attendees[1]!.deviceId],
    });
    host.show({ materialId: tender.id });
    await expect(room.badge).toHaveText('FreePresenter: a withheld paper');
    await host.perform({ type: 'forceSync' });
    await expect(page.getByText(/withheld this paper/)).toBeVisible();
    await room.press('Back to Pack.pdf, page 8');
    await viewer.expectPage(8);
  });

  await test.step('a ballot waits until Find is closed', async () => {
    await find.open('Search');
    await host.perform({ type: 'voteOpen', voteId: randomUUID(), subject: 'Adopt it' });
    await expect(page.getByTestId('toast').filter({ hasText: 'Vote open' })).toBeVisible();
    await find.search('budget');
    await room.press('Close');
    await expect(room.button('Abstain')).toBeVisible();
  });
});

test('a search goes through every paper as it is now, and marks its hits on their words', async ({
  openDevice,
  server,
}) => {
  const scan = { name: 'Scan.pdf', content: await textlessPdf(), pageCount: 1 };
  const memo = async (text) => ({
    name: 'Memo.pdf',
    content: await samplePdf({ pages: 1, text }),
    pageCount: 1,
  });
  const host = await hostMeeting(server.url, {
    files: [await memo('Old budget'), await pack(), scan],
  });
  const room = await RoomPage.enter(await openDevice());
  const { page, viewer } = room;
  const find = new FindPage(page);

  await find.open('Search');
  for (const [query, line] of [
    ['contingency reserve', 'The Café draws on the contingency reserve of the budget.'],
    ['CAFE', 'The Café draws'],
    ['予算はガイド', '本年度の予 算はｶﾞｲﾄﾞによる'],
  ]) {
    await find.search(query);
    await expect(find.results).toContainText([line]);
    await expect(find.outcome).toHaveText('1 result');
  }
  await expect(room.sheet).toContainText('Scan.pdf has no text to search.');

  await test.step('a replaced or withdrawn paper leaves the results', async () => {
    await find.search('budget');
    await expect(find.outcome).toHaveText('4 results');
    const newer = await host.handOut(await memo('New budget'), host.snapshot.meeting.materials[0]);
    await expect(find.results.first()).toContainText('New budget');
    await expect(find.outcome).toHaveText('4 results');
    await host.perform({ type: 'materialWithdraw', materialId: newer.id });
    await expect(find.outcome).toHaveText('3 results');
  });

  await test.step('from one result to the next', async () => {
    await find.results.nth(1).click();
    await viewer.expectPage(3);
    await room.press('Next result');
    await viewer.expectPage(4);
    await expect(page.getByTestId('picked-hit')).toBeVisible();
  });

  await test.step('on a cropped and rotated page, also after the reader has rotated it', async () => {
    await viewer.goTo('3');
    await viewer.expectPage(5);
    await viewer.control('rotate').click();
    await viewer.sheetBox();
    const words = {};
    for (const [kind, rgb] of Object.entries(TURNED_WORDS)) words[kind] = await viewer.find(rgb);
    await find.open('Search');
    await find.search('sideways');
    await find.results.filter({ hasText: 'Sideways' }).click();
    await viewer.sheetBox();
    const marks = { hit: 'picked-hit', link: 'page-link', comment: 'page-comment' };
    for (const [kind, testID] of Object.entries(marks)) {
      const mark = (await page.getByTestId(testID).boundingBox())!;
      const [[x, y], [wordX, wordY]] = [centreOf(mark), centreOf(words[kind])];
      expect(Math.hypot(x - wordX, y - wordY), kind).toBeLessThan(8);
      expect(Math.abs(mark.width - words[kind].width), kind).toBeLessThan(12);
    }
  });

  await test.step('under Fit width, a hit at the foot of a page comes into view', async () => {
    for (let turn = 0; turn < 3; turn++) await viewer.control('rotate').click();
    await room.press('Fit width');
    await find.open('Search');
    await find.search('closing balance');
    await find.results.filter({ hasText: 'closing' }).click();
    await expect(page.getByTestId('picked-hit')).toBeInViewport({ ratio: 0.9 });
  });
});

test("a presenter's searching reaches nobody until a result is picked", async ({
  openDevice,
  server,
}) => {
  const { page } = await presentFile(await openDevice(), await pack());
  const follower = await joinMeeting(server.url, (await openMeetings(server))[0]!.id);
  const sent: string[] = [];
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  session.on('Network.webSocketFrameSent', ({ response }) => sent.push(response.payloadData));
  const find = new FindPage(page);
  await find.open('Search');
  await find.search('closing balance');
  await expect(find.outcome).toHaveText('1 result');
  // The room may still be reporting the shape of its pane.
  const isNews = (frame: string) => !/heartbeat|"page":1,"zoom":1,/.test(frame);
  expect(sent.filter(isNews)).toEqual([]);
  await find.results.click();
  await follower.next('viewstate', ({ view }) => view.page === 8);
  expect(sent.join()).not.toContain('closing');
});

test("of a thousand thumbnails those in view are painted, and they mark the presenter's page and notes", async ({
  openDevice,
  server,
}) => {
  const files = [
    { name: 'Long.pdf', content: await samplePdf({ pages: 1_000 }), pageCount: 1_000 },
  ];
  const host = await hostMeeting(server.url, { files });
  host.show({ page: 700 });
  const room = await RoomPage.enter(await openDevice());
  const find = new FindPage(room.page);
  await room.viewer.expectPage(700);
  await room.writeNote('Ask');
  host.show({ page: 702 });
  await room.viewer.expectPage(702);

  await find.open('Pages');
  const tile = (name) => find.thumbnails.and(room.button(name));
  await expect(tile('Page 702, Presenter')).toBeInViewport();
  await expect(tile('Page 700, Notes').locator('canvas[data-page="700"]')).toBeInViewport();
  expect(await find.thumbnails.count()).toBeLessThan(80);
  await tile('Page 702, Presenter').hover();
  await room.page.mouse.wheel(0, 100_000);
  await expect(tile('Page 1000').locator('canvas[data-page="1000"]')).toBeInViewport();
  await tile('Page 1000').click();
  await room.viewer.expectPage(1_000);
});

test.describe('with many papers', () => {
  const PAPERS = 20;
  test.use({ serverOptions: { env: { MAX_FILES: String(PAPERS) } } });

  test('a search reads them all, and leaves no worker running for each', async ({
    openDevice,
    server,
  }) => {
    const content = await samplePdf({ pages: 1, text: 'Zebrafinch' });
    const files = Array.from({ length: PAPERS }, (_, n) => ({ name: `${n}.pdf`, content }));
    await hostMeeting(server.url, { files: files.map((file) => ({ ...file, pageCount: 1 })) });
    const { page } = await RoomPage.enter(await openDevice());
    const find = new FindPage(page);
    await find.open('Search');
    await find.search('Zebrafinch');
    await expect(find.outcome).toHaveText(`${PAPERS} results`);
    const renderers = () => page.workers().filter((worker) => worker.url().includes('renderer'));
    await expect.poll(() => renderers().length).toBeLessThan(PAPERS / 2);
  });
});
