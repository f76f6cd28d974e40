import type { Admission } from '@paperless/shared';
import { Failure, failureCode, isPassing, PASSWORD_REFUSALS } from '../api/failure';
import { seatEvent, WAITS, type Seat, type SeatEvent, type Wait } from '../store/seatSlice';
import { selectIsCurrent, selectRequest } from '../store/selectors';
import type { FormerSeats } from './FormerSeats';
import type { Ports } from './ports';
import type { SeatRecords } from './seatRecords';
import type { Summaries } from './summaries';

function waitIn(error: unknown): Wait | undefined {
  const code = WAITS.find((one) => one === failureCode(error));
  return code && { code, limit: (error as Failure).details.limit };
}

/** Asks the server for a seat, and tells the machine the answer unless the user has moved on. */
export class SeatRequests {
  private readonly tabId: string;

  constructor(
    private readonly ports: Ports,
    private readonly records: SeatRecords,
    private readonly formerSeats: FormerSeats,
    private readonly summaries: Summaries,
  ) {
    this.tabId = ports.newId();
  }

  isOpen(seat: Seat): boolean {
    return selectRequest(this.ports.store.getState())?.id === seat.id;
  }

  /** Resolves once the device is seated or waits at the door, and rejects with any other answer. */
  async join(seat: Seat, password?: string): Promise<void> {
    const { id: deviceId, name } = this.ports.store.getState().device;
    const displayName = seat.screen?.name ?? name;
    const request = { deviceId, displayName, password, screen: seat.screen && true };
    await this.ports.api.join(seat, request).then(
      (admission) => this.enter(seat, admission),
      (error: unknown) => this.hearRefusal(seat, error),
    );
    this.withdrawIfGone(seat);
  }

  /** Starts to wait at the door, or takes the wait over from a reloaded page or another tab. */
  async keepWaiting(seat: Seat, wait: Wait): Promise<void> {
    if (!this.isOpen(seat)) return;
    const isFirst = this.ports.store.getState().seat.stage === 'joining';
    this.tell({ type: 'keptWaiting', wait });
    if (isFirst) await this.records.save(seat, { stage: 'requested', wait, tabId: this.tabId });
  }

  /** Asks again, unless another tab has taken the wait over, given it up, or sat down. */
  async knock(seat: Seat): Promise<void> {
    const stored = await this.records.all();
    if (!this.isOpen(seat)) return;
    const own = stored.find(({ id }) => id === seat.id);
    if (own?.stage !== 'requested' || (own.tabId ?? this.tabId) !== this.tabId)
      return this.tell({ type: 'withdrawn' });
    if (stored.some(({ stage }) => stage === 'seated')) return this.withdraw(seat);
    await this.join(seat);
  }

  async begin(seat: Seat): Promise<void> {
    await this.enter(seat, await this.ports.api.open(seat));
    this.withdrawIfGone(seat);
  }

  withdraw(seat: Seat): void {
    if (this.isOpen(seat)) this.tell({ type: 'withdrawn' });
    void this.formerSeats.giveUp(seat);
  }

  /** Once more, since the server may have heard the request and its withdrawal reversed. */
  private withdrawIfGone(seat: Seat): void {
    if (!selectIsCurrent(this.ports.store.getState(), seat)) this.withdraw(seat);
  }

  private tell(event: SeatEvent): void {
    this.ports.store.dispatch(seatEvent(event));
  }

  private async hearRefusal(seat: Seat, error: unknown): Promise<void> {
    const wait = waitIn(error);
    if (wait) return this.keepWaiting(seat, wait);
    if (!this.isOpen(seat)) throw error;
    const code = failureCode(error);
    if (code === null || isPassing(error)) {
      // The server may have seated the device all the same, so it asks again with that key.
      this.tell({ type: 'unanswered' });
    } else {
      this.tell({ type: 'refused', code });
      // After a password prompt the server holds nothing, and the next try need not wait for it.
      if (PASSWORD_REFUSALS.includes(code)) await this.records.forget(seat);
      else this.withdraw(seat);
    }
    throw error;
  }

  private async enter(asked: Seat, admission: Admission): Promise<void> {
    if (admission.meeting.id !== asked.meetingId) throw new Failure('strangeAnswer');
    if (asked.hosts) await this.summaries.keepKey(asked);
    if (!this.isOpen(asked)) return;
    const seat = { ...asked, serverId: admission.serverId, checkedAt: this.ports.now() };
    await this.records.save(seat, { stage: 'seated' });
    if (this.isOpen(asked)) this.tell({ type: 'granted', seat, admission });
  }
}
