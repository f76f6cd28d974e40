import { Platform } from 'react-native';
import { linkedPdf } from '../../../testkit/linkedPdf';
import { hostMeeting } from '../../../testkit/scriptedDevice';
import { launchTablet, serverPerTest, until } from './support';

const room = serverPerTest();

async function enterRoom(options) {
  const tablet = await launchTablet({ serverUrl: room.server.url, ...options });
  const host = await hostMeeting(room.server.url, {
    files: [{ name: 'Pack.pdf', content: await linkedPdf(), pageCount: 8 }],
  });
  await tablet.press('Join a meeting');
  await tablet.pressTestId('meeting-row');
  await tablet.screen.findByText('1 / 8');
  const openFind = async (name) => {
    await tablet.press('Find');
    tablet.fire.press(await tablet.screen.findByRole('tab', { name }));
  };
  return { host, tablet, screen: tablet.screen, openFind };
}

const onSystem = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
beforeEach(() => onSystem('18.0'));

test('a web view reads links, comments, bookmarks and text, and goes when it is done', async () => {
  const { tablet, screen, openFind } = await enterRoom({ webViews: true });
  tablet.fire.press(await screen.findByRole('link', { name: 'Budget' }));
  await screen.findByText('3 / 8');
  await screen.findByText('The budget for the coming year');
  await tablet.pressTestId('page-comment');
  await screen.findByText('Check the <b>total</b> for März.');
  await tablet.press('Close');
  expect(screen.queryByTestId('web-view', { includeHiddenElements: true })).toBeNull();

  await openFind('Contents');
  await tablet.press(/^Annex für März/);
  await screen.findByText('7 / 8');
  await openFind('Pages');
  await tablet.press('Page ii (2)');
  await screen.findByText('2 / 8');
  await openFind('Search');
  await tablet.type('Words in any paper', '予算はガイド');
  await tablet.pressTestId('search-result');
  await screen.findByText('4 / 8');
  expect(await screen.findAllByTestId('picked-hit')).toHaveLength(2);
  await tablet.press('Back to page 2');
  await screen.findByText('2 / 8');
  expect(tablet.search('Treasurer')).toEqual([]);
});

test('where text cannot be read the pages still show, and the end takes the web view away', async () => {
  const { host, tablet, screen, openFind } = await enterRoom({ webViews: false });
  const webViews = () => screen.queryAllByTestId('web-view', { includeHiddenElements: true });
  await until(() => expect(webViews()).toHaveLength(1));
  await until(() => expect(screen.getByTestId('native-pdf').props.painted).toBe(1));
  await openFind('Search');
  tablet.skipTime(60_000);
  await screen.findByText('The text of Pack.pdf cannot be read on this device.');
  expect(webViews()).toEqual([]);
  await tablet.press('Retry');
  await until(() => expect(webViews()).toHaveLength(1));
  await host.command({ type: 'end' });
  await screen.findByText('Meeting ended');
  expect(webViews()).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('an older iPad keeps its pages, and says that search needs a newer system', async () => {
    onSystem('17.6');
    const { host, tablet, screen, openFind } = await enterRoom({});
    await openFind('Search');
    await screen.findByText(/need iPadOS 18 or newer/);
    await tablet.press('Close');
    host.show({ page: 2 });
    await screen.findByText('2 / 8');
  });
}
