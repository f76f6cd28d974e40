import { idSchema } from '@paperless/shared';
import type { LiveMeeting } from '@paperless/shared/rules';
import { readLiveVersions } from '../database/meetingQueries';
import { Refused, traceOf } from '../errors';
import type { NodeContext, Notice } from './context';
import { Room } from './room';

export function liveMeetingOf({ replica: { meeting } }: Room): LiveMeeting | undefined {
  return meeting?.state === 'ended' ? undefined : meeting;
}

/** Every live meeting, in memory on every node. An ended one stays only while it is in use. */
export class Rooms {
  private readonly byId = new Map<string, Room>();
  private refreshing: Promise<void> = Promise.resolve();
  private nextRefresh: Promise<void> | null = null;

  constructor(private readonly node: NodeContext) {
    node.database.peers?.onNotice((text) => {
      this.hear(text).catch((error) => node.log.warn(traceOf(error), 'a notice was missed'));
    });
  }

  /** Use the room at once: one without a live meeting is forgotten when its work is done. */
  get(id: string): Room {
    const known = this.byId.get(id);
    if (known) return known;
    if (!idSchema.safeParse(id).success) throw new Refused('unknownMeeting');
    const room = new Room(id, this.node, this.forgetIfOver);
    this.byId.set(id, room);
    return room;
  }

  find(id: string): Room | undefined {
    return this.byId.get(id);
  }

  all(): Room[] {
    return [...this.byId.values()];
  }

  /** Reads every meeting that is ahead in the database. */
  async load(): Promise<void> {
    const heads = await this.node.database.read(readLiveVersions);
    const versions = new Map(heads.map(({ id, version }) => [id, version]));
    const ended = this.all().filter((room) => liveMeetingOf(room) && !versions.has(room.id));
    const ahead = heads.filter(
      ({ id, version }) => version > (this.find(id)?.replica.version ?? 0),
    );
    await Promise.all([...ended, ...ahead].map(({ id }) => this.get(id).read()));
  }

  /** Catches up with the other nodes. Callers that arrive during one read share the next. */
  refresh(): Promise<void> {
    if (!this.node.database.peers) return this.refreshing;
    const start = (): Promise<void> => {
      this.nextRefresh = null;
      this.refreshing = this.load();
      return this.refreshing;
    };
    this.nextRefresh ??= this.refreshing.then(start, start);
    return this.nextRefresh;
  }

  private async hear(text: string): Promise<void> {
    const notice = JSON.parse(text) as Notice;
    if (notice.from !== this.node.nodeId) await this.find(notice.meetingId)?.hear(notice);
  }

  private readonly forgetIfOver = (room: Room): void => {
    if (!liveMeetingOf(room) && this.find(room.id) === room) this.byId.delete(room.id);
  };
}
