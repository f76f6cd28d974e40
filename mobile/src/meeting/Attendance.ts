import {
  openingView,
  PROTOCOL_VERSION,
  TIMINGS,
  type Admission,
  type RoomCommand,
  type ServerMessage,
  type ViewState,
} from '@paperless/shared';
import { throttle } from 'es-toolkit/function';
import { Failure } from '../api/failure';
import { connected, disconnected } from '../store/connectionSlice';
import type { PageRef } from '../store/notesSlice';
import {
  admitted,
  messageReceived,
  syncResumed,
  viewAt,
  viewChanged,
  type ViewChange,
} from '../store/roomSlice';
import { selectPhase, selectPresents, selectSynced } from '../store/selectors';
import { seated, type Seat } from '../store/seatSlice';
import { whenState } from '../store/whenState';
import { Link, type LinkListener } from './link';
import { Notebook } from './notebook';
import { Outbox } from './outbox';
import { keyOf, whenFitToShow } from './papers/access';
import type { PaperContext } from './papers/context';
import { Downloads } from './papers/Downloads';
import { Uploads } from './papers/Uploads';
import type { Ports } from './ports';
import { keepRoomCached } from './roomCache';

/** A heartbeat is this late only if the socket died while the device slept. */
const STALE_MS = 1.5 * TIMINGS.heartbeat;

export interface AttendanceListener extends Pick<LinkListener, 'onOver' | 'onReplaced'> {
  /** After every message but a view state. */
  onHeard(message: ServerMessage): void;
}

/** A seat at work: what the room's screen calls, and all that must stop before erasing. */
export class Attendance {
  readonly notes: Notebook;
  readonly downloads: Downloads;
  readonly uploads: Uploads;
  private readonly link: Link;
  private readonly outbox: Outbox;
  private readonly papers: PaperContext;
  private readonly running = new AbortController();
  private readonly publishing = throttle(() => this.publishView(), TIMINGS.viewInterval);
  private readonly upkeep = setInterval(() => this.repair(), TIMINGS.heartbeat);
  private stopCaching?: () => void;
  private publishedSeq = 0;
  private heardAt = 0;

  constructor(
    private readonly ports: Ports,
    readonly seat: Seat,
    private readonly listener: AttendanceListener,
  ) {
    const folder = ports.folders.open(seat.id);
    const runId = ports.newId();
    this.papers = { ports, seat, folder, key: keyOf(ports, this.running.signal) };
    this.notes = new Notebook(this.papers);
    this.uploads = new Uploads(this.papers, (command) => this.send(command));
    this.downloads = new Downloads(this.papers, (name) => this.uploads.holds(name));
    this.link = new Link(ports.openChannel, seat, {
      ...listener,
      hello: () => ({
        type: 'hello',
        protocol: PROTOCOL_VERSION,
        deviceId: ports.store.getState().device.id,
        seatKey: seat.seatKey,
        runId,
        downloading: this.downloading(),
      }),
      onMessage: (message) => this.receive(message),
      onDown: (turnedAway) => ports.store.dispatch(disconnected(turnedAway)),
    });
    this.outbox = new Outbox(ports, this.link);
  }

  private get stopped(): boolean {
    return this.running.signal.aborted;
  }

  get online(): boolean {
    return this.link.online;
  }

  async start(admission?: Admission): Promise<void> {
    const { store } = this.ports;
    const { signal } = this.running;
    await this.notes.load();
    if (this.stopped) return;
    store.dispatch(seated({ deviceId: store.getState().device.id }));
    this.stopCaching = keepRoomCached(store, this.papers.folder);
    if (admission) store.dispatch(admitted(admission));
    this.downloads.start(whenFitToShow(this.papers, admission !== undefined, signal));
    void whenState(store, () => !this.downloading(), signal).then(() => this.reportSeat());
    this.link.connect();
  }

  /** Resolves once nothing more will be written. */
  stop(): Promise<void> {
    this.running.abort();
    clearInterval(this.upkeep);
    this.publishing.cancel();
    this.stopCaching?.();
    this.link.stop();
    this.downloads.stop();
    this.uploads.stop();
    return this.notes.close();
  }

  wake(networkChanged: boolean): void {
    if (this.stopped) return;
    const stale = !this.link.online || this.ports.now() - this.heardAt > STALE_MS;
    if (networkChanged || stale) this.link.connect();
    this.repair();
  }

  /** Resolves once the server has committed the command. */
  send(command: RoomCommand): Promise<void> {
    // A stroke that ends as the meeting does must not be queued in the emptied store.
    return this.stopped ? Promise.reject(new Failure('cancelled')) : this.outbox.send(command);
  }

  /** A user's action. The presenter's is published; a participant's makes the device Free. */
  changeView(change: ViewChange): void {
    if (this.stopped) return;
    this.ports.store.dispatch(viewChanged({ change, now: performance.now() }));
    if (selectPresents(this.ports.store.getState())) this.publishing();
    else this.reportSeat();
  }

  /** A change that no user made, such as a video moving on. It never makes a device Free. */
  reportView(change: ViewChange): void {
    const state = this.ports.store.getState();
    if (selectPresents(state) || !selectSynced(state)) this.changeView(change);
  }

  /** Jumps to a whole page, so that whatever is marked on it is in view. */
  showPage({ materialId, page }: PageRef): void {
    const { zoom, offsetX, offsetY } = openingView(materialId);
    this.changeView({ materialId, page, zoom, offsetX, offsetY });
  }

  setSynced(synced: boolean): void {
    if (this.stopped) return;
    if (!synced) return this.changeView({});
    this.ports.store.dispatch(syncResumed());
    this.reportSeat();
  }

  private downloading(): boolean {
    return selectPhase(this.ports.store.getState()) === 'downloading';
  }

  /** The system may purge the cache at any time. */
  private repair(): void {
    void this.notes.repair();
    if (!this.downloading()) this.downloads.retry();
  }

  /** Repeating a view that the server has would count as presenting, and put off the idle end. */
  private isAheadOf(known: ViewState): boolean {
    const { own } = this.ports.store.getState().room;
    const changes = Object.entries(own?.view ?? {}).filter(([key]) => key !== 'seq');
    return changes.some(([key, value]) => known[key as keyof ViewState] !== value);
  }

  private publishView(): void {
    const state = this.ports.store.getState();
    if (!state.room.own || !selectPresents(state)) return;
    this.publishedSeq += 1;
    const view = { ...viewAt(state.room.own, performance.now()), seq: this.publishedSeq };
    this.link.send({ type: 'viewstate', view });
  }

  /** Tells the server wherever its picture of this seat differs from the truth. */
  private reportSeat(): void {
    const state = this.ports.store.getState();
    const { attendees, deviceId, outbox } = state.room;
    const known = attendees.find((attendee) => attendee.deviceId === deviceId);
    if (!known || !this.link.online) return;
    const report = (command: RoomCommand): void => {
      if (!outbox.some(({ type }) => type === command.type))
        this.send(command).catch(() => undefined);
    };
    const synced = selectSynced(state);
    const downloading = this.downloading();
    if (known.synced !== synced) report({ type: 'sync', synced });
    if (known.downloading !== downloading) report({ type: 'downloading', downloading });
  }

  private receive(message: ServerMessage): void {
    const { store } = this.ports;
    this.heardAt = this.ports.now();
    store.dispatch(messageReceived({ message, now: performance.now() }));
    if (message.type === 'viewstate') return;
    this.outbox.observe(message);
    if (message.type === 'snapshot') {
      store.dispatch(connected());
      if (this.isAheadOf(message.view)) this.publishing();
      this.downloads.retry();
    }
    if (message.type === 'snapshot' || message.type === 'materials') this.uploads.reconcile();
    if (message.type !== 'refused') this.reportSeat();
    this.listener.onHeard(message);
  }
}
