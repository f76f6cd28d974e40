import { serverMessageSchema } from '@paperless/shared';
import type { Outgoing } from '../../../../server/src/meetings/audience';
import { Conversation, type Line } from '../../../../server/src/meetings/conversation';
import type { ChannelListener, OpenChannel } from '../../../src/api/MeetingChannel';
import type { Hub } from './Hub';

export const CONNECTION_LOST = 1006;

/** Both ends of one connection. As on a socket, nothing is heard during the call that caused it. */
export class HubLine implements Line {
  readonly conversation: Conversation;
  private handled: Promise<unknown> = Promise.resolve();
  private isCut = false;

  constructor(
    private readonly hub: Hub,
    meetingId: string,
    private listener: ChannelListener | null,
  ) {
    this.conversation = new Conversation(hub.node.rooms, meetingId, this);
    hub.lines.add(this);
    if (hub.running) this.tell((heard) => heard.onOpen());
    else this.cut();
  }

  send(message: object): void {
    const frame = JSON.stringify(message);
    this.inOrder(() => this.conversation.receive(frame));
  }

  close(): void {
    this.listener = null;
    this.hub.lines.delete(this);
    this.inOrder(() => this.conversation.finish());
  }

  deliver({ message }: Outgoing): void {
    if (!this.hub.lines.has(this)) return;
    const copy = serverMessageSchema.parse(JSON.parse(JSON.stringify(message)));
    this.tell((heard) => heard.onMessage(copy));
  }

  hangUp(code: number): void {
    if (this.hub.lines.delete(this)) this.tell((heard) => heard.onClose(code));
  }

  /** The server has died. */
  cut(): void {
    this.isCut = true;
    this.hangUp(CONNECTION_LOST);
  }

  private inOrder(handle: () => unknown): void {
    this.handled = this.handled.then(() => this.isCut || handle());
  }

  private tell(news: (listener: ChannelListener) => void): void {
    void Promise.resolve().then(() => this.listener && news(this.listener));
  }
}

export function hubChannel(hub: Hub): OpenChannel {
  return ({ meetingId }, listener) => new HubLine(hub, meetingId, listener);
}
