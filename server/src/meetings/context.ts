import type { Pulse } from '@paperless/shared/rules';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../database/database';

/** What every part of one running server shares. */
export interface NodeContext {
  database: Database;
  /** The same on all nodes of one database, and across restarts. */
  serverId: string;
  /** This run of this process. */
  nodeId: string;
  now: () => number;
  log: FastifyBaseLogger;
}

/** What nodes tell each other: a new version, with its journal entry if that fits, or a pulse. */
export type Notice = { from: string; meetingId: string } & (
  { version: number; body?: string } | { pulse: Pulse }
);
