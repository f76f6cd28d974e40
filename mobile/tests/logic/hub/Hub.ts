import { TIMINGS, type ServerMessage } from '@paperless/shared';
import {
  decide,
  farewellFor,
  pulseOf,
  reaches,
  withPulse,
  SERVER_ACTOR,
  type Command,
  type Connection,
  type Decision,
  type Farewell,
  type Meeting,
} from '@paperless/shared/rules';
import { Failure } from '../../../src/api/failure';

/** A connected device. */
export interface Member {
  meetingId: string;
  deviceId: string;
  seatKey: string;
  connection: Connection;
  say(message: ServerMessage): void;
  dismiss(farewell: Farewell | null): void;
}

/**
 * The server's rules without a server. A seat key stands for its own hash, and time is whatever
 * `Date.now` says plus the jumps made here.
 */
export class Hub {
  readonly serverId = '5e5e5e5e-0000-4000-8000-000000000000';
  readonly meetings = new Map<string, Meeting>();
  /** By meeting, then material. */
  readonly files = new Map<string, Map<string, Uint8Array>>();
  readonly members = new Set<Member>();
  running = true;
  onDecision?: (decision: Decision, command: Command, actor: string) => void;
  /** What a crash leaves: as on the server, view states are saved behind. */
  private readonly saved = new Map<string, Meeting>();
  private readonly upkeep = setInterval(() => this.beat(), TIMINGS.heartbeat);
  private aheadMs = 0;

  now(): number {
    return Date.now() + this.aheadMs;
  }

  read(meetingId: string): Meeting {
    const meeting = this.meetings.get(meetingId);
    if (!meeting) throw new Failure('unknownMeeting');
    return meeting;
  }

  save(meeting: Meeting): void {
    this.meetings.set(meeting.id, meeting);
    this.saved.set(meeting.id, meeting);
    if (meeting.state === 'ended') this.files.delete(meeting.id);
  }

  /** Decides, saves and publishes. */
  submit(meetingId: string, command: Command, actor: string): Decision {
    const decision = decide(this.read(meetingId), command, actor, this.now());
    const { meeting, events } = decision;
    if (command.type === 'viewstate') this.meetings.set(meetingId, meeting);
    else this.save(meeting);
    for (const member of this.members) {
      if (member.meetingId !== meetingId) continue;
      const farewell = farewellFor(meeting, member.seatKey, member.connection, this.serverId);
      if (farewell) member.dismiss(farewell);
      else
        for (const event of events) if (reaches(event, member.deviceId)) member.say(event.message);
    }
    this.onDecision?.(decision, command, actor);
    return decision;
  }

  hear({ meetingId, deviceId }: Member): void {
    const meeting = this.read(meetingId);
    if (meeting.state === 'ended') return;
    const pulse = { ...pulseOf(meeting), heardAt: { [deviceId]: this.now() } };
    this.meetings.set(meetingId, withPulse(meeting, pulse));
  }

  /** Connected devices stay heard across the jump, except the `silent` ids. */
  advanceClock(ms: number, { silent = [] }: { silent?: string[] } = {}): void {
    this.aheadMs += ms;
    for (const member of this.members) if (!silent.includes(member.deviceId)) this.hear(member);
    this.toAll({ type: 'tick' });
  }

  kill(): void {
    this.running = false;
    for (const member of this.members) member.dismiss(null);
    for (const meeting of this.saved.values()) this.meetings.set(meeting.id, meeting);
  }

  restart({ downForMs = 0 } = {}): void {
    this.kill();
    this.aheadMs += downForMs;
    this.running = true;
    this.toAll({ type: 'resume' });
  }

  stop(): void {
    this.kill();
    clearInterval(this.upkeep);
  }

  private beat(): void {
    for (const member of this.members) member.say({ type: 'heartbeat' });
    this.toAll({ type: 'tick' });
  }

  private toAll(command: Command): void {
    if (!this.running) return;
    for (const meetingId of this.meetings.keys()) this.submit(meetingId, command, SERVER_ACTOR);
  }
}
