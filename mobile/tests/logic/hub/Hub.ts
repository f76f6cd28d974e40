import { LITE_LIMITS, type MeetingLimits } from '@paperless/shared';
import type { Command, Decision, Meeting } from '@paperless/shared/rules';
import { assembleNode, type MeetingNode } from '../../../../server/src/meetings/node';
import { hearAcrossJump, type ClockJump } from '../../../../testkit/clockJump';
import { Failure } from '../../../src/api/failure';
import type { HubLine } from './hubChannel';
import { MemoryStorage } from './MemoryStorage';
import { quickWrapping } from './quickWrapping';

const QUOTAS = { MAX_STORAGE_MB: 1_000, MAX_DRAFTS_PER_ADDRESS: 1_000 };
const TEND_MS = 1_000;

interface Run {
  alive: boolean;
  node: MeetingNode;
  /** Rejects when the run is killed. */
  death: Promise<never>;
  die(): void;
}

/** The real server's rooms on memory. Time is whatever `Date.now` says plus the jumps made here. */
export class Hub {
  readonly serverId = '5e5e5e5e-0000-4000-8000-000000000000';
  readonly storage = new MemoryStorage(this.serverId);
  /** Each meeting after the latest decision about it. */
  readonly meetings = new Map<string, Meeting>();
  readonly lines = new Set<HubLine>();
  /** What the server logged as an error. */
  readonly errors: unknown[] = [];
  onDecision?: (decision: Decision, command: Command, actor: string) => void;
  /** Whether it accepts requests, which it does only once it has taken up its meetings. */
  running = true;
  private run: Run;
  private aheadMs = 0;
  private readonly tending = setInterval(() => {
    for (const { conversation } of this.lines) conversation.tend(performance.now());
  }, TEND_MS);

  constructor(private readonly limits: MeetingLimits = LITE_LIMITS) {
    this.run = this.newRun();
    this.run.node.sweeper.start();
  }

  get node(): MeetingNode {
    return this.run.node;
  }

  readonly now = (): number => Date.now() + this.aheadMs;

  /** A request, which a kill leaves unanswered. */
  serve<Answer>(handle: (node: MeetingNode) => Promise<Answer>): Promise<Answer> {
    if (!this.running) return Promise.reject(new Failure('unreachable'));
    return Promise.race([handle(this.node), this.run.death]);
  }

  /** Resolves after a sweep. */
  async advanceClock(ms: number, jump: ClockJump = {}): Promise<void> {
    const { rooms, sweeper } = this.node;
    this.aheadMs += ms;
    if (!this.running) return;
    hearAcrossJump(rooms, jump);
    // One that is under way still goes by the old time.
    await sweeper.sweep();
    await sweeper.sweep();
  }

  kill(): void {
    this.running = false;
    this.run.die();
    for (const line of this.lines) line.cut();
  }

  async restart({ downForMs = 0 } = {}): Promise<void> {
    this.kill();
    this.aheadMs += downForMs;
    const run = (this.run = this.newRun());
    await run.node.sweeper.recover();
    if (!run.alive) return;
    run.node.sweeper.start();
    this.running = true;
  }

  stop(): void {
    this.kill();
    clearInterval(this.tending);
  }

  private newRun(): Run {
    const run = { alive: true } as Run;
    const ignore = () => undefined;
    run.node = assembleNode(
      {
        ...this.storage.portsFor(run),
        serverId: this.serverId,
        keyPair: { publicKey: Buffer.alloc(32, 1).toString('base64'), privateKey: '' },
        wrapping: quickWrapping,
        now: this.now,
        log: { info: ignore, warn: ignore, error: (...line) => this.errors.push(line) },
        observe: (decision, command, actor) => {
          // A view may have been relayed while this was being committed.
          const { id } = decision.meeting;
          this.meetings.set(id, run.node.rooms.find(id).replica.meeting);
          this.onDecision?.(decision, command, actor);
        },
      },
      QUOTAS,
      this.limits,
    );
    run.death = new Promise((_resolve, reject) => {
      run.die = () => {
        run.alive = false;
        void run.node.sweeper.stop();
        reject(new Failure('unreachable'));
      };
    });
    run.death.catch(ignore);
    return run;
  }
}
