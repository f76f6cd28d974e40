import {
  firstLook,
  pathOf,
  RECORD_FORMAT,
  sameStamp,
  type LibraryFile,
  type Verdict,
} from './libraryFile';
import { kindByName, mayHideDocument } from './names';
import type { Sighting, Walk } from './walk';

/** How long an incomplete file counts as being copied after it was last written. */
const COPY_PATIENCE_MS = 30_000;
/** The same, for a file that was seen to grow: that copy has stalled, and may go on. */
const STALL_PATIENCE_MS = 10 * 60_000;

const MAY_BE_ARRIVING: Verdict[] = ['unchecked', 'empty', 'cutShort', 'unreadable'];

export interface Changes {
  changed: LibraryFile[];
  removedIds: string[];
}

function recordOf(
  { folder, name, bytes, modifiedAt }: Sighting,
  before: Pick<LibraryFile, 'id' | 'addedAt' | 'copyingUntil'>,
  now: number,
): LibraryFile {
  const patientUntil =
    before.copyingUntil === null
      ? Math.min(modifiedAt, now) + COPY_PATIENCE_MS
      : now + STALL_PATIENCE_MS;
  return {
    format: RECORD_FORMAT,
    id: before.id,
    addedAt: before.addedAt,
    origin: 'shared',
    copyId: null,
    discardAt: null,
    folder,
    name,
    bytes,
    modifiedAt,
    ...firstLook(name, bytes),
    copyingUntil: patientUntil > now ? patientUntil : null,
  };
}

/** Whether a file that has not changed since the last scan has stopped being copied. */
function hasSettled({ copyingUntil, verdict }: LibraryFile, now: number): boolean {
  return copyingUntil !== null && (now >= copyingUntil || !MAY_BE_ARRIVING.includes(verdict));
}

/** Equal for a file before and after it is renamed or moved, unless its type changes too. */
function fingerprint({ name, bytes, modifiedAt }: Sighting | LibraryFile): string {
  return `${bytes} ${modifiedAt} ${kindByName(name) ?? mayHideDocument(name)}`;
}

/** Null stands for a fingerprint that several share, as files from one archive can. */
function byFingerprint<File extends Sighting | LibraryFile>(
  files: File[],
): Map<string, File | null> {
  const found = new Map<string, File | null>();
  for (const file of files) {
    const key = fingerprint(file);
    found.set(key, found.has(key) ? null : file);
  }
  return found;
}

/** A file that the walk could not reach is not known to be gone. */
function isOutOfSight(file: LibraryFile, unreadable: Set<string>): boolean {
  const steps = pathOf(file).split('/');
  return steps.some((_, last) => unreadable.has(steps.slice(0, last + 1).join('/')));
}

/** What must change in the records of the shared folder's files so that they match a walk. */
export function reconcile(
  known: LibraryFile[],
  { sightings, gaps }: Walk<Sighting['entry']>,
  now: number,
  idFor: (path: string) => string,
): Changes {
  const byPath = new Map(known.map((file) => [pathOf(file), file]));
  const unseen = new Set(known);
  const changed: LibraryFile[] = [];
  const arrivals: Sighting[] = [];

  for (const sighting of sightings) {
    const file = byPath.get(pathOf(sighting));
    if (!file) {
      arrivals.push(sighting);
      continue;
    }
    unseen.delete(file);
    if (!sameStamp(file, sighting)) changed.push(recordOf(sighting, file, now));
    else if (hasSettled(file, now)) changed.push({ ...file, copyingUntil: null });
  }

  const unreadable = new Set(gaps.unreadable);
  const gone = new Set([...unseen].filter((file) => !isOutOfSight(file, unreadable)));
  const [departed, arrived] = [byFingerprint([...gone]), byFingerprint(arrivals)];
  for (const sighting of arrivals) {
    const key = fingerprint(sighting);
    const moved = arrived.get(key) && departed.get(key);
    if (moved) {
      gone.delete(moved);
      changed.push({ ...moved, folder: sighting.folder, name: sighting.name });
    } else {
      const id = idFor(pathOf(sighting));
      changed.push(recordOf(sighting, { id, addedAt: now, copyingUntil: null }, now));
    }
  }
  return { changed, removedIds: [...gone].map(({ id }) => id) };
}
