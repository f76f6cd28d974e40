import { SAMPLE_MARKS, samplePdf } from '../../testkit/samples';
import { hostMeeting, joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { openMeetings } from '../fixtures/meetings';
import { centreOf, enterMeeting, presentFile, type Box } from '../pages/ViewerPage';

async function agenda(pages = 14) {
  return { name: 'Agenda.pdf', content: await samplePdf({ pages }), pageCount: pages };
}

/** The pane's edges and centre in page coordinates. */
function regionOf(pane: Box, sheet: Box) {
  const across = (x: number) => (x - sheet.x) / sheet.width;
  const down = (y: number) => (y - sheet.y) / sheet.height;
  const [x, y] = centreOf(pane);
  return {
    left: Math.max(0, across(pane.x)),
    top: Math.max(0, down(pane.y)),
    right: Math.min(1, across(pane.x + pane.width)),
    bottom: Math.min(1, down(pane.y + pane.height)),
    x: across(x),
    y: down(y),
  };
}

test('followers of every shape show all of the corner that the presenter zooms into', async ({
  openDevice,
}) => {
  const presenter = await presentFile(await openDevice({ hasTouch: true }), await agenda());
  const followers = await Promise.all(
    [
      { width: 1024, height: 768 },
      { width: 1440, height: 900 },
      { width: 768, height: 1024 },
    ].map(async (viewport) => enterMeeting(await openDevice({ viewport }))),
  );

  await presenter.pinch(await presenter.at(0.5, 0.5), 3);
  await expect(presenter.control('zoom-indicator')).toHaveText('300%');
  const [x, y] = centreOf(await presenter.paneBox());
  for (let drags = 0; drags < 2; drags++) await presenter.drag([x + 300, y + 280], [x, y - 280]);
  const meant = regionOf(await presenter.paneBox(), await presenter.sheetBox());
  expect(meant.right).toBeCloseTo(1, 2);
  expect(meant.bottom).toBeCloseTo(1, 2);
  expect(meant.top).toBeCloseTo(2 / 3, 2);

  for (const follower of followers) {
    const shown = async () => regionOf(await follower.paneBox(), await follower.sheetBox());
    await expect.poll(async () => (await shown()).y).toBeCloseTo(meant.y, 2);
    const region = await shown();
    expect(region.x).toBeCloseTo(meant.x, 2);
    expect(Math.max(region.left - meant.left, region.top - meant.top)).toBeLessThan(0.005);
    expect(Math.min(region.right, region.bottom)).toBeGreaterThan(0.995);
    await expect(follower.control('zoom-indicator')).toHaveText('300%');

    // The sharp picture of the region lies where the page's own mark is.
    await expect(follower.picture(1, 'detail')).toBeVisible();
    await follower.expectColorAt(SAMPLE_MARKS.magenta.rgb, 0.9, 0.9);
  }
});

test('a latecomer opens on the page shown, and a turn that is taken back leaves no picture', async ({
  openDevice,
  server,
}) => {
  const presenter = await hostMeeting(server.url, { files: [await agenda()] });
  presenter.show({ page: 7 });
  const follower = await enterMeeting(await openDevice());
  await follower.expectPage(7);
  const pixelHeight = () => follower.picture(7).evaluate(({ height }) => height / devicePixelRatio);
  const { height } = await follower.sheetBox();
  await expect.poll(pixelHeight).toBeCloseTo(height, 0);

  await expect(follower.pane.locator('canvas')).toHaveCount(3);
  // With frames held back, as in a hidden tab, the turn to page 8 is not rendered.
  await follower.page.evaluate(() => void (window.requestAnimationFrame = () => 0));
  presenter.show({ page: 8 });
  await expect(follower.picture(8)).toBeAttached();
  expect(await follower.control('page-indicator').textContent()).toBe('7 / 14');
  presenter.show({ page: 7, zoom: 1.01 });
  await follower.expectPage(7);
  await expect(follower.picture(8)).toHaveCount(0);
});

test('a far page that was painted ahead takes the place of the last with no blank sheet', async ({
  openDevice,
  server,
}) => {
  // More than are kept decoded at this density.
  const PAGES = 24;
  const FAR = PAGES - 1;
  const presenter = await hostMeeting(server.url, { files: [await agenda(PAGES)] });
  const page = await openDevice({ deviceScaleFactor: 2 });
  const seen = await page.evaluateHandle(() => {
    const counts = { compressed: 0, blanks: 0 };
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function (...given) {
      counts.compressed++;
      toBlob.apply(this, given);
    };
    return counts;
  });
  const follower = await enterMeeting(page);
  await expect
    .poll(() => seen.evaluate(({ compressed }) => compressed), { timeout: 60_000 })
    .toBeGreaterThanOrEqual(PAGES);

  await seen.evaluate((counts) => {
    // pdf.js paints nothing without frames.
    window.requestAnimationFrame = () => 0;
    new MutationObserver(() => {
      if (!document.querySelector('canvas[data-page]')) counts.blanks++;
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  presenter.show({ page: FAR });
  await expect(follower.picture(FAR)).toBeAttached();
  expect(await seen.evaluate(({ blanks }) => blanks)).toBe(0);
});

test('a burst of zoom updates and then a page turn end on the last state', async ({
  openDevice,
  server,
}) => {
  const presenter = await presentFile(await openDevice(), await agenda());
  const follower = await enterMeeting(await openDevice());
  const [{ id }] = await openMeetings(server);
  const listener = await joinMeeting(server.url, id);

  // A trackpad's pinch reaches the page as wheel events with Ctrl held.
  await presenter.sheet.evaluate((sheet) => {
    const pinch = {
      bubbles: true,
      ctrlKey: true,
      deltaY: -Math.LN2 * 2,
      clientX: 640,
      clientY: 400,
    };
    for (let update = 0; update < 50; update++) sheet.dispatchEvent(new WheelEvent('wheel', pinch));
    sheet.dispatchEvent(new KeyboardEvent('keydown', { key: 'ArrowRight', bubbles: true }));
  });

  const { view } = await listener.next('viewstate', (frame) => frame.view.page === 2);
  expect(view.zoom).toBeCloseTo(2, 2);
  for (const device of [presenter, follower]) {
    await device.expectPage(2);
    await expect(device.control('zoom-indicator')).toHaveText('200%');
  }
  // The organiser's rail is wider, so the panes' centres differ.
  const [followed, presented] = await Promise.all(
    [follower, presenter].map(async (device) => {
      const sheet = await device.sheetBox();
      return { ...sheet, x: sheet.x - centreOf(await device.paneBox())[0] };
    }),
  );
  expect(followed).toEqual(presented);
});

test('a reader pages, zooms and moves by swipe, key, wheel and button', async ({
  openDevice,
  server,
}) => {
  await hostMeeting(server.url, { files: [await agenda()] });
  const page = await openDevice();
  const viewer = await enterMeeting(page);
  await viewer.expectPage(1);
  const whole = await viewer.sheetBox();
  const [x, y] = centreOf(whole);

  await test.step('touching a page that does not move keeps the device in sync', async () => {
    await viewer.drag([x, y], [x, y + 100]);
    await viewer.drag([x, y], [x + 150, y]);
    await page.mouse.wheel(0, 200);
    await expect(page.getByTestId('sync-badge')).toContainText('Synced');
  });

  await test.step('paging', async () => {
    await viewer.drag([x, y], [x - 150, y + 10]);
    await viewer.expectPage(2);
    await expect(page.getByTestId('sync-badge')).toContainText('Free');
    await page.keyboard.press('ArrowRight');
    await viewer.expectPage(3);

    await viewer.goTo(15);
    await expect(page.getByText('Enter a page from 1 to 14.')).toBeVisible();
    await page.keyboard.press('ArrowLeft');
    await expect(viewer.control('page-indicator')).toHaveText('3 / 14');
    await page.getByTestId('go-to-page').fill(' １４ ');
    await page.keyboard.press('Enter');
    await viewer.expectPage(14);
    await expect(viewer.control('page-next')).toBeDisabled();
  });

  await test.step('zooming and moving', async () => {
    await page.mouse.dblclick(x, y);
    await expect(viewer.control('zoom-indicator')).toHaveText('200%');
    await expect.poll(async () => (await viewer.sheetBox()).width).toBeCloseTo(2 * whole.width, 0);
    const top = (await viewer.sheetBox()).y;
    await page.mouse.wheel(0, 100);
    await expect.poll(async () => (await viewer.sheetBox()).y).toBeCloseTo(top - 100, 0);
    await viewer.control('zoom-indicator').click();
    await page.getByRole('button', { name: 'Move up' }).click();
    await expect.poll(async () => (await viewer.sheetBox()).y).toBeGreaterThan(top);
  });

  await test.step('6× is as sharp as the screen', async () => {
    for (let step = 0; step < 3; step++) await viewer.control('zoom-in').click();
    await expect(viewer.control('zoom-indicator')).toHaveText('600%');
    const pixelsPerPoint = () =>
      viewer
        .picture(14, 'detail')
        .evaluate(
          (canvas: HTMLCanvasElement) => canvas.width / canvas.getBoundingClientRect().width,
        );
    await expect.poll(pixelsPerPoint).toBeCloseTo(1, 1);
    await page.getByRole('button', { name: 'Whole page' }).click();
    await expect.poll(() => viewer.sheetBox()).toEqual(whole);
  });
});

test('a corrupt PDF says so, the next one still opens, and the end leaves no trace of either', async ({
  openDevice,
  server,
}) => {
  const broken = { name: 'Broken.pdf', content: Buffer.from('%PDF-1.7\nno more'), pageCount: 2 };
  const host = await hostMeeting(server.url, { files: [broken, await agenda(2)] });
  const viewer = await enterMeeting(await openDevice());
  await expect(viewer.pane.getByText('Cannot open this file.')).toBeVisible();

  host.show({ materialId: host.snapshot.meeting.materials[1]!.id, page: 2 });
  await viewer.expectPage(2);
  await expect(viewer.pane.getByText('Cannot open this file.')).toBeHidden();

  const pixelsLeft = await viewer.watchCanvases();
  await host.command({ type: 'end' });
  await expect.poll(() => viewer.page.workers()).toEqual([]);
  expect(await pixelsLeft()).toBe(0);
});
