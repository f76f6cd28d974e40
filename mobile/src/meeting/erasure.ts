import { vacated, type Exit } from '../store/seatSlice';
import type { SeatRecords, SeatRecord } from './seatRecords';
import type { Ports } from './ports';

/** The folders that belong to no seat, as a crash or cleared records leaves them. */
export async function sweepOrphans({ folders }: Ports, seats: SeatRecords): Promise<void> {
  // Folders first: a seat is always recorded before its folder is made.
  const folderIds = await folders.ids().catch(() => []);
  const owners = await seats.ids();
  const orphans = folderIds.filter((id) => !owners.includes(id));
  await Promise.allSettled(orphans.map((id) => folders.open(id).remove('everything')));
}

/**
 * The one erasing routine, for every cause. It may be repeated, and its first step lets a launch
 * finish it. Expiry spares the notes and the seat. Returns whether the erasure is verified.
 */
export async function erase(
  ports: Ports,
  seats: SeatRecords,
  seat: SeatRecord,
  cause: Exit['cause'],
  stopWriting: () => Promise<void>,
): Promise<boolean> {
  const expiry = cause === 'expired';
  const scope = expiry ? 'handouts' : 'everything';
  const folder = ports.folders.open(seat.id);
  const show = (status: Exit['status']): void => {
    // A seat that was never admitted has shown nothing, and goes without a word.
    if (seat.serverId === null) return;
    ports.store.dispatch(
      vacated({ exit: { meetingId: seat.meetingId, hosts: seat.hosts, cause, status } }),
    );
  };

  // A disk too full for the intent must not keep the files.
  const intent = seats
    .update(seat, expiry ? { expired: true } : { stage: 'erasing', cause })
    .catch(() => undefined);
  const stopped = stopWriting();
  // Closes the viewers and empties the store. A retry goes on showing the failure.
  if (ports.store.getState().seat.exit?.status !== 'failed') show('erasing');
  await Promise.all([intent, stopped]);
  try {
    await Promise.all([ports.viewers.release(), folder.remove(scope)]);
    if (await folder.holds(scope)) throw new Error('The folder is still there');
    if (!expiry) await seats.update(seat, { stage: 'erased', erasedAt: ports.now() });
  } catch {
    show('failed');
    return false;
  }
  if (!expiry) show('erased');
  return true;
}
