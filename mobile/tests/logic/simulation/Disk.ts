import { pause } from '../../../src/meeting/timing';
import type { KeyValue } from '../../../src/device/keyValue';
import type {
  DownloadRequest,
  MeetingFolder,
  MeetingFolders,
  Scope,
} from '../../../src/platform/storage/meetingFolders.types';

const DISK_MS = 2;

/** One run of the app. Once it is killed, nothing that it asks for happens or is answered. */
export interface Run {
  alive: boolean;
}

export const never = <Result>() => new Promise<Result>(() => undefined);

type Fetch = (request: DownloadRequest) => Promise<Uint8Array>;

/** What outlives a run of the app. Slow operations finish in the order in which they began. */
export class Disk {
  readonly records = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  /** By `folder/handouts/name` and `folder/notes/name`. `folder/handouts/` is the directory. */
  readonly files = new Map<string, string | Uint8Array>();
  failingDeletes = 0;

  keyValue(run: Run, map: Map<string, string>): KeyValue {
    return {
      getItem: (key) => slowly(run, () => map.get(key) ?? null),
      setItem: (key, value) => slowly(run, () => void map.set(key, value)),
      removeItem: (key) => slowly(run, () => void map.delete(key)),
      getAllKeys: () => slowly(run, () => [...map.keys()]),
    };
  }

  folders(run: Run, fetch: Fetch): MeetingFolders {
    return {
      open: (id) => this.folder(run, id, fetch),
      ids: () => slowly(run, () => [...new Set(this.under('').map((path) => path.split('/')[0]))]),
      freeBytes: () => Infinity,
    };
  }

  private under(prefix: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(prefix));
  }

  private folder(run: Run, id: string, fetch: Fetch): MeetingFolder {
    const { files } = this;
    const handouts = `${id}/handouts/`;
    const notes = `${id}/notes/`;
    const within = (scope: Scope) => this.under(scope === 'handouts' ? handouts : id);
    const put = (name: string, content: string | Uint8Array) => {
      if (run.alive) files.set(handouts, '').set(handouts + name, content);
      return handouts + name;
    };
    return {
      async download(request) {
        const content = new Uint8Array(await fetch(request));
        // As on a tablet, a transfer that was cancelled too late still lands.
        const part = put(`${Math.random()}.part`, content);
        const discard = () => void (run.alive && files.delete(part));
        return { content, discard, keepAs: (name) => (discard(), put(name, content)) };
      },
      putHandout: put,
      handoutUri: (name) => (files.has(handouts + name) ? handouts + name : null),
      cacheRoom: (serialise) => void put('room.json', serialise()),
      cachedRoom: () => (files.get(`${handouts}room.json`) as string | undefined) ?? null,
      writeNote: (name, text) =>
        slowly(run, () => {
          if (text === null) files.delete(notes + name);
          else files.set(notes + name, text);
        }),
      readNotes: () => slowly(run, () => this.under(notes).map((path) => String(files.get(path)))),
      hasNotes: async () => this.under(notes).length > 0,
      remove: (scope) =>
        slowly(run, () => {
          if (this.failingDeletes > 0) {
            this.failingDeletes -= 1;
            throw new Error('The folder is busy');
          }
          for (const path of within(scope)) files.delete(path);
        }),
      holds: async (scope) => within(scope).length > 0,
    };
  }
}

async function slowly<Result>(run: Run, operation: () => Result): Promise<Result> {
  await pause(DISK_MS);
  return run.alive ? operation() : never();
}
