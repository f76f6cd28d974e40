import {
  farewellFor,
  reaches,
  type Connection,
  type Farewell,
  type LiveMeeting,
  type Meeting,
  type MeetingEvent,
} from '@paperless/shared/rules';
import { encode } from '../realtime/frames';

/** A device that is connected to this node. */
export interface Member {
  readonly deviceId: string;
  readonly keyHash: string;
  readonly connection: Connection;
  readonly heardAt: number;
  deliver: (frame: Buffer) => void;
  dismiss: (farewell: Farewell) => void;
}

/** The sockets that one meeting has on this node. */
export class Audience {
  members: readonly Member[] = [];

  add(member: Member): void {
    this.members = this.members.concat(member);
  }

  remove(member: Member): void {
    this.members = this.members.filter((other) => other !== member);
  }

  publish(events: MeetingEvent[]): void {
    for (const event of events) {
      let frame: Buffer | undefined;
      for (const member of this.members) {
        if (!reaches(event, member.deviceId)) continue;
        frame ??= encode(event.message);
        member.deliver(frame);
      }
    }
  }

  dismissStrangers(meeting: Meeting, serverId: string): void {
    for (const member of this.members) {
      const farewell = farewellFor(meeting, member.keyHash, member.connection, serverId);
      if (farewell) member.dismiss(farewell);
    }
  }

  /** Each reconnects for a snapshot. */
  dropAll(): void {
    for (const member of this.members) member.dismiss({ reason: 'dropped' });
  }

  /** Whether every connected device is on this node. */
  isWhole({ seats }: LiveMeeting): boolean {
    return seats.filter((seat) => seat.connection).length === this.members.length;
  }
}
