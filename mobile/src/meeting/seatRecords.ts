import type { ExitCause, Seat, Wait } from '../store/seatSlice';
import type { Ports } from './ports';
import { encode, KEY_PREFIXES, keysUnder, readAllUnder } from './storedFormat';

const SEAT_KEY_BYTES = 32;

/** A seat as stored, from before its first request until the server has its receipt. */
export interface SeatRecord extends Seat {
  stage: 'requested' | 'seated' | 'erasing' | 'erased';
  cause: ExitCause | null;
  erasedAt: number | null;
  /** Set on a request that is waiting at the door, which a reload takes up again. */
  wait?: Wait;
  /** Which of a browser's tabs does the waiting: the one that was opened last. */
  tabId?: string;
}

type Standing = Pick<SeatRecord, 'stage'> & Partial<SeatRecord>;

/** Seats on disk, one record each and always read afresh, since two browser tabs share them. */
export class SeatRecords {
  constructor(private readonly ports: Ports) {}

  async all(): Promise<SeatRecord[]> {
    const stored = await readAllUnder<SeatRecord>(this.ports.records, KEY_PREFIXES.seat);
    return Promise.all(
      stored.map(async (seat) => ({
        ...seat,
        // A seat whose key is lost can still learn of the end, and be left.
        seatKey:
          (await this.ports.secrets.getItem(KEY_PREFIXES.seatKey + seat.id)) ??
          this.ports.randomHex(SEAT_KEY_BYTES),
      })),
    );
  }

  /** Includes records that this release cannot read, whose folders are therefore no orphans. */
  async ids(): Promise<string[]> {
    return (await keysUnder(this.ports.records, KEY_PREFIXES.seat)).map((key) =>
      key.slice(KEY_PREFIXES.seat.length),
    );
  }

  /** Not stored until it is added. */
  newSeat(request: Pick<Seat, 'serverUrl' | 'meetingId' | 'hosts' | 'screen'>): Seat {
    const { ports } = this;
    const contact = { unheardMs: 0, checkedAt: ports.now(), expired: false };
    return {
      ...request,
      ...contact,
      id: ports.newId(),
      seatKey: ports.randomHex(SEAT_KEY_BYTES),
      serverId: null,
    };
  }

  /** Stores the seat with its key. */
  async add(seat: Seat, standing: Standing): Promise<SeatRecord> {
    await this.ports.secrets.setItem(KEY_PREFIXES.seatKey + seat.id, seat.seatKey);
    return this.save(seat, standing);
  }

  async save(seat: Seat, standing: Standing): Promise<SeatRecord> {
    const record = { ...seat, cause: null, erasedAt: null, wait: undefined, ...standing };
    const text = encode({ ...record, seatKey: undefined });
    await this.ports.records.setItem(KEY_PREFIXES.seat + seat.id, text);
    return record;
  }

  /** The record goes last, as no key store can be listed: a launch finishes from there. */
  async forget(seat: Seat): Promise<void> {
    await this.ports.keys.destroy(seat);
    await this.ports.secrets.removeItem(KEY_PREFIXES.seatKey + seat.id);
    await this.ports.records.removeItem(KEY_PREFIXES.seat + seat.id);
  }
}
