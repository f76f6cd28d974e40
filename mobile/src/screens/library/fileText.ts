import { CEILINGS, LIMITS } from '@paperless/shared';
import { InspectorMissingError } from '../../device/inspection/inspection';
import { i18n } from '../../i18n';
import { formatBytes, formatDate, formatDuration, formatTime } from '../../i18n/format';
import { StaleFilesError } from '../../library/contents';
import { isFit, type FileState, type LibraryFile } from '../../library/libraryFile';
import { MAX_DEPTH, MAX_FILES, type Gaps } from '../../library/walk';

const NAMES_SHOWN = 5;

type FileFacts = Pick<LibraryFile, 'kind' | 'bytes' | 'pageCount'> & { durationMs?: number | null };

/** "PDF · 120 KB · 16 pages" */
export function describeFile({ kind, bytes, pageCount, durationMs }: FileFacts): string {
  return [
    kind?.toUpperCase(),
    formatBytes(bytes),
    pageCount !== null && i18n.t('library.pages', { count: pageCount }),
    durationMs != null && formatDuration(durationMs),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** With the time, since two versions of a paper are often of one day. */
export function describeDate({ modifiedAt }: LibraryFile): string {
  return `${formatDate(modifiedAt)}, ${formatTime(modifiedAt)}`;
}

/** Why a file is in this state, and what to do about it. */
export function adviceFor(file: LibraryFile, state: FileState): string | undefined {
  if (state === 'ready' || state === 'unchecked') return undefined;
  if (state !== 'overLimit') return i18n.t(`library.advice.${state}`, { max: LIMITS.pagesPerFile });
  const limit = file.bytes > CEILINGS.fileBytes ? 'ceiling' : 'raisable';
  return [
    i18n.t(`library.advice.overLimit.${file.kind ?? 'pdf'}`),
    i18n.t(`library.advice.overLimit.${limit}`, { max: formatBytes(CEILINGS.fileBytes) }),
  ].join(' ');
}

/** Undefined if it can be shown, which a file over the server's limit can. */
export function whyNoPreview(file: LibraryFile, state: FileState): string | undefined {
  const cause = state === 'overLimit' ? file.verdict : state;
  const reason = isFit(cause) ? undefined : adviceFor(file, cause);
  return reason && i18n.t('library.noPreview', { name: file.name.normalize(), reason });
}

/** "a.docx, b.docx and 12 more" */
export function listNames(names: string[]): string {
  const shown = names.slice(0, NAMES_SHOWN).join(', ').normalize();
  const more = names.length - NAMES_SHOWN;
  return more > 0 ? i18n.t('library.namesAndMore', { names: shown, more }) : shown;
}

/** Undefined for an error that is not the Library's. */
export function describeFileError(error: unknown): string | undefined {
  if (error instanceof InspectorMissingError) return i18n.t('library.inspectorMissing');
  if (!(error instanceof StaleFilesError)) return undefined;
  return error.files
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
