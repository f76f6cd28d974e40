import type { Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import type { ServerMessage } from '@paperless/shared';
import { WebSocket } from 'ws';
import { encode } from './frames';

/** A frame uses up 5 ms of its socket's time, and each kilobyte 2 more: 200 small ones a second. */
const MS_PER_FRAME = 5;
const MS_PER_BYTE = 0.002;
/** Unused time that a socket may spend at once, as after a reconnect. */
const BURST_MS = 3_000;
/** Unread output past which a device is dropped, to recover by snapshot. */
const BACKLOG_BYTES = 2 ** 20;

/**
 * Hands frames over one at a time and in order. A device that sends too fast is not refused: it
 * is read more slowly, and TCP holds back the rest.
 */
export abstract class PacedSocket extends WebSocket {
  protected wire!: Socket;
  /** The frames behind the one in hand, or null when there is none. */
  private waiting: Buffer[] | null = null;
  private spentUntil = 0;
  private backlogLimit = BACKLOG_BYTES;

  /** Returns a promise if the next frame has to wait for it. It must not reject. */
  protected abstract handle(frame: Buffer): Promise<void> | undefined;
  /** Called once the socket is closed and all its frames are handled. */
  protected abstract finish(): void;

  receive(frame: Buffer): void {
    if (this.waiting) {
      this.waiting.push(frame);
      this.pause();
      return;
    }
    const busy = this.handlePaced(frame);
    if (busy) void this.drain(busy);
  }

  closed(): void {
    if (!this.waiting) this.finish();
  }

  /** `frame` is from `encode`. With compression off, `ws` queues nothing that it could overtake. */
  deliver(frame: Buffer): void {
    if (this.readyState !== WebSocket.OPEN) return;
    if (this.wire.writableLength > this.backlogLimit) this.terminate();
    else this.wire.write(frame);
  }

  protected say(message: ServerMessage): void {
    this.deliver(encode(message));
  }

  /** For the snapshot, which alone can be larger than the usual backlog. */
  protected sayAtLength(message: ServerMessage): void {
    this.say(message);
    this.backlogLimit += this.wire.writableLength;
  }

  protected discardWaiting(): void {
    this.waiting?.splice(0);
  }

  private handlePaced(frame: Buffer): Promise<void> | undefined {
    const now = performance.now();
    const cost = MS_PER_FRAME + frame.length * MS_PER_BYTE;
    this.spentUntil = Math.max(this.spentUntil, now) + cost;
    const early = this.spentUntil - now - BURST_MS;
    return early > 0 ? pause(early).then(() => this.handle(frame)) : this.handle(frame);
  }

  private async drain(busy: Promise<void>): Promise<void> {
    const waiting: Buffer[] = [];
    this.waiting = waiting;
    await busy;
    for (let frame = waiting.shift(); frame; frame = waiting.shift()) await this.handlePaced(frame);
    this.waiting = null;
    if (this.readyState === WebSocket.CLOSED) this.finish();
    else if (this.isPaused) this.resume();
  }
}
