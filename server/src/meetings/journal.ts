// How a meeting is stored: a checkpoint of all of it, and a journal of the outcomes since.
import type { Meeting, Outcome, Pulse } from '@paperless/shared/rules';
import { fromRelease020 } from '../database/release020/toMeeting';
import type { Meeting020 } from '../database/release020/meeting';
import { readChecked, writeChecked } from './checked';

/** Raise it when `Meeting` changes shape after a release, and read the old one below. */
const FORMAT = 2;
/** What a row takes besides its body, on SQLite. */
const ROW_BYTES = 4_096;

type Checkpoint = { format: 1; meeting: Meeting020 } | { format: typeof FORMAT; meeting: Meeting };

/** What one command led to. */
export interface Step {
  at: number;
  outcomes: Outcome[];
}

/** The commands that were committed together, and the view from which they started. */
export interface Entry {
  pulse: Pulse | null;
  steps: Step[];
}

/** How far a meeting's journal has grown. */
export interface Position {
  version: number;
  checkpointBytes: number;
  journalBytes: number;
  /** The checkpoint is missing, or in an earlier format. */
  checkpointOwed: boolean;
}

export const UNSAVED: Position = { ...atCheckpoint(0, ''), checkpointOwed: true };

export function atCheckpoint(version: number, body: string): Position {
  return { version, checkpointBytes: body.length, journalBytes: 0, checkpointOwed: false };
}

export function afterEntry(position: Position, body: string): Position {
  const journalBytes = position.journalBytes + ROW_BYTES + body.length;
  return { ...position, version: position.version + 1, journalBytes };
}

/** A checkpoint is rewritten only once the journal has outgrown it, so the work stays linear. */
export function wantsCheckpoint(position: Position): boolean {
  const { checkpointOwed, checkpointBytes, journalBytes } = position;
  return checkpointOwed || journalBytes > 2 * checkpointBytes + 128 * ROW_BYTES;
}

export function writeCheckpoint(meeting: Meeting): string {
  return writeChecked({ format: FORMAT, meeting } satisfies Checkpoint);
}

export function readCheckpoint(body: string): { meeting: Meeting; outdated: boolean } {
  const checkpoint = readChecked<Checkpoint>(body);
  switch (checkpoint.format) {
    case FORMAT:
      return { meeting: checkpoint.meeting, outdated: false };
    case 1:
      return { meeting: fromRelease020(checkpoint.meeting), outdated: true };
    default:
      throw new Error('The checkpoint was written by a newer release.');
  }
}
