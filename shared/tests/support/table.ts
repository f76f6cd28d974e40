import { expect } from 'vitest';
import {
  LITE_LIMITS,
  type DraftRequest,
  type Material,
  type MeetingLimits,
  type ServerMessage,
} from '../../src';
import { createDraft, decide, reaches, replay, SERVER_ACTOR, snapshotFor } from '../../src/rules';
import type { Command, EndedMeeting, LiveMeeting, Meeting } from '../../src/rules';

export function paper(id: string, details: Partial<Material> = {}): Material {
  return {
    id,
    version: 1,
    name: `${id}.pdf`,
    kind: 'pdf',
    bytes: 1,
    sha256: 'hash',
    pageCount: 9,
    order: 0,
    ...details,
  };
}

/** An open meeting of host, kim and lee, whose ids double as their key hashes and public keys. */
export function table({
  limits = {},
  ...details
}: Partial<DraftRequest> & { limits?: Partial<MeetingLimits> } = {}) {
  const request: DraftRequest = {
    id: 'm',
    title: 'T',
    agenda: ['Budget'],
    accessMode: 'none',
    passwordHash: null,
    hostDeviceId: 'host',
    hostName: 'Kim',
    publicKey: 'host',
    materials: [paper('file')],
    ...details,
  };
  const terms = { limits: { ...LITE_LIMITS, ...limits }, storageKey: '' };
  let meeting = createDraft(undefined, request, 'host', terms, 0) as Meeting;
  let events: ReturnType<typeof decide>['events'] = [];
  let clock = 0;

  /** Returns the refusal's code. Every step also shows that its stored outcomes replay the same. */
  function act(actor: string, command: Command, now = clock) {
    clock = now;
    const decision = decide(meeting, command, actor, now);
    const stored = JSON.parse(JSON.stringify({ meeting, outcomes: decision.outcomes }));
    expect(replay(stored.meeting, stored.outcomes, now).meeting).toEqual(decision.meeting);
    ({ meeting, events } = decision);
    return decision.refusal?.code;
  }
  const knock = (deviceId: string, key = deviceId) =>
    act(key, {
      type: 'join',
      deviceId,
      displayName: 'Kim',
      address: '',
      publicKey: deviceId,
      passwordCorrect: true,
    });
  const connect = (deviceId: string) =>
    act(deviceId, {
      type: 'connect',
      deviceId,
      connection: { id: deviceId, runId: null },
      downloading: false,
    });

  act('host', { type: 'upload', materialId: 'file', bytes: 1, sha256: 'hash' });
  act('host', { type: 'open' });
  for (const deviceId of ['host', 'kim', 'lee']) {
    knock(deviceId);
    connect(deviceId);
  }
  const live = () => meeting as LiveMeeting;
  return {
    act,
    knock,
    connect,
    live,
    remains: () => meeting as EndedMeeting,
    drop: (deviceId: string) => act(deviceId, { type: 'disconnect', connectionId: deviceId }),
    tick: (now: number) => act(SERVER_ACTOR, { type: 'tick' }, now),
    seenBy: (deviceId: string) => snapshotFor(live(), deviceId, 's', clock),
    /** What the last step told this device. */
    told: (deviceId: string): ServerMessage[] =>
      events.filter((event) => reaches(event, deviceId)).map(({ message }) => message),
    handOver(toDeviceId: string) {
      act(live().presenterDeviceId, { type: 'handOver', toDeviceId });
      act(toDeviceId, { type: 'handOverAnswer', accept: true });
    },
  };
}
