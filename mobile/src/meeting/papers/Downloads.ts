import { CHUNK_BYTES, chunkCount, type Material } from '@paperless/shared';
import { clamp } from 'es-toolkit/math/clamp';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { omit } from 'es-toolkit/object/omit';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { throttle } from 'es-toolkit/function/throttle';
import type { FinishedPaper } from '../../device/storage/meetingFolder';
import { selectOnline, selectSeat, selectShownView } from '../../store/selectors';
import {
  downloadsChanged,
  paperName,
  type DownloadProgress,
  type TransfersState,
} from '../../store/transfersSlice';
import type { PaperContext } from './context';
import { PaperDownload } from './PaperDownload';

/** A long paper needs more to fill a fast link. Short ones should not all be finished at once. */
const REQUESTS_AT_ONCE = [3, 5] as const;
/** Bounds the memory that chunks take while they wait for the disk or for the meeting's key. */
const UNWRITTEN_CHUNKS = 16;
/** The other papers start this early, so that the link never rests. */
const LAST_STRETCH_BYTES = CHUNK_BYTES / 4;
const PROGRESS_INTERVAL_MS = 100;
const SHORTEST_MEASURE_MS = 300;
const A_FEW_SECONDS_MS = 3_000;

/** Makes the meeting's folder match the manifest, the paper on the screen first. */
export class Downloads {
  /** Each of these three is by `paperName`. */
  private uris: Record<string, string> = {};
  private readonly running = new Map<string, PaperDownload>();
  private readonly failed = new Map<string, DownloadProgress>();
  private wanted = new Map<string, Material>();
  private manifest: Material[] | undefined;
  private entry: TransfersState['entry'] = 'waiting';
  private pace: { at: number; missingBytes: number } | undefined;
  private mayOpen = false;
  private awaitsKey = false;
  private needsSweep = false;
  private stopped = false;
  private unsubscribe?: () => void;
  private readonly publishSoon = throttle(() => this.publish(), PROGRESS_INTERVAL_MS);

  /** `isOutgoing` spares the copy of a paper that this device is still handing out. */
  constructor(
    private readonly context: PaperContext,
    private readonly isOutgoing: (name: string) => boolean,
  ) {}

  /** The room stays shut until `fitToShow`, whatever the folder holds. */
  start(fitToShow: Promise<unknown>): void {
    const { store } = this.context.ports;
    this.unsubscribe = store.subscribe(() => {
      if (store.getState().room.meeting?.materials !== this.manifest) this.match();
    });
    this.match();
    const keyWait = setTimeout(() => this.setAwaitsKey(true), A_FEW_SECONDS_MS);
    void this.context.key.then(() => {
      clearTimeout(keyWait);
      this.setAwaitsKey(false);
    });
    void fitToShow.then(() => {
      this.mayOpen = true;
      this.publish();
    });
  }

  /** Also finds the files that the system has purged. */
  retry(): void {
    this.failed.clear();
    this.match();
  }

  /** The user's choice, once it is offered. */
  enter(): void {
    if (this.entry === 'offered') this.entry = 'entered';
    this.publish();
  }

  stop(): void {
    this.stopped = true;
    this.unsubscribe?.();
    this.publishSoon.cancel();
    this.running.forEach((download) => download.cancel());
    this.running.clear();
  }

  private setAwaitsKey(awaitsKey: boolean): void {
    this.awaitsKey = awaitsKey;
    this.publish();
  }

  private match(): void {
    const { folder, ports } = this.context;
    const manifest = ports.store.getState().room.meeting?.materials;
    this.needsSweep ||= manifest !== this.manifest;
    this.manifest = manifest;
    if (this.stopped || !manifest) return;
    this.wanted = new Map(manifest.map((material) => [paperName(material), material]));

    for (const [name, download] of this.running) {
      if (this.wanted.has(name)) continue;
      download.cancel();
      this.running.delete(name);
    }
    for (const [name, uri] of Object.entries(this.uris)) {
      if (this.wanted.has(name) && folder.paperUri(name) === uri) continue;
      this.uris = omit(this.uris, [name]);
      void ports.viewers.forget(uri);
    }
    for (const material of this.byUrgency(manifest, (itself) => itself)) {
      const name = paperName(material);
      if (this.uris[name] || this.running.has(name) || this.failed.has(name)) continue;
      const uri = folder.paperUri(name);
      if (uri) this.hand(material, { uri });
      else this.fetch(material);
    }
    this.publish();
    // A cached manifest may not know of a paper that this device has since received or offered.
    if (this.needsSweep && selectOnline(ports.store.getState())) this.sweep();
  }

  /** Deletes what this device has no more use for. A failure is made up for by the next `retry`. */
  private sweep(): void {
    const { folder } = this.context;
    const isStray = (name: string): boolean => !this.wanted.has(name) && !this.isOutgoing(name);
    const removeStrays = (names: string[]): Promise<unknown> =>
      Promise.all(names.filter(isStray).map((name) => folder.removePaper(name)));
    this.needsSweep = false;
    folder
      .paperNames()
      .then((names) => this.stopped || removeStrays(names))
      .catch(() => (this.needsSweep = true));
  }

  private fetch(material: Material): void {
    const name = paperName(material);
    const settle = (): void => {
      this.running.delete(name);
      this.giveTurns();
      this.publish();
    };
    const isAwaited = material.kind === 'pdf' && this.shownIds().includes(material.id);
    const download: PaperDownload = new PaperDownload(this.context, material, isAwaited, {
      onChange: () => {
        this.giveTurns();
        this.publishSoon();
      },
      onReady: (paper) => {
        this.hand(material, paper);
        settle();
      },
      onFailed: (failure) => {
        this.failed.set(name, { receivedBytes: download.receivedBytes, stalled: false, failure });
        settle();
      },
    });
    this.running.set(name, download);
    this.context.ports.viewers.warm();
  }

  /** The viewer hears first, so that it works on the page while the room is being built. */
  private hand(material: Material, { uri, content }: FinishedPaper): void {
    const { store, viewers } = this.context.ports;
    const { materialId, page } = selectShownView(store.getState()).view;
    const shownPage = materialId === material.id ? page : undefined;
    if (material.kind === 'pdf') viewers.prepare(uri, { shownPage, content });
    this.uris = { ...this.uris, [paperName(material)]: uri };
  }

  /** This device's own panes, then the presenter's. */
  private shownIds(): string[] {
    const { own, shared } = this.context.ports.store.getState().room;
    return [own?.view, shared.view]
      .flatMap((view) => [view?.materialId, view?.split ? view.rightMaterialId : null])
      .filter((id) => typeof id === 'string');
  }

  private byUrgency<Item extends object>(
    items: Item[],
    materialOf: (item: Item) => Material,
  ): Item[] {
    const shown = this.shownIds();
    const rank = ({ id, order }: Material): number =>
      shown.includes(id) ? shown.indexOf(id) - shown.length : order;
    return sortBy(items, [(item) => rank(materialOf(item))]);
  }

  private giveTurns(): void {
    const all = [...this.running.values()];
    const hasRoom = ({ bytes }: Material): boolean =>
      sumBy(all, (download) => download.requestsOpen) <
        clamp(chunkCount(bytes), ...REQUESTS_AT_ONCE) &&
      sumBy(all, (download) => download.chunksUnwritten) < UNWRITTEN_CHUNKS;
    const shown = this.shownIds();
    for (const download of this.byUrgency(all, ({ material }) => material)) {
      const { material, receivedBytes, stalled } = download;
      while (download.wantsTurn && hasRoom(material)) download.takeTurn();
      const isFarFromDone = material.bytes - receivedBytes > LAST_STRETCH_BYTES;
      if (download.wantsTurn || (shown.includes(material.id) && isFarFromDone && !stalled)) return;
    }
  }

  private progress(): Record<string, DownloadProgress> {
    const running = [...this.running].map(
      ([name, { receivedBytes, stalled }]) =>
        [name, { receivedBytes, stalled, failure: null }] as const,
    );
    return Object.fromEntries(
      [...this.failed, ...running].filter(([name]) => this.wanted.has(name)),
    );
  }

  private restTakesLong(downloads: Record<string, DownloadProgress>): boolean {
    const missingBytes = sumBy(
      Object.entries(downloads),
      ([name, { receivedBytes }]) => (this.wanted.get(name)?.bytes ?? 0) - receivedBytes,
    );
    const now = performance.now();
    // The pace is measured from the first byte, or from when more went missing.
    if (!this.pace || missingBytes >= this.pace.missingBytes) this.pace = { at: now, missingBytes };
    const measuredMs = now - this.pace.at;
    const leftMs = (measuredMs * missingBytes) / (this.pace.missingBytes - missingBytes);
    const isHeldUp = Object.values(downloads).some(({ stalled, failure }) => stalled || failure);
    return isHeldUp || (measuredMs > SHORTEST_MEASURE_MS && leftMs > A_FEW_SECONDS_MS);
  }

  private publish(): void {
    if (this.stopped || !this.manifest) return;
    const { store } = this.context.ports;
    const downloads = this.progress();
    const missing = [...this.wanted].filter(([name]) => !this.uris[name]);
    const takesLong = this.restTakesLong(downloads);
    if (this.mayOpen && this.entry !== 'entered') {
      const shownId = store.getState().room.shared.view.materialId;
      const hasShown = missing.every(([, { id }]) => id !== shownId);
      // Nobody stands at a projector to take up an offer.
      const isScreen = selectSeat(store.getState())?.screen !== undefined;
      if (missing.length === 0 || (hasShown && isScreen)) this.entry = 'entered';
      else if (takesLong && hasShown) this.entry = 'offered';
    }
    const { uploads, ...known } = store.getState().transfers;
    const current = { uris: this.uris, downloads, entry: this.entry, awaitsKey: this.awaitsKey };
    if (!isEqual(known, current)) store.dispatch(downloadsChanged(current));
  }
}
