import fc from 'fast-check';
import { assert, vi } from 'vitest';
import { ACTIONS } from './actions';
import { assertAgreement, assertNothingLeft } from './outcomes';
import { DEVICE_NAMES, World } from './World';

export type Step = [
  device: (typeof DEVICE_NAMES)[number],
  action: keyof typeof ACTIONS,
  n: number,
  thenWaitMs: number,
];

/** Longer than a timeout, a retry and the 30 s between checks of a seat without a socket. */
const SETTLE_MS = 40_000;

const actionArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([name, [weight]]) => ({
    weight,
    arbitrary: fc.constant(name as Step[1]),
  })),
);
const waitArbitrary = fc.constantFrom(0, 0, 1, 3, 7, 7, 12, 30, 30, 150, 150, 600, 2_500, 9_000);

/** Several steps in a row befall one device, since that is where races are. */
const burstArbitrary = fc
  .tuple(
    fc.constantFrom(...DEVICE_NAMES),
    fc.array(fc.tuple(actionArbitrary, fc.nat(59), waitArbitrary), { minLength: 1, maxLength: 7 }),
  )
  .map(([name, steps]) => steps.map((step): Step => [name, ...step]));

export const scriptArbitrary = fc
  .array(burstArbitrary, { maxLength: 30, size: 'max' })
  .map((bursts) => bursts.flat());

const OPENING: Step[] = [
  ['Host', 'host', 0, 100],
  ...DEVICE_NAMES.slice(1, 5).map((name): Step => [name, 'join', 0, 50]),
];

async function playIn(world: World, script: Step[]): Promise<void> {
  async function wait(ms: number): Promise<void> {
    await vi.advanceTimersByTimeAsync(ms);
    if (world.faults.length > 0) throw world.faults[0];
  }

  for (const device of world.devices) device.launch();
  await wait(50);
  for (const [name, action, n, thenWaitMs] of [...OPENING, ...script]) {
    ACTIONS[action][1](world, world.devices[DEVICE_NAMES.indexOf(name)], n);
    await wait(thenWaitMs);
  }

  world.hub.storage.latencyMs = 0;
  if (!world.hub.running) await world.hub.restart();
  for (const device of world.devices) {
    device.network.heal();
    if (device.phase === 'closed') device.launch();
  }
  await wait(SETTLE_MS);
  for (const device of world.devices) {
    device.meetings.attendance?.downloads.retry();
    // The user tries again after a failed join, on the row that the list marks as theirs.
    for (const { id, seats } of world.openMeetings()) {
      const seated = seats.some(({ deviceId }) => deviceId === device.id);
      if (seated && device.phase === 'outside') device.waitFor(device.meetings.join(id));
    }
  }
  await wait(1_000);
  assertAgreement(world);

  const { viewStates } = world.witness;
  for (const device of world.devices) device.meetings.wake(true);
  await wait(1_000);
  assert.equal(world.witness.viewStates, viewStates, 'a reconnect alone is no sign of presenting');

  for (const device of world.devices) {
    if (device.state.room.presenterDeviceId === device.id) world.send(device, { type: 'end' });
  }
  await wait(SETTLE_MS);
  // As Home does for each past meeting.
  for (const device of world.devices) {
    const { meetings, state } = device;
    for (const id of Object.keys(state.summaries))
      void device.attempt(meetings.summaries.refresh(id));
  }
  await wait(1_000);
  assertNothingLeft(world);
}

/** Plays a script, heals every fault, ends the meetings, and rejects if any promise was broken. */
export async function play(script: Step[]): Promise<void> {
  const { random } = Math;
  let state = 1;
  // Ids and jitter then depend on the script alone. A spy would keep every call.
  Math.random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  vi.useFakeTimers({ now: Date.UTC(2030, 0, 1) });
  const world = new World();
  const onRejection = (fault: unknown) => world.faults.push(fault);
  process.on('unhandledRejection', onRejection);
  try {
    await playIn(world, script);
  } finally {
    process.off('unhandledRejection', onRejection);
    vi.useRealTimers();
    Math.random = random;
  }
}
