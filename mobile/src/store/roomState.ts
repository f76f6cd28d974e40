import type {
  Highlight,
  MeetingInfo,
  RoomCommand,
  ServerMessageOf,
  Snapshot,
  TimerCause,
  WhiteboardPage,
} from '@paperless/shared';
import { emptyRoomView, type RoomView } from './roomView';

export type QueuedCommand = RoomCommand & { commandId: string };

/** Each `until` is a reading of `performance.now()`. */
export interface RoomState
  extends
    RoomView,
    Pick<
      Snapshot,
      'attendees' | 'formerAttendees' | 'votes' | 'questions' | 'door' | 'agendaItem'
    > {
  deviceId: string;
  meeting: MeetingInfo | null;
  whiteboard: WhiteboardPage[];
  presenterDeviceId: string | null;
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
  ...emptyRoomView,
  deviceId: '',
  meeting: null,
  presenterDeviceId: null,
  attendees: [],
  formerAttendees: [],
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
