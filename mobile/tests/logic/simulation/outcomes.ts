import { SEALED_PREFIX, type Snapshot, type ViewState } from '@paperless/shared';
import { receiptsOf, snapshotFor, type LiveMeeting } from '@paperless/shared/rules';
import {
  convertEvent,
  keyCheckOf,
  keyHashOf,
  opener,
  recordKeyOf,
} from '@paperless/shared/sealing';
import { assert, expect } from 'vitest';
import { emptyRoom } from '../../../src/store/roomState';
import {
  selectPresents,
  selectShownView,
  selectSynced,
  selectExit,
  selectSeat,
} from '../../../src/store/selectors';
import type { Device } from './Device';
import { assertHoldsItsPapers, assertServerHoldsItsPapers } from './papers';
import { ON_RECORD, SECRET, type World } from './World';

function picture({ seq, meetingId, ...shown }: ViewState) {
  return shown;
}

function assertAgrees(world: World, device: Device, meeting: LiveMeeting): void {
  const { state, name, id } = device;
  const { room } = state;
  const sent = JSON.stringify(snapshotFor(meeting, id, world.hub.serverId, world.hub.now()));
  assert.notInclude(sent, SECRET, 'what the server holds');
  const stored = device.disk.secrets.get(`meetingKey.${keyHashOf(selectSeat(state).seatKey)}`);
  const meetingKey = Buffer.from(stored, 'hex');
  assert.equal(keyCheckOf(meetingKey), meeting.keyCheck, `${name}'s key`);
  const keys = { meetingId: meeting.id, meetingKey, recordKey: recordKeyOf(meetingKey) };
  const truth = convertEvent(opener(keys, assert.fail), JSON.parse(sent)) as Snapshot;
  const roster = (attendees: typeof room.attendees) => attendees.map(({ lastSeen, ...a }) => a);
  assert.equal(device.phase, 'room', `${name}'s screen`);
  assert.equal(state.connection.status, 'online', `${name}'s connection`);
  const { presenterDeviceId, whiteboard, votes, questions, door, agendaItem } = truth;
  const shared = { presenterDeviceId, whiteboard, votes, questions, door, agendaItem };
  assert.deepInclude(room, { ...shared, meeting: truth.meeting, outbox: [] }, name);
  assertHoldsItsPapers(device);
  assert.deepEqual(roster(room.attendees), roster(truth.attendees), `${name}'s attendees`);
  assert.equal(room.countdown?.cause, truth.countdown?.cause, `${name}'s countdown`);
  const synced = selectSynced(state);
  const own = truth.attendees.find(({ deviceId }) => deviceId === id);
  assert.include(own, { synced, online: true, downloading: false }, `${name} as others see it`);
  if (synced) expect(picture(selectShownView(state).view), name).toEqual(picture(truth.view));
  const notes = Object.values(state.notes.byPage).map(({ text }) => text);
  assert.includeMembers(notes, world.savedNotes(device), `${name}'s notes`);
}

/** Once every fault is healed: devices and server have one picture of each open meeting. */
export function assertAgreement(world: World): void {
  const open = world.openMeetings();
  for (const device of world.devices) {
    const shown = selectSeat(device.state)?.meetingId;
    const held = open.filter(({ seats }) => seats.some(({ deviceId }) => deviceId === device.id));
    expect(shown ? [shown] : [], `${device.name}'s seats`).toEqual(held.map(({ id }) => id));
    if (shown) assertAgrees(world, device, held[0]);
    else assert.isNull(device.meetings.attendance, `${device.name} runs no attendance`);
  }
  for (const meeting of open) {
    const room = world.devices.filter(({ state }) => selectSeat(state)?.meetingId === meeting.id);
    assert.equal(room.filter(({ state }) => selectPresents(state)).length, 1, 'presenters');
    world.witness.assertNothingLost(meeting);
    assertServerHoldsItsPapers(world, meeting);
  }
}

export function assertNothingLeft(world: World): void {
  const { hub } = world;
  const spared = (key: string) => /^summary(Key)?\./.test(key);
  for (const { id, name, disk, state, meetings } of world.devices) {
    expect([...disk.files.keys()], `${name}'s files`).toEqual([]);
    // A kill can come between making a key and recording its seat. That key opens nothing.
    const used = [...disk.secrets].filter(([, key]) => world.usedKeyHashes.has(keyHashOf(key)));
    const meetingKeys = [...disk.secrets.keys()].filter((key) => key.startsWith('meetingKey.'));
    const keys = [...disk.records.keys(), ...used.map(([name]) => name), ...meetingKeys];
    expect(keys, `${name}'s records`).toEqual(keys.filter(spared));
    const left = JSON.stringify([state, ...disk.records.values()]);
    const hasHosted = world.hostIds.has(id);
    assert.notInclude(hasHosted ? left.replaceAll(ON_RECORD, '') : left, SECRET, name);
    assert.deepEqual(state.room, emptyRoom, `${name}'s room`);
    assert.isNull(selectSeat(state), `${name}'s seat`);
    assert.isNull(meetings.attendance, `${name}'s attendance`);
    assert.include([undefined, 'erased'], selectExit(state)?.status, `${name}'s last screen`);
    for (const { end } of Object.values(state.summaries))
      assert.isNotNull(end, `${name}'s summary`);
  }
  const kept = JSON.stringify([...hub.storage.meetings.values()]);
  for (const content of [SECRET, SEALED_PREFIX]) assert.notInclude(kept, content, 'the server');
  for (const meeting of hub.meetings.values()) {
    if (!world.everOpen.has(meeting.id)) continue;
    assert.equal(meeting.state, 'ended');
    assert.isEmpty(hub.storage.meetings.get(meeting.id).files, "the server's files");
    const owed = receiptsOf(meeting).filter(({ erasedAt }) => erasedAt === null);
    const names = owed.map(({ deviceId }) => world.devices.find(({ id }) => id === deviceId)?.name);
    expect(names, 'devices that sent no receipt').toEqual([]);
  }
}
