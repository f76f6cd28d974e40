import type { MaterialKind } from '@paperless/shared';
import type { ByteSource } from '../files/byteSource';
import { FlawFound, type Inspection } from './inspection';
import { inspectMp4 } from './mp4';
import { inspectPdf } from './pdf';
import { Reader, ReadFailure } from './Reader';

const HEADER_WINDOW = 1024;

function kindOf(header: string): MaterialKind | null {
  if (header.startsWith('ftyp', 4)) return 'mp4';
  return header.includes('%PDF-') ? 'pdf' : null;
}

/**
 * Judges a file by its content. Whatever the file declares, this reads it in pieces, holds a
 * bounded part of it, gives way every few milliseconds, and gives up after a time.
 */
export async function inspect(source: ByteSource): Promise<Inspection> {
  if (source.bytes === 0) return { verdict: 'empty' };
  const reader = new Reader(source);
  let kind: MaterialKind | undefined;
  try {
    const header = await reader.text(0, HEADER_WINDOW);
    kind = kindOf(header) ?? undefined;
    if (kind) return { kind, ...(await (kind === 'pdf' ? inspectPdf : inspectMp4)(reader)) };
    // Windows reserves a file's whole length, as zeroes, before it copies the bytes.
    return { verdict: header.replaceAll('\0', '') === '' ? 'cutShort' : 'wrongContent' };
  } catch (error) {
    if (error instanceof ReadFailure) throw error.cause;
    return { kind, verdict: error instanceof FlawFound ? error.flaw : 'damaged' };
  }
}
