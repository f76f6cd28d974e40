import { randomBytes } from 'node:crypto';
import type { Socket } from 'node:net';
import {
  CLOSE_CODES,
  PROTOCOL_VERSION,
  refusal,
  REFUSALS,
  TIMINGS,
  type Hello,
  type Refusal,
  type RoomCommand,
} from '@paperless/shared';
import {
  farewellFor,
  snapshotFor,
  type Connection,
  type Farewell,
  type Meeting,
} from '@paperless/shared/rules';
import { Refused, traceOf } from '../errors';
import type { Member } from '../meetings/audience';
import type { NodeContext } from '../meetings/context';
import type { Room } from '../meetings/room';
import type { Rooms } from '../meetings/rooms';
import { hashSeatKey } from '../secrets';
import { encode, readFrame } from './frames';
import { PacedSocket } from './pacedSocket';

const HEARTBEAT = encode({ type: 'heartbeat' });
/** A heartbeat that follows ours this closely, with nothing between, is the answer to it. */
const ANSWER_MS = 1_000;
const HELLO_MS = 10_000;
const UNSEATED: Connection = { id: '', runId: null };

export interface SocketHost {
  node: NodeContext;
  rooms: Rooms;
  release: (socket: DeviceSocket) => void;
}

/** One device's conversation with its meeting. It is the socket itself, to keep each one small. */
export class DeviceSocket extends PacedSocket implements Member {
  deviceId = '';
  keyHash = '';
  connection = UNSEATED;
  heardAt = 0;
  address = '';
  private host!: SocketHost;
  private meetingId = '';
  private room: Room | null = null;
  private dismissed = false;
  private dueAt = 0;
  private answerExpectedUntil = 0;

  begin(host: SocketHost, wire: Socket, meetingId: string, address: string): void {
    this.wire = wire;
    this.host = host;
    this.meetingId = meetingId;
    this.address = address;
    this.dueAt = performance.now() + HELLO_MS;
  }

  /** Sends the heartbeat that is due, or gives up on a hello. */
  tend(now: number): void {
    if (now < this.dueAt) return;
    this.dueAt = Math.max(this.dueAt + TIMINGS.heartbeat, now);
    if (this.room) this.beat();
    else this.dismiss({ reason: 'dropped' });
  }

  dismiss({ message, reason }: Farewell): void {
    this.dismissed = true;
    this.discardWaiting();
    this.room?.replica.audience.remove(this);
    if (message) this.say(message);
    this.close(CLOSE_CODES[reason]);
  }

  protected handle(frame: Buffer): Promise<void> | undefined {
    if (this.dismissed) return;
    const message = readFrame(frame);
    const { room } = this;
    if (!room) {
      if (message.type === 'hello') return this.greet(message);
      const notHello = refusal('invalid', { message: 'The first frame must be hello.' });
      this.turnAway(message.type === 'refused' ? message : notHello);
      return;
    }
    this.heardAt = this.host.node.now();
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

  protected finish(): void {
    this.host.release(this);
    this.room?.replica.audience.remove(this);
    if (this.dismissed || !this.room) return;
    const command = { type: 'disconnect', connectionId: this.connection.id } as const;
    // If this fails, the device's silence takes it offline a little later.
    this.room.submit({ actor: this.keyHash, command }).catch(() => undefined);
  }

  private beat(): void {
    this.answerExpectedUntil = performance.now() + ANSWER_MS;
    this.deliver(HEARTBEAT);
  }

  private async greet(hello: Hello): Promise<void> {
    if (hello.protocol !== PROTOCOL_VERSION) return this.turnAway(refusal('protocolMismatch'));
    const { deviceId, runId = null, downloading = false } = hello;
    const connection = { id: randomBytes(9).toString('base64url'), runId };
    const { node, rooms } = this.host;
    this.deviceId = deviceId;
    this.keyHash = hashSeatKey(hello.seatKey);
    this.connection = connection;
    let room: Room | undefined;
    try {
      room = rooms.get(this.meetingId);
      const command = { type: 'connect', deviceId, connection, downloading } as const;
      await room.submit({ actor: this.keyHash, command });
    } catch (error) {
      const reason = this.reasonFor(error);
      // An ended meeting and a seat that was given up get their farewell below.
      if (REFUSALS[reason.code][0] !== 410) return this.turnAway(reason);
    }
    const meeting = room?.replica.meeting;
    if (!room || !meeting || this.dismissed || this.dismissIfOver(meeting)) return;
    if (meeting.state === 'ended') return;
    this.room = room;
    this.dueAt = performance.now() + TIMINGS.heartbeat;
    this.sayAtLength(snapshotFor(meeting, deviceId, node.serverId, node.now()));
    room.replica.audience.add(this);
  }

  private perform(room: Room, command: RoomCommand): Promise<void> | undefined {
    if (command.type !== 'viewstate' || command.commandId) return this.commit(room, command);
    const outcome = room.replica.relay(command, this.keyHash, this.heardAt);
    if (outcome === 'needsCommit') return this.commit(room, command);
    if (outcome !== 'relayed') this.refuse(outcome);
    return undefined;
  }

  private async commit(room: Room, command: RoomCommand): Promise<void> {
    const { commandId } = command;
    // A socket that was replaced while it waited for the lock has lost its say.
    const unlessReplaced = (): RoomCommand => {
      if (this.dismissed) throw new Refused('noSeat');
      return command;
    };
    try {
      await room.submit({ actor: this.keyHash, command: unlessReplaced });
      if (commandId) this.say({ type: 'ack', commandId });
    } catch (error) {
      const reason = this.reasonFor(error);
      // It may or may not be committed. The device reconnects and repeats it, and it applies once.
      if (isPassing(reason)) this.dismiss({ reason: 'dropped' });
      else this.refuse(reason, commandId);
    }
  }

  private dismissIfOver(meeting: Meeting): boolean {
    const farewell = farewellFor(meeting, this.keyHash, this.connection, this.host.node.serverId);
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
    this.host.node.log.error(traceOf(error), 'a command failed');
    return refusal('serverFault');
  }
}

function isPassing({ code }: Refusal): boolean {
  return code === 'unavailable';
}
