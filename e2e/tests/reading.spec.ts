import { randomUUID } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { sampleMp4, samplePdf } from '../../testkit/samples';
import { hostMeeting, joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { hostPlan, openMeetings, planPdf } from '../fixtures/meetings';
import { hostThroughScreens } from '../pages/LibraryPage';
import { RoomPage } from '../pages/RoomPage';
import type { ViewerPage } from '../pages/ViewerPage';

const TABLET = { viewport: { width: 1180, height: 820 } };

/** How high 11 pt text on an A4 page is on the screen. */
const textSize = async (viewer: ViewerPage) => (11 * (await viewer.sheetBox()).width) / 595;

/** The shares of the page's height at the pane's top and foot. */
async function rowsInView(viewer: ViewerPage) {
  const [sheet, pane] = [await viewer.sheetBox(), await viewer.paneBox()];
  const share = (y: number) => Math.round((100 * (y - sheet.y)) / sheet.height) / 100 + 0;
  return { top: share(pane.y), foot: share(pane.y + pane.height) };
}

test('Fit width makes A4 readable, follows the presenter while Synced, and is remembered', async ({
  openDevice,
  server,
}) => {
  const host = await hostPlan(server);
  const materialId = host.snapshot.meeting.materials[0]!.id;
  const room = await RoomPage.enter(await openDevice(TABLET));
  const { viewer, page } = room;
  const rows = () => rowsInView(viewer);

  await room.press('Fit width');
  await expect.poll(() => textSize(viewer)).toBeGreaterThanOrEqual(18);
  await expect.poll(rows).toMatchObject({ top: 0 });
  await page.keyboard.press('Space');
  await expect.poll(async () => (await rows()).top).toBeGreaterThan(0.3);
  await host.perform({ type: 'forceSync' });
  await expect.poll(rows).toMatchObject({ top: 0 });
  await page.keyboard.press('Space');
  await expect.poll(async () => (await rows()).top).toBeGreaterThan(0.3);

  host.show({ page: 2 });
  await viewer.expectPage(2);
  await expect.poll(rows).toMatchObject({ top: 0 });
  const rect = { x: 0.2, y: 0.92, w: 0.3, h: 0.03 };
  await host.perform({
    type: 'highlight',
    highlight: { id: randomUUID(), materialId, page: 2, rect },
  });
  await expect.poll(rows).toMatchObject({ foot: 1 });
  host.show({ page: 3, zoom: 4, offsetY: 0.5, paneAspect: 1.5 });
  await expect.poll(async () => (await rows()).top + (await rows()).foot).toBeCloseTo(1, 1);

  host.show({ page: 4 });
  await viewer.expectPage(4);
  await viewer.control('zoom-in').click();
  await expect(viewer.control('zoom-indicator')).toHaveText('300%');
  host.show({ page: 5 });
  await viewer.expectPage(5);
  await expect(viewer.control('zoom-indicator')).toHaveText('300%');
  await viewer.control('zoom-out').click();
  await expect(room.badge).toHaveText('Synced');

  await page.reload();
  await viewer.expectPage(5);
  await expect.poll(() => textSize(viewer)).toBeGreaterThanOrEqual(18);

  // Reading on leaves the presenter's page.
  await page.mouse.move(...(await viewer.at(0.5, 0.2)));
  await page.mouse.wheel(0, 2_000);
  await expect.poll(rows).toMatchObject({ foot: 1 });
  await page.mouse.wheel(0, 2_000);
  await viewer.expectPage(6);
  await expect(room.badge).toHaveText('FreePresenter: page 5');
  await expect.poll(rows).toMatchObject({ top: 0 });
  await viewer.drag(await viewer.at(0.5, 0.1), await viewer.at(0.5, 0.3));
  await viewer.expectPage(5);
  await expect.poll(rows).toMatchObject({ foot: 1 });

  // A Free reader lower on the same page is told of a highlight at its top.
  const top = { id: randomUUID(), materialId, page: 5, rect: { ...rect, y: 0.05 } };
  await host.perform({ type: 'highlight', highlight: top });
  await room.press('Show');
  await expect.poll(rows).toMatchObject({ top: 0 });

  await page.keyboard.press('End');
  await viewer.expectPage(14);
  await page.keyboard.press('Home');
  await viewer.expectPage(1);
  await room.press('Hide tools');
  await expect.poll(() => textSize(viewer)).toBeGreaterThan(21);
  await room.press('Show tools', 'Fit width');
  await expect(viewer.control('zoom-indicator')).toHaveText('100%');
});

test('both panes of a split are mirrored and equally high, and each paper keeps its place', async ({
  openDevice,
  server,
}) => {
  const presenter = new RoomPage(await openDevice({ viewport: { width: 1024, height: 600 } }));
  const files = [await planPdf(), { name: 'Site.mp4', content: sampleMp4() }];
  await hostThroughScreens(presenter.page, { files });
  const follower = await RoomPage.enter(await openDevice());
  for (const tool of await presenter.page.getByRole('toolbar').getByRole('button').all()) {
    await expect(tool).toBeInViewport({ ratio: 1 });
  }

  await presenter.viewer.control('zoom-in').click();
  await presenter.viewer.control('rotate').click();
  await presenter.openTab('Site.mp4');
  await expect(follower.viewer.control('video-time')).toHaveText('0:00 / 0:20');
  const seekBar = presenter.viewer.control('video-seek');
  const { width } = (await seekBar.boundingBox())!;
  for (const share of [0.5, 0.53]) {
    await seekBar.click({ position: { x: share * width, y: 22 } });
    const { ms } = await presenter.viewer.playback();
    await expect.poll(async () => (await follower.viewer.playback()).ms).toBeCloseTo(ms, -1);
  }
  await presenter.writeNote('The crane');
  await presenter.openTab('Plan.pdf');
  await expect(follower.viewer.control('zoom-indicator')).toHaveText('150%');
  const turned = await follower.viewer.sheetBox();
  expect(turned.width).toBeGreaterThan(turned.height);

  // The presenter's own note opens for them alone.
  await presenter.press('Note index');
  await presenter.page.getByTestId('note-row').getByText('Site.mp4, 0:11').click();
  await expect(presenter.viewer.control('video-time')).toHaveText('0:11 / 0:20');
  await presenter.press('Back to the room', 'Split');
  await follower.right.expectPage(2);
  await follower.viewer.expectPage(1);

  await presenter.right.control('zoom-in').click();
  await expect(follower.right.control('zoom-indicator')).toHaveText('150%');
  await follower.right.control('zoom-in').click();
  await expect(follower.badge).toContainText('Free');
  const [{ id } = { id: '' }] = await openMeetings(server);
  await (await joinMeeting(server.url, id, { name: 'Ines' })).disconnect();
  await presenter.press('Attendees 3/5');
  await expect(presenter.sheet).toContainText('Offline');
  await presenter.press('Close', 'Force sync');
  await expect(presenter.page.getByText(/Offline: Ines\./).first()).toBeVisible();
  await expect(follower.right.control('zoom-indicator')).toHaveText('150%');

  await presenter.openTab('Site.mp4', 'Right pane');
  await presenter.right.control('video-play').click();
  await expect.poll(() => follower.right.playback()).toMatchObject({ paused: false });
  expect((await follower.right.playback()).ms).toBeGreaterThan(10_000);
  for (const { viewer, right } of [presenter, follower]) {
    expect((await right.paneBox()).height).toBe((await viewer.paneBox()).height);
  }
});

/** Its third page is one shape that takes minutes, in steps between which pdf.js cannot stop. */
async function deckWithSlowSlide() {
  const pdf = await PDFDocument.load(await samplePdf({ pages: 9 }));
  const { context } = pdf;
  const corners = Array.from(
    { length: 20_000 },
    (_, n) => `${(n * 271) % 595} ${(n * 419) % 842} l`,
  );
  const form = { Subtype: 'Form', BBox: [0, 0, 595, 842] };
  const shape = context.register(context.flateStream(`0 0 m ${corners.join(' ')} B*`, form));
  const { node } = pdf.getPage(2);
  const name = node.newXObject('Shape', shape);
  node.addContentStream(context.register(context.flateStream(`${name.toString()} Do `.repeat(40))));
  return { name: 'Deck.pdf', content: await pdf.save(), pageCount: 9 };
}

test('a slide that is slow to draw says that it is coming, and holds up no other', async ({
  openDevice,
  server,
}) => {
  const host = await hostMeeting(server.url, { files: [await deckWithSlowSlide()] });
  host.show({ page: 3 });
  const { viewer } = await RoomPage.enter(await openDevice());
  const sign = viewer.pane.getByRole('progressbar', { name: 'Drawing the page…' });
  await expect(sign).toBeVisible();

  // Each of these has the slow slide, or has had it, in one or both sets of workers.
  for (const page of [4, 3, 8, 2, 9]) {
    host.show({ page });
    if (page === 3) await expect(sign).toBeVisible();
    else await viewer.expectPage(page);
  }
  await expect(sign).toBeHidden();
});
