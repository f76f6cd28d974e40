import { decide, type Command, type Decision, type Meeting } from '@paperless/shared/rules';
import { declaredBytesOf, forgets } from './commit';
import type { Step } from './journal';
import type { Lock } from './ports';
import type { Quotas } from './quotas';

/** Few enough that other meetings hardly wait while they are decided. */
const COMMANDS_PER_BATCH = 100;

export interface Submission {
  actor: string;
  /** A function is called under the lock, with the latest meeting. It may throw `Refused`. */
  command: Command | ((meeting: Meeting) => Command | Promise<Command>);
  at?: number;
}

export interface Waiting extends Submission {
  resolve: (meeting: Meeting) => void;
  reject: (error: unknown) => void;
}

export interface Decided {
  waiting: Waiting;
  command: Command;
  decision: Decision;
  at: number;
}

/** Commands that queued up behind one another: decided in turn, to be committed together. */
export class Batch {
  readonly decided: Decided[] = [];
  start: Meeting | undefined;

  constructor(
    private readonly now: () => number,
    private readonly quotas: Quotas,
  ) {}

  get steps(): Step[] {
    return this.decided
      .map(({ at, decision }) => ({ at, outcomes: decision.outcomes }))
      .filter(({ outcomes }) => outcomes.length > 0);
  }

  /** Takes commands from the front of `queue`, and returns the meeting after them. */
  async take(queue: Waiting[], start: Meeting, lock: Lock): Promise<Meeting> {
    this.start = start;
    let meeting = start;
    for (let waiting = queue[0]; waiting; waiting = queue[0]) {
      if (this.decided.length === COMMANDS_PER_BATCH) break;
      const decided = await this.decide(waiting, meeting, lock).catch(waiting.reject);
      const next = decided?.decision.meeting ?? meeting;
      // Alone in its entry, so that the entry holds nothing of what is forgotten.
      const standsAlone = forgets(meeting, next, decided?.decision.outcomes ?? []);
      if (standsAlone && this.decided.length > 0) break;
      queue.shift();
      if (decided) this.decided.push(decided);
      meeting = next;
      if (standsAlone) break;
    }
    return meeting;
  }

  private async decide(waiting: Waiting, meeting: Meeting, lock: Lock): Promise<Decided> {
    const { actor, command: given, at = this.now() } = waiting;
    const command = typeof given === 'function' ? await given(meeting) : given;
    const decision = decide(meeting, command, actor, at);
    const growth = declaredBytesOf(decision.meeting) - declaredBytesOf(meeting);
    if (growth > 0) await this.quotas.checkRoomFor(growth, lock);
    return { waiting, command, decision, at };
  }
}
