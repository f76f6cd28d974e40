import type { FileEntry, LibraryStorage, Stamp } from '../device/files/libraryPorts';
import { pathOf, sameStamp, type LibraryFile } from './libraryFile';
import type { Sighting } from './walk';

function differenceFrom(file: LibraryFile, stamp: Stamp | null): 'removed' | 'changed' | null {
  if (stamp === null) return 'removed';
  return sameStamp(file, stamp) ? null : 'changed';
}

/** The bytes behind the records, in the shared folder or among the imported copies. */
export class Contents {
  private entries = new Map<string, FileEntry>();

  constructor(private readonly storage: LibraryStorage) {}

  locate(sightings: Sighting<FileEntry>[]): void {
    this.entries = new Map(sightings.map((sighting) => [pathOf(sighting), sighting.entry]));
  }

  /** Exactly the version that the record describes, or what became of it. */
  async read(file: LibraryFile): Promise<Uint8Array | 'removed' | 'changed' | 'unreadable'> {
    try {
      if (file.origin === 'imported') return await this.storage.readContent(file.id);
      const entry = this.entries.get(pathOf(file));
      if (!entry) return 'removed';
      const before = differenceFrom(file, await entry.stamp());
      if (before) return before;
      const content = await entry.read().catch(() => null);
      // A write during the read would have mixed two versions, and a rename would have failed it.
      const after = differenceFrom(file, await entry.stamp());
      return after ?? (content?.length === file.bytes ? content : 'unreadable');
    } catch {
      return 'unreadable';
    }
  }

  async remove(file: LibraryFile): Promise<void> {
    if (file.origin === 'imported') return this.storage.removeContent(file.id);
    const entry = this.entries.get(pathOf(file));
    if (!entry) throw new Error('The file is out of reach.');
    if (await entry.stamp()) await entry.remove();
  }
}
