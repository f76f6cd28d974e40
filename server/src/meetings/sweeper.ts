import { nextDeadline, SERVER_ACTOR, type Command, type Pulse } from '@paperless/shared/rules';
import { readExpired } from '../database/meetingQueries';
import {
  deleteStrayPulses,
  markAlive,
  readOthersPulses,
  readServer,
  writePulses,
} from '../database/nodeQueries';
import { Refused, traceOf } from '../errors';
import type { NodeContext } from './context';
import type { Room } from './room';
import { liveMeetingOf, type Rooms } from './rooms';

const SWEEP_MS = 1_000;
/** No sweep for this long means that no server ran. Shorter than any deadline. */
const OUTAGE_MS = 10_000;
/** How far back the other nodes' pulses are read again, for slow commits and unequal clocks. */
const PULSE_OVERLAP_MS = 3_000;
/** Few enough that states hardly wait behind a write, and that every size can stay prepared. */
const PULSES_PER_WRITE = 40;
const SWEEPS_PER_TIDYING = 60;

/** Once a second: saves views and heartbeats, reads what was missed, and applies deadlines. */
export class Sweeper {
  private timer: NodeJS.Timeout | undefined;
  private sweeping: Promise<void> | null = null;
  private sweeps = 0;
  private sweptAt = 0;
  private pulsesReadAt = 0;
  private failing = false;

  constructor(
    private readonly node: NodeContext,
    private readonly rooms: Rooms,
  ) {}

  /** Takes up the meetings that were live when the last server stopped. */
  async recover(): Promise<void> {
    await this.rooms.load();
    // Nodes that start together each find the other, so a sweep settles whether any really ran.
    if (this.node.database.peers?.foundRunning) return this.sweep();
    await this.resumeAll(false);
    this.sweptAt = Date.now();
    await this.tellAlive();
  }

  start(): void {
    this.timer = setInterval(() => void this.sweep(), SWEEP_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.sweeping;
  }

  sweep(): Promise<void> {
    this.sweeping ??= this.sweepOnce()
      .then(
        () => this.report(false),
        (error) => this.report(true, error),
      )
      .finally(() => (this.sweeping = null));
    return this.sweeping;
  }

  async savePulses(): Promise<void> {
    const rooms = this.rooms.all();
    for (let start = 0; start < rooms.length; start += PULSES_PER_WRITE) {
      await this.savePulsesOf(rooms.slice(start, start + PULSES_PER_WRITE));
    }
  }

  private async savePulsesOf(rooms: Room[]): Promise<void> {
    const changed = rooms.filter((room) => room.replica.pulseUnsaved && liveMeetingOf(room));
    if (changed.length === 0) return;
    const stamp = { node_id: this.node.nodeId, saved_at: Date.now() };
    const rows = changed.map(({ id, replica }) => {
      replica.pulseUnsaved = false;
      return { ...stamp, meeting_id: id, body: JSON.stringify(replica.pulse()) };
    });
    try {
      await this.node.database.write({ run: (sql) => writePulses(sql, rows), expendable: true });
    } catch (error) {
      for (const { replica } of changed) replica.pulseUnsaved = true;
      throw error;
    }
  }

  private async sweepOnce(): Promise<void> {
    const { database } = this.node;
    // Both are read first, so that a sleep in the middle of a sweep is met by the next one.
    const at = this.node.now();
    const machineTime = Date.now();
    const othersSweptAt = database.peers ? (await database.read(readServer)).alive_at : 0;
    await this.catchUp();
    if (machineTime - Math.max(this.sweptAt, othersSweptAt) > OUTAGE_MS) await this.resumeAll(true);
    this.sweptAt = machineTime;
    const tidies = this.sweeps++ % SWEEPS_PER_TIDYING === 0;
    await allOf([
      this.savePulses(),
      this.tellAlive(),
      tidies && database.write({ run: deleteStrayPulses }),
      this.tickDue(at),
    ]);
  }

  private async tellAlive(): Promise<void> {
    const { database } = this.node;
    if (database.peers) await database.write({ run: (sql) => markAlive(sql, this.sweptAt) });
  }

  private async catchUp(): Promise<void> {
    const { database, nodeId } = this.node;
    if (!database.peers) return;
    await this.rooms.refresh();
    const readAt = Date.now();
    const since = this.pulsesReadAt - PULSE_OVERLAP_MS;
    for (const row of await database.read((sql) => readOthersPulses(sql, nodeId, since))) {
      this.rooms.find(row.meeting_id)?.replica.absorb(JSON.parse(row.body) as Pulse);
    }
    this.pulsesReadAt = readAt;
  }

  private async tickDue(at: number): Promise<void> {
    const isDue = ({ replica: { meeting } }: Room): boolean =>
      meeting !== undefined && (nextDeadline(meeting) ?? Infinity) <= at;
    const due = this.rooms.all().filter((room) => {
      // Heartbeats are folded in only when they could matter.
      if (isDue(room)) room.replica.absorb(room.replica.pulse());
      return isDue(room);
    });
    const expired = await this.node.database.read((sql) => readExpired(sql, at));
    await this.submitToEach([...due, ...expired], { type: 'tick' }, at);
  }

  private resumeAll(socketsSurvived: boolean): Promise<void> {
    const live = this.rooms.all().filter(liveMeetingOf);
    return this.submitToEach(live, { type: 'resume', socketsSurvived }, this.node.now());
  }

  private submitToEach(meetings: { id: string }[], command: Command, at: number): Promise<void> {
    return allOf(
      meetings.map(({ id }) =>
        this.rooms
          .get(id)
          .submit({ actor: SERVER_ACTOR, command, at })
          .catch((error) => {
            if (!(error instanceof Refused && error.refusal.code === 'meetingEnded')) throw error;
          }),
      ),
    );
  }

  /** One line when sweeps begin to fail and one when they work again. */
  private report(failing: boolean, error?: unknown): void {
    if (failing === this.failing) return;
    this.failing = failing;
    if (failing) this.node.log.error(traceOf(error), 'the database fails');
    else this.node.log.info('the database works again');
  }
}

/** Unlike `Promise.all`, it leaves nothing running when it fails. */
async function allOf(jobs: unknown[]): Promise<void> {
  await Promise.allSettled(jobs);
  await Promise.all(jobs);
}
