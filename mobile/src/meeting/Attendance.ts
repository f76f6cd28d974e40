import {
  PROTOCOL_VERSION,
  TIMINGS,
  type Admission,
  type RoomCommand,
  type ServerMessage,
} from '@paperless/shared';
import { Failure } from '../api/failure';
import { connected, disconnected } from '../store/connectionSlice';
import { paneOf, sidesOf } from '../store/panes';
import { admitted, messageReceived } from '../store/roomSlice';
import { selectPhase, selectPresents, selectSynced } from '../store/selectors';
import { seated, type Seat } from '../store/seatSlice';
import { whenState } from '../store/whenState';
import { Bookmark, type Place } from './Bookmark';
import { Link, type LinkListener } from './link';
import { Notebook } from './notebook';
import { Outbox } from './outbox';
import { keyOf, whenFitToShow } from './papers/access';
import type { PaperContext } from './papers/context';
import { Downloads } from './papers/Downloads';
import { Uploads } from './papers/Uploads';
import type { Ports } from './ports';
import { keepRoomCached } from './roomCache';
import { Views } from './Views';

/** A heartbeat is this late only if the socket died while the device slept. */
const STALE_MS = 1.5 * TIMINGS.heartbeat;

export interface AttendanceListener extends Pick<LinkListener, 'onOver' | 'onReplaced'> {
  /** After every message but a view state. */
  onHeard(message: ServerMessage): void;
}

/** A seat at work: what the room's screen calls, and all that must stop before erasing. */
export class Attendance {
  readonly notes: Notebook;
  readonly views: Views;
  readonly downloads: Downloads;
  readonly uploads: Uploads;
  private readonly link: Link;
  private readonly outbox: Outbox;
  private readonly bookmark: Bookmark;
  private readonly papers: PaperContext;
  private readonly running = new AbortController();
  private readonly upkeep = setInterval(() => this.repair(), TIMINGS.heartbeat);
  private stopCaching?: () => void;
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
    this.bookmark = new Bookmark(this.papers, this.running.signal);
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
      onDown: (turnedAway) => {
        ports.store.dispatch(disconnected(turnedAway));
        this.outbox.disconnected();
      },
    });
    this.views = new Views(ports.store, {
      publish: (view) => this.link.send({ type: 'viewstate', view }),
      onMoved: () => this.reportSeat(),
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
    const notesLoaded = this.notes.load();
    // A seat that was just granted has no notes to wait for.
    if (!admission) await notesLoaded;
    if (this.stopped) return;
    store.dispatch(seated({ deviceId: store.getState().device.id }));
    this.stopCaching = keepRoomCached(store, this.papers.folder);
    if (admission) store.dispatch(admitted(admission));
    const restored = this.bookmark.keep((place) => this.restore(place));
    const fit = whenFitToShow(this.papers, admission !== undefined, signal);
    this.downloads.start(Promise.all([fit, restored]));
    void whenState(store, () => !this.downloading(), signal).then(() => this.reportSeat());
    this.link.connect();
    await notesLoaded;
  }

  /** Resolves once nothing more will be written. */
  async stop(): Promise<void> {
    this.running.abort();
    clearInterval(this.upkeep);
    this.views.stop();
    this.stopCaching?.();
    this.link.stop();
    this.downloads.stop();
    this.uploads.stop();
    await Promise.all([this.notes.close(), this.bookmark.closed()]);
  }

  wake(networkChanged: boolean): void {
    if (this.stopped) return;
    const stale = !this.link.online || this.ports.now() - this.heardAt > STALE_MS;
    if (networkChanged || stale) this.link.connect();
    this.repair();
  }

  /** Resolves once the server has committed the command. */
  send(command: RoomCommand, signal?: AbortSignal): Promise<void> {
    // A stroke that ends as the meeting does must not be queued in the emptied store.
    return this.stopped
      ? Promise.reject(new Failure('cancelled'))
      : this.outbox.send(command, signal);
  }

  private restore({ free, unsent }: Place): void {
    const state = this.ports.store.getState();
    this.outbox.resume(unsent);
    if (!free || free.forceSyncCount < state.room.forceSyncCount || selectPresents(state)) return;
    const panes = sidesOf(free.view).map((side) => [side, paneOf(free.view, side)] as const);
    this.views.arrange({ split: free.view.split, ...Object.fromEntries(panes) });
  }

  private downloading(): boolean {
    return selectPhase(this.ports.store.getState()) === 'downloading';
  }

  /** The system may purge the cache at any time. */
  private repair(): void {
    void this.notes.repair();
    if (!this.downloading()) this.downloads.retry();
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
    const { own } = store.getState().room;
    store.dispatch(messageReceived({ message, now: performance.now() }));
    if (message.type === 'viewstate') return;
    // The presenter may just have turned to a page that has gone, which the server then refused.
    const takesPages = message.type === 'materials' || message.type === 'whiteboardPageRemove';
    if (own && takesPages) this.views.catchUp(own.view);
    this.outbox.observe(message);
    if (message.type === 'snapshot') {
      store.dispatch(connected());
      this.views.catchUp(message.view);
      this.downloads.retry();
    }
    if (message.type === 'snapshot' || message.type === 'materials') this.uploads.reconcile();
    if (message.type !== 'refused') this.reportSeat();
    this.listener.onHeard(message);
  }
}
