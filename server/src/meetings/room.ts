import {
  decide,
  withPulse,
  type Command,
  type Decision,
  type LiveMeeting,
  type Meeting,
} from '@paperless/shared/rules';
import type { Lock, Sql } from '../database/database';
import { Refused } from '../errors';
import type { NodeContext, Notice } from './context';
import { advance, save, type Entry } from './ledger';
import { Replica } from './replica';

export interface Submission {
  actor: string;
  /** A function is called under the lock, with the latest meeting. */
  command: Command | ((meeting: Meeting) => Command | Promise<Command>);
  at?: number;
  /** Written in the same transaction, if the command is accepted. */
  alongside?: (sql: Sql) => Promise<void>;
}

/** Changes one meeting, one command at a time: lock, catch up, decide, save, publish. */
export class Room {
  readonly replica: Replica;
  private lastTurn: Promise<unknown> | null = null;

  constructor(
    readonly id: string,
    private readonly node: NodeContext,
    private readonly onIdle: (room: Room) => void,
  ) {
    this.replica = new Replica(id, node);
  }

  /** The meeting with all that any node has committed. */
  async read(): Promise<Meeting> {
    if (this.mayBeBehind()) {
      await this.inTurn(() => this.node.database.read((sql) => this.replica.catchUp(sql)));
    }
    if (!this.replica.meeting) throw new Refused('unknownMeeting');
    return this.replica.meeting;
  }

  /** `draft` is given the meeting that already has this id, and may answer with that. */
  create(draft: (existing: Meeting | undefined) => LiveMeeting): Promise<Meeting> {
    return this.inTurn(async () => {
      const ledger = await this.locked(async (lock) => {
        const meeting = draft(this.replica.meeting);
        if (this.replica.ledger) return this.replica.ledger;
        return save(lock, { meeting, version: 1, checkpointSize: 0, journalSize: 0 }, this.node);
      });
      this.replica.adopt(ledger, []);
      return ledger.meeting;
    });
  }

  /** Resolves once the command is committed and its events are sent. Throws `Refused`. */
  submit(submission: Submission): Promise<Meeting> {
    return this.inTurn(async () => {
      const { decision, publish } = await this.locked((lock) => this.commit(lock, submission));
      publish?.();
      if (decision.refusal) throw new Refused(decision.refusal);
      return decision.meeting;
    });
  }

  hear(notice: Notice): Promise<void> {
    return this.inTurn(async () => {
      if ('pulse' in notice) return this.replica.absorb(notice.pulse);
      const { version, body } = notice;
      if (body) this.replica.follow({ version, body });
      if (this.replica.version >= version) return;
      await this.node.database.read((sql) => this.replica.catchUp(sql));
    });
  }

  private async commit(
    lock: Lock,
    { actor, command: given, at = this.node.now(), alongside }: Submission,
  ): Promise<{ decision: Decision; publish?: () => void }> {
    const { ledger } = this.replica;
    if (!ledger) throw new Refused('unknownMeeting');
    const pulse = this.replica.pulse();
    const before = withPulse(ledger.meeting, pulse);
    const command = typeof given === 'function' ? await given(before) : given;
    const decision = decide(before, command, actor, at);
    const { meeting, events } = decision;
    if (meeting === before)
      return { decision, publish: () => this.replica.audience.publish(events) };

    const entryBody = JSON.stringify({ pulse, command, actor, at } satisfies Entry);
    const ends = meeting.state === 'ended' && before.state !== 'ended';
    const saved = await save(lock, advance(ledger, meeting, entryBody), {
      nodeId: this.node.nodeId,
      entryBody,
      alongside,
      erases: ends || (meeting.state === 'ended' && command.type === 'tick'),
    });
    const publish = (): void => {
      this.replica.adopt(saved, events);
      if (meeting.state === before.state) return;
      const cause = ends ? meeting.cause : undefined;
      this.node.log.info({ meetingId: this.id, cause }, `meeting ${meeting.state}`);
    };
    return { decision, publish };
  }

  private mayBeBehind(): boolean {
    return this.node.database.peers !== null || !this.replica.ledger;
  }

  private locked<Result>(work: (lock: Lock) => Promise<Result>): Promise<Result> {
    return this.node.database.withLock(this.id, async (lock) => {
      if (this.mayBeBehind()) await this.replica.catchUp(lock.sql);
      return work(lock);
    });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn ? this.lastTurn.then(work, work) : work();
    this.lastTurn = turn;
    const finish = (): void => {
      if (this.lastTurn !== turn) return;
      this.lastTurn = null;
      this.onIdle(this);
    };
    turn.then(finish, finish);
    return turn;
  }
}
