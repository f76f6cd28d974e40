import { Failure } from '../api/failure';
import { seatEvent, type Seat, type SeatEvent, type SeatState } from '../store/seatSlice';
import { selectRequest } from '../store/selectors';
import type { Attendance } from './Attendance';
import { sweepOrphans } from './erasure';
import { FormerSeats } from './FormerSeats';
import { uploadDraft, type MeetingPlan } from './hosting';
import { storeHostingKey } from './hostingKey';
import type { UploadWatcher } from './papers/outgoing';
import type { Ports } from './ports';
import { LAUNCH_PATIENCE_MS, SeatEffects, woke } from './seatEffects';
import { SeatRecords, type SeatRecord } from './seatRecords';
import { SeatRequests } from './SeatRequests';
import { Summaries } from './summaries';

/** What the user can ask of the device's one seat. `store/seatSlice.ts` says what follows. */
export class Meetings {
  readonly summaries: Summaries;
  private readonly records: SeatRecords;
  private readonly formerSeats: FormerSeats;
  private readonly requests: SeatRequests;
  private readonly effects: SeatEffects;

  constructor(private readonly ports: Ports) {
    this.summaries = new Summaries(ports);
    this.records = new SeatRecords(ports);
    this.formerSeats = new FormerSeats(ports, this.records);
    const parts = [ports, this.records, this.formerSeats, this.summaries] as const;
    this.requests = new SeatRequests(...parts);
    this.effects = new SeatEffects(...parts, this.requests);
  }

  get attendance(): Attendance | null {
    return this.effects.attendance;
  }

  /** At launch, or in a replaced tab: finishes any erasure, then returns to the seat. */
  async resume(): Promise<void> {
    await Promise.all([this.summaries.load(), sweepOrphans(this.ports, this.records)]);
    const stored = await this.records.all();
    const held =
      stored.find(({ stage }) => stage === 'seated') ??
      stored.find(({ stage, serverId }) => stage === 'erasing' && serverId !== null);
    const asked = stored.find(({ stage, hosts, wait }) => stage === 'requested' && (hosts || wait));
    if (held) await this.pickUp(held);
    else if (asked && this.state.stage === 'outside') await this.takeUp(asked);
    else this.dismissExit();
    void this.formerSeats.settle();
  }

  wake(networkChanged: boolean): void {
    this.ports.store.dispatch(woke({ networkChanged }));
    void this.formerSeats.settle();
  }

  /** The meetings in which this device has a seat, or may have. */
  async ownMeetingIds(): Promise<string[]> {
    return (await this.records.all())
      .filter(({ cause, wait }) => cause === null && !wait)
      .map(({ meetingId }) => meetingId);
  }

  /** Until the seat is granted, `signal` takes the request back, even with its answer on the way. */
  async join(
    meetingId: string,
    password?: string,
    signal?: AbortSignal,
    screen?: Seat['screen'],
  ): Promise<void> {
    const { requests } = this;
    const held = await this.seatOfOtherTab(meetingId);
    if (signal?.aborted) return;
    if (held) return this.pickUp(held);
    const seat = this.claim({ meetingId, hosts: false, screen });
    if (this.state.stage === 'waiting') return;
    signal?.addEventListener('abort', () => requests.isOpen(seat) && requests.withdraw(seat));
    await this.records.add(seat, { stage: 'requested' });
    // The server must know that an earlier seat was left before it gives this device another.
    await this.formerSeats.settle((other) => other.meetingId === meetingId);
    if (requests.isOpen(seat)) await requests.join(seat, password);
    await this.effects.started;
  }

  /** Creates and fills a draft. Resolves with the materials' ids, in the order of the files. */
  async prepare(plan: MeetingPlan, transfer: UploadWatcher): Promise<string[]> {
    const meetingId = this.ports.newId();
    await this.seatOfOtherTab(meetingId);
    if (transfer.signal.aborted) throw new Failure('cancelled');
    const seat = this.claim({ meetingId, hosts: true });
    try {
      const record = await this.records.add(seat, { stage: 'requested' });
      const materialIds = await uploadDraft(this.ports, record, plan, transfer);
      if (!this.requests.isOpen(seat)) throw new Failure('cancelled');
      return materialIds;
    } catch (error) {
      this.requests.withdraw(seat);
      throw error;
    }
  }

  async begin(): Promise<void> {
    const seat = this.request;
    if (!seat) throw new Failure('unknownMeeting');
    await this.seatOfOtherTab(seat.meetingId);
    await this.requests.begin(seat);
    await this.effects.started;
  }

  /** Erases at once, with or without a connection; the server is told when it can be. */
  async leave(): Promise<void> {
    if (this.request) return this.requests.withdraw(this.request);
    const witnessed = this.attendance?.online ?? false;
    this.tell({ type: 'ended', ending: { cause: 'left', at: this.ports.now(), witnessed } });
    await this.settled();
  }

  dismissExit(): void {
    this.tell({ type: 'dismissed' });
  }

  async setHostingKey(typed: string): Promise<void> {
    await storeHostingKey(this.ports, this.serverUrl(), typed);
  }

  private get state(): SeatState {
    return this.ports.store.getState().seat;
  }

  private get request(): Seat | null {
    return selectRequest(this.ports.store.getState());
  }

  private tell(event: SeatEvent): void {
    this.ports.store.dispatch(seatEvent(event));
  }

  private serverUrl(): string {
    const { serverUrl } = this.ports.store.getState().device;
    if (serverUrl === null) throw new Failure('unreachable');
    return serverUrl;
  }

  /** Resolves once the seat has something to show. */
  private async settled(): Promise<void> {
    await new Promise<void>((resolve) => {
      const look = (): void => {
        const { state } = this;
        if (state.stage === 'returning' || ('failed' in state && !state.failed)) return;
        unsubscribe();
        resolve();
      };
      const unsubscribe = this.ports.store.subscribe(look);
      look();
    });
    await this.effects.started;
  }

  private pickUp(seat: SeatRecord): Promise<void> {
    if (this.request) this.requests.withdraw(this.request);
    const { cause } = seat;
    const ending = cause ? { cause, at: this.ports.now(), witnessed: false } : undefined;
    this.tell({ type: 'found', seat, ending });
    return this.settled();
  }

  /** A wait at the door, or a Begin whose answer was lost. Any other request is given up. */
  private async takeUp({ wait, tabId: _, ...seat }: SeatRecord): Promise<void> {
    if (wait) {
      this.tell({ type: 'asked', seat });
      return this.requests.keepWaiting(seat, wait).catch(() => undefined);
    }
    const status = await this.ports.api.status(seat, LAUNCH_PATIENCE_MS).catch(() => null);
    if (status?.state !== 'open') return;
    this.tell({ type: 'asked', seat });
    await this.begin().catch(() => this.requests.withdraw(seat));
  }

  /** Refuses a seat in any other meeting. */
  private async seatOfOtherTab(meetingId: string): Promise<SeatRecord | undefined> {
    const held = (await this.records.all()).find(({ stage }) => stage === 'seated');
    if (held && held.meetingId !== meetingId) throw new Failure('alreadySeated');
    return held;
  }

  /** The seat to ask with: the one already asked for, so that a lost answer costs no second seat. */
  private claim(wanted: Pick<Seat, 'meetingId' | 'hosts' | 'screen'>): Seat {
    const serverUrl = this.serverUrl();
    const { request } = this;
    if (request?.meetingId === wanted.meetingId && request.serverUrl === serverUrl) return request;
    if (request) this.requests.withdraw(request);
    this.dismissExit();
    if (this.state.stage !== 'outside') throw new Failure('alreadySeated');
    const seat = this.records.newSeat({ serverUrl, ...wanted });
    this.tell({ type: 'asked', seat });
    return seat;
  }
}
