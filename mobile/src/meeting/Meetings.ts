import type { Admission } from '@paperless/shared';
import { Failure, failureCode, isPassing } from '../api/failure';
import { seatEvent, type Seat, type SeatEvent, type SeatState } from '../store/seatSlice';
import { selectIsCurrent } from '../store/selectors';
import type { Attendance } from './Attendance';
import { sweepOrphans } from './erasure';
import { FormerSeats } from './FormerSeats';
import { uploadDraft, type MeetingPlan } from './hosting';
import { storeHostingKey } from './hostingKey';
import type { UploadWatcher } from './papers/outgoing';
import type { Ports } from './ports';
import { LAUNCH_PATIENCE_MS, SeatEffects, woke } from './seatEffects';
import { SeatRecords, type SeatRecord } from './seatRecords';
import { Summaries } from './summaries';

/** What the user can ask of the device's one seat. `store/seatSlice.ts` says what follows. */
export class Meetings {
  readonly summaries: Summaries;
  private readonly records: SeatRecords;
  private readonly formerSeats: FormerSeats;
  private readonly effects: SeatEffects;

  constructor(private readonly ports: Ports) {
    this.summaries = new Summaries(ports);
    this.records = new SeatRecords(ports);
    this.formerSeats = new FormerSeats(ports, this.records);
    this.effects = new SeatEffects(ports, this.records, this.formerSeats, this.summaries);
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
    const draft = stored.find(({ stage, hosts }) => stage === 'requested' && hosts);
    if (held) await this.pickUp(held);
    else if (draft && this.state.stage === 'outside') await this.enterIfBegun(draft);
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
      .filter(({ cause }) => cause === null)
      .map(({ meetingId }) => meetingId);
  }

  /** Until the seat is granted, `signal` takes the request back, even with its answer on the way. */
  async join(meetingId: string, password?: string, signal?: AbortSignal): Promise<void> {
    const held = await this.seatOfOtherTab(meetingId);
    if (signal?.aborted) return;
    if (held) return this.pickUp(held);
    const seat = this.claim(meetingId, false);
    signal?.addEventListener('abort', () => this.isAsking(seat) && this.withdraw(seat));
    await this.request(seat, async () => {
      await this.records.add(seat, { stage: 'requested' });
      // The server must know that an earlier seat was left before it gives this device another.
      await this.formerSeats.settle((other) => other.meetingId === meetingId);
      if (!this.isAsking(seat)) return;
      const { device } = this.ports.store.getState();
      const asking = { deviceId: device.id, displayName: device.name, password };
      const admission = await this.ports.api.join(seat, asking).catch(async (error: unknown) => {
        await this.refused(seat, error);
        throw error;
      });
      await this.enter(seat, admission);
    });
  }

  /** Creates and fills a draft. Resolves with the materials' ids, in the order of the files. */
  async prepare(plan: MeetingPlan, transfer: UploadWatcher): Promise<string[]> {
    const meetingId = this.ports.newId();
    await this.seatOfOtherTab(meetingId);
    if (transfer.signal.aborted) throw new Failure('cancelled');
    const seat = this.claim(meetingId, true);
    try {
      const record = await this.records.add(seat, { stage: 'requested' });
      const materialIds = await uploadDraft(this.ports, record, plan, transfer);
      if (!this.isAsking(seat)) throw new Failure('cancelled');
      return materialIds;
    } catch (error) {
      this.withdraw(seat);
      throw error;
    }
  }

  async begin(): Promise<void> {
    const { state } = this;
    if (state.stage !== 'joining') throw new Failure('unknownMeeting');
    const { seat } = state;
    await this.request(seat, async () => this.enter(seat, await this.ports.api.open(seat)));
  }

  /** Erases at once, with or without a connection; the server is told when it can be. */
  async leave(): Promise<void> {
    const { state } = this;
    if (state.stage === 'joining') return this.withdraw(state.seat);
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

  private tell(event: SeatEvent): void {
    this.ports.store.dispatch(seatEvent(event));
  }

  private isAsking(seat: Seat): boolean {
    return this.state.stage === 'joining' && this.state.seat.id === seat.id;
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
    if (this.state.stage === 'joining') this.withdraw(this.state.seat);
    const { cause } = seat;
    const ending = cause ? { cause, at: this.ports.now(), witnessed: false } : undefined;
    this.tell({ type: 'found', seat, ending });
    return this.settled();
  }

  /** The answer to Begin may have been lost with the app. Any other draft is given up. */
  private async enterIfBegun(draft: Seat): Promise<void> {
    const status = await this.ports.api.status(draft, LAUNCH_PATIENCE_MS).catch(() => null);
    if (status?.state !== 'open') return;
    this.tell({ type: 'asked', seat: draft });
    await this.begin().catch(() => this.withdraw(draft));
  }

  /** Refuses a seat in any other meeting. */
  private async seatOfOtherTab(meetingId: string): Promise<SeatRecord | undefined> {
    const held = (await this.records.all()).find(({ stage }) => stage === 'seated');
    if (held && held.meetingId !== meetingId) throw new Failure('alreadySeated');
    return held;
  }

  /** The seat to ask with: the one already asked for, so that a lost answer costs no second seat. */
  private claim(meetingId: string, hosts: boolean): Seat {
    const serverUrl = this.serverUrl();
    const { state } = this;
    if (state.stage === 'joining') {
      if (state.seat.meetingId === meetingId && state.seat.serverUrl === serverUrl)
        return state.seat;
      this.withdraw(state.seat);
    }
    this.dismissExit();
    if (this.state.stage !== 'outside') throw new Failure('alreadySeated');
    const seat = this.records.newSeat({ serverUrl, meetingId, hosts });
    this.tell({ type: 'asked', seat });
    return seat;
  }

  private withdraw(seat: Seat): void {
    const ending = { cause: 'left', at: this.ports.now(), witnessed: false } as const;
    if (this.isAsking(seat)) this.tell({ type: 'ended', ending });
    void this.formerSeats.giveUp(seat);
  }

  /** A seat that went meanwhile is given up again: the server may have heard the two reversed. */
  private async request(seat: Seat, work: () => Promise<void>): Promise<void> {
    await work();
    if (!selectIsCurrent(this.ports.store.getState(), seat)) this.withdraw(seat);
  }

  private async refused(seat: Seat, error: unknown): Promise<void> {
    const code = failureCode(error);
    // The server may have seated the device all the same, so it asks again with that key.
    if (!this.isAsking(seat) || isPassing(error)) return;
    // An earlier, unanswered request may have taken a seat, which then owes its receipt.
    if (seat.hosts || code === 'meetingEnded' || code === 'seatGone') return this.withdraw(seat);
    this.tell({ type: 'refused' });
    await this.records.forget(seat);
  }

  private async enter(asked: Seat, admission: Admission): Promise<void> {
    if (admission.meeting.id !== asked.meetingId) throw new Failure('strangeAnswer');
    if (asked.hosts) await this.summaries.keepKey(asked);
    if (!this.isAsking(asked)) return;
    const seat = { ...asked, serverId: admission.serverId, checkedAt: this.ports.now() };
    await this.records.save(seat, { stage: 'seated' });
    if (!this.isAsking(asked)) return;
    this.tell({ type: 'granted', seat, admission });
    await this.effects.started;
  }
}
