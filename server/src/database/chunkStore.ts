import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Mutex } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import type { ChunkStore, FileAddress, FileKey } from '../meetings/ports';
import type { Database, Sql, Tables } from './database';
import { RecentChunks, type ChunkKey } from './recentChunks';

/** All that a meeting within the default limits has, which so goes in the commit that ends it. */
const CHUNKS_WITH_COMMIT = 5;

type FileIds = SelectQueryBuilder<Tables, 'files', { id: string }>;

function idOf(sql: Sql, { meetingId, materialId, version }: FileAddress): FileIds {
  return sql
    .selectFrom('files')
    .select('id')
    .where('meeting_id', '=', meetingId)
    .where('material_id', '=', materialId)
    .where('version', '=', version)
    .where('dropped', '=', 0);
}

function droppedIds(sql: Sql): FileIds {
  return sql.selectFrom('files').select('id').where('dropped', '=', 1);
}

function chunkKeysOf(sql: Sql, files: FileIds, count: number): Promise<ChunkKey[]> {
  const keys = sql.selectFrom('chunks').select(['file_id', 'position']);
  return keys.where('file_id', 'in', files).limit(count).execute();
}

async function contentOf(sql: Sql, key: ChunkKey): Promise<Buffer | undefined> {
  const chunks = sql.selectFrom('chunks').select('content');
  const content = (await chunks.where((row) => row.and(key)).executeTakeFirst())?.content;
  // SQLite hands back an ArrayBuffer.
  return content && (Buffer.isBuffer(content) ? content : Buffer.from(content));
}

/** Deletes up to `count` chunks of these files, and then the files that have none left. */
async function eraseSome(sql: Sql, files: FileIds, count: number): Promise<void> {
  for (const chunk of await chunkKeysOf(sql, files, count)) {
    await sql
      .deleteFrom('chunks')
      .where((row) => row.and(chunk))
      .execute();
  }
  await sql
    .deleteFrom('files')
    .where('id', 'in', files)
    .where('id', 'not in', sql.selectFrom('chunks').select('file_id').where('file_id', 'in', files))
    .execute();
}

export async function addFiles(sql: Sql, meeting_id: string, files: FileKey[]): Promise<void> {
  for (const { materialId: material_id, version } of files) {
    const row = { id: randomUUID(), meeting_id, material_id, version, dropped: 0 } as const;
    await sql.insertInto('files').values(row).execute();
  }
}

export async function dropFiles(
  sql: Sql,
  meetingId: string,
  files: FileKey[] | 'all',
): Promise<void> {
  if (files.length === 0) return;
  const drop = sql.updateTable('files').set({ dropped: 1 }).where('meeting_id', '=', meetingId);
  if (files === 'all') await drop.execute();
  else {
    for (const file of files) {
      await drop.where('id', 'in', idOf(sql, { ...file, meetingId })).execute();
    }
  }
  const dropped = droppedIds(sql).where('meeting_id', '=', meetingId);
  const chunks = await chunkKeysOf(sql, dropped, CHUNKS_WITH_COMMIT + 1);
  if (chunks.length <= CHUNKS_WITH_COMMIT) await eraseSome(sql, dropped, CHUNKS_WITH_COMMIT);
}

export function chunkStore({ read, write }: Database): ChunkStore {
  const mutex = new Mutex();
  const recent = new RecentChunks();

  /** One chunk for each turn of the event loop, so that no page turn waits behind thirty. */
  async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      await nextTurn();
      return await work();
    } finally {
      mutex.release();
    }
  }

  return {
    write: (file, position, content) => {
      const run = async (sql: Sql): Promise<void> => {
        const found = await idOf(sql, file).executeTakeFirst();
        if (!found) return;
        const key = { file_id: found.id, position };
        await sql
          .deleteFrom('chunks')
          .where((row) => row.and(key))
          .execute();
        await sql
          .insertInto('chunks')
          .values({ ...key, content })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      };
      // The commit that completes the file waits for the disk, and so for its chunks too.
      return inTurn(() => write({ run, expendable: true }));
    },

    read: async (file, position) => {
      const found = await read((sql) => idOf(sql, file).executeTakeFirst());
      if (!found) return undefined;
      const key = { file_id: found.id, position };
      return inTurn(() => recent.get(key, () => read((sql) => contentOf(sql, key))));
    },

    readIndexes: async (file) => {
      const rows = await read((sql) =>
        sql
          .selectFrom('chunks')
          .select('position')
          .where('file_id', '=', idOf(sql, file))
          .orderBy('position')
          .execute(),
      );
      return rows.map(({ position }) => position);
    },

    discard: (file) =>
      write({
        erases: true,
        run: async (sql) => {
          if (!(await idOf(sql, file).executeTakeFirst())) return;
          await dropFiles(sql, file.meetingId, [file]);
          await addFiles(sql, file.meetingId, [file]);
        },
      }),

    eraseStep: async () => {
      if (!(await read((sql) => droppedIds(sql).limit(1).executeTakeFirst()))) return false;
      const run = (sql: Sql): Promise<void> => eraseSome(sql, droppedIds(sql), 1);
      await inTurn(() => write({ run, erases: true, expendable: true }));
      return true;
    },
  };
}
