import { TIMINGS } from '@paperless/shared';
import { debounce } from 'es-toolkit/function/debounce';
import { failureCode, type FailureCode } from '../api/failure';
import { seatEvent, type Obstacle, type Seat } from '../store/seatSlice';
import { selectIsCurrent } from '../store/selectors';
import { erase, ERASE_RETRY_MS } from './erasure';
import type { Ports } from './ports';
import type { SeatRecord, SeatRecords } from './seatRecords';

const RETRY_MS = 10_000;

/** Answers that only the seat's own server gives, and that asking again would not change. */
const FINAL: (FailureCode | null)[] = ['meetingEnded', 'seatGone', 'noSeat'];

async function obstacleTo(seat: Seat, report: Promise<void>): Promise<Obstacle | null> {
  try {
    await report;
    return null;
  } catch (error) {
    const code = failureCode(error);
    if (code === 'unknownMeeting') return seat.serverId === null ? null : 'lost';
    return FINAL.includes(code) ? null : 'unreachable';
  }
}

/**
 * Sees off the seats that the device no longer sits in. Each server is told what it is owed: that
 * the device left, and, only once verified, that it erased.
 */
export class FormerSeats {
  private readonly retry = debounce(() => void this.settle(), RETRY_MS);
  private readonly retryErasing = debounce(() => void this.settle(), ERASE_RETRY_MS);

  constructor(
    private readonly ports: Ports,
    private readonly records: SeatRecords,
  ) {
    ports.otherTabs.answer((id) => this.isCurrent({ id }));
  }

  /** For a seat that was never granted, though the server may have given it. */
  async giveUp(seat: Seat): Promise<void> {
    await this.records.add(seat, { stage: 'erasing', cause: 'left' }).catch(() => undefined);
    await this.settle(({ id }) => id === seat.id);
  }

  /** Tries again later, until nothing is owed. */
  async settle(which: (record: SeatRecord) => boolean = () => true): Promise<void> {
    const done = await this.records
      .all()
      .then((all) => Promise.all(all.filter(which).map((record) => this.seeOff(record))))
      .catch(() => [false]);
    if (done.includes(false)) this.retry();
  }

  private isCurrent(seat: Pick<Seat, 'id'>): boolean {
    return selectIsCurrent(this.ports.store.getState(), seat);
  }

  private async seeOff(record: SeatRecord): Promise<boolean> {
    const { ports, records } = this;
    if (record.stage === 'seated') return true;
    if (record.stage === 'erased' || this.isCurrent(record)) return this.report(record);
    if (record.stage === 'requested' && (await ports.otherTabs.use(record.id))) return true;
    const cause = record.cause ?? 'left';
    const erased = await erase(ports, records, record, cause);
    if (!erased) this.retryErasing();
    return this.report({ ...record, cause, erasedAt: erased ? ports.now() : null });
  }

  private async report(record: SeatRecord): Promise<boolean> {
    const { api, store } = this.ports;
    if (record.cause === null) return true;
    const obstacle = record.cause === 'left' ? await obstacleTo(record, api.leave(record)) : null;
    if (this.isCurrent(record)) store.dispatch(seatEvent({ type: 'leaveSent', obstacle }));
    if (record.erasedAt === null) return false;
    const erasedAgoMs = Math.max(0, this.ports.now() - record.erasedAt);
    const untold = obstacle ?? (await obstacleTo(record, api.confirmErasure(record, erasedAgoMs)));
    if (untold && erasedAgoMs < TIMINGS.receiptRetention) return false;
    await this.records.forget(record);
    return true;
  }
}
