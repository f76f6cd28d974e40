import type { Generated, Kysely } from 'kysely';
import type { Head, Notice, Peers } from '../meetings/ports';

export interface Tables {
  /** One row. `alive_at` is when any node on a shared database last swept. */
  server: {
    id: string;
    alive_at: number;
    public_key: Generated<string>;
    private_key: Generated<string>;
  };
  meetings: {
    id: string;
    state: Head['state'];
    version: number;
    due_at: number | null;
    bytes: number;
    host_key_hash: string | null;
  };
  /** A whole meeting as of one version. */
  checkpoints: { meeting_id: string; version: number; body: string };
  /** The outcomes since. */
  journal: { meeting_id: string; version: number; body: string };
  /** Each node's latest view and heartbeats of a meeting, saved behind. */
  pulses: { meeting_id: string; node_id: string; saved_at: number; body: string };
  /** The join list, so that no node has to hold a meeting to list it. */
  listings: { meeting_id: string; body: string };
  /** One version of a material. A dropped one stays until its chunks are deleted. */
  files: { id: string; meeting_id: string; material_id: string; version: number; dropped: 0 | 1 };
  chunks: { file_id: string; position: number; content: Buffer };
}

export type Sql = Kysely<Tables>;
export type Dialect = 'sqlite' | 'postgres';

export interface Write {
  run: (sql: Sql) => Promise<unknown>;
  /** What it deletes must also leave the database's files. */
  erases?: boolean;
  /** A power cut may lose it, so SQLite, which holds up the process, does not wait for the disk. */
  expendable?: boolean;
  /** For the other nodes, which hear it only if the write commits. */
  notice?: Notice;
}

export interface Access {
  read: <Result>(query: (sql: Sql) => Promise<Result>) => Promise<Result>;
  write: (write: Write) => Promise<void>;
}

/** All that differs between SQLite and PostgreSQL. Failures arrive as `Refused`. */
export interface Database extends Access {
  peers: Peers | null;
  /** Keeps the other nodes away from one meeting while `work` runs. */
  withLock: <Result>(meetingId: string, work: (held: Access) => Promise<Result>) => Promise<Result>;
  hasRoomFor: (bytes: number) => boolean;
  close: () => Promise<void>;
}
