import { LITE_LIMITS, type MeetingLimits } from '@paperless/shared';
import { pathOf, type LibraryFile } from './libraryFile';
import { matchesQuery } from './names';
import { noGaps, type Gaps } from './walk';

/** All that the screens know of the Library. */
export interface Listing {
  phase: 'loading' | 'ready' | 'failed';
  /** In the order of the list. */
  files: LibraryFile[];
  folder: 'unchosen' | 'open' | 'lost';
  folderName: string;
  gaps: Gaps;
  /** Records that only a newer version of the app can read. */
  newerRecords: number;
  /** A browser could not fetch the code that checks files. */
  inspectorMissing: boolean;
  /** The server's, as last heard. */
  limits: MeetingLimits;
}

export const initialListing: Listing = {
  phase: 'loading',
  files: [],
  folder: 'unchosen',
  folderName: '',
  gaps: noGaps(),
  newerRecords: 0,
  inspectorMissing: false,
  limits: LITE_LIMITS,
};

/** The files whose folder and name hold every word of the query. */
export function searchFiles(files: LibraryFile[], query: string): LibraryFile[] {
  return query.trim() === '' ? files : files.filter((file) => matchesQuery(pathOf(file), query));
}
