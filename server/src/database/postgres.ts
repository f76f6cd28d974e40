import { Kysely, PostgresDialect, sql as raw } from 'kysely';
import pg from 'pg';
import { codeOf, Refused, StartupError } from '../errors';
import type { Access, Database, Sql, Tables, Write } from './database';
import { migrate } from './migrate';
import { channelOf, Notices } from './postgresNotices';
import { postgresPeers } from './postgresPeers';

const DISK_FULL = '53100';
const NOTICE_BYTES = 8_000;
const PATIENCE_MS = 10_000;

/** A lost connection has no one code, and after any failure the right move is to try again. */
function refusalFor(error: unknown): Refused {
  return new Refused(codeOf(error) === DISK_FULL ? 'storageFull' : 'unavailable', { cause: error });
}

async function runAndNotify(sql: Sql, { run, notice }: Write): Promise<void> {
  await run(sql);
  if (!notice) return;
  const whole = JSON.stringify(notice);
  const fits = Buffer.byteLength(whole) < NOTICE_BYTES;
  const text = fits ? whole : JSON.stringify({ ...notice, entry: undefined });
  await raw`select pg_notify(${channelOf(notice.meetingId)}, ${text})`.execute(sql);
}

function accessTo(sql: Sql): Access {
  const read: Access['read'] = (query) =>
    query(sql).catch((error) => Promise.reject(refusalFor(error)));
  const write: Access['write'] = (writing) =>
    read(() =>
      sql.isTransaction
        ? runAndNotify(sql, writing)
        : sql.transaction().execute((held) => runAndNotify(held, writing)),
    );
  return { read, write };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const settings: pg.ClientConfig = {
    connectionString,
    keepAlive: true,
    connectionTimeoutMillis: PATIENCE_MS,
    query_timeout: PATIENCE_MS,
    // A node that hangs while it holds a meeting's lock must not hold up the others for long.
    idle_in_transaction_session_timeout: PATIENCE_MS,
  };
  const notices = new Notices(settings);
  const foundRunning = await notices.start().catch((error: Error) => {
    throw new StartupError(`Cannot reach DATABASE_URL: ${error.message || codeOf(error)}.`);
  });
  const pool = new pg.Pool(settings);
  // The pool discards a broken connection, and the query on it reports the failure.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const sql = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const access = accessTo(sql);
  try {
    await migrate(sql, 'postgres');
    await sql
      .updateTable('server')
      .set((row) => ({ id: row.ref('id') }))
      .execute();
  } catch (error) {
    throw startupErrorFor(error);
  }

  return {
    ...access,
    peers: postgresPeers(access, notices, foundRunning),
    withLock: async (meetingId, work) => {
      let ownFault: Error | undefined;
      try {
        return await sql.transaction().execute(async (held) => {
          // Unlike a row lock, this also covers a meeting whose row is yet to be made.
          await raw`select pg_advisory_xact_lock(hashtextextended(${meetingId}, 0))`.execute(held);
          return work(accessTo(held)).catch((error: Error) => Promise.reject((ownFault = error)));
        });
      } catch (error) {
        throw ownFault ?? refusalFor(error);
      }
    },
    hasRoomFor: () => true,
    close: async () => {
      await Promise.all([notices.close(), sql.destroy()]);
    },
  };
}

function startupErrorFor(error: unknown): unknown {
  const code = codeOf(error) ?? '';
  // Read-only, or without the privilege.
  if (['25006', '42501'].includes(code)) {
    return new StartupError(
      'Cannot write to the database at DATABASE_URL. Name the primary server, and a user who owns the database.',
    );
  }
  if (code.startsWith('XX')) {
    return new StartupError(
      'The database at DATABASE_URL is damaged. Restore it from a backup, or name an empty one.',
    );
  }
  return error;
}
