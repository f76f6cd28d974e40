import type { Material } from '@paperless/shared';
import { bearer } from '../api/http';
import { meetingUrl, type SeatAddress } from '../api/meetings';
import type { MeetingFolder } from '../platform/storage/meetingFolders.types';
import { downloadFailureChanged, handoutChanged } from '../store/downloadsSlice';
import { selectShownView } from '../store/selectors';
import type { Ports } from './ports';
import { pause, type Timer } from './timing';

const RETRY_DELAYS_MS = [500, 1_000, 2_000];
const STALL_MS = 8_000;

interface Kept {
  uri: string;
  content: Uint8Array;
}

/** By id, since no path is ever built from a user's name. Players need the extension. */
export function handoutName({ id, kind }: Material): string {
  return `${id}.${kind}`;
}

/** Fetches, in parallel, whichever materials the folder lacks. */
export class Downloads {
  private readonly transfers = new Set<AbortController>();
  private running = false;
  private stopped = false;

  constructor(
    private readonly ports: Ports,
    private readonly seat: SeatAddress,
    private readonly folder: MeetingFolder,
    private readonly isErased: () => boolean,
  ) {}

  /** Also finds files that the system has purged since. */
  async fetchMissing(): Promise<void> {
    if (this.running || this.stopped) return;
    const { store } = this.ports;
    const missing = (store.getState().room.meeting?.materials ?? []).filter((material) => {
      const uri = this.folder.handoutUri(handoutName(material));
      if (uri !== store.getState().downloads.handouts[material.id]?.uri) {
        if (uri) this.hand(material, uri);
        else this.show(material, 0);
      }
      return uri === null;
    });
    if (missing.length === 0) return;

    this.running = true;
    store.dispatch(downloadFailureChanged(null));
    this.ports.viewers.warm();
    const failed = this.fits(missing) ? await this.fetchAll(missing) : missing;
    this.running = false;
    if (failed.length > 0 && !this.stopped) {
      store.dispatch(downloadFailureChanged(this.fits(failed) ? 'network' : 'space'));
    }
  }

  /** Nothing waits for the transfers: on Android a cancelled one may never settle. */
  stop(): void {
    this.stopped = true;
    this.transfers.forEach((transfer) => transfer.abort());
  }

  private fits(materials: Material[]): boolean {
    return materials.reduce((sum, { bytes }) => sum + bytes, 0) < this.ports.folders.freeBytes();
  }

  private show({ id }: Material, receivedBytes: number): void {
    if (!this.stopped) this.ports.store.dispatch(handoutChanged({ id, receivedBytes, uri: null }));
  }

  /** The viewer hears first, so that it works on the page while the room is being built. */
  private hand({ id, kind, bytes }: Material, uri: string, content?: Uint8Array): void {
    if (this.stopped) return;
    const { store, viewers } = this.ports;
    const { materialId, page } = selectShownView(store.getState()).view;
    const shownPage = materialId === id ? page : undefined;
    if (kind === 'pdf') viewers.prepare(uri, { content, shownPage });
    store.dispatch(handoutChanged({ id, receivedBytes: bytes, uri }));
  }

  /** Returns those that failed. */
  private async fetchAll(materials: Material[]): Promise<Material[]> {
    const arrived = await Promise.all(materials.map((material) => this.fetchWithRetries(material)));
    return materials.filter((_material, index) => !arrived[index]);
  }

  private async fetchWithRetries(material: Material): Promise<boolean> {
    for (const delay of [0, ...RETRY_DELAYS_MS]) {
      if (delay > 0) await pause(delay);
      if (this.stopped) return false;
      const kept = await this.attempt(material);
      if (kept) {
        this.hand(material, kept.uri, kept.content);
        return true;
      }
      this.show(material, 0);
    }
    return false;
  }

  private async attempt(material: Material): Promise<Kept | null> {
    const transfer = new AbortController();
    const aborted = new Promise<null>((resolve) =>
      transfer.signal.addEventListener('abort', () => resolve(null)),
    );
    let stall: Timer | undefined;
    const onProgress = (bytes: number): void => {
      if (transfer.signal.aborted) return;
      if (bytes > material.bytes) return transfer.abort();
      clearTimeout(stall);
      stall = setTimeout(() => transfer.abort(), STALL_MS);
      this.show(material, bytes);
    };
    this.transfers.add(transfer);
    onProgress(0);
    const kept = await Promise.race([
      aborted,
      this.transfer(material, transfer.signal, onProgress).catch(() => null),
    ]);
    // Also silences progress events that arrive after the end.
    transfer.abort();
    clearTimeout(stall);
    this.transfers.delete(transfer);
    return kept;
  }

  private async transfer(
    material: Material,
    signal: AbortSignal,
    onProgress: (bytes: number) => void,
  ): Promise<Kept | null> {
    const url = `${meetingUrl(this.seat)}/materials/${material.id}`;
    try {
      const part = await this.folder.download({
        url,
        headers: bearer(this.seat.seatKey),
        signal,
        onProgress,
      });
      const whole =
        part.content.length === material.bytes &&
        (await this.ports.sha256Hex(part.content)) === material.sha256;
      if (whole && !signal.aborted)
        return { uri: part.keepAs(handoutName(material)), content: part.content };
      part.discard();
      return null;
    } finally {
      // The system can finish writing after the folder was erased, and so bring it back.
      if (this.isErased()) await this.folder.remove('everything');
    }
  }
}
