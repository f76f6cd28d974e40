import type { Commit, Lock, MeetingStore } from '../meetings/ports';
import { addFiles, dropFiles } from './chunkStore';
import type { Access, Database, Sql } from './database';

/** Entries kept behind a checkpoint, for nodes that have yet to read them. */
const JOURNAL_OVERLAP = 64;
const IDS_PER_SWEEP = 500;

async function saveHead(sql: Sql, { head }: Commit): Promise<void> {
  const { id, state, version, dueAt: due_at, bytes, hostKeyHash: host_key_hash } = head;
  const row = { state, version, due_at, bytes, host_key_hash };
  await sql
    .insertInto('meetings')
    .values({ id, ...row })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
}

async function save(sql: Sql, commit: Commit): Promise<void> {
  const { head, entry, checkpoint, listing, forgets } = commit;
  const { id: meeting_id, version } = head;
  const clear = (table: 'checkpoints' | 'listings' | 'pulses'): Promise<unknown> =>
    sql.deleteFrom(table).where('meeting_id', '=', meeting_id).execute();

  await saveHead(sql, commit);
  if (checkpoint) {
    await clear('checkpoints');
    await sql.insertInto('checkpoints').values({ meeting_id, version, body: checkpoint }).execute();
    await sql
      .deleteFrom('journal')
      .where('meeting_id', '=', meeting_id)
      .where('version', '<=', forgets ? version : version - JOURNAL_OVERLAP)
      .execute();
  }
  if (entry) await sql.insertInto('journal').values({ meeting_id, version, body: entry }).execute();
  if (listing !== undefined) await clear('listings');
  if (listing) await sql.insertInto('listings').values({ meeting_id, body: listing }).execute();
  await addFiles(sql, meeting_id, commit.addedFiles ?? []);
  const ends = forgets && (head.state === 'erasing' || head.state === 'ended');
  await dropFiles(sql, meeting_id, ends ? 'all' : (commit.droppedFiles ?? []));
  if (ends) await clear('pulses');
}

function lockOf(id: string, { read, write }: Access): Lock {
  return {
    readHead: () =>
      read((sql) =>
        sql
          .selectFrom('meetings')
          .select(['id', 'state', 'version', 'bytes'])
          .select(['due_at as dueAt', 'host_key_hash as hostKeyHash'])
          .where('id', '=', id)
          .executeTakeFirst(),
      ),
    readCheckpoint: () =>
      read((sql) =>
        sql
          .selectFrom('checkpoints')
          .select(['version', 'body'])
          .where('meeting_id', '=', id)
          .executeTakeFirst(),
      ),
    readJournal: (after) =>
      read((sql) =>
        sql
          .selectFrom('journal')
          .select(['version', 'body'])
          .where('meeting_id', '=', id)
          .where('version', '>', after)
          .orderBy('version')
          .execute(),
      ),
    readPulses: () =>
      read((sql) =>
        sql.selectFrom('pulses').select('body').where('meeting_id', '=', id).execute(),
      ).then(bodiesOf),
    readUsage: () =>
      read(async (sql) => {
        const { bytes } = await sql
          .selectFrom('meetings')
          .select(({ fn }) => fn.sum<number | null>('bytes').as('bytes'))
          .where('state', 'in', LIVE)
          .executeTakeFirstOrThrow();
        const drafts = sql.selectFrom('meetings').select('id').where('state', '=', 'draft');
        return { bytes: bytes ?? 0, draftIds: idsOf(await drafts.execute()) };
      }),
    save: (commit) =>
      write({ run: (sql) => save(sql, commit), erases: commit.forgets, notice: commit.notice }),
  };
}

const bodiesOf = (rows: { body: string }[]): string[] => rows.map(({ body }) => body);
const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
const LIVE = ['draft', 'open', 'setAside'] as const;

export function meetingStore(database: Database): MeetingStore {
  const { read, write } = database;
  return {
    withLock: (id, work) => database.withLock(id, (held) => work(lockOf(id, held))),
    hasRoomFor: database.hasRoomFor,

    readServerId: async () =>
      (await read((sql) => sql.selectFrom('server').select('id').executeTakeFirstOrThrow())).id,

    readLiveIds: () =>
      read((sql) =>
        sql.selectFrom('meetings').select('id').where('state', 'in', LIVE).execute(),
      ).then(idsOf),

    readDueIds: (now, quietSince) =>
      read((sql) => {
        const held = sql
          .selectFrom('pulses')
          .select('meeting_id as id')
          .where('saved_at', '>', quietSince);
        return sql
          .selectFrom('meetings')
          .select('id')
          .where('due_at', '<=', now)
          .except(held)
          .limit(IDS_PER_SWEEP)
          .execute();
      }).then(idsOf),

    readListings: () =>
      read((sql) => sql.selectFrom('listings').select('body').execute()).then(bodiesOf),

    readErasedIds: () =>
      read((sql) => {
        const holding = sql.selectFrom('files').select('meeting_id as id').where('dropped', '=', 1);
        return sql
          .selectFrom('meetings')
          .select('id')
          .where('state', '=', 'erasing')
          .except(holding)
          .limit(IDS_PER_SWEEP)
          .execute();
      }).then(idsOf),

    savePulses: (node_id, saved_at, pulses) => {
      // One order on every node, so that their writes cannot deadlock with endings.
      const rows = pulses
        .map(({ meetingId, body }) => ({ meeting_id: meetingId, node_id, saved_at, body }))
        .sort((a, b) => (a.meeting_id < b.meeting_id ? -1 : 1));
      const run = (sql: Sql): Promise<unknown> =>
        sql
          .insertInto('pulses')
          .values(rows)
          .onConflict((conflict) =>
            conflict.columns(['meeting_id', 'node_id']).doUpdateSet((row) => ({
              saved_at: row.ref('excluded.saved_at'),
              body: row.ref('excluded.body'),
            })),
          )
          .execute();
      return write({ run, expendable: true });
    },

    deleteStrayPulses: () =>
      write({
        run: (sql) => {
          const live = sql.selectFrom('meetings').select('id').where('state', 'in', LIVE);
          return sql.deleteFrom('pulses').where('meeting_id', 'not in', live).execute();
        },
      }),
  };
}
