import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { LIMITS, refusal } from '@paperless/shared';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import { Refused } from '../errors';
import { Conversation } from '../meetings/conversation';
import type { Rooms } from '../meetings/rooms';
import { DeviceSocket } from './deviceSocket';

const TEND_MS = 250;
const GOODBYE_MS = 500;

// Shared by all sockets, so that none of them needs closures of its own.
function onMessage(this: WebSocket, frame: RawData): void {
  (this as DeviceSocket).receive(frame as Buffer);
}
function onError(): void {
  // `ws` closes the socket with the code for the broken or oversized frame.
}

/** Accepts sockets, counts them by address and runs their heartbeats from one timer. */
export class Gateway {
  readonly sockets = new Set<DeviceSocket>();
  private readonly countByAddress = new Map<string, number>();
  private readonly onClose: (this: WebSocket) => void;
  private readonly timer = setInterval(() => this.tend(), TEND_MS).unref();
  private readonly handshakes = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    perMessageDeflate: false,
    maxPayload: LIMITS.frameBytes,
    WebSocket: DeviceSocket as unknown as typeof WebSocket,
  });

  constructor(
    private readonly rooms: Rooms,
    private readonly socketsPerAddress: number,
  ) {
    const release = (socket: DeviceSocket): void => {
      this.sockets.delete(socket);
      this.count(socket.address, -1);
      socket.closed();
    };
    this.onClose = function (): void {
      release(this as DeviceSocket);
    };
  }

  checkRoomFor(address: string): void {
    if ((this.countByAddress.get(address) ?? 0) < this.socketsPerAddress) return;
    const message = 'Too many sockets from this address.';
    throw new Refused(refusal('tooFast', { message, retryAfterMs: 1_000 }));
  }

  accept(request: IncomingMessage, meetingId: string, address: string): void {
    this.handshakes.handleUpgrade(request, request.socket, Buffer.alloc(0), (accepted) => {
      const socket = accepted as DeviceSocket;
      // The room's copy of the id, since this one keeps the whole request in memory.
      const id = this.rooms.find(meetingId)?.id ?? meetingId;
      socket.conversation = new Conversation(this.rooms, id, socket);
      socket.wire = request.socket;
      socket.address = address;
      socket.on('message', onMessage).on('close', this.onClose).on('error', onError);
      this.sockets.add(socket);
      this.count(address, 1);
    });
  }

  async close(): Promise<void> {
    clearInterval(this.timer);
    this.handshakes.close();
    const signal = AbortSignal.timeout(GOODBYE_MS);
    const closing = [...this.sockets].map((socket) => {
      socket.conversation.dismiss({ reason: 'dropped' });
      return once(socket, 'close');
    });
    await Promise.race([Promise.allSettled(closing), once(signal, 'abort')]);
    for (const socket of this.sockets) socket.terminate();
  }

  private tend(): void {
    const now = performance.now();
    for (const socket of this.sockets) socket.conversation.tend(now);
  }

  private count(address: string, change: number): void {
    const count = (this.countByAddress.get(address) ?? 0) + change;
    if (count > 0) this.countByAddress.set(address, count);
    else this.countByAddress.delete(address);
  }
}
