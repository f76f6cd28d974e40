import { randomBytes } from 'node:crypto';
import type {
  Admission,
  Credentials,
  DraftRequest,
  JoinRequest,
  MeetingLimits,
  MissedRecord,
  ListedMeeting,
  MeetingStatus,
  Receipt,
} from '@paperless/shared';
import {
  admissionOf,
  createDraft,
  decide,
  hostKeyHashOf,
  receiptsOf,
  statusOf,
  type Command,
  type Meeting,
} from '@paperless/shared/rules';
import { openCredentials, type Bearer } from '@paperless/shared/sealing';
import { Refused } from '../errors';
import { matchesPassword, sha256Of } from '../secrets';
import { readIntact } from './checked';
import type { Listing } from './commit';
import type { NodeContext } from './ports';
import type { Rooms } from './rooms';

export interface Caller {
  keyHash: string;
  address: string;
}

/** What the HTTP routes for meetings and seats do. Each method throws `Refused` for a "no". */
export class MeetingService {
  private readonly node: NodeContext;

  constructor(
    private readonly rooms: Rooms,
    /** For new meetings. A running one keeps its own. */
    readonly limits: MeetingLimits,
  ) {
    this.node = rooms.node;
  }

  /** Asks the database, so that it fails while the database does. */
  readServerId(): Promise<string> {
    return this.node.store.readServerId();
  }

  get publicKey(): string {
    return this.node.keyPair.publicKey;
  }

  /** `admitHost` is given the hosting key if that came sealed, and throws to refuse. */
  async create(
    given: DraftRequest,
    caller: Caller,
    admitHost?: (hostingKey?: string | null) => void,
  ): Promise<MeetingStatus> {
    const bearer = { ...caller, meetingId: given.id, deviceId: given.hostDeviceId };
    const { hostingKey, passwordHash = given.passwordHash } = await this.unseal(given, bearer);
    admitHost?.(hostingKey);
    if ((given.accessMode === 'password') !== (passwordHash !== null)) throw new Refused('invalid');
    const request = { ...given, passwordHash };
    const terms = { limits: this.limits, storageKey: randomBytes(32).toString('hex') };
    const meeting = await this.rooms.get(request.id).create((existing) => {
      const draft = createDraft(existing, request, caller.keyHash, terms, this.node.now());
      if ('code' in draft) throw new Refused(draft);
      return draft;
    }, caller.address);
    return statusOf(meeting, this.node.serverId);
  }

  async open(id: string, caller: Caller): Promise<Admission> {
    return this.admit(await this.submit(id, { type: 'open' }, caller), caller);
  }

  async listOpen(): Promise<ListedMeeting[]> {
    return readIntact<Listing>(await this.node.store.readListings())
      .sort((a, b) => b.openedAt - a.openedAt)
      .map(({ listed }) => listed);
  }

  async status(id: string): Promise<MeetingStatus> {
    return statusOf(await this.rooms.get(id).read(), this.node.serverId);
  }

  async join(id: string, request: JoinRequest, caller: Caller): Promise<Admission> {
    const { password: plainPassword, credentials: _, ...device } = request;
    const bearer = { ...caller, meetingId: id, deviceId: device.deviceId };
    const { password = plainPassword } = await this.unseal(request, bearer);
    // The rules only compare addresses, so the database need not hold them.
    const address = sha256Of(id + caller.address).slice(0, 16);
    const attempt = { type: 'join', ...device, address } as const;
    const command = async (meeting: Meeting): Promise<Command> => {
      if (!password || meeting.state === 'ended' || !meeting.passwordHash) return attempt;
      const { refusal } = decide(meeting, attempt, caller.keyHash, this.node.now());
      if (refusal?.code !== 'passwordNeeded') return attempt;
      return { ...attempt, passwordCorrect: await matchesPassword(password, meeting.passwordHash) };
    };
    return this.admit(await this.rooms.get(id).submit({ actor: caller.keyHash, command }), caller);
  }

  async leave(id: string, caller: Caller): Promise<void> {
    await this.submit(id, { type: 'leave' }, caller);
  }

  async confirmErasure(id: string, erasedAgoMs: number, caller: Caller): Promise<void> {
    await this.submit(id, { type: 'receipt', erasedAgoMs }, caller);
  }

  async receipts(id: string, caller: Caller): Promise<Receipt[]> {
    return receiptsOf(await this.readAsHost(id, caller));
  }

  async missed(id: string, caller: Caller): Promise<MissedRecord> {
    const meeting = await this.readAsHost(id, caller);
    if (meeting.state !== 'ended') throw new Refused('stillSeated');
    return meeting.missed ?? { votes: [], attendees: [], formerAttendees: [] };
  }

  async forgetMissed(id: string, caller: Caller): Promise<void> {
    await this.submit(id, { type: 'missedCollected' }, caller);
  }

  private async unseal(
    { credentials, publicKey }: DraftRequest | JoinRequest,
    bearer: Bearer,
  ): Promise<Credentials> {
    if (credentials === undefined) return {};
    const { wrapping, keyPair } = this.node;
    const opened = await openCredentials(wrapping, keyPair, { ...bearer, publicKey }, credentials);
    if (!opened) throw new Refused('foreignCredentials');
    return opened;
  }

  private async readAsHost(id: string, caller: Caller): Promise<Meeting> {
    const meeting = await this.rooms.get(id).read();
    if (hostKeyHashOf(meeting) !== caller.keyHash) throw new Refused('hostOnly');
    return meeting;
  }

  private submit(id: string, command: Command, caller: Caller): Promise<Meeting> {
    return this.rooms.get(id).submit({ actor: caller.keyHash, command });
  }

  private admit(meeting: Meeting, caller: Caller): Admission {
    if (meeting.state === 'ended') throw new Refused('meetingEnded');
    return admissionOf(meeting, caller.keyHash, this.node.serverId);
  }
}
