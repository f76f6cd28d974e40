import type { Bytes } from '../cipher';

/** Handouts can be fetched again; notes cannot, so expiry spares them. */
export type Scope = 'handouts' | 'everything';

/** A piece of a paper. It came in one form, and the other is made once, when it is asked for. */
export interface Chunk {
  plain(): Promise<Bytes>;
  sealed(): Promise<Bytes>;
}

/** What a folder must know to keep one version of a paper. */
export interface PaperLayout {
  name: string;
  bytes: number;
  /** Whether `sha256` will be asked for. */
  hashed: boolean;
  /** A viewer will open it the moment that it is finished. */
  isAwaited?: boolean;
  fromPlain(index: number, plain: Bytes): Chunk;
  fromSealed(index: number, sealed: Bytes): Chunk;
}

export interface FinishedPaper {
  uri: string;
  /** The bytes of an awaited paper, where the viewer can take them over and read nothing back. */
  content?: Bytes;
}

/** One version of a paper. It is filled in order, and has no uri until it is finished. */
export interface PaperFile {
  /** Whether `append` will ask a chunk for its sealed form. */
  keepsSealed?: boolean;
  /** How many chunks an earlier try has left. */
  chunksHeld(): Promise<number>;
  /** Rejects if the chunks before it are gone. */
  append(index: number, chunk: Chunk): Promise<void>;
  /** Once every chunk is in. */
  sha256(): Promise<string>;
  finish(): Promise<FinishedPaper>;
  /** Once it is finished. */
  read(index: number): Promise<Chunk>;
}

/** The one place for all that a device holds of one meeting. */
export interface MeetingFolder {
  /** Nothing is written after `signal` aborts, so a late chunk cannot bring an erased folder back. */
  paper(layout: PaperLayout, signal: AbortSignal): PaperFile;
  paperUri(name: string): string | null;
  /** Finished or not. */
  paperNames(): Promise<string[]>;
  removePaper(name: string): Promise<void>;
  /** The room as last seen, for a restart without a connection. */
  cacheRoom(serialise: () => string): void;
  cachedRoom(): string | null;
  /** Like the notes, it cannot be fetched again. */
  writeBookmark(text: string): Promise<void>;
  readBookmark(): Promise<string | null>;
  /** Null deletes the note. */
  writeNote(name: string, text: string | null): Promise<void>;
  readNotes(): Promise<string[]>;
  hasNotes(): Promise<boolean>;
  /** Drops what this run holds in memory, and leaves what is stored to the tab that took over. */
  release(): void;
  remove(scope: Scope): Promise<void>;
  holds(scope: Scope): Promise<boolean>;
}

export interface MeetingFolders {
  open(id: string): MeetingFolder;
  ids(): Promise<string[]>;
  freeBytes(): number;
}
