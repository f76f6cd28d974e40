import type { Sql, Tables } from './database';

export type Head = Tables['meetings'];
export interface Versioned {
  version: number;
  body: string;
}

/** Entries kept behind a checkpoint, for nodes that have yet to read them. */
const JOURNAL_OVERLAP = 64;

export async function readVersion(sql: Sql, id: string): Promise<number> {
  const head = await sql.selectFrom('meetings').select('version').where('id', '=', id).execute();
  return head[0]?.version ?? 0;
}

export function readLiveVersions(sql: Sql): Promise<Pick<Head, 'id' | 'version'>[]> {
  return sql.selectFrom('meetings').select(['id', 'version']).where('ended', '=', 0).execute();
}

export function readExpired(sql: Sql, now: number): Promise<Pick<Head, 'id'>[]> {
  return sql
    .selectFrom('meetings')
    .select('id')
    .where('ended', '=', 1)
    .where('expires_at', '<=', now)
    .limit(100)
    .execute();
}

export function readCheckpoint(sql: Sql, id: string): Promise<Versioned | undefined> {
  return sql
    .selectFrom('checkpoints')
    .select(['version', 'body'])
    .where('meeting_id', '=', id)
    .executeTakeFirst();
}

export function readJournal(sql: Sql, id: string, after: number): Promise<Versioned[]> {
  return sql
    .selectFrom('journal')
    .select(['version', 'body'])
    .where('meeting_id', '=', id)
    .where('version', '>', after)
    .orderBy('version')
    .execute();
}

export async function appendEntry(sql: Sql, id: string, entry: Versioned): Promise<void> {
  await sql
    .insertInto('journal')
    .values({ meeting_id: id, ...entry })
    .execute();
  await sql.updateTable('meetings').set({ version: entry.version }).where('id', '=', id).execute();
}

export async function writeCheckpoint(sql: Sql, head: Head, body: string): Promise<void> {
  const { id, version, ended, expires_at } = head;
  await sql
    .insertInto('meetings')
    .values(head)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ version, ended, expires_at }))
    .execute();
  await sql.deleteFrom('checkpoints').where('meeting_id', '=', id).execute();
  await sql.insertInto('checkpoints').values({ meeting_id: id, version, body }).execute();
  await sql
    .deleteFrom('journal')
    .where('meeting_id', '=', id)
    .where('version', '<=', version - JOURNAL_OVERLAP)
    .execute();
}

export async function deleteContent(sql: Sql, id: string): Promise<void> {
  for (const table of ['materials', 'journal', 'pulses'] as const) {
    await sql.deleteFrom(table).where('meeting_id', '=', id).execute();
  }
}

export async function writeMaterial(sql: Sql, material: Tables['materials']): Promise<void> {
  await sql
    .insertInto('materials')
    .values(material)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readMaterial(
  sql: Sql,
  meetingId: string,
  id: string,
): Promise<Buffer | undefined> {
  const row = await sql
    .selectFrom('materials')
    .select('content')
    .where('meeting_id', '=', meetingId)
    .where('id', '=', id)
    .executeTakeFirst();
  // SQLite hands back an ArrayBuffer.
  return row && Buffer.from(row.content);
}
