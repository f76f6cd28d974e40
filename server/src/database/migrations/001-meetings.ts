import { randomUUID } from 'node:crypto';
import type { CreateTableBuilder } from 'kysely';
import type { Dialect, Sql } from '../database';
import { partOfMeeting, TIME, withSpacer } from './tables';

export async function createMeetingTables(sql: Sql, dialect: Dialect): Promise<void> {
  const table = (name: string): CreateTableBuilder<string> =>
    sql.schema.createTable(name).ifNotExists();
  const contentOfMeeting = (name: string): CreateTableBuilder<string, string> =>
    withSpacer(partOfMeeting(sql, name), dialect);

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
  await partOfMeeting(sql, 'pulses')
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

  // A first start of 0.2.0 that was cut short may have left one.
  await sql.deleteFrom('server').execute();
  await sql.insertInto('server').values({ id: randomUUID(), alive_at: 0 }).execute();
}
