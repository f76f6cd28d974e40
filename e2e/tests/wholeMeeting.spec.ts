import { sampleMp4, samplePdf } from '../../testkit/samples';
import { expect, test } from '../fixtures';
import { hostThroughScreens } from '../pages/LibraryPage';
import { RoomPage } from '../pages/RoomPage';

const each = (rooms: RoomPage[], check: (room: RoomPage) => Promise<unknown>) =>
  Promise.all(rooms.map(check));

test('Acceptance 9: a five-device meeting uses every feature, and four attendees tally 2, 1, 0 and 1', async ({
  openDevice,
  server,
}) => {
  test.slow();
  const pages = await Promise.all(
    ['Chair', 'Ben', 'Cleo', 'Dev', 'Emi'].map((name) => openDevice({ name })),
  );
  await hostThroughScreens(pages[0], {
    agenda: ['Minutes', 'Adopt the budget'],
    files: [
      { name: 'Plan.pdf', content: Buffer.from(await samplePdf({ pages: 14 })) },
      { name: 'Site.mp4', content: Buffer.from(await sampleMp4()) },
    ],
  });
  const chair = new RoomPage(pages[0]);
  const [ben, cleo, dev] = await Promise.all(pages.slice(1, 4).map(RoomPage.enter));
  const everyone = [chair, ben, cleo, dev];

  await test.step('vote', async () => {
    await chair.press('Start vote', 'Adopt the budget', 'Open vote');
    await cleo.vote('Abstain');
    await Promise.all([chair.vote('For'), ben.vote('For'), cleo.vote('Against')]);
    await chair.expectTally([2, 1, 0, 1]);
    await dev.press('Close');
    await chair.press('Close vote', 'Close vote');
    await each(everyone, (room) => room.expectTally([2, 1, 0, 1]));
    await each(everyone, (room) => room.press('Close'));
  });

  const emi = await RoomPage.enter(pages[4]);
  everyone.push(emi);
  await emi.press('Agenda');
  await emi.expectTally([2, 1, 0, 1]);
  await emi.press('Close');

  await test.step('highlight, private notes and split', async () => {
    await ben.viewer.goTo(9);
    await ben.press('Pen');
    await ben.draw();
    await ben.expectStrokes(1);
    await chair.viewer.goTo(4);
    await chair.press('Highlight');
    await chair.draw();
    await ben.press('Show', 'Pen');
    await ben.viewer.expectPage(4);
    await each([ben, cleo], (room) => expect(room.page.getByTestId('highlight')).toBeVisible());
    await chair.viewer.goTo(9);
    await chair.press('Highlight', 'Split', 'Force sync');
    await each(everyone, (room) => room.right.expectPage(10));
    await Promise.all([ben.expectStrokes(1), cleo.expectStrokes(0)]);
    await chair.openTab('Whiteboard', 'Right pane');
    await expect(emi.right.control('page-indicator')).toHaveText('1 / 1');
    await chair.press('Split');
  });

  await test.step('video', async () => {
    await chair.openTab('Site.mp4');
    await chair.press('Play');
    await expect.poll(() => dev.viewer.playback()).toMatchObject({ paused: false, muted: true });
    await chair.press('Pause');
    await expect.poll(() => dev.viewer.playback()).toMatchObject({ paused: true });
  });

  await test.step('whiteboard and questions, across a restart of the server', async () => {
    await chair.openTab('Whiteboard');
    await chair.press('Add page');
    for (const [index, room] of [cleo, dev].entries()) {
      await expect(room.viewer.control('page-indicator')).toHaveText('2 / 2');
      await room.press('Pen');
      await room.draw(0.3 + index * 0.3);
    }
    await emi.press('Questions');
    await emi.sheet.getByRole('textbox').fill('Who pays?');
    await emi.press('Send');
    await expect(chair.page.getByTestId('questions-inbox')).toContainText('1');
    await each(everyone, (room) => room.expectStrokes(2));

    await server.kill();
    await expect(chair.reconnecting).toBeVisible();
    await server.restart();
    await each(everyone, (room) => expect(room.page.getByText('Reconnecting')).toHaveCount(0));
    await cleo.press('Undo');
    await each(everyone, (room) => room.expectStrokes(1));
  });

  await test.step('hand over, with the inbox', async () => {
    await chair.offerRoleTo('Ben');
    await ben.press('Accept', 'Questions inbox', 'Mark answered', 'Close');
    await expect(emi.page.getByTestId('question-row')).toContainText('Answered');
  });

  await test.step('removal, leaving and the end', async () => {
    await chair.press('Attendees 5/5', 'Remove Emi', 'Remove');
    await dev.press('Leave');
    await dev.page.getByTestId('leave-confirm').click();
    await expect(chair.page.getByTestId('attendee-row')).toHaveCount(3);
    await ben.end();
    await expect(cleo.page.getByRole('heading', { name: 'Meeting ended' })).toBeVisible();
    await each(everyone, (room) => expect(room.viewer.pane).toBeHidden());
  });
});
