import type { Kysely } from 'kysely';

export interface Tables {
  /** One row. `alive_at` is when any node on a shared database last swept. */
  server: { id: string; alive_at: number };
  meetings: { id: string; ended: 0 | 1; version: number; expires_at: number | null };
  /** A whole meeting as of one version. */
  checkpoints: { meeting_id: string; version: number; body: string };
  /** The commands accepted since, which the rules replay. */
  journal: { meeting_id: string; version: number; body: string };
  /** Each node's latest view and heartbeats of a meeting, saved behind. */
  pulses: { meeting_id: string; node_id: string; saved_at: number; body: string };
  materials: { meeting_id: string; id: string; content: Buffer };
}

export type Sql = Kysely<Tables>;
export type Dialect = 'sqlite' | 'postgres';

export interface Write {
  run: (sql: Sql) => Promise<unknown>;
  /** What it deletes must also leave the database's files. */
  erases?: boolean;
  /** A power cut may lose it, so SQLite, which holds up the process, does not wait for the disk. */
  expendable?: boolean;
  /** For the other nodes, which hear it only if the write commits. The first that fits is sent. */
  notices?: () => string[];
}

export interface Lock {
  sql: Sql;
  /** Durable at the latest when the lock is released. */
  write: (write: Write) => Promise<void>;
}

/** The other nodes on the same database. */
export interface Peers {
  /** Whether any was running when this one started. */
  foundRunning: boolean;
  onNotice: (listener: (notice: string) => void) => void;
  /** Best effort. A notice replaces an unsent one on the same subject. */
  tell: (subject: string, notice: string) => void;
}

/** All that differs between SQLite and PostgreSQL. Failures arrive as `Refused`. */
export interface Database {
  /** Null where this process is the only one, so that its memory is never behind. */
  peers: Peers | null;
  read: <Result>(query: (sql: Sql) => Promise<Result>) => Promise<Result>;
  write: (write: Write) => Promise<void>;
  /** Keeps the other nodes away from one meeting while `work` runs. */
  withLock: <Result>(meetingId: string, work: (lock: Lock) => Promise<Result>) => Promise<Result>;
  hasRoomFor: (bytes: number) => boolean;
  close: () => Promise<void>;
}
