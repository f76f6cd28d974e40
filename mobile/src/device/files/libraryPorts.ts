import type { MaterialKind } from '@paperless/shared';
import type { ByteSource } from './byteSource';

/** What tells one version of a file from the next without reading it. */
export interface Stamp {
  bytes: number;
  modifiedAt: number;
}

export interface ReadableEntry {
  name: string;
  /** Null once the file is gone. */
  stamp(): Promise<Stamp | null>;
  read: ByteSource['read'];
}

export interface FileEntry extends ReadableEntry {
  remove(): Promise<void>;
}

export interface FolderEntry<File extends ReadableEntry = FileEntry> {
  name: string;
  /** Not a real folder, but the files and folders that the user dropped. */
  isHandPicked?: boolean;
  /** Above 1 only where asking for a stamp does not hold the thread. */
  stampsAtOnce?: number;
  list(): Promise<(File | FolderEntry<File>)[]>;
}

/** `unchosen`: none was granted yet. `lost`: the grant or the folder is gone. */
export type FolderAccess = FolderEntry | 'unchosen' | 'lost';

/** The folder that the user fills from a computer. */
export interface SharedFolder {
  /** `builtIn` needs no choosing; `none` is a browser that cannot offer a folder. */
  offer: 'builtIn' | 'choosable' | 'none';
  open(): Promise<FolderAccess>;
  /** `unsuitable`: a cloud or virtual folder, which a computer cannot reach by cable. */
  choose(): Promise<'chosen' | 'cancelled' | 'unsuitable'>;
  /** Gives up the chosen folder, and leaves its files as they are. */
  forget(): Promise<void>;
}

/** A file that was picked or dropped. */
export interface OfferedFile {
  name: string;
  /** Its place inside a dropped folder, or ''. */
  folder: string;
  bytes: number;
  open(): Promise<ByteSource>;
  /** Frees what the picker made for it. */
  release?(): void;
}

export interface DropListener {
  onHover(hovering: boolean): void;
  /** All that was dropped, as the contents of one nameless folder. */
  onDrop(dropped: FolderEntry<ReadableEntry>): void;
}

export interface PreviewCopy {
  uri: string;
  release: () => void;
}

/** The app's private place for the Library's records and for copies of imported files. */
export interface LibraryStorage {
  loadRecords(): Promise<unknown[]>;
  saveRecords(records: { id: string }[]): Promise<void>;
  removeRecords(ids: string[]): Promise<void>;
  /** Calls back whenever another tab has changed the records. */
  onChangeElsewhere(listener: () => void): void;
  /** In pieces of PIECE_BYTES. */
  writeCopy(id: string, pieces: AsyncIterable<Uint8Array>): Promise<void>;
  readCopy(id: string, offset: number, length: number): Promise<Uint8Array>;
  removeCopy(id: string): Promise<void>;
  copyForPreview(pieces: AsyncIterable<Uint8Array>, kind: MaterialKind): Promise<PreviewCopy>;
  /** Removes the previews and picked files that were open when the app was killed. */
  clearScratch(): Promise<void>;
}

export const PICKER_TYPES = ['application/pdf', 'video/mp4'];
