import { SAMPLE_MARKS, samplePdf } from '../../testkit/samples';
import { scribble } from '../../testkit/scribbles';
import { hostMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { hostPlan } from '../fixtures/meetings';
import { centreOf, enterMeeting, type Box, type ViewerPage } from '../pages/ViewerPage';
import { press } from '../pages/controls';

/** A loop drawn just outside a box. */
async function circle(viewer: ViewerPage, { x, y, width, height }: Box) {
  const [left, top, right, bottom] = [x - 6, y - 6, x + width + 6, y + height + 6];
  await viewer.drag([left, top], [right, top], [right, bottom], [left, bottom], [left, top]);
}

test('a mark circled on a cropped, rotated page stays circled in every view', async ({
  openDevice,
  server,
}) => {
  const content = await samplePdf({
    pages: [{ cropBox: { x: 90, y: 150, width: 400, height: 560 }, rotate: 90 }],
  });
  const host = await hostMeeting(server.url, {
    files: [{ name: 'Plan.pdf', content, pageCount: 1 }],
  });
  const materialId = host.snapshot.meeting.materials[0]!.id;
  const page = await openDevice();
  const viewer = await enterMeeting(page);
  const { rgb } = SAMPLE_MARKS.green;
  const expectCircled = async (within = viewer.pane) => {
    const gap = async () => {
      const mark = await viewer.find(rgb, within);
      const loop = await within.getByTestId('ink').locator('path').boundingBox();
      if (!mark || !loop || loop.width < mark.width) return Infinity;
      const [[markX, markY], [loopX, loopY]] = [centreOf(mark), centreOf(loop)];
      // A screenshot places the mark only to the nearest pixel each way.
      return (Math.hypot(markX - loopX, markY - loopY) - Math.SQRT2) / mark.width;
    };
    await expect.poll(gap).toBeLessThan(0.05);
  };

  await viewer.expectPage(1);
  await viewer.expectColorAt(rgb, 0.9, 0.9);
  await press(page, 'Pen');
  await circle(viewer, (await viewer.find(rgb))!);
  await expectCircled();

  host.show({ rotation: 90 });
  await viewer.expectColorAt(rgb, 0.1, 0.9);
  await expectCircled();

  host.show({ rotation: 270, zoom: 4, offsetX: 0.9, offsetY: 0.9 });
  await expect(viewer.picture(1, 'detail')).toBeVisible();
  await viewer.expectColorAt(rgb, 0.9, 0.1);
  await expectCircled();

  host.show({ split: true, rightMaterialId: materialId, rightPage: 1 });
  await expectCircled(page.getByTestId('pane-right'));
  await expectCircled();

  await press(page, 'Note index');
  await expectCircled(page.getByTestId('thumbnail'));
});

test('pinching with the pen on zooms and leaves no stroke', async ({ openDevice, server }) => {
  await hostPlan(server);
  const page = await openDevice({ hasTouch: true });
  const viewer = await enterMeeting(page);
  const strokes = viewer.pane.locator('path');
  await press(page, 'Pen');

  const [x, y] = await viewer.at(0.5, 0.5);
  await viewer.pinch([x, y], 2);
  await expect(viewer.control('zoom-indicator')).toHaveText('200%');
  await expect(strokes).toHaveCount(0);

  // The next stroke is the only one, and it starts where the finger came down.
  await viewer.drag([x, y], [x + 90, y + 60]);
  await expect(viewer.pane.getByTestId('wet-ink')).toBeHidden();
  const [middleX, middleY] = centreOf((await strokes.boundingBox())!);
  expect(Math.hypot(middleX - (x + 45), middleY - (y + 30))).toBeLessThan(1);
});

test('on a page of 2,000 strokes, drawing touches none of the old ones', async ({
  openDevice,
  server,
}) => {
  await scribble(await hostPlan(server), 2_000);
  const page = await openDevice();
  const viewer = await enterMeeting(page);
  const ink = viewer.pane.getByTestId('ink');
  const strokeCount = () => ink.evaluate((layer) => layer.innerHTML.match(/"M|\dM/g)?.length);
  await expect.poll(strokeCount).toBe(2_000);
  const changes = await ink
    .locator('svg')
    .first()
    .evaluateHandle((oldStrokes) => {
      const seen = { count: 0, oldStrokes };
      const everything = { subtree: true, childList: true, attributes: true };
      new MutationObserver((records) => (seen.count += records.length)).observe(
        oldStrokes,
        everything,
      );
      return seen;
    });

  await press(page, 'Pen');
  await viewer.drag(
    await viewer.at(0.2, 0.2),
    await viewer.at(0.5, 0.7),
    await viewer.at(0.8, 0.3),
  );
  await expect.poll(strokeCount).toBe(2_001);
  expect(
    await changes.evaluate(({ count, oldStrokes }) => [count, oldStrokes.isConnected]),
  ).toEqual([0, true]);
});
