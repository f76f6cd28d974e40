import { createPacer } from '../device/pacing';
import { inspect } from '../platform/files/inspector';
import type { Catalog } from './catalog';
import { StaleFilesError, type Contents } from './contents';
import { findingsOf, sameStamp, type Findings, type LibraryFile } from './libraryFile';

interface Parts {
  catalog: Catalog;
  contents: Contents;
}

/** Reads the files that have no verdict yet, one at a time, while `wanted()` holds. */
export class Checker {
  private running: Promise<void> | null = null;
  private backlog: LibraryFile[] = [];

  constructor(
    private readonly parts: Parts,
    private readonly wanted: () => boolean,
  ) {}

  /** Rejects if the inspector cannot be loaded; the files then stay unchecked. */
  run(): Promise<void> {
    // Taken from the end, so that a new or small file need not wait for the others.
    this.backlog = this.parts.catalog
      .listed()
      .filter(({ verdict }) => verdict === 'unchecked')
      .sort((one, other) => one.addedAt - other.addedAt || other.bytes - one.bytes);
    this.running ??= this.checkBacklog().finally(() => (this.running = null));
    return this.running;
  }

  private async checkBacklog(): Promise<void> {
    const pace = createPacer();
    while (this.wanted()) {
      const next = this.backlog.pop();
      if (!next) return;
      const file = this.parts.catalog.get(next.id);
      if (file?.verdict === 'unchecked') await this.check(file);
      await pace();
    }
  }

  private async check(file: LibraryFile): Promise<void> {
    const { catalog, contents } = this.parts;
    // If this check brings the app down, the next launch does not begin it again.
    await catalog.leaveForNextLaunch({ ...file, verdict: 'unfinished' });
    let findings: Partial<Findings> = {};
    try {
      findings = findingsOf(file.name, await inspect(contents.sourceOf(file)));
    } catch (error) {
      if (!(error instanceof StaleFilesError)) throw error;
      // The next scan takes care of a file that has changed or gone.
      if (error.files[0]?.cause === 'unreadable') findings = { verdict: 'unreadable' };
    } finally {
      const current = catalog.get(file.id);
      if (current && sameStamp(current, file)) {
        await catalog.noteVerdict({ ...current, verdict: 'unchecked', ...findings });
      }
    }
  }
}
