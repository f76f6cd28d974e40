import { randomUUID } from 'node:crypto';
import { sql as raw, type CreateTableBuilder } from 'kysely';
import type { Dialect, Sql } from '../database';

const TIME = 'double precision';

export async function createMeetingTables(sql: Sql, dialect: Dialect): Promise<void> {
  const table = (name: string): CreateTableBuilder<string> =>
    sql.schema.createTable(name).ifNotExists();
  const partOfMeeting = (name: string): CreateTableBuilder<string, string> =>
    table(name).addColumn('meeting_id', 'text', (column) => column.notNull());
  // When SQLite rebalances a table it leaves copies of the start of rows behind, which even
  // secure_delete misses. A page of zeros comes first, so that the content lies wholly in overflow
  // pages: those never move, and are overwritten when the row goes.
  const contentOfMeeting = (name: string): CreateTableBuilder<string, string> =>
    dialect === 'sqlite'
      ? partOfMeeting(name).addColumn('spacer', 'blob', (column) =>
          column.defaultTo(raw`(zeroblob(4096))`),
        )
      : partOfMeeting(name);

  await table('server')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('alive_at', TIME, (column) => column.notNull())
    .execute();
  await table('meetings')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('ended', 'integer', (column) => column.notNull())
    .addColumn('version', 'integer', (column) => column.notNull())
    .addColumn('expires_at', TIME)
    .execute();
  await sql.schema
    .createIndex('meetings_by_expiry')
    .ifNotExists()
    .on('meetings')
    .columns(['ended', 'expires_at'])
    .execute();
  await contentOfMeeting('checkpoints')
    .addColumn('version', 'integer', (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('checkpoints_key', ['meeting_id'])
    .execute();
  await contentOfMeeting('journal')
    .addColumn('version', 'integer', (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('journal_key', ['meeting_id', 'version'])
    .execute();
  await partOfMeeting('pulses')
    .addColumn('node_id', 'text', (column) => column.notNull())
    .addColumn('saved_at', TIME, (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('pulses_key', ['meeting_id', 'node_id'])
    .execute();
  await contentOfMeeting('materials')
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('content', dialect === 'sqlite' ? 'blob' : 'bytea', (column) => column.notNull())
    .addPrimaryKeyConstraint('materials_key', ['meeting_id', 'id'])
    .execute();

  // SQLite runs this again if a first start was cut short.
  await sql.deleteFrom('server').execute();
  await sql.insertInto('server').values({ id: randomUUID(), alive_at: 0 }).execute();
}
