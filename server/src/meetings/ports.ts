// All that a room needs from outside: storage, the other nodes and the clock.
import type { Command, Decision, Meeting, Pulse } from '@paperless/shared/rules';
import type { KeyPair, Wrapping } from '@paperless/shared/sealing';

/** What the store knows of a meeting without reading it. */
export interface Head {
  id: string;
  /** `erasing` has ended and may still have files. `setAside` cannot be read. */
  state: Meeting['state'] | 'erasing' | 'setAside';
  version: number;
  /** The next deadline as of this version. Pulses can only have put it off. */
  dueAt: number | null;
  /** What it counts for in the storage quota. */
  bytes: number;
  hostKeyHash: string | null;
}

export interface Versioned {
  version: number;
  body: string;
}

/** One version of one material. */
export interface FileKey {
  materialId: string;
  version: number;
}

export interface FileAddress extends FileKey {
  meetingId: string;
}

/** One transaction. What is left out stays as it is. */
export interface Commit {
  head: Head;
  entry?: string;
  checkpoint?: string;
  /** The meeting's row in the join list, or null for none. */
  listing?: string | null;
  addedFiles?: FileKey[];
  /** Unreachable at once. `eraseStep` deletes what is too large to go with them. */
  droppedFiles?: FileKey[];
  /** Earlier entries go, and leave no trace. An ended meeting's files and pulses go too. */
  forgets?: boolean;
  notice?: Notice;
}

/** One meeting's stored state, while no other node can change it. */
export interface Lock {
  readHead(): Promise<Head | undefined>;
  readCheckpoint(): Promise<Versioned | undefined>;
  readJournal(after: number): Promise<Versioned[]>;
  readPulses(): Promise<string[]>;
  /** Of all live meetings. */
  readUsage(): Promise<{ bytes: number; draftIds: string[] }>;
  /** Durable at the latest when the lock is released. */
  save(commit: Commit): Promise<void>;
}

export interface SavedPulse {
  meetingId: string;
  body: string;
}

/** Failures arrive as `Refused`. */
export interface MeetingStore {
  withLock<Result>(meetingId: string, work: (lock: Lock) => Promise<Result>): Promise<Result>;
  readServerId(): Promise<string>;
  readLiveIds(): Promise<string[]>;
  /** Meetings past their deadline, except those for which a node saved a pulse after `quietSince`. */
  readDueIds(now: number, quietSince: number): Promise<string[]>;
  /** Meetings that are `erasing` and have no file left. */
  readErasedIds(): Promise<string[]>;
  readListings(): Promise<string[]>;
  hasRoomFor(bytes: number): boolean;
  savePulses(nodeId: string, at: number, pulses: SavedPulse[]): Promise<void>;
  /** Pulses are saved without the meeting's lock, so one can land just after the end. */
  deleteStrayPulses(): Promise<void>;
}

/** A file has chunks only between the commit that adds it and the one that drops it. */
export interface ChunkStore {
  write(file: FileAddress, index: number, content: Buffer): Promise<void>;
  read(file: FileAddress, index: number): Promise<Buffer | undefined>;
  readIndexes(file: FileAddress): Promise<number[]>;
  /** Leaves the file without chunks. */
  discard(file: FileAddress): Promise<void>;
  /** Deletes a little of what was dropped, and says whether there was any. */
  eraseStep(): Promise<boolean>;
}

/** What nodes tell each other: a meeting's version, with its entry if that fits, or with a pulse. */
export interface Notice {
  from: string;
  meetingId: string;
  version: number;
  entry?: string;
  pulse?: Pulse;
}

/** The other nodes on the same database. Notices can be lost, so the rest is for polling. */
export interface Peers {
  /** Whether any was running when this one started. */
  foundRunning: boolean;
  /** Never rejects. */
  listen(meetingId: string, listener: (notice: Notice) => void): Promise<void>;
  unlisten(meetingId: string): void;
  /** Replaces an unsent notice about the same meeting. */
  tell(notice: Notice): void;
  readVersions(meetingIds: string[]): Promise<Pick<Head, 'id' | 'version'>[]>;
  readPulses(meetingIds: string[], since: number, exceptNodeId: string): Promise<SavedPulse[]>;
  /** When any node last swept. */
  readAliveAt(): Promise<number>;
  markAlive(at: number): Promise<void>;
}

export interface Storage {
  store: MeetingStore;
  chunks: ChunkStore;
  /** Null where this process is the only one, so that its memory is never behind. */
  peers: Peers | null;
}

export type Log = Record<'info' | 'warn' | 'error', (details: object, message: string) => void>;

/** What every part of one running server shares. */
export interface NodeContext extends Storage {
  /** The same on all nodes of one database, and across restarts. */
  serverId: string;
  keyPair: KeyPair;
  wrapping: Wrapping;
  /** This run of this process. */
  nodeId: string;
  now: () => number;
  log: Log;
  /** Sees each decision once it has taken effect. */
  observe?: (decision: Decision, command: Command, actor: string) => void;
}
