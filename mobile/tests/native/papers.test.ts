import { ask } from '../../../testkit/serverRequests';
import {
  chunkPath,
  expectPapers,
  headless,
  hostOnTablet,
  LARGE_FILES,
  paper,
  paperFiles,
} from './papersSupport';
import { launchTablet, serverPerTest, Tablet, until } from './support';

const room = serverPerTest(LARGE_FILES);
const DOWNLOADS = { method: 'GET', ...chunkPath('\\d+') };

async function joinThroughScreens() {
  const tablet = await launchTablet({ serverUrl: room.proxy.url });
  await tablet.press('Join a meeting');
  await tablet.pressTestId('meeting-row');
  return tablet;
}

/** Lets the tablet's own timers run fast until the check holds. */
function hurry(tablet: Tablet, check: () => unknown) {
  return until(() => {
    tablet.skipTime(250);
    return check();
  });
}

test('a paper that is replaced twice while shown and noted ends on its last version, with every note', async () => {
  const chair = await hostOnTablet(room.server.url, [await paper('Plan.pdf', { marker: 'First' })]);
  const [id] = chair.ids;
  chair.attendance.views.jump({ materialId: id, page: 5 });
  const guest = await joinThroughScreens();
  await guest.screen.findByText('5 / 5');
  await guest.press('Text note');
  guest.fire.changeText(await guest.screen.findByTestId('text-note'), 'Ask about the roof');
  await guest.press('Done');

  const release = room.proxy.inject({ kind: 'stall', afterBytes: 10 }, DOWNLOADS);
  await chair.attendance.uploads.send(await paper('Plan.pdf', { chunks: 2 }), { replaces: id });
  await guest.screen.findByText('Downloading the new version of Plan.pdf');
  expect(guest.screen.queryByText('5 / 5')).toBeNull();
  await until(() => expect(guest.search('First')).toEqual([]));

  const [skipped, last] = [await paper('Plan.pdf'), await paper('Plan.pdf', { pages: 3 })];
  const outcomes = await Promise.allSettled(
    [skipped, last].map((file) => chair.attendance.uploads.send(file, { replaces: id })),
  );
  expect(outcomes).toMatchObject([{ reason: { code: 'cancelled' } }, { value: id }]);
  release();
  await guest.screen.findByText('3 / 3');
  await Promise.all([guest, chair.tablet].map((tablet) => expectPapers(tablet, [last])));

  await guest.relaunch();
  await guest.press('Note index');
  await guest.screen.findByText(/Ask about the roof/);
  await guest.screen.findByText(/earlier version/);
});

test('a paper that was withdrawn or withheld while a tablet was away is gone before anything is shown', async () => {
  const files = await Promise.all(
    ['Gone.pdf', 'Secret.pdf', 'Kept.pdf'].map((name) => paper(name)),
  );
  const chair = await hostOnTablet(room.server.url, files);
  const tablet = new Tablet({ serverUrl: room.proxy.url });
  const guest = await headless(tablet);
  await guest.meetings.join(chair.meetingId);
  await expectPapers(tablet, files);
  await hurry(tablet, () => expect(tablet.search('Kept.pdf')).toHaveLength(2));
  const deviceIds = [guest.state().device.id];
  tablet.kill();

  const late = await paper('Late.pdf');
  await chair.attendance.send({ type: 'materialWithdraw', materialId: chair.ids[0] });
  await chair.attendance.send({ type: 'materialWithhold', materialId: chair.ids[1], deviceIds });
  await chair.attendance.uploads.send(late);
  const answer = room.proxy.inject({ kind: 'stall' }, { path: '/socket' });
  const sockets = room.proxy.count({ path: '/socket' });
  await tablet.relaunch();
  await until(() => expect(room.proxy.count({ path: '/socket' })).toBeGreaterThan(sockets));
  expect(tablet.screen.queryByTestId('pane-left')).toBeNull();
  answer();
  await tablet.screen.findByText('The organiser has withheld this paper from you');
  await expectPapers(tablet, [files[2], late]);
  await hurry(tablet, () => expect(tablet.search('Gone.pdf')).toEqual([]));
  expect(tablet.search('Secret.pdf')).toEqual([]);
});

test('Enter is offered once the presenter’s paper is in, and a cut download resumes after a restart', async () => {
  const files = [await paper('Annex.pdf', { chunks: 10 }), await paper('Plan.pdf', { chunks: 3 })];
  const chair = await hostOnTablet(room.server.url, files);
  const [annex, plan] = chair.ids;
  chair.attendance.views.jump({ materialId: plan, page: 1 });
  const mend = room.proxy.inject({ kind: 'cut', afterBytes: 1_000 }, chunkPath(9, annex));
  const release = room.proxy.inject({ kind: 'stall', afterBytes: 10 }, chunkPath(0, plan));
  const guest = await joinThroughScreens();
  await until(() => expect(room.proxy.count(chunkPath(2, plan))).toBe(1));
  await guest.screen.findByText('1.1 MB of 2.1 MB');
  expect(room.proxy.count(chunkPath(0, annex))).toBe(0);
  release();

  await guest.press('Enter');
  await guest.screen.findByText('1 / 5');
  chair.attendance.views.jump({ materialId: annex, page: 1 });
  await guest.screen.findByRole('progressbar', { name: 'Annex.pdf' });
  const writes = () =>
    guest.disk.operations.filter((op) => op.kind === 'write' && op.path.includes(annex));
  await until(() => expect(writes()).toHaveLength(9));

  guest.kill();
  mend();
  await guest.relaunch();
  await guest.screen.findByText('1 / 5');
  await expectPapers(guest, files);
  expect([0, 8].map((index) => room.proxy.count(chunkPath(index, annex)))).toEqual([1, 1]);
});

test('an upload resumes after a cut, a killed server and a killed app, and nobody sees half of it', async () => {
  const [plan, late] = [
    await paper('Plan.pdf', { chunks: 10 }),
    await paper('Late.pdf', { chunks: 6 }),
  ];
  const put = (index: number, id?: string) => ({ method: 'PUT', ...chunkPath(index, id) });
  room.proxy.inject({ kind: 'cut' }, { ...put(9), times: 1 });
  const chair = await hostOnTablet(room.proxy.url, [plan]);
  expect([0, 9].map((index) => room.proxy.count(put(index)))).toEqual([1, 2]);
  const guest = await headless(new Tablet({ serverUrl: room.server.url }));
  await guest.meetings.join(chair.meetingId);

  const mend = room.proxy.inject({ kind: 'cut' }, put(5));
  void chair.attendance.uploads.send(late);
  await until(() => expect(Object.values(chair.state().transfers.uploads)[0].stalled).toBe(true));
  const [id] = Object.keys(chair.state().transfers.uploads);
  chair.tablet.kill();
  await room.server.restart();
  await guest.online();
  expect(guest.state().room.meeting!.materials).toHaveLength(1);

  mend();
  await headless(chair.tablet);
  await expectPapers(guest.tablet, [plan, late]);
  expect(room.proxy.count(put(0, id))).toBe(1);
});

test('a hung server is noticed within seconds, and the bar never claims to be full', async () => {
  const chair = await hostOnTablet(room.proxy.url, [await paper('Plan.pdf')]);
  const progress = () => Object.values(chair.state().transfers.uploads)[0];
  room.proxy.inject({ kind: 'blackHole' }, { path: '/chunks' });
  const outcome = jest.fn();
  const startedAt = chair.tablet.clockOffsetMs;
  chair.attendance.uploads.send(await paper('Late.pdf')).catch(outcome);
  await until(() => expect(progress().fraction).toBeGreaterThan(0.5));
  await hurry(chair.tablet, () => expect(progress().stalled).toBe(true));
  expect(progress().fraction).toBeLessThan(0.9);
  await hurry(chair.tablet, () => expect(outcome).toHaveBeenCalled());
  expect(outcome.mock.calls[0][0].code).toBe('unreachable');
  expect(chair.tablet.clockOffsetMs - startedAt).toBeLessThan(20_000);
  await until(() => expect(chair.state().room.meeting!.incoming).toEqual([]));
  expect(paperFiles(chair.tablet)).toHaveLength(1);
});

test('a guest’s paper waits for the organiser, and a cancelled or declined one leaves nothing', async () => {
  const [plan, offer] = [await paper('Plan.pdf'), await paper('Offer.pdf')];
  const chair = await hostOnTablet(room.server.url, [plan]);
  const guest = await headless(new Tablet({ serverUrl: room.proxy.url }));
  await guest.meetings.join(chair.meetingId);
  await guest.online();
  await chair.attendance.send({ type: 'handOver', toDeviceId: guest.state().device.id });
  await guest.attendance.send({ type: 'handOverAnswer', accept: true });
  const incoming = () => chair.state().room.meeting!.incoming;

  const mend = room.proxy.inject({ kind: 'blackHole' }, { method: 'PUT' });
  const cancelled = guest.attendance.uploads.send(offer).catch(({ code }) => code);
  await until(() => expect(room.proxy.count({ method: 'PUT' })).toBe(1));
  guest.attendance.uploads.cancel(Object.keys(guest.state().transfers.uploads)[0]);
  expect(await cancelled).toBe('cancelled');
  mend();

  const declined = await guest.attendance.uploads.send(offer);
  await chair.attendance.send({ type: 'materialCancel', materialId: declined });
  await expectPapers(guest.tablet, [plan]);
  await until(() => expect(incoming()).toEqual([]));

  const materialId = await guest.attendance.uploads.send(offer);
  await until(() => expect(incoming()).toMatchObject([{ uploaded: true }]));
  await expectPapers(chair.tablet, [plan]);
  await chair.attendance.send({ type: 'materialAccept', materialId });
  await Promise.all([chair, guest].map(({ tablet }) => expectPapers(tablet, [plan, offer])));
  expect(room.proxy.count({ method: 'GET', ...chunkPath(0, materialId) })).toBe(0);
});

test('a meeting that ends during a large upload leaves no chunk on the tablet or the server', async () => {
  const chair = await hostOnTablet(room.proxy.url, [await paper('Plan.pdf')]);
  const lastChunk = { method: 'PUT', ...chunkPath(5) };
  const release = room.proxy.inject({ kind: 'stall' }, lastChunk);
  const upload = chair.attendance.uploads.send(await paper('Late.pdf', { chunks: 6 }));
  const outcome = upload.catch(({ code }) => code);
  await until(() => expect(room.proxy.count(lastChunk)).toBe(1));
  await chair.meetings.leave();
  release();
  expect(await outcome).toBe('cancelled');
  await until(() => expect(chair.state().seat.stage).toBe('erased'));
  expect(paperFiles(chair.tablet)).toEqual([]);
  await until(async () => {
    const { json } = await ask('GET', `${room.server.url}/meetings/${chair.meetingId}`);
    expect(json).toHaveProperty('deletedAt');
  });
});
