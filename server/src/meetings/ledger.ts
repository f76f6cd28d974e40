import {
  decide,
  nextDeadline,
  withPulse,
  type Command,
  type Decision,
  type Meeting,
  type Pulse,
} from '@paperless/shared/rules';
import type { Lock, Sql } from '../database/database';
import {
  appendEntry,
  deleteContent,
  writeCheckpoint,
  type Versioned,
} from '../database/meetingQueries';
import type { Notice } from './context';

/** All that the rules were given besides the meeting, so that a replay decides the same. */
export interface Entry {
  pulse: Pulse | null;
  command: Command;
  actor: string;
  at: number;
}

/**
 * A meeting as the database holds it: a checkpoint and a journal of the commands since. A stroke
 * is therefore one small row, and another node gets a command's events by replaying it.
 */
export interface Ledger {
  meeting: Meeting;
  version: number;
  checkpointSize: number;
  journalSize: number;
}

/** What a row takes besides its body, on SQLite. */
const ROW_BYTES = 4_096;

/** A checkpoint is rewritten only once the journal has outgrown it, so the work stays linear. */
function wantsCheckpoint({ checkpointSize, journalSize }: Ledger): boolean {
  return journalSize > 2 * checkpointSize + 128 * ROW_BYTES;
}

export function ledgerFrom({ version, body }: Versioned): Ledger {
  const meeting = JSON.parse(body) as Meeting;
  return { meeting, version, checkpointSize: body.length, journalSize: 0 };
}

export function advance(ledger: Ledger, meeting: Meeting, entryBody: string): Ledger {
  const journalSize = ledger.journalSize + ROW_BYTES + entryBody.length;
  return { ...ledger, meeting, version: ledger.version + 1, journalSize };
}

export function replay({ meeting }: Ledger, { pulse, command, actor, at }: Entry): Decision {
  return decide(withPulse(meeting, pulse), command, actor, at);
}

export interface Saving {
  nodeId: string;
  /** Left out for a new draft. */
  entryBody?: string;
  alongside?: (sql: Sql) => Promise<void>;
  erases?: boolean;
}

export async function save(lock: Lock, ledger: Ledger, saving: Saving): Promise<Ledger> {
  const { meeting, version } = ledger;
  const { id } = meeting;
  const { entryBody: body, alongside, erases } = saving;
  const ended = meeting.state === 'ended';
  const checkpoint = ended || !body || wantsCheckpoint(ledger) ? JSON.stringify(meeting) : null;
  const notice: Notice = { from: saving.nodeId, meetingId: id, version };
  await lock.write({
    erases,
    notices: () => [JSON.stringify({ ...notice, body }), JSON.stringify(notice)],
    run: async (sql) => {
      await alongside?.(sql);
      if (ended) await deleteContent(sql, id);
      else if (body) await appendEntry(sql, id, { version, body });
      if (checkpoint === null) return;
      const expires_at = ended ? nextDeadline(meeting) : null;
      await writeCheckpoint(sql, { id, version, ended: ended ? 1 : 0, expires_at }, checkpoint);
    },
  });
  return checkpoint ? { ...ledger, checkpointSize: checkpoint.length, journalSize: 0 } : ledger;
}
