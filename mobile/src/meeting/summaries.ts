import { TIMINGS } from '@paperless/shared';
import { failureCode, type FailureCode } from '../api/failure';
import type { SeatAddress } from '../api/meetings';
import type { RoomState } from '../store/roomState';
import type { Seat } from '../store/seatSlice';
import { summaryChanged, summaryDeleted, type Summary } from '../store/summariesSlice';
import type { Ports } from './ports';
import { withAttendees, withNews, withPapers } from './proceedings';
import { decode, encode, KEY_PREFIXES, readAllUnder } from './storedFormat';

/** The server has dropped the receipts, or lost the meeting. */
const FORGOTTEN: (FailureCode | null)[] = ['hostOnly', 'unknownMeeting'];

/** The host's summaries, in private storage that erasure leaves alone. */
export class Summaries {
  constructor(private readonly ports: Ports) {
    // Or this tab's next write, if only of a receipt, would undo the minutes typed in another.
    ports.otherTabs.onStored((key, text) => {
      const summary = key.startsWith(KEY_PREFIXES.summary) && decode<Summary>(text);
      if (summary) ports.store.dispatch(summaryChanged(summary));
    });
  }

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
    const known = this.find(meetingId);
    const { title, openedAt, hostDeviceId, locked, agenda, agendaLinks, materials } = room.meeting;
    void this.save({
      ...known,
      meetingId,
      serverUrl,
      title,
      openedAt,
      hostDeviceId,
      locked,
      agenda,
      agendaLinks,
      papers: withPapers(known?.papers ?? [], materials),
      pages: materials.reduce((sum, { pageCount }) => sum + (pageCount ?? 0), 0),
      ...withNews(known ?? { attendees: [], votes: [] }, room),
      heardAt: this.ports.now(),
      end: null,
    });
  }

  /** Resolves to whether the change is stored. */
  async update(
    meetingId: string,
    change: (summary: Summary) => Partial<Summary>,
  ): Promise<boolean> {
    const summary = this.find(meetingId);
    return summary !== undefined && this.save({ ...summary, ...change(summary) });
  }

  async close(meetingId: string, end: NonNullable<Summary['end']>): Promise<void> {
    const summary = this.find(meetingId);
    if (summary && !summary.end) await this.save({ ...summary, end });
  }

  /**
   * Asks the server for what the host missed and for the receipts. Returns whether it can still
   * tell more, and rejects with a Failure if it cannot be asked.
   */
  async refresh(meetingId: string): Promise<boolean> {
    const { api, secrets } = this.ports;
    const seatKey = await secrets.getItem(KEY_PREFIXES.summaryKey + meetingId);
    const { serverUrl, end, deletedAt } = this.find(meetingId) ?? {};
    if (seatKey === null || !serverUrl || !end) return false;
    if (this.ports.now() - end.at > TIMINGS.receiptRetention) return false;
    const seat = { serverUrl, meetingId, seatKey };
    try {
      if (!end.collected) await this.collectMissed(seat);
      const [receipts, status] = await Promise.all([
        api.receipts(seat),
        deletedAt === undefined ? api.status(seat) : { deletedAt },
      ]);
      await this.update(meetingId, ({ attendees }) => ({
        attendees: withAttendees(attendees, receipts),
        deletedAt: status.deletedAt,
      }));
      return true;
    } catch (error) {
      if (FORGOTTEN.includes(failureCode(error))) return false;
      // After a Leave that the server has yet to hear, the meeting goes on.
      if (failureCode(error) === 'stillSeated') return true;
      throw error;
    }
  }

  async remove(meetingId: string): Promise<void> {
    await this.ports.records.removeItem(KEY_PREFIXES.summary + meetingId);
    await this.ports.secrets.removeItem(KEY_PREFIXES.summaryKey + meetingId);
    await this.ports.keys.destroyRecordKey(meetingId);
    this.ports.store.dispatch(summaryDeleted(meetingId));
  }

  /** The server forgets its copy only once this device has stored its own. */
  private async collectMissed(seat: SeatAddress): Promise<void> {
    const missed = await this.ports.api.missed(seat);
    const summary = this.find(seat.meetingId);
    if (!summary?.end) return;
    const isEmpty = Object.values(missed).every(({ length }) => length === 0);
    // An empty record may be one that has lapsed.
    const inTime = !isEmpty || this.ports.now() - summary.heardAt < TIMINGS.missedRecord;
    if (!isEmpty && (await this.update(seat.meetingId, (known) => withNews(known, missed))))
      await this.ports.api.forgetMissed(seat);
    const end = { ...summary.end, collected: inTime ? 'inTime' : 'late' } as const;
    if (await this.update(seat.meetingId, () => ({ end })))
      await this.ports.keys.destroyRecordKey(seat.meetingId);
  }

  private find(meetingId: string): Summary | undefined {
    return this.ports.store.getState().summaries[meetingId];
  }

  /** A failed write must not disturb the meeting; the next one carries everything again. */
  private async save(summary: Summary): Promise<boolean> {
    this.ports.store.dispatch(summaryChanged(summary));
    return this.ports.records
      .setItem(KEY_PREFIXES.summary + summary.meetingId, encode(summary))
      .then(
        () => true,
        () => false,
      );
  }
}
