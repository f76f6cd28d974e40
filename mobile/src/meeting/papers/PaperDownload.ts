import { CHUNK_BYTES, chunkCount, type Material } from '@paperless/shared';
import { sum } from 'es-toolkit/math/sum';
import { Failure, failureCode } from '../../api/failure';
import type {
  Chunk,
  FinishedPaper,
  PaperFile,
  PaperLayout,
} from '../../device/storage/meetingFolder';
import { paperName, type TransferFailure } from '../../store/transfersSlice';
import { pause } from '../timing';
import { layoutOf, wireBytes, type PaperContext } from './context';
import { watched } from './watched';

/** Three retries follow a failure, counted afresh whenever one gets further. */
const RETRY_DELAYS_MS = [500, 1_000, 2_000];

export interface DownloadListener {
  /** Bytes arrived, or there is room for another request. */
  onChange(): void;
  onReady(paper: FinishedPaper): void;
  onFailed(failure: TransferFailure): void;
}

/** One try. Chunks are asked for several at a time, and written in order. */
interface Attempt {
  abort: AbortController;
  file: PaperFile;
  requested: number;
  written: number;
  /** The bytes received of each chunk that is on its way. */
  arriving: Map<number, number>;
  /** Of whole chunks, written or not. */
  arrivedBytes: number;
  /** A request failed, so the try ends once the chunks before it are written. */
  broken: boolean;
  writing: Promise<void>;
}

/** Fetches one version of a paper, from where an earlier try stopped. `Downloads` gives it turns. */
export class PaperDownload {
  private readonly layout: PaperLayout;
  private readonly count: number;
  private attempt: Attempt | null = null;
  private mostWritten = 0;
  private keptBytes = 0;
  private failures = 0;
  private cancelled = false;

  constructor(
    private readonly context: PaperContext,
    readonly material: Material,
    isAwaited: boolean,
    private readonly listener: DownloadListener,
  ) {
    this.layout = { ...layoutOf(context, material, material.sha256 !== null), isAwaited };
    this.count = chunkCount(material.bytes);
    void this.begin();
  }

  get receivedBytes(): number {
    if (!this.attempt) return this.keptBytes;
    const { arrivedBytes, arriving } = this.attempt;
    return Math.min(this.material.bytes, arrivedBytes + sum([...arriving.values()]));
  }

  /** It has failed, and got no further since. */
  get stalled(): boolean {
    return this.failures > 0;
  }

  get requestsOpen(): number {
    return this.attempt?.arriving.size ?? 0;
  }

  get chunksUnwritten(): number {
    return this.attempt ? this.attempt.requested - this.attempt.written : 0;
  }

  get wantsTurn(): boolean {
    return this.attempt?.broken === false && this.attempt.requested < this.count;
  }

  takeTurn(): void {
    const { attempt } = this;
    if (!attempt) return;
    const index = attempt.requested++;
    const arrival = this.fetch(attempt, index);
    arrival.catch(() => undefined);
    attempt.writing = attempt.writing.then(async () => this.write(attempt, index, await arrival));
    attempt.writing.catch((error: unknown) => this.fail(attempt.abort, error));
  }

  cancel(): void {
    this.cancelled = true;
    this.attempt?.abort.abort();
    this.attempt = null;
  }

  private async begin(): Promise<void> {
    const { folder, ports } = this.context;
    const abort = new AbortController();
    try {
      const file = folder.paper(this.layout, abort.signal);
      const held = await file.chunksHeld();
      if (this.cancelled) return;
      this.keptBytes = Math.min(this.material.bytes, held * CHUNK_BYTES);
      if (this.material.bytes - this.keptBytes >= ports.folders.freeBytes()) {
        return this.listener.onFailed('space');
      }
      const attempt = (this.attempt = {
        abort,
        file,
        requested: held,
        written: held,
        arriving: new Map<number, number>(),
        arrivedBytes: this.keptBytes,
        broken: false,
        writing: Promise.resolve(),
      });
      this.listener.onChange();
      if (held === this.count) await this.finish(attempt);
    } catch (error) {
      await this.fail(abort, error);
    }
  }

  private async fetch(attempt: Attempt, index: number): Promise<Chunk> {
    const { ports, seat } = this.context;
    const { material, layout } = this;
    const onProgress = (bytes: number): void => {
      attempt.arriving.set(index, bytes);
      this.listener.onChange();
    };
    attempt.arriving.set(index, 0);
    try {
      const wanted = { index, bytes: wireBytes(material, index) };
      const content = await watched({ signal: attempt.abort.signal, onProgress }, (transfer) =>
        ports.chunks.download(seat, material, wanted, transfer),
      );
      attempt.arrivedBytes += content.length;
      const chunk = layout[layout.hashed ? 'fromPlain' : 'fromSealed'](index, content);
      // Begun while the chunks before it are written. `write` hears of a failure.
      void Promise.allSettled([chunk.plain(), attempt.file.keepsSealed && chunk.sealed()]);
      return chunk;
    } catch (error) {
      attempt.broken = true;
      throw error;
    } finally {
      attempt.arriving.delete(index);
      this.listener.onChange();
    }
  }

  private async write(attempt: Attempt, index: number, chunk: Chunk): Promise<void> {
    // Waits for the key, and rejects a chunk that was changed or belongs elsewhere.
    await chunk.plain();
    await attempt.file.append(index, chunk).catch(() => {
      throw new Failure('deviceFull');
    });
    if (attempt !== this.attempt) return;
    attempt.written = index + 1;
    if (attempt.written === this.count) return this.finish(attempt);
    this.keptBytes = attempt.written * CHUNK_BYTES;
    if (attempt.written > this.mostWritten) {
      this.mostWritten = attempt.written;
      this.failures = 0;
    }
    this.listener.onChange();
  }

  private async finish(attempt: Attempt): Promise<void> {
    const { material } = this;
    const isSound = !this.layout.hashed || (await attempt.file.sha256()) === material.sha256;
    if (attempt !== this.attempt) return;
    if (!isSound) {
      // Nothing tells which chunk is at fault.
      this.keptBytes = 0;
      await this.context.folder.removePaper(paperName(material));
      throw new Failure('uploadMismatch');
    }
    const paper = await attempt.file.finish();
    if (attempt === this.attempt) this.listener.onReady(paper);
  }

  private async fail(abort: AbortController, error: unknown): Promise<void> {
    if (abort.signal.aborted || this.cancelled) return;
    abort.abort();
    this.attempt = null;
    const delay = RETRY_DELAYS_MS[this.failures++];
    if (delay === undefined) {
      return this.listener.onFailed(failureCode(error) === 'deviceFull' ? 'space' : 'network');
    }
    this.listener.onChange();
    await pause(delay);
    if (!this.cancelled) await this.begin();
  }
}
