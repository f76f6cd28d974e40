import { LIMITS } from '@paperless/shared';
import * as z from 'zod';
import type { Stamp } from '../device/files/libraryPorts';
import { kindByName, mayHideDocument } from './names';

/** Raise it whenever a record changes shape, and keep reading the older ones. */
export const RECORD_FORMAT = 1;

const verdictSchema = z.enum([
  'unchecked',
  'ready',
  'uncommonVideo',
  'overLimit',
  'needsPassword',
  'tooManyPages',
  'empty',
  'cutShort',
  'wrongContent',
  'damaged',
  'unreadable',
]);
export type Verdict = z.infer<typeof verdictSchema>;

export const libraryFileSchema = z.object({
  format: z.literal(RECORD_FORMAT),
  id: z.string(),
  origin: z.enum(['shared', 'imported']),
  /** Both as the file system spells them. The folder is relative, and '' at the top. */
  folder: z.string(),
  name: z.string(),
  bytes: z.number(),
  modifiedAt: z.number(),
  addedAt: z.number(),
  /** Null for a file that is neither PDF nor MP4. It is remembered, but has no row. */
  kind: z.enum(['pdf', 'mp4']).nullable(),
  verdict: verdictSchema,
  pageCount: z.number().nullable(),
  durationMs: z.number().nullable(),
  /** Set while the file may still be arriving: when to stop waiting for the rest of it. */
  copyingUntil: z.number().nullable(),
});
export type LibraryFile = z.infer<typeof libraryFileSchema>;

export type Findings = Pick<LibraryFile, 'kind' | 'verdict' | 'pageCount' | 'durationMs'>;
export type FileState = Verdict | 'copying' | 'folderLost';

/** What name and size alone say of a file. */
export function firstLook(name: string, bytes: number): Findings {
  const kind = kindByName(name);
  const findings = { kind, pageCount: null, durationMs: null };
  if (kind === null && !mayHideDocument(name)) return { ...findings, verdict: 'wrongContent' };
  return { ...findings, verdict: bytes > LIMITS.fileBytes ? 'overLimit' : 'unchecked' };
}

export function stateOf(file: LibraryFile, folderLost: boolean): FileState {
  if (folderLost && file.origin === 'shared') return 'folderLost';
  return file.copyingUntil === null ? file.verdict : 'copying';
}

/** Whether a file in this state may go into a meeting. */
export function isFit(state: FileState): boolean {
  return state === 'ready' || state === 'uncommonVideo';
}

export function pathOf({ folder, name }: Pick<LibraryFile, 'folder' | 'name'>): string {
  return folder === '' ? name : `${folder}/${name}`;
}

export function sameStamp(one: Stamp, other: Stamp | null): boolean {
  return one.bytes === other?.bytes && one.modifiedAt === other.modifiedAt;
}
