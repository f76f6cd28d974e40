import type { SeatAddress } from '../api/meetings';
import type { ExitCause } from '../store/seatSlice';
import type { Ports } from './ports';
import { encode, KEY_PREFIXES, keysUnder, readAllUnder } from './storedFormat';

const SEAT_KEY_BYTES = 32;

/** A seat, from before its first request until the server has its receipt. It holds no content. */
export interface SeatRecord extends SeatAddress {
  /** Also names the seat's folder. */
  id: string;
  hosts: boolean;
  stage: 'requested' | 'seated' | 'erasing' | 'erased';
  /** Known once admitted. Only this server can declare the meeting over. */
  serverId: string | null;
  /** How long the server had been out of reach at `checkedAt`. */
  unheardMs: number;
  checkedAt: number;
  expired: boolean;
  cause: ExitCause | null;
  erasedAt: number | null;
}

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

  async create(
    request: Pick<SeatRecord, 'serverUrl' | 'meetingId' | 'hosts'>,
  ): Promise<SeatRecord> {
    const seat: SeatRecord = {
      ...request,
      id: this.ports.newId(),
      seatKey: this.ports.randomHex(SEAT_KEY_BYTES),
      stage: 'requested',
      serverId: null,
      unheardMs: 0,
      checkedAt: this.ports.now(),
      expired: false,
      cause: null,
      erasedAt: null,
    };
    await this.record(seat);
    return seat;
  }

  async record(seat: SeatRecord): Promise<void> {
    await this.ports.secrets.setItem(KEY_PREFIXES.seatKey + seat.id, seat.seatKey);
    await this.update(seat, {});
  }

  /** Changes the seat in memory at once, so that a later write never brings back an older stage. */
  update(seat: SeatRecord, change: Partial<SeatRecord>): Promise<void> {
    Object.assign(seat, change);
    return this.ports.records.setItem(
      KEY_PREFIXES.seat + seat.id,
      encode({ ...seat, seatKey: undefined }),
    );
  }

  /** The record goes last, as no key store can be listed: a launch finishes from there. */
  async forget(seat: SeatRecord): Promise<void> {
    if (seat.stage !== 'erased') {
      await this.update(seat, { stage: 'erased', cause: 'left', erasedAt: this.ports.now() });
    }
    await this.ports.secrets.removeItem(KEY_PREFIXES.seatKey + seat.id);
    await this.ports.records.removeItem(KEY_PREFIXES.seat + seat.id);
  }
}
