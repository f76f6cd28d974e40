import type { DraftRequest } from '../http';
import { LIMITS } from '../limits';
import { openingView, WHITEBOARD_ID, type EndCause } from '../model';
import { refusal, type Refusal } from '../refusals';
import { accept, refuse, type Decision } from './decision';
import {
  seatOfDevice,
  withSeat,
  type EndedMeeting,
  type LiveMeeting,
  type Meeting,
  type Seat,
} from './meeting';

export interface Upload {
  materialId: string;
  bytes: number;
  sha256: string;
}

export function newSeat(deviceId: string, keyHash: string, displayName: string, now: number): Seat {
  return {
    deviceId,
    keyHash,
    displayName,
    synced: true,
    downloading: true,
    connection: null,
    joinedAt: now,
    lastSeen: now,
    appliedCommandIds: [],
  };
}

export function hostKeyHashOf(meeting: Meeting): string | null {
  if (meeting.state === 'ended') return meeting.hostKeyHash;
  return seatOfDevice(meeting, meeting.hostDeviceId)?.keyHash ?? null;
}

/** `existing` is the meeting that already has this id: a host's repeated request gets it back. */
export function createDraft(
  existing: Meeting | undefined,
  request: DraftRequest,
  keyHash: string,
  now: number,
): LiveMeeting | Refusal {
  if (existing) {
    if (hostKeyHashOf(existing) !== keyHash) return refusal('idTaken');
    return existing.state === 'ended' ? refusal('meetingEnded') : existing;
  }
  if (request.materials.length > LIMITS.filesPerMeeting) return refusal('tooManyFiles');
  if (request.materials.some(({ bytes }) => bytes > LIMITS.fileBytes)) {
    return refusal('fileTooLarge');
  }
  const { id, title, agenda, passwordHash, hostDeviceId, hostName } = request;
  const materials = [...request.materials].sort((a, b) => a.order - b.order);
  return {
    id,
    state: 'draft',
    title,
    agenda,
    passwordHash,
    hostDeviceId,
    hostName,
    presenterDeviceId: hostDeviceId,
    createdAt: now,
    openedAt: null,
    materials,
    uploadedMaterialIds: [],
    seats: [{ ...newSeat(hostDeviceId, keyHash, hostName, now), downloading: false }],
    formerSeats: [],
    wrongPasswords: [],
    view: { ...openingView(materials[0]?.id ?? WHITEBOARD_ID), meetingId: id },
    viewAt: now,
    activeAt: now,
    forceSyncCount: 0,
    highlight: null,
    // Rules make up no ids, so the first page borrows the meeting's.
    whiteboard: [{ id, index: 0, strokes: [] }],
    undoneStrokeIds: [],
    votes: [],
    questions: [],
    offer: null,
    countdown: null,
  };
}

export function recordUpload(meeting: LiveMeeting, upload: Upload, now: number): Decision {
  if (meeting.state === 'open') return refuse(meeting, 'alreadyOpen');
  const declared = meeting.materials.find(({ id }) => id === upload.materialId);
  if (!declared) {
    const full = meeting.materials.length === LIMITS.filesPerMeeting;
    return refuse(meeting, full ? 'tooManyFiles' : 'unknownMaterial');
  }
  if (declared.bytes !== upload.bytes || declared.sha256 !== upload.sha256) {
    return refuse(meeting, 'uploadMismatch');
  }
  const uploadedMaterialIds = [...new Set([...meeting.uploadedMaterialIds, declared.id])];
  return accept({ ...meeting, uploadedMaterialIds, activeAt: now });
}

export function openMeeting(meeting: LiveMeeting, now: number): Decision {
  if (meeting.state === 'open') return accept(meeting);
  if (meeting.uploadedMaterialIds.length < meeting.materials.length) {
    return refuse(meeting, 'filesMissing');
  }
  const heard = withSeat(meeting, meeting.hostDeviceId, { lastSeen: now });
  return accept({ ...heard, state: 'open', openedAt: now, activeAt: now });
}

/** There is no event: `farewellFor` tells each socket, those that connect later included. */
export function endMeeting(meeting: LiveMeeting, cause: EndCause, now: number): Decision {
  const ended: EndedMeeting = {
    id: meeting.id,
    state: 'ended',
    endedAt: now,
    cause,
    hostKeyHash: hostKeyHashOf(meeting),
    stubs: [
      ...meeting.seats.map(({ deviceId, keyHash }) => ({ deviceId, keyHash, erasedAt: null })),
      ...meeting.formerSeats.map(({ deviceId, keyHash, erasedAt }) => ({
        deviceId,
        keyHash,
        erasedAt,
      })),
    ],
  };
  return accept(ended);
}
