import type { MaterialKind, PageSize } from '@paperless/shared';
import type { ByteSource } from '../files/byteSource';

export type Flaw =
  | 'needsPassword'
  | 'tooManyPages'
  | 'empty'
  | 'cutShort'
  | 'wrongContent'
  | 'damaged'
  /** The check ran out of time or memory. */
  | 'unfinished';

/** What a file's bytes say of it. */
export interface Inspection {
  verdict: 'ready' | 'uncommonVideo' | Flaw;
  kind?: MaterialKind;
  pageCount?: number;
  pageSizes?: PageSize[];
  durationMs?: number;
}

/** Rejects with the source's own error if a read fails, or with an InspectorMissingError. */
export type Inspector = (source: ByteSource) => Promise<Inspection>;

/** A browser could not fetch the code that checks files. The file is not to blame. */
export class InspectorMissingError extends Error {}

/** Ends a check with its verdict. */
export class FlawFound extends Error {
  constructor(readonly flaw: Flaw) {
    super(flaw);
  }
}

export function demand(condition: unknown, flaw: Flaw = 'damaged'): asserts condition {
  if (!condition) throw new FlawFound(flaw);
}
