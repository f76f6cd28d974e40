import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import {
  keyCheckOf,
  keyHashOf,
  meetingKeyContext,
  newKey,
  recordKeyOf,
  type ContentKeys,
  type KeyPair,
  type Wrapping,
} from '@paperless/shared/sealing';
import type { Secrets } from '../../platform/storage/secrets';
import type { SeatAddress } from '../meetings';

export interface KeyringPorts {
  secrets: Secrets;
  /** Where the meeting's key may outlive the app's run. A browser has no such place. */
  keychain: Secrets | null;
  loadWrapping(): Promise<Wrapping>;
}

/** What this run of the app knows of one seat's keys. */
interface Ring {
  pair?: Promise<KeyPair>;
  keys: ContentKeys;
  waiters: ((meetingKey: Uint8Array) => void)[];
}

function recordKeyName(meetingId: string): string {
  return `recordKey.${meetingId}`;
}

function namesOf({
  seatKey,
  meetingId,
}: SeatAddress): Record<'pair' | 'meeting' | 'record', string> {
  const seat = keyHashOf(seatKey);
  return {
    pair: `keyPair.${seat}`,
    meeting: `meetingKey.${seat}`,
    record: recordKeyName(meetingId),
  };
}

/** Every key that a device has for sealing: each seat's pair, and its meeting's key. */
export class Keyring {
  private readonly rings = new Map<string, Ring>();

  constructor(private readonly ports: KeyringPorts) {}

  /** Stays pending until another device, or the server's wrapped copy, has supplied it. */
  async meetingKey(seat: SeatAddress): Promise<Uint8Array> {
    const ring = this.ringOf(seat);
    await this.recall(seat);
    return ring.keys.meetingKey ?? new Promise((resolve) => ring.waiters.push(resolve));
  }

  /** Erasure's first step. Without these, what the seat stored sealed can never be read again. */
  async destroy(seat: SeatAddress): Promise<void> {
    const { pair, meeting } = namesOf(seat);
    const making = this.rings.get(seat.seatKey)?.pair;
    this.forget(seat);
    await making?.catch(() => undefined);
    await this.ports.keychain?.removeItem(meeting);
    await this.ports.secrets.removeItem(pair);
  }

  /** For a tab whose seat another has taken: what is stored is now that one's. */
  forget(seat: SeatAddress): void {
    this.rings.delete(seat.seatKey);
  }

  /** The keys at hand just now. The same object for as long as they stay the same. */
  contentKeys(seat: SeatAddress): ContentKeys {
    return this.ringOf(seat).keys;
  }

  /** Made and stored on first use, before the request that names its public half. */
  pair(seat: SeatAddress): Promise<KeyPair> {
    const ring = this.ringOf(seat);
    ring.pair ??= this.storedPair(seat).catch((error: unknown) => {
      ring.pair = undefined;
      throw error;
    });
    return ring.pair;
  }

  /** The host's first step. A repeated request gets the same key. */
  async createMeetingKey(seat: SeatAddress): Promise<Uint8Array> {
    const meetingKey = this.contentKeys(seat).meetingKey ?? newKey();
    await this.keep(seat, this.ringOf(seat), meetingKey);
    return meetingKey;
  }

  async wrapFor(
    { meetingId }: SeatAddress,
    publicKey: string,
    meetingKey: Uint8Array,
  ): Promise<string> {
    return (await this.ports.loadWrapping()).wrap(
      publicKey,
      meetingKeyContext(meetingId),
      meetingKey,
    );
  }

  async unwrap(seat: SeatAddress, context: string, wrapped: string): Promise<Uint8Array | null> {
    return (await this.ports.loadWrapping()).unwrap(await this.pair(seat), context, wrapped);
  }

  /** Takes a wrapped meeting key if it is the one that the meeting names. */
  async accept(seat: SeatAddress, wrappedKey: string, keyCheck: string): Promise<boolean> {
    const ring = this.ringOf(seat);
    const meetingKey = await this.unwrap(seat, meetingKeyContext(seat.meetingId), wrappedKey);
    if (!meetingKey || keyCheckOf(meetingKey) !== keyCheck) return false;
    await this.keep(seat, ring, meetingKey);
    return true;
  }

  /** The organiser's, for results that it collects after the end. */
  async keepRecordKey(seat: SeatAddress): Promise<void> {
    const { recordKey } = this.contentKeys(seat);
    if (recordKey) await this.ports.secrets.setItem(namesOf(seat).record, bytesToHex(recordKey));
  }

  async recordKeys(seat: SeatAddress): Promise<ContentKeys> {
    const stored = await this.ports.secrets.getItem(namesOf(seat).record);
    return {
      meetingId: seat.meetingId,
      meetingKey: null,
      recordKey: stored ? hexToBytes(stored) : null,
    };
  }

  destroyRecordKey(meetingId: string): Promise<void> {
    return this.ports.secrets.removeItem(recordKeyName(meetingId));
  }

  private ringOf({ seatKey, meetingId }: SeatAddress): Ring {
    const ring = this.rings.get(seatKey) ?? {
      keys: { meetingId, meetingKey: null, recordKey: null },
      waiters: [],
    };
    this.rings.set(seatKey, ring);
    return ring;
  }

  private async storedPair(seat: SeatAddress): Promise<KeyPair> {
    const stored = await this.ports.secrets.getItem(namesOf(seat).pair);
    if (stored) return JSON.parse(stored) as KeyPair;
    const pair = await (await this.ports.loadWrapping()).newKeyPair();
    await this.ports.secrets.setItem(namesOf(seat).pair, JSON.stringify(pair));
    return pair;
  }

  private async recall(seat: SeatAddress): Promise<void> {
    const ring = this.ringOf(seat);
    if (ring.keys.meetingKey) return;
    const stored = await this.ports.keychain?.getItem(namesOf(seat).meeting);
    if (stored) this.hold(ring, hexToBytes(stored));
  }

  /** A key that arrives after its seat's erasure must not be stored again. */
  private async keep(seat: SeatAddress, ring: Ring, meetingKey: Uint8Array): Promise<void> {
    if (this.rings.get(seat.seatKey) !== ring) return;
    this.hold(ring, meetingKey);
    await this.ports.keychain?.setItem(namesOf(seat).meeting, bytesToHex(meetingKey));
  }

  private hold(ring: Ring, meetingKey: Uint8Array): void {
    ring.keys = { ...ring.keys, meetingKey, recordKey: recordKeyOf(meetingKey) };
    for (const resolve of ring.waiters.splice(0)) resolve(meetingKey);
  }
}
