import { randomBytes } from 'node:crypto';
import {
  CLOSE_CODES,
  PROTOCOL_VERSION,
  refusal,
  REFUSALS,
  TIMINGS,
  type Hello,
  type Refusal,
  type RoomCommand,
  type ServerMessage,
} from '@paperless/shared';
import {
  farewellFor,
  seatOfKey,
  snapshotFor,
  type Connection,
  type Farewell,
  type Meeting,
} from '@paperless/shared/rules';
import {
  channelKeyContext,
  isConfidential,
  keyHashOf,
  newKey,
  sealFrame,
} from '@paperless/shared/sealing';
import { Refused, traceOf } from '../errors';
import type { Member, Outgoing } from './audience';
import { readFrame } from './readFrame';
import type { Room } from './room';
import type { Rooms } from './rooms';

const HEARTBEAT: Outgoing = { message: { type: 'heartbeat' }, frame: undefined };
/** A heartbeat that follows ours this closely, with nothing between, is the answer to it. */
const ANSWER_MS = 1_000;
const HELLO_MS = 10_000;
const UNSEATED: Connection = { id: '', runId: null };

/** The way to one device: a WebSocket, or the hub's stand-in for one. */
export interface Line {
  deliver(outgoing: Outgoing): void;
  hangUp(code: number): void;
}

/** One connection of one device to its meeting, from hello to farewell. */
export class Conversation implements Member {
  deviceId = '';
  keyHash = '';
  connection = UNSEATED;
  heardAt = 0;
  private room: Room | null = null;
  /** Seals ballots and tallies, on the connection of a seat that has a key pair. */
  private channelKey: Uint8Array | null = null;
  private dismissed = false;
  private dueAt = performance.now() + HELLO_MS;
  private answerExpectedUntil = 0;

  constructor(
    private readonly rooms: Rooms,
    private readonly meetingId: string,
    private readonly line: Line,
  ) {}

  /** Returns a promise if the next frame has to wait for it. That never rejects. */
  receive(frame: string): Promise<void> | undefined {
    if (this.dismissed) return;
    const message = readFrame(frame, this.channelKey);
    const { room } = this;
    if (!room) {
      if (message.type === 'hello') return this.greet(message);
      const notHello = refusal('invalid', { message: 'The first frame must be hello.' });
      this.turnAway(message.type === 'refused' ? message : notHello);
      return;
    }
    this.heardAt = this.rooms.node.now();
    room.replica.pulseUnsaved = true;
    const answerExpectedUntil = this.answerExpectedUntil;
    this.answerExpectedUntil = 0;
    switch (message.type) {
      case 'refused':
        return void this.say(message);
      case 'hello':
        return void this.refuse(refusal('invalid', { message: 'Say hello only once.' }));
      case 'heartbeat':
        return void (performance.now() > answerExpectedUntil && this.beat());
      default:
        return this.perform(room, message);
    }
  }

  /** Call it once the line is closed and all its frames are handled. */
  finish(): void {
    if (this.dismissed || !this.room) return;
    this.leaveAudience();
    const command = { type: 'disconnect', connectionId: this.connection.id } as const;
    // If this fails, the device's silence takes it offline a little later.
    this.room.submit({ actor: this.keyHash, command }).catch(() => undefined);
  }

  /** Sends the heartbeat that is due at this `performance.now()`, or gives up on a hello. */
  tend(now: number): void {
    if (now < this.dueAt) return;
    this.dueAt = Math.max(this.dueAt + TIMINGS.heartbeat, now);
    if (this.room) this.beat();
    else this.dismiss({ reason: 'dropped' });
  }

  deliver(outgoing: Outgoing): void {
    const { message } = outgoing;
    if (!this.channelKey || !isConfidential(message)) return this.line.deliver(outgoing);
    this.say(sealFrame(this.channelKey, 'device', message));
  }

  dismiss({ message, reason }: Farewell): void {
    this.leaveAudience();
    if (message) this.say(message);
    this.line.hangUp(CLOSE_CODES[reason]);
  }

  private leaveAudience(): void {
    this.dismissed = true;
    this.room?.replica.audience.remove(this);
  }

  private say(message: ServerMessage): void {
    this.deliver({ message, frame: undefined });
  }

  private beat(): void {
    this.answerExpectedUntil = performance.now() + ANSWER_MS;
    this.deliver(HEARTBEAT);
  }

  private async greet(hello: Hello): Promise<void> {
    if (hello.protocol !== PROTOCOL_VERSION) return this.turnAway(refusal('protocolMismatch'));
    const { deviceId, runId = null, downloading = false } = hello;
    const connection = { id: randomBytes(9).toString('base64url'), runId };
    const { serverId, now } = this.rooms.node;
    this.deviceId = deviceId;
    this.keyHash = keyHashOf(hello.seatKey);
    this.connection = connection;
    let room: Room | undefined;
    try {
      room = this.rooms.get(this.meetingId);
      const command = { type: 'connect', deviceId, connection, downloading } as const;
      room.listen();
      await this.sendChannelKey(await room.submit({ actor: this.keyHash, command }));
    } catch (error) {
      const reason = this.reasonFor(error);
      // An ended meeting and a seat that was given up get their farewell below.
      if (REFUSALS[reason.code][0] !== 410) return this.turnAway(reason);
    }
    const meeting = room?.replica.meeting;
    if (!room || !meeting || this.dismissed || this.dismissIfOver(meeting)) return;
    if (meeting.state === 'ended') return;
    // The room had no device in it while the key was wrapped, and may have been let go.
    if (this.rooms.find(room.id) !== room) return this.dismiss({ reason: 'dropped' });
    this.room = room;
    this.dueAt = performance.now() + TIMINGS.heartbeat;
    this.say(snapshotFor(meeting, deviceId, serverId, now()));
    room.replica.audience.add(this);
  }

  /** Only the seat's private key opens it, so a seat key that was overheard casts no ballot. */
  private async sendChannelKey(meeting: Meeting): Promise<void> {
    const publicKey = meeting.state !== 'ended' && seatOfKey(meeting, this.keyHash)?.publicKey;
    if (!publicKey) return;
    const key = newKey();
    const wrappedKey = await this.rooms.node.wrapping.wrap(
      publicKey,
      channelKeyContext(meeting.id),
      key,
    );
    this.say({ type: 'channelKey', wrappedKey });
    this.channelKey = key;
  }

  private perform(room: Room, command: RoomCommand): Promise<void> | undefined {
    if (command.type !== 'viewstate' || command.commandId) return this.commit(room, command);
    const result = room.relay(command, this.keyHash, this.heardAt);
    if (result === 'needsCommit') return this.commit(room, command);
    if (result !== 'relayed') this.refuse(result);
    return undefined;
  }

  private async commit(room: Room, command: RoomCommand): Promise<void> {
    const { commandId } = command;
    // A connection that was replaced while it waited for the lock has lost its say.
    const unlessReplaced = (meeting: Meeting): RoomCommand => {
      if (this.dismissed || this.farewellIn(meeting)) throw new Refused('noSeat');
      return command;
    };
    try {
      await room.submit({ actor: this.keyHash, command: unlessReplaced });
      if (commandId) this.say({ type: 'ack', commandId });
    } catch (error) {
      const reason = this.reasonFor(error);
      // It may or may not be committed. The device reconnects and repeats it, and it applies once.
      if (reason.code === 'unavailable') this.dismiss({ reason: 'dropped' });
      else this.refuse(reason, commandId);
    }
  }

  private farewellIn(meeting: Meeting): Farewell | null {
    return farewellFor(meeting, this.keyHash, this.connection, this.rooms.node.serverId);
  }

  private dismissIfOver(meeting: Meeting): boolean {
    const farewell = this.farewellIn(meeting);
    if (farewell) this.dismiss(farewell);
    return farewell !== null;
  }

  private refuse(reason: Refusal, commandId?: string): void {
    this.say({ type: 'refused', commandId, ...reason });
  }

  private turnAway(reason: Refusal): void {
    this.refuse(reason);
    this.dismiss({ reason: REFUSALS[reason.code][0] >= 500 ? 'dropped' : 'refused' });
  }

  private reasonFor(error: unknown): Refusal {
    if (error instanceof Refused) return error.refusal;
    this.rooms.node.log.error(traceOf(error), 'a command failed');
    return refusal('serverFault');
  }
}
