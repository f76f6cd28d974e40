// What each device, and the public, may see of a meeting.
import type { Admission, ListedMeeting, Manifest, MeetingInfo, MeetingStatus } from '../http';
import { LIMITS } from '../limits';
import type { Door, FormerAttendee, Question, Tally, Vote } from '../model';
import type { ServerMessageOf, Snapshot } from '../protocol';
import {
  choiceOf,
  isWithheld,
  mayVote,
  pointsIn,
  seatOfDevice,
  seatOfKey,
  type LiveMeeting,
  type Meeting,
  type Seat,
  type VoteRecord,
} from './meeting';

/** What a stroke's id, author and colour take on the wire, in points. */
const POINTS_PER_STROKE_HEAD = 8;

export function statusOf(meeting: Meeting, serverId: string): MeetingStatus {
  const status = { id: meeting.id, state: meeting.state, serverId };
  if (meeting.state !== 'ended') return status;
  const { endedAt, cause, deletedAt } = meeting;
  return { ...status, endedAt, cause, ...(deletedAt !== null && { deletedAt }) };
}

export function listingOf(meeting: LiveMeeting): ListedMeeting {
  return {
    id: meeting.id,
    title: meeting.title,
    hostName: seatOfDevice(meeting, meeting.hostDeviceId)?.displayName ?? '',
    locked: meeting.passwordHash !== null,
    attendeeCount: meeting.seats.length,
    maxDevices: meeting.limits.devices,
  };
}

export function manifestFor(meeting: LiveMeeting, deviceId: string): Manifest {
  const hosts = deviceId === meeting.hostDeviceId;
  const withheld = meeting.materials.filter(({ id }) => isWithheld(meeting, id, deviceId));
  return {
    materials: meeting.materials.filter((material) => !withheld.includes(material)),
    withheldMaterialIds: withheld.map(({ id }) => id),
    withholdings: hosts ? meeting.withholdings : {},
    incoming: meeting.incoming.filter(({ fromDeviceId }) => hosts || fromDeviceId === deviceId),
    lastVersions: meeting.lastVersions,
  };
}

function infoFor(meeting: LiveMeeting, deviceId: string): MeetingInfo {
  const { id, title, agenda, agendaLinks, hostDeviceId, limits, keyCheck, storageKey } = meeting;
  const { locked, maxDevices } = listingOf(meeting);
  const openedAt = meeting.openedAt ?? meeting.createdAt;
  const info = { id, title, agenda, agendaLinks, hostDeviceId, locked, maxDevices, limits };
  return { ...info, keyCheck, storageKey, openedAt, ...manifestFor(meeting, deviceId) };
}

export function admissionOf(meeting: LiveMeeting, keyHash: string, serverId: string): Admission {
  const info = infoFor(meeting, seatOfKey(meeting, keyHash)?.deviceId ?? '');
  return { serverId, meeting: info, shownMaterialId: meeting.view.materialId };
}

export function presenceOf(
  meeting: LiveMeeting,
  seats: Seat[],
  formerSeats: FormerAttendee[] = [],
): ServerMessageOf<'presence'> {
  const { presenterDeviceId } = meeting;
  return {
    type: 'presence',
    presenterDeviceId,
    attendees: seats.map((seat) => ({
      deviceId: seat.deviceId,
      displayName: seat.displayName,
      role: seat.deviceId === presenterDeviceId ? 'presenter' : 'participant',
      synced: seat.synced,
      online: seat.connection !== null,
      downloading: seat.downloading,
      screen: seat.screen,
      voting: mayVote(meeting, seat),
      joinedAt: seat.joinedAt,
      lastSeen: seat.lastSeen,
    })),
    formerAttendees: formerSeats.map(
      ({ deviceId, displayName, screen, joinedAt, leftAt, departure }) => ({
        deviceId,
        displayName,
        screen,
        joinedAt,
        leftAt,
        departure,
      }),
    ),
  };
}

export function doorSeenBy(meeting: LiveMeeting, viewerDeviceId: string): Door {
  if (viewerDeviceId !== meeting.hostDeviceId) return { askToAdmit: false, waiting: [] };
  const { askToAdmit } = meeting;
  return {
    askToAdmit,
    waiting: meeting.applicants
      .filter(({ standing }) => standing !== 'turnedAway')
      .map(({ deviceId, displayName, screen, standing }) => ({
        deviceId,
        displayName,
        screen,
        waitsFor: askToAdmit && standing === 'unanswered' ? 'admission' : 'seat',
      })),
  };
}

/** A ballot counts though its voter has left. Not voted is those present who could, and have not. */
export function tallyOf(meeting: LiveMeeting, { ballots }: VoteRecord): Tally {
  const tally = { for: 0, against: 0, abstain: 0, notVoted: 0 };
  const voters = new Set<string>();
  for (const { deviceId, choice } of ballots) {
    voters.add(deviceId);
    tally[choice] += 1;
  }
  for (const seat of meeting.seats) {
    if (!voters.has(seat.deviceId) && mayVote(meeting, seat)) tally.notVoted += 1;
  }
  return tally;
}

export function voteSeenBy(meeting: LiveMeeting, vote: VoteRecord, deviceId: string): Vote {
  const { id, subject, agendaItem, openedAt, result } = vote;
  const presents = deviceId === meeting.presenterDeviceId;
  return {
    id,
    subject,
    agendaItem,
    state: result ? 'closed' : 'open',
    openedAt,
    closedAt: result?.closedAt ?? null,
    tally: result?.tally ?? (presents ? tallyOf(meeting, vote) : null),
    ownChoice: choiceOf(vote, deviceId),
    entitled: deviceId === meeting.hostDeviceId ? result?.entitled : undefined,
  };
}

/** The presenter has the whole inbox; everyone else has their own questions. */
export function questionsSeenBy(meeting: LiveMeeting, deviceId: string): Question[] {
  if (deviceId === meeting.presenterDeviceId) return meeting.questions;
  return meeting.questions.filter((question) => question.deviceId === deviceId);
}

/** Every page, with as many strokes as one frame should carry: the first ones, or those asked for. */
export function whiteboardBatch(
  meeting: LiveMeeting,
  asked?: { pageId: string; after: number },
): Snapshot['whiteboard'] {
  let room: number = LIMITS.pointsPerBatch;
  return meeting.whiteboard.map(({ id, strokes: all }, index) => {
    const after = asked?.after ?? 0;
    const rest = asked && asked.pageId !== id ? [] : all.filter(({ serial }) => serial > after);
    const cut = rest.findIndex((stroke) => (room -= pointsIn(stroke) + POINTS_PER_STROKE_HEAD) < 0);
    if (cut < 0) return { id, index, strokes: rest };
    return { id, index, strokes: rest.slice(0, cut), moreAfter: rest[cut - 1]?.serial ?? after };
  });
}

export function countdownOf({ countdown }: LiveMeeting, now: number): Snapshot['countdown'] {
  return countdown && { cause: countdown.cause, remainingMs: countdown.endsAt - now };
}

export function breakOf({ breakUntil }: LiveMeeting, now: number): Snapshot['break'] {
  return breakUntil > now ? { remainingMs: breakUntil - now } : null;
}

export function timeLeft<Timed extends { expiresAt: number }>(
  { expiresAt, ...rest }: Timed,
  now: number,
): Omit<Timed, 'expiresAt'> & { remainingMs: number } {
  return { ...rest, remainingMs: expiresAt - now };
}

export function contentFor(
  meeting: LiveMeeting,
  deviceId: string,
): Omit<ServerMessageOf<'key'>, 'type'> {
  return {
    wrappedKey: seatOfDevice(meeting, deviceId)?.wrappedKey ?? null,
    meeting: infoFor(meeting, deviceId),
    whiteboard: whiteboardBatch(meeting),
    votes: meeting.votes.map((vote) => voteSeenBy(meeting, vote, deviceId)),
    questions: questionsSeenBy(meeting, deviceId),
  };
}

export function snapshotFor(
  meeting: LiveMeeting,
  deviceId: string,
  serverId: string,
  now: number,
): Snapshot {
  const { highlight, offer, seats } = meeting;
  return {
    ...presenceOf(meeting, seats, meeting.formerSeats),
    ...contentFor(meeting, deviceId),
    type: 'snapshot',
    serverId,
    view: meeting.view,
    viewAgeMs: Math.max(0, now - meeting.viewAt),
    forceSyncCount: meeting.forceSyncCount,
    highlight: highlight && highlight.expiresAt > now ? timeLeft(highlight, now) : null,
    offer: offer && offer.expiresAt > now ? timeLeft(offer, now) : null,
    countdown: countdownOf(meeting, now),
    break: breakOf(meeting, now),
    agendaItem: meeting.agendaItem,
    door: doorSeenBy(meeting, deviceId),
    keyRequests: seats.flatMap(({ publicKey, wrappedKey, keyAsk }) =>
      publicKey && !wrappedKey && keyAsk?.holderDeviceId === deviceId ? [publicKey] : [],
    ),
  };
}
