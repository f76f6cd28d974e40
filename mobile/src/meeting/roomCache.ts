import { LITE_LIMITS } from '@paperless/shared';
import { throttle } from 'es-toolkit/function/throttle';
import type { MeetingFolder } from '../device/storage/meetingFolder';
import type { AppStore } from '../store';
import { waitsForConnection } from '../store/connectionSlice';
import { roomRestored } from '../store/roomSlice';
import type { RoomState } from '../store/roomState';
import { paused } from '../store/roomView';
import { selectPresents } from '../store/selectors';
import { decode, encode } from './storedFormat';

const WRITE_INTERVAL_MS = 2_000;

/** Release 0.2.0 cached a meeting with fixed papers, no keys, and nothing but plain attendees. */
function upgraded(room: Partial<RoomState>): Partial<RoomState> {
  const { meeting, attendees = [] } = room;
  if (!meeting || meeting.limits) return room;
  return {
    ...room,
    meeting: {
      ...meeting,
      materials: meeting.materials.map((material) => ({ ...material, version: 1 })),
      agendaLinks: [],
      limits: LITE_LIMITS,
      keyCheck: null,
      storageKey: null,
      withheldMaterialIds: [],
      withholdings: {},
      incoming: [],
      lastVersions: {},
    },
    attendees: attendees.map((attendee) => ({ ...attendee, screen: false, voting: true })),
  };
}

/** Keeps the room in the meeting's folder, so that a tablet restarted offline can go on reading. */
export function keepRoomCached(store: AppStore, folder: MeetingFolder): () => void {
  const cached = decode<Partial<RoomState>>(folder.cachedRoom());
  if (cached) store.dispatch(roomRestored(upgraded(cached)));

  function serialise(): string {
    const state = store.getState();
    const { room } = state;
    const { view } = (selectPresents(state) && room.own) || room.shared;
    // What is timed means nothing after a restart, and any snapshot's view is newer.
    const shared = { view: { ...paused(view), seq: -1 }, at: 0 };
    return encode({
      ...room,
      shared,
      // The cache lags, so it can hold a ballot that was since changed. The rest repeats safely.
      outbox: room.outbox.filter(waitsForConnection),
      own: null,
      lookAhead: null,
      held: null,
      highlight: null,
      offer: null,
      offerAnswer: null,
      countdown: null,
      break: null,
    });
  }

  const writes = throttle(() => {
    try {
      folder.cacheRoom(serialise);
    } catch {
      // On a full disk the meeting goes on; only a restart without a connection needs this.
    }
  }, WRITE_INTERVAL_MS);
  let written = store.getState().room;
  const unsubscribe = store.subscribe(() => {
    const { room } = store.getState();
    if (room === written || !room.meeting) return;
    written = room;
    writes();
  });
  return () => {
    unsubscribe();
    writes.cancel();
  };
}
