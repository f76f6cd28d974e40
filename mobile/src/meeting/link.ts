import {
  CLOSE_CODES,
  TIMINGS,
  type ClientMessage,
  type Hello,
  type RefusalCode,
  type ServerMessage,
  type ServerMessageOf,
} from '@paperless/shared';
import type { MeetingChannel, OpenChannel } from '../api/MeetingChannel';
import type { Seat } from '../store/seatSlice';
import type { Timer } from './timing';

const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 3_000;
const HANDSHAKE_MS = 5_000;
const LONGEST_SNAPSHOT_WAIT_MS = 8 * TIMINGS.serverSilence;

export interface LinkListener {
  hello(): Hello;
  /** Only from the meeting's own server, and a snapshot first. */
  onMessage(message: ServerMessage): void;
  onDown(turnedAway: RefusalCode | null): void;
  onOver(farewell: ServerMessageOf<'ended' | 'unseated'>): void;
  onReplaced(): void;
}

/** Keeps one seat connected: hello, heartbeats, noticing silence, and coming back. */
export class Link {
  online = false;
  private channel: MeetingChannel | null = null;
  private timer: Timer | undefined;
  private failures = 0;
  /** Grows while a full whiteboard takes longer than this to cross a slow link. */
  private snapshotWaitMs: number = TIMINGS.serverSilence;

  constructor(
    private readonly openChannel: OpenChannel,
    private readonly seat: Seat,
    private readonly listener: LinkListener,
  ) {}

  /** Starts afresh, whatever state the last connection is in. */
  connect(): void {
    if (this.online) this.listener.onDown(null);
    this.stop();
    this.after(HANDSHAKE_MS, () => this.retry());
    this.channel = this.openChannel(this.seat, {
      onOpen: () => {
        this.after(this.snapshotWaitMs, () => {
          this.snapshotWaitMs = Math.min(2 * this.snapshotWaitMs, LONGEST_SNAPSHOT_WAIT_MS);
          this.retry();
        });
        this.channel?.send(this.listener.hello());
      },
      onMessage: (message) => this.receive(message),
      onClose: (code) => {
        if (code !== CLOSE_CODES.replaced) return this.retry();
        this.stop();
        this.listener.onReplaced();
      },
    });
  }

  send(message: ClientMessage): void {
    if (this.online) this.channel?.send(message);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.channel?.close();
    this.channel = null;
    this.online = false;
  }

  private after(ms: number, run: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(run, ms);
  }

  private retry(turnedAway: RefusalCode | null = null): void {
    this.stop();
    const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (this.failures + 1));
    this.failures += 1;
    this.after(ceiling * (0.5 + Math.random() / 2), () => this.connect());
    this.listener.onDown(turnedAway);
  }

  private receive(message: ServerMessage): void {
    if ('serverId' in message && message.serverId !== this.seat.serverId) return this.retry();
    if (message.type === 'ended' || message.type === 'unseated') {
      if (message.meetingId !== this.seat.meetingId) return this.retry();
      return this.listener.onOver(message);
    }
    if (message.type === 'snapshot') {
      this.online = true;
      this.failures = 0;
    }
    if (!this.online) return message.type === 'refused' ? this.retry(message.code) : undefined;
    this.after(TIMINGS.serverSilence, () => this.retry());
    if (message.type === 'heartbeat') this.send(message);
    this.listener.onMessage(message);
  }
}
