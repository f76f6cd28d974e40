import type { Rooms } from '../server/src/meetings/rooms';

export interface ClockJump {
  /** Connected devices stay heard across the jump, except these ids. */
  silent?: string[] | 'all';
}

/** Call it once the clock has moved. */
export function hearAcrossJump(rooms: Rooms, { silent = [] }: ClockJump): void {
  for (const { replica } of rooms.all()) {
    replica.pulseUnsaved = true;
    for (const member of replica.audience.members.values()) {
      if (silent === 'all' || silent.includes(member.deviceId)) continue;
      Object.assign(member, { heardAt: rooms.node.now() });
    }
  }
}
