import type { Admission, Departure, EndCause } from '@paperless/shared';
import { createAction, type Reducer } from '@reduxjs/toolkit';
import type { FailureCode } from '../api/failure';
import type { SeatAddress } from '../api/meetings';

export type ExitCause = EndCause | Departure;

/** How long the seat's server had been out of reach at `checkedAt`. */
export interface Contact {
  unheardMs: number;
  checkedAt: number;
  /** The handouts were erased after 12 hours of it, and have not come back yet. */
  expired: boolean;
}

/** A device's place in a meeting. It holds no content. */
export interface Seat extends SeatAddress, Contact {
  /** Also names the seat's folder. */
  id: string;
  hosts: boolean;
  /** A projector, which only shows. It does not go by the device's name. */
  screen?: { name: string };
  /** Known once admitted. Only this server can declare the meeting over. */
  serverId: string | null;
}

export interface Ending {
  cause: ExitCause;
  at: number;
  /** The device was connected when it happened. */
  witnessed: boolean;
}

/** The refusals that pass by themselves, so that a device waits at the door and asks again. */
export const WAITS = ['awaitingAdmission', 'meetingFull', 'notOpen'] as const;

export interface Wait {
  code: (typeof WAITS)[number];
  limit?: number;
}

/** What keeps the server from hearing of a Leave. */
export type Obstacle = 'unreachable' | 'lost';

/** Where this device stands with its one meeting. `meeting/seatEffects.ts` does each stage's work. */
export type SeatState =
  | { stage: 'outside' }
  /** Asked for and not granted: a join on its way or in doubt, or a host's draft. */
  | { stage: 'joining'; seat: Seat }
  | ({ stage: 'waiting'; seat: Seat; unreachable: boolean } & Wait)
  /** The wait is over, without a seat. */
  | { stage: 'refused'; meetingId: string; code: FailureCode; limit?: number }
  /** Found in storage. Nothing is shown until the server has had a moment to say that it is over. */
  | { stage: 'returning'; seat: Seat }
  /** Connected, and short of the papers or of the key that opens them. */
  | { stage: 'downloading'; seat: Seat; admission?: Admission }
  | { stage: 'seated'; seat: Seat }
  /** Another tab has the seat. */
  | { stage: 'replaced'; seat: Seat }
  /** The handouts go for want of contact. The notes and the seat stay. */
  | { stage: 'expiring'; seat: Seat; failed: boolean }
  | { stage: 'erasing'; seat: Seat; ending: Ending; failed: boolean }
  /** Erased by Leave, of which the server has yet to hear. */
  | { stage: 'leaving'; seat: Seat; ending: Ending; obstacle: Obstacle | null }
  | { stage: 'erased'; seat: Seat; ending: Ending };

export type SeatEvent =
  | { type: 'asked'; seat: Seat }
  | { type: 'withdrawn' }
  | { type: 'keptWaiting'; wait: Wait }
  | { type: 'unanswered' }
  | { type: 'refused'; code: FailureCode }
  | { type: 'granted'; seat: Seat; admission: Admission }
  | { type: 'found'; seat: Seat; ending?: Ending }
  | { type: 'stillOn' }
  | { type: 'readiness'; mayEnter: boolean }
  | { type: 'contact'; contact: Contact }
  | { type: 'replaced' }
  | { type: 'overdue' }
  | { type: 'ended'; ending: Ending }
  | { type: 'eraseFailed' }
  | { type: 'eraseVerified' }
  | { type: 'leaveSent'; obstacle: Obstacle | null }
  | { type: 'dismissed' };

const OUTSIDE: SeatState = { stage: 'outside' };

/** Every transition there is. An event that a stage does not name changes nothing. */
export function transition(state: SeatState, event: SeatEvent): SeatState {
  const erasing = (seat: Seat, ending: Ending): SeatState => ({
    stage: 'erasing',
    seat,
    ending,
    failed: false,
  });
  const pickedUp = (seat: Seat, ending?: Ending): SeatState =>
    ending ? erasing(seat, ending) : { stage: 'returning', seat };

  switch (state.stage) {
    case 'outside':
      if (event.type === 'asked') return { stage: 'joining', seat: event.seat };
      if (event.type === 'found') return pickedUp(event.seat, event.ending);
      return state;

    // A seat that was never granted has shown nothing, and goes without an exit screen.
    case 'joining':
    case 'waiting':
      if (event.type === 'granted')
        return { stage: 'downloading', seat: event.seat, admission: event.admission };
      if (event.type === 'keptWaiting')
        return { stage: 'waiting', seat: state.seat, unreachable: false, ...event.wait };
      if (event.type === 'unanswered' && state.stage === 'waiting')
        return { ...state, unreachable: true };
      // Whoever asked hears of the first refusal, and nobody of a later one unless it is kept.
      if (event.type === 'refused' && state.stage === 'waiting')
        return { stage: 'refused', meetingId: state.seat.meetingId, code: event.code };
      if (event.type === 'refused' || event.type === 'withdrawn') return OUTSIDE;
      return state;

    case 'returning':
    case 'downloading':
    case 'seated': {
      const { stage, seat } = state;
      if (event.type === 'stillOn' && stage === 'returning') return { stage: 'downloading', seat };
      if (event.type === 'readiness' && stage !== 'returning')
        return { stage: event.mayEnter ? 'seated' : 'downloading', seat };
      if (event.type === 'contact') return { stage, seat: { ...seat, ...event.contact } };
      if (event.type === 'replaced') return { stage: 'replaced', seat };
      if (event.type === 'overdue')
        return { stage: 'expiring', seat: { ...seat, expired: true }, failed: false };
      if (event.type === 'ended') return erasing(seat, event.ending);
      return state;
    }

    case 'replaced':
      if (event.type === 'found') return pickedUp(event.seat, event.ending);
      if (event.type === 'ended') return erasing(state.seat, event.ending);
      if (event.type === 'dismissed') return OUTSIDE;
      return state;

    case 'expiring':
      if (event.type === 'eraseFailed') return { ...state, failed: true };
      if (event.type === 'eraseVerified') return { stage: 'downloading', seat: state.seat };
      if (event.type === 'ended') return erasing(state.seat, event.ending);
      return state;

    case 'erasing': {
      const { seat, ending } = state;
      if (event.type === 'eraseFailed') return { ...state, failed: true };
      if (event.type !== 'eraseVerified') return state;
      return ending.cause === 'left'
        ? { stage: 'leaving', seat, ending, obstacle: ending.witnessed ? null : 'unreachable' }
        : { stage: 'erased', seat, ending };
    }

    case 'leaving':
      if (event.type === 'leaveSent')
        return event.obstacle
          ? { ...state, obstacle: event.obstacle }
          : { stage: 'erased', seat: state.seat, ending: state.ending };
      return event.type === 'dismissed' ? OUTSIDE : state;

    case 'refused':
    case 'erased':
      return event.type === 'dismissed' ? OUTSIDE : state;
  }
}

export const seatEvent = createAction<SeatEvent>('seat/event');

export const seatReducer: Reducer<SeatState> = (state = OUTSIDE, action) =>
  seatEvent.match(action) ? transition(state, action.payload) : state;

/** Readies the slices that hold the meeting's content. */
export const seated = createAction<{ deviceId: string }>('seat/seated');
/** Empties them. */
export const vacated = createAction('seat/vacated');
