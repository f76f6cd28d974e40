import type { Socket } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { Sender, WebSocket } from 'ws';
import type { Outgoing } from '../meetings/audience';
import type { Conversation, Line } from '../meetings/conversation';

/** A frame uses up 5 ms of its socket's time, and each kilobyte 2 more: 200 small ones a second. */
const MS_PER_FRAME = 5;
const MS_PER_BYTE = 0.002;
/** Unused time that a socket may spend at once, as after a reconnect. */
const BURST_MS = 3_000;
/** Unread output past which a device is dropped, to recover by snapshot. */
const BACKLOG_BYTES = 2 ** 20;
const GATHERED_BYTES = 2 ** 15;
const TEXT_FRAME = { fin: true, opcode: 1, mask: false, readOnly: false, rsv1: false };

/** A whole WebSocket frame, so that sending it to each of a meeting's devices is one write. */
function encode({ message }: Outgoing): Buffer {
  return Buffer.concat(Sender.frame(Buffer.from(JSON.stringify(message)), TEXT_FRAME));
}

/**
 * Hands frames to its conversation one at a time and in order. A device that sends too fast is not
 * refused: it is read more slowly, and TCP holds back the rest.
 */
export class DeviceSocket extends WebSocket implements Line {
  conversation!: Conversation;
  wire!: Socket;
  address = '';
  /** The frames behind the one in hand, or null when there is none. */
  private waiting: Buffer[] | null = null;
  private spentUntil = 0;
  private backlogLimit = BACKLOG_BYTES;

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
    if (!this.waiting) this.conversation.finish();
  }

  /** With compression off, `ws` queues nothing that this could overtake. */
  deliver(outgoing: Outgoing): void {
    if (this.readyState !== WebSocket.OPEN) return;
    if (this.wire.writableLength > this.backlogLimit) return this.terminate();
    if (outgoing.message.type !== 'viewstate') this.gather();
    this.wire.write((outgoing.frame ??= encode(outgoing)));
    // The snapshot alone can be larger than the usual backlog.
    if (outgoing.message.type === 'snapshot') this.backlogLimit += this.wire.writableLength;
  }

  hangUp(code: number): void {
    this.waiting?.splice(0);
    this.close(code);
  }

  /** What one batch of commands has for this device then costs one write. */
  private gather(): void {
    const { wire } = this;
    if (wire.writableLength > GATHERED_BYTES) return wire.uncork();
    if (wire.writableCorked > 0) return;
    wire.cork();
    process.nextTick(() => wire.uncork());
  }

  private handlePaced(frame: Buffer): Promise<void> | undefined {
    const now = performance.now();
    const cost = MS_PER_FRAME + frame.length * MS_PER_BYTE;
    this.spentUntil = Math.max(this.spentUntil, now) + cost;
    const early = this.spentUntil - now - BURST_MS;
    if (early <= 0) return this.conversation.receive(frame.toString());
    return pause(early).then(() => this.conversation.receive(frame.toString()));
  }

  private async drain(busy: Promise<void>): Promise<void> {
    const waiting: Buffer[] = [];
    this.waiting = waiting;
    await busy;
    for (let frame = waiting.shift(); frame; frame = waiting.shift()) await this.handlePaced(frame);
    this.waiting = null;
    if (this.readyState === WebSocket.CLOSED) this.conversation.finish();
    else if (this.isPaused) this.resume();
  }
}
