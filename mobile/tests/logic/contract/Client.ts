import { createHash, randomBytes, randomUUID } from 'node:crypto';
import {
  openingView,
  PROTOCOL_VERSION,
  type ClientMessage,
  type DraftRequest,
  type Hello,
  type RoomCommand,
  type ServerMessage,
  type ServerMessageOf,
  type Snapshot,
  type ViewState,
} from '@paperless/shared';
import { vi } from 'vitest';
import type { MeetingChannel } from '../../../src/api/MeetingChannel';
import type { SeatAddress } from '../../../src/api/meetings';
import type { Backend } from './backends';

export const MATERIAL_ID = randomUUID();
const CONTENT = new TextEncoder().encode('%PDF- three pages');

function until<Found>(find: () => Found | undefined, what: string): Promise<Found> {
  const attempt = () => {
    const found = find();
    if (found === undefined) throw new Error(`No ${what} came`);
    return found;
  };
  return vi.waitFor(attempt, { interval: 2, timeout: 10_000 });
}

/** One connection, and what has come over it and not been taken yet. */
export class Line {
  readonly unread: ServerMessage[] = [];
  readonly channel: MeetingChannel;
  private closeCode?: number;

  constructor(backend: Backend, seat: SeatAddress, first: ClientMessage) {
    this.channel = backend.openChannel(seat, {
      onOpen: () => this.channel.send(first),
      onMessage: (message) => this.unread.push(message),
      onClose: (code) => (this.closeCode = code),
    });
  }

  next<Type extends ServerMessage['type']>(
    type: Type,
    matches: (message: ServerMessageOf<Type>) => boolean = () => true,
  ): Promise<ServerMessageOf<Type>> {
    return this.take(
      (message) => message.type === type && matches(message as ServerMessageOf<Type>),
      type,
    ) as Promise<ServerMessageOf<Type>>;
  }

  closed(): Promise<number> {
    return until(() => this.closeCode, 'close');
  }

  /** Resolves with 'ack' or the refusal's code. */
  async perform(command: RoomCommand, commandId: string = randomUUID()): Promise<string> {
    this.channel.send({ ...command, commandId });
    const answer = await this.take(
      (message) => 'commandId' in message && message.commandId === commandId,
      `answer to ${command.type}`,
    );
    return answer.type === 'refused' ? answer.code : answer.type;
  }

  show(change: Partial<ViewState>): void {
    this.channel.send({ type: 'viewstate', view: { ...openingView(MATERIAL_ID), ...change } });
  }

  /** All of a type that is unread once a command has gone there and back. */
  async all(type: ServerMessage['type']): Promise<ServerMessage[]> {
    await this.perform({ type: 'downloading', downloading: false });
    return this.unread.filter((message) => message.type === type);
  }

  private take(matches: (message: ServerMessage) => boolean, what: string) {
    return until(() => {
      const index = this.unread.findIndex(matches);
      return index < 0 ? undefined : this.unread.splice(index, 1)[0];
    }, what);
  }
}

/** A device that speaks the protocol by hand. */
export class Client {
  readonly deviceId = randomUUID();
  readonly seat: SeatAddress;
  line!: Line;

  constructor(
    private readonly backend: Backend,
    meetingId: string = randomUUID(),
  ) {
    const seatKey = randomBytes(32).toString('hex');
    this.seat = { serverUrl: backend.serverUrl, meetingId, seatKey };
  }

  create(change: Partial<DraftRequest> = {}) {
    const sha256 = createHash('sha256').update(CONTENT).digest('hex');
    const facts = { bytes: CONTENT.length, sha256, pageCount: 3, order: 0 };
    const draft: DraftRequest = {
      id: this.seat.meetingId,
      title: 'Budget',
      agenda: [],
      accessMode: 'none',
      passwordHash: null,
      hostDeviceId: this.deviceId,
      hostName: 'Host',
      materials: [{ id: MATERIAL_ID, name: 'Plan.pdf', kind: 'pdf', ...facts }],
      ...change,
    };
    return this.backend.api.create(this.seat, draft, null);
  }

  upload(content = CONTENT) {
    const transfer = { signal: new AbortController().signal, onProgress: () => undefined };
    const paper = { id: MATERIAL_ID, version: 1 };
    return this.backend.api.upload(this.seat, paper, { index: 0, content }, transfer);
  }

  async host(change?: Partial<DraftRequest>) {
    await this.create(change);
    await this.upload();
    return this.backend.api.open(this.seat);
  }

  join(password?: string) {
    const request = { deviceId: this.deviceId, displayName: 'Guest', password };
    return this.backend.api.join(this.seat, request);
  }

  dial(change: Partial<Hello> = {}): Line {
    const identity = { deviceId: this.deviceId, seatKey: this.seat.seatKey, runId: this.deviceId };
    const hello: Hello = { type: 'hello', protocol: PROTOCOL_VERSION, ...identity, ...change };
    return new Line(this.backend, this.seat, hello);
  }

  connect(): Promise<Snapshot> {
    this.line = this.dial();
    return this.line.next('snapshot');
  }
}

/** A host and two guests, all connected. */
export async function seatThree(backend: Backend) {
  const host = new Client(backend);
  await host.host();
  await host.connect();
  const ann = new Client(backend, host.seat.meetingId);
  const bob = new Client(backend, host.seat.meetingId);
  for (const guest of [ann, bob]) {
    await guest.join();
    await guest.connect();
  }
  return { host, ann, bob };
}
