import { Semaphore } from 'es-toolkit';
import type { FastifyRequest } from 'fastify';
import { Refused } from '../errors';
import type { Body } from '../meetings/chunking';
import { addressOf } from './api';

/** Each holds up to a chunk in memory, however long it stalls. The others wait unread. */
const READ_AT_ONCE_PER_ADDRESS = 16;
const STALL_MS = 30_000;

/** The bodies of uploads, which are read only once and as far as they are asked for. */
export class Bodies {
  private readonly byAddress = new Map<string, { turns: Semaphore; bodies: number }>();

  of(request: FastifyRequest): Body {
    const announced = request.headers['content-length'];
    return {
      announcedBytes: announced ? Number(announced) : undefined,
      pieces: this.read(request),
    };
  }

  private async *read(request: FastifyRequest): AsyncGenerator<Uint8Array> {
    const { raw, socket } = request;
    const address = addressOf(request);
    const reader = this.byAddress.get(address) ?? {
      turns: new Semaphore(READ_AT_ONCE_PER_ADDRESS),
      bodies: 0,
    };
    this.byAddress.set(address, reader);
    reader.bodies += 1;
    await reader.turns.acquire();
    try {
      socket.setTimeout(STALL_MS);
      // A refusal half-way has yet to be sent on this connection.
      yield* raw.iterator({ destroyOnReturn: false });
    } catch (cause) {
      throw new Refused('uploadMismatch', { cause });
    } finally {
      socket.setTimeout(0);
      raw.resume();
      reader.turns.release();
      reader.bodies -= 1;
      if (reader.bodies === 0) this.byAddress.delete(address);
    }
  }
}
