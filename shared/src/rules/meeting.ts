import type { MissedRecord } from '../http';
import type { MeetingLimits } from '../limits';
import type {
  AgendaLink,
  Choice,
  EndCause,
  FormerAttendee,
  Highlight,
  IncomingMaterial,
  Material,
  Question,
  Tally,
  TimerCause,
  ViewState,
  WireStroke,
} from '../model';

/** One socket. A newer one replaces it, and its late close then changes nothing. */
export interface Connection {
  id: string;
  runId: string | null;
}

export interface Seat {
  deviceId: string;
  keyHash: string;
  displayName: string;
  screen: boolean;
  synced: boolean;
  downloading: boolean;
  connection: Connection | null;
  joinedAt: number;
  /** When its latest socket opened, or null if it never had one. */
  connectedAt: number | null;
  lastSeen: number;
  /** Its earlier sockets certainly told it all that happened before this time. */
  toldUpTo: number;
  appliedCommandIds: string[];
  publicKey: string | null;
  /** The meeting's key, wrapped for `publicKey`. */
  wrappedKey: string | null;
  /** Who was last asked to wrap it, and until when they may answer. */
  keyAsk: { holderDeviceId: string; until: number } | null;
}

/** What a device brings to its seat. */
export type Identity = Pick<Seat, 'deviceId' | 'keyHash' | 'displayName' | 'screen' | 'publicKey'>;

/** What is left of a seat once the meeting has ended. It has no name. */
export interface SeatStub {
  deviceId: string;
  keyHash: string;
  erasedAt: number | null;
}

export interface FormerSeat extends SeatStub, FormerAttendee {}

/** A device at the door. It has given the right password, and asks again until it is seated. */
export interface Applicant extends Identity {
  standing: 'unanswered' | 'admitted' | 'turnedAway';
  knockedAt: number;
}

export interface VoteRecord {
  id: string;
  subject: string;
  agendaItem?: number;
  openedAt: number;
  /** One for each voter. Emptied at closing. */
  ballots: { deviceId: string; choice: Choice }[];
  /** Set at closing and never changed, whoever comes or goes. */
  result: { closedAt: number; tally: Tally; entitled: string[] } | null;
}

export interface WrongPassword {
  deviceId: string;
  address: string;
  at: number;
  /** Which of the device's tries this was, from 1. */
  attempt: number;
}

export type BoardStroke = WireStroke & { serial: number };

export interface BoardPage {
  id: string;
  strokes: BoardStroke[];
}

/** The part of a meeting that says which files it has. */
export interface Papers {
  materials: Material[];
  incoming: IncomingMaterial[];
  /** By material id, the devices from which it is kept. */
  withholdings: Record<string, string[]>;
  lastVersions: Record<string, number>;
}

export interface LiveMeeting extends Papers {
  id: string;
  state: 'draft' | 'open';
  limits: MeetingLimits;
  title: string;
  agenda: string[];
  agendaLinks: (AgendaLink | null)[];
  agendaItem: number | null;
  passwordHash: string | null;
  keyCheck: string | null;
  /** Where there is no meeting key, browsers seal what they store with this. Null otherwise. */
  storageKey: string | null;
  hostDeviceId: string;
  presenterDeviceId: string;
  createdAt: number;
  openedAt: number | null;
  /** In a draft, those of `materials` that have arrived. An open meeting lists no others. */
  uploadedMaterialIds: string[];
  seats: Seat[];
  formerSeats: FormerSeat[];
  /** By device and not by seat, so that leaving and returning changes nothing. */
  nonVotingDeviceIds: string[];
  askToAdmit: boolean;
  applicants: Applicant[];
  wrongPasswords: WrongPassword[];
  view: ViewState;
  viewAt: number;
  /** The presenter's last action; in a draft, the host's. */
  activeAt: number;
  /** When the latest break ends or ended. No timer counts the time before it. */
  breakUntil: number;
  forceSyncCount: number;
  highlight: (Highlight & { expiresAt: number }) | null;
  whiteboard: BoardPage[];
  /** Running totals, so that a stroke costs the same on a full whiteboard. */
  ink: { lastSerial: number; points: number };
  /** The latest few. A restarted app can repeat a stroke whose command id is long forgotten. */
  undoneStrokeIds: string[];
  votes: VoteRecord[];
  questions: Question[];
  offer: { toDeviceId: string; expiresAt: number } | null;
  countdown: { cause: TimerCause; endsAt: number } | null;
}

/** All that outlives a meeting. */
export interface EndedMeeting {
  id: string;
  state: 'ended';
  endedAt: number;
  cause: EndCause;
  deletedAt: number | null;
  hostKeyHash: string | null;
  stubs: SeatStub[];
  /** Kept until the organiser collects it, 12 hours at most. */
  missed: MissedRecord | null;
}

export type Meeting = LiveMeeting | EndedMeeting;

export function seatOfKey(meeting: LiveMeeting, keyHash: string): Seat | undefined {
  return meeting.seats.find((seat) => seat.keyHash === keyHash);
}

export function seatOfDevice(meeting: LiveMeeting, deviceId: string): Seat | undefined {
  return meeting.seats.find((seat) => seat.deviceId === deviceId);
}

export function hostKeyHashOf(meeting: Meeting): string | null {
  if (meeting.state === 'ended') return meeting.hostKeyHash;
  return seatOfDevice(meeting, meeting.hostDeviceId)?.keyHash ?? null;
}

export function openVoteOf(meeting: LiveMeeting): VoteRecord | undefined {
  const last = meeting.votes.at(-1);
  return last?.result === null ? last : undefined;
}

export function choiceOf(vote: VoteRecord | undefined, deviceId: string): Choice | null {
  return vote?.ballots.find((ballot) => ballot.deviceId === deviceId)?.choice ?? null;
}

export function mayVote(meeting: LiveMeeting, seat: Seat): boolean {
  return !seat.screen && !meeting.nonVotingDeviceIds.includes(seat.deviceId);
}

export function isWithheld(meeting: LiveMeeting, materialId: string, deviceId: string): boolean {
  return meeting.withholdings[materialId]?.includes(deviceId) ?? false;
}

export function pointsIn(stroke: { points: unknown[] } | { pointCount: number }): number {
  return 'points' in stroke ? stroke.points.length : stroke.pointCount;
}

export function whyNoSeat(meeting: LiveMeeting, keyHash: string): 'seatGone' | 'noSeat' {
  return meeting.formerSeats.some((seat) => seat.keyHash === keyHash) ? 'seatGone' : 'noSeat';
}
