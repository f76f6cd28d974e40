import { randomUUID } from 'node:crypto';
import { WHITEBOARD_ID } from '@paperless/shared';
import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import { hostPlan } from '../fixtures/meetings';
import { RoomPage } from '../pages/RoomPage';

type Point = [number, number];

/** Sends what a stylus and the hand around it would. */
async function glassOf(page: Page) {
  const session = await page.context().newCDPSession(page);
  const pen = (type: string, [x, y]: Point) =>
    session.send('Input.dispatchMouseEvent', {
      ...{ type, x, y, pointerType: 'pen', button: 'left', clickCount: 1 },
      buttons: type === 'mouseReleased' ? 0 : 1,
    } as never);
  const touch = (type: string, ...points: Point[]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    } as never);
  return { pen, touch };
}

test('writing stays private, whole and on its page, whatever the presenter does', async ({
  openDevice,
  server,
}) => {
  const host = await hostPlan(server);
  const room = await RoomPage.enter(await openDevice());
  const { page, viewer } = room;
  await viewer.expectPage(1);
  await room.press('Pen');
  const [sheet, [x, y]] = [await viewer.sheetBox(), await viewer.at(0.2, 0.5)];

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 50, y);
  await expect(viewer.pane.getByTestId('wet-ink')).toBeAttached();
  host.show({ page: 2, zoom: 3 });
  host.show({ materialId: WHITEBOARD_ID });
  const voteId = randomUUID();
  await host.perform({ type: 'voteOpen', voteId, subject: 'Budget' });
  await expect(page.getByRole('button', { name: 'Show vote' })).toBeAttached();
  await page.mouse.move(x + 100, y);
  expect(await viewer.sheetBox()).toEqual(sheet);
  await page.mouse.up();
  await viewer.drag([x + 110, y], [x + 160, y]);
  await room.expectStrokes(2);

  // After a pause it catches up, and the private pen does not draw on the shared board.
  await expect(room.sheet).toContainText('Budget');
  await host.perform({ type: 'voteWithdraw', voteId });
  await expect(page.getByRole('tab', { name: 'Whiteboard', selected: true })).toBeVisible();
  await expect(room.button('Pen')).toHaveAttribute('aria-pressed', 'false');
  await viewer.drag([x, y], [x, y + 60]);
  await expect(room.badge).toHaveText('Synced');
  await room.press('Pen');
  await room.draw(0.8);
  const { stroke } = await host.next('stroke');
  expect(stroke.points[0]![1]).toBeCloseTo(0.8, 1);

  // Nor does it when the board changes sides in a split.
  const materialId = host.snapshot.meeting.materials[0]!.id;
  host.show({ split: true, materialId: WHITEBOARD_ID, rightMaterialId: materialId });
  await room.right.expectPage(1);
  host.show({ split: true, materialId, rightMaterialId: WHITEBOARD_ID });
  await expect(room.right.control('page-indicator')).toHaveText('1 / 1');
  await expect(room.button('Undo')).toHaveCount(1);

  host.show({ page: 1 });
  await expect(room.right.pane).toBeHidden();
  await room.expectStrokes(2);
  expect((await viewer.pane.locator('path').boundingBox())!.height).toBeLessThan(5);
});

test('a palm spoils no stylus stroke, and marker, eraser and text note keep to the page', async ({
  openDevice,
  server,
}) => {
  await hostPlan(server);
  const room = await RoomPage.enter(await openDevice({ hasTouch: true }));
  const { page, viewer } = room;
  const { pen, touch } = await glassOf(page);
  await viewer.expectPage(1);
  await room.press('Pen');
  const [sheet, [x, y]] = [await viewer.sheetBox(), await viewer.at(0.2, 0.3)];
  const palm: Point = [x + 150, y + 200];
  const wobbled: Point = [x + 162, y + 210];

  for (const [index, lands] of ['before', 'during', 'after'].entries()) {
    const level = y + 40 * index;
    if (lands === 'before') await touch('touchStart', palm);
    await pen('mousePressed', [x, level]);
    await pen('mouseMoved', [x + 50, level]);
    if (lands === 'during') await touch('touchStart', palm);
    if (lands !== 'after') await touch('touchMove', wobbled);
    if (lands === 'during') await touch('touchCancel');
    await pen('mouseMoved', [x + 100, level]);
    await pen('mouseReleased', [x + 100, level]);
    if (lands === 'after') await touch('touchStart', palm, [x + 190, y + 220]);
    if (lands === 'after') await touch('touchMove', wobbled, [x + 200, y + 235]);
    if (lands !== 'during') await touch('touchEnd');
    await room.expectStrokes(index + 1);
  }
  const lines = await viewer.pane.locator('path').getAttribute('d');
  expect(new Set(lines!.match(/L\d+/g)).size).toBe(1);
  expect(await viewer.sheetBox()).toEqual(sheet);
  await expect(room.badge).toHaveText('Synced');

  await room.press('Eraser');
  await viewer.drag([x + 70, y - 20], [x + 70, y + 50]);
  await room.expectStrokes(1);
  await room.press('Undo');
  await room.expectStrokes(3);
  await room.press('Marker');
  await room.draw(0.7);
  await expect(viewer.pane.locator('path').last()).toHaveAttribute('stroke', '#facc1566');

  await touch('touchStart', palm);
  await touch('touchMove', [x, palm[1]]);
  await touch('touchEnd');
  await viewer.expectPage(2);
  await room.expectStrokes(0);

  await room.press('Text note');
  await page.keyboard.type('Ask why');
  const field = page.getByTestId('text-note');
  await expect(field).toHaveValue('Ask why');
  const pane = await viewer.paneBox();
  expect((await field.boundingBox())!.x).toBeGreaterThan(pane.x + pane.width);
  await viewer.control('page-next').click();
  await expect(field).toHaveValue('');

  // The whiteboard is ready to draw on for whoever opens it.
  await room.press('Done', 'Pen');
  await room.openTab('Whiteboard');
  await room.draw();
  await room.expectStrokes(1);
  await room.press('Add page');
  await expect(viewer.control('page-indicator')).toHaveText('2 / 2');
  await room.press('Remove page');
  await expect(viewer.control('page-indicator')).toHaveText('1 / 1');
  await expect(room.button('Remove page')).toBeDisabled();
});
