import { CHUNK_BYTES, chunkCount } from '@paperless/shared';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import { Failure, isPassing } from '../../api/failure';
import { pause } from '../timing';
import type { PaperContext } from './context';
import type { OutgoingPaper, UploadWatcher } from './outgoing';
import { STALL_MS, watched } from './watched';

const REQUESTS_AT_ONCE = 2;
const RETRY_MS = 1_000;
/** The system takes a whole chunk at once, so a slow link is silent for as long as that needs. */
const FIRST_PATIENCE_MS = 12_000;
/** An upload waits for a lost server about as long as it would take to repeat. */
const WAIT_MS = [10_000, 120_000] as const;
/** A bar is full only once the server has confirmed every chunk. */
const UNCONFIRMED_SHARE = 0.8;

/** Sends a declared paper from the meeting's folder. After a cut it sends what the server lacks. */
export class PaperUpload {
  /** The bytes sent, by chunk. */
  private sent = new Map<number, number>();
  private readonly startedAt = performance.now();
  private storedAt = this.startedAt;
  private heardAt = this.startedAt;
  private failures = 0;
  private patienceMs = FIRST_PATIENCE_MS;

  constructor(
    private readonly context: PaperContext,
    private readonly paper: OutgoingPaper,
    private readonly watcher: UploadWatcher,
  ) {}

  async run(resumes = false): Promise<void> {
    for (; ; resumes = true) {
      const attempt = new AbortController();
      const signal = AbortSignal.any([attempt.signal, this.watcher.signal]);
      try {
        const stored = resumes ? await this.askServer(signal) : [];
        return await Promise.race([this.sendAllBut(stored, signal), this.guard(signal)]);
      } catch (error) {
        if (!isPassing(error) || (++this.failures > 1 && this.hasWaitedEnough())) throw error;
      } finally {
        attempt.abort();
      }
      this.report(true);
      await pause(RETRY_MS);
    }
  }

  private hasWaitedEnough(): boolean {
    return performance.now() - this.storedAt > clamp(this.storedAt - this.startedAt, ...WAIT_MS);
  }

  private askServer(signal: AbortSignal): Promise<number[]> {
    const { ports, seat } = this.context;
    return watched({ signal }, (own) => ports.chunks.stored(seat, this.paper.material, own.signal));
  }

  /** Tells a slow link from a hung server, by asking the server something whenever all is silent. */
  private async guard(signal: AbortSignal): Promise<void> {
    const isSilent = (): boolean => performance.now() - this.heardAt > STALL_MS / 2;
    this.heardAt = performance.now();
    while (!signal.aborted) {
      await pause(RETRY_MS);
      if (!isSilent()) continue;
      await this.askServer(signal).catch((error: unknown) => {
        if (isSilent()) throw error;
      });
    }
    throw new Failure('cancelled');
  }

  private async sendAllBut(stored: number[], signal: AbortSignal): Promise<void> {
    this.sent = new Map(stored.map((index) => [index, CHUNK_BYTES]));
    const missing = range(chunkCount(this.paper.material.bytes)).filter(
      (index) => !this.sent.has(index),
    );
    const sendInTurn = async (): Promise<void> => {
      for (let index; (index = missing.shift()) !== undefined;) await this.send(index, signal);
    };
    await Promise.all(range(REQUESTS_AT_ONCE).map(sendInTurn));
  }

  private async send(index: number, signal: AbortSignal): Promise<void> {
    const { context, patienceMs } = this;
    const { material } = this.paper;
    // The system purges the folder when the device runs out of space.
    const chunk = await this.paper.file.read(index).catch(() => {
      throw new Failure('deviceFull');
    });
    const content = await (material.sha256 ? chunk.plain() : chunk.sealed());
    const count = (bytes: number): void => {
      this.heardAt = performance.now();
      this.sent.set(index, bytes);
      this.report(this.failures > 0);
    };
    const begunAt = performance.now();
    try {
      await watched(
        { signal, onProgress: (bytes) => count(UNCONFIRMED_SHARE * bytes) },
        (own) => context.ports.chunks.upload(context.seat, material, { index, content }, own),
        patienceMs,
      );
    } finally {
      this.patienceMs = Math.max(this.patienceMs, 2 * (performance.now() - begunAt));
    }
    this.storedAt = performance.now();
    this.failures = 0;
    count(content.length);
  }

  private report(stalled: boolean): void {
    const fraction = Math.min(1, sum([...this.sent.values()]) / this.paper.material.bytes);
    this.watcher.onProgress(fraction, stalled);
  }
}
