import {
  clientMessageSchema,
  CLOSE_CODES,
  PROTOCOL_VERSION,
  refusal,
  serverMessageSchema,
  type ClientMessage,
  type Hello,
  type Refusal,
  type ServerMessage,
} from '@paperless/shared';
import { farewellFor, snapshotFor, type Farewell } from '@paperless/shared/rules';
import type { ChannelListener, OpenChannel } from '../../../src/api/MeetingChannel';
import type { Hub, Member } from './Hub';

export const CONNECTION_LOST = 1006;

let connections = 0;

/** Both ends of one connection. As on a socket, nothing is heard during the call that caused it. */
class HubSocket implements Member {
  deviceId = '';
  seatKey = '';
  connection: Member['connection'] = { id: String((connections += 1)), runId: null };
  private dismissed = false;

  constructor(
    private readonly hub: Hub,
    readonly meetingId: string,
    private listener: ChannelListener | null,
  ) {
    if (hub.running) this.tell((heard) => heard.onOpen());
    else this.dismiss(null);
  }

  send(frame: ClientMessage): void {
    if (this.dismissed) return;
    if (!this.hub.running) return this.dismiss(null);
    const { data: message } = clientMessageSchema.safeParse(frame);
    if (!this.hub.members.has(this)) {
      return message?.type === 'hello' ? this.greet(message) : this.turnAway(refusal('invalid'));
    }
    this.hub.hear(this);
    const commandId = 'commandId' in frame ? frame.commandId : undefined;
    if (message?.type === 'heartbeat') return;
    const refused =
      !message || message.type === 'hello'
        ? refusal('invalid')
        : this.hub.submit(this.meetingId, message, this.seatKey).refusal;
    if (refused) this.say({ type: 'refused', commandId, ...refused });
    else if (commandId) this.say({ type: 'ack', commandId });
  }

  close(): void {
    this.listener = null;
    this.dismissed = true;
    if (!this.hub.members.delete(this)) return;
    const command = { type: 'disconnect', connectionId: this.connection.id } as const;
    this.hub.submit(this.meetingId, command, this.seatKey);
  }

  say(message: ServerMessage): void {
    if (this.dismissed) return;
    const copy = serverMessageSchema.parse(message);
    this.tell((heard) => heard.onMessage(copy));
  }

  dismiss(farewell: Farewell | null): void {
    if (farewell?.message) this.say(farewell.message);
    this.dismissed = true;
    this.hub.members.delete(this);
    this.tell((heard) => heard.onClose(farewell ? CLOSE_CODES[farewell.reason] : CONNECTION_LOST));
  }

  private greet({ protocol, deviceId, seatKey, runId = null, downloading = false }: Hello): void {
    const { hub, meetingId } = this;
    if (protocol !== PROTOCOL_VERSION) return this.turnAway(refusal('protocolMismatch'));
    if (!hub.meetings.has(meetingId)) return this.turnAway(refusal('unknownMeeting'));
    const connection = { ...this.connection, runId };
    Object.assign(this, { deviceId, seatKey, connection });
    const command = { type: 'connect', deviceId, connection, downloading } as const;
    const { meeting, refusal: refused } = hub.submit(meetingId, command, seatKey);
    const farewell = farewellFor(meeting, seatKey, connection, hub.serverId);
    if (meeting.state === 'ended' || farewell?.message) return this.dismiss(farewell);
    if (refused) return this.turnAway(refused);
    this.say(snapshotFor(meeting, deviceId, hub.serverId, hub.now()));
    hub.members.add(this);
  }

  private turnAway(reason: Refusal): void {
    this.dismiss({ message: { type: 'refused', ...reason }, reason: 'refused' });
  }

  private tell(news: (listener: ChannelListener) => void): void {
    void Promise.resolve().then(() => this.listener && news(this.listener));
  }
}

export function hubChannel(hub: Hub): OpenChannel {
  return ({ meetingId }, listener) => new HubSocket(hub, meetingId, listener);
}
