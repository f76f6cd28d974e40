// One key pair for all nodes, to which devices seal passwords and hosting keys.
import { wrapping } from '../../wrapping';
import type { Sql } from '../database';

export async function addKeyPair(sql: Sql): Promise<void> {
  for (const name of ['public_key', 'private_key']) {
    await sql.schema
      .alterTable('server')
      .addColumn(name, 'text', (column) => column.notNull().defaultTo(''))
      .execute();
  }
  const { publicKey, privateKey } = await wrapping.newKeyPair();
  await sql.updateTable('server').set({ public_key: publicKey, private_key: privateKey }).execute();
}
