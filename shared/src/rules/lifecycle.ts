import type { DraftRequest } from '../http';
import type { MeetingLimits } from '../limits';
import { openingView, WHITEBOARD_ID, type EndCause } from '../model';
import { overLimit, refusal, type Refusal } from '../refusals';
import { hostKeyHashOf, type Identity, type LiveMeeting, type Meeting, type Seat } from './meeting';
import { missedByHost, stubsOf } from './remains';
import { accept, refuse, type Rule, type Verdict } from './verdict';

export function newSeat(identity: Identity, now: number): Seat {
  return {
    ...identity,
    synced: true,
    downloading: true,
    connection: null,
    joinedAt: now,
    connectedAt: null,
    lastSeen: now,
    toldUpTo: now,
    appliedCommandIds: [],
    wrappedKey: null,
    keyAsk: null,
  };
}

/** `existing` is the meeting that already has this id: a host's repeated request gets it back. */
export function createDraft(
  existing: Meeting | undefined,
  request: DraftRequest,
  keyHash: string,
  { limits, storageKey }: { limits: MeetingLimits; storageKey: string },
  now: number,
): LiveMeeting | Refusal {
  if (existing) {
    if (hostKeyHashOf(existing) !== keyHash) return refusal('idTaken');
    return existing.state === 'ended' ? refusal('meetingEnded') : existing;
  }
  if (request.materials.length > limits.files) return overLimit('files', limits);
  if (request.materials.some(({ bytes }) => bytes > limits.fileBytes))
    return overLimit('fileBytes', limits);
  const { id, title, agenda, agendaLinks = [], passwordHash, hostDeviceId, sealing } = request;
  const materials = [...request.materials].sort((a, b) => a.order - b.order);
  const host = newSeat(
    {
      deviceId: hostDeviceId,
      keyHash,
      displayName: request.hostName,
      screen: false,
      publicKey: request.publicKey ?? null,
    },
    now,
  );
  return {
    id,
    state: 'draft',
    limits,
    title,
    agenda,
    agendaLinks,
    agendaItem: null,
    passwordHash,
    keyCheck: sealing?.keyCheck ?? null,
    storageKey: sealing ? null : storageKey,
    hostDeviceId,
    presenterDeviceId: hostDeviceId,
    createdAt: now,
    openedAt: null,
    materials,
    incoming: [],
    withholdings: {},
    lastVersions: Object.fromEntries(materials.map((material) => [material.id, material.version])),
    uploadedMaterialIds: [],
    seats: [{ ...host, downloading: false, wrappedKey: sealing?.wrappedKey ?? null }],
    formerSeats: [],
    nonVotingDeviceIds: [],
    askToAdmit: false,
    applicants: [],
    wrongPasswords: [],
    view: { ...openingView(materials[0]?.id ?? WHITEBOARD_ID), meetingId: id },
    viewAt: now,
    activeAt: now,
    breakUntil: 0,
    forceSyncCount: 0,
    highlight: null,
    // Rules make up no ids, so the first page borrows the meeting's.
    whiteboard: [{ id, strokes: [] }],
    ink: { lastSerial: 0, points: 0 },
    undoneStrokeIds: [],
    votes: [],
    questions: [],
    offer: null,
    countdown: null,
  };
}

export function openMeeting(meeting: LiveMeeting): Verdict {
  if (meeting.state === 'open') return accept();
  const complete = meeting.uploadedMaterialIds.length === meeting.materials.length;
  return complete ? accept({ type: 'opened' }) : refuse('filesMissing');
}

export function endMeeting(meeting: LiveMeeting, cause: EndCause, now: number): Verdict {
  const hostEndsIt =
    cause === 'presenterEnded' && meeting.presenterDeviceId === meeting.hostDeviceId;
  return accept({
    type: 'ended',
    remains: {
      id: meeting.id,
      state: 'ended',
      endedAt: now,
      cause,
      deletedAt: null,
      hostKeyHash: hostKeyHashOf(meeting),
      stubs: stubsOf(meeting),
      missed: hostEndsIt ? null : missedByHost(meeting),
    },
  });
}

export const endByPresenter: Rule<'end'> = (meeting, _command, _seat, now) =>
  endMeeting(meeting, 'presenterEnded', now);
