import { randomUUID } from 'node:crypto';
import type { CreateTableBuilder } from 'kysely';
import type { Sql } from '../database';

const TIME = 'double precision';

export async function createMeetingTables(sql: Sql, binary: 'blob' | 'bytea'): Promise<void> {
  const table = (name: string): CreateTableBuilder<string> =>
    sql.schema.createTable(name).ifNotExists();
  const partOfMeeting = (name: string): CreateTableBuilder<string, string> =>
    table(name).addColumn('meeting_id', 'text', (column) => column.notNull());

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
  await partOfMeeting('checkpoints')
    .addColumn('version', 'integer', (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('checkpoints_key', ['meeting_id'])
    .execute();
  await partOfMeeting('journal')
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
  await partOfMeeting('materials')
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('content', binary, (column) => column.notNull())
    .addPrimaryKeyConstraint('materials_key', ['meeting_id', 'id'])
    .execute();

  // SQLite runs this again if a first start was cut short.
  await sql.deleteFrom('server').execute();
  await sql.insertInto('server').values({ id: randomUUID(), alive_at: 0 }).execute();
}
