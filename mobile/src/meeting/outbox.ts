import { LIMITS, type RoomCommand, type ServerMessage } from '@paperless/shared';
import { Failure } from '../api/failure';
import { commandQueued } from '../store/roomSlice';
import type { Link } from './link';
import type { Ports } from './ports';

/** Drawing goes on offline. Anything else would surprise the room if it arrived minutes late. */
export const QUEUED_OFFLINE: RoomCommand['type'][] = ['stroke', 'undo'];

/** Sends each command until it is answered. Its id makes the server apply it once. */
export class Outbox {
  private readonly sent = new Set<string>();
  private readonly callers = new Map<string, (failure?: Failure) => void>();

  constructor(
    private readonly ports: Ports,
    private readonly link: Link,
  ) {}

  send(command: RoomCommand): Promise<void> {
    if (!this.link.online && !QUEUED_OFFLINE.includes(command.type)) {
      return Promise.reject(new Failure('offline'));
    }
    return new Promise((resolve, reject) => {
      const commandId = this.ports.newId();
      this.callers.set(commandId, (failure) => (failure ? reject(failure) : resolve()));
      this.ports.store.dispatch(commandQueued({ ...command, commandId }));
      this.flush();
    });
  }

  /** Called after the store has taken the message. */
  observe(message: ServerMessage): void {
    if (message.type === 'snapshot') {
      this.sent.clear();
      this.flush();
    } else if ((message.type === 'ack' || message.type === 'refused') && message.commandId) {
      this.callers.get(message.commandId)?.(
        message.type === 'ack' ? undefined : new Failure(message.code),
      );
      this.callers.delete(message.commandId);
      this.sent.delete(message.commandId);
      this.flush();
    }
  }

  private flush(): void {
    if (!this.link.online) return;
    for (const command of this.ports.store
      .getState()
      .room.outbox.slice(0, LIMITS.commandsInFlight)) {
      if (this.sent.has(command.commandId)) continue;
      this.sent.add(command.commandId);
      this.link.send(command);
    }
  }
}
