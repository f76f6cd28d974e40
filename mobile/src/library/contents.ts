import type { ByteSource } from '../device/files/byteSource';
import type { FileEntry, LibraryStorage } from '../device/files/libraryPorts';
import type { Catalog } from './catalog';
import { pathOf, sameStamp, type LibraryFile } from './libraryFile';
import type { Sighting } from './walk';

export interface StaleFile {
  name: string;
  cause: 'removed' | 'changed' | 'unreadable';
}

export class StaleFilesError extends Error {
  constructor(readonly files: StaleFile[]) {
    super('Files are no longer as they were listed.');
  }
}

/** The bytes behind the records, in the shared folder or among the imported copies. */
export class Contents {
  private entries = new Map<string, FileEntry>();

  constructor(
    private readonly storage: LibraryStorage,
    private readonly catalog: Catalog,
  ) {}

  locate(sightings: Sighting<FileEntry>[]): void {
    this.entries = new Map(sightings.map((sighting) => [pathOf(sighting), sighting.entry]));
  }

  /** What became of the version that the record describes, or null if it is still there. */
  async changeIn(file: LibraryFile): Promise<StaleFile['cause'] | null> {
    try {
      const stamp = await (file.origin === 'imported'
        ? this.catalog.get(file.id)
        : this.entries.get(pathOf(file))?.stamp());
      if (!stamp) return 'removed';
      return sameStamp(file, stamp) ? null : 'changed';
    } catch {
      return 'unreadable';
    }
  }

  /** Exactly the version that the record describes. A read rejects with a StaleFilesError otherwise. */
  sourceOf(file: LibraryFile): ByteSource {
    const read = async (offset: number, wanted: number): Promise<Uint8Array> => {
      const length = Math.min(wanted, file.bytes - offset);
      const piece = await this.read(file, offset, length).catch(() => undefined);
      // Afterwards, since a write during the read would have mixed two versions.
      const cause = await this.changeIn(file);
      if (cause === null && piece?.length === length) return piece;
      throw new StaleFilesError([{ name: file.name, cause: cause ?? 'unreadable' }]);
    };
    return { bytes: file.bytes, read };
  }

  async remove(file: LibraryFile): Promise<void> {
    if (file.copyId !== null) return this.storage.removeCopy(file.copyId);
    if (file.origin === 'imported') return;
    const entry = this.entries.get(pathOf(file));
    if (!entry) throw new Error('The file is out of reach.');
    if (await entry.stamp()) await entry.remove();
  }

  private async read(
    file: LibraryFile,
    offset: number,
    length: number,
  ): Promise<Uint8Array | undefined> {
    if (file.copyId !== null) return this.storage.readCopy(file.copyId, offset, length);
    return this.entries.get(pathOf(file))?.read(offset, length);
  }
}
