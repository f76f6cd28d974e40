import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { within } from '@testing-library/react-native/pure';
import { samplePdf } from '../../../testkit/samples';
import { share } from './librarySupport';
import { isAndroid, launchTablet, type Tablet } from './support';
import { serverPerTest, until } from './support/room';

const room = serverPerTest();

/** An organiser with Plan.pdf from the shared folder, and a member. */
async function openMeeting() {
  const host = await launchTablet({ serverUrl: room.server.url });
  share(host, 'Plan.pdf', await samplePdf({ text: 'Draft figures' }));
  await host.press('Host a meeting');
  if (isAndroid) await host.press('Choose folder');
  await host.screen.findByText(/3 pages/);
  await host.press('Register meeting');
  await host.type('Title', 'Budget');
  await host.pressTestId('material-option');
  for (const name of ['Review', 'Start meeting', 'Begin']) await host.press(name);
  await host.screen.findByText('1 / 3');

  const member = await launchTablet({ serverUrl: room.proxy.url });
  await member.press('Join a meeting');
  await member.pressTestId('meeting-row');
  await member.screen.findByText('1 / 3');
  return { host, member };
}

const expectMark = (tablet: Tablet, name: string, mark: string) =>
  until(() => within(tablet.screen.getByRole('tab', { name })).getByText(mark));

test('a paper that is saved anew goes out in one tap, and an imported one can be deleted after the end', async () => {
  const { host, member } = await openMeeting();
  rmSync(join(host.disk.shared, 'Plan.pdf'));
  host.skipTime(2_000);
  share(host, 'Plan.pdf', await samplePdf({ pages: 5 }));
  await until(() => within(host.screen.getByTestId('papers')).getByText('1'));
  member.screen.getByText('1 / 3');
  await host.press('Papers');
  await host.press('Hand out');
  await member.screen.findByText('1 / 5');
  await expectMark(member, 'Plan.pdf', 'Updated');
  await until(() => expect(member.search('Draft figures')).toEqual([]));

  await host.press('Add paper');
  host.willPick([{ name: 'Late.pdf', bytes: await samplePdf({ text: 'Late figures' }) }]);
  await host.pressTestId('library-import');
  await host.press('Hand out');
  await expectMark(member, 'Late.pdf', 'New');

  await host.press('Close');
  await host.pressTestId('end-meeting');
  await host.pressTestId('end-confirm');
  await host.press('Delete the originals too');
  await host.screen.findByText('Deleted from the Library: Late.pdf.');
  await until(() =>
    expect(host.search('Late figures').filter((at) => !at.startsWith('external'))).toEqual([]),
  );
  expect(host.disk.filesIn(host.disk.shared)).toEqual(['Plan.pdf']);
});

test('a paper that is withheld from an offline tablet goes at its first contact, and it says why', async () => {
  const { host, member } = await openMeeting();
  expect(member.search('Draft figures')).not.toEqual([]);
  member.setOnline(false);
  await host.press('Papers');
  await host.press('Withhold');
  await host.pressTestId('withhold-option');
  await host.press('Save');
  await host.screen.findByText(/^Withheld from/);

  member.setOnline(true);
  await member.screen.findByText(/withheld this paper/);
  await until(() =>
    expect([...member.search('Draft figures'), ...member.search('Plan.pdf')]).toEqual([]),
  );
});
