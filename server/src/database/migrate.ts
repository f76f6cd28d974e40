import { Migrator, type Migration } from 'kysely';
import { StartupError } from '../errors';
import type { Dialect, Sql } from './database';
import { createMeetingTables } from './migrations/001-meetings';
import { storeOutcomesAndChunks } from './migrations/002-outcomes';
import { addKeyPair } from './migrations/003-keyPair';

/** Kysely's migrator takes a database-wide lock, so nodes that start together migrate once. */
export async function migrate(sql: Sql, dialect: Dialect): Promise<void> {
  const migrations: Record<string, Migration> = {
    '001-meetings': { up: (target: Sql) => createMeetingTables(target, dialect) },
    '002-outcomes': { up: (target: Sql) => storeOutcomesAndChunks(target, dialect) },
    '003-keyPair': { up: addKeyPair },
  };
  const migrator = new Migrator({
    db: sql,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (!(error instanceof Error)) return;
  if (/executed migration .* is missing/.test(error.message)) {
    throw new StartupError(
      'The database was written by a newer release. Upgrade Paperless Meeting to use it.',
    );
  }
  throw error;
}
