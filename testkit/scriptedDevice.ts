import { randomBytes, randomUUID } from 'node:crypto';
import {
  openingView,
  PROTOCOL_VERSION,
  type Admission,
  type DraftRequest,
  type Hello,
  type Material,
  type RoomCommand,
  type ServerMessageOf,
  type Snapshot,
  type ViewState,
} from '@paperless/shared';
import { ScriptedSocket } from './scriptedSocket';
import {
  ask,
  draftOf,
  materialOf,
  PLAIN_FILE,
  type Answer,
  type MeetingPlan,
  type ScriptedFile,
} from './serverRequests';

export type { Answer, MeetingPlan, ScriptedFile } from './serverRequests';

export type Outcome = ServerMessageOf<'ack' | 'refused' | 'ended'>;

function succeeded(answer: Answer): Answer {
  if (answer.status >= 300) throw new Error(`${answer.status}: ${answer.bytes.toString()}`);
  return answer;
}

/** A device that speaks the raw protocol, to fill a seat or play the presenter in one meeting. */
export class ScriptedDevice {
  deviceId: string = randomUUID();
  seatKey = randomBytes(32).toString('hex');
  meetingId = '';
  /** Sent with every request, for a hosting key or a forwarded address. */
  headers: Record<string, string> = {};
  socket!: ScriptedSocket;
  /** The answer to the latest hello. */
  snapshot!: Snapshot;

  constructor(
    public serverUrl: string,
    readonly name = 'Scripted device',
  ) {}

  request(method: string, path: string, body?: unknown): Promise<Answer> {
    const headers = { authorization: `Bearer ${this.seatKey}`, ...this.headers };
    return ask(method, this.serverUrl + path, { body, headers });
  }

  /** Creates a draft and uploads its files. */
  async draft(plan: MeetingPlan = {}): Promise<DraftRequest> {
    const draft = draftOf(this, plan);
    this.meetingId = draft.id;
    succeeded(await this.request('POST', '/meetings', draft));
    for (const [index, { content }] of (plan.files ?? [PLAIN_FILE]).entries()) {
      const path = `/meetings/${draft.id}/materials/${draft.materials[index]?.id}`;
      succeeded(await this.request('PUT', path, content));
    }
    return draft;
  }

  /** Drafts, opens and connects. */
  async host(plan: MeetingPlan = {}): Promise<Snapshot> {
    await this.draft(plan);
    succeeded(await this.request('POST', `/meetings/${this.meetingId}/open`));
    return this.connect();
  }

  tryJoin(meetingId: string, password?: string): Promise<Answer> {
    this.meetingId = meetingId;
    const body = { deviceId: this.deviceId, displayName: this.name, password };
    return this.request('POST', `/meetings/${meetingId}/join`, body);
  }

  /** Takes a seat without connecting. */
  async join(meetingId: string, password?: string): Promise<Admission> {
    return succeeded(await this.tryJoin(meetingId, password)).json as Admission;
  }

  /** Opens a new socket and says hello, leaving any earlier socket as it is. */
  async sayHello(hello: Partial<Hello> = {}): Promise<ScriptedSocket> {
    const { deviceId, seatKey } = this;
    const socket = new ScriptedSocket(this.serverUrl, this.meetingId);
    this.socket = socket;
    await socket.opened;
    socket.send({ type: 'hello', protocol: PROTOCOL_VERSION, deviceId, seatKey, ...hello });
    return socket;
  }

  async connect(hello?: Partial<Hello>): Promise<Snapshot> {
    this.snapshot = await (await this.sayHello(hello)).next('snapshot');
    return this.snapshot;
  }

  /** Sends a command and resolves with its answer, which for `end` is the farewell. */
  command(command: RoomCommand): Promise<Outcome> {
    const commandId = command.commandId ?? randomUUID();
    this.socket.send({ ...command, commandId });
    return this.socket.take(
      `answer to ${command.type}`,
      (frame) => frame.type === 'ended' || ('commandId' in frame && frame.commandId === commandId),
    ) as Promise<Outcome>;
  }

  /** The same, but a refusal throws. */
  async perform(command: RoomCommand): Promise<void> {
    const outcome = await this.command(command);
    if (outcome.type === 'refused') throw new Error(`${command.type}: ${outcome.message}`);
  }

  /** Adds a paper to the open meeting, or the next version of `replaced`. */
  async handOut(file: ScriptedFile, replaced?: Material): Promise<Material> {
    const next = replaced && { id: replaced.id, version: replaced.version + 1 };
    const material = { ...materialOf(file), ...next };
    await this.perform({ type: 'materialDeclare', material });
    const path = `/meetings/${this.meetingId}/materials/${material.id}`;
    succeeded(await this.request('PUT', path, file.content));
    return material;
  }

  /** Publishes the first material's opening view with these changes. */
  show(view: Partial<ViewState>): void {
    const opening = openingView(this.snapshot.meeting.materials[0]?.id ?? '');
    this.socket.send({ type: 'viewstate', view: { ...opening, ...view } });
  }

  readonly next: ScriptedSocket['next'] = (type, matches) => this.socket.next(type, matches);

  leave(): Promise<Answer> {
    return this.request('POST', `/meetings/${this.meetingId}/leave`);
  }

  /** Drops the connection and keeps the seat. */
  async disconnect(): Promise<void> {
    this.socket.raw.terminate();
    await this.socket.closed;
  }
}

/** A connected host of a new open meeting. Its id is `meetingId`. */
export async function hostMeeting(
  serverUrl: string,
  { name = 'Chair', ...plan }: MeetingPlan & { name?: string } = {},
): Promise<ScriptedDevice> {
  const host = new ScriptedDevice(serverUrl, name);
  await host.host(plan);
  return host;
}

/** A seated and connected participant. */
export async function joinMeeting(
  serverUrl: string,
  meetingId: string,
  { name = 'Member', password }: { name?: string; password?: string } = {},
): Promise<ScriptedDevice> {
  const device = new ScriptedDevice(serverUrl, name);
  await device.join(meetingId, password);
  await device.connect();
  return device;
}
