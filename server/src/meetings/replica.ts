import {
  pulseOf,
  replay,
  withPulse,
  type Decision,
  type Meeting,
  type MeetingEvent,
  type Outcome,
  type Pulse,
} from '@paperless/shared/rules';
import { Audience } from './audience';
import { Damaged, readChecked, readIntact } from './checked';
import {
  afterEntry,
  atCheckpoint,
  readCheckpoint,
  UNSAVED,
  type Entry,
  type Position,
} from './journal';
import type { Head, Lock, NodeContext, Versioned } from './ports';

export type Effect = Pick<Decision, 'meeting' | 'events'>;

/** A pulse without everyone's heartbeats, so that its size does not grow with the seats. */
export function viewPulseOf(meeting: Meeting, heardAt: Pulse['heardAt'] = {}): Pulse | null {
  if (meeting.state === 'ended') return null;
  const { view, viewAt, activeAt } = meeting;
  return { view, viewAt, activeAt, heardAt };
}

function isConnecting(outcome: Outcome): boolean {
  return outcome.type === 'seatChanged' && Boolean(outcome.change.connection);
}

/** Of the tallies that one commit has for a device, only the last is worth sending. */
function withoutOvertakenTallies(effects: Effect[]): (event: MeetingEvent) => boolean {
  const isTally = ({ message }: MeetingEvent): boolean => message.type === 'tally';
  const tallies = effects.flatMap(({ events }) => events.filter(isTally));
  const lastByDevice = new Map(tallies.map((event) => [event.only, event]));
  return (event) => !isTally(event) || lastByDevice.get(event.only) === event;
}

/** This node's copy of one meeting. Whatever changes it also reaches the meeting's devices. */
export class Replica {
  readonly audience = new Audience();
  /** What is committed, with the views and heartbeats since. */
  meeting: Meeting | undefined;
  position = UNSAVED;
  pulseUnsaved = false;

  constructor(
    readonly id: string,
    private readonly node: NodeContext,
  ) {}

  pulse(): Pulse | null {
    this.takeInHeartbeats();
    return this.meeting && this.meeting.state !== 'ended' ? pulseOf(this.meeting) : null;
  }

  /** Heartbeats wait in the members until something could depend on them. */
  takeInHeartbeats(): void {
    const { meeting, audience } = this;
    if (!meeting || meeting.state === 'ended') return;
    const heardAt: Pulse['heardAt'] = {};
    for (const { deviceId, lastSeen } of meeting.seats) {
      const heard = audience.members.get(deviceId)?.heardAt ?? 0;
      if (heard > lastSeen) heardAt[deviceId] = heard;
    }
    this.meeting = withPulse(meeting, viewPulseOf(meeting, heardAt));
  }

  /** Passes a view on from memory. */
  show({ meeting, events }: Effect): void {
    this.meeting = meeting;
    this.pulseUnsaved = true;
    this.audience.publish(events);
    this.tellPeers();
  }

  /** Takes in another node's pulse, which must not be of a later version than this copy. */
  absorb(pulse: Pulse | null): void {
    const before = this.meeting;
    if (!before || before.state === 'ended') return;
    const after = withPulse(before, pulse);
    this.meeting = after;
    if (after.state === 'ended' || after.view === before.view) return;
    // A new term shows the same view under a higher number, which is no news.
    if (after.viewAt === before.viewAt && after.view.seq !== before.view.seq + 1) return;
    const message = { type: 'viewstate', view: after.view } as const;
    this.audience.publish([{ message, except: [after.presenterDeviceId] }]);
  }

  /** Moves on to what was committed from `start`, and keeps the pulses that came meanwhile. */
  adopt(effects: Effect[], position: Position, start?: Meeting): void {
    const pulse = this.meeting === start ? null : this.pulse();
    const isCurrent = withoutOvertakenTallies(effects);
    for (const { meeting, events } of effects) {
      this.audience.dismissStrangers(this.meeting, meeting, this.node.serverId);
      this.meeting = meeting;
      this.audience.publish(events.filter(isCurrent));
    }
    if (this.meeting) this.meeting = withPulse(this.meeting, pulse);
    this.position = position;
  }

  /** Replays a journal entry, if it is the next one. */
  follow({ version, body }: Versioned): void {
    if (!this.meeting || version !== this.position.version + 1) return;
    const { pulse, steps } = readChecked<Entry>(body);
    this.absorb(pulse);
    let { meeting } = this;
    const effects = steps.map(({ outcomes, at }) => {
      const effect = replay(meeting, outcomes, at);
      meeting = effect.meeting;
      return effect;
    });
    this.adopt(effects, afterEntry(this.position, body), this.meeting);
    // The other node may have made a snapshot from a view that this one has moved past.
    if (steps.some(({ outcomes }) => outcomes.some(isConnecting))) this.tellPeers();
  }

  /** Throws `Damaged`, and then holds no meeting. */
  async catchUp(lock: Lock, { version }: Head): Promise<void> {
    const isBehind = (): boolean => this.position.version < version;
    try {
      if (this.meeting && isBehind()) await this.followJournal(lock);
      if (isBehind()) await this.load(lock);
      if (isBehind()) throw new Damaged();
    } catch (error) {
      if (!(error instanceof Damaged)) throw error;
      this.audience.dropAll();
      this.meeting = undefined;
      this.position = UNSAVED;
      throw error;
    }
  }

  private async load(lock: Lock): Promise<void> {
    const checkpoint = await lock.readCheckpoint();
    if (!checkpoint) throw new Damaged();
    const { version, body } = checkpoint;
    const { meeting, outdated } = readCheckpoint(body);
    const entries = await lock.readJournal(version);
    const pulses = readIntact<Pulse>(await lock.readPulses());
    this.adopt([{ meeting, events: [] }], {
      ...atCheckpoint(version, body),
      checkpointOwed: outdated,
    });
    this.audience.dropAll();
    for (const entry of entries) this.follow(entry);
    for (const pulse of pulses) this.absorb(pulse);
  }

  private async followJournal(lock: Lock): Promise<void> {
    for (const entry of await lock.readJournal(this.position.version)) this.follow(entry);
  }

  private tellPeers(): void {
    const { meeting, audience, position, node } = this;
    if (!node.peers || meeting?.state !== 'open') return;
    if (audience.members.size === 0 || audience.isWhole(meeting)) return;
    const pulse = viewPulseOf(meeting) ?? undefined;
    node.peers.tell({ from: node.nodeId, meetingId: this.id, version: position.version, pulse });
  }
}
