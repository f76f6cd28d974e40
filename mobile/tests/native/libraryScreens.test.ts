import { rmSync, truncateSync } from 'node:fs';
import { waitFor } from '@testing-library/react-native/pure';
import { samplePdf } from '../../../testkit/samples';
import { startTestServer, type TestServer } from '../../../testkit/server';
import { openLibrary, share } from './librarySupport';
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

test('L8 Start meeting names a file that was removed after Review', async () => {
  const tablet = await launchTablet({ serverUrl: server.url });
  const path = await reviewPlan(tablet);
  rmSync(path);
  await tablet.press('Start meeting');
  await tablet.screen.findByText(/“Plan.pdf” was removed or renamed. Nothing was sent./);
});

test('files too deep in the folder are named, and an idle rescan publishes no list', async () => {
  const { tablet, library, listing, publish, expectStates } = await openLibrary();
  share(tablet, '1/2/3/4/5/In.pdf', await samplePdf());
  share(tablet, '1/2/3/4/5/6/Out.pdf', await samplePdf());
  await library.scan();
  await expectStates({ '1/2/3/4/5/In.pdf': 'ready' });
  expect(listing.gaps.tooDeep).toEqual(['1/2/3/4/5/6']);
  publish.mockClear();
  await library.scan();
  expect(publish.mock.calls.filter(([change]) => 'files' in change)).toEqual([]);
});

test('L5 a large file in the folder previews, and a huge one is never read', async () => {
  const { tablet, library, listing, expectStates, reads } = await openLibrary();
  truncateSync(share(tablet, 'Huge.pdf', '%PDF-'), 2 ** 31);
  share(tablet, 'Large.pdf', await samplePdf({ bytes: 1_200_000 }));
  await library.scan();
  await expectStates({ 'Huge.pdf': expect.any(String), 'Large.pdf': 'overLimit' });
  const [huge, large] = listing.files;
  expect(await library.preview(large)).toMatchObject({ kind: 'pdf', pageCount: 3 });
  expect(await library.preview(huge)).toBe('overLimit');
  expect(reads().filter(({ path }) => path.endsWith('Huge.pdf'))).toEqual([]);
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
      await waitFor(() => expect(tablet.screen.queryByDisplayValue(typed)).toBeNull());
    }
    await tablet.screen.findByText('Begin');
  } finally {
    await guarded.stop();
  }
});
