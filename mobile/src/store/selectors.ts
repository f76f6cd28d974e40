import type { Stroke, Vote } from '@paperless/shared';
import { createSelector } from '@reduxjs/toolkit';
import { selectMayEnter } from './downloadsSlice';
import type { AppState } from './index';
import type { TimedView } from './roomState';
import type { Exit, HeldSeat } from './seatSlice';

export type Phase = 'outside' | 'downloading' | 'room' | 'replaced' | 'exit';

/** Decides which screens exist, so that Back cannot reach a room that is over. */
export function selectPhase(state: AppState): Phase {
  if (state.seat.exit) return 'exit';
  if (state.seat.replaced) return 'replaced';
  if (!state.seat.held) return 'outside';
  return selectMayEnter(state) ? 'room' : 'downloading';
}

/** The seat in which the device sits now. */
export const selectSeat = ({ seat }: AppState): HeldSeat | null => seat.held;

export const selectExit = ({ seat }: AppState): Exit | null => seat.exit;

export const selectOnline = ({ connection }: AppState): boolean => connection.status === 'online';

export const selectPresents = ({ room }: AppState): boolean =>
  room.presenterDeviceId === room.deviceId;

export const selectSynced = (state: AppState): boolean => selectPresents(state) || !state.room.own;

export const selectShownView = ({ room }: AppState): TimedView => room.own ?? room.shared;

export const selectHasNotes = ({ notes }: AppState): boolean =>
  Object.keys(notes.byPage).length > 0;

export function selectOpenVote({ room }: AppState): Vote | undefined {
  const last = room.votes.at(-1);
  return last?.state === 'open' ? last : undefined;
}

const NO_STROKES: Stroke[] = [];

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
      if (command.type === 'undo') strokes.delete(command.strokeId);
      if (command.type === 'stroke' && command.page === page && !strokes.has(command.stroke.id)) {
        strokes.set(command.stroke.id, { ...command.stroke, authorDeviceId });
      }
    }
    return [...strokes.values()];
  },
);
