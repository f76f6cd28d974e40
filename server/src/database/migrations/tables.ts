import { sql as raw, type CreateTableBuilder } from 'kysely';
import type { Dialect, Sql } from '../database';

export const TIME = 'double precision';

type Table = CreateTableBuilder<string, string>;

export function partOfMeeting(sql: Sql, name: string): Table {
  return sql.schema
    .createTable(name)
    .ifNotExists()
    .addColumn('meeting_id', 'text', (column) => column.notNull());
}

/**
 * When SQLite rebalances a table it leaves copies of the start of rows behind, which even
 * secure_delete misses. A page of zeros comes first, so that the columns after it lie wholly in
 * overflow pages: those never move, and are overwritten when the row goes.
 */
export function withSpacer(table: Table, dialect: Dialect): Table {
  if (dialect !== 'sqlite') return table;
  return table.addColumn('spacer', 'blob', (column) => column.defaultTo(raw`(zeroblob(4096))`));
}
