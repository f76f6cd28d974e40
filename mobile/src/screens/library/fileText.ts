import { LIMITS } from '@paperless/shared';
import { i18n } from '../../i18n';
import { formatBytes, formatDuration } from '../../i18n/format';
import type { FileState, LibraryFile } from '../../library/libraryFile';
import { MAX_PREVIEW_BYTES, type StaleFile } from '../../library/snapshot';
import { MAX_DEPTH, MAX_FILES, type Gaps } from '../../library/walk';

const NAMES_SHOWN = 5;

/** "PDF · 120 KB · 16 pages" */
export function describeFile({ kind, bytes, pageCount, durationMs }: LibraryFile): string {
  return [
    kind?.toUpperCase(),
    formatBytes(bytes),
    pageCount !== null && i18n.t('library.pages', { count: pageCount }),
    durationMs !== null && formatDuration(durationMs),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Why a file is in this state, and what to do about it. */
export function adviceFor(file: LibraryFile, state: FileState): string | undefined {
  if (state === 'ready' || state === 'unchecked') return undefined;
  if (state === 'overLimit') return i18n.t(`library.advice.overLimit.${file.kind ?? 'pdf'}`);
  return i18n.t(`library.advice.${state}`, { max: LIMITS.pagesPerFile });
}

export function whyNoPreview(file: LibraryFile, state: FileState): string {
  if (state === 'overLimit') {
    return i18n.t('library.tooLargeToPreview', { max: formatBytes(MAX_PREVIEW_BYTES) });
  }
  return adviceFor(file, state) ?? i18n.t('library.states.cannotOpen');
}

/** "a.docx, b.docx and 12 more" */
export function listNames(names: string[]): string {
  const shown = names.slice(0, NAMES_SHOWN).join(', ').normalize();
  const more = names.length - NAMES_SHOWN;
  return more > 0 ? i18n.t('library.namesAndMore', { names: shown, more }) : shown;
}

export function describeStale(files: StaleFile[]): string {
  return files
    .map(({ name, cause }) => i18n.t(`library.stale.${cause}`, { name: name.normalize() }))
    .join(' ');
}

/** One sentence for each way in which a folder was not looked through. */
export function describeGaps({ tooDeep, unreadable, tooMany }: Gaps): string[] {
  return [
    tooDeep.length > 0 &&
      i18n.t('library.gaps.tooDeep', { names: listNames(tooDeep), max: MAX_DEPTH }),
    unreadable.length > 0 && i18n.t('library.report.unreadable', { names: listNames(unreadable) }),
    tooMany && i18n.t('library.gaps.tooMany', { max: MAX_FILES }),
  ].filter((line) => line !== false);
}
