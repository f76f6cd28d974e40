// A meeting as releases 0.1.0 and 0.2.0 stored it. Frozen: it follows no later change of the rules.

export interface View020 {
  meetingId?: string;
  materialId: string;
  page: number;
  zoom: number;
  offsetX: number;
  offsetY: number;
  rotation: 0 | 90 | 180 | 270;
  split: boolean;
  rightMaterialId: string | null;
  rightPage: number | null;
  videoPosMs: number;
  videoPlaying: boolean;
  seq: number;
  paneAspect?: number;
}

export interface Seat020 {
  deviceId: string;
  keyHash: string;
  displayName: string;
  synced: boolean;
  downloading: boolean;
  connection: { id: string; runId: string | null } | null;
  joinedAt: number;
  lastSeen: number;
  appliedCommandIds: string[];
}

export type Choice020 = 'for' | 'against' | 'abstain';

export interface Stroke020 {
  id: string;
  authorDeviceId: string;
  color: string;
  width: number;
  points: [number, number][];
}

export interface Highlight020 {
  id: string;
  materialId: string;
  page: number;
  rect: { x: number; y: number; w: number; h: number };
}

interface Stub020 {
  deviceId: string;
  keyHash: string;
  erasedAt: number | null;
}

export interface LiveMeeting020 {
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
  materials: {
    id: string;
    name: string;
    kind: 'pdf' | 'mp4';
    bytes: number;
    sha256: string;
    pageCount: number | null;
    order: number;
    pageSizes?: [number, number][];
  }[];
  uploadedMaterialIds: string[];
  seats: Seat020[];
  /** `times` is known only of those who left after the checkpoint. */
  formerSeats: (Stub020 & {
    displayName: string;
    departure: 'left' | 'removed';
    times?: { joinedAt: number; leftAt: number };
  })[];
  wrongPasswords: { deviceId: string; address: string; at: number; attempt: number }[];
  view: View020;
  viewAt: number;
  activeAt: number;
  forceSyncCount: number;
  highlight: (Highlight020 & { expiresAt: number }) | null;
  whiteboard: { id: string; index: number; strokes: Stroke020[] }[];
  undoneStrokeIds: string[];
  votes: {
    id: string;
    subject: string;
    openedAt: number;
    ballots: Record<string, Choice020>;
    result: { closedAt: number; tally: Record<Choice020 | 'notVoted', number> } | null;
  }[];
  questions: {
    id: string;
    deviceId: string;
    authorName: string;
    text: string;
    state: 'new' | 'answered';
    createdAt: number;
  }[];
  offer: { toDeviceId: string; expiresAt: number } | null;
  countdown: { cause: 'hostAbsent' | 'presenterIdle'; endsAt: number } | null;
}

export interface EndedMeeting020 {
  id: string;
  state: 'ended';
  endedAt: number;
  cause: 'presenterEnded' | 'hostLeft' | 'draftAbandoned' | 'hostAbsent' | 'presenterIdle';
  hostKeyHash: string | null;
  stubs: Stub020[];
}

export type Meeting020 = LiveMeeting020 | EndedMeeting020;

export interface Pulse020 {
  view: View020;
  viewAt: number;
  heardAt: Record<string, number>;
}

export interface Join020 {
  type: 'join';
  deviceId: string;
  displayName: string;
  address: string;
  passwordCorrect?: boolean;
}

export type SeatCommand020 = { commandId?: string } & (
  | { type: 'open' | 'leave' | 'forceSync' | 'keepOpen' | 'disconnect' | 'voteClose' }
  | { type: 'upload'; materialId: string }
  | { type: 'connect' | 'downloading'; downloading: boolean }
  | { type: 'viewstate'; view: View020 }
  | { type: 'sync'; synced: boolean }
  | { type: 'highlight'; highlight: Highlight020 }
  | { type: 'whiteboardPage'; pageId: string }
  | { type: 'stroke'; page: number; stroke: Omit<Stroke020, 'authorDeviceId'> }
  | { type: 'undo'; page: number; strokeId: string }
  | { type: 'voteOpen'; voteId: string; subject: string }
  | { type: 'ballot'; choice: Choice020 }
  | { type: 'question'; questionId: string; text: string }
  | { type: 'questionAnswered'; questionId: string }
  | { type: 'handOver'; toDeviceId: string }
  | { type: 'handOverAnswer'; accept: boolean }
  | { type: 'remove'; deviceId: string }
);

export interface Entry020 {
  pulse: Pulse020 | null;
  command:
    | SeatCommand020
    | Join020
    | { type: 'receipt'; erasedAgoMs: number }
    | { type: 'resume' }
    | { type: 'tick' };
  actor: string;
  at: number;
}
