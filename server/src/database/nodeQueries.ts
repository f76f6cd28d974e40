import type { Sql, Tables } from './database';

type PulseRow = Tables['pulses'];

export function readServer(sql: Sql): Promise<Tables['server']> {
  return sql.selectFrom('server').selectAll().executeTakeFirstOrThrow();
}

export async function markAlive(sql: Sql, at: number): Promise<void> {
  await sql.updateTable('server').set({ alive_at: at }).execute();
}

export async function writePulses(sql: Sql, pulses: PulseRow[]): Promise<void> {
  // One order on every node, so that their writes cannot deadlock with endings.
  const sorted = pulses.toSorted((a, b) => (a.meeting_id < b.meeting_id ? -1 : 1));
  await sql
    .insertInto('pulses')
    .values(sorted)
    .onConflict((conflict) =>
      conflict.columns(['meeting_id', 'node_id']).doUpdateSet((row) => ({
        saved_at: row.ref('excluded.saved_at'),
        body: row.ref('excluded.body'),
      })),
    )
    .execute();
}

export function readPulsesOf(sql: Sql, meetingId: string): Promise<PulseRow[]> {
  return sql.selectFrom('pulses').selectAll().where('meeting_id', '=', meetingId).execute();
}

export function readOthersPulses(sql: Sql, nodeId: string, since: number): Promise<PulseRow[]> {
  return sql
    .selectFrom('pulses')
    .selectAll()
    .where('node_id', '<>', nodeId)
    .where('saved_at', '>=', since)
    .execute();
}

/** Pulses are saved without the meeting's lock, so one can land just after the end. */
export async function deleteStrayPulses(sql: Sql): Promise<void> {
  const live = sql.selectFrom('meetings').select('id').where('ended', '=', 0);
  await sql.deleteFrom('pulses').where('meeting_id', 'not in', live).execute();
}
