import { throttle } from 'es-toolkit/function/throttle';
import type { LibraryStorage } from '../device/files/libraryPorts';
import { libraryFileSchema, type LibraryFile } from './libraryFile';
import type { Changes } from './reconcile';

/** Verdicts reach the list in batches, since each update costs a pass over all rows. */
const BATCH_MS = 250;

const collator = new Intl.Collator(undefined, { numeric: true });

/** Without the extension, so that "Plan.pdf" comes before "Plan 2.pdf". */
function stem(name: string): string {
  return name.replace(/\.[^.]*$/, '');
}

function inListOrder(one: LibraryFile, other: LibraryFile): number {
  return (
    (one.folder === other.folder ? 0 : collator.compare(one.folder, other.folder)) ||
    collator.compare(stem(one.name), stem(other.name)) ||
    one.addedAt - other.addedAt
  );
}

/** Every file's record: in memory, in storage, and published in the order of the list. */
export class Catalog {
  private files = new Map<string, LibraryFile>();
  private readonly publishSoon = throttle(() => this.publish(this.listed()), BATCH_MS);

  constructor(
    private readonly storage: LibraryStorage,
    private readonly publish: (files: LibraryFile[]) => void,
  ) {}

  /** Resolves to the number of records that a newer version wrote. They are left as they are. */
  async load(): Promise<number> {
    const records = await this.storage.loadRecords();
    const changed = records.flatMap((record) => libraryFileSchema.safeParse(record).data ?? []);
    this.show({ changed, removedIds: [...this.files.keys()] });
    return records.length - changed.length;
  }

  get(id: string): LibraryFile | undefined {
    return this.files.get(id);
  }

  listed(): LibraryFile[] {
    return [...this.files.values()].filter(({ discardAt }) => discardAt === null);
  }

  /** The unlisted copies whose time is up. */
  dueForDiscard(now: number): LibraryFile[] {
    return [...this.files.values()].filter(({ discardAt }) => (discardAt ?? Infinity) <= now);
  }

  /** For what the user did: shown only once it is stored. */
  async commit(changes: Changes): Promise<void> {
    await this.save(changes);
    this.show(changes);
  }

  /** For what a scan found: shown at once, and found again by the next launch if saving fails. */
  async note(changes: Changes): Promise<void> {
    this.show(changes);
    await this.save(changes).catch(() => undefined);
  }

  /** The same for one verdict among many. */
  async noteVerdict(file: LibraryFile): Promise<void> {
    this.files.set(file.id, file);
    this.publishSoon();
    await this.leaveForNextLaunch(file);
  }

  /** Stores a record that is not shown. */
  async leaveForNextLaunch(file: LibraryFile): Promise<void> {
    await this.storage.saveRecords([file]).catch(() => undefined);
  }

  private async save({ changed, removedIds }: Changes): Promise<void> {
    if (changed.length > 0) await this.storage.saveRecords(changed);
    if (removedIds.length > 0) await this.storage.removeRecords(removedIds);
  }

  private show({ changed, removedIds }: Changes): void {
    if (changed.length + removedIds.length === 0) return;
    for (const id of removedIds) this.files.delete(id);
    const reordered = changed.some(({ id, folder, name }) => {
      const before = this.files.get(id);
      return before?.name !== name || before.folder !== folder;
    });
    for (const file of changed) this.files.set(file.id, file);
    if (reordered) {
      const sorted = [...this.files.values()].sort(inListOrder);
      this.files = new Map(sorted.map((file) => [file.id, file]));
    }
    this.publishSoon.cancel();
    this.publish(this.listed());
  }
}
