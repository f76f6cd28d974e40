import type { Refusal, RoomCommand } from '@paperless/shared';
import {
  decide,
  pulseOf,
  withPulse,
  type Meeting,
  type MeetingEvent,
  type Pulse,
} from '@paperless/shared/rules';
import type { Sql } from '../database/database';
import {
  readCheckpoint,
  readJournal,
  readVersion,
  type Versioned,
} from '../database/meetingQueries';
import { readPulsesOf } from '../database/nodeQueries';
import { Audience } from './audience';
import type { NodeContext, Notice } from './context';
import { advance, ledgerFrom, replay, type Entry, type Ledger } from './ledger';

/** This node's copy of one meeting. Whatever changes it also reaches the meeting's sockets. */
export class Replica {
  readonly audience = new Audience();
  /** What is committed. */
  ledger: Ledger | undefined;
  /** The same, with the views and heartbeats since. */
  meeting: Meeting | undefined;
  pulseUnsaved = false;

  constructor(
    readonly id: string,
    private readonly node: NodeContext,
  ) {}

  get version(): number {
    return this.ledger?.version ?? 0;
  }

  pulse(): Pulse | null {
    if (!this.meeting || this.meeting.state === 'ended') return null;
    const pulse = pulseOf(this.meeting);
    for (const { deviceId, heardAt } of this.audience.members) {
      pulse.heardAt[deviceId] = Math.max(heardAt, pulse.heardAt[deviceId] ?? 0);
    }
    return pulse;
  }

  /** Passes a view on from memory, unless it changes more than a pulse can carry. */
  relay(command: RoomCommand, actor: string, now: number): Refusal | 'relayed' | 'needsCommit' {
    if (!this.meeting) return 'needsCommit';
    const { meeting, events, refusal } = decide(this.meeting, command, actor, now);
    if (refusal) return refusal;
    if (events.length > 1) return 'needsCommit';
    this.meeting = meeting;
    this.pulseUnsaved = true;
    this.audience.publish(events);
    this.tellPeers();
    return 'relayed';
  }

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

  adopt(ledger: Ledger, events: MeetingEvent[]): void {
    this.meeting = withPulse(ledger.meeting, this.pulse());
    this.ledger = ledger;
    this.audience.dismissStrangers(this.meeting, this.node.serverId);
    this.audience.publish(events);
  }

  /** Replays a journal entry, if it is the next one. */
  follow({ version, body }: Versioned): void {
    if (!this.ledger || version !== this.version + 1) return;
    const entry = JSON.parse(body) as Entry;
    const { meeting, events } = replay(this.ledger, entry);
    this.absorb(entry.pulse);
    this.adopt(advance(this.ledger, meeting, body), events);
    // The other node may have made its snapshot from a view that this one has moved past.
    if (entry.command.type === 'connect') this.tellPeers();
  }

  async catchUp(sql: Sql): Promise<void> {
    const latest = await readVersion(sql, this.id);
    if (latest <= this.version) return;
    if (this.ledger) await this.followJournal(sql);
    if (latest <= this.version) return;

    const checkpoint = await readCheckpoint(sql, this.id);
    if (!checkpoint) return;
    const pulses = await readPulsesOf(sql, this.id);
    this.adopt(ledgerFrom(checkpoint), []);
    this.audience.dropAll();
    await this.followJournal(sql);
    for (const { body } of pulses) this.absorb(JSON.parse(body) as Pulse);
  }

  private async followJournal(sql: Sql): Promise<void> {
    for (const entry of await readJournal(sql, this.id, this.version)) this.follow(entry);
  }

  private tellPeers(): void {
    const { peers } = this.node.database;
    if (!peers || this.meeting?.state !== 'open' || this.audience.isWhole(this.meeting)) return;
    const { view, viewAt, activeAt } = this.meeting;
    const pulse = { view, viewAt, activeAt, heardAt: {} };
    const notice: Notice = { from: this.node.nodeId, meetingId: this.id, pulse };
    peers.tell(this.id, JSON.stringify(notice));
  }
}
