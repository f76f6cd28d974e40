import { accessSync, closeSync, constants, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import Libsql from 'libsql';
import { codeOf, StartupError } from '../errors';
import { salvage } from './sqliteSalvage';

export interface SqliteFile extends SqliteDatabase {
  /** Deleted rows stay readable in the log until it is folded in and cut to nothing. */
  scrub: () => boolean;
  /** Drops the rows that cannot be read, so that the rest can be used and erased. */
  salvage: () => void;
}

const pathIn = (folder: string): string => join(folder, 'meetings.db');

export function isDamage(error: unknown): boolean {
  return /^SQLITE_(CORRUPT|NOTADB)/.test(codeOf(error) ?? '');
}

/** Names the file and what to do, where the file is why the server cannot start. */
export function startupErrorFor(error: unknown, folder: string): unknown {
  const path = pathIn(folder);
  if (isDamage(error)) {
    return new StartupError(
      `The database ${path} is damaged. Restore it from a backup, or delete it to start empty.`,
    );
  }
  if (!/^SQLITE_(READONLY|CANTOPEN|FULL|IOERR)/.test(codeOf(error) ?? '')) return error;
  return unwritable(path, error);
}

function unwritable(path: string, error: unknown): StartupError {
  return new StartupError(
    `Cannot write to the database ${path} (${codeOf(error)}). Check its owner and the free space, or set DATA_DIR to another folder.`,
  );
}

function checkWritable(path: string): void {
  try {
    closeSync(openSync(path, 'a', 0o600));
  } catch (error) {
    throw unwritable(path, error);
  }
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
  checkWritable(pathIn(folder));
  const file = new Libsql(pathIn(folder));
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
    salvage: () => salvage(file, folder),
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
