import { randomUUID } from 'node:crypto';
import { WHITEBOARD_ID } from '@paperless/shared';
import { stroke } from '../../testkit/scriptedCommands';
import { joinMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { hostPlan } from '../fixtures/meetings';
import { RoomPage } from '../pages/RoomPage';

test('Acceptance 10: the Note index lists exactly pages 2 and 5, and jumps', async ({
  openDevice,
  server,
}) => {
  const host = await hostPlan(server);
  const room = await RoomPage.enter(await openDevice());
  await room.press('Pen');
  for (const page of [5, 3, 2]) {
    host.show({ page });
    await room.viewer.expectPage(page);
    if (page === 5) await room.writeNote('Ask about <b>costs</b>');
    else await room.draw();
    if (page === 3) await room.press('Undo');
  }
  await expect(room.badge).toHaveText('Synced');

  await room.page.reload();
  await room.press('Note index');
  const rows = room.page.getByTestId('note-row');
  await expect(rows).toHaveText(['Plan.pdf, page 2', 'Plan.pdf, page 5Ask about <b>costs</b>']);
  await rows.last().click();
  await room.viewer.expectPage(5);
  await expect(room.badge).toContainText('Free');
});

test('Repeated taps and reconnects give one ballot, and a voter who leaves still counts', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const host = await hostPlan(server);
  const leaver = await joinMeeting(server.url, host.meetingId);
  const proxy = await openProxy();
  const room = await RoomPage.enter(await openDevice({ via: proxy }));
  const voteId = randomUUID();
  await host.perform({ type: 'voteOpen', voteId, subject: 'Adopt the plan' });
  await leaver.perform({ type: 'ballot', voteId, choice: 'for' });
  await expect(room.sheet).toContainText('Adopt the plan');
  await expect(room.sheet.getByTestId('tally-for')).toBeHidden();

  const resume = proxy.inject({ kind: 'stall' });
  await room.press('For', 'For', 'For', 'For', 'For', 'Against');
  await expect(room.sheet).toContainText('Sending your ballot');
  resume();
  await expect(room.sheet).toContainText('Recorded: Against.');
  for (let round = 0; round < 3; round++) {
    proxy.inject({ kind: 'cut' });
    await expect(room.sheet).toContainText('Voting needs a connection.');
    await expect(room.button('For')).toBeDisabled();
    proxy.heal();
    await expect(room.sheet).toContainText('Recorded: Against.');
  }

  await leaver.leave();
  await host.perform({ type: 'voteClose', voteId });
  await room.expectTally([1, 1, 0, 1]);
  await expect(room.sheet).toContainText('Tied');
});

test('A late joiner gets the split, the vote and the strokes, and what it draws offline arrives once', async ({
  openDevice,
  openProxy,
  server,
}) => {
  const host = await hostPlan(server);
  const rightMaterialId = host.snapshot.meeting.materials[0]!.id;
  host.show({ materialId: WHITEBOARD_ID, split: true, rightMaterialId, rightPage: 13 });
  await host.perform(stroke());
  await host.perform({ type: 'voteOpen', voteId: randomUUID(), subject: 'Adopt the plan' });

  const proxy = await openProxy();
  const room = await RoomPage.enter(await openDevice({ via: proxy }));
  await expect(room.sheet).toContainText('Adopt the plan');
  await room.press('Close', 'Pen');
  await room.right.expectPage(13);
  await room.expectStrokes(1);
  await expect(room.button('Undo').first()).toBeDisabled();

  proxy.inject({ kind: 'cut' });
  await expect(room.reconnecting).toBeVisible();
  for (const down of [0.4, 0.6, 0.8]) await room.draw(down);
  await room.button('Undo').first().click();
  await room.press('Questions');
  await room.sheet.getByRole('textbox').fill('Who pays?');
  await room.press('Send');
  await host.perform(stroke());
  await room.press('Close');

  proxy.heal();
  await room.expectStrokes(4);
  await room.press('Questions');
  await expect(room.page.getByTestId('question-row')).toHaveCount(1);
  await host.next('question');
  const { whiteboard, questions } = await host.connect();
  expect([whiteboard[0]!.strokes.length, questions.length]).toEqual([4, 1]);
});
