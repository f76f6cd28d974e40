import type { LibraryStorage, OfferedFile } from '../device/files/libraryPorts';
import type { Catalog } from './catalog';
import type { Contents } from './contents';
import { findingsOf, inspect } from './inspect';
import { firstLook, RECORD_FORMAT, type LibraryFile } from './libraryFile';
import { isClutter } from './names';
import { createPacer } from './pacing';

export type ImportOutcome = 'added' | 'alreadyThere' | 'unsupported' | 'unreadable' | 'notSaved';
/** The names of the files with each outcome. */
export type ImportReport = Record<ImportOutcome, string[]>;

interface Parts {
  catalog: Catalog;
  contents: Contents;
  storage: LibraryStorage;
  newId: () => string;
}

function sameBytes(one: Uint8Array, other: Uint8Array): boolean {
  return one.length === other.length && one.every((byte, index) => byte === other[index]);
}

/** The same name and the same bytes. A file over the limit is never read, so its size must do. */
async function isAlreadyThere(
  { catalog, contents }: Parts,
  { name, bytes }: LibraryFile,
  content: Uint8Array | null,
): Promise<boolean> {
  const namesakes = catalog
    .all()
    .filter((file) => file.bytes === bytes && file.name.normalize() === name.normalize());
  for (const namesake of namesakes) {
    if (content === null) return true;
    const existing = await contents.read(namesake);
    if (typeof existing !== 'string' && sameBytes(existing, content)) return true;
  }
  return false;
}

async function store(
  parts: Parts,
  file: LibraryFile,
  content: Uint8Array | null,
): Promise<boolean> {
  try {
    if (content && file.verdict !== 'overLimit') await parts.storage.writeContent(file.id, content);
    await parts.catalog.commit({ changed: [file], removedIds: [] });
    return true;
  } catch {
    await parts.storage.removeContent(file.id).catch(() => undefined);
    return false;
  }
}

async function importOne(parts: Parts, offered: OfferedFile): Promise<ImportOutcome> {
  const { name, folder } = offered;
  let findings = firstLook(name, offered.bytes);
  let content: Uint8Array | null = null;
  if (findings.verdict === 'unchecked') {
    content = await offered.read().catch(() => null);
    if (!content) return 'unreadable';
    // Without a parser the file is kept all the same, and checked later.
    findings = findingsOf(await inspect(name, content).catch(() => findings));
  }
  if (findings.kind === null) return 'unsupported';

  const now = Date.now();
  const file: LibraryFile = {
    format: RECORD_FORMAT,
    id: parts.newId(),
    origin: 'imported',
    folder,
    name,
    bytes: content?.length ?? offered.bytes,
    modifiedAt: now,
    addedAt: now,
    copyingUntil: null,
    ...findings,
  };
  if (await isAlreadyThere(parts, file, content)) return 'alreadyThere';
  return (await store(parts, file, content)) ? 'added' : 'notSaved';
}

export async function importFiles(
  parts: Parts,
  files: OfferedFile[],
  onProgress: (done: number) => void,
): Promise<ImportReport> {
  const report: ImportReport = {
    added: [],
    alreadyThere: [],
    unsupported: [],
    unreadable: [],
    notSaved: [],
  };
  const pace = createPacer();
  for (const [done, offered] of files.entries()) {
    onProgress(done);
    if (!isClutter(offered.name)) report[await importOne(parts, offered)].push(offered.name);
    offered.release?.();
    await pace();
  }
  return report;
}
