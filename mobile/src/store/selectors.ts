import type { Stroke, Vote } from '@paperless/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { MeetingAddress } from '../api/meetings';
import type { AppState } from './index';
import { shownView, type TimedView } from './roomView';
import type { ExitCause, Obstacle, Seat, SeatState } from './seatSlice';

export type Phase = 'outside' | 'downloading' | 'room' | 'replaced' | 'exit';

const PHASES: Record<SeatState['stage'], Phase> = {
  outside: 'outside',
  joining: 'outside',
  waiting: 'outside',
  refused: 'outside',
  returning: 'downloading',
  downloading: 'downloading',
  seated: 'room',
  replaced: 'replaced',
  expiring: 'exit',
  erasing: 'exit',
  leaving: 'exit',
  erased: 'exit',
};

/** Decides which screens exist, so that Back cannot reach a room that is over. */
export const selectPhase = ({ seat }: AppState): Phase => PHASES[seat.stage];

/** The seat in which the device sits now. */
export const selectSeat = ({ seat }: AppState): Seat | null =>
  seat.stage === 'downloading' || seat.stage === 'seated' ? seat.seat : null;

/** The seat that is asked for and not yet granted. */
export const selectRequest = ({ seat }: AppState): Seat | null =>
  seat.stage === 'joining' || seat.stage === 'waiting' ? seat.seat : null;

/** Whether this is the seat that the machine is about, at any stage. */
export const selectIsCurrent = ({ seat }: AppState, { id }: Pick<Seat, 'id'>): boolean =>
  'seat' in seat && seat.seat.id === id;

/** An invitation to a meeting other than the one that the device is in, or has just come out of. */
export function selectRivalInvitation({ seat, invitation }: AppState): MeetingAddress | null {
  if (invitation === null || invitation === 'broken' || !('seat' in seat)) return null;
  return invitation.meetingId === seat.seat.meetingId ? null : invitation;
}

export interface Exit {
  meetingId: string;
  hosts: boolean;
  cause: ExitCause | 'expired';
  status: 'erasing' | 'failed' | 'erased';
  /** Set while the server has not heard of a Leave. */
  obstacle?: Obstacle;
}

export const selectExit = createSelector([({ seat }: AppState) => seat], (state): Exit | null => {
  if (!('failed' in state || 'ending' in state)) return null;
  const { meetingId, hosts } = state.seat;
  const cause = 'ending' in state ? state.ending.cause : 'expired';
  if ('failed' in state)
    return { meetingId, hosts, cause, status: state.failed ? 'failed' : 'erasing' };
  if (state.stage === 'erased') return { meetingId, hosts, cause, status: 'erased' };
  const { obstacle } = state;
  if (obstacle) return { meetingId, hosts, cause, status: 'erased', obstacle };
  // The organiser's Leave has ended nothing until the server says so.
  return { meetingId, hosts, cause, status: hosts ? 'erasing' : 'erased' };
});

export const selectOnline = ({ connection }: AppState): boolean => connection.status === 'online';

export const selectPresents = ({ room }: AppState): boolean =>
  room.presenterDeviceId === room.deviceId;

export const selectSynced = (state: AppState): boolean => selectPresents(state) || !state.room.own;

export const selectShownView = ({ room }: AppState): TimedView => shownView(room);

export const selectHasNotes = ({ notes }: AppState): boolean =>
  notes.locked || Object.keys(notes.byPage).length > 0;

/** Whether a way of leaving asks first. A returning seat's notes have not been looked for yet. */
export const selectLeavingCosts = (state: AppState): boolean =>
  selectHasNotes(state) || state.seat.stage === 'returning' || selectSeat(state)?.hosts === true;

export function selectOpenVote({ room }: AppState): Vote | undefined {
  const last = room.votes.at(-1);
  return last?.state === 'open' ? last : undefined;
}

const NO_STROKES: Stroke[] = [];

/** Takes out a stroke and the parts that it continues. */
function removeLine(strokes: Map<string, Stroke>, lastId: string): void {
  const continued = strokes.get(lastId)?.continues;
  strokes.delete(lastId);
  if (continued) removeLine(strokes, continued);
}

/** A whiteboard page as it will be once the server has this device's queued strokes and undos. */
export const selectWhiteboardStrokes = createSelector(
  [
    ({ room }: AppState, page: number) => room.whiteboard[page - 1]?.strokes ?? NO_STROKES,
    ({ room }: AppState) => room.outbox,
    ({ room }: AppState) => room.deviceId,
    (_state: AppState, page: number) => page,
  ],
  (confirmed, outbox, authorDeviceId, page): Stroke[] => {
    if (outbox.length === 0) return confirmed;
    const strokes = new Map(confirmed.map((stroke) => [stroke.id, stroke]));
    for (const command of outbox) {
      if (command.type === 'undo') removeLine(strokes, command.strokeId);
      if (
        command.type === 'stroke' &&
        'points' in command.stroke &&
        command.page === page &&
        !strokes.has(command.stroke.id)
      ) {
        strokes.set(command.stroke.id, { ...command.stroke, authorDeviceId });
      }
    }
    return [...strokes.values()];
  },
);
