import { idSchema } from '@paperless/shared';
import { Refused } from '../errors';
import type { NodeContext } from './ports';
import type { Quotas } from './quotas';
import { Room, type RoomHost } from './room';

/** Long enough that a run of requests reads its meeting once. */
const LINGER_MS = 2_000;

/** The meetings that this node holds: those with a device on it, and those just asked about. */
export class Rooms implements RoomHost {
  private readonly byId = new Map<string, Room>();

  constructor(
    readonly node: NodeContext,
    readonly quotas: Quotas,
  ) {}

  /** Use the room at once, and ask again after waiting: an idle one is let go. */
  get(id: string): Room {
    const known = this.byId.get(id);
    if (known) return known;
    if (!idSchema.safeParse(id).success) throw new Refused('unknownMeeting');
    const room = new Room(id, this);
    this.byId.set(id, room);
    return room;
  }

  find(id: string): Room | undefined {
    return this.byId.get(id);
  }

  all(): Room[] {
    return [...this.byId.values()];
  }

  onIdle(room: Room): void {
    if (!room.replica.meeting) this.release(room);
  }

  releaseUnused(): void {
    const lingeredSince = this.node.now() - LINGER_MS;
    for (const room of this.byId.values()) {
      const { audience, pulseUnsaved } = room.replica;
      const isUsed = audience.members.size > 0 || pulseUnsaved || room.idleSince > lingeredSince;
      if (!isUsed) this.release(room);
    }
  }

  private release(room: Room): void {
    if (this.byId.get(room.id) !== room) return;
    this.byId.delete(room.id);
    room.release();
  }
}
