import type { Catalog } from './catalog';
import type { Contents } from './contents';
import { findingsOf, inspect } from './inspect';
import { sameStamp, type Findings, type LibraryFile } from './libraryFile';
import { createPacer } from './pacing';

/** Results reach the list in batches, since each one costs a pass over all rows. */
const BATCH_MS = 250;
/** After this long the backlog is looked at afresh, so that a new arrival need not wait for it. */
const ROUND_MS = 1_000;

type Result = [LibraryFile, Partial<Findings>];

/** Reads the files that have no verdict yet, one at a time, while `wanted()` holds. */
export class Checker {
  private running: Promise<void> | null = null;

  constructor(
    private readonly catalog: Catalog,
    private readonly contents: Contents,
    private readonly wanted: () => boolean,
  ) {}

  /** Rejects if a parser cannot be loaded; the files then stay unchecked. */
  run(): Promise<void> {
    this.running ??= this.checkBacklog().finally(() => (this.running = null));
    return this.running;
  }

  private async checkBacklog(): Promise<void> {
    const tried = new WeakSet<LibraryFile>();
    while (this.wanted()) {
      const backlog = this.catalog
        .all()
        .filter((file) => file.verdict === 'unchecked' && !tried.has(file))
        .sort((one, other) => other.addedAt - one.addedAt);
      if (backlog.length === 0) return;
      await this.checkRound(backlog, tried);
    }
  }

  private async checkRound(backlog: LibraryFile[], tried: WeakSet<LibraryFile>): Promise<void> {
    const pace = createPacer();
    const results: Result[] = [];
    const roundStart = performance.now();
    let batchStart = roundStart;
    try {
      for (const file of backlog) {
        tried.add(file);
        results.push(...(await this.check(file)));
        await pace();
        if (performance.now() - batchStart < BATCH_MS) continue;
        if (performance.now() - roundStart > ROUND_MS || !this.wanted()) return;
        await this.record(results.splice(0));
        batchStart = performance.now();
      }
    } finally {
      await this.record(results);
    }
  }

  private async check(file: LibraryFile): Promise<Result[]> {
    const content = await this.contents.read(file);
    if (content === 'unreadable') return [[file, { verdict: 'unreadable' }]];
    // The next scan takes care of a file that has changed or gone.
    if (typeof content === 'string') return [];
    return [[file, findingsOf(await inspect(file.name, content))]];
  }

  private record(results: Result[]): Promise<void> {
    const changed = results.flatMap(([checked, findings]) => {
      const current = this.catalog.get(checked.id);
      return current && sameStamp(current, checked) ? { ...current, ...findings } : [];
    });
    return this.catalog.note({ changed, removedIds: [] });
  }
}
