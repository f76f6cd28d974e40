import type { MaterialKind, PageSize } from '@paperless/shared';
import { firstLook, type Findings } from './libraryFile';

export interface Inspection extends Findings {
  pageSizes?: PageSize[];
}

const HEADER_WINDOW = 1024;
const TRAILER_WINDOW = 4096;
const SPACE = 0x20;

function ascii(content: Uint8Array, start: number, end: number): string {
  return String.fromCharCode(...content.subarray(Math.max(0, start), end));
}

function kindByContent(content: Uint8Array): MaterialKind | null {
  if (ascii(content, 4, 8) === 'ftyp') return 'mp4';
  return ascii(content, 0, HEADER_WINDOW).includes('%PDF-') ? 'pdf' : null;
}

/** A PDF has an end mark for each time it was saved, so no object may follow the last one. */
function isWholePdf(content: Uint8Array): boolean {
  let end = content.length;
  while ((content[end - 1] ?? Infinity) <= SPACE) end -= 1;
  const trailer = ascii(content, end - TRAILER_WINDOW, end);
  const mark = trailer.lastIndexOf('%%EOF');
  return mark >= 0 && !/\d+\s+\d+\s+obj|endobj/.test(trailer.slice(mark));
}

/** Windows reserves a file's whole length, as zeros, before it copies the bytes. */
function isUnwritten(content: Uint8Array): boolean {
  return content.subarray(0, HEADER_WINDOW).every((byte) => byte === 0);
}

/**
 * What a file's bytes say of it. Rejects only if a parser cannot be loaded: in a browser they are
 * fetched on first use, which keeps them from participants.
 */
export async function inspect(name: string, content: Uint8Array): Promise<Inspection> {
  const named = firstLook(name, content.length);
  return named.verdict === 'unchecked' ? inspectContent(named, content) : named;
}

/** The same for a file of any size. */
export async function inspectContent(named: Findings, content: Uint8Array): Promise<Inspection> {
  if (content.length === 0) return { ...named, verdict: 'empty' };

  const kind = kindByContent(content);
  if (kind === null) {
    return { ...named, verdict: isUnwritten(content) ? 'cutShort' : 'wrongContent' };
  }
  if (kind === 'mp4') {
    const { inspectMp4 } = await import('./inspectMp4');
    return { ...named, kind, ...inspectMp4(content) };
  }
  if (!isWholePdf(content)) return { ...named, kind, verdict: 'cutShort' };
  const { inspectPdf } = await import('./inspectPdf');
  return { ...named, kind, ...(await inspectPdf(content)) };
}

/** Page sizes can be long, and are not kept in a file's record. */
export function findingsOf({ pageSizes, ...findings }: Inspection): Findings {
  return findings;
}
