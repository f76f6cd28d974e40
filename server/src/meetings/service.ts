import { randomBytes } from 'node:crypto';
import {
  LITE_LIMITS,
  type Admission,
  type DraftRequest,
  type JoinRequest,
  type ListedMeeting,
  type MeetingStatus,
  type Receipt,
} from '@paperless/shared';
import {
  admissionOf,
  createDraft,
  decide,
  hostKeyHashOf,
  listingOf,
  receiptsOf,
  seatOfKey,
  statusOf,
  whyNoSeat,
  type Command,
  type Meeting,
} from '@paperless/shared/rules';
import { readMaterial, writeMaterial } from '../database/meetingQueries';
import { readServer } from '../database/nodeQueries';
import { Refused } from '../errors';
import { matchesPassword, sha256Of } from '../secrets';
import type { NodeContext } from './context';
import type { Quotas } from './quotas';
import { liveMeetingOf, type Rooms } from './rooms';

export interface Caller {
  keyHash: string;
  address: string;
}

/** What the HTTP routes do. Each method throws `Refused` for a "no". */
export class MeetingService {
  constructor(
    private readonly node: NodeContext,
    private readonly rooms: Rooms,
    private readonly quotas: Quotas,
  ) {}

  /** Asks the database, so that it fails while the database does. */
  async readServerId(): Promise<string> {
    return (await this.node.database.read(readServer)).id;
  }

  async create(request: DraftRequest, caller: Caller): Promise<MeetingStatus> {
    const room = this.rooms.get(request.id);
    const meeting = await room.create((existing) => {
      const draft = createDraft(
        existing,
        request,
        caller.keyHash,
        { limits: LITE_LIMITS, storageKey: randomBytes(32).toString('hex') },
        this.node.now(),
      );
      if ('code' in draft) throw new Refused(draft);
      if (!existing) this.quotas.claim(room, draft, caller.address);
      return draft;
    });
    return statusOf(meeting, this.node.serverId);
  }

  async upload(id: string, materialId: string, content: Buffer, caller: Caller): Promise<void> {
    await this.rooms.get(id).submit({
      actor: caller.keyHash,
      command: { type: 'upload', materialId, bytes: content.length, sha256: sha256Of(content) },
      alongside: (sql) => writeMaterial(sql, { meeting_id: id, id: materialId, content }),
    });
  }

  async open(id: string, caller: Caller): Promise<Admission> {
    return this.admit(await this.submit(id, { type: 'open' }, caller), caller);
  }

  async listOpen(): Promise<ListedMeeting[]> {
    await this.rooms.refresh();
    return this.rooms
      .all()
      .flatMap((room) => liveMeetingOf(room) ?? [])
      .filter(({ state }) => state === 'open')
      .sort((a, b) => (b.openedAt ?? 0) - (a.openedAt ?? 0))
      .map(listingOf);
  }

  async status(id: string): Promise<MeetingStatus> {
    return statusOf(await this.rooms.get(id).read(), this.node.serverId);
  }

  async join(id: string, request: JoinRequest, caller: Caller): Promise<Admission> {
    const { deviceId, displayName, password } = request;
    // The rules only compare addresses, so the database need not hold them.
    const address = sha256Of(id + caller.address).slice(0, 16);
    const attempt = { type: 'join', deviceId, displayName, address } as const;
    const command = async (meeting: Meeting): Promise<Command> => {
      if (!password || meeting.state === 'ended' || !meeting.passwordHash) return attempt;
      const { refusal } = decide(meeting, attempt, caller.keyHash, this.node.now());
      if (refusal?.code !== 'passwordNeeded') return attempt;
      return { ...attempt, passwordCorrect: await matchesPassword(password, meeting.passwordHash) };
    };
    return this.admit(await this.rooms.get(id).submit({ actor: caller.keyHash, command }), caller);
  }

  async download(id: string, materialId: string, caller: Caller): Promise<Buffer> {
    const meeting = await this.rooms.get(id).read();
    if (meeting.state === 'ended') throw new Refused('meetingEnded');
    if (!seatOfKey(meeting, caller.keyHash)) throw new Refused(whyNoSeat(meeting, caller.keyHash));
    if (!meeting.uploadedMaterialIds.includes(materialId)) throw new Refused('unknownMaterial');
    const content = await this.node.database.read((sql) => readMaterial(sql, id, materialId));
    if (!content) throw new Refused('meetingEnded');
    return content;
  }

  async leave(id: string, caller: Caller): Promise<void> {
    await this.submit(id, { type: 'leave' }, caller);
  }

  async confirmErasure(id: string, erasedAgoMs: number, caller: Caller): Promise<void> {
    await this.submit(id, { type: 'receipt', erasedAgoMs }, caller);
  }

  async receipts(id: string, caller: Caller): Promise<Receipt[]> {
    const meeting = await this.rooms.get(id).read();
    if (hostKeyHashOf(meeting) !== caller.keyHash) throw new Refused('hostOnly');
    return receiptsOf(meeting);
  }

  private submit(id: string, command: Command, caller: Caller): Promise<Meeting> {
    return this.rooms.get(id).submit({ actor: caller.keyHash, command });
  }

  private admit(meeting: Meeting, caller: Caller): Admission {
    if (meeting.state === 'ended') throw new Refused('meetingEnded');
    return admissionOf(meeting, caller.keyHash, this.node.serverId);
  }
}
