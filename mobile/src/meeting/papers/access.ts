import { hexToBytes } from '@noble/hashes/utils.js';
import type { AppState } from '../../store';
import { selectSeat } from '../../store/selectors';
import { whenState } from '../../store/whenState';
import type { Ports } from '../ports';
import { pause } from '../timing';
import type { PaperContext } from './context';

/** How long a restarted tablet waits to hear what was withdrawn, before it shows what it has. */
const MANIFEST_PATIENCE_MS = 2_000;

/** The key under which this seat's notes and papers are stored. */
export async function keyOf({ store, keys }: Ports, signal: AbortSignal): Promise<Uint8Array> {
  const { storageKey } = await whenState(
    store,
    (state) => (hasNoKey(state) ? null : state.room.meeting),
    signal,
  );
  if (storageKey !== null) return hexToBytes(storageKey);
  return keys.meetingKey(await whenState(store, selectSeat, signal));
}

/** A room that release 0.2.0 cached has no key until its server is reached. */
function hasNoKey({ room }: AppState): boolean {
  return room.meeting?.keyCheck === null && room.meeting.storageKey === null;
}

/** Resolves once the meeting can be read, the notes are back, and the manifest is not a stale one. */
export function whenFitToShow(
  { ports: { store }, key }: PaperContext,
  isJustAdmitted: boolean,
  signal: AbortSignal,
): Promise<unknown> {
  const heard = (): Promise<unknown> =>
    whenState(store, ({ connection }) => connection.status !== 'connecting', signal);
  return Promise.all([
    Promise.race([key, whenState(store, hasNoKey, signal)]),
    whenState(store, ({ notes }) => !notes.locked, signal),
    isJustAdmitted || Promise.race([heard(), pause(MANIFEST_PATIENCE_MS)]),
  ]);
}
