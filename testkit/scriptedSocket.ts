import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { ServerMessage, ServerMessageOf } from '@paperless/shared';
import type { WebSocket } from 'ws';
import { repositoryRoot } from './repository';

const PATIENCE_MS = 20_000;

/** By its path, because Jest's presets would resolve the name to its stub for browsers. */
const NodeSocket = createRequire(join(repositoryRoot, 'package.json'))(
  join(repositoryRoot, 'node_modules/ws/index.js'),
) as typeof WebSocket;

/** One socket to a meeting, which keeps what it is sent and answers heartbeats. */
export class ScriptedSocket {
  /** Every frame so far, in order. */
  readonly frames: ServerMessage[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  readonly opened: Promise<void>;
  readonly raw: WebSocket;
  answersHeartbeats = true;
  private readonly untaken: ServerMessage[] = [];
  private readonly watchers = new Set<() => void>();

  constructor(serverUrl: string, meetingId: string) {
    this.raw = new NodeSocket(`${serverUrl.replace(/^http/, 'ws')}/meetings/${meetingId}/socket`);
    this.opened = new Promise((resolve, reject) =>
      this.raw.on('open', resolve).on('error', reject),
    );
    this.closed = new Promise((resolve) => this.raw.on('close', resolve));
    this.raw.on('close', () => this.watchers.forEach((watcher) => watcher()));
    this.raw.on('message', (data: Buffer) => {
      const frame = JSON.parse(data.toString()) as ServerMessage;
      if (frame.type === 'heartbeat' && this.answersHeartbeats) this.send(frame);
      this.frames.push(frame);
      this.untaken.push(frame);
      this.watchers.forEach((watcher) => watcher());
    });
  }

  send(frame: object): void {
    this.raw.send(JSON.stringify(frame));
  }

  /** The earliest frame of this type that no call has taken yet, waiting for it if need be. */
  next<Type extends ServerMessage['type']>(
    type: Type,
    matches: (frame: ServerMessageOf<Type>) => boolean = () => true,
  ): Promise<ServerMessageOf<Type>> {
    const wanted = (frame: ServerMessage): boolean =>
      frame.type === type && matches(frame as ServerMessageOf<Type>);
    return this.take(type, wanted) as Promise<ServerMessageOf<Type>>;
  }

  take(what: string, wanted: (frame: ServerMessage) => boolean): Promise<ServerMessage> {
    return new Promise((resolve, reject) => {
      const settle = (frame: ServerMessage | undefined, why: string): void => {
        clearTimeout(timer);
        this.watchers.delete(look);
        if (frame) return resolve(frame);
        reject(new Error(`No ${what} ${why}. Last: ${JSON.stringify(this.frames.at(-1))}`));
      };
      const look = (): void => {
        const index = this.untaken.findIndex(wanted);
        if (index >= 0) settle(this.untaken.splice(index, 1)[0], '');
        else if (this.raw.readyState === NodeSocket.CLOSED) settle(undefined, 'before the close');
      };
      const timer = setTimeout(() => settle(undefined, 'in time'), PATIENCE_MS);
      this.watchers.add(look);
      look();
    });
  }
}
