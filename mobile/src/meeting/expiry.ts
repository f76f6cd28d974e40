import { TIMINGS } from '@paperless/shared';
import type { SeatRecords, SeatRecord } from './seatRecords';
import type { Ports } from './ports';

/** Clocks are corrected by this much without anyone setting them. */
const CLOCK_SLACK_MS = 60_000;
const SAVE_INTERVAL_MS = 60_000;

/** Adds up the time for which a seat's server has been out of reach. */
export class ContactClock {
  private uptimeAtCheck: number | null = null;
  private savedAt = -Infinity;

  constructor(
    private readonly ports: Ports,
    private readonly seats: SeatRecords,
    private readonly seat: SeatRecord,
  ) {}

  heard(): void {
    this.note(
      { unheardMs: 0, expired: false },
      this.seat.unheardMs > SAVE_INTERVAL_MS || this.seat.expired,
    );
  }

  /** Whether the handouts are due to go. Setting the clock back never puts that off. */
  overdue(): boolean {
    const byClock = this.ports.now() - this.seat.checkedAt;
    // Uptime cannot be set, but says nothing of the time before this launch.
    const unknowable = byClock < -CLOCK_SLACK_MS ? TIMINGS.materialExpiry : 0;
    const byUptime =
      this.uptimeAtCheck === null ? unknowable : performance.now() - this.uptimeAtCheck;
    this.note({ unheardMs: this.seat.unheardMs + Math.max(byClock, byUptime) }, false);
    return this.seat.unheardMs >= TIMINGS.materialExpiry;
  }

  private note(change: Partial<SeatRecord>, urgent: boolean): void {
    this.uptimeAtCheck = performance.now();
    Object.assign(this.seat, change, { checkedAt: this.ports.now() });
    if (!urgent && this.uptimeAtCheck - this.savedAt < SAVE_INTERVAL_MS) return;
    this.savedAt = this.uptimeAtCheck;
    // A failed write leaves an older record, which only expires sooner.
    this.seats.update(this.seat, {}).catch(() => undefined);
  }
}
