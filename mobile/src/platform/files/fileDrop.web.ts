import { sourceOfBlob } from '../../device/files/byteSource';
import type { DropListener, FolderEntry, ReadableEntry } from '../../device/files/libraryPorts';

type Dropped = ReadableEntry | FolderEntry<ReadableEntry>;

function fileEntry(name: string, open: () => Promise<File>): ReadableEntry {
  return {
    name,
    stamp: async () => {
      const { size, lastModified } = await open();
      return { bytes: size, modifiedAt: lastModified };
    },
    read: async (offset, length) => sourceOfBlob(await open()).read(offset, length),
  };
}

/** A reader hands its entries over a hundred at a time. */
async function readAll(reader: FileSystemDirectoryReader): Promise<Dropped[]> {
  const entries: Dropped[] = [];
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((done, fail) =>
      reader.readEntries(done, fail),
    );
    if (batch.length === 0) return entries;
    entries.push(...batch.map(fromEntry));
  }
}

function fromEntry(entry: FileSystemEntry): Dropped {
  const { name } = entry;
  return entry.isDirectory
    ? { name, list: () => readAll((entry as FileSystemDirectoryEntry).createReader()) }
    : fileEntry(
        name,
        () => new Promise((done, fail) => (entry as FileSystemFileEntry).file(done, fail)),
      );
}

function fromItem(item: DataTransferItem): Dropped[] {
  const entry = item.webkitGetAsEntry();
  if (entry?.isDirectory) return [fromEntry(entry)];
  const file = item.getAsFile();
  return file ? [fileEntry(file.name, async () => file)] : [];
}

export function listenForDrops(listener: DropListener): () => void {
  const listening = new AbortController();
  const onFiles = (
    type: 'dragover' | 'dragleave' | 'drop',
    handle: (transfer: DataTransfer) => void,
  ): void => {
    const filter = (event: DragEvent): void => {
      if (!event.dataTransfer?.types.includes('Files')) return;
      // Otherwise the browser leaves the app to show the file.
      event.preventDefault();
      listener.onHover(type === 'dragover' || event.relatedTarget !== null);
      handle(event.dataTransfer);
    };
    window.addEventListener(type, filter, { signal: listening.signal });
  };
  onFiles('dragover', (transfer) => (transfer.dropEffect = 'copy'));
  onFiles('dragleave', () => undefined);
  onFiles('drop', ({ items }) => {
    // The items are emptied as soon as this event is over.
    const dropped = Array.from(items).flatMap(fromItem);
    listener.onDrop({ name: '', isHandPicked: true, list: async () => dropped });
  });
  return () => listening.abort();
}
