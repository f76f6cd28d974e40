// The summary in words, as its screen and both exports show it.
import { isTied } from '@paperless/shared';
import { escape } from 'es-toolkit/string/escape';
import { i18n } from '../../i18n';
import { numbered } from '../../i18n/agenda';
import {
  GENERAL_MINUTES,
  type Summary,
  type SummaryAttendee,
  type SummaryPaper,
  type SummaryVote,
} from '../../store/summariesSlice';
import {
  attendeeName,
  causeText,
  gapText,
  moment,
  paperText,
  receiptText,
  tallyText,
  timesText,
} from './summaryText';

type Line = string | false | null | undefined;

function said(lines: Line[]): string[] {
  return lines.filter((line): line is string => typeof line === 'string' && line.trim() !== '');
}

/** Who it is to the meeting, and when they came and went. */
export function attendanceText(attendee: SummaryAttendee, summary: Summary): string {
  const { deviceId, screen, times = [] } = attendee;
  return said([
    deviceId === summary.hostDeviceId && i18n.t('room.attendees.organiser'),
    screen && i18n.t('clerk.record.screen'),
    ...times.flatMap(({ joinedAt, leftAt, departure }) => [
      i18n.t('clerk.record.joined', { time: moment(joinedAt, summary) }),
      departure && i18n.t(`clerk.record.${departure}`, { time: moment(leftAt ?? 0, summary) }),
    ]),
  ]).join(' · ');
}

export function paperFacts({ version, pageCount, fate }: SummaryPaper): string {
  return said([
    i18n.t('clerk.record.version', { version }),
    pageCount !== null && i18n.t('ending.summary.pages', { count: pageCount }),
    fate && i18n.t(`clerk.record.${fate}`),
  ]).join(' · ');
}

/** What the lines of a vote take from its meeting. */
export interface VoteSetting extends Pick<Summary, 'meetingId' | 'openedAt' | 'agenda'> {
  attendees: Pick<SummaryAttendee, 'deviceId' | 'displayName'>[];
}

export function voteLines(vote: SummaryVote, summary: VoteSetting): string[] {
  const { tally, closedAt, agendaItem = -1 } = vote;
  const entitled = new Set(vote.entitled);
  const names = summary.attendees
    .filter(({ deviceId }) => entitled.has(deviceId))
    .map(attendeeName);
  return said([
    tallyText(tally) + (isTied(tally) ? ` · ${i18n.t('tools.vote.tied')}` : ''),
    said([
      numbered(summary.agenda ?? [])[agendaItem],
      i18n.t('clerk.record.closedAt', { time: moment(closedAt, summary) }),
    ]).join(' · '),
    vote.entitled &&
      i18n.t('clerk.record.entitled', { number: entitled.size, names: names.join(', ') }),
  ]);
}

export function deletionText(summary: Summary): string | null {
  const { deletedAt } = summary;
  return deletedAt
    ? i18n.t('clerk.record.serverDeleted', { time: moment(deletedAt, summary) })
    : null;
}

/** Every agenda item, and the general minutes if there are any. */
export function minutesEntries({
  agenda = [],
  minutes = {},
}: Summary): { title: string; lines: string[] }[] {
  const general = said([minutes[GENERAL_MINUTES]]);
  return [
    ...numbered(agenda).map((title, item) => ({ title, lines: said([minutes[item]]) })),
    ...general.map((text) => ({ title: i18n.t('clerk.minutes.general'), lines: [text] })),
  ];
}

interface Entry {
  title: string;
  lines: Line[];
}

interface Section {
  heading: string;
  entries: Entry[];
  note?: string | null;
}

function sectionsOf(summary: Summary): Section[] {
  const { papers = [], votes, attendees } = summary;
  const sections: Section[] = [
    {
      heading: i18n.t('ending.receipts.title'),
      entries: attendees.map((attendee) => ({
        title: `${attendeeName(attendee)}: ${receiptText(attendee, summary)}`,
        lines: [attendanceText(attendee, summary)],
      })),
      note: deletionText(summary),
    },
    {
      heading: i18n.t('clerk.record.agenda'),
      entries: minutesEntries(summary),
    },
    {
      heading: i18n.t('ending.summary.votes'),
      entries: votes.map((vote) => ({
        title: vote.subject,
        lines: [
          ...voteLines(vote, summary),
          vote.remark?.trim() && i18n.t('clerk.record.remarkLine', { remark: vote.remark }),
        ],
      })),
      note: votes.length === 0 ? i18n.t('ending.summary.noVotes') : null,
    },
    {
      heading: i18n.t('clerk.record.papers'),
      entries: papers.map((paper) => ({ title: paper.name, lines: [paperFacts(paper)] })),
    },
  ];
  return sections.filter(({ entries, note }) => entries.length > 0 || note);
}

function openingLines(summary: Summary): string[] {
  return said([timesText(summary), causeText(summary), gapText(summary)]);
}

function closingLine(summary: Summary): string {
  const { saved, sum } = paperText(summary);
  return `${saved} (${sum})`;
}

export function summaryAsText(summary: Summary): string {
  const entryText = ({ title, lines }: Entry): string =>
    said([`- ${title}`, ...lines])
      .join('\n')
      .replace(/\r?\n/g, '\n  ');
  return [
    [summary.title, ...openingLines(summary)],
    ...sectionsOf(summary).map(({ heading, entries, note }) =>
      said([heading, ...entries.map(entryText), note]),
    ),
    [closingLine(summary)],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

const PRINT_STYLE = `@page { margin: 2cm }
body { font: 11pt/1.45 system-ui, sans-serif; color: #111827; overflow-wrap: anywhere }
h1 { font-size: 18pt; margin: 0 0 4pt }
h2 { font-size: 13pt; margin: 16pt 0 4pt; border-bottom: 1px solid #9ca3af }
h3 { font-size: inherit; margin: 8pt 0 0 }
h2, h3 { break-after: avoid }
h3, p { white-space: pre-wrap }
p { margin: 0 }
section > p, footer { margin-top: 8pt }`;

export function summaryAsPage(summary: Summary): string {
  const tagged = (tag: string, lines: Line[]): string =>
    said(lines)
      .map((line) => `<${tag} dir="auto">${escape(line)}</${tag}>`)
      .join('');
  const entryHtml = ({ title, lines }: Entry): string =>
    `<div>${tagged('h3', [title])}${tagged('p', lines)}</div>`;
  return [
    `<!doctype html><html lang="${escape(i18n.language)}"><meta charset="utf-8">`,
    `${tagged('title', [summary.title])}<style>${PRINT_STYLE}</style>`,
    tagged('h1', [summary.title]) + tagged('p', openingLines(summary)),
    ...sectionsOf(summary).map(
      ({ heading, entries, note }) =>
        `<section>${tagged('h2', [heading])}${entries.map(entryHtml).join('')}${tagged('p', [note])}</section>`,
    ),
    `${tagged('footer', [closingLine(summary)])}</html>`,
  ].join('\n');
}
