import type Libsql from 'libsql';

/** The tables whose rows reach into overflow pages, where damage makes a row undeletable. */
const CONTENT_TABLES = `select name, sql from sqlite_schema where type = 'table' and sql like '%"spacer"%'`;

function isReadable(file: Libsql.Database, table: string, rowid: number): boolean {
  try {
    file.prepare(`select * from "${table}" where rowid = ?`).all([rowid]);
    return true;
  } catch {
    return false;
  }
}

/**
 * SQLite cannot delete a row whose pages are damaged, nor drop its table. So the other rows move
 * to a new table, the old one is struck from the schema, and VACUUM leaves its pages out of the
 * file. Throws if the damage is in more than rows.
 */
export function salvage(file: Libsql.Database, folder: string): void {
  const tables = file.prepare(CONTENT_TABLES).all([]) as { name: string; sql: string }[];
  for (const { name, sql } of tables) {
    const rows = file.prepare(`select rowid as id from "${name}"`).all([]) as { id: number }[];
    const lost = rows.map(({ id }) => id).filter((id) => !isReadable(file, name, id));
    if (lost.length === 0) continue;
    try {
      file.exec(`
        BEGIN;
        ${sql.replace(`"${name}"`, 'salvaged')};
        INSERT INTO salvaged SELECT * FROM "${name}" WHERE rowid NOT IN (${lost.join()});
        PRAGMA writable_schema = ON;
        DELETE FROM sqlite_schema WHERE tbl_name = '${name}';
        PRAGMA writable_schema = RESET;
        ALTER TABLE salvaged RENAME TO "${name}";
        COMMIT;
      `);
    } finally {
      if (file.inTransaction) file.exec('ROLLBACK');
    }
  }
  // Its working copy is as large as the database, and as confidential.
  file.exec(`
    PRAGMA temp_store = FILE;
    PRAGMA temp_store_directory = '${folder.replaceAll("'", "''")}';
    VACUUM;
    PRAGMA temp_store = MEMORY;
  `);
}
