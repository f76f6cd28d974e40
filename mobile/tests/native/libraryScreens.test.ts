import { rmSync } from 'node:fs';
import { samplePdf } from '../../../testkit/samples';
import { startTestServer } from '../../../testkit/server';
import { openLibrary, share } from './librarySupport';
import { isAndroid, launchTablet } from './support';

let stopServer: (() => Promise<void>) | undefined;
afterAll(() => stopServer?.());

test('L8 Start meeting names a file that was removed after Review', async () => {
  const server = await startTestServer();
  stopServer = () => server.stop();
  const tablet = await launchTablet({ serverUrl: server.url });
  const path = share(tablet, 'Plan.pdf', await samplePdf());
  await tablet.press('Host a meeting');
  if (isAndroid) await tablet.press('Choose folder');
  await tablet.screen.findByText(/3 pages/);
  await tablet.press('Register meeting');
  await tablet.type('Title', 'Budget');
  await tablet.pressTestId('material-option');
  await tablet.press('Review');
  await tablet.screen.findByText('Start meeting');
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

test('a denied picker does nothing', async () => {
  const { tablet, listing, pick } = await openLibrary();
  tablet.willPick(new Error('Permission denied'));
  expect(await tablet.require('src/platform/filePicker').pickFiles()).toEqual([]);
  await pick([{ name: 'Plan.pdf', bytes: await samplePdf() }]);
  expect(listing.files.map(({ name }) => name)).toEqual(['Plan.pdf']);
});
