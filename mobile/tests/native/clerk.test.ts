import { randomUUID } from 'node:crypto';
import { act, waitFor } from '@testing-library/react-native/pure';
import { joinMeeting } from '../../../testkit/scriptedDevice';
import { prepareDraft } from './erasureSupport';
import { runApp, serverPerTest, Tablet } from './support';

const room = serverPerTest();

/** As strict as the library: it needs a page, and an iPad rejects when its dialog is cancelled. */
function printer() {
  const pages: string[] = [];
  const printAsync = async ({ html }) => {
    if (!html) throw new Error('Must provide either `html` or `uri` to print');
    pages.push(html);
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  };
  return { pages, standIns: { 'expo-print': { printAsync } } };
}

async function inTheChair(standIns = {}) {
  const tablet = new Tablet({ serverUrl: room.server.url, standIns });
  const app = await runApp(tablet);
  await prepareDraft(app, 'Budget', 3);
  await app.meetings.begin();
  const { meetingId } = app.meetings.attendance!.seat;
  await tablet.relaunch();
  await tablet.screen.findByText('1 / 3');
  const guest = await joinMeeting(room.server.url, meetingId);
  await tablet.screen.findByText('2/5');
  return { tablet, guest };
}

const toasts = (tablet: Tablet) => tablet.screen.queryAllByTestId('toast');

test('minutes outlive a full disk and a kill, Leave warns of an open vote, and the record prints', async () => {
  const { pages, standIns } = printer();
  const { tablet, guest } = await inTheChair(standIns);
  await tablet.press('Minutes');
  const mend = tablet.disk.fail('store', { path: 'summary.' });
  await tablet.type('General', 'Agreed');
  await tablet.screen.findByText(/^Not saved yet/);
  mend();
  await tablet.type('General', 'Agreed <all>');
  await waitFor(() => expect(tablet.screen.queryAllByText(/^Not saved yet/).length).toBe(0));
  act(() => void tablet.pressBack());
  await waitFor(() => expect(tablet.screen.queryAllByTestId('minutes-field').length).toBe(0));
  await tablet.relaunch();

  await tablet.press('Hand over');
  await tablet.press(new RegExp(guest.name));
  await guest.next('handOver');
  await guest.perform({ type: 'handOverAnswer', accept: true });
  await guest.perform({ type: 'question', questionId: randomUUID(), text: 'Who pays?' });
  await tablet.press('Take role back');
  await tablet.press('Questions inbox');
  await tablet.screen.findByText('Who pays?');
  expect(tablet.system.announcements.filter((said) => said.startsWith('New question'))).toEqual([]);
  await guest.perform({ type: 'question', questionId: randomUUID(), text: 'When?' });
  await tablet.screen.findByText(/^New question from/);
  await tablet.press('Close');

  await tablet.press('Hand over');
  await tablet.press(new RegExp(guest.name));
  await guest.next('handOver');
  await guest.perform({ type: 'handOverAnswer', accept: true });
  await guest.perform({ type: 'voteOpen', voteId: randomUUID(), subject: 'Adopt it' });
  await tablet.screen.findByRole('button', { name: 'Abstain' });
  await tablet.press('Close');
  await tablet.press('Leave');
  await tablet.screen.findByText(/^A vote is still open/);
  await tablet.pressTestId('leave-confirm');
  await tablet.press('Print');
  await tablet.screen.findByText(/^The server deleted its copies/);
  expect(pages).toEqual([expect.stringContaining('Agreed &lt;all&gt;')]);
  expect(toasts(tablet)).toHaveLength(0);
});

test('a second mount keeps the papers, a double tap acts once, and a repeated message is said again', async () => {
  const { tablet, guest } = await inTheChair();
  const files = () => tablet.disk.search('%PDF');
  const [before, sockets] = [files(), guest.socket.frames.length];
  // As Android does when the font size changes: the JavaScript runs on.
  tablet.screen.unmount();
  await tablet.launch();
  await tablet.pressTestId('page-next');
  await guest.next('viewstate', ({ view }) => view.page === 2);
  expect(files()).toEqual(before);
  expect(guest.socket.frames.slice(sockets).map(({ type }) => type)).not.toContain('presence');

  const forceSync = await tablet.screen.findByRole('button', { name: 'Force sync' });
  for (const timestamp of [1_000, 1_200, 2_000]) {
    tablet.fire.press(forceSync, { nativeEvent: { pageX: 50, pageY: 400, timestamp } });
  }
  await tablet.pressTestId('page-next');
  await guest.next('viewstate', ({ view }) => view.page === 3);
  expect((await guest.connect()).forceSyncCount).toBe(2);
  await waitFor(() => {
    expect(
      tablet.system.announcements.filter((said) => /^Everyone follows/.test(said)),
    ).toHaveLength(2);
    expect(toasts(tablet)).toHaveLength(1);
  });
});
