import assert from 'node:assert/strict';
import { Failure } from '../../../src/api/failure';
import { withSealing } from '../../../src/api/sealing';
import { Meetings } from '../../../src/meeting/Meetings';
import type { Attendance } from '../../../src/meeting/Attendance';
import { nobleCipher as cipher } from '../../../src/device/workers/nobleCipher';
import { createAppStore, type AppState, type AppStore } from '../../../src/store';
import { deviceDefaulted } from '../../../src/store/deviceSlice';
import { selectPhase, type Phase } from '../../../src/store/selectors';
import type { Hub } from '../hub/Hub';
import { quickWrapping } from '../hub/quickWrapping';
import { Disk, type Run } from './Disk';
import { Network } from './Network';

const serverUrl = 'http://hub.invalid';

function randomHex(bytes: number): string {
  let hex = '';
  while (hex.length < 2 * bytes) hex += Math.floor(Math.random() * 16).toString(16);
  return hex;
}

export function newId(): string {
  return [4, 2, 2, 2, 6].map(randomHex).join('-');
}

/** A tablet that runs the app's own meeting logic and store. */
export class Device {
  readonly network: Network;
  clockOffsetMs = 0;
  store!: AppStore;
  meetings!: Meetings;
  /** The user is waiting for a launch, a join or an upload. */
  busy = false;
  private run: Run = { alive: false };

  constructor(
    readonly name: string,
    hub: Hub,
    private readonly onFault: (error: unknown) => void,
    readonly id = newId(),
    readonly disk = new Disk(),
  ) {
    this.network = new Network(hub);
  }

  get state(): AppState {
    return this.store.getState();
  }

  get phase(): Phase | 'closed' | 'busy' {
    if (!this.run.alive) return 'closed';
    return this.busy ? 'busy' : selectPhase(this.state);
  }

  /** Only while the room is on the screen. */
  get room(): Attendance | null {
    return this.phase === 'room' ? this.meetings.attendance : null;
  }

  launch(): void {
    this.kill();
    const run = (this.run = { alive: true });
    const { disk, network } = this;
    const api = network.api(run);
    const records = disk.keyValue(run, disk.records);
    const secrets = disk.keyValue(run, disk.secrets);
    this.store = createAppStore(records);
    this.store.dispatch(deviceDefaulted({ id: this.id, name: this.name, serverUrl }));
    this.meetings = new Meetings({
      store: this.store,
      ...withSealing(
        { api, openChannel: network.channel(run) },
        {
          secrets,
          keychain: secrets,
          loadWrapping: async () => quickWrapping,
          damagedText: () => assert.fail('a damaged text'),
        },
      ),
      chunks: api,
      records,
      secrets,
      cipher,
      folders: disk.folders(run),
      viewers: {
        warm: () => undefined,
        prepare: () => undefined,
        forget: async () => undefined,
        release: async () => undefined,
      },
      otherTabs: {
        answer: () => undefined,
        use: async () => false,
        onStored: (listener) => disk.watchers.set(run, listener),
      },
      now: () => Date.now() + this.clockOffsetMs,
      newId,
      randomHex,
    });
    this.waitFor(this.meetings.resume());
  }

  kill(): void {
    if (!this.run.alive) return;
    this.run.alive = false;
    this.network.cut(true);
    // Only to spare the clock its timers: the dead run can no longer reach anything.
    void this.meetings.attendance?.stop();
  }

  /** A screen shows a `Failure`. Any other error is a fault of the app. */
  attempt(work: Promise<unknown>): Promise<unknown> {
    return work.catch((error) => error instanceof Failure || this.onFault(error));
  }

  waitFor(work: Promise<unknown>): void {
    const { run } = this;
    this.busy = true;
    void this.attempt(work).then(() => run.alive && (this.busy = false));
  }
}
