import { rmSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native/pure';
import { samplePdf } from '../../../testkit/samples';
import { startTestServer, type TestServer } from '../../../testkit/server';
import { share } from './librarySupport';
import { isAndroid, launchTablet, type Tablet } from './support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** From Home to Confirm. Returns where the meeting's one file is. */
async function reviewPlan(tablet: Tablet) {
  const path = share(tablet, 'Plan.pdf', await samplePdf());
  await tablet.press('Host a meeting');
  if (isAndroid) await tablet.press('Choose folder');
  await tablet.screen.findByText(/3 pages/);
  await tablet.press('Register meeting');
  await tablet.type('Title', 'Budget');
  await tablet.pressTestId('material-option');
  await tablet.press('Review');
  await tablet.screen.findByText('Start meeting');
  return path;
}

test('Start meeting names a file that was removed after Review', async () => {
  const tablet = await launchTablet({ serverUrl: server.url });
  const path = await reviewPlan(tablet);
  rmSync(path);
  await tablet.press('Start meeting');
  await tablet.screen.findByText(/“Plan.pdf” was removed or renamed. Nothing was sent./);
});

test('a file that changes while Ready is open is named, and goes out as it is now', async () => {
  const tablet = await launchTablet({ serverUrl: server.url });
  await reviewPlan(tablet);
  await tablet.press('Start meeting');
  await tablet.screen.findByText('Begin');
  share(tablet, 'Plan.pdf', await samplePdf({ pages: 7 }));
  await tablet.press('Begin');
  await tablet.screen.findByText(/“Plan.pdf” has changed./);
  await tablet.press('Start meeting');
  await tablet.press('Begin');
  await tablet.screen.findByText('1 / 7');
});

test('the screen hides clutter, names other types, and asks before a swipe deletes', async () => {
  const tablet = await launchTablet({ serverUrl: server.url });
  const others = ['.DS_Store', '._a.pdf', '.Trash/b.pdf', 'Thumbs.db', '~$a.docx'];
  others.push('clip.mov', 'minutes.docx');
  for (const name of others) share(tablet, name, 'x');
  share(tablet, 'March/Plan.pdf', await samplePdf({ pages: 16 }));
  await tablet.press('Host a meeting');
  if (isAndroid) await tablet.press('Choose folder');

  await tablet.screen.findByText(/16 pages/);
  expect(tablet.screen.getAllByTestId('library-row')).toHaveLength(1);
  tablet.screen.getByText('March');
  tablet.screen.getByText('Not listed: clip.mov, minutes.docx. Export as PDF or MP4.');

  // Without layout there is no real swipe. Its callbacks must all be able to run on the UI thread.
  const [{ props }] = tablet.screen.UNSAFE_root.findAll((node) => node.props.gesture);
  expect(props.gesture.handlers.isWorklet).not.toContain(false);
  tablet.fire(tablet.screen.getByTestId('library-row'), 'swipeableWillOpen');
  await tablet.screen.findByText('Delete from the shared folder?');
  expect(tablet.disk.filesIn(tablet.disk.shared)).toContain('March/Plan.pdf');
  await tablet.press('Delete');
  await tablet.screen.findByText(/^No files\./);
  expect(tablet.disk.filesIn(tablet.disk.shared)).toEqual(others.sort());
});

test('a denied picker does nothing', async () => {
  const tablet = await launchTablet({ serverUrl: server.url });
  await tablet.press('Host a meeting');
  tablet.willPick(new Error('Permission denied'));
  await tablet.pressTestId('library-import');
  await waitFor(() => expect(tablet.pickerAnswers).toEqual([]));
  expect(tablet.screen.queryByTestId('toast')).toBeNull();
  tablet.willPick([{ name: 'Plan.pdf', bytes: await samplePdf() }]);
  await tablet.pressTestId('library-import');
  await tablet.screen.findByText(/3 pages/);
});

test('a hosting key is asked for, however it is typed, until the server takes it', async () => {
  const guarded = await startTestServer({ env: { HOSTING_KEY: 'clerk-2024' } });
  try {
    const tablet = await launchTablet({ serverUrl: guarded.url });
    await reviewPlan(tablet);
    await tablet.press('Start meeting');
    for (const typed of ['clerk-2023', 'clérk-2024', ' ｃｌｅｒｋ－２０２４ ']) {
      await tablet.type('Hosting key', typed);
      await tablet.press('Continue');
      await waitFor(() => expect(tablet.screen.queryAllByDisplayValue(typed).length).toBe(0));
    }
    await tablet.screen.findByText('Begin');
  } finally {
    await guarded.stop();
  }
});
