// The journal holds outcomes in place of commands, files are chunks, and heads say enough that a
// node need not hold a meeting to list it, count it or sweep it.
import { randomUUID } from 'node:crypto';
import { sql as raw } from 'kysely';
import { writeChecked } from '../../meetings/checked';
import type { Dialect, Sql, Tables } from '../database';
import type { Meeting020 } from '../release020/meeting';
import { replay020 } from '../release020/replay';
import { partOfMeeting, TIME, withSpacer } from './tables';

async function changeTables(sql: Sql, dialect: Dialect): Promise<void> {
  const { schema } = sql;
  const meetings = schema.alterTable('meetings');
  await schema.dropIndex('meetings_by_expiry').execute();
  await meetings.renameColumn('expires_at', 'due_at').execute();
  await meetings.addColumn('state', 'text', (c) => c.notNull().defaultTo('open')).execute();
  await meetings.addColumn('bytes', TIME, (c) => c.notNull().defaultTo(0)).execute();
  await meetings.addColumn('host_key_hash', 'text').execute();
  await raw`update meetings set state = 'ended' where ended = 1`.execute(sql);
  await meetings.dropColumn('ended').execute();
  await schema.createIndex('meetings_by_deadline').on('meetings').column('due_at').execute();
  await schema.createIndex('meetings_by_state').on('meetings').column('state').execute();

  await withSpacer(partOfMeeting(sql, 'listings'), dialect)
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('listings_key', ['meeting_id'])
    .execute();
  await partOfMeeting(sql, 'files')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('material_id', 'text', (column) => column.notNull())
    .addColumn('version', 'integer', (column) => column.notNull())
    .addColumn('dropped', 'integer', (column) => column.notNull())
    .execute();
  await schema.createIndex('files_by_use').on('files').columns(['dropped', 'meeting_id']).execute();
  // The reference keeps a chunk that is written during an erasure from outliving it.
  const chunks = schema
    .createTable('chunks')
    .addColumn('file_id', 'text', (c) => c.notNull().references('files.id').onDelete('cascade'))
    .addColumn('position', 'integer', (column) => column.notNull());
  await withSpacer(chunks, dialect)
    .addColumn('content', dialect === 'sqlite' ? 'blob' : 'bytea', (column) => column.notNull())
    .addPrimaryKeyConstraint('chunks_key', ['file_id', 'position'])
    .execute();
}

async function readMeeting(sql: Sql, id: string): Promise<Meeting020 | null> {
  const rowsOf = (
    table: 'checkpoints' | 'journal',
  ): Promise<Omit<Tables['journal'], 'meeting_id'>[]> =>
    sql
      .selectFrom(table)
      .select(['version', 'body'])
      .where('meeting_id', '=', id)
      .orderBy('version')
      .execute();
  const [checkpoint] = await rowsOf('checkpoints');
  if (!checkpoint) return null;
  const entries = (await rowsOf('journal')).filter(({ version }) => version > checkpoint.version);
  const pulses = await sql
    .selectFrom('pulses')
    .select('body')
    .where('meeting_id', '=', id)
    .execute();
  try {
    return replay020(checkpoint, entries, pulses);
  } catch {
    // Left without a checkpoint, it is set aside as damaged when it is next read.
    return null;
  }
}

async function convert(sql: Sql, { id, version }: { id: string; version: number }): Promise<void> {
  const meeting = await readMeeting(sql, id);
  for (const table of ['checkpoints', 'journal', 'pulses'] as const) {
    await sql.deleteFrom(table).where('meeting_id', '=', id).execute();
  }
  if (!meeting) return;
  const body = writeChecked({ format: 1, meeting });
  await sql.insertInto('checkpoints').values({ meeting_id: id, version, body }).execute();
  if (meeting.state === 'ended') return;

  // The rest of the head, and the listing, come with the commit that resumes the meeting.
  await sql.updateTable('meetings').set({ state: meeting.state }).where('id', '=', id).execute();
  for (const material of meeting.materials) {
    const file = { id: randomUUID(), meeting_id: id, material_id: material.id };
    await sql
      .insertInto('files')
      .values({ ...file, version: 1, dropped: 0 })
      .execute();
    // No file was longer than a chunk.
    await raw`insert into chunks (file_id, position, content)
              select ${raw.lit(file.id)}, 0, content from materials
              where meeting_id = ${id} and id = ${material.id}`.execute(sql);
  }
}

export async function storeOutcomesAndChunks(sql: Sql, dialect: Dialect): Promise<void> {
  await changeTables(sql, dialect);
  for (const head of await sql.selectFrom('meetings').select(['id', 'version']).execute()) {
    await convert(sql, head);
  }
  await sql.schema.dropTable('materials').execute();
}
