import { TIMINGS } from '@paperless/shared';
import type { Contact } from '../store/seatSlice';

/** Clocks are corrected by this much without anyone setting them. */
const CLOCK_SLACK_MS = 60_000;
const SAVE_INTERVAL_MS = 60_000;

/** Adds up the time for which a seat's server has been out of reach. */
export class ContactClock {
  private uptimeAtCheck: number | null = null;
  private savedAt = -Infinity;

  constructor(
    private contact: Contact,
    private readonly now: () => number,
    private readonly save: (contact: Contact) => void,
  ) {}

  heard(): void {
    const { unheardMs, expired } = this.contact;
    this.note({ unheardMs: 0, expired: false }, unheardMs > SAVE_INTERVAL_MS || expired);
  }

  /** Whether the handouts are due to go. Setting the clock back never puts that off. */
  overdue(): boolean {
    const { checkedAt, expired } = this.contact;
    const byClock = this.now() - checkedAt;
    // Uptime cannot be set, but says nothing of the time before this launch.
    const unknowable = byClock < -CLOCK_SLACK_MS ? TIMINGS.materialExpiry : 0;
    const byUptime =
      this.uptimeAtCheck === null ? unknowable : performance.now() - this.uptimeAtCheck;
    const unheardMs = this.contact.unheardMs + Math.max(byClock, byUptime);
    this.note({ unheardMs, expired }, false);
    return !expired && unheardMs >= TIMINGS.materialExpiry;
  }

  private note(change: Omit<Contact, 'checkedAt'>, urgent: boolean): void {
    this.uptimeAtCheck = performance.now();
    this.contact = { ...change, checkedAt: this.now() };
    if (!urgent && this.uptimeAtCheck - this.savedAt < SAVE_INTERVAL_MS) return;
    this.savedAt = this.uptimeAtCheck;
    this.save(this.contact);
  }
}
