import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { leaveOut } from '../../../testkit/leaveOut';
import {
  createDatabase,
  hasPostgres,
  startPostgres,
  type TestPostgres,
} from '../../../testkit/postgres';
import { startTestServer } from '../../../testkit/server';

export const DATABASES = hasPostgres ? ['SQLite', 'PostgreSQL'] : ['SQLite'];

/** One PostgreSQL for the calling file, and settings for an empty database of either kind. */
export function useDatabases(suite: string) {
  let postgres: TestPostgres;
  if (hasPostgres) {
    beforeAll(async () => void (postgres = await startPostgres()));
    afterAll(() => postgres.stop());
  } else leaveOut(`${suite} on PostgreSQL`, 'PostgreSQL is not installed');
  return {
    postgres: () => postgres,
    settingsFor: async (database: string): Promise<Record<string, string>> =>
      database === 'SQLite' ? {} : { DATABASE_URL: await createDatabase(postgres.url) },
  };
}

export async function serverForTest(env: Record<string, string> = {}, args: string[] = []) {
  const server = await startTestServer({ env, args });
  onTestFinished(() => server.stop());
  return server;
}
