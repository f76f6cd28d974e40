import type { Admission, ServerMessage } from '@paperless/shared';
import { vacated, type ExitCause } from '../store/seatSlice';
import { erase } from './erasure';
import { ContactClock } from './expiry';
import type { SeatRecords, SeatRecord } from './seatRecords';
import type { Ports } from './ports';
import { Attendance } from './Attendance';
import type { Summaries } from './summaries';
import type { Timer } from './timing';

const CHECK_INTERVAL_MS = 30_000;
const ERASE_RETRY_MS = 2_000;
const SUMMARISED: ServerMessage['type'][] = ['snapshot', 'presence', 'voteClose', 'heartbeat'];

export interface StayContext {
  ports: Ports;
  seats: SeatRecords;
  summaries: Summaries;
  /** Something is owed to the server. */
  report(): void;
}

/** A seat from admission to erasure: it runs sessions, and decides when everything has to go. */
export class Stay {
  attendance: Attendance | null = null;
  private readonly contact: ContactClock;
  private checks: Timer | undefined;
  private retry: Timer | undefined;

  constructor(
    private readonly context: StayContext,
    readonly seat: SeatRecord,
  ) {
    this.contact = new ContactClock(context.ports, context.seats, seat);
  }

  /** Picks a stored seat up. Nothing is shown of a meeting that has ended or expired meanwhile. */
  async resume(patienceMs: number): Promise<void> {
    if (this.seat.cause !== null) return this.end(this.seat.cause);
    if (this.seat.expired) return this.expire();
    if (await this.check(patienceMs)) await this.start();
  }

  async start(admission?: Admission): Promise<void> {
    if (this.attendance || this.seat.cause !== null) return;
    const { ports, summaries } = this.context;
    const attendance = new Attendance(ports, this.seat, {
      onHeard: (message) => {
        this.contact.heard();
        if (this.seat.hosts && SUMMARISED.includes(message.type))
          summaries.record(this.seat, ports.store.getState().room);
      },
      onOver: (farewell) =>
        void this.end(farewell.cause, 'endedAt' in farewell ? farewell.endedAt : undefined),
      onReplaced: () => void this.yieldSeat(),
    });
    this.attendance = attendance;
    this.checks = setInterval(() => void this.check(), CHECK_INTERVAL_MS);
    await attendance.start(admission);
    if (this.seat.hosts && admission) summaries.record(this.seat, ports.store.getState().room);
  }

  wake(networkChanged: boolean): void {
    if (!this.attendance) return;
    this.attendance.wake(networkChanged);
    void this.check();
  }

  async end(cause: ExitCause, at = this.context.ports.now()): Promise<void> {
    const { ports, seats, summaries } = this.context;
    const firstCause = this.seat.cause ?? cause;
    const summarised = summaries.close(this.seat.meetingId, {
      at,
      cause: firstCause,
      witnessed: this.attendance?.online ?? false,
    });
    const erased = await erase(ports, seats, this.seat, firstCause, () => this.stop());
    await summarised;
    this.context.report();
    if (!erased) this.retry = setTimeout(() => void this.end(firstCause), ERASE_RETRY_MS);
  }

  private async stop(): Promise<void> {
    clearInterval(this.checks);
    clearTimeout(this.retry);
    const { attendance } = this;
    this.attendance = null;
    await attendance?.stop();
  }

  /** While there is no socket, asks the server in plain HTTP. Returns whether all may stay as it is. */
  private async check(patienceMs?: number): Promise<boolean> {
    const { attendance, seat } = this;
    if (attendance?.online) return true;
    const overdue = this.contact.overdue() && !seat.expired;
    const status = await this.context.ports.api
      .status(seat, overdue ? undefined : patienceMs)
      .catch(() => null);
    if (this.attendance !== attendance || seat.cause !== null) return false;
    if (status?.serverId === seat.serverId && status.id === seat.meetingId) {
      if (status.cause) await this.end(status.cause, status.endedAt);
      else this.contact.heard();
      return !status.cause;
    }
    if (!overdue || attendance?.online) return true;
    await this.expire();
    return false;
  }

  private async expire(): Promise<void> {
    const erased = await erase(this.context.ports, this.context.seats, this.seat, 'expired', () =>
      this.stop(),
    );
    if (this.seat.cause !== null) return;
    if (erased) await this.start();
    else this.retry = setTimeout(() => void this.expire(), ERASE_RETRY_MS);
  }

  /** A replaced tab would never hear of the end, so it keeps nothing. The notes are shared. */
  private async yieldSeat(): Promise<void> {
    const { store, viewers, folders } = this.context.ports;
    const stopped = this.stop();
    store.dispatch(vacated({ replaced: true }));
    await Promise.all([stopped, viewers.release(), folders.open(this.seat.id).remove('handouts')]);
  }
}
