import { piecesOf, type ByteSource } from '../device/files/byteSource';
import type { LibraryStorage, OfferedFile } from '../device/files/libraryPorts';
import { InspectorMissingError } from '../device/inspection/inspection';
import { createPacer } from '../device/pacing';
import { inspect } from '../platform/files/inspector';
import type { Catalog } from './catalog';
import type { Contents } from './contents';
import {
  findingsOf,
  firstLook,
  pathOf,
  RECORD_FORMAT,
  type Findings,
  type LibraryFile,
} from './libraryFile';
import { isSystemFile } from './names';

export type ImportOutcome =
  'added' | 'replaced' | 'alreadyThere' | 'declined' | 'unsupported' | 'unreadable' | 'notSaved';

export interface ImportResult {
  name: string;
  outcome: ImportOutcome;
  /** The row that now stands for it. */
  file?: LibraryFile;
}

export type NamesakeChoice = 'replace' | 'keepBoth' | 'cancel';

export interface ImportListener {
  /** In files, with a fraction for the one that is being copied. */
  onProgress(done: number): void;
  chooseFor(namesake: LibraryFile): Promise<NamesakeChoice>;
}

interface Parts {
  catalog: Catalog;
  contents: Contents;
  storage: LibraryStorage;
  newId: () => string;
}

/** No copy takes this long, so one that is older was cut off by the app's end. */
const LONGEST_COPY_MS = 10 * 60_000;

class UnreadableError extends Error {}

async function openOffered(offered: OfferedFile): Promise<ByteSource> {
  // Android opens a picked file by copying it, for which there may be no room.
  const fail = (error: unknown): never => {
    throw String(error).includes('ENOSPC') ? error : new UnreadableError();
  };
  const source = await offered.open().catch(fail);
  return { ...source, read: (offset, length) => source.read(offset, length).catch(fail) };
}

async function sameBytes(one: ByteSource, other: ByteSource): Promise<boolean> {
  const pace = createPacer();
  let offset = 0;
  for await (const piece of piecesOf(one)) {
    const theirs = await other.read(offset, piece.length).catch(() => null);
    if (!theirs || piece.some((byte, index) => byte !== theirs[index])) return false;
    offset += piece.length;
    await pace();
  }
  return true;
}

/** One batch of picked or dropped files. */
export class Import {
  private readonly results: ImportResult[] = [];
  private readonly pace = createPacer();
  private readonly byName = new Map<string, LibraryFile[]>();
  /** Files that were picked together are all meant, so only an earlier one is asked about. */
  private readonly listedBefore: Set<string>;

  constructor(
    private readonly parts: Parts,
    private readonly listener: ImportListener,
  ) {
    const listed = parts.catalog.listed();
    this.listedBefore = new Set(listed.map(({ id }) => id));
    for (const file of listed) this.namesakesOf(file).push(file);
  }

  async run(files: OfferedFile[]): Promise<ImportResult[]> {
    for (const offered of files.filter(({ name }) => !isSystemFile(name))) {
      this.listener.onProgress(this.results.length);
      const result = await this.take(offered).catch((error: unknown) => ({
        outcome: error instanceof UnreadableError ? ('unreadable' as const) : ('notSaved' as const),
      }));
      this.results.push({ name: offered.name, ...result });
      await this.pace();
      offered.release?.();
    }
    for (const offered of files) if (isSystemFile(offered.name)) offered.release?.();
    return this.results;
  }

  private namesakesOf({ name }: { name: string }): LibraryFile[] {
    const namesakes = this.byName.get(name.normalize()) ?? [];
    this.byName.set(name.normalize(), namesakes);
    return namesakes;
  }

  private async take(offered: OfferedFile): Promise<Omit<ImportResult, 'name'>> {
    const named = firstLook(offered.name, offered.bytes);
    const source = named.verdict === 'unchecked' ? await openOffered(offered) : null;
    const twin = await this.findTwin(offered, source);
    if (twin) return { outcome: 'alreadyThere', file: twin };
    const findings = source ? await this.judge(offered.name, source, named) : named;
    if (findings.kind === null) return { outcome: 'unsupported' };

    const namesake = this.findNamesake(offered);
    const choice = namesake ? await this.chooseFor(namesake, offered) : 'keepBoth';
    if (choice === 'cancel') return { outcome: 'declined' };
    const replaced = choice === 'replace' ? namesake : undefined;
    const file = await this.store(this.recordOf(offered, source, findings), source, replaced);
    const others = this.namesakesOf(file).filter(({ id }) => id !== file.id);
    this.byName.set(file.name.normalize(), [...others, file]);
    this.listedBefore.delete(file.id);
    return { outcome: replaced ? 'replaced' : 'added', file };
  }

  /** Without the inspector the file is kept all the same, and checked later. */
  private async judge(name: string, source: ByteSource, named: Findings): Promise<Findings> {
    try {
      return findingsOf(name, await inspect(source));
    } catch (error) {
      if (error instanceof InspectorMissingError) return named;
      throw error;
    }
  }

  /** The same name and the same bytes. A file past every limit is never read, so its size must do. */
  private async findTwin(
    offered: OfferedFile,
    source: ByteSource | null,
  ): Promise<LibraryFile | undefined> {
    for (const file of this.namesakesOf(offered)) {
      if (file.bytes !== (source ?? offered).bytes || file.kind === null) continue;
      if (!source || (await sameBytes(source, this.parts.contents.sourceOf(file)))) return file;
    }
  }

  /** Of several, the latest. */
  private findNamesake(offered: OfferedFile): LibraryFile | undefined {
    const path = pathOf(offered).normalize();
    return this.namesakesOf(offered)
      .filter((file) => this.listedBefore.has(file.id) && pathOf(file).normalize() === path)
      .sort((one, other) => other.modifiedAt - one.modifiedAt)[0];
  }

  /** A row whose bytes were never kept has nothing to lose. */
  private async chooseFor(namesake: LibraryFile, offered: OfferedFile): Promise<NamesakeChoice> {
    const isBare = namesake.origin === 'imported' && namesake.copyId === null;
    return isBare && namesake.bytes === offered.bytes
      ? 'replace'
      : this.listener.chooseFor(namesake);
  }

  private recordOf(
    offered: OfferedFile,
    source: ByteSource | null,
    findings: Findings,
  ): LibraryFile {
    const [id, now] = [this.parts.newId(), Date.now()];
    return {
      format: RECORD_FORMAT,
      id,
      origin: 'imported',
      copyId: source && id,
      folder: offered.folder,
      name: offered.name,
      bytes: (source ?? offered).bytes,
      modifiedAt: now,
      addedAt: now,
      copyingUntil: null,
      discardAt: null,
      ...findings,
    };
  }

  private async *counted(source: ByteSource): AsyncGenerator<Uint8Array> {
    let copied = 0;
    for await (const piece of piecesOf(source)) {
      yield piece;
      this.listener.onProgress(this.results.length + (copied += piece.length) / source.bytes);
      await this.pace();
    }
  }

  /** No bytes are stored without a record, so that a copy which is cut off is discarded later. */
  private async store(
    file: LibraryFile,
    source: ByteSource | null,
    replaced?: LibraryFile,
  ): Promise<LibraryFile> {
    const { catalog, contents, storage } = this.parts;
    const commit = (...changed: LibraryFile[]): Promise<void> =>
      catalog.commit({ changed, removedIds: [] });
    try {
      await commit({ ...file, discardAt: Date.now() + LONGEST_COPY_MS });
      if (source) await storage.writeCopy(file.id, this.counted(source));
      if (!replaced) return await commit(file).then(() => file);
      if (replaced.origin === 'shared') await contents.remove(replaced);
      // The two change places, so that whatever has chosen the old file now has the new one.
      const successor = { ...file, id: replaced.id, addedAt: replaced.addedAt };
      await commit(successor, { ...replaced, origin: 'imported', id: file.id, discardAt: 0 });
      return successor;
    } catch (error) {
      await catalog.note({ changed: [{ ...file, discardAt: 0 }], removedIds: [] });
      throw error;
    }
  }
}
