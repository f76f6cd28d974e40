import { setImmediate as nextTurn } from 'node:timers/promises';
import { Kysely, sql as raw, SqliteDialect } from 'kysely';
import { codeOf, Refused } from '../errors';
import type { Log } from '../meetings/ports';
import type { Access, Database, Sql, Tables, Write } from './database';
import { DiskReserve } from './diskReserve';
import { migrate } from './migrate';
import { isDamage, openSqliteFile, startupErrorFor, type SqliteFile } from './sqliteFile';

const LOG_BYTES = 8 * 2 ** 20;
/** Salvaging holds up the process, and helps no more the second time. */
const SALVAGE_PAUSE_MS = 60_000;

interface Waiting {
  write: Write;
  resolve: () => void;
  reject: (error: unknown) => void;
}

function refusalFor(error: unknown): unknown {
  const code = codeOf(error);
  if (!code?.startsWith('SQLITE_')) return error;
  return new Refused(code === 'SQLITE_FULL' ? 'storageFull' : 'unavailable', { cause: error });
}

class Sqlite implements Database {
  readonly peers = null;
  private readonly waiting: Waiting[] = [];
  private committing: Promise<void> | null = null;
  /** True at first, since the last run may have died between an erasure and its scrub. */
  private scrubOwed = true;
  private salvageAllowedAt = 0;

  constructor(
    private readonly sql: Sql,
    private readonly file: SqliteFile,
    private readonly reserve: DiskReserve,
    private readonly log: Log,
  ) {}

  readonly read: Access['read'] = async (query) => {
    try {
      return await query(this.sql).catch(async (error) => {
        await this.sql.connection().execute(async () => this.mend(error));
        return query(this.sql);
      });
    } catch (error) {
      throw refusalFor(error);
    }
  };

  readonly write = (write: Write): Promise<void> =>
    new Promise((resolve, reject) => {
      this.waiting.push({ write, resolve, reject });
      this.committing ??= this.commitWaiting();
    });

  withLock<Result>(_meetingId: string, work: (held: Access) => Promise<Result>): Promise<Result> {
    return work(this);
  }

  /** Each byte passes through the log, which is folded in every few megabytes. */
  readonly hasRoomFor = (bytes: number): boolean =>
    this.reserve.holdBeside(bytes + Math.min(bytes, LOG_BYTES));

  async close(): Promise<void> {
    await this.committing;
    await this.sql.destroy();
  }

  /** Writes that arrive in one turn of the event loop share one transaction and one fsync. */
  private async commitWaiting(): Promise<void> {
    while (this.waiting.length > 0) {
      await nextTurn();
      await this.settle(this.waiting.splice(0));
    }
    this.committing = null;
  }

  private async settle(batch: Waiting[]): Promise<void> {
    try {
      await this.commit(batch.map(({ write }) => write));
      for (const { resolve } of batch) resolve();
    } catch (error) {
      if (batch.length === 1) batch[0]?.reject(refusalFor(error));
      else for (const alone of batch) await this.settle([alone]);
    }
  }

  private commit(writes: Write[]): Promise<void> {
    const erases = writes.some((write) => write.erases);
    return this.sql.connection().execute(async (sql) => {
      try {
        await transact(sql, writes);
      } catch (error) {
        if (codeOf(error) === 'SQLITE_FULL') this.reserve.release(erases ? 'all' : 'half');
        else this.mend(error);
        await transact(sql, writes);
      }
      if (erases || this.scrubOwed) this.scrub();
    });
  }

  /** Throws the error again unless it is damage, which is worth one more try afterwards. */
  private mend(error: unknown): void {
    if (!isDamage(error) || performance.now() < this.salvageAllowedAt) throw error;
    this.salvageAllowedAt = performance.now() + SALVAGE_PAUSE_MS;
    this.log.error({}, 'the database file is damaged; dropping the rows that cannot be read');
    this.file.salvage();
    this.scrub();
  }

  /** A backup that is reading, or a full disk, puts it off until the next write. */
  private scrub(): void {
    try {
      this.scrubOwed = !this.file.scrub();
    } catch {
      this.scrubOwed = true;
    }
  }
}

/** Kysely's own transaction would hide a full disk behind the failure of its rollback. */
async function transact(sql: Sql, writes: Write[]): Promise<void> {
  const expendable = writes.every((write) => write.expendable);
  await (expendable ? raw`pragma synchronous = normal` : raw`pragma synchronous = full`).execute(
    sql,
  );
  await raw`begin`.execute(sql);
  try {
    for (const write of writes) await write.run(sql);
    await raw`commit`.execute(sql);
  } catch (error) {
    await Promise.allSettled([raw`rollback`.execute(sql)]);
    throw error;
  }
}

export async function openSqlite(folder: string, log: Log): Promise<Database> {
  try {
    const file = openSqliteFile(folder);
    const sql = new Kysely<Tables>({ dialect: new SqliteDialect({ database: file }) });
    const database = new Sqlite(sql, file, new DiskReserve(folder), log);
    // As one write, so that a migration that is cut short has not happened.
    await database.write({ run: (held) => migrate(held, 'sqlite') });
    return database;
  } catch (error) {
    throw startupErrorFor(error instanceof Refused ? error.cause : error, folder);
  }
}
