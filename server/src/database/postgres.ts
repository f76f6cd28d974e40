import { Kysely, PostgresDialect, sql as raw } from 'kysely';
import pg from 'pg';
import { codeOf, Refused, StartupError } from '../errors';
import type { Database, Sql, Tables, Write } from './database';
import { migrate } from './migrate';
import { CHANNEL, PostgresPeers } from './postgresPeers';

const DISK_FULL = '53100';
const NOTICE_BYTES = 8_000;
const PATIENCE_MS = 10_000;

/** A lost connection has no one code, and after any failure the right move is to try again. */
async function refusingFailure<Result>(query: Promise<Result>): Promise<Result> {
  try {
    return await query;
  } catch (error) {
    if (error instanceof Refused) throw error;
    throw new Refused(codeOf(error) === DISK_FULL ? 'storageFull' : 'unavailable', {
      cause: error,
    });
  }
}

async function runAndNotify(sql: Sql, { run, notices }: Write): Promise<void> {
  await run(sql);
  const notice = notices?.().find((text) => Buffer.byteLength(text) < NOTICE_BYTES);
  if (notice) await raw`select pg_notify(${CHANNEL}, ${notice})`.execute(sql);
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
  const peers = new PostgresPeers(settings);
  await peers.start().catch((error: Error) => {
    throw new StartupError(`Cannot reach DATABASE_URL: ${error.message || codeOf(error)}.`);
  });
  const pool = new pg.Pool(settings);
  // The pool discards a broken connection, and the query on it reports the failure.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const sql = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(sql, 'postgres');

  const transact = <Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> =>
    refusingFailure(sql.transaction().execute(work));
  return {
    peers,
    read: (query) => refusingFailure(query(sql)),
    write: (write) => transact((held) => runAndNotify(held, write)),
    withLock: (meetingId, work) =>
      transact(async (held) => {
        // Unlike a row lock, this also covers a meeting whose row is yet to be made.
        await raw`select pg_advisory_xact_lock(hashtextextended(${meetingId}, 0))`.execute(held);
        return work({ sql: held, write: (write) => runAndNotify(held, write) });
      }),
    hasRoomFor: () => true,
    close: async () => {
      await Promise.all([peers.close(), sql.destroy()]);
    },
  };
}
