import type { ServerMessage } from '@paperless/shared';
import {
  farewellFor,
  reaches,
  type Connection,
  type Farewell,
  type LiveMeeting,
  type Meeting,
  type MeetingEvent,
} from '@paperless/shared/rules';

/** A message on its way to one device or many. The first line to send it leaves its frame here. */
export interface Outgoing {
  message: ServerMessage;
  frame?: Buffer;
}

/** A device that is connected to this node. */
export interface Member {
  readonly deviceId: string;
  readonly keyHash: string;
  readonly connection: Connection;
  readonly heardAt: number;
  deliver: (outgoing: Outgoing) => void;
  dismiss: (farewell: Farewell) => void;
}

function hasSameConnections(before: Meeting | undefined, after: Meeting): boolean {
  if (!before || before.state === 'ended' || after.state === 'ended') return false;
  return before.seats.every((seat, index) => seat.connection === after.seats[index]?.connection);
}

/** The connections that one meeting has on this node. */
export class Audience {
  /** By device id. A device's earlier connection is dismissed before its next one is added. */
  readonly members = new Map<string, Member>();

  add(member: Member): void {
    this.members.set(member.deviceId, member);
  }

  remove(member: Member): void {
    if (this.members.get(member.deviceId) === member) this.members.delete(member.deviceId);
  }

  publish(events: MeetingEvent[]): void {
    for (const event of events) {
      const outgoing: Outgoing = { message: event.message, frame: undefined };
      if (event.only !== undefined) this.members.get(event.only)?.deliver(outgoing);
      else {
        for (const member of this.members.values()) {
          if (reaches(event, member.deviceId)) member.deliver(outgoing);
        }
      }
    }
  }

  dismissStrangers(before: Meeting | undefined, after: Meeting, serverId: string): void {
    if (hasSameConnections(before, after)) return;
    const seats = after.state === 'ended' ? [] : after.seats;
    const current = new Set(seats.map(({ connection }) => connection?.id));
    for (const member of this.members.values()) {
      if (current.has(member.connection.id)) continue;
      const farewell = farewellFor(after, member.keyHash, member.connection, serverId);
      if (farewell) member.dismiss(farewell);
    }
  }

  /** Each reconnects for a snapshot. */
  dropAll(): void {
    for (const member of this.members.values()) member.dismiss({ reason: 'dropped' });
  }

  /** Whether every connected device is on this node. */
  isWhole({ seats }: LiveMeeting): boolean {
    return seats.every(({ connection, deviceId }) => !connection || this.members.has(deviceId));
  }
}
