import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql as raw } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openSqlite } from '../src/database/sqlite';

const [NORMAL, FULL] = [1, 2];

test('SQLite waits for the disk unless every write in the transaction is expendable', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'paperless-'));
  const database = await openSqlite(folder, console);
  onTestFinished(() => database.close().then(() => rmSync(folder, { recursive: true })));
  const levels = [];
  const run = async (sql) =>
    levels.push((await raw`select * from pragma_synchronous`.execute(sql)).rows[0].synchronous);

  for (const batch of [[true], [false], [true], [true, false], [true], [false]]) {
    await Promise.all(batch.map((expendable) => database.write({ run, expendable })));
  }
  expect(levels).toEqual([NORMAL, FULL, NORMAL, FULL, FULL, NORMAL, FULL]);
});
