// What each device, and the public, may see of a meeting.
import type { Admission, ListedMeeting, MeetingInfo, MeetingStatus } from '../http';
import { LIMITS } from '../limits';
import type { Question, Tally, Vote } from '../model';
import type { ServerMessageOf, Snapshot } from '../protocol';
import { seatOfDevice, type LiveMeeting, type Meeting, type VoteRecord } from './meeting';

export function statusOf(meeting: Meeting, serverId: string): MeetingStatus {
  const status = { id: meeting.id, state: meeting.state, serverId };
  return meeting.state === 'ended'
    ? { ...status, endedAt: meeting.endedAt, cause: meeting.cause }
    : status;
}

export function listingOf(meeting: LiveMeeting): ListedMeeting {
  return {
    id: meeting.id,
    title: meeting.title,
    hostName: meeting.hostName,
    locked: meeting.passwordHash !== null,
    attendeeCount: meeting.seats.length,
    maxDevices: LIMITS.devicesPerMeeting,
  };
}

function infoOf(meeting: LiveMeeting): MeetingInfo {
  const { id, title, agenda, hostDeviceId, materials } = meeting;
  const { locked, maxDevices } = listingOf(meeting);
  const openedAt = meeting.openedAt ?? meeting.createdAt;
  return { id, title, agenda, hostDeviceId, locked, maxDevices, openedAt, materials };
}

export function admissionOf(meeting: LiveMeeting, serverId: string): Admission {
  return { serverId, meeting: infoOf(meeting), shownMaterialId: meeting.view.materialId };
}

export function presenceOf(meeting: LiveMeeting): ServerMessageOf<'presence'> {
  const { presenterDeviceId } = meeting;
  const formerNames = new Map(meeting.formerSeats.map((seat) => [seat.deviceId, seat.displayName]));
  return {
    type: 'presence',
    presenterDeviceId,
    attendees: meeting.seats.map((seat) => ({
      deviceId: seat.deviceId,
      displayName: seat.displayName,
      role: seat.deviceId === presenterDeviceId ? 'presenter' : 'participant',
      synced: seat.synced,
      online: seat.connection !== null,
      downloading: seat.downloading,
      joinedAt: seat.joinedAt,
      lastSeen: seat.lastSeen,
    })),
    formerAttendees: [...formerNames]
      .filter(([deviceId]) => !seatOfDevice(meeting, deviceId))
      .map(([deviceId, displayName]) => ({ deviceId, displayName })),
  };
}

export function tallyOf(meeting: LiveMeeting, vote: VoteRecord): Tally {
  const tally = { for: 0, against: 0, abstain: 0, notVoted: 0 };
  for (const { deviceId } of meeting.seats) tally[vote.ballots[deviceId] ?? 'notVoted'] += 1;
  return tally;
}

export function voteSeenBy(meeting: LiveMeeting, vote: VoteRecord, deviceId: string): Vote {
  const presents = deviceId === meeting.presenterDeviceId;
  return {
    id: vote.id,
    subject: vote.subject,
    state: vote.result ? 'closed' : 'open',
    openedAt: vote.openedAt,
    closedAt: vote.result?.closedAt ?? null,
    tally: vote.result?.tally ?? (presents ? tallyOf(meeting, vote) : null),
    ownChoice: vote.ballots[deviceId] ?? null,
  };
}

/** The presenter has the whole inbox; everyone else has their own questions. */
export function questionsSeenBy(meeting: LiveMeeting, deviceId: string): Question[] {
  if (deviceId === meeting.presenterDeviceId) return meeting.questions;
  return meeting.questions.filter((question) => question.deviceId === deviceId);
}

export function countdownOf({ countdown }: LiveMeeting, now: number): Snapshot['countdown'] {
  return countdown && { cause: countdown.cause, remainingMs: countdown.endsAt - now };
}

function running<Timed extends { expiresAt: number }>(
  timed: Timed | null,
  now: number,
): (Omit<Timed, 'expiresAt'> & { remainingMs: number }) | null {
  if (!timed || timed.expiresAt <= now) return null;
  const { expiresAt, ...rest } = timed;
  return { ...rest, remainingMs: expiresAt - now };
}

export function snapshotFor(
  meeting: LiveMeeting,
  deviceId: string,
  serverId: string,
  now: number,
): Snapshot {
  return {
    ...presenceOf(meeting),
    type: 'snapshot',
    serverId,
    meeting: infoOf(meeting),
    view: meeting.view,
    viewAgeMs: Math.max(0, now - meeting.viewAt),
    forceSyncCount: meeting.forceSyncCount,
    highlight: running(meeting.highlight, now),
    whiteboard: meeting.whiteboard,
    votes: meeting.votes.map((vote) => voteSeenBy(meeting, vote, deviceId)),
    questions: questionsSeenBy(meeting, deviceId),
    offer: running(meeting.offer, now),
    countdown: countdownOf(meeting, now),
  };
}
