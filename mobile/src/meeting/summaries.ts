import type { RoomState } from '../store/roomState';
import type { Seat } from '../store/seatSlice';
import {
  summaryChanged,
  summaryDeleted,
  type Summary,
  type SummaryAttendee,
} from '../store/summariesSlice';
import type { Ports } from './ports';
import { encode, KEY_PREFIXES, readAllUnder } from './storedFormat';

function merged(
  known: SummaryAttendee[],
  news: (Partial<SummaryAttendee> & { deviceId: string })[],
): SummaryAttendee[] {
  const byDevice = new Map(known.map((attendee) => [attendee.deviceId, attendee]));
  for (const change of news) {
    byDevice.set(change.deviceId, {
      displayName: null,
      erasedAt: null,
      ...byDevice.get(change.deviceId),
      ...change,
    });
  }
  return [...byDevice.values()];
}

/** The host's summaries, in private storage that erasure leaves alone. */
export class Summaries {
  constructor(private readonly ports: Ports) {}

  async load(): Promise<void> {
    for (const summary of await readAllUnder<Summary>(this.ports.records, KEY_PREFIXES.summary)) {
      this.ports.store.dispatch(summaryChanged(summary));
    }
  }

  /** Keeps a copy of the seat's key, which reads the receipts after the seat is forgotten. */
  keepKey({ meetingId, seatKey }: Seat): Promise<void> {
    return this.ports.secrets.setItem(KEY_PREFIXES.summaryKey + meetingId, seatKey);
  }

  record({ meetingId, serverUrl }: Seat, room: RoomState): void {
    if (!room.meeting) return;
    const seen = [...room.attendees, ...room.formerAttendees];
    void this.save({
      meetingId,
      serverUrl,
      title: room.meeting.title,
      openedAt: room.meeting.openedAt,
      pages: room.meeting.materials.reduce((sum, { pageCount }) => sum + (pageCount ?? 0), 0),
      attendees: merged(
        this.find(meetingId)?.attendees ?? [],
        seen.map(({ deviceId, displayName }) => ({ deviceId, displayName })),
      ),
      votes: room.votes.flatMap(({ subject, closedAt, tally }) =>
        closedAt !== null && tally ? [{ subject, closedAt, tally }] : [],
      ),
      heardAt: this.ports.now(),
      end: null,
    });
  }

  async close(meetingId: string, end: NonNullable<Summary['end']>): Promise<void> {
    const summary = this.find(meetingId);
    if (summary && !summary.end) await this.save({ ...summary, end });
  }

  /** Rejects with a Failure if the server cannot be asked. */
  async refreshReceipts(meetingId: string): Promise<void> {
    const seatKey = await this.ports.secrets.getItem(KEY_PREFIXES.summaryKey + meetingId);
    const serverUrl = this.find(meetingId)?.serverUrl;
    if (seatKey === null || serverUrl === undefined) return;
    const receipts = await this.ports.api.receipts({ serverUrl, meetingId, seatKey });
    const summary = this.find(meetingId);
    if (summary) await this.save({ ...summary, attendees: merged(summary.attendees, receipts) });
  }

  async remove(meetingId: string): Promise<void> {
    await this.ports.records.removeItem(KEY_PREFIXES.summary + meetingId);
    await this.ports.secrets.removeItem(KEY_PREFIXES.summaryKey + meetingId);
    this.ports.store.dispatch(summaryDeleted(meetingId));
  }

  private find(meetingId: string): Summary | undefined {
    return this.ports.store.getState().summaries[meetingId];
  }

  /** A failed write must not disturb the meeting; the next one carries everything again. */
  private async save(summary: Summary): Promise<void> {
    this.ports.store.dispatch(summaryChanged(summary));
    await this.ports.records
      .setItem(KEY_PREFIXES.summary + summary.meetingId, encode(summary))
      .catch(() => undefined);
  }
}
