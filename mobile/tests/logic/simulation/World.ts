import type { RoomCommand } from '@paperless/shared';
import type { LiveMeeting } from '@paperless/shared/rules';
import { Hub } from '../hub/Hub';
import { Device } from './Device';
import { Witness } from './Witness';

/** Stands in all content that must not outlive a meeting. */
export const SECRET = 'confidential';
/** The same in the agenda and the papers' names, which the organiser's summary keeps. */
export const ON_RECORD = `${SECRET} on record`;
/** Five take their seats, and one more wants in. */
export const DEVICE_NAMES = ['Host', 'Ann', 'Bob', 'Cem', 'Dee', 'Eve'] as const;
/** A note that the app had this long to write must survive a restart. */
const NOTE_SAVED_MS = 100;

/** The hub, the devices, and what their users have been promised. */
export class World {
  readonly hub = new Hub();
  readonly witness = new Witness();
  readonly faults = this.hub.errors;
  readonly everOpen = new Set<string>();
  readonly hostIds = new Set<string>();
  readonly usedKeyHashes = new Set<string>();
  readonly devices = DEVICE_NAMES.map(
    (name) => new Device(name, this.hub, (fault) => this.faults.push(fault)),
  );
  private notes: { device: Device; seatId: string; text: string; at: number }[] = [];

  constructor() {
    this.hub.onDecision = (decision, command, actor) => {
      this.usedKeyHashes.add(actor);
      if (decision.meeting.state === 'open') {
        this.everOpen.add(decision.meeting.id);
        this.hostIds.add(decision.meeting.hostDeviceId);
      }
      // Thrown from here, it would reach the app as a failed request.
      try {
        this.witness.observe(decision, command);
      } catch (fault) {
        this.faults.push(fault);
      }
    };
  }

  openMeetings(): LiveMeeting[] {
    return [...this.hub.meetings.values()].flatMap((one) => (one.state === 'open' ? [one] : []));
  }

  send(device: Device, command: RoomCommand): void {
    const { room } = device;
    if (!room) return;
    const { meetingId } = room.seat;
    const sent = { meetingId, deviceId: device.id, command, acknowledged: false };
    this.witness.sent.push(sent);
    void device.attempt(room.send(command).then(() => (sent.acknowledged = true)));
  }

  writeNote(device: Device): void {
    const { room, state } = device;
    if (!room) return;
    const page = this.witness.sent.length * 1_000 + Math.floor(Math.random() * 1_000);
    const text = `${SECRET} ${page}`;
    room.notes.setText({ materialId: state.room.shared.view.materialId, page }, text);
    this.notes.push({ device, seatId: room.seat.id, text, at: Date.now() });
  }

  savedNotes({ room }: Device): string[] {
    return this.notes.filter(({ seatId }) => seatId === room?.seat.id).map(({ text }) => text);
  }

  kill(device: Device): void {
    const savedBy = Date.now() - NOTE_SAVED_MS;
    this.notes = this.notes.filter((note) => note.device !== device || note.at < savedBy);
    device.kill();
  }

  /** The system empties the cache. What it held of notes is then in memory alone. */
  purge(device: Device): void {
    device.disk.files.clear();
    this.notes = this.notes.filter((note) => note.device !== device);
  }
}
