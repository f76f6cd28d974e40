import { expect, test, vi } from 'vitest';
import { withNews, withPapers } from '../../src/meeting/proceedings';
import { summaryAsPage, summaryAsText } from '../../src/screens/ending/record';
import { relink } from '../../src/screens/host/agendaLinks';

vi.mock('expo-localization', () => ({ getLocales: () => [] }));

const at = (minute: number) => new Date(2027, 0, 11, 9, minute).getTime();
const plain = (text: string) => text.replace(/\s([AP]M)/g, '');
const seat = (deviceId: string, minute: number) => ({
  deviceId,
  displayName: deviceId,
  screen: false,
  joinedAt: at(minute),
});
const paper = (id: string, version: number) => ({ id, version, name: id, pageCount: 2, order: 0 });
const vote = {
  subject: 'Adopt <b>it</b>\nas amended',
  closedAt: at(30),
  tally: { for: 1, against: 1, abstain: 0, notVoted: 0 },
  agendaItem: 1,
  entitled: ['Ada', 'Ben'],
};

function summary() {
  const early = withNews(
    { attendees: [], votes: [{ ...vote, remark: 'Casting vote & more' }] },
    { votes: [], attendees: [seat('Ada', 0), seat('Ben', 5), seat('Cy', 6)], formerAttendees: [] },
  );
  const formerAttendees = [
    { ...seat('Ben', 5), leftAt: at(10), departure: 'left' },
    { ...seat('Cy', 6), leftAt: at(12), departure: 'removed' },
  ];
  const late = { votes: [vote], attendees: [seat('Ada', 0), seat('Ben', 20)], formerAttendees };
  return {
    ...withNews(withNews(early, late), late),
    title: '</title><script>Board',
    openedAt: at(0),
    hostDeviceId: 'Ada',
    pages: 2,
    agenda: ['Welcome', 'Budget'],
    minutes: { 1: 'Agreed.\nWith regret.', '-1': 'Next: March' },
    papers: withPapers(withPapers([], [paper('Plan', 1), paper('Map', 1)]), [paper('Plan', 2)]),
    deletedAt: at(41),
    end: { at: at(40), cause: 'presenterEnded', witnessed: true },
  };
}

test('the record holds every coming and going, version, vote and minute once', () => {
  expect(plain(summaryAsText(summary()))).toBe(`</title><script>Board
Jan 11, 2027, 9:00 – 9:40
The presenter closed the meeting.

Attendance and erasure
- Ada: Not yet confirmed
  Organiser · Joined 9:00
- Ben: Not yet confirmed
  Joined 9:05 · Left 9:10 · Joined 9:20
- Cy: Not yet confirmed
  Joined 9:06 · Removed 9:12
The server deleted its copies at 9:41.

Agenda and minutes
- 1. Welcome
- 2. Budget
  Agreed.
  With regret.
- General
  Next: March

Votes
- Adopt <b>it</b>
  as amended
  For 1 · Against 1 · Abstain 0 · Not voted 0 · Tied
  2. Budget · Closed 9:30
  Entitled to vote (2): Ada, Ben
  Remark: Casting vote & more

Papers
- Plan
  Version 1 · 2 pages · Replaced
- Map
  Version 1 · 2 pages · Withdrawn
- Plan
  Version 2 · 2 pages

6 sheets of paper not printed (2 pages × 3 attendees)`);
});

test('what people typed stays text on the printable page', () => {
  const page = summaryAsPage(summary());
  expect(page).not.toMatch(/<script|<b>/);
  expect(page).toContain('Adopt &lt;b&gt;it&lt;/b&gt;\nas amended');
  expect(page).toContain('Casting vote &amp; more');
});

test.each([
  ['an item is put in front', 'New\nA\nB', [null, 'a', 'b']],
  ['one is reworded', 'A\nBudget', ['a', 'b']],
  ['they swap places', 'B\n\nA', ['b', 'a']],
  ['one is deleted', 'B', ['b']],
  ['one is added at the end', 'A\nB\nB', ['a', 'b', null]],
])('a paper stays with its agenda item when %s', (_edit, agenda, links) => {
  expect(relink(['a', 'b'], 'A\nB', agenda)).toEqual(links);
});
