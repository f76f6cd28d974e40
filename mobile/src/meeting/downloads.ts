import type { Material } from '@paperless/shared';
import { bearer } from '../api/http';
import { meetingUrl } from '../api/meetings';
import type { MeetingFolder } from '../platform/meetingFolders.types';
import { downloadFailureChanged, handoutChanged } from '../store/visitSlice';
import type { Seat } from './ledger';
import type { Ports } from './ports';
import { pause, type Timer } from './timing';

const RETRY_DELAYS_MS = [500, 1_000, 2_000];
const STALL_MS = 8_000;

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
    private readonly seat: Seat,
    private readonly folder: MeetingFolder,
  ) {}

  /** Also finds files that the system has purged since. */
  async fetchMissing(): Promise<void> {
    if (this.running || this.stopped) return;
    const { store } = this.ports;
    const missing = (store.getState().room.meeting?.materials ?? []).filter((material) => {
      const uri = this.folder.handoutUri(handoutName(material));
      if (uri !== store.getState().visit.handouts[material.id]?.uri)
        this.show(material, uri ? material.bytes : 0, uri);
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

  private show({ id, kind }: Material, receivedBytes: number, uri: string | null): void {
    if (this.stopped) return;
    if (uri && kind === 'pdf') this.ports.viewers.prepare(uri);
    this.ports.store.dispatch(handoutChanged({ id, receivedBytes, uri }));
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
      const uri = await this.attempt(material);
      this.show(material, uri ? material.bytes : 0, uri);
      if (uri) return true;
    }
    return false;
  }

  private async attempt(material: Material): Promise<string | null> {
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
      this.show(material, bytes, null);
    };
    this.transfers.add(transfer);
    onProgress(0);
    const uri = await Promise.race([
      aborted,
      this.transfer(material, transfer.signal, onProgress).catch(() => null),
    ]);
    // Also silences progress events that arrive after the end.
    transfer.abort();
    clearTimeout(stall);
    this.transfers.delete(transfer);
    return uri;
  }

  private async transfer(
    material: Material,
    signal: AbortSignal,
    onProgress: (bytes: number) => void,
  ): Promise<string | null> {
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
      if (whole && !signal.aborted) return part.keepAs(handoutName(material));
      part.discard();
      return null;
    } finally {
      // The system can finish writing after the folder was erased, and so bring it back.
      if (this.seat.cause !== null) await this.folder.remove('everything');
    }
  }
}
