import { mkdirSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';

export const isAndroid = process.env.EXPO_OS === 'android';

/** 'store' is a write to AsyncStorage or the secure store, and its path is the key. */
export type OperationKind = 'list' | 'read' | 'create' | 'write' | 'move' | 'delete' | 'store';

export interface Operation {
  kind: OperationKind;
  path: string;
  bytes: number;
}

/** A tablet's storage, in a real temporary folder. All paths here are real paths. */
export class Disk {
  readonly root = mkdtempSync(join(tmpdir(), 'paperless-tablet-'));
  /** All that belongs to the app. */
  readonly container = join(this.root, 'app');
  readonly documents = join(this.container, isAndroid ? 'files' : 'Documents');
  readonly cache = join(this.container, isAndroid ? 'cache' : 'Library/Caches');
  /** Android's shared storage. */
  readonly external = join(this.root, 'external');
  /** Where a computer puts files: the app's Documents on iOS, a folder to grant on Android. */
  readonly shared = isAndroid ? join(this.external, 'Documents/PaperlessMeeting') : this.documents;
  /** Everything that the app did, in order. Empty it to count afresh. */
  readonly operations: Operation[] = [];
  /** Android: the folders that the app may use. Clear it to lose the grant. */
  readonly grants = new Set<string>();
  /** Android: what the user chooses in the folder picker; null cancels. */
  folderChoice: string | null = this.shared;
  /** Android: the files that the picker has handed out, by their opaque number. */
  readonly pickedDocuments: string[] = [];
  /** Lower it to fill the disk: a write beyond it leaves a partial file and fails. */
  freeBytes = 2 ** 34;
  /** Android: how often the app's thread has waited for the storage provider, and for how long each time. */
  readonly provider = { queries: 0, queryMs: 0 };
  private readonly faults = new Set<{ kind: OperationKind; path: string; times: number }>();
  private changesUntilKill = Infinity;

  constructor(private readonly killApp: () => void) {
    for (const folder of [this.documents, this.cache, this.shared]) {
      mkdirSync(folder, { recursive: true });
    }
  }

  /** Copies a file in from a computer. */
  share(name: string, bytes: Uint8Array | string) {
    return this.put(join(this.shared, name), bytes);
  }

  put(path: string, bytes: Uint8Array | string) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, bytes);
    return path;
  }

  /** Every file below a folder, relative to it. */
  filesIn(folder: string) {
    return readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
      .sort();
  }

  /** The files whose name or content holds the text. */
  search(text: string) {
    return this.filesIn(this.root).filter(
      (file) => file.includes(text) || readFileSync(join(this.root, file)).includes(text),
    );
  }

  /** The system frees space by emptying the cache. */
  purgeCache() {
    rmSync(this.cache, { recursive: true });
    mkdirSync(this.cache);
  }

  /** Makes operations of a kind fail where the path holds `path`, until the result is called. */
  fail(kind: OperationKind, { path = '', times = Infinity } = {}) {
    const fault = { kind, path, times };
    this.faults.add(fault);
    return () => void this.faults.delete(fault);
  }

  /** Kills the app right after its n-th change from now to a file or a stored key. */
  killAfter(changes: number) {
    this.changesUntilKill = changes;
  }

  perform<T>(kind: OperationKind, path: string, work: () => T, bytes = 0): T {
    const fault = [...this.faults].find(
      (each) => each.kind === kind && each.times > 0 && path.includes(each.path),
    );
    if (fault) {
      fault.times--;
      throw new Error(`Unable to ${kind} '${path}': Input/output error`);
    }
    const result = work();
    this.operations.push({ kind, path, bytes });
    if (kind !== 'read' && kind !== 'list' && --this.changesUntilKill === 0) this.killApp();
    return result;
  }

  /** Hands `write` as many of the bytes as there is room for, and fails if that is not all. */
  fill(bytes: Uint8Array, write: (fitting: Uint8Array) => void) {
    const fitting = bytes.subarray(0, this.freeBytes);
    write(fitting);
    this.freeBytes -= fitting.length;
    if (fitting.length === bytes.length) return;
    throw new Error(
      isAndroid
        ? 'java.io.IOException: write failed: ENOSPC (No space left on device)'
        : 'You can’t save the file because the volume “User” is out of space.',
    );
  }

  discard() {
    rmSync(this.root, { recursive: true, force: true });
  }
}
