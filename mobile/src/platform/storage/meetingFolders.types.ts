/** Handouts can be fetched again; notes cannot, so expiry spares them. */
export type Scope = 'handouts' | 'everything';

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}

/** A finished transfer that has not yet been checked, and so has no name. */
export interface PartFile {
  content: Uint8Array<ArrayBuffer>;
  /** Returns the uri. */
  keepAs(name: string): string;
  discard(): void;
}

/** The one place for all that a device holds of one meeting. */
export interface MeetingFolder {
  download(request: DownloadRequest): Promise<PartFile>;
  /** Returns the uri. */
  putHandout(name: string, content: Uint8Array<ArrayBuffer>): string;
  handoutUri(name: string): string | null;
  /** The room as last seen, for a restart without a connection. */
  cacheRoom(serialise: () => string): void;
  cachedRoom(): string | null;
  /** Null deletes the note. */
  writeNote(name: string, text: string | null): Promise<void>;
  readNotes(): Promise<string[]>;
  hasNotes(): Promise<boolean>;
  remove(scope: Scope): Promise<void>;
  holds(scope: Scope): Promise<boolean>;
}

export interface MeetingFolders {
  open(id: string): MeetingFolder;
  ids(): Promise<string[]>;
  freeBytes(): number;
}
