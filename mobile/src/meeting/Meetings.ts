import type { Admission } from '@paperless/shared';
import { Failure } from '../api/failure';
import type { Transfer } from '../api/meetings';
import { vacated } from '../store/seatSlice';
import { askToJoin, leavesDoubt, recoverAdmission, settleRequest } from './admission';
import { sweepOrphans } from './erasure';
import { uploadDraft, type MeetingPlan } from './hosting';
import { storeHostingKey } from './hostingKey';
import { SeatRecords, type SeatRecord } from './seatRecords';
import type { Ports } from './ports';
import { sendReports } from './reports';
import type { Attendance } from './Attendance';
import { Stay } from './Stay';
import { Summaries } from './summaries';
import type { Timer } from './timing';

const RETRY_MS = 10_000;
/** How long a launch waits to hear whether its meeting has ended. */
const LAUNCH_PATIENCE_MS = 1_500;

/** The device's way into and out of meetings. It sits in at most one at a time. */
export class Meetings {
  readonly summaries: Summaries;
  private readonly seats: SeatRecords;
  private stay: Stay | null = null;
  private reportRetry: Timer | undefined;

  constructor(private readonly ports: Ports) {
    this.seats = new SeatRecords(ports);
    this.summaries = new Summaries(ports);
  }

  get attendance(): Attendance | null {
    return this.stay?.attendance ?? null;
  }

  /** At launch, or in a replaced tab: finishes any erasure, then returns to the seat. */
  async resume(): Promise<void> {
    await Promise.all([this.summaries.load(), sweepOrphans(this.ports, this.seats)]);
    const stored = await this.seats.all();
    const held = stored.find(({ stage }) => stage === 'seated');
    for (const seat of stored.filter(({ stage }) => stage === 'erasing')) {
      await this.stayFor(seat).resume(LAUNCH_PATIENCE_MS);
    }
    if (held) {
      this.stay = this.stayFor(held);
      await this.stay.resume(LAUNCH_PATIENCE_MS);
    } else if (this.ports.store.getState().seat.replaced) {
      this.dismissExit();
    }
    const asked = stored.find(({ stage }) => stage === 'requested');
    if (asked && !this.stay) {
      this.stay = this.stayFor(asked);
      this.recover(this.stay);
    }
    this.report();
  }

  wake(networkChanged: boolean): void {
    this.stay?.wake(networkChanged);
    this.report();
  }

  /** The meetings in which this device has a seat, or may have. */
  async ownMeetingIds(): Promise<string[]> {
    return (await this.seats.all())
      .filter(({ cause }) => cause === null)
      .map(({ meetingId }) => meetingId);
  }

  /** Until the seat is granted, `signal` takes the request back, even with its answer on the way. */
  async join(meetingId: string, password?: string, signal?: AbortSignal): Promise<void> {
    const stay = await this.claim(meetingId, false);
    if (stay.seat.stage === 'seated') return stay.resume(LAUNCH_PATIENCE_MS);
    const withdraw = (): void => {
      if (stay.seat.stage === 'requested' && !stay.seat.hosts) void stay.end('left');
    };
    if (signal?.aborted) return withdraw();
    signal?.addEventListener('abort', withdraw);
    await this.enter(stay, askToJoin(this.ports, this.seats, stay, password));
  }

  /** Creates and fills a draft. `onProgress` is given a fraction. */
  async prepare(plan: MeetingPlan, transfer: Transfer): Promise<void> {
    const stay = await this.claim(this.ports.newId(), true);
    try {
      await uploadDraft(this.ports, stay.seat, plan, transfer);
      if (stay.seat.cause !== null) throw new Failure('cancelled');
    } catch (error) {
      await stay.end('left');
      throw error;
    }
  }

  async begin(): Promise<void> {
    const { stay } = this;
    if (!stay) throw new Failure('unknownMeeting');
    await this.enter(stay, this.ports.api.open(stay.seat));
  }

  /** Erases at once, with or without a connection; the server is told when it can be. */
  async leave(): Promise<void> {
    if (this.stay?.seat.cause === null) await this.stay.end('left');
  }

  dismissExit(): void {
    this.ports.store.dispatch(vacated({}));
  }

  async setHostingKey(typed: string): Promise<void> {
    await storeHostingKey(this.ports, this.serverUrl(), typed);
  }

  private serverUrl(): string {
    const { serverUrl } = this.ports.store.getState().device;
    if (serverUrl === null) throw new Failure('unreachable');
    return serverUrl;
  }

  private stayFor(seat: SeatRecord): Stay {
    const { ports, seats, summaries } = this;
    return new Stay({ ports, seats, summaries, report: () => this.report() }, seat);
  }

  /** The current stay stands for its own record, so that no seat is run or ended twice. */
  private async stays(): Promise<Stay[]> {
    return (await this.seats.all()).map((seat) =>
      seat.id === this.stay?.seat.id ? this.stay : this.stayFor(seat),
    );
  }

  /** The seat to ask with: the one already asked for, so that a lost answer costs no second seat. */
  private async claim(meetingId: string, hosts: boolean): Promise<Stay> {
    const serverUrl = this.serverUrl();
    const stays = await this.stays();
    const here = stays.filter(
      ({ seat }) => seat.meetingId === meetingId && seat.serverUrl === serverUrl,
    );
    const same = here.find(({ seat }) => seat.cause === null);
    const others = stays.filter((stay) => stay !== same && stay.seat.cause === null);
    if (this.attendance || others.some(({ seat }) => seat.stage === 'seated'))
      throw new Failure('alreadySeated');
    await Promise.all(others.map((stay) => stay.end('left')));
    // The server must know that an earlier seat was left before it gives this device another.
    if (here.some((stay) => stay !== same)) await sendReports(this.ports, this.seats, serverUrl);
    // Asked again, since a recovery may have given the seat up meanwhile.
    const usable = same?.seat.cause === null ? same : null;
    this.stay = usable ?? this.stayFor(await this.seats.create({ serverUrl, meetingId, hosts }));
    return this.stay;
  }

  private async enter(stay: Stay, answer: Promise<Admission | null>): Promise<void> {
    const admission = await answer.catch((error: unknown) => {
      this.report();
      throw error;
    });
    if (admission && stay.seat.hosts) await this.summaries.keepKey(stay.seat);
    if (admission && stay.seat.cause !== null && stay.seat.serverId === null) {
      // Given up while it was being granted, so the server may have heard the two the other way round.
      await this.seats.record(stay.seat);
      return stay.end('left');
    }
    if (stay !== this.stay || stay.seat.stage !== 'requested') return;
    if (!admission) return stay.end('left');
    if (admission.meeting.id !== stay.seat.meetingId) throw new Failure('strangeAnswer');
    await this.seats.update(stay.seat, {
      stage: 'seated',
      serverId: admission.serverId,
      checkedAt: this.ports.now(),
    });
    await stay.start(admission);
  }

  /** In the background, and only until the user has chosen something else. */
  private recover(stay: Stay): void {
    if (stay !== this.stay || stay.seat.stage !== 'requested') return;
    this.enter(stay, recoverAdmission(this.ports, this.seats, stay)).catch((error: unknown) => {
      if (leavesDoubt(error)) setTimeout(() => this.recover(stay), RETRY_MS);
    });
  }

  /** Goes on until nothing is owed to a server and no request is left in doubt. */
  private report(): void {
    const retryUnless = (done: boolean): void => {
      if (done || this.reportRetry !== undefined) return;
      this.reportRetry = setTimeout(() => {
        this.reportRetry = undefined;
        this.report();
      }, RETRY_MS);
    };
    const settled = this.stays().then((stays) =>
      Promise.all(stays.map((stay) => settleRequest(this.ports, stay))),
    );
    Promise.all([sendReports(this.ports, this.seats), settled]).then(
      (outcomes) => retryUnless(outcomes.flat().every(Boolean)),
      () => retryUnless(false),
    );
  }
}
