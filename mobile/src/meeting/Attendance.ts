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
import { Downloads } from './downloads';
import { Link, type LinkListener } from './link';
import { Notebook } from './notebook';
import { Outbox } from './outbox';
import type { Ports } from './ports';
import { keepRoomCached } from './roomCache';

/** A heartbeat is this late only if the socket died while the device slept. */
const STALE_MS = 1.5 * TIMINGS.heartbeat;

export interface AttendanceListener extends Pick<LinkListener, 'onOver' | 'onReplaced'> {
  /** After every message but a view state. */
  onHeard(message: ServerMessage): void;
  /** Whether the folder has gone for good, or is going. */
  isErased(): boolean;
}

/** A seat at work: what the room's screen calls, and all that must stop before erasing. */
export class Attendance {
  readonly notes: Notebook;
  private readonly link: Link;
  private readonly outbox: Outbox;
  private readonly downloads: Downloads;
  private readonly publishing = throttle(() => this.publishView(), TIMINGS.viewInterval);
  private readonly upkeep = setInterval(() => this.repair(), TIMINGS.heartbeat);
  private stopCaching?: () => void;
  private publishedSeq = 0;
  private heardAt = 0;
  private stopped = false;

  constructor(
    private readonly ports: Ports,
    readonly seat: Seat,
    private readonly listener: AttendanceListener,
  ) {
    const folder = ports.folders.open(seat.id);
    const runId = ports.newId();
    this.notes = new Notebook(ports, seat.meetingId, folder);
    this.downloads = new Downloads(ports, seat, folder, () => listener.isErased());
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

  get online(): boolean {
    return this.link.online;
  }

  async start(admission?: Admission): Promise<void> {
    const { store, folders } = this.ports;
    await this.notes.load();
    if (this.stopped) return;
    store.dispatch(seated({ deviceId: store.getState().device.id }));
    this.stopCaching = keepRoomCached(store, folders.open(this.seat.id));
    if (admission) store.dispatch(admitted(admission));
    this.retryDownloads();
    this.link.connect();
  }

  /** Resolves once nothing more will be written. */
  stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.upkeep);
    this.publishing.cancel();
    this.stopCaching?.();
    this.link.stop();
    this.downloads.stop();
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

  retryDownloads(): void {
    void this.downloads.fetchMissing().then(() => this.reportSeat());
  }

  private downloading(): boolean {
    return selectPhase(this.ports.store.getState()) === 'downloading';
  }

  /** The system may purge the cache at any time. */
  private repair(): void {
    void this.notes.repair();
    if (!this.downloading()) this.retryDownloads();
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
      this.retryDownloads();
    }
    if (message.type !== 'refused') this.reportSeat();
    this.listener.onHeard(message);
  }
}
