import { Failure } from '../../../src/api/failure';
import type { OpenChannel } from '../../../src/api/MeetingChannel';
import { pause } from '../../../src/meeting/timing';
import type { Hub } from '../hub/Hub';
import { hubApi, type HubApi } from '../hub/hubApi';
import { CONNECTION_LOST, hubChannel } from '../hub/hubChannel';
import { never, type Run } from './Disk';

const USUAL_LATENCY_MS = 5;
const TIMEOUT_MS = 8_000;

/** One device's way to the hub, and all that can go wrong on it. */
export class Network {
  latencyMs = USUAL_LATENCY_MS;
  /** Requests that will be carried out and never answered. */
  answersToLose = 0;
  /** Requests and commands that will arrive twice. */
  duplicates = 0;
  private down = false;
  private readonly wires = new Set<(noticed: boolean) => void>();
  /** No request overtakes another: a join held up past its own leave takes a seat for nobody. */
  private readonly requests = this.lane(() => false);

  constructor(private readonly hub: Hub) {}

  /** Open connections lose what is under way. Unless `noticed`, neither end is told. */
  cut(noticed: boolean): void {
    for (const sever of this.wires) sever(noticed);
  }

  goDown(): void {
    this.down = true;
    this.cut(false);
  }

  heal(): void {
    this.down = false;
    this.latencyMs = USUAL_LATENCY_MS;
    this.answersToLose = this.duplicates = 0;
  }

  api(run: Run): HubApi {
    const routes = Object.entries(hubApi(this.hub)).map(([name, route]) => [
      name,
      async (...args: unknown[]) => {
        if (!run.alive) return never();
        // The arguments are read now, as a real request would be written now.
        const sent = args.map((arg, index) => (index === 0 ? structuredClone(arg) : arg));
        const [outcome] = await Promise.allSettled([this.exchange(() => route(...sent))]);
        if (!run.alive) return never();
        if (outcome.status === 'rejected') throw outcome.reason;
        return outcome.value;
      },
    ]);
    return Object.fromEntries(routes);
  }

  channel(run: Run): OpenChannel {
    return (meeting, listener) => {
      if (this.down || !run.alive) return { send: () => undefined, close: () => undefined };
      let severed = false;
      let closed = false;
      const hear = (news: () => void) => run.alive && !closed && news();
      const [up, down] = [this.lane(() => severed), this.lane(() => severed)];
      const far = hubChannel(this.hub)(meeting, {
        onOpen: () => down(() => hear(() => listener.onOpen())),
        onMessage: (message) => down(() => hear(() => listener.onMessage(message))),
        onClose: (code) => down(() => hear(() => listener.onClose(code))),
      });
      const sever = (noticed: boolean) => {
        severed = true;
        this.wires.delete(sever);
        if (!noticed) return;
        far.close();
        hear(() => listener.onClose(CONNECTION_LOST));
      };
      this.wires.add(sever);
      return {
        send: (message) => {
          up(() => far.send(message));
          if ('commandId' in message && this.spend('duplicates')) up(() => far.send(message));
        },
        close: () => {
          closed = true;
          up(() => sever(true));
        },
      };
    };
  }

  private spend(fault: 'answersToLose' | 'duplicates'): boolean {
    if (this[fault] === 0) return false;
    this[fault] -= 1;
    return true;
  }

  private async exchange(call: () => Promise<unknown>): Promise<unknown> {
    await new Promise<void>(this.requests);
    if (this.down) return timeOut();
    if (this.spend('duplicates')) await Promise.allSettled([call()]);
    const answer = call();
    await Promise.allSettled([answer, pause(this.latencyMs)]);
    return this.down || this.spend('answersToLose') ? timeOut() : answer;
  }

  /** One direction of a connection, which keeps its order whatever the latency does. */
  private lane(severed: () => boolean): (deliver: () => void) => void {
    let arrival = 0;
    return (deliver) => {
      if (severed()) return;
      arrival = Math.max(arrival, Date.now() + this.latencyMs);
      setTimeout(() => severed() || deliver(), arrival - Date.now());
    };
  }
}

async function timeOut(): Promise<never> {
  await pause(TIMEOUT_MS);
  throw new Failure('unreachable');
}
