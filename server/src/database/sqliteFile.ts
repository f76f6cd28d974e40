import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import Libsql from 'libsql';
import { codeOf, StartupError } from '../errors';

export interface SqliteFile extends SqliteDatabase {
  /** Deleted rows stay readable in the log until it is folded in and cut to nothing. */
  scrub: () => boolean;
}

function prepareFolder(folder: string): void {
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw new StartupError(
      `Cannot write to the data folder ${folder} (${codeOf(error)}). Set DATA_DIR to another.`,
    );
  }
}

/** The system drops this lock when the process dies. Its own file leaves backups free to read. */
function claimFolder(folder: string): Libsql.Database {
  const claim = new Libsql(join(folder, 'lock'));
  try {
    claim.exec('PRAGMA journal_mode = OFF; BEGIN EXCLUSIVE');
  } catch (error) {
    if (codeOf(error) !== 'SQLITE_BUSY') throw error;
    throw new StartupError(
      `Another server is using the data folder ${folder}. Stop it, or set DATA_DIR to another.`,
    );
  }
  return claim;
}

export function openSqliteFile(folder: string): SqliteFile {
  prepareFolder(folder);
  const claim = claimFolder(folder);
  const file = new Libsql(join(folder, 'meetings.db'));
  file.exec(`
    PRAGMA page_size = 4096;
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY;
  `);
  const statements = new Map<string, SqliteStatement>();
  const prepare = (text: string): SqliteStatement => {
    const statement = statements.get(text) ?? file.prepare(text);
    statements.set(text, statement);
    return statement;
  };
  return {
    prepare,
    scrub: () => {
      const [outcome] = prepare('PRAGMA wal_checkpoint(TRUNCATE)').all([]) as { busy: number }[];
      return outcome?.busy === 0;
    },
    close: () => {
      try {
        // libsql keeps the file open while a statement lives, so closing leaves the log beside it.
        file.exec('PRAGMA journal_mode = DELETE');
      } finally {
        file.close();
        claim.close();
      }
    },
  };
}
