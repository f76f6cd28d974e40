import { Transform } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

export interface LinkSpeed {
  /** Shared by all connections, in each direction. */
  bitsPerSecond?: number;
  /** There and back. */
  latencyMs?: number;
}

const PACKET_BYTES = 16 * 1024;
/** A sender may queue this far ahead, so that a late timer leaves no gap on the link. */
const QUEUE_MS = 10;

async function sleepUntil(time: number): Promise<void> {
  const left = time - performance.now();
  if (left > 0) await sleep(left);
}

/** One direction of a link whose bandwidth all its streams share. */
export class Lane {
  speed: LinkSpeed = {};
  private freeAt = 0;

  carry(): Transform {
    let delivered = Promise.resolve();
    const send = async (chunk: Buffer): Promise<void> => {
      for (let start = 0; start < chunk.length; start += PACKET_BYTES) {
        const packet = chunk.subarray(start, start + PACKET_BYTES);
        const { bitsPerSecond = Infinity, latencyMs = 0 } = this.speed;
        const duration = (packet.length * 8000) / bitsPerSecond;
        const sentAt = (this.freeAt = Math.max(this.freeAt, performance.now()) + duration);
        delivered = delivered
          .then(() => sleepUntil(sentAt + latencyMs / 2))
          .then(() => void stream.push(packet));
        await sleepUntil(sentAt - QUEUE_MS);
      }
    };
    const stream = new Transform({
      transform: (chunk: Buffer, _encoding, done) => void send(chunk).then(() => done()),
      flush: (done) => void delivered.then(() => done()),
    });
    return stream;
  }
}
