import { rmSync, statfsSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Erasing overwrites a meeting's pages through the log, which takes room for about a meeting. */
const RESERVE_BYTES = 8 * 2 ** 20;

/** A file that holds disk space back, so that meetings can still end once the disk is full. */
export class DiskReserve {
  private readonly path: string;

  constructor(private readonly folder: string) {
    this.path = join(folder, 'reserve');
  }

  /** Takes the reserve if it is not held, and says whether `bytes` more fit beside it. */
  holdBeside(bytes: number): boolean {
    const held = statSync(this.path, { throwIfNoEntry: false })?.size === RESERVE_BYTES;
    const { bavail, bsize } = statfsSync(this.folder);
    if (bavail * bsize < bytes + (held ? 0 : RESERVE_BYTES)) return false;
    if (!held) writeFileSync(this.path, Buffer.alloc(RESERVE_BYTES));
    return true;
  }

  release(): void {
    rmSync(this.path, { force: true });
  }
}
