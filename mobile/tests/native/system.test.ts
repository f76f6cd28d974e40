import { CHUNK_BYTES } from '@paperless/shared';
import { within } from '@testing-library/react-native/pure';
import { RefreshControl } from 'react-native';
import { samplePdf } from '../../../testkit/samples';
import { hostMeeting } from '../../../testkit/scriptedDevice';
import { expectNothingLeft, HOUR, MARKER, receiptOf } from './erasureSupport';
import { share } from './librarySupport';
import { isAndroid, launchTablet, serverPerTest, until, type Tablet } from './support';
import { scanCode } from './support/camera';
import { newWindow } from './support/device';

const room = serverPerTest({ env: { MAX_FILE_MB: '10' } });

async function host(bytes?: number) {
  const content = await samplePdf({ text: MARKER, bytes });
  const files = [{ name: 'Plan.pdf', content, pageCount: 3 }];
  return hostMeeting(room.server.url, { title: 'Budget', files });
}

async function tapMeeting(serverUrl = room.server.url) {
  const tablet = await launchTablet({ serverUrl });
  await tablet.press('Join a meeting');
  await tablet.pressTestId('meeting-row');
  return tablet;
}

async function seatedTablet() {
  const tablet = await tapMeeting();
  await tablet.screen.findByText('1 / 3');
  return tablet;
}

/** The system shows its spinner only while `refreshing` says so. */
async function pullToRefresh({ screen }: Tablet) {
  const control = () => screen.UNSAFE_getByType(RefreshControl).props;
  control().onRefresh();
  await until(() => expect(control().refreshing).toBe(true));
  return () => until(() => expect(control().refreshing).toBe(false));
}

test('a scanned code and a shared link lead into the meeting, whether the app runs or not', async () => {
  const { meetingId } = await host();
  const inviter = await seatedTablet();
  await inviter.press('Invite');
  expect(await scanCode(inviter)).toBe(`${room.server.url}/join/${meetingId}`);
  await inviter.press('Show the link for the app');

  const newcomer = await launchTablet();
  await newcomer.relaunch(await scanCode(inviter));
  await newcomer.press('Connect');
  await newcomer.press('Join');
  await newcomer.screen.findByText('1 / 3');

  for (const answer of ['cancelled', new Error('No activity can share'), 'shared'] as const) {
    expect(inviter.system.shared).toEqual([]);
    inviter.system.shareAnswer = answer;
    await inviter.press('Share link');
    if (answer instanceof Error) await inviter.screen.findByText(/^That did not work/);
    else await inviter.process!.later(() => undefined);
  }
  const [{ message }] = inviter.system.shared as { message: string }[];
  const running = await launchTablet({ serverUrl: room.server.url });
  running.openUrl(message);
  await running.press('Join');
  await running.screen.findByText('1 / 3');
});

test('a pull refreshes the Join list, and says when the server is out of reach', async () => {
  const tablet = await launchTablet({ serverUrl: room.proxy.url });
  await tablet.press('Join a meeting');
  await tablet.screen.findByText('No meetings in progress.');
  const answer = room.proxy.inject({ kind: 'stall' });
  await host();
  const spinnerGone = await pullToRefresh(tablet);
  answer();
  await spinnerGone();
  tablet.screen.getByText('Budget');

  const fail = room.proxy.inject({ kind: 'stall' });
  const spinnerGoneAgain = await pullToRefresh(tablet);
  tablet.setOnline(false);
  await spinnerGoneAgain();
  within(await tablet.screen.findByTestId('toast')).getByText(/reach/);
  fail();
});

test('the shared folder is granted, lost and granted again, and a pull finds a new file', async () => {
  const tablet = await launchTablet({ serverUrl: room.server.url });
  const { disk } = tablet;
  share(tablet, 'Plan.pdf', await samplePdf());
  await tablet.press('Host a meeting');
  if (isAndroid) {
    disk.folderChoice = null;
    await tablet.press('Choose folder');
    await tablet.process!.later(() => undefined);
    expect(tablet.screen.queryByTestId('toast')).toBeNull();
    disk.folderChoice = disk.shared;
    await tablet.press('Choose folder');
  }
  await tablet.screen.findByText(/3 pages/);

  disk.grants.clear();
  await tablet.relaunch();
  await tablet.press('Host a meeting');
  // An iPad's folder is the app's own, and needs no grant.
  if (isAndroid) await tablet.press('Choose folder again');
  await tablet.screen.findByText(/3 pages/);

  share(tablet, 'Minutes.pdf', await samplePdf({ pages: 7 }));
  await (
    await pullToRefresh(tablet)
  )();
  tablet.screen.getByText('Minutes.pdf');
});

test.each(['put to sleep', 'killed'])('a download goes on after the app was %s', async (how) => {
  await host(3 * CHUNK_BYTES);
  const [first, last] = [{ path: /chunks\/0$/ }, { path: /chunks\/2$/ }];
  const lift = room.proxy.inject({ kind: 'stall', afterBytes: 1_000 }, last);
  const tablet = await tapMeeting(room.proxy.url);
  const written = () => tablet.disk.operations.filter(({ bytes }) => bytes === CHUNK_BYTES);
  await until(() => expect(written()).toHaveLength(2));

  if (how === 'killed') {
    tablet.kill();
    lift();
    await tablet.relaunch();
  } else {
    const wake = tablet.sleep();
    lift();
    wake(HOUR);
  }
  await tablet.screen.findByText('1 / 3');
  await until(() => expect(tablet.search(MARKER)).toContainEqual(expect.stringMatching(/\.pdf$/)));
  expect(room.proxy.count(first)).toBe(1);
});

test.each(['while it sleeps', 'as it falls asleep'])(
  'a tablet finishes erasing on waking, if the meeting ends %s',
  async (when) => {
    const chair = await host();
    const tablet = await seatedTablet();
    const { deviceId } = (await chair.connect()).attendees.at(-1)!;
    let wake;
    if (when === 'while it sleeps') wake = tablet.sleep();
    else {
      const perform = tablet.disk.perform.bind(tablet.disk);
      tablet.disk.perform = (kind, ...rest) => {
        if (kind === 'delete') wake ??= tablet.sleep();
        return perform(kind, ...rest);
      };
    }
    await chair.perform({ type: 'end' });
    await until(() => expect(wake).toBeDefined());
    expect(await receiptOf(chair, deviceId)).toBeNull();

    wake(HOUR);
    await tablet.screen.findByText('Meeting ended');
    await until(async () => expect(await receiptOf(chair, deviceId)).not.toBeNull());
    expectNothingLeft(tablet);
  },
);

test('a seated tablet stays on and covered, also in a window that Android has replaced', async () => {
  const chair = await host();
  const tablet = await seatedTablet();
  const expectWindow = (raised: boolean) =>
    until(() => expect(tablet.window).toEqual({ staysOn: raised, isCovered: raised }));
  await expectWindow(true);

  if (isAndroid) {
    tablet.window = null;
    tablet.screen.unmount();
    await tablet.process!.later(() => undefined);
    tablet.window = newWindow();
    await tablet.launch();
    await expectWindow(true);
  }
  await chair.perform({ type: 'end' });
  await expectWindow(false);
});
