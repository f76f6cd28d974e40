import { samplePdf } from '../../../testkit/samples';
import { hostMeeting, joinMeeting } from '../../../testkit/scriptedDevice';
import { launchTablet, serverPerTest, Tablet, until } from './support';

const room = serverPerTest();
const DOWNLOADS = { method: 'GET', path: /materials/ };
const LISTS = { path: 'state=open' };

async function host(password?: string) {
  const content = await samplePdf({ pages: 5 });
  const files = ['Plan.pdf', 'Minutes.pdf'].map((name) => ({ name, content, pageCount: 5 }));
  return hostMeeting(room.server.url, { title: 'Budget', password, files });
}

async function tapMeeting(tablet: Tablet) {
  await tablet.press('Join a meeting');
  await tablet.pressTestId('meeting-row');
}

const showsPage = (tablet: Tablet, page: number) => tablet.screen.findByText(`${page} / 5`);

test('the app asks once for the server, however it is typed, and names what is wrong', async () => {
  const { meetingId } = await host();
  const tablet = await launchTablet();
  const { checkServer } = tablet.require('src/api/serverCheck');
  const { url, port } = room.server;
  const forms = [
    `127.0.0.1:${port}`,
    ` HTTP://127.0.0.1:${port}/ `,
    `１２７．０．０．１：${port}`,
    `${url}/join/${meetingId}`,
  ];
  for (const typed of forms) expect(await checkServer(typed)).toEqual({ serverUrl: url });
  // Refused before any request is made.
  expect(await checkServer('http://meetings.example.org')).toEqual({ problem: 'publicPlainHttp' });

  const connectTo = async (typed: string) => {
    await tablet.type('Server address', typed);
    await tablet.press('Connect');
  };
  await tablet.press('Join a meeting');
  await connectTo('127.0.0.1:port');
  await tablet.screen.findByText(/^This is not an address/);
  for (const [kind, message] of [
    ['portal', /^Something answers/],
    ['cut', /^Nothing answers/],
  ] as const) {
    const lift = room.proxy.inject({ kind });
    await connectTo(room.proxy.url);
    await tablet.screen.findByText(message);
    lift();
  }
  await connectTo(forms[0]);
  await tablet.screen.findByText('Budget');
  await until(() => expect(tablet.search(url)).toEqual(['persist:device']));
  await tablet.relaunch();
  await tablet.screen.findByText(url.replace('http://', ''));
  await tapMeeting(tablet);
  await showsPage(tablet, 1);
});

test('the lock outlives a restart, and a seat comes back offline without the password', async () => {
  const chair = await host('secret');
  const tablet = await launchTablet({ serverUrl: room.server.url });
  const tryPassword = async (password: string, answer: RegExp) => {
    await tablet.type('Password', password);
    await tablet.press('Join');
    await tablet.screen.findByText(answer);
  };
  await tapMeeting(tablet);
  await tryPassword('one', /Tries left: 2/);
  await tryPassword('two', /Tries left: 1/);
  await tryPassword('three', /locked for \d+ s/);
  await tablet.relaunch();
  await tapMeeting(tablet);
  await tablet.screen.findByText(/locked for \d+ s/);
  await room.server.advanceClock(61_000);
  tablet.skipTime(61_000);
  await tryPassword('secret', /1 \/ 5/);

  await until(() => expect(tablet.search('"presenterDeviceId":"')).not.toEqual([]));
  tablet.setOnline(false);
  await tablet.relaunch();
  await tablet.screen.findByText('Reconnecting');
  await showsPage(tablet, 1);
  chair.show({ page: 4 });
  tablet.setOnline(true);
  await showsPage(tablet, 4);
});

test('a damaged file is tried four times, and a finished one is never fetched again', async () => {
  const [plan, minutes] = (await host()).snapshot.meeting.materials.map(({ id }) => ({
    path: new RegExp(id),
  }));
  const lift = room.proxy.inject({ kind: 'corrupt' }, minutes);
  const tablet = await launchTablet({ serverUrl: room.proxy.url });
  await tapMeeting(tablet);
  await tablet.screen.findByText(/^Not every file could be downloaded/, {}, { timeout: 20_000 });
  expect([room.proxy.count(plan), room.proxy.count(minutes)]).toEqual([1, 4]);
  lift();
  await tablet.press('Retry');
  await showsPage(tablet, 1);
  expect([room.proxy.count(plan), room.proxy.count(minutes)]).toEqual([1, 5]);
});

test('too little space is said plainly, Leave frees the seat, and a sixth is refused', async () => {
  const chair = await host();
  for (let seat = 0; seat < 3; seat++) await joinMeeting(room.server.url, chair.meetingId);
  const cramped = new Tablet({ serverUrl: room.proxy.url });
  cramped.disk.freeBytes = 1_000;
  await tapMeeting(await cramped.launch());
  await cramped.screen.findByText(/^This device has too little space/);
  expect(room.proxy.count(DOWNLOADS)).toBe(0);

  await cramped.press('Leave');
  await chair.next('presence', ({ formerAttendees }) => formerAttendees.length === 1);
  await joinMeeting(room.server.url, chair.meetingId);
  const sixth = await launchTablet({ serverUrl: room.server.url });
  await tapMeeting(sixth);
  await sixth.screen.findByText('Meeting is full (5 devices).');
});

test('a configured server is tidied, and one on the internet without HTTPS is not used', async () => {
  await (
    await launchTablet({ serverUrl: 'http://meetings.example.org' })
  ).screen.findByText('Not chosen yet');
  const tablet = await launchTablet({ serverUrl: `${room.server.url}/` });
  await tablet.press('Join a meeting');
  await tablet.screen.findByText('No meetings in progress.');
});

test('an invitation to another server asks before it switches', async () => {
  const { meetingId } = await host();
  const tablet = await launchTablet({ serverUrl: room.server.url });
  const link = `paperless-meeting://join?server=${encodeURIComponent(room.proxy.url)}&meeting=${meetingId}`;
  tablet.openUrl(link);
  await tablet.screen.findByText('Switch to another server?');
  await tablet.press('Cancel');
  expect(room.proxy.count({})).toBe(0);
  await tablet.relaunch(link);
  await tablet.press('Connect');
  await tablet.press('Join');
  await showsPage(tablet, 1);
  expect(room.proxy.count(DOWNLOADS)).toBe(2);
});

test('Cancel during the check of a server keeps the old one', async () => {
  const tablet = await launchTablet({ serverUrl: room.server.url });
  const answer = room.proxy.inject({ kind: 'stall' });
  await tablet.press('Change server');
  await tablet.type('Server address', room.proxy.url);
  await tablet.press('Connect');
  await until(() => expect(room.proxy.count({ path: '/health' })).toBe(1));
  await tablet.press('Cancel');
  await until(() => expect(tablet.screen.queryAllByText('Connect').length).toBe(0));
  answer();
  // A later check through the same proxy ends after the cancelled one.
  await tablet.require('src/api/serverCheck').checkServer(room.proxy.url);
  await tablet.press('Join a meeting');
  await tablet.screen.findByText('No meetings in progress.');
  expect(room.proxy.count(LISTS)).toBe(0);
});

test('the Join list rests while the app is in the background', async () => {
  const tablet = await launchTablet({ serverUrl: room.proxy.url });
  await tablet.press('Join a meeting');
  await tablet.screen.findByText('No meetings in progress.');
  tablet.setAppState('background');
  await host();
  const before = room.proxy.count(LISTS);
  tablet.skipTime(5_000);
  await tablet.require('src/api/serverCheck').checkServer(room.proxy.url);
  expect(room.proxy.count(LISTS)).toBe(before);
  tablet.setAppState('active');
  await tablet.screen.findByText('Budget');
});
