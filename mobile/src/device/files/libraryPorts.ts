import type { MaterialKind } from '@paperless/shared';

/** What tells one version of a file from the next without reading it. */
export interface Stamp {
  bytes: number;
  modifiedAt: number;
}

export interface ReadableEntry {
  name: string;
  /** Null once the file is gone. */
  stamp(): Promise<Stamp | null>;
  read(): Promise<Uint8Array>;
}

export interface FileEntry extends ReadableEntry {
  remove(): Promise<void>;
}

export interface FolderEntry<File extends ReadableEntry = FileEntry> {
  name: string;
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
}

/** A file that was picked or dropped. */
export interface OfferedFile {
  name: string;
  /** Its place inside a dropped folder, or ''. */
  folder: string;
  bytes: number;
  read(): Promise<Uint8Array>;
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
  release(): void;
}

/** The app's private place for the Library's records and for copies of imported files. */
export interface LibraryStorage {
  loadRecords(): Promise<unknown[]>;
  saveRecords(records: { id: string }[]): Promise<void>;
  removeRecords(ids: string[]): Promise<void>;
  writeContent(id: string, content: Uint8Array): Promise<void>;
  readContent(id: string): Promise<Uint8Array>;
  removeContent(id: string): Promise<void>;
  copyForPreview(content: Uint8Array, kind: MaterialKind): PreviewCopy;
}

export const PICKER_TYPES = ['application/pdf', 'video/mp4'];
