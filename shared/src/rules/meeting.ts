import type {
  Choice,
  Departure,
  EndCause,
  Highlight,
  Material,
  Question,
  Tally,
  TimerCause,
  ViewState,
  WhiteboardPage,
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
  synced: boolean;
  downloading: boolean;
  connection: Connection | null;
  joinedAt: number;
  lastSeen: number;
  appliedCommandIds: string[];
}

/** What is left of a seat once the meeting has ended. It has no name. */
export interface SeatStub {
  deviceId: string;
  keyHash: string;
  erasedAt: number | null;
}

export interface FormerSeat extends SeatStub {
  displayName: string;
  departure: Departure;
}

export interface VoteRecord {
  id: string;
  subject: string;
  openedAt: number;
  ballots: Record<string, Choice>;
  /** Set at closing and never changed, whoever comes or goes. */
  result: { closedAt: number; tally: Tally } | null;
}

export interface WrongPassword {
  deviceId: string;
  address: string;
  at: number;
  /** Which of the device's tries this was, from 1. */
  attempt: number;
}

export interface LiveMeeting {
  id: string;
  state: 'draft' | 'open';
  title: string;
  agenda: string[];
  passwordHash: string | null;
  hostDeviceId: string;
  hostName: string;
  presenterDeviceId: string;
  createdAt: number;
  openedAt: number | null;
  materials: Material[];
  uploadedMaterialIds: string[];
  seats: Seat[];
  formerSeats: FormerSeat[];
  wrongPasswords: WrongPassword[];
  view: ViewState;
  viewAt: number;
  /** The presenter's last action; in a draft, the host's. */
  activeAt: number;
  forceSyncCount: number;
  highlight: (Highlight & { expiresAt: number }) | null;
  whiteboard: WhiteboardPage[];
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
  hostKeyHash: string | null;
  stubs: SeatStub[];
}

export type Meeting = LiveMeeting | EndedMeeting;

export function seatOfKey(meeting: LiveMeeting, keyHash: string): Seat | undefined {
  return meeting.seats.find((seat) => seat.keyHash === keyHash);
}

export function seatOfDevice(meeting: LiveMeeting, deviceId: string): Seat | undefined {
  return meeting.seats.find((seat) => seat.deviceId === deviceId);
}

export function withSeat(
  meeting: LiveMeeting,
  deviceId: string,
  change: Partial<Seat>,
): LiveMeeting {
  const seats = meeting.seats.map((seat) =>
    seat.deviceId === deviceId ? { ...seat, ...change } : seat,
  );
  return { ...meeting, seats };
}

export function openVoteOf(meeting: LiveMeeting): VoteRecord | undefined {
  const last = meeting.votes.at(-1);
  return last?.result === null ? last : undefined;
}

export function whyNoSeat(meeting: LiveMeeting, keyHash: string): 'seatGone' | 'noSeat' {
  return meeting.formerSeats.some((seat) => seat.keyHash === keyHash) ? 'seatGone' : 'noSeat';
}
