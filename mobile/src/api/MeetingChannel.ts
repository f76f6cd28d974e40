import type { ClientMessage, ServerMessage } from '@paperless/shared';
import type { SeatAddress } from './meetings';

/** One connection to a meeting: a WebSocket in the app, the in-memory hub in tests. */
export interface MeetingChannel {
  /** Only after `onOpen`. */
  send(message: ClientMessage): void;
  /** The listener hears nothing more. */
  close(): void;
}

export interface ChannelListener {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  onClose(code: number): void;
}

export type OpenChannel = (seat: SeatAddress, listener: ChannelListener) => MeetingChannel;
