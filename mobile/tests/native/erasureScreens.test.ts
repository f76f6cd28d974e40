import { join } from 'node:path';
import { joinMeeting } from '../../../testkit/scriptedDevice';
import {
  expectNothingLeft,
  FILE,
  hostMarkedMeeting,
  MARKER,
  MINUTE,
  receiptOf,
  runApp,
  seatWithContent,
  serverPerTest,
  until,
} from './erasureSupport';
import { Tablet } from './support';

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

test('E6 a failed deletion is shown and retried, and no receipt goes out', async () => {
  const { host, tablet, deviceId } = await inTheRoom();
  await until(() => expect(tablet.system.screenProtected).toBe(true));
  expect(tablet.system.keepAwakeTags.size).toBe(1);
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
  await until(() => expect(tablet.system.screenProtected).toBe(false));
  expect(tablet.system.keepAwakeTags.size).toBe(0);
  logged.mockRestore();
});

test('E9 a host that was away at a timed end keeps its summary, marked incomplete', async () => {
  const tablet = newTablet();
  const { meetings, store } = await runApp(tablet);
  await meetings.prepare(
    {
      title: 'Budget',
      agenda: [],
      password: null,
      files: [{ ...FILE, kind: 'pdf', pageCount: 7 }],
    },
    { signal: new AbortController().signal, onProgress() {} },
  );
  await meetings.begin();
  await joinMeeting(room.server.url, store.getState().visit.seating!.meetingId, { name: 'Ada' });
  await until(() =>
    expect(tablet.search('"Ada"')).toContainEqual(expect.stringMatching(/^summary/)),
  );
  tablet.kill();
  await room.server.advanceClock(11 * MINUTE, { silent: [store.getState().device.id] });

  await tablet.launch();
  await tablet.screen.findByText('Meeting ended');
  await tablet.screen.findByText('1 of 2 confirmed');
  await tablet.press('Share as text');
  const [{ message }] = tablet.system.shared as { message: string }[];
  expect(message).toContain("The organiser's device was out of reach for 10 minutes.");
  expect(message).toContain('The summary is complete only up to');
  expect(message).toContain('- Ada: Not yet confirmed');
  expect(message).toContain('14 sheets of paper not printed (7 pages × 2 attendees)');
  expect(tablet.search(MARKER)).toEqual([]);
});

test('settings, notes and summaries stored in format 1 open', async () => {
  const tablet = new Tablet({});
  const stored = (value) => JSON.stringify({ version: 1, value });
  const serverUrl = room.server.url;
  const tally = { for: 2, against: 1, abstain: 0, notVoted: 1 };
  const summary = {
    ...{ meetingId: 'm0', serverUrl, title: 'Budget', openedAt: 1, pages: 3, heardAt: 2 },
    attendees: [{ deviceId: 'd1', displayName: 'Clerk', erasedAt: 3 }],
    votes: [{ subject: 'Roof', closedAt: 2, tally }],
    end: { at: 2, cause: 'presenterEnded', witnessed: true },
  };
  const stroke = { id: 'k', authorDeviceId: 'd1', color: '#112233', width: 0.1, points: [[0, 1]] };
  const note = {
    id: 'n',
    meetingId: 'm1',
    materialId: 'f',
    page: 2,
    strokes: [stroke],
    text: 'Ask',
    updatedAt: 1,
  };
  const seat = {
    ...{ id: 's1', serverUrl, meetingId: 'm1', hosts: false, stage: 'seated', serverId: 'x' },
    ...{ unheardMs: 0, checkedAt: Date.now(), expired: false, cause: null, erasedAt: null },
  };
  tablet.online = false;
  tablet.asyncStorage
    .set(
      'persist:device',
      JSON.stringify({
        id: '"d1"',
        name: '"Clerk"',
        serverUrl: `"${serverUrl}"`,
        _persist: '{"version":1,"rehydrated":true}',
      }),
    )
    .set('summary.m0', stored(summary))
    .set('seat.s1', stored(seat));
  tablet.disk.put(join(tablet.disk.cache, 'meetings/s1/notes/f.2.json'), stored(note));
  // As a kill in the middle of an earlier save leaves it.
  tablet.disk.put(
    join(tablet.disk.cache, 'meetings/s1/notes/z.part'),
    stored({ ...note, text: 'A' }),
  );

  const { device, notes, summaries } = (await runApp(tablet)).store.getState();
  expect(device).toMatchObject({ id: 'd1', name: 'Clerk', serverUrl });
  expect(Object.values(notes.byPage)).toEqual([note]);
  expect(tablet.require('src/screens/ending/summaryText').summaryAsText(summaries.m0)).toContain(
    '- Roof: For 2 · Against 1 · Abstain 0 · Not voted 1',
  );
});
