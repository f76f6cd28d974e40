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
import { importFiles, type ImportReport } from './importer';
import type { LibraryFile } from './libraryFile';
import { initialListing, type Listing } from './listing';
import { createQueue } from './pacing';
import { reconcile } from './reconcile';
import { takePreview, takeSnapshots, type Snapshot } from './snapshot';
import { noGaps, walk, type Walk } from './walk';

export interface LibraryParts {
  folder: SharedFolder;
  storage: LibraryStorage;
  newId: () => string;
  /** Called only with what has changed. */
  publish: (change: Partial<Listing>) => void;
}

const SCAN_PAUSE_MS = 700;

/** The host's files: those in the shared folder, and those that were imported. */
export class Library {
  private readonly catalog: Catalog;
  private readonly contents: Contents;
  private readonly checker: Checker;
  /** A scan that overlapped a deletion would bring the file back. */
  private readonly inTurn = createQueue();
  private readonly importInTurn = createQueue();
  private status: Omit<Listing, 'files'> = initialListing;
  private loaded = false;
  private readonly watchers = new Set<object>();

  constructor(private readonly parts: LibraryParts) {
    this.catalog = new Catalog(parts.storage, (files) => parts.publish({ files }));
    this.contents = new Contents(parts.storage);
    this.checker = new Checker(this.catalog, this.contents, () => this.watchers.size > 0);
  }

  get folderOffer(): SharedFolder['offer'] {
    return this.parts.folder.offer;
  }

  /**
   * Keeps the list current until the result is called. It polls, because Android cannot watch a
   * granted folder and iOS reports nothing of subfolders or of a growing file.
   */
  watch(): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const poll = async (look: () => Promise<void>): Promise<void> => {
      const start = performance.now();
      await look();
      // A large folder never keeps the device busy more than half of the time.
      const pause = Math.max(SCAN_PAUSE_MS, performance.now() - start);
      if (this.watchers.has(poll)) timer = setTimeout(() => void poll(() => this.scan()), pause);
    };
    this.watchers.add(poll);
    void poll(() => this.refresh());
    return () => {
      this.watchers.delete(poll);
      clearTimeout(timer);
    };
  }

  /** Scans, and gives the files that could not be read or checked another try. */
  async refresh(): Promise<void> {
    const changed = this.catalog
      .all()
      .filter(({ verdict }) => verdict === 'unreadable')
      .map((file): LibraryFile => ({ ...file, verdict: 'unchecked' }));
    await this.catalog.note({ changed, removedIds: [] });
    this.report({ parserMissing: false });
    await this.scan();
  }

  /** Resolves once the list matches the folder. Files are checked after that. */
  async scan(): Promise<void> {
    await this.inTurn(async () => {
      if (!(await this.load())) return;
      const seen = await this.walkFolder();
      this.contents.locate(seen?.sightings ?? []);
      if (seen) {
        const known = this.catalog.all().filter(({ origin }) => origin === 'shared');
        await this.catalog.note(reconcile(known, seen, Date.now(), this.parts.newId));
      }
      this.report({ phase: 'ready', gaps: seen?.gaps ?? noGaps() });
    });
    if (!this.status.parserMissing) {
      this.checker.run().catch(() => this.report({ parserMissing: true }));
    }
  }

  async chooseFolder(): ReturnType<SharedFolder['choose']> {
    const outcome = await this.parts.folder.choose();
    if (outcome === 'chosen') await this.refresh();
    return outcome;
  }

  import(files: OfferedFile[], onProgress: (done: number) => void): Promise<ImportReport> {
    const { catalog, contents } = this;
    return this.importInTurn(async () => {
      // Only a current list can tell what is already there.
      await this.scan();
      return importFiles({ ...this.parts, catalog, contents }, files, onProgress);
    });
  }

  /** Deletes the imported copy, or the user's own file from the shared folder. */
  remove(file: LibraryFile): Promise<void> {
    return this.inTurn(async () => {
      await this.contents.remove(file);
      await this.catalog.commit({ changed: [], removedIds: [file.id] });
    });
  }

  snapshots(files: LibraryFile[]): Promise<Snapshot[]> {
    return takeSnapshots(this.contents, files);
  }

  preview(file: LibraryFile): ReturnType<typeof takePreview> {
    return takePreview(this.contents, file);
  }

  copyForPreview({ content, kind }: Snapshot): PreviewCopy {
    return this.parts.storage.copyForPreview(content, kind);
  }

  private async load(): Promise<boolean> {
    try {
      if (!this.loaded) this.report({ newerRecords: await this.catalog.load() });
      this.loaded = true;
    } catch {
      this.report({ phase: 'failed' });
    }
    return this.loaded;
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
