import {
  openingView,
  WHITEBOARD_ID,
  type Highlight,
  type MeetingInfo,
  type RoomCommand,
  type ServerMessageOf,
  type Snapshot,
  type TimerCause,
  type ViewState,
} from '@paperless/shared';

/** All times here are readings of `performance.now()`: device clocks are never compared. */
export interface TimedView {
  view: ViewState;
  /** When `view.videoPosMs` held. */
  at: number;
}

export type QueuedCommand = RoomCommand & { commandId: string };

export interface RoomState extends Pick<
  Snapshot,
  'attendees' | 'formerAttendees' | 'whiteboard' | 'votes' | 'questions' | 'door' | 'agendaItem'
> {
  deviceId: string;
  meeting: MeetingInfo | null;
  presenterDeviceId: string | null;
  /** The latest state from the server. */
  shared: TimedView;
  /** What a Free device, or the presenter, has made of it. */
  own: TimedView | null;
  /** The page at which each material was last shown, for a return to its tab. */
  lastPages: Record<string, number>;
  forceSyncCount: number;
  highlight: (Highlight & { until: number }) | null;
  offer: { toDeviceId: string; until: number } | null;
  /** How the last offer ended. */
  offerAnswer: ServerMessageOf<'handOverAnswer'> | null;
  countdown: { cause: TimerCause; until: number } | null;
  break: { until: number } | null;
  /** Commands that the server has not answered, oldest first. */
  outbox: QueuedCommand[];
}

export const emptyRoom: RoomState = {
  deviceId: '',
  meeting: null,
  presenterDeviceId: null,
  attendees: [],
  formerAttendees: [],
  shared: { view: { ...openingView(WHITEBOARD_ID), seq: -1 }, at: 0 },
  own: null,
  lastPages: {},
  forceSyncCount: 0,
  highlight: null,
  whiteboard: [],
  votes: [],
  questions: [],
  offer: null,
  offerAnswer: null,
  countdown: null,
  break: null,
  agendaItem: null,
  door: { askToAdmit: false, waiting: [] },
  outbox: [],
};
