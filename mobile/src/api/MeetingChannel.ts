import type { ClientMessage, ServerMessage } from '@paperless/shared';
import type { MeetingAddress } from './meetings';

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

export type OpenChannel = (meeting: MeetingAddress, listener: ChannelListener) => MeetingChannel;
