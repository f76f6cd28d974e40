import { TIMINGS } from '@paperless/shared';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { invitationChanged } from '../../src/store/invitationSlice';
import { selectExit, selectLeavingCosts } from '../../src/store/selectors';
import { ACTIONS } from './simulation/actions';
import { Device } from './simulation/Device';
import { World } from './simulation/World';

let world: World;
let host: Device;
let guest: Device;
let meetingId: string;

const wait = (ms = 500) => vi.advanceTimersByTimeAsync(ms);
const knocks = () => wait(3 * TIMINGS.knock);
const meeting = () => world.openMeetings()[0];

async function join(device: Device) {
  device.waitFor(device.meetings.join(meetingId));
  await wait();
}

async function openTab({ name, id, disk }: Device) {
  const tab = new Device(name, world.hub, (fault) => world.faults.push(fault), id, disk);
  tab.launch();
  await wait();
  return tab;
}

async function waitAtTheDoor() {
  world.send(host, { type: 'door', askToAdmit: true });
  await wait();
  await join(guest);
  expect(guest.state.seat.stage).toBe('waiting');
  const ownIds = guest.meetings.ownMeetingIds();
  await wait();
  expect(await ownIds).toEqual([]);
}

async function admit() {
  world.send(host, { type: 'doorAnswer', deviceIds: [guest.id], admit: true });
  await knocks();
}

function invite({ store, state }: Device) {
  store.dispatch(invitationChanged({ serverUrl: state.device.serverUrl, meetingId }));
}

beforeEach(async () => {
  vi.useFakeTimers();
  world = new World();
  [host, guest] = world.devices;
  for (const device of [host, guest]) device.launch();
  await wait();
  ACTIONS.host[1](world, host, 0);
  await wait();
  meetingId = meeting().id;
});

afterEach(() => {
  vi.useRealTimers();
  expect(world.faults).toEqual([]);
});

test('an invitation that is opened again in its meeting does not lead back in after Leave', async () => {
  await join(guest);
  invite(guest);
  await wait();
  expect([guest.phase, guest.state.invitation]).toEqual(['room', null]);

  guest.network.goDown();
  await wait(2 * TIMINGS.serverSilence);
  invite(guest);
  guest.waitFor(guest.meetings.leave());
  await wait();
  expect([guest.phase, guest.state.invitation]).toEqual(['exit', null]);
});

test('an invitation outlasts a seat that was freed while its device was away', async () => {
  await join(guest);
  guest.kill();
  await wait();
  world.send(host, { type: 'freeSeat', deviceId: guest.id });
  await wait();
  guest.launch();
  invite(guest);
  await wait();
  expect(guest.state).toMatchObject({ seat: { stage: 'erased' }, invitation: { meetingId } });
});

test('a wait at the door moves to the tab that was opened last, and outlives its reload', async () => {
  await waitAtTheDoor();
  const second = await openTab(guest);
  // As when the code is scanned again.
  await join(second);
  second.launch();
  await knocks();
  expect([guest.state.seat.stage, second.state.seat.stage]).toEqual(['outside', 'waiting']);
  await admit();
  expect([guest.phase, second.phase]).toEqual(['outside', 'room']);
});

test('a wait that is given up in one tab is over in every tab', async () => {
  await waitAtTheDoor();
  const second = await openTab(guest);
  second.waitFor(second.meetings.leave());
  await knocks();
  expect([guest.state.seat.stage, meeting().applicants]).toEqual(['outside', []]);
});

test('a tab that was replaced asks before it leaves, and keeps the minutes of the other', async () => {
  await join(guest);
  await openTab(guest);
  guest.waitFor(guest.meetings.resume());
  await vi.waitUntil(() => guest.state.seat.stage === 'returning', { interval: 1 });
  expect(selectLeavingCosts(guest.state)).toBe(true);

  const second = await openTab(host);
  world.send(second, { type: 'end' });
  await wait(10_000);
  expect([host.phase, second.phase]).toEqual(['exit', 'exit']);
  const minutes = { 0: 'Carried' };
  second.waitFor(second.meetings.summaries.update(meetingId, () => ({ minutes })));
  await wait();
  host.waitFor(host.meetings.summaries.refresh(meetingId));
  await wait();
  second.launch();
  await wait();
  expect(second.state.summaries[meetingId].minutes).toEqual(minutes);
});

test('any command that is taken back on a stalled link stays undone', async () => {
  await join(guest);
  const [{ id: materialId }] = meeting().materials;
  const cancel = new AbortController();
  host.network.latencyMs = 2_000;
  const outcomes = Promise.allSettled([
    host.room.send({ type: 'materialWithhold', materialId, deviceIds: [guest.id] }, cancel.signal),
    host.room.send({ type: 'break', minutes: 15 }, cancel.signal),
  ]);
  await wait();
  cancel.abort();
  await wait(10_000);
  const cancelled = { reason: { code: 'cancelled' } };
  expect(await outcomes).toMatchObject([cancelled, cancelled]);
  expect(guest.state.room).toMatchObject({ break: null, meeting: { withheldMaterialIds: [] } });
});

test('a join that reported failure does not enter later, and a launch gives its seat back', async () => {
  guest.network.answersToLose = 1;
  await join(guest);
  await wait(60_000);
  expect([guest.phase, meeting().seats.length]).toEqual(['outside', 2]);
  guest.launch();
  await wait();
  expect([guest.phase, meeting().seats.length]).toEqual(['outside', 1]);
});

test('an organiser whose server has lost the meeting is told so, leaves, and hosts again', async () => {
  world.hub.kill();
  world.hub.storage.meetings.clear();
  world.hub.meetings.clear();
  void world.hub.restart();
  await wait(10_000);
  expect([host.phase, host.state.connection.turnedAway]).toEqual(['room', 'unknownMeeting']);
  host.waitFor(host.meetings.leave());
  await wait();
  expect(selectExit(host.state)).toMatchObject({ status: 'erased', obstacle: 'lost' });
  ACTIONS.host[1](world, host, 0);
  await wait();
  expect([host.phase, world.openMeetings().length]).toEqual(['room', 1]);
});

test("a projector shows the presenter's paper by itself while another is held up", async () => {
  const { id, version } = meeting().materials[1];
  world.hub.storage.meetings.get(meetingId).files.get(`${id}/${version}`).set(0, Buffer.alloc(1));
  const wall = world.devices[2];
  wall.launch();
  await join(guest);
  wall.waitFor(wall.meetings.join(meetingId, undefined, undefined, { name: 'Screen' }));
  await wait(20_000);
  expect([guest.state.transfers.entry, wall.phase]).toEqual(['offered', 'room']);
});
