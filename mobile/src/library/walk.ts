import type { FolderEntry, ReadableEntry, Stamp } from '../device/files/libraryPorts';
import { createPacer } from '../device/pacing';
import { pathOf } from './libraryFile';
import { isClutter, isSystemFile } from './names';

export const MAX_DEPTH = 5;
export const MAX_FILES = 10_000;

export interface Sighting<Entry = ReadableEntry> extends Stamp {
  folder: string;
  name: string;
  entry: Entry;
}

/** What a walk could not look into. Each is a path. */
export interface Gaps {
  tooDeep: string[];
  unreadable: string[];
  tooMany: boolean;
}

export interface Walk<Entry> {
  sightings: Sighting<Entry>[];
  gaps: Gaps;
}

export function noGaps(): Gaps {
  return { tooDeep: [], unreadable: [], tooMany: false };
}

/** Finds every file under `root` and reads none. Rejects if `root` itself cannot be listed. */
export async function walk<Entry extends ReadableEntry>(
  root: FolderEntry<Entry>,
): Promise<Walk<Entry>> {
  const sightings: Sighting<Entry>[] = [];
  const gaps = noGaps();
  const pace = createPacer();

  async function sight(entry: Entry, folder: string): Promise<void> {
    const { name } = entry;
    try {
      const stamp = await entry.stamp();
      if (stamp) sightings.push({ ...stamp, folder, name, entry });
    } catch {
      gaps.unreadable.push(pathOf({ folder, name }));
    }
  }

  async function visit(parent: FolderEntry<Entry>, folder: string, depth: number): Promise<void> {
    // What was dropped by hand is meant, even if it is hidden.
    const isIgnored = parent.isHandPicked ? isSystemFile : isClutter;
    const children = (await parent.list()).filter(({ name }) => !isIgnored(name));
    const files = children.filter((child): child is Entry => !('list' in child));
    const { stampsAtOnce = 1 } = parent;
    const room = MAX_FILES - sightings.length;
    gaps.tooMany = files.splice(room).length > 0;
    for (let start = 0; start < files.length; start += stampsAtOnce) {
      await Promise.all(files.slice(start, start + stampsAtOnce).map((f) => sight(f, folder)));
      await pace();
    }
    for (const child of children) {
      if (!('list' in child) || gaps.tooMany) continue;
      const path = pathOf({ folder, name: child.name });
      if (depth === MAX_DEPTH) gaps.tooDeep.push(path);
      else await visit(child, path, depth + 1).catch(() => gaps.unreadable.push(path));
      await pace();
    }
  }

  await visit(root, '', 0);
  return { sightings, gaps };
}
