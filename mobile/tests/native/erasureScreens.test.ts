import { randomUUID } from 'node:crypto';
import { TIMINGS } from '@paperless/shared';
import { joinMeeting, ScriptedDevice } from '../../../testkit/scriptedDevice';
import {
  expectNothingLeft,
  hostMarkedMeeting,
  MARKER,
  MINUTE,
  prepareDraft,
  receiptOf,
  seatWithContent,
} from './erasureSupport';
import { selectSeat } from '../../src/store/selectors';
import { runApp, serverPerTest, Tablet, until } from './support';

const room = serverPerTest();
const newTablet = () => new Tablet({ serverUrl: room.server.url });

async function inTheRoom() {
  const host = await hostMarkedMeeting(room.server);
  const { tablet, deviceId } = await seatWithContent(host, newTablet());
  await tablet.relaunch();
  await tablet.screen.findByRole('button', { name: 'Abstain' });
  await tablet.press('Close');
  return { host, tablet, deviceId };
}

test('a failed deletion is shown and retried, and no receipt goes out', async () => {
  const { host, tablet, deviceId } = await inTheRoom();
  await until(() => expect(tablet.window).toEqual({ staysOn: true, isCovered: true }));
  const mend = tablet.disk.fail('delete', { path: 'meetings' });
  await host.perform({ type: 'end' });
  await tablet.screen.findByText('The files could not be erased yet');
  await tablet.relaunch();
  await tablet.screen.findByText('The files could not be erased yet');
  expect(tablet.screen.queryByText('Meeting ended')).toBeNull();
  expect(await receiptOf(host, deviceId)).toBeNull();

  mend();
  tablet.skipTime(2_000);
  await tablet.screen.findByText('Meeting ended');
  expectNothingLeft(tablet);
  await until(async () => expect(await receiptOf(host, deviceId)).not.toBeNull());
});

test('a rendering error shows a way back into the meeting, and the end still shows', async () => {
  const { host, tablet } = await inTheRoom();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const pdf = tablet.process!.standIns.get('react-native-pdf') as { default: unknown };
  const working = pdf.default;
  const fail = async () => {
    pdf.default = () => {
      throw new Error('Broken');
    };
    await tablet.pressTestId('page-next');
    await tablet.screen.findByText('This screen could not be shown');
    pdf.default = working;
  };
  await fail();
  await tablet.press('Back to the meeting');
  await tablet.press('Close');
  await tablet.screen.findByText('2 / 3');
  await fail();
  await host.perform({ type: 'end' });
  await tablet.screen.findByText('Meeting ended');
  await until(() => expect(tablet.window).toEqual({ staysOn: false, isCovered: false }));
  logged.mockRestore();
});

test('a host that was away at the end collects the vote that it missed, and later receipts', async () => {
  const tablet = newTablet();
  const app = await runApp(tablet);
  const { meetings, store } = app;
  await prepareDraft(app, 'Budget', 7);
  await meetings.begin();
  const { meetingId, seatKey } = selectSeat(store.getState())!;
  const ada = await joinMeeting(room.server.url, meetingId, { name: 'Ada' });
  await until(() => expect(store.getState().room.attendees[1]?.online).toBe(true));
  await meetings.attendance!.send({ type: 'handOver', toDeviceId: ada.deviceId });
  await ada.perform({ type: 'handOverAnswer', accept: true });
  const voteId = randomUUID();
  await ada.perform({ type: 'voteOpen', voteId, subject: 'Roof' });
  tablet.kill();
  const bob = await joinMeeting(room.server.url, meetingId, { name: 'Bob' });
  await bob.perform({ type: 'ballot', voteId, choice: 'against' });
  await ada.perform({ type: 'voteClose', voteId });
  await room.server.advanceClock(11 * MINUTE, { silent: [store.getState().device.id] });

  await tablet.launch();
  await tablet.screen.findByText('Meeting ended');
  await tablet.screen.findByText('1 of 3 confirmed');
  expect(tablet.screen.queryByText(/^Every copy/)).toBeNull();
  await tablet.press('Share as text');
  await until(() => expect(tablet.system.shared).toHaveLength(1));
  const [{ message }] = tablet.system.shared as { message: string }[];
  expect(message).toContain("The organiser's device was out of reach for 10 minutes.");
  expect(message).toContain('This device missed the end.');
  expect(message).toContain('- Bob: Not yet confirmed');
  expect(message).toContain('- Roof\n  For 0 · Against 1 · Abstain 0 · Not voted 2');
  expect(message).not.toContain('Device that joined while you were away');
  expect(message).toContain('21 sheets of paper not printed (7 pages × 3 attendees)');
  // The summary names the papers, and holds none of their content.
  expect(tablet.search(MARKER)).toEqual([`summary.${meetingId}`]);
  expect(tablet.search(`%PDF ${MARKER}`)).toEqual([]);
  const asHost = Object.assign(new ScriptedDevice(room.server.url), { seatKey });
  const { json } = await asHost.request('GET', `/meetings/${meetingId}/missed`);
  expect(json).toEqual({ votes: [], attendees: [], formerAttendees: [] });

  await tablet.press('Back to Home');
  await ada.request('POST', `/meetings/${meetingId}/receipts`, {});
  await tablet.screen.findByText('Erasure: 2 of 3 confirmed');
  await room.server.advanceClock(TIMINGS.receiptRetention + MINUTE);
  await tablet.pressTestId('past-meeting');
  await tablet.screen.findByText(/so this list is final/);
});
