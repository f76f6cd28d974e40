import { LIMITS, type RoomCommand, type ServerMessage } from '@paperless/shared';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { Failure } from '../api/failure';
import { waitsForConnection } from '../store/connectionSlice';
import { commandQueued } from '../store/roomSlice';
import type { QueuedCommand } from '../store/roomState';
import { selectSynced } from '../store/selectors';
import type { Link } from './link';
import type { Ports } from './ports';

/** Sends each command until it is answered. Its id makes the server apply it once. */
export class Outbox {
  private readonly sent = new Set<string>();
  private readonly callers = new Map<string, (failure?: Failure) => void>();

  constructor(
    private readonly ports: Ports,
    private readonly link: Link,
  ) {}

  /** `signal` takes the command back for as long as the link has not shown that it lives. */
  async send(command: RoomCommand, signal?: AbortSignal): Promise<void> {
    if (signal) {
      // A frame given to a stalled socket arrives when the stall ends, so a harmless one goes first.
      await this.queue({ type: 'sync', synced: selectSynced(this.ports.store.getState()) });
      if (signal.aborted) throw new Failure('cancelled');
    }
    return this.queue(command);
  }

  /** Takes up what an earlier run left unsent. */
  resume(commands: QueuedCommand[]): void {
    for (const command of differenceBy(commands, this.queued(), ({ commandId }) => commandId))
      this.ports.store.dispatch(commandQueued(command));
    this.flush();
  }

  /** Called after the store has taken the message. */
  observe(message: ServerMessage): void {
    if (message.type === 'snapshot') {
      this.flush();
    } else if ((message.type === 'ack' || message.type === 'refused') && message.commandId) {
      this.answer(
        message.commandId,
        message.type === 'ack' ? undefined : new Failure(message.code),
      );
      this.flush();
    }
  }

  /** Called after the store has dropped what may not wait for the next connection. */
  disconnected(): void {
    const waiting = new Set(this.queued().map(({ commandId }) => commandId));
    for (const commandId of this.callers.keys()) {
      if (!waiting.has(commandId)) this.answer(commandId, new Failure('offline'));
    }
    this.sent.clear();
  }

  private queued(): QueuedCommand[] {
    return this.ports.store.getState().room.outbox;
  }

  private queue(command: RoomCommand): Promise<void> {
    if (!this.link.online && !waitsForConnection(command))
      return Promise.reject(new Failure('offline'));
    return new Promise((resolve, reject) => {
      const commandId = this.ports.newId();
      this.callers.set(commandId, (failure) => (failure ? reject(failure) : resolve()));
      this.ports.store.dispatch(commandQueued({ ...command, commandId }));
      this.flush();
    });
  }

  private answer(commandId: string, failure?: Failure): void {
    this.callers.get(commandId)?.(failure);
    this.callers.delete(commandId);
    this.sent.delete(commandId);
  }

  private flush(): void {
    if (!this.link.online) return;
    for (const command of this.queued().slice(0, LIMITS.commandsInFlight)) {
      if (this.sent.has(command.commandId)) continue;
      this.sent.add(command.commandId);
      this.link.send(command);
    }
  }
}
