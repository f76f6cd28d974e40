import type { Tally } from '@paperless/shared';
import { i18n } from '../../i18n';
import { formatDate, formatTime } from '../../i18n/format';
import type { Summary, SummaryAttendee } from '../../store/summariesSlice';

/** With its date only if that differs from the meeting's. */
export function moment(at: number, { openedAt }: Pick<Summary, 'openedAt'>): string {
  const date = formatDate(at);
  return date === formatDate(openedAt) ? formatTime(at) : `${date} ${formatTime(at)}`;
}

export function timesText(summary: Summary): string {
  return i18n.t('ending.summary.times', {
    date: formatDate(summary.openedAt),
    from: formatTime(summary.openedAt),
    to: moment(summary.end?.at ?? summary.heardAt, summary),
  });
}

export function causeText({ end }: Summary): string | null {
  return end && i18n.t(`ending.cause.${end.cause === 'left' ? 'hostLeft' : end.cause}`);
}

export function gapText(summary: Summary): string | null {
  if (summary.end?.witnessed) return null;
  const gap = summary.end?.collected === 'inTime' ? 'caughtUp' : 'incomplete';
  return i18n.t(`ending.summary.${gap}`, { time: moment(summary.heardAt, summary) });
}

export function paperText({ pages, attendees }: Summary): { saved: string; sum: string } {
  return {
    saved: i18n.t('ending.summary.sheets', { count: pages * attendees.length }),
    sum: [
      i18n.t('ending.summary.pages', { count: pages }),
      i18n.t('ending.summary.attendees', { count: attendees.length }),
    ].join(' × '),
  };
}

export function attendeeName({ displayName }: Pick<SummaryAttendee, 'displayName'>): string {
  return displayName ?? i18n.t('ending.receipts.unnamed');
}

export function receiptText({ erasedAt }: SummaryAttendee, summary: Summary): string {
  return erasedAt === null
    ? i18n.t('ending.receipts.pending')
    : i18n.t('ending.receipts.erased', { time: moment(erasedAt, summary) });
}

export function allErased({ attendees }: Summary): boolean {
  return attendees.length > 0 && attendees.every(({ erasedAt }) => erasedAt !== null);
}

export function receiptCountText({ attendees }: Summary): string {
  const erased = attendees.filter(({ erasedAt }) => erasedAt !== null).length;
  return i18n.t('ending.receipts.count', { erased, total: attendees.length });
}

export function tallyText(tally: Tally): string {
  return i18n.t('ending.summary.tally', { ...tally });
}
