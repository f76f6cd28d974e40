import { i18n } from './index';

const KIB = 1024;
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB'] as const;
const formats = new Map<string, Intl.NumberFormat>();

function formatNumber(value: number, maximumFractionDigits: number): string {
  const key = `${i18n.language} ${maximumFractionDigits}`;
  const format =
    formats.get(key) ?? new Intl.NumberFormat(i18n.language, { maximumFractionDigits });
  formats.set(key, format);
  return format.format(value);
}

/** Rounded up, so that a file over the limit never reads as "1 MB". */
export function formatBytes(bytes: number): string {
  let value = bytes;
  let unit = 0;
  // By the rounded figure, or one byte less than 1 MB would read as "1,024 KB".
  for (; Math.ceil(value) >= KIB && unit < BYTE_UNITS.length - 1; unit += 1) value /= KIB;
  const digits = unit < 2 ? 0 : 1;
  const rounded = Math.ceil(value * 10 ** digits) / 10 ** digits;
  return `${formatNumber(rounded, digits)} ${BYTE_UNITS[unit]}`;
}

/** "4:05" */
export function formatDuration(ms: number): string {
  const seconds = Math.max(0, Math.round(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatTime(at: number): string {
  return new Date(at).toLocaleTimeString(i18n.language, { hour: 'numeric', minute: '2-digit' });
}

export function formatDate(at: number): string {
  return new Date(at).toLocaleDateString(i18n.language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}
