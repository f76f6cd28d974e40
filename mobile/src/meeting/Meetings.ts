import type { Admission } from '@paperless/shared';
import { Failure } from '../api/failure';
import type { Transfer } from '../api/meetings';
import { vacated } from '../store/visitSlice';
import { askToJoin, recoverAdmission } from './admission';
import { sweepOrphans } from './erasure';
import { uploadDraft, type MeetingPlan } from './hosting';
import { Ledger, type Seat } from './ledger';
import type { Ports } from './ports';
import { sendReports } from './reports';
import type { Session } from './Session';
import { Stay } from './Stay';
import { Summaries } from './summaries';
import type { Timer } from './timing';

const HOSTING_KEY = 'hostingKey.';
const REPORT_RETRY_MS = 10_000;
/** How long a launch waits to hear whether its meeting has ended. */
const LAUNCH_PATIENCE_MS = 1_500;

/** The device's way into and out of meetings. It sits in at most one at a time. */
export class Meetings {
  readonly summaries: Summaries;
  private readonly ledger: Ledger;
  private stay: Stay | null = null;
  private reportRetry: Timer | undefined;

  constructor(private readonly ports: Ports) {
    this.ledger = new Ledger(ports);
    this.summaries = new Summaries(ports);
  }

  get session(): Session | null {
    return this.stay?.session ?? null;
  }

  /** At launch, or in a replaced tab: finishes any erasure, then returns to the seat. */
  async resume(): Promise<void> {
    await Promise.all([this.summaries.load(), sweepOrphans(this.ports, this.ledger)]);
    const seats = await this.ledger.seats();
    const held = seats.find(({ stage }) => stage === 'seated');
    for (const seat of seats.filter(({ stage }) => stage === 'erasing')) {
      await this.stayFor(seat).resume(LAUNCH_PATIENCE_MS);
    }
    if (held) {
      this.stay = this.stayFor(held);
      await this.stay.resume(LAUNCH_PATIENCE_MS);
    } else if (this.ports.store.getState().visit.replaced) {
      this.dismissExit();
    }
    for (const seat of seats.filter(({ stage }) => stage === 'requested')) this.recover(seat);
    this.report();
  }

  wake(networkChanged: boolean): void {
    this.stay?.wake(networkChanged);
    this.report();
  }

  /** The meetings in which this device has a seat, or may have. */
  async ownMeetingIds(): Promise<string[]> {
    return (await this.ledger.seats())
      .filter(({ cause }) => cause === null)
      .map(({ meetingId }) => meetingId);
  }

  async join(meetingId: string, password?: string): Promise<void> {
    const seat = await this.claim(meetingId, false);
    if (seat.stage === 'seated') return this.resume();
    await this.enter(await askToJoin(this.ports, this.ledger, seat, password));
  }

  /** Creates and fills a draft. `onProgress` is given a fraction. */
  async prepare(plan: MeetingPlan, transfer: Transfer): Promise<void> {
    const seat = await this.claim(this.ports.newId(), true);
    const stay = this.stay;
    try {
      const hostingKey = await this.ports.secrets.getItem(this.hostingKeyName());
      await uploadDraft(this.ports, seat, plan, hostingKey, transfer);
    } catch (error) {
      await stay?.end('left');
      throw error;
    }
  }

  async begin(): Promise<void> {
    const seat = this.stay?.seat;
    if (!seat) throw new Failure('unknownMeeting');
    await this.summaries.keepKey(seat);
    await this.enter(await this.ports.api.open(seat));
  }

  /** Erases at once, with or without a connection; the server is told when it can be. */
  async leave(): Promise<void> {
    if (this.stay?.seat.cause === null) await this.stay.end('left');
  }

  dismissExit(): void {
    this.ports.store.dispatch(vacated({}));
  }

  setHostingKey(key: string): Promise<void> {
    return this.ports.secrets.setItem(this.hostingKeyName(), key.trim());
  }

  private serverUrl(): string {
    const { serverUrl } = this.ports.store.getState().device;
    if (serverUrl === null) throw new Failure('unreachable');
    return serverUrl;
  }

  /** One per server, so that a key is never sent to another. Key stores allow few characters. */
  private hostingKeyName(): string {
    return (
      HOSTING_KEY + this.serverUrl().replace(/[^a-z0-9.]/gi, (char) => `_${char.charCodeAt(0)}_`)
    );
  }

  private stayFor(seat: Seat): Stay {
    const { ports, ledger, summaries } = this;
    return new Stay({ ports, ledger, summaries, report: () => this.report() }, seat);
  }

  /** The seat to ask with: the one already asked for, so that a lost answer costs no second seat. */
  private async claim(meetingId: string, hosts: boolean): Promise<Seat> {
    const serverUrl = this.serverUrl();
    const seats = await this.ledger.seats();
    const open = seats.filter(({ cause }) => cause === null);
    const same = open.find((seat) => seat.meetingId === meetingId && seat.serverUrl === serverUrl);
    const others = open.filter((seat) => seat !== same);
    if (this.session || others.some(({ stage }) => stage === 'seated'))
      throw new Failure('alreadySeated');
    for (const seat of others) await this.stayFor(seat).end('left');
    // The server must know that an earlier seat was left before it gives this device another.
    if (seats.some((seat) => seat.meetingId === meetingId && seat.cause !== null)) {
      await sendReports(this.ports, this.ledger, serverUrl);
    }
    const seat = same ?? (await this.ledger.create({ serverUrl, meetingId, hosts }));
    this.stay = this.stayFor(seat);
    return seat;
  }

  private async enter(admission: Admission): Promise<void> {
    const { stay } = this;
    if (stay?.seat.meetingId !== admission.meeting.id || stay.seat.stage !== 'requested') return;
    await this.ledger.update(stay.seat, {
      stage: 'seated',
      serverId: admission.serverId,
      checkedAt: this.ports.now(),
    });
    await stay.start(admission);
  }

  /** In the background, and only until the user has chosen something else. */
  private recover(seat: Seat): void {
    if (this.stay) return;
    const stay = (this.stay = this.stayFor(seat));
    recoverAdmission(this.ports, this.ledger, seat)
      .then((admission) => (admission ? this.enter(admission) : stay.end('left')))
      .catch(() => undefined);
  }

  private report(): void {
    const retryUnless = (allTold: boolean): void => {
      clearTimeout(this.reportRetry);
      if (!allTold) this.reportRetry = setTimeout(() => this.report(), REPORT_RETRY_MS);
    };
    sendReports(this.ports, this.ledger).then(retryUnless, () => retryUnless(false));
  }
}
