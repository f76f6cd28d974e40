import { join } from 'node:path';
import stored from './released/0.2.0.json';
import { runApp, Tablet, until } from './support';

/** As release 0.2.0 left it: it had hosted one meeting, and sat in another without a connection. */
function upgradedTablet() {
  const tablet = new Tablet({});
  tablet.online = false;
  tablet.clockOffsetMs = stored.storedAt - Date.now();
  for (const [key, text] of Object.entries(stored.asyncStorage)) tablet.asyncStorage.set(key, text);
  for (const [key, text] of Object.entries(stored.secureStore)) tablet.secureStore.set(key, text);
  for (const [path, text] of Object.entries(stored.cache)) {
    tablet.disk.put(join(tablet.disk.cache, path), text);
    // As a kill in the middle of an earlier save leaves it.
    if (path.includes('/notes/'))
      tablet.disk.put(join(tablet.disk.cache, `${path}.part`), text.replace('the roof', 'the'));
  }
  return tablet;
}

test('the settings, seat, papers, notes and summary that release 0.2.0 stored open whole', async () => {
  const tablet = upgradedTablet();
  const { store } = await runApp(tablet);
  await until(() => expect(store.getState().seat.stage).toBe('seated'));
  const { device, seat, room, notes, summaries } = store.getState();
  expect(device).toMatchObject({ name: 'Clerk', serverUrl: expect.stringContaining('127.0.0.1') });
  expect(stored.asyncStorage['persist:device']).toContain(device.id);
  expect(seat).toMatchObject({ seat: { seatKey: Object.values(stored.secureStore)[1] } });
  expect(room).toMatchObject({
    votes: [{ subject: 'Adopt?', ownChoice: 'against' }],
    questions: [{ text: 'Why?' }],
    whiteboard: [{ strokes: [{ color: '#112233' }] }],
    outbox: [{ stroke: { color: '#445566' } }],
  });
  expect(Object.values(notes.byPage)).toMatchObject([
    { page: 2, text: 'Ask about the roof', strokes: [{ points: [[0.25, 0.75]] }] },
  ]);
  const { summaryAsText } = tablet.require('src/screens/ending/record');
  const text = summaryAsText(Object.values(summaries)[0]);
  expect(text).toMatch(/Budget[^]*Clerk.*Erased[^]*Ada.*Not yet confirmed/);
  expect(text).toMatch(/Roof[^]*For 1 · Against 0 · Abstain 0 · Not voted 1/);

  // The stroke that was waiting is still there after the new release has stored the room its way.
  tablet.skipTime(2_000);
  await tablet.relaunch();
  await tablet.screen.findByText('2 / 3');
  await tablet.screen.findByText('Audit');
  expect(tablet.search('#445566')).toHaveLength(1);
  expect(tablet.search('%PDF plan')).toHaveLength(1);
});
