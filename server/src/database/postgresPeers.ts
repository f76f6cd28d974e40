import { sql as raw, type RawBuilder } from 'kysely';
import type { Peers } from '../meetings/ports';
import type { Access } from './database';
import type { Notices } from './postgresNotices';

/** One parameter, however many ids. */
const anyOf = (ids: string[]): RawBuilder<string> => raw`any(${ids})`;

export function postgresPeers({ read }: Access, notices: Notices, foundRunning: boolean): Peers {
  return {
    foundRunning,
    listen: (meetingId, listener) => notices.listen(meetingId, listener),
    unlisten: (meetingId) => notices.unlisten(meetingId),
    tell: (notice) => notices.tell(notice),

    readVersions: (ids) =>
      read((sql) =>
        sql.selectFrom('meetings').select(['id', 'version']).where('id', '=', anyOf(ids)).execute(),
      ),

    readPulses: (ids, since, exceptNodeId) =>
      read((sql) =>
        sql
          .selectFrom('pulses')
          .select(['meeting_id as meetingId', 'body'])
          .where('meeting_id', '=', anyOf(ids))
          .where('node_id', '<>', exceptNodeId)
          .where('saved_at', '>=', since)
          .execute(),
      ),

    readAliveAt: async () => {
      const row = await read((sql) =>
        sql.selectFrom('server').selectAll().executeTakeFirstOrThrow(),
      );
      return row.alive_at;
    },

    markAlive: async (at) => {
      await read((sql) => sql.updateTable('server').set({ alive_at: at }).execute());
    },
  };
}
