import { join } from 'node:path';
import { runApp, Tablet } from './support';

test('settings, notes and summaries stored in format 1 open', async () => {
  const tablet = new Tablet({});
  const stored = (value) => JSON.stringify({ version: 1, value });
  const serverUrl = 'http://127.0.0.1:8080';
  const tally = { for: 2, against: 1, abstain: 0, notVoted: 1 };
  const summary = {
    ...{ meetingId: 'm0', serverUrl, title: 'Budget', openedAt: 1, pages: 3, heardAt: 2 },
    attendees: [{ deviceId: 'd1', displayName: 'Clerk', erasedAt: 3 }],
    votes: [{ subject: 'Roof', closedAt: 2, tally }],
    end: { at: 2, cause: 'presenterEnded', witnessed: true },
  };
  const stroke = { id: 'k', authorDeviceId: 'd1', color: '#112233', width: 0.1, points: [[0, 1]] };
  const note = {
    id: 'n',
    meetingId: 'm1',
    materialId: 'f',
    page: 2,
    strokes: [stroke],
    text: 'Ask',
    updatedAt: 1,
  };
  const seat = {
    ...{ id: 's1', serverUrl, meetingId: 'm1', hosts: false, stage: 'seated', serverId: 'x' },
    ...{ unheardMs: 0, checkedAt: Date.now(), expired: false, cause: null, erasedAt: null },
  };
  tablet.online = false;
  tablet.asyncStorage
    .set(
      'persist:device',
      JSON.stringify({
        id: '"d1"',
        name: '"Clerk"',
        serverUrl: `"${serverUrl}"`,
        _persist: '{"version":1,"rehydrated":true}',
      }),
    )
    .set('summary.m0', stored(summary))
    .set('seat.s1', stored(seat));
  tablet.disk.put(join(tablet.disk.cache, 'meetings/s1/notes/f.2.json'), stored(note));
  // As a kill in the middle of an earlier save leaves it.
  tablet.disk.put(
    join(tablet.disk.cache, 'meetings/s1/notes/z.part'),
    stored({ ...note, text: 'A' }),
  );

  const { device, notes, summaries } = (await runApp(tablet)).store.getState();
  expect(device).toMatchObject({ id: 'd1', name: 'Clerk', serverUrl });
  expect(Object.values(notes.byPage)).toEqual([{ ...note, version: 1 }]);
  expect(tablet.require('src/screens/ending/record').summaryAsText(summaries.m0)).toMatch(
    /- Clerk: Erased .*\n\nVotes\n- Roof\n {2}For 2 · Against 1 · Abstain 0 · Not voted 1\n/,
  );
});
