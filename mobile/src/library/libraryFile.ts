import { CEILINGS } from '@paperless/shared';
import * as z from 'zod';
import type { Stamp } from '../device/files/libraryPorts';
import type { Inspection } from '../device/inspection/inspection';
import { kindByName, mayHideDocument } from './names';

/** Raise it whenever a record changes shape or files are judged anew, and keep reading the older ones. */
export const RECORD_FORMAT = 2;

const verdictSchema = z.enum([
  'unchecked',
  'ready',
  'uncommonVideo',
  // Never read, and of an imported file only the name and size were kept.
  'overLimit',
  'needsPassword',
  'tooManyPages',
  'empty',
  'cutShort',
  'wrongContent',
  'damaged',
  'unreadable',
  'unfinished',
]);
export type Verdict = z.infer<typeof verdictSchema>;

const recordSchema = z.object({
  format: z.literal(RECORD_FORMAT),
  id: z.string(),
  origin: z.enum(['shared', 'imported']),
  /** Names an imported file's bytes in storage. A replacement keeps the id, and changes this. */
  copyId: z.string().nullable(),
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
  /** Set on an unlisted copy, which was deleted or is still being written: when its bytes go. */
  discardAt: z.number().nullable(),
});
export type LibraryFile = z.infer<typeof recordSchema>;

/** Format 1 judged by other signs, so every file whose bytes are at hand is checked again. */
const firstFormatSchema = recordSchema
  .omit({ copyId: true, discardAt: true })
  .extend({ format: z.literal(1) })
  .transform((file): LibraryFile => {
    const isKept = file.origin === 'imported' && file.verdict !== 'overLimit';
    const { verdict } =
      isKept || file.origin === 'shared' ? firstLook(file.name, file.bytes) : file;
    return {
      ...file,
      format: RECORD_FORMAT,
      copyId: isKept ? file.id : null,
      discardAt: null,
      verdict,
    };
  });

export const libraryFileSchema = z.union([recordSchema, firstFormatSchema]);

export type Findings = Pick<LibraryFile, 'kind' | 'verdict' | 'pageCount' | 'durationMs'>;
export type FileState = Verdict | 'copying' | 'folderLost' | 'notKept';

/** What a file's state depends on, beside the file. */
export interface Circumstances {
  folderLost: boolean;
  maxBytes: number;
}

/** What name and size alone say of a file. */
export function firstLook(name: string, bytes: number): Findings {
  const kind = kindByName(name);
  const findings = { kind, pageCount: null, durationMs: null };
  if (kind === null && !mayHideDocument(name)) return { ...findings, verdict: 'wrongContent' };
  return { ...findings, verdict: bytes > CEILINGS.fileBytes ? 'overLimit' : 'unchecked' };
}

/** Page sizes can be long, and are not kept in a file's record. */
export function findingsOf(name: string, found: Inspection): Findings {
  const { kind = kindByName(name), verdict, pageCount = null, durationMs = null } = found;
  return { kind, verdict, pageCount, durationMs };
}

/** The verdict holds whatever the server's limit is, so a file is fit as soon as that rises. */
export function stateOf(file: LibraryFile, { folderLost, maxBytes }: Circumstances): FileState {
  if (folderLost && file.origin === 'shared') return 'folderLost';
  if (file.bytes > maxBytes) return 'overLimit';
  if (file.verdict === 'overLimit') return 'notKept';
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
