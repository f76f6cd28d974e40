import { nextDeadline, SERVER_ACTOR, type Command, type Pulse } from '@paperless/shared/rules';
import { chunk } from 'es-toolkit';
import { Refused, traceOf } from '../errors';
import { readIntact, writeChecked } from './checked';
import type { NodeContext, Peers } from './ports';
import type { Room } from './room';
import type { Rooms } from './rooms';

const SWEEP_MS = 1_000;
/** No sweep for this long means that no server ran. Shorter than any deadline. */
const OUTAGE_MS = 10_000;
/** No pulse for two heartbeats means that no node holds a meeting, so any may sweep it. */
const UNHELD_MS = 10_000;
/** How far back the other nodes' pulses are read again, for slow commits and unequal clocks. */
const PULSE_OVERLAP_MS = 3_000;
/** Few enough that states hardly wait behind a write, and that every size can stay prepared. */
const PULSES_PER_WRITE = 40;
const MEETINGS_AT_ONCE = 50;
const SWEEPS_PER_TIDYING = 60;

/** Once a second: saves views and heartbeats, reads what was missed, applies deadlines, erases. */
export class Sweeper {
  private timer: NodeJS.Timeout | undefined;
  private sweeping: Promise<void> | null = null;
  private erasing: Promise<void> | null = null;
  private stopped = false;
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
    // Nodes that start together each find the other, so a sweep settles whether any really ran.
    if (this.node.peers?.foundRunning) return this.sweep();
    await this.resumeAll(false);
    this.sweptAt = Date.now();
    await this.node.peers?.markAlive(this.sweptAt);
  }

  start(): void {
    this.stopped = false;
    this.timer = setInterval(() => void this.sweep(), SWEEP_MS);
  }

  async stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    await this.sweeping;
    await this.erasing;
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
    const changed = this.rooms.all().filter(({ replica }) => replica.pulseUnsaved);
    for (const rooms of chunk(changed, PULSES_PER_WRITE)) await this.savePulsesOf(rooms);
  }

  private async savePulsesOf(rooms: Room[]): Promise<void> {
    const { store, nodeId, now } = this.node;
    const pulses = rooms.flatMap(({ id, replica }) => {
      replica.pulseUnsaved = false;
      const pulse = replica.pulse();
      return pulse ? [{ meetingId: id, body: writeChecked(pulse) }] : [];
    });
    try {
      if (pulses.length > 0) await store.savePulses(nodeId, now(), pulses);
    } catch (error) {
      for (const { replica } of rooms) replica.pulseUnsaved = true;
      throw error;
    }
  }

  private async sweepOnce(): Promise<void> {
    const { store, peers, now } = this.node;
    // Both are read first, so that a sleep in the middle of a sweep is met by the next one.
    const at = now();
    const machineTime = Date.now();
    const othersSweptAt = (await peers?.readAliveAt()) ?? 0;
    if (peers) await this.catchUp(peers);
    if (machineTime - Math.max(this.sweptAt, othersSweptAt) > OUTAGE_MS) await this.resumeAll(true);
    this.sweptAt = machineTime;
    const tidies = this.sweeps++ % SWEEPS_PER_TIDYING === 0;
    await allOf([
      this.savePulses(),
      peers?.markAlive(machineTime),
      tidies && store.deleteStrayPulses(),
      this.tickDue(at),
    ]);
    this.rooms.releaseUnused();
    this.erasing ??= this.erase().finally(() => (this.erasing = null));
  }

  /** Outlasts its sweep, since a large pack takes many steps. */
  private async erase(): Promise<void> {
    const { chunks, store, now } = this.node;
    try {
      while (!this.stopped && (await chunks.eraseStep()));
      await this.submitToEach(await store.readErasedIds(), { type: 'filesDeleted' }, now());
    } catch (error) {
      this.report(true, error);
    }
  }

  private async catchUp(peers: Peers): Promise<void> {
    const { nodeId, now } = this.node;
    const ids = this.rooms.all().map(({ id }) => id);
    const readAt = now();
    // Pulses first, so that none is of a later version than its meeting is brought to.
    const pulses = await peers.readPulses(ids, this.pulsesReadAt - PULSE_OVERLAP_MS, nodeId);
    const heads = await peers.readVersions(ids);
    await allOf(
      heads.map(({ id, version }) => {
        const room = this.rooms.find(id);
        return room && room.replica.position.version < version && room.hear({ version });
      }),
    );
    for (const { meetingId, body } of pulses) {
      this.rooms.find(meetingId)?.replica.absorb(readIntact<Pulse>([body])[0] ?? null);
    }
    this.pulsesReadAt = readAt;
  }

  private async tickDue(at: number): Promise<void> {
    const isDue = ({ replica: { meeting } }: Room): boolean =>
      meeting !== undefined && (nextDeadline(meeting) ?? Infinity) <= at;
    const held = this.rooms.all().filter((room) => {
      if (isDue(room)) room.replica.takeInHeartbeats();
      return isDue(room);
    });
    const stored = await this.node.store.readDueIds(at, at - UNHELD_MS);
    const unheld = stored.filter((id) => !this.rooms.find(id)?.replica.meeting);
    await this.submitToEach([...held.map(({ id }) => id), ...unheld], { type: 'tick' }, at);
  }

  private async resumeAll(socketsSurvived: boolean): Promise<void> {
    const ids = await this.node.store.readLiveIds();
    await this.submitToEach(ids, { type: 'resume', socketsSurvived }, this.node.now());
  }

  /** Only a failing database is thrown. Any other trouble is one meeting's, and stops no other. */
  private async submitToEach(ids: string[], command: Command, at: number): Promise<void> {
    const submitTo = async (meetingId: string): Promise<void> => {
      try {
        await this.rooms.get(meetingId).submit({ actor: SERVER_ACTOR, command, at });
      } catch (error) {
        if (error instanceof Refused && error.cause) throw error;
        if (error instanceof Refused) return;
        this.node.log.error({ meetingId, ...traceOf(error) }, 'a meeting failed');
      }
    };
    for (const some of chunk(ids, MEETINGS_AT_ONCE)) await allOf(some.map(submitTo));
  }

  /** One line when sweeps begin to fail and one when they work again. */
  private report(failing: boolean, error?: unknown): void {
    if (failing === this.failing) return;
    this.failing = failing;
    if (failing) this.node.log.error(traceOf(error), 'the database fails');
    else this.node.log.info({}, 'the database works again');
  }
}

/** Unlike `Promise.all`, it leaves nothing running when it fails. */
async function allOf(jobs: unknown[]): Promise<void> {
  await Promise.allSettled(jobs);
  await Promise.all(jobs);
}
