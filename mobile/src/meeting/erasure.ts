import type { ExitCause, Seat } from '../store/seatSlice';
import type { Ports } from './ports';
import type { SeatRecords } from './seatRecords';

export const ERASE_RETRY_MS = 2_000;

/** The folders that belong to no seat, as a crash or cleared records leave them. */
export async function sweepOrphans({ folders }: Ports, records: SeatRecords): Promise<void> {
  // Folders first: a seat is always recorded before its folder is made.
  const folderIds = await folders.ids().catch(() => []);
  const owners = await records.ids();
  const orphans = folderIds.filter((id) => !owners.includes(id));
  await Promise.allSettled(orphans.map((id) => folders.open(id).remove('everything')));
}

/**
 * The one erasing routine, for every cause. It may be repeated, and its first step lets a launch
 * finish it. Expiry spares the notes and the seat. Returns whether the erasure is verified.
 */
export async function erase(
  ports: Ports,
  records: SeatRecords,
  seat: Seat,
  cause: ExitCause | 'expired',
  /** Resolves once nothing more is written to the folder, and no viewer has its files open. */
  released?: Promise<unknown>,
): Promise<boolean> {
  const expiry = cause === 'expired';
  const scope = expiry ? 'handouts' : 'everything';
  const folder = ports.folders.open(seat.id);
  const intent = records.save(seat, expiry ? { stage: 'seated' } : { stage: 'erasing', cause });
  // A disk too full for the intent must not keep the files.
  await Promise.allSettled([intent, released]);
  // Keys go first. Nor must a failing keychain keep the files.
  const keysGone = expiry ? undefined : ports.keys.destroy(seat);
  await Promise.allSettled([keysGone]);
  try {
    await released;
    await folder.remove(scope);
    await keysGone;
    if (await folder.holds(scope)) return false;
    if (!expiry) await records.save(seat, { stage: 'erased', cause, erasedAt: ports.now() });
    return true;
  } catch {
    return false;
  }
}
