import { refusal } from '@paperless/shared';
import type { LiveMeeting } from '@paperless/shared/rules';
import type { Config } from '../config';
import type { Database } from '../database/database';
import { Refused } from '../errors';
import type { Room } from './room';
import { liveMeetingOf, type Rooms } from './rooms';

/** Charged on top of the files, so that meetings of tiny files are not without number. */
const BYTES_PER_MEETING = 64 * 1024;

function sizeOf(meeting: LiveMeeting): number {
  return meeting.materials.reduce((sum, { bytes }) => sum + bytes, BYTES_PER_MEETING);
}

/** Decides whether there is room for one more meeting. Running ones are never touched. */
export class Quotas {
  /** Made before the draft is saved, so that drafts which arrive together count each other. */
  private readonly claims = new WeakMap<Room, { address: string; bytes: number }>();

  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly rooms: Rooms,
  ) {}

  claim(room: Room, draft: LiveMeeting, address: string): void {
    const bytes = sizeOf(draft);
    let stored = bytes;
    let drafts = 0;
    for (const other of this.rooms.all()) {
      const claim = this.claims.get(other);
      const { ledger } = other.replica;
      const meeting = liveMeetingOf(other);
      if (!ledger) stored += claim?.bytes ?? 0;
      else if (meeting) stored += sizeOf(meeting) + ledger.checkpointSize + ledger.journalSize;
      if (claim?.address === address && (!ledger || meeting?.state === 'draft')) drafts += 1;
    }
    if (drafts >= this.config.MAX_DRAFTS_PER_ADDRESS) {
      throw new Refused(refusal('tooManyDrafts', { retryAfterMs: 60_000 }));
    }
    if (stored > this.config.MAX_STORAGE_MB * 2 ** 20 || !this.database.hasRoomFor(bytes)) {
      throw new Refused('storageFull');
    }
    this.claims.set(room, { address, bytes });
  }
}
