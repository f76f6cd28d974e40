import { createHash } from 'node:crypto';
import { pause } from '../../../src/meeting/timing';
import type { KeyValue } from '../../../src/device/keyValue';
import type {
  MeetingFolder,
  MeetingFolders,
  Scope,
} from '../../../src/device/storage/meetingFolder';

const DISK_MS = 2;

/** One run of the app. Once it is killed, nothing that it asks for happens or is answered. */
export interface Run {
  alive: boolean;
}

export const never = <Result>() => new Promise<Result>(() => undefined);

/** What outlives a run of the app. Slow operations finish in the order in which they began. */
export class Disk {
  readonly records = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  /** By `folder/handouts/name` and `folder/notes/name`. `folder/handouts/` is the directory. */
  readonly files = new Map<string, string | Uint8Array>();
  /** As a browser's tabs hear of each other's writes. */
  readonly watchers = new Map<Run, (key: string, text: string) => void>();
  failingDeletes = 0;

  keyValue(run: Run, map: Map<string, string>): KeyValue {
    return {
      getItem: (key) => slowly(run, () => map.get(key) ?? null),
      setItem: (key, value) =>
        slowly(run, () => {
          map.set(key, value);
          for (const [other, hear] of this.watchers)
            if (other !== run && other.alive) hear(key, value);
        }),
      removeItem: (key) => slowly(run, () => void map.delete(key)),
      getAllKeys: () => slowly(run, () => [...map.keys()]),
    };
  }

  folders(run: Run): MeetingFolders {
    return {
      open: (id) => this.folder(run, id),
      ids: () => slowly(run, () => [...new Set(this.under('').map((path) => path.split('/')[0]))]),
      freeBytes: () => Infinity,
    };
  }

  private under(prefix: string): string[] {
    return [...this.files.keys()].filter((path) => path.startsWith(prefix));
  }

  private folder(run: Run, id: string): MeetingFolder {
    const { files } = this;
    const handouts = `${id}/handouts/`;
    const notes = `${id}/notes/`;
    const within = (scope: Scope) => this.under(scope === 'handouts' ? handouts : id);
    const put = (name: string, content: string | Uint8Array) => {
      if (run.alive) files.set(handouts, '').set(handouts + name, content);
      return handouts + name;
    };
    return {
      paper: ({ name, fromPlain }, signal) => {
        const part = `${name}.part`;
        const content = (file: string) => {
          if (!files.has(handouts + file)) throw new Error('The file is gone');
          return files.get(handouts + file) as Uint8Array<ArrayBuffer>;
        };
        // Every paper here is one chunk long.
        return {
          chunksHeld: async () => 0,
          async append(_index, chunk) {
            const plain = await chunk.plain();
            if (!signal.aborted) put(part, plain);
          },
          sha256: () => slowly(run, () => createHash('sha256').update(content(part)).digest('hex')),
          async finish() {
            const uri = put(name, content(part));
            if (run.alive) files.delete(handouts + part);
            return { uri };
          },
          read: (index) => slowly(run, () => fromPlain(index, content(name))),
        };
      },
      paperUri: (name) => (files.has(handouts + name) ? handouts + name : null),
      paperNames: async () =>
        this.under(handouts).flatMap((path) => path.match(/[^/]+\.pdf/)?.[0] ?? []),
      removePaper: async (name) => {
        if (run.alive) for (const path of this.under(handouts + name)) files.delete(path);
      },
      release: () => undefined,
      cacheRoom: (serialise) => void put('room.json', serialise()),
      cachedRoom: () => (files.get(`${handouts}room.json`) as string | undefined) ?? null,
      writeBookmark: (text) => slowly(run, () => void files.set(`${id}/bookmark`, text)),
      readBookmark: () => slowly(run, () => (files.get(`${id}/bookmark`) as string) ?? null),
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
