import type { Refusal, RoomCommand } from '@paperless/shared';
import { decide, fitsPulse, type LiveMeeting, type Meeting } from '@paperless/shared/rules';
import { Refused, traceOf } from '../errors';
import { Batch, type Submission, type Waiting } from './batch';
import { Damaged } from './checked';
import { commitOf } from './commit';
import type { Position } from './journal';
import type { Lock, NodeContext, Notice } from './ports';
import type { Quotas } from './quotas';
import { Replica, viewPulseOf } from './replica';
import { damagedRefusal, setAside } from './setAside';

export interface RoomHost {
  node: NodeContext;
  quotas: Quotas;
  onIdle: (room: Room) => void;
}

/** Changes one meeting: lock, catch up, decide, save, publish. */
export class Room {
  readonly replica: Replica;
  /** When its last turn ended, or Infinity during one. */
  idleSince = Infinity;
  private readonly node: NodeContext;
  private readonly queue: Waiting[] = [];
  private lastTurn: Promise<unknown> | null = null;
  private listening = false;
  private committing = false;
  /** Decided, and not yet committed. */
  private unpublished: Meeting | null = null;

  constructor(
    readonly id: string,
    private readonly host: RoomHost,
  ) {
    this.node = host.node;
    this.replica = new Replica(id, host.node);
  }

  /** The meeting with all that any node has committed. */
  read(): Promise<Meeting> {
    return this.inTurn(async () => {
      const { peers } = this.node;
      const { meeting, position } = this.replica;
      const [latest = position] = meeting && peers ? await peers.readVersions([this.id]) : [];
      if (!meeting || latest.version > position.version) await this.locked(async () => undefined);
      return this.held();
    });
  }

  /** `draft` is given the meeting that already has this id, and may answer with that. */
  create(draft: (existing: Meeting | undefined) => LiveMeeting, address: string): Promise<Meeting> {
    const { quotas } = this.host;
    return this.inTurn(async () => {
      const publish = await this.locked(async (lock) => {
        const { meeting, position } = this.replica;
        const to = draft(meeting);
        if (meeting) return undefined;
        await quotas.claim(to, address, lock);
        const saving = commitOf({ to, position, nodeId: this.node.nodeId });
        await lock.save(saving.commit);
        return () => this.replica.adopt([{ meeting: to, events: [] }], saving.position);
      }).finally(() => quotas.settle(this.id));
      publish?.();
      return this.held();
    });
  }

  /** Resolves once the command is committed and its events are sent. Throws `Refused`. */
  submit(submission: Submission): Promise<Meeting> {
    return new Promise((resolve, reject) => {
      this.queue.push({ ...submission, resolve, reject });
      if (!this.committing) this.commitQueue();
    });
  }

  /** Passes a view on from memory, unless it changes more than a pulse can carry. */
  relay(command: RoomCommand, actor: string, now: number): Refusal | 'relayed' | 'needsCommit' {
    const { meeting } = this.replica;
    if (!meeting || this.isChangingView(meeting)) return 'needsCommit';
    const decision = decide(meeting, command, actor, now);
    if (decision.refusal) return decision.refusal;
    if (!fitsPulse(decision.outcomes)) return 'needsCommit';
    this.replica.show(decision);
    this.node.observe?.(decision, command, actor);
    return 'relayed';
  }

  /** From now on, and until the room is released, other nodes' changes arrive at once. */
  listen(): void {
    const { peers, nodeId, log } = this.node;
    if (!peers || this.listening) return;
    this.listening = true;
    void this.inTurn(() =>
      peers.listen(this.id, (notice) => {
        if (notice.from === nodeId) return;
        this.hear(notice).catch((error) => log.warn(traceOf(error), 'a notice was missed'));
      }),
    );
  }

  release(): void {
    if (this.listening) this.node.peers?.unlisten(this.id);
  }

  hear({ version, entry, pulse }: Pick<Notice, 'version' | 'entry' | 'pulse'>): Promise<void> {
    return this.inTurn(async () => {
      if (entry) this.replica.follow({ version, body: entry });
      if (this.replica.position.version < version) await this.locked(async () => undefined);
      if (pulse) this.replica.absorb(pulse);
    });
  }

  /** Each batch takes a turn of its own, so that reads get in between. */
  private commitQueue(): void {
    this.committing = true;
    void this.inTurn(async () => {
      const batch = new Batch(this.node.now, this.host.quotas);
      try {
        const position = await this.locked((lock) => this.save(lock, batch));
        this.publish(batch, position);
      } catch (error) {
        const taken = batch.decided.map(({ waiting }) => waiting);
        for (const { reject } of taken.length > 0 ? taken : this.queue.splice(0)) reject(error);
      }
      this.unpublished = null;
      this.committing = false;
      if (this.queue.length > 0) this.commitQueue();
    });
  }

  private async save(lock: Lock, batch: Batch): Promise<Position> {
    this.replica.takeInHeartbeats();
    const meeting = this.held();
    const to = await batch.take(this.queue, meeting, lock);
    const { position } = this.replica;
    const entry = { pulse: viewPulseOf(meeting), steps: batch.steps };
    if (entry.steps.length === 0) return position;
    this.unpublished = to;
    const saving = commitOf({ from: { meeting, entry }, to, position, nodeId: this.node.nodeId });
    await lock.save(saving.commit);
    return saving.position;
  }

  private publish({ decided, start }: Batch, position: Position): void {
    const { state } = this.held();
    this.replica.adopt(
      decided.map(({ decision }) => decision),
      position,
      start,
    );
    for (const { waiting, command, decision } of decided) {
      this.node.observe?.(decision, command, waiting.actor);
      if (decision.refusal) waiting.reject(new Refused(decision.refusal));
      else waiting.resolve(decision.meeting);
    }
    const meeting = this.held();
    if (meeting.state === state) return;
    const cause = meeting.state === 'ended' ? meeting.cause : undefined;
    this.node.log.info({ meetingId: this.id, cause }, `meeting ${meeting.state}`);
  }

  /** A state that was relayed meanwhile would undo what the commit does to the view. */
  private isChangingView(meeting: Meeting): boolean {
    const next = this.unpublished;
    if (!next || meeting.state === 'ended') return false;
    return next.state === 'ended' || next.view.seq > meeting.view.seq;
  }

  private held(): Meeting {
    if (!this.replica.meeting) throw new Refused('unknownMeeting');
    return this.replica.meeting;
  }

  private async locked<Result>(work: (lock: Lock) => Promise<Result>): Promise<Result> {
    // A refusal is thrown only afterwards, since it would roll back the setting aside.
    const done = await this.node.store.withLock(this.id, async (lock) =>
      (await this.catchUp(lock)) ? { result: await work(lock) } : null,
    );
    if (!done) throw damagedRefusal();
    return done.result;
  }

  /** False if the meeting is damaged. */
  private async catchUp(lock: Lock): Promise<boolean> {
    if (this.replica.meeting && !this.node.peers) return true;
    const head = await lock.readHead();
    try {
      if (head) await this.replica.catchUp(lock, head);
      return true;
    } catch (error) {
      if (!head || !(error instanceof Damaged)) throw error;
      return (await setAside(lock, head, this.queue, this.node)) ? this.catchUp(lock) : false;
    }
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = this.lastTurn ? this.lastTurn.then(work, work) : work();
    this.lastTurn = turn;
    this.idleSince = Infinity;
    const finish = (): void => {
      if (this.lastTurn !== turn) return;
      this.lastTurn = null;
      this.idleSince = this.node.now();
      this.host.onIdle(this);
    };
    turn.then(finish, finish);
    return turn;
  }
}
