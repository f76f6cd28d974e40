import { MEBIBYTE, refusal } from '@paperless/shared';
import type { LiveMeeting } from '@paperless/shared/rules';
import { sumBy } from 'es-toolkit';
import { Refused } from '../errors';
import { declaredBytesOf } from './commit';
import type { Lock, MeetingStore } from './ports';

export interface QuotaSettings {
  MAX_STORAGE_MB: number;
  MAX_DRAFTS_PER_ADDRESS: number;
}

interface Claim {
  address: string;
  bytes: number;
  saved: boolean;
}

/** Decides whether there is room for one more meeting or file. Running ones are never touched. */
export class Quotas {
  /** By meeting id. In memory, so that the database holds no addresses. */
  private readonly claims = new Map<string, Claim>();

  constructor(
    private readonly settings: QuotaSettings,
    private readonly store: MeetingStore,
  ) {}

  async checkRoomFor(bytes: number, lock: Lock): Promise<void> {
    this.checkFit(bytes, await this.readUsedBytes(lock));
  }

  /** Made before the draft is saved, so that drafts which arrive together count each other. */
  async claim(draft: LiveMeeting, address: string, lock: Lock): Promise<void> {
    const used = await this.readUsedBytes(lock);
    const drafts = [...this.claims.values()].filter((claim) => claim.address === address);
    if (drafts.length >= this.settings.MAX_DRAFTS_PER_ADDRESS) {
      throw new Refused(refusal('tooManyDrafts', { retryAfterMs: 60_000 }));
    }
    const bytes = declaredBytesOf(draft);
    this.checkFit(bytes, used);
    this.claims.set(draft.id, { address, bytes, saved: false });
  }

  /** The draft is saved by now, or will never be. */
  settle(id: string): void {
    const claim = this.claims.get(id);
    if (claim) claim.saved = true;
  }

  private checkFit(bytes: number, used: number): void {
    const unsaved = sumBy([...this.claims.values()], (claim) => (claim.saved ? 0 : claim.bytes));
    const total = used + unsaved + bytes;
    if (total > this.settings.MAX_STORAGE_MB * MEBIBYTE || !this.store.hasRoomFor(bytes)) {
      throw new Refused('storageFull');
    }
  }

  /** Also forgets the claims of meetings that are drafts no longer. */
  private async readUsedBytes(lock: Lock): Promise<number> {
    const saved = [...this.claims].filter(([, claim]) => claim.saved);
    const { bytes, draftIds } = await lock.readUsage();
    const drafts = new Set(draftIds);
    for (const [id] of saved) if (!drafts.has(id)) this.claims.delete(id);
    return bytes;
  }
}
