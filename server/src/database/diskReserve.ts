import { statfsSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Erasing overwrites a meeting through the log, which takes as much room again: half of this. */
const RESERVE_BYTES = 16 * 2 ** 20;

/** A file that holds disk space back, so that meetings can still end once the disk is full. */
export class DiskReserve {
  private readonly path: string;

  constructor(private readonly folder: string) {
    this.path = join(folder, 'reserve');
  }

  /** Takes the reserve if it is not held, and says whether `bytes` more fit beside it. */
  holdBeside(bytes: number): boolean {
    const missing = RESERVE_BYTES - this.heldBytes();
    const { bavail, bsize } = statfsSync(this.folder);
    if (bavail * bsize < bytes + missing) return false;
    if (missing > 0) writeFileSync(this.path, Buffer.alloc(RESERVE_BYTES));
    return true;
  }

  /** Half keeps running meetings going. The rest is for erasing alone. */
  release(share: 'half' | 'all'): void {
    const kept = share === 'half' ? RESERVE_BYTES / 2 : 0;
    if (this.heldBytes() > kept) truncateSync(this.path, kept);
  }

  private heldBytes(): number {
    return statSync(this.path, { throwIfNoEntry: false })?.size ?? 0;
  }
}
