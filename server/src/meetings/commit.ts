// What has to be written when a meeting changes.
import type { ListedMeeting } from '@paperless/shared';
import {
  heldVersions,
  hostKeyHashOf,
  listingOf,
  nextDeadline,
  type Meeting,
  type Outcome,
} from '@paperless/shared/rules';
import { differenceBy, sumBy } from 'es-toolkit';
import { writeChecked } from './checked';
import {
  afterEntry,
  atCheckpoint,
  wantsCheckpoint,
  writeCheckpoint,
  type Entry,
  type Position,
} from './journal';
import type { Commit, FileKey } from './ports';

/** Charged on top of the files, so that meetings of tiny files are not without number. */
const BYTES_PER_MEETING = 64 * 1024;

export interface Listing {
  openedAt: number;
  listed: ListedMeeting;
}

export function declaredBytesOf(meeting: Meeting): number {
  if (meeting.state === 'ended') return 0;
  return BYTES_PER_MEETING + sumBy(heldVersions(meeting), ({ bytes }) => bytes);
}

function filesOnlyIn(one: Meeting | undefined, other: Meeting | undefined): FileKey[] {
  return differenceBy(
    one ? heldVersions(one) : [],
    other ? heldVersions(other) : [],
    ({ id, version }) => `${id}/${version}`,
  ).map(({ id, version }) => ({ materialId: id, version }));
}

function listingBodyOf(meeting: Meeting | undefined): string | null {
  if (meeting?.state !== 'open') return null;
  const listing: Listing = { openedAt: meeting.openedAt ?? 0, listed: listingOf(meeting) };
  return writeChecked(listing);
}

/** Whether a change takes something from the meeting that must not stay behind in its journal. */
export function forgets(before: Meeting, after: Meeting, outcomes: Outcome[]): boolean {
  return outcomes.some((outcome) => {
    if (outcome.type === 'papersChanged') return filesOnlyIn(before, after).length > 0;
    // Its wrapped key. A device that left has already destroyed the private key that opens it.
    if (outcome.type === 'unseated') return outcome.former.departure !== 'left';
    if (outcome.type === 'remainsChanged') return 'missed' in outcome.change;
    return ['ended', 'voteClosed', 'voteWithdrawn'].includes(outcome.type);
  });
}

export interface Change {
  /** Left out for a new draft, and for the end of a meeting that cannot be read. */
  from?: { meeting: Meeting; entry: Entry };
  to: Meeting;
  position: Position;
  nodeId: string;
}

export function commitOf(change: Change): { commit: Commit; position: Position } {
  const { from, to, nodeId } = change;
  const { id, state } = to;
  const forgetting = from
    ? forgets(
        from.meeting,
        to,
        from.entry.steps.flatMap(({ outcomes }) => outcomes),
      )
    : state === 'ended';
  // The entry that ends a meeting would still hold its last view.
  const keepsEntry = from && !(forgetting && state === 'ended');
  const entry = keepsEntry ? writeChecked(from.entry) : undefined;
  const grown = afterEntry(change.position, entry ?? '');
  const checkpoint = forgetting || wantsCheckpoint(grown) ? writeCheckpoint(to) : undefined;
  const position = checkpoint ? atCheckpoint(grown.version, checkpoint) : grown;
  const { version, checkpointBytes, journalBytes } = position;
  const listing = listingBodyOf(to);
  const commit: Commit = {
    head: {
      id,
      state: to.state === 'ended' && to.deletedAt === null ? 'erasing' : state,
      version,
      dueAt: nextDeadline(to),
      bytes: declaredBytesOf(to) + checkpointBytes + journalBytes,
      hostKeyHash: hostKeyHashOf(to),
    },
    entry,
    checkpoint,
    listing: checkpoint || listing !== listingBodyOf(from?.meeting) ? listing : undefined,
    addedFiles: filesOnlyIn(to, from?.meeting),
    droppedFiles: filesOnlyIn(from?.meeting, to),
    forgets: forgetting,
    notice: { from: nodeId, meetingId: id, version, entry },
  };
  return { commit, position };
}
