// How what the organiser's device hears is added to its summary. Nothing in it is ever dropped.
import type { Material, MissedRecord } from '@paperless/shared';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Summary, SummaryAttendee, SummaryPaper } from '../store/summariesSlice';

export function withAttendees(
  known: SummaryAttendee[],
  news: (Partial<SummaryAttendee> & { deviceId: string })[],
): SummaryAttendee[] {
  const byDevice = new Map(known.map((attendee) => [attendee.deviceId, attendee]));
  for (const change of news) {
    const before = byDevice.get(change.deviceId);
    // A time with its end known takes the place of the same one without.
    const all = [...(change.times ?? []), ...(before?.times ?? [])];
    const times = uniqBy(all, ({ joinedAt }) => joinedAt).sort((a, b) => a.joinedAt - b.joinedAt);
    byDevice.set(change.deviceId, {
      displayName: null,
      erasedAt: null,
      ...before,
      ...change,
      times,
    });
  }
  return [...byDevice.values()];
}

type Proceedings = Pick<Summary, 'attendees' | 'votes'>;

export function withNews(known: Proceedings, news: MissedRecord): Proceedings {
  const gone = news.formerAttendees.map(({ deviceId, displayName, screen, ...time }) => ({
    deviceId,
    displayName,
    screen,
    times: [time],
  }));
  const present = news.attendees.map(({ deviceId, displayName, screen, joinedAt }) => ({
    deviceId,
    displayName,
    screen,
    times: [{ joinedAt }],
  }));
  const closed = news.votes.flatMap(({ subject, closedAt, tally, agendaItem, entitled }) =>
    closedAt !== null && tally ? [{ subject, closedAt, tally, agendaItem, entitled }] : [],
  );
  return {
    attendees: withAttendees(known.attendees, [...gone, ...present]),
    votes: uniqBy([...known.votes, ...closed], ({ closedAt }) => closedAt),
  };
}

/** The papers of the meeting in their order, after the versions that have gone. */
export function withPapers(known: SummaryPaper[], materials: Material[]): SummaryPaper[] {
  const versions = new Map(materials.map(({ id, version }) => [id, version]));
  const gone = known
    .filter(({ id, version }) => versions.get(id) !== version)
    .map((paper): SummaryPaper => {
      return { ...paper, fate: paper.fate ?? (versions.has(paper.id) ? 'replaced' : 'withdrawn') };
    });
  const current = [...materials]
    .sort((one, other) => one.order - other.order)
    .map(({ id, version, name, pageCount }) => ({ id, version, name, pageCount }));
  return [...gone, ...current];
}
