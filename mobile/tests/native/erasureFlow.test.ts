import { samplePdf } from '../../../testkit/samples';
import { expectNothingLeft, MARKER } from './erasureSupport';
import { launchTablet, serverPerTest } from './support';

const room = serverPerTest();

test('Acceptance 12: two tablets host, join, follow and erase through the screens', async () => {
  const host = await launchTablet({ serverUrl: room.server.url });
  const guest = await launchTablet({ serverUrl: room.server.url });
  const bytes = await samplePdf({ text: MARKER });
  await host.press('Host a meeting');

  host.willPick([{ name: 'Plan.pdf', bytes }]);
  await host.pressTestId('library-import');

  await host.screen.findByText(/3 pages/);
  await host.press('Register meeting');
  host.fire.changeText(await host.screen.findByTestId('register-title'), `${MARKER} title`);
  await host.pressTestId('material-option');
  for (const step of ['Review', 'Start meeting', 'Begin']) await host.press(step);
  await host.screen.findByTestId('end-meeting');

  await guest.press('Join a meeting');
  await guest.pressTestId('meeting-row');
  await guest.screen.findByText('Synced');
  await host.pressTestId('page-next');
  await guest.screen.findByText('2 / 3');
  expect(guest.search(MARKER)).toContainEqual(expect.stringMatching(/\.pdf$/));

  await host.pressTestId('end-meeting');
  await host.pressTestId('end-confirm');
  await guest.screen.findByText('Meeting ended');
  expectNothingLeft(guest);
  await host.screen.findByText('2 of 2 confirmed');
  expect(host.disk.filesIn(host.disk.cache)).toEqual([]);
  await host.press('Back to Home');
  await host.press('Host a meeting');
  await host.screen.findByText('Plan.pdf');
});
