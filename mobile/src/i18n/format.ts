import { memoize } from 'es-toolkit/function/memoize';
import { i18n } from './index';

const KIB = 1024;
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'] as const;

type Format = (value: number) => string;

/** Making a format takes far longer than using it, and a list uses one for each row. */
function perLanguage(make: (language: string) => { format: Format }): Format {
  const formatIn = memoize(make);
  return (value) => formatIn(i18n.language).format(value);
}

const numberFormat = (maximumFractionDigits: number): Format =>
  perLanguage((language) => new Intl.NumberFormat(language, { maximumFractionDigits }));
const dateFormat = (options: Intl.DateTimeFormatOptions): Format =>
  perLanguage((language) => new Intl.DateTimeFormat(language, options));

const NUMBER_FORMATS = [numberFormat(0), numberFormat(1)] as const;

/** Rounded up, so that a file over the limit never reads as "1 MB". */
export function formatBytes(bytes: number): string {
  let value = bytes;
  let unit = 0;
  // By the rounded figure, or one byte less than 1 MB would read as "1,024 KB".
  for (; Math.ceil(value) >= KIB && unit < BYTE_UNITS.length - 1; unit += 1) value /= KIB;
  const digits = unit < 2 ? 0 : 1;
  const rounded = Math.ceil(value * 10 ** digits) / 10 ** digits;
  return `${NUMBER_FORMATS[digits](rounded)} ${BYTE_UNITS[unit]}`;
}

/** "4:05" */
export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const formatTime = dateFormat({ hour: 'numeric', minute: '2-digit' });

export const formatDate = dateFormat({ year: 'numeric', month: 'short', day: 'numeric' });
