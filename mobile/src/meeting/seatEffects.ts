import { TIMINGS, type Admission, type ServerMessage } from '@paperless/shared';
import { addListener, createAction, type ListenerEffectAPI } from '@reduxjs/toolkit';
import { throttle } from 'es-toolkit/function/throttle';
import type { AppState, AppStore } from '../store';
import { invitationChanged } from '../store/invitationSlice';
import {
  seatEvent,
  vacated,
  type Ending,
  type Seat,
  type SeatEvent,
  type SeatState,
} from '../store/seatSlice';
import { selectOnline, selectRivalInvitation, selectSeat } from '../store/selectors';
import { selectMayEnter } from '../store/transfersSlice';
import { Attendance } from './Attendance';
import { erase, ERASE_RETRY_MS } from './erasure';
import { ContactClock } from './expiry';
import type { FormerSeats } from './FormerSeats';
import type { Ports } from './ports';
import type { SeatRecords } from './seatRecords';
import type { SeatRequests } from './SeatRequests';
import type { Summaries } from './summaries';

/** How long a launch waits to hear whether its meeting has ended. */
export const LAUNCH_PATIENCE_MS = 1_500;
const REQUEST_CHECK_MS = 10_000;
const OFFLINE_CHECK_MS = 30_000;
const REPLACED_CHECK_MS = 2_000;
const SUMMARY_INTERVAL_MS = 1_000;
const SUMMARISED: ServerMessage['type'][] = [
  'snapshot',
  'presence',
  'materials',
  'voteClose',
  'heartbeat',
];

/** The app has come to the front, or the network has changed. */
export const woke = createAction<{ networkChanged: boolean }>('seat/woke');

type Dispatch = AppStore['dispatch'];
/** The work of one stage. It is cancelled as soon as the seat moves on. */
type Task = ListenerEffectAPI<AppState, Dispatch>;

const listen = addListener.withTypes<AppState, Dispatch>();

/** Downloading and sitting in the room are one piece of work. */
function workOf({ stage }: SeatState): SeatState['stage'] {
  return stage === 'seated' ? 'downloading' : stage;
}

/** It names the meeting in which the device has turned out to sit, or which it is leaving. */
function isInvitationAnswered(state: AppState): boolean {
  const { invitation, seat } = state;
  if (invitation === null || invitation === 'broken' || selectRivalInvitation(state)) return false;
  if (seat.stage === 'erasing') return seat.ending.witnessed || seat.ending.cause === 'left';
  // The room says why a seat cannot become the projector's.
  const isRefused = invitation.screen && !selectSeat(state)?.screen;
  return seat.stage === 'replaced' || (selectOnline(state) && !isRefused);
}

function tell(task: Task, event: SeatEvent): void {
  if (!task.signal.aborted) task.dispatch(seatEvent(event));
}

/** Does what each stage of `store/seatSlice.ts` stands for, and tells the machine what came of it. */
export class SeatEffects {
  attendance: Attendance | null = null;
  /** Resolves once the attendance has put what was stored of the meeting in the store. */
  started: Promise<void> = Promise.resolve();
  private stopped: Promise<void> = Promise.resolve();

  constructor(
    private readonly ports: Ports,
    private readonly records: SeatRecords,
    private readonly formerSeats: FormerSeats,
    private readonly summaries: Summaries,
    private readonly requests: SeatRequests,
  ) {
    ports.store.dispatch(
      listen({
        predicate: (_action, now, before) => workOf(now.seat) !== workOf(before.seat),
        effect: (_action, task) => {
          task.cancelActiveListeners();
          return this.run(task.getState().seat, task);
        },
      }),
    );
    ports.store.dispatch(
      listen({
        predicate: (_action, state) =>
          selectSeat(state) !== null && selectMayEnter(state) !== (state.seat.stage === 'seated'),
        effect: (_action, task) =>
          tell(task, { type: 'readiness', mayEnter: selectMayEnter(task.getState()) }),
      }),
    );
    // Whoever opens an invitation has no use for the closing screen of another meeting.
    ports.store.dispatch(
      listen({
        predicate: (_action, state) =>
          ['leaving', 'erased'].includes(state.seat.stage) && selectRivalInvitation(state) !== null,
        effect: (_action, task) => tell(task, { type: 'dismissed' }),
      }),
    );
    // Or it would lead back into the meeting as soon as the device is out of it.
    ports.store.dispatch(
      listen({
        predicate: (_action, state) => isInvitationAnswered(state),
        effect: (_action, task) => void task.dispatch(invitationChanged(null)),
      }),
    );
  }

  private async run(state: SeatState, task: Task): Promise<void> {
    this.stopAttending();
    switch (state.stage) {
      case 'outside':
      case 'refused':
      case 'seated':
        return;
      case 'joining':
        return this.watchRequest(state.seat, task);
      case 'waiting':
        return this.knock(state.seat, task);
      case 'returning':
        return this.comeBack(state.seat, task);
      case 'downloading':
        return this.attend(state.seat, task, state.admission);
      case 'replaced':
        return this.standBy(state.seat, task);
      case 'expiring':
        return this.eraseUntilVerified(state.seat, task);
      case 'erasing':
        return this.eraseUntilVerified(state.seat, task, state.ending);
      case 'leaving':
        return this.formerSeats.settle();
      case 'erased':
        return state.ending.cause === 'left' ? undefined : this.formerSeats.settle();
    }
  }

  /** Asks in plain HTTP. Undefined unless the answer is that of the seat's own server. */
  private async askForEnding(seat: Seat, patienceMs?: number): Promise<Ending | null | undefined> {
    const status = await this.ports.api.status(seat, patienceMs).catch(() => null);
    if (status?.id !== seat.meetingId || status.serverId !== (seat.serverId ?? status.serverId))
      return undefined;
    const { cause, endedAt = this.ports.now() } = status;
    return cause ? { cause, at: endedAt, witnessed: false } : null;
  }

  /** A seat that is not granted has no socket to hear of the end, though a host's holds files. */
  private async watchRequest(seat: Seat, task: Task): Promise<void> {
    for (;;) {
      await task.delay(REQUEST_CHECK_MS);
      if (await task.pause(this.askForEnding(seat))) return this.requests.withdraw(seat);
    }
  }

  private async knock(seat: Seat, task: Task): Promise<void> {
    for (;;) {
      await task.delay(TIMINGS.knock);
      // The machine has been told of any refusal.
      await this.requests.knock(seat).catch(() => undefined);
    }
  }

  private contactClock(seat: Seat, task: Task): ContactClock {
    return new ContactClock(
      seat,
      () => this.ports.now(),
      (contact) => {
        if (task.signal.aborted) return;
        // A failed write leaves an older record, which only expires sooner.
        this.records.save(seat, { stage: 'seated', ...contact }).catch(() => undefined);
        tell(task, { type: 'contact', contact });
      },
    );
  }

  /** For as long as there is no socket. Before the handouts go, the server gets its full time. */
  private async check(seat: Seat, task: Task, clock: ContactClock, ms?: number): Promise<void> {
    const overdue = clock.overdue();
    const ending = await this.askForEnding(seat, overdue ? undefined : ms);
    if (ending) tell(task, { type: 'ended', ending });
    else if (ending === null) clock.heard();
    else if (overdue && !this.attendance?.online) tell(task, { type: 'overdue' });
  }

  private async comeBack(seat: Seat, task: Task): Promise<void> {
    if (seat.expired) return tell(task, { type: 'overdue' });
    await this.check(seat, task, this.contactClock(seat, task), LAUNCH_PATIENCE_MS);
    tell(task, { type: 'stillOn' });
  }

  private async attend(seat: Seat, task: Task, admission?: Admission): Promise<void> {
    const { ports, summaries } = this;
    const clock = this.contactClock(seat, task);
    // A thousand devices come and go faster than a summary of them can be written.
    const summarise = throttle(() => {
      if (seat.hosts) summaries.record(seat, task.getState().room);
    }, SUMMARY_INTERVAL_MS);
    const attendance: Attendance = new Attendance(ports, seat, {
      onHeard: (message) => {
        clock.heard();
        if (!SUMMARISED.includes(message.type)) return;
        summarise();
        if (message.type !== 'presence') summarise.flush();
      },
      onOver: (farewell) => {
        const at = 'endedAt' in farewell ? farewell.endedAt : ports.now();
        const ending = { cause: farewell.cause, at, witnessed: attendance.online };
        tell(task, { type: 'ended', ending });
      },
      onReplaced: () => tell(task, { type: 'replaced' }),
    });
    this.attendance = attendance;
    this.started = attendance.start(admission).then(() => admission && summarise());

    const checkIfOffline = (): void => void (attendance.online || this.check(seat, task, clock));
    const checks = setInterval(checkIfOffline, OFFLINE_CHECK_MS);
    task.signal.addEventListener('abort', () => {
      clearInterval(checks);
      summarise.flush();
    });
    for (;;) {
      const [{ payload }] = await task.take(woke.match);
      attendance.wake(payload.networkChanged);
      checkIfOffline();
    }
  }

  /** Emptying the store closes the viewers. */
  private stopAttending(): void {
    if (!this.attendance) return;
    this.stopped = this.attendance.stop();
    this.attendance = null;
    this.ports.store.dispatch(vacated());
  }

  private async release(): Promise<void> {
    await this.stopped;
    this.ports.cipher.release?.();
    await this.ports.viewers.release();
  }

  /** A replaced tab keeps nothing in memory. What is stored is shared with the tab that has the seat. */
  private async standBy(seat: Seat, task: Task): Promise<void> {
    await this.release();
    this.ports.keys.forget(seat);
    this.ports.folders.open(seat.id).release();
    for (;;) {
      await task.delay(REPLACED_CHECK_MS);
      const record = (await this.records.all()).find(({ id }) => id === seat.id);
      const ending = await this.askForEnding(seat);
      if (ending) {
        // The other tab has the later summary, and may be closing it just now.
        if (record) await task.delay(REPLACED_CHECK_MS);
        await this.summaries.load();
        return tell(task, { type: 'ended', ending });
      }
      if (record?.stage !== 'seated') return tell(task, { type: 'dismissed' });
    }
  }

  /** Without an ending, the seat has expired. */
  private async eraseUntilVerified(seat: Seat, task: Task, ending?: Ending): Promise<void> {
    const { ports, records } = this;
    const summarised = ending && this.summaries.close(seat.meetingId, ending);
    while (!(await erase(ports, records, seat, ending?.cause ?? 'expired', this.release()))) {
      tell(task, { type: 'eraseFailed' });
      // The server can hear of a Leave meanwhile, though it gets no receipt.
      void this.formerSeats.settle();
      await task.delay(ERASE_RETRY_MS);
    }
    await summarised;
    tell(task, { type: 'eraseVerified' });
  }
}
