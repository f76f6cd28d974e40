import { randomUUID } from 'node:crypto';
import { WHITEBOARD_ID } from '@paperless/shared';
import { fireEvent, waitFor } from '@testing-library/react-native/pure';
import { sampleMp4, samplePdf } from '../../../testkit/samples';
import { hostMeeting, joinMeeting } from '../../../testkit/scriptedDevice';
import { prepareDraft } from './erasureSupport';
import { launchTablet, runApp, serverPerTest, Tablet, until } from './support';
import { TABLET_WINDOW } from './support/device';
import { touch } from './viewerSupport';

const [X, Y] = [TABLET_WINDOW.width / 2, TABLET_WINDOW.height / 2];

const room = serverPerTest();

async function enterRoom() {
  // First, since compiling the app would keep the host from answering its heartbeats.
  const tablet = await launchTablet({ serverUrl: room.server.url });
  const host = await hostMeeting(room.server.url, {
    agenda: ['Adopt the budget'],
    files: [
      { name: 'Plan.pdf', content: await samplePdf({ pages: 9 }), pageCount: 9 },
      { name: 'Site.mp4', content: await sampleMp4() },
    ],
  });
  await tablet.press('Join a meeting');
  await tablet.pressTestId('meeting-row');
  await tablet.screen.findByText('2/5');
  await tablet.screen.findByTestId('pane-left-page');
  const openTab = (name: string) => fireEvent.press(tablet.screen.getByRole('tab', { name }));
  return { host, tablet, screen: tablet.screen, openTab };
}

async function drag(wiggles = 0) {
  // The gesture takes the chosen tool in an effect.
  await new Promise(setImmediate);
  touch.down([0, X, Y]);
  for (let step = 1; step <= wiggles; step++) touch.move([0, X + (step % 2), Y + step / 10]);
  touch.move([0, X + 60, Y + 40]);
  touch.move([0, X + 120, Y + 80]);
  touch.up([0, X + 120, Y + 80]);
}

test('a participant follows, takes notes, draws, asks and votes, and hears of each change', async () => {
  const { host, tablet, screen } = await enterRoom();
  await tablet.press('Pen');
  await screen.findByLabelText('Blue');
  host.show({ page: 2 });
  await screen.findByText('2 / 9');
  await drag();
  await screen.findByRole('button', { name: 'Undo', disabled: false });
  host.show({ page: 5 });
  tablet.skipTime(2_000);
  await screen.findByText('5 / 9');
  await tablet.press('Text note');
  await tablet.type('Plan.pdf, page 5', 'Check the total');
  await tablet.press('Done');
  await tablet.press('Note index');
  const rows = await screen.findAllByTestId('note-row');
  expect(rows).toHaveLength(2);
  fireEvent.press(rows[0]);
  await screen.findByText('2 / 9');
  screen.getByText('Free');

  host.show({ materialId: WHITEBOARD_ID });
  await host.perform({ type: 'forceSync' });
  await screen.findByText('1 / 1');
  await tablet.press('Pen');
  await screen.findByRole('button', { name: 'Pen', selected: true });
  // So long a line travels in two parts, and one Undo takes both.
  await drag(1_200);
  const parts = [await host.next('stroke'), await host.next('stroke')];
  await tablet.press('Undo');
  tablet.skipTime(2_000);
  for (const { stroke } of parts) await host.next('undo', ({ strokeId }) => strokeId === stroke.id);
  await screen.findByRole('button', { name: 'Undo', disabled: true });

  const voteId = randomUUID();
  await tablet.press('Questions');
  await host.perform({ type: 'voteOpen', voteId, subject: 'Adopt the budget' });
  await screen.findByText('Vote open: Adopt the budget');
  await tablet.press('Send');
  await screen.findByText('Type a question first.');
  await tablet.type('Your question to the presenter', 'Who pays?');
  await tablet.press('Send');
  expect((await host.next('question')).question.text).toBe('Who pays?');
  await tablet.press('Close');
  await tablet.press('Against');
  await screen.findByText(/Recorded: Against/);
  await host.perform({ type: 'voteClose', voteId });
  await screen.findByText('Vote result');

  await room.server.restart();
  await waitFor(() =>
    expect(tablet.system.announcements).toEqual([
      'Free. You browse on your own.',
      'Synced. You follow the presenter.',
      'Vote open: Adopt the budget',
      'Type a question first.',
      'Recorded: Against. You can change it while the vote is open.',
      'Vote closed. For 0, against 1, abstain 0, not voted 1.',
      'The connection is lost. You can keep reading.',
      'The connection is back.',
    ]),
  );
  expect(tablet.pressBack()).toBe(true);
  await until(() => expect(screen.queryAllByText('Vote result').length).toBe(0));
});

test('a tablet that accepts the role has every tool of the presenter', async () => {
  const { host, tablet, screen, openTab } = await enterRoom();
  const { attendees } = await host.next('presence');
  await host.perform({ type: 'handOver', toDeviceId: attendees.at(-1).deviceId });
  await tablet.press('Accept');

  await tablet.press('Highlight');
  await screen.findByRole('button', { name: 'Highlight', selected: true });
  await drag();
  expect((await host.next('highlight')).highlight.page).toBe(1);
  for (const name of ['Zoom in', 'Highlight this view']) await tablet.press(name);
  expect((await host.next('highlight')).highlight.rect.h).toBeLessThan(1);
  await tablet.press('Force sync');
  await host.next('forceSync');

  openTab('Site.mp4');
  await tablet.press('Play');
  await host.next('viewstate', ({ view }) => view.videoPlaying);
  openTab('Plan.pdf');
  await tablet.press('Split');
  await host.next('viewstate', ({ view }) => view.split && view.rightPage === 2);
  await screen.findByTestId('pane-right');
  await tablet.press('Text note');
  await tablet.type('Plan.pdf, page 2', 'On the right');
  for (const name of ['Done', 'Note index']) await tablet.press(name);
  expect(await screen.findByTestId('note-row')).toHaveTextContent('Plan.pdf, page 2On the right');
  await tablet.press('Close');

  await host.perform({ type: 'question', questionId: randomUUID(), text: 'Who pays?' });
  for (const name of ['Questions inbox', 'Mark answered', 'Close']) await tablet.press(name);
  await host.next('question', ({ question }) => question.state === 'answered');

  for (const name of ['Start vote', 'Adopt the budget', 'Open vote']) await tablet.press(name);
  const { vote } = await host.next('voteOpen');
  await host.perform({ type: 'ballot', voteId: vote.id, choice: 'for' });
  await waitFor(() => expect(screen.getByTestId('tally-for').props.children).toBe(1));
  await tablet.press('Close vote');
  await screen.findByText('1 attendee has not voted. A closed vote is final.');
  await tablet.press('Close vote');
  await screen.findByText('Vote result');
  await tablet.press('Close');

  await tablet.pressTestId('end-meeting');
  await tablet.pressTestId('end-confirm');
  expect((await host.next('ended')).cause).toBe('presenterEnded');
});

test('a note that cannot be saved says so, and is saved once there is room', async () => {
  const { tablet, screen } = await enterRoom();
  const warning = /^Your notes could not be saved/;
  await tablet.press('Text note');
  tablet.disk.freeBytes = 0;
  await tablet.type('Plan.pdf, page 1', 'Check the total');
  await tablet.press('Done');
  await screen.findByText(warning);
  expect(tablet.disk.search('/notes/')).toEqual([]);

  tablet.disk.freeBytes = 2 ** 30;
  tablet.skipTime(5_000);
  await waitFor(() => expect(screen.queryAllByText(warning).length).toBe(0));
  expect(tablet.disk.search('/notes/')).toHaveLength(1);
});

test('the presenter sends the first state of a burst at once, and then only the last', async () => {
  const app = await runApp(new Tablet({ serverUrl: room.server.url }));
  await prepareDraft(app, 'Budget', 50);
  await app.meetings.begin();
  const attendance = app.meetings.attendance!;
  const follower = await joinMeeting(room.server.url, attendance.seat.meetingId);
  await until(() => expect(attendance.online).toBe(true));
  for (let page = 2; page <= 50; page++) attendance.views.change({ page });
  await follower.next('viewstate', ({ view }) => view.page === 50);
  const states = follower.socket.frames.filter((frame) => frame.type === 'viewstate');
  expect(states.map(({ view }) => view.page)).toEqual([2, 50]);
});
