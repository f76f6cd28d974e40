import { Mutex } from 'es-toolkit/promise/mutex';
import { piecesOf } from '../device/files/byteSource';
import type {
  FileEntry,
  FolderAccess,
  LibraryStorage,
  OfferedFile,
  PreviewCopy,
  SharedFolder,
} from '../device/files/libraryPorts';
import { Catalog } from './catalog';
import { Checker } from './checker';
import { Contents } from './contents';
import { Import, type ImportListener, type ImportResult } from './importer';
import { pathOf, type LibraryFile, type Verdict } from './libraryFile';
import { initialListing, type Listing } from './listing';
import { demandUnchanged, outgoingFile, type OutgoingFile } from './outgoing';
import { reconcile } from './reconcile';
import { noGaps, walk, type Walk } from './walk';

export interface LibraryParts {
  folder: SharedFolder;
  storage: LibraryStorage;
  newId: () => string;
  /** Called only with what has changed. */
  publish: (change: Partial<Listing>) => void;
}

const SCAN_PAUSE_MS = 700;
/** A little longer than a toast offers Undo. */
const UNDO_MS = 15_000;

async function inTurn<Result>(mutex: Mutex, task: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  return task().finally(() => mutex.release());
}

/** The host's files: those in the shared folder, and those that were imported. */
export class Library {
  private readonly catalog: Catalog;
  private readonly contents: Contents;
  private readonly checker: Checker;
  /** A scan that overlapped a deletion would bring the file back. */
  private readonly changing = new Mutex();
  private readonly importing = new Mutex();
  private status: Omit<Listing, 'files'> = initialListing;
  private isLoaded = false;
  private readonly watchers = new Set<object>();
  /** By path. Office programs save by deleting and creating, and it is the same file to its user. */
  private readonly departedIds = new Map<string, string>();

  constructor(private readonly parts: LibraryParts) {
    const catalog = (this.catalog = new Catalog(parts.storage, (files) =>
      parts.publish({ files }),
    ));
    const contents = (this.contents = new Contents(parts.storage, catalog));
    this.checker = new Checker({ catalog, contents }, () => this.watchers.size > 0);
    parts.storage.clearScratch().catch(() => undefined);
    parts.storage.onChangeElsewhere(() => (this.isLoaded = false));
  }

  get folderOffer(): SharedFolder['offer'] {
    return this.parts.folder.offer;
  }

  /**
   * Keeps the list current until the result is called. It polls, because Android cannot watch a
   * granted folder and iOS reports nothing of subfolders or of a growing file.
   */
  watch(leastPauseMs = SCAN_PAUSE_MS): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const poll = async (look: () => Promise<void>): Promise<void> => {
      const start = performance.now();
      await look();
      // A large folder keeps the device busy half of the time at most, and less at a slower pace.
      const pause = leastPauseMs * Math.max(1, (performance.now() - start) / SCAN_PAUSE_MS);
      if (this.watchers.has(poll)) timer = setTimeout(() => void poll(() => this.scan()), pause);
    };
    this.watchers.add(poll);
    void poll(() => this.checkAgain(['unreadable']));
    return () => {
      this.watchers.delete(poll);
      clearTimeout(timer);
    };
  }

  /** For the user's own asking, since a check that never finished may have brought the app down. */
  refresh(): Promise<void> {
    return this.checkAgain(['unreadable', 'unfinished']);
  }

  /** Resolves once the list matches the folder. Files are checked after that. */
  async scan(): Promise<void> {
    await inTurn(this.changing, async () => {
      if (!(await this.load())) return;
      await this.discardDue();
      const seen = await this.walkFolder();
      this.contents.locate(seen?.sightings ?? []);
      if (seen) await this.matchFolder(seen);
      this.report({ phase: 'ready', gaps: seen?.gaps ?? noGaps() });
    });
    if (!this.status.inspectorMissing) {
      this.checker.run().catch(() => this.report({ inspectorMissing: true }));
    }
  }

  async chooseFolder(): ReturnType<SharedFolder['choose']> {
    const outcome = await this.parts.folder.choose();
    if (outcome === 'chosen') await this.refresh();
    return outcome;
  }

  /** Stops following the shared folder and drops its rows. Its files stay where they are. */
  async forgetFolder(): Promise<void> {
    await inTurn(this.changing, async () => {
      await this.parts.folder.forget();
      await this.catalog.commit({ changed: [], removedIds: this.shared().map(({ id }) => id) });
    });
    await this.scan();
  }

  import(files: OfferedFile[], listener: ImportListener): Promise<ImportResult[]> {
    const { catalog, contents } = this;
    return inTurn(this.importing, async () => {
      // Only a current list can tell what is already there.
      await this.scan();
      const results = await new Import({ ...this.parts, catalog, contents }, listener).run(files);
      await this.scan();
      return results;
    });
  }

  /** Deletes imported copies, or the user's own files from the shared folder, at once and for good. */
  erase(files: LibraryFile[]): Promise<void> {
    return inTurn(this.changing, async () => {
      for (const file of files) await this.discard(file);
    });
  }

  /** Deletes an imported copy, whose bytes stay for a moment so that it can be restored. */
  remove(file: LibraryFile): Promise<void> {
    return inTurn(this.changing, async () => {
      await this.setDiscardAt(file.id, Date.now() + UNDO_MS);
      setTimeout(() => void inTurn(this.changing, () => this.discardDue()), UNDO_MS);
    });
  }

  /** Rejects if the copy is gone by now. */
  restore(file: LibraryFile): Promise<void> {
    return inTurn(this.changing, () => this.setDiscardAt(file.id, null));
  }

  /** The files as they are now. One that is gone stays as it was given. */
  async current(files: LibraryFile[]): Promise<LibraryFile[]> {
    await this.scan();
    return files.map((file) => this.catalog.get(file.id) ?? file);
  }

  /** Rejects with a StaleFilesError unless each file is still the version that is given. */
  async demandUnchanged(files: LibraryFile[]): Promise<void> {
    await this.scan();
    await demandUnchanged(this.contents, files);
  }

  async outgoing(files: LibraryFile[]): Promise<OutgoingFile[]> {
    await this.demandUnchanged(files);
    const outgoing: OutgoingFile[] = [];
    for (const file of files) {
      outgoing.push(await outgoingFile(this.contents, file));
    }
    return outgoing;
  }

  /** A copy, so that a change in the folder cannot disturb the viewer. */
  async preview(file: LibraryFile): Promise<Omit<OutgoingFile, 'source'> & PreviewCopy> {
    const { source, ...document } = await outgoingFile(this.contents, file);
    return {
      ...document,
      ...(await this.parts.storage.copyForPreview(piecesOf(source), document.kind)),
    };
  }

  private shared(): LibraryFile[] {
    return this.catalog.listed().filter(({ origin }) => origin === 'shared');
  }

  private async checkAgain(verdicts: Verdict[]): Promise<void> {
    const changed = this.catalog
      .listed()
      .filter(({ verdict }) => verdicts.includes(verdict))
      .map((file): LibraryFile => ({ ...file, verdict: 'unchecked' }));
    await this.catalog.note({ changed, removedIds: [] });
    this.report({ inspectorMissing: false });
    await this.scan();
  }

  private async setDiscardAt(id: string, discardAt: number | null): Promise<void> {
    const file = this.catalog.get(id);
    if (!file) throw new Error('The file is gone.');
    await this.catalog.commit({ changed: [{ ...file, discardAt }], removedIds: [] });
  }

  private async discard(file: LibraryFile): Promise<void> {
    await this.contents.remove(file);
    await this.catalog.commit({ changed: [], removedIds: [file.id] });
  }

  /** What cannot be discarded now is tried again by the next scan. */
  private async discardDue(): Promise<void> {
    for (const file of this.catalog.dueForDiscard(Date.now())) {
      await this.discard(file).catch(() => undefined);
    }
  }

  private async load(): Promise<boolean> {
    if (this.isLoaded) return true;
    try {
      this.isLoaded = true;
      this.report({ newerRecords: await this.catalog.load() });
      return true;
    } catch {
      this.report({ phase: 'failed' });
      return (this.isLoaded = false);
    }
  }

  private async matchFolder(seen: Walk<FileEntry>): Promise<void> {
    const idFor = (path: string): string => {
      const id = this.departedIds.get(path);
      this.departedIds.delete(path);
      return id !== undefined && !this.catalog.get(id) ? id : this.parts.newId();
    };
    const changes = reconcile(this.shared(), seen, Date.now(), idFor);
    for (const id of changes.removedIds) {
      const file = this.catalog.get(id);
      if (file) this.departedIds.set(pathOf(file), id);
    }
    await this.catalog.note(changes);
  }

  /** Null without a folder to look into, in which case nothing is known to be gone. */
  private async walkFolder(): Promise<Walk<FileEntry> | null> {
    const open = (): Promise<FolderAccess> => this.parts.folder.open().catch(() => 'lost' as const);
    const root = await open();
    const seen = typeof root === 'string' ? null : await walk(root).catch(() => null);
    // A grant that was lost during the walk would have looked like an empty folder.
    const after = seen && (await open());
    const reached = after !== null && typeof after !== 'string';
    if (reached) this.report({ folder: 'open', folderName: after.name });
    else this.report({ folder: root === 'unchosen' ? root : 'lost' });
    return reached ? seen : null;
  }

  private report(change: Partial<Omit<Listing, 'files'>>): void {
    const status = { ...this.status, ...change };
    if (JSON.stringify(status) === JSON.stringify(this.status)) return;
    this.status = status;
    this.parts.publish(change);
  }
}
