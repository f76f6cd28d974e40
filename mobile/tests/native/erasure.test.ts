import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { startTestServer } from '../../../testkit/server';
import {
  expectAllKept,
  expectNothingLeft,
  hostMarkedMeeting,
  HOUR,
  MARKER,
  MINUTE,
  NOTE,
  noteFiles,
  prepareDraft,
  receiptOf,
  seatWithContent,
} from './erasureSupport';
import { selectExit, selectSeat } from '../../src/store/selectors';
import { selectPaper } from '../../src/store/transfersSlice';
import { runApp, serverPerTest, Tablet, until } from './support';

const room = serverPerTest();
const newTablet = () => new Tablet({ serverUrl: room.proxy.url });

async function seated(tablet = newTablet()) {
  const host = await hostMarkedMeeting(room.server);
  return { host, ...(await seatWithContent(host, tablet)) };
}

const exitOf = ({ store }) => selectExit(store.getState());
const erased = (app) => until(() => expect(exitOf(app)?.status).toBe('erased'));
const confirmed = ({ host, deviceId }) =>
  until(async () => expect(await receiptOf(host, deviceId)).not.toBeNull());

test.each(
  Object.entries({
    presenterEnded: ({ host }) => host.perform({ type: 'end' }),
    hostLeft: ({ host }) => host.leave(),
    hostAbsent: ({ host }) => room.server.advanceClock(11 * MINUTE, { silent: [host.deviceId] }),
    presenterIdle: () => room.server.advanceClock(31 * MINUTE),
    left: ({ meetings }) => meetings.leave(),
    removed: ({ host, deviceId }) => host.perform({ type: 'remove', deviceId }),
  }),
)('nothing remains after %s', async (cause, end) => {
  const app = await seated();
  await end(app);
  await erased(app);
  expect(exitOf(app).cause).toBe(cause);
  expectNothingLeft(app.tablet);
  expect(JSON.stringify(app.store.getState())).not.toContain(MARKER);
  await confirmed(app);
  await until(() => expect([...app.tablet.secureStore.keys()]).toEqual([]));

  if (cause === 'left' || cause === 'removed') await app.host.perform({ type: 'end' });
  const { dataDir } = room.server;
  const holding = () =>
    readdirSync(dataDir).filter((name) => readFileSync(join(dataDir, name)).includes(MARKER));
  await until(() => expect(holding()).toEqual([]));
  expect(room.server.logs()).not.toContain(MARKER);
});

test('the search finds the marker when erasing is switched off', async () => {
  const tablet = newTablet();
  const { meetingFolders } = tablet.require('src/platform/storage/meetingFolders');
  const { open } = meetingFolders;
  meetingFolders.open = (id) => ({ ...open(id), remove: async () => {}, holds: async () => false });
  const app = await seated(tablet);
  await app.host.perform({ type: 'end' });
  await erased(app);
  expectAllKept(tablet);
  expect(() => expectNothingLeft(tablet)).toThrow();
});

test('an abandoned draft and an orphaned folder go at launch', async () => {
  const tablet = newTablet();
  await prepareDraft(await runApp(tablet), MARKER);
  tablet.disk.put(join(tablet.disk.cache, 'meetings/orphan/notes/1.json'), NOTE);
  expect(tablet.search(MARKER)).toHaveLength(2);
  tablet.kill();
  await runApp(tablet);
  await until(() => expectNothingLeft(tablet));
});

test('the folder stays gone when the end meets a download and a note', async () => {
  const host = await hostMarkedMeeting(room.server);
  const tablet = newTablet();
  const lift = room.proxy.inject({ kind: 'stall', afterBytes: 4_000 }, { path: /materials/ });
  const app = await runApp(tablet);
  await app.meetings.join(host.meetingId);
  const attendance = app.meetings.attendance!;
  const page = { materialId: host.snapshot.meeting.materials[0].id, page: 1 };
  const handout = () => selectPaper(app.store.getState(), page.materialId);
  await until(() => expect(handout().receivedBytes).toBeGreaterThan(0));
  expect(handout().status).toBe('arriving');
  await until(() => expect(attendance.online).toBe(true));
  const typing = setInterval(() => attendance.notes.setText(page, `${NOTE} ${Math.random()}`), 0);
  try {
    await host.perform({ type: 'end' });
    await erased(app);
    lift();
    tablet.skipTime(MINUTE);
    await confirmed({ host, deviceId: app.store.getState().device.id });
  } finally {
    clearInterval(typing);
  }
  expect(readdirSync(join(tablet.disk.cache, 'meetings'))).toEqual([]);
});

test.each(['the end', 'Leave'])('a kill after any step of erasing on %s', async (cause) => {
  let step = 1;
  for (; ; step += 1) {
    const app = await seated();
    const { tablet, host } = app;
    tablet.disk.killAfter(step);
    if (cause === 'Leave') void app.meetings.leave();
    else await host.perform({ type: 'end' });
    await until(() => expect(!tablet.process || tablet.secureStore.size === 0).toBe(true));
    if (tablet.process) break;

    // Without a connection, so that only the recorded intent can finish the job.
    tablet.online = false;
    const { store } = await runApp(tablet);
    expectNothingLeft(tablet);
    expect(selectSeat(store.getState())).toBeNull();
    tablet.kill();
    tablet.online = true;
    await runApp(tablet);
    await confirmed(app);
    tablet.kill();
  }
  // Intent, folder, verified, seat forgotten, key forgotten.
  expect(step).toBeGreaterThan(5);
});

test('a tablet that was closed or offline at the end erases on first contact', async () => {
  const closed = await seated();
  const offline = await seatWithContent(closed.host, newTablet());
  closed.tablet.kill();
  offline.tablet.setOnline(false);
  await closed.host.perform({ type: 'end' });
  expect(await receiptOf(closed.host, offline.deviceId)).toBeNull();

  expect(exitOf(await runApp(closed.tablet)).status).toBe('erased');
  expectNothingLeft(closed.tablet);
  offline.tablet.setOnline(true);
  await erased(offline);
  expectNothingLeft(offline.tablet);
  await confirmed(closed);
  await confirmed({ ...offline, host: closed.host });
});

test.each(
  Object.entries({
    'while open, though the clock is set back': async ({ tablet }) => {
      tablet.clockOffsetMs -= 11 * HOUR;
      tablet.skipTime(HOUR + MINUTE);
    },
    'at the next launch': async ({ tablet }) => {
      tablet.kill();
      tablet.clockOffsetMs += HOUR + MINUTE;
      await runApp(tablet);
    },
    'at a launch with the clock set back': async ({ tablet }) => {
      tablet.kill();
      tablet.clockOffsetMs -= 5 * HOUR;
      await runApp(tablet);
    },
  }),
)('materials go after 12 hours without contact, and notes stay: %s', async (_how, pass) => {
  const app = await seated();
  const { tablet } = app;
  tablet.setOnline(false);
  await until(() => expect(app.attendance.online).toBe(false));
  tablet.skipTime(11 * HOUR);
  await until(() => expect([...tablet.asyncStorage.values()].join()).toMatch(/unheardMs":39\d{6}/));
  expectAllKept(tablet);
  await pass(app);
  // The bookmark holds what could not be sent yet, which can no more be fetched again than a note.
  const kept = [expect.stringMatching(/bookmark\.json$/), ...noteFiles(tablet)];
  await until(() => expect(tablet.disk.filesIn(tablet.disk.cache)).toEqual(kept));
  expect([tablet.search(MARKER).length, noteFiles(tablet).length]).toEqual([0, 1]);

  tablet.setOnline(true);
  await until(() => expect(tablet.search(`%PDF ${MARKER}`)).toHaveLength(1));
  expect(noteFiles(tablet)).toHaveLength(1);
});

test.each([404, 410, 200, 'another server'])('an answer from %s is no ending', async (what) => {
  const { tablet, host } = await seated();
  tablet.kill();
  const other = typeof what === 'string' ? await startTestServer() : null;
  try {
    if (other) room.proxy.retarget(other.url);
    else room.proxy.inject({ kind: 'portal', status: what as number });
    const { store } = await runApp(tablet);
    await until(() => expect(store.getState().connection.status).toBe('reconnecting'));
    expect(exitOf({ store })).toBeNull();
    expect(store.getState().room.meeting?.id).toBe(host.meetingId);
    expectAllKept(tablet);
  } finally {
    await other?.stop();
  }
});

test('files and notes come back after the system purges the cache', async () => {
  const { tablet } = await seated();
  tablet.disk.purgeCache();
  tablet.skipTime(5_000);
  await until(() => {
    expect(tablet.search(`%PDF ${MARKER}`)).toEqual([expect.stringMatching(/\.pdf$/)]);
    expect(noteFiles(tablet)).toHaveLength(1);
  });
});
