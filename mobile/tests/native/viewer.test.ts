import { waitFor } from '@testing-library/react-native/pure';
import { StyleSheet } from 'react-native';
import { sampleMp4, samplePdf } from '../../../testkit/samples';
import { TABLET_WINDOW } from './support/device';
import { shareAfterResize } from './support/standIns/pdf';
import { showViewer, touch } from './viewerSupport';

const [X, Y] = [TABLET_WINDOW.width / 2, TABLET_WINDOW.height / 2];
const HIDDEN_TOO = { includeHiddenElements: true };
const PEN = { kind: 'pen', color: '#dc2626' };

async function showPdf(initial = {}) {
  const document = { kind: 'pdf', pageCount: 9, pageSizes: [[595, 842]] };
  const viewer = await showViewer('a.pdf', await samplePdf({ pages: 9 }), document, initial);
  const { screen } = viewer.tablet;
  const views = () => screen.getAllByTestId('native-pdf', HIDDEN_TOO);
  const pageShown = () => screen.getByTestId('native-pdf').props.painted;
  await waitFor(() => expect(views().map(({ props }) => props.painted)).toContain(2));
  return { viewer, screen, views, pageShown };
}

function layoutWidthOf(view) {
  const { width } = StyleSheet.flatten(view.props.style) ?? {};
  return width ?? layoutWidthOf(view.parent);
}

test("a pinch and a pan change none of the PDF views' props, and the page is then drawn larger", async () => {
  const { viewer, screen, views } = await showPdf();
  const before = views().map(({ props }) => props);
  const width = layoutWidthOf(screen.getByTestId('native-pdf'));

  touch.down([0, X - 50, Y], [1, X + 50, Y]);
  for (let reach = 51; reach <= 100; reach++) touch.move([0, X - reach, Y], [1, X + reach, Y]);
  await screen.findByText('200%');
  touch.up([1, X + 100, Y]);
  touch.move([0, X - 100, Y + TABLET_WINDOW.height / 4]);
  touch.up([0, X - 100, Y + TABLET_WINDOW.height / 4]);

  await waitFor(() => expect(viewer.view).toMatchObject({ zoom: 2, offsetX: 0.5, offsetY: 0.375 }));
  expect(viewer.changes.length).toBeLessThanOrEqual(4);
  await waitFor(() =>
    expect(layoutWidthOf(screen.getByTestId('native-pdf'))).toBeGreaterThan(1.5 * width),
  );
  expect(JSON.stringify(views().map(({ props }) => props))).toBe(JSON.stringify(before));
  for (const factor of [1 / 6, 6]) expect(shareAfterResize(before[0], factor)).toBe(1);
});

test('every turn paints its own page, however fast, and frees no document that is being painted', async () => {
  const { viewer, screen, views, pageShown } = await showPdf();
  const hazard = jest.fn();
  viewer.tablet.events.on('pdfHazard', hazard);

  touch.down([0, X, Y]);
  touch.move([0, X - 120, Y + 10]);
  touch.up([0, X - 120, Y + 10]);
  await screen.findByText('2 / 9');
  expect(pageShown()).toBe(2);

  for (const page of [3, 4, 5, 9, 8, 1, 6]) {
    viewer.set({ view: { page } });
    await waitFor(() => expect(pageShown()).toBe(page), { interval: 5 });
  }
  await waitFor(() =>
    expect(
      views()
        .map(({ props }) => props.painted)
        .sort(),
    ).toEqual([5, 6, 7]),
  );
  expect(hazard).not.toHaveBeenCalled();

  const scrolledAway = screen.getByTestId('native-pdf');
  await scrolledAway.props.reattach();
  await new Promise(setImmediate);
  await waitFor(() => expect(pageShown()).toBe(6));
});

test('a second finger turns a stroke into a pinch, and a palm never spoils the stroke of a stylus', async () => {
  const { viewer, screen } = await showPdf({ tool: PEN });
  touch.down([0, X - 40, Y]);
  touch.move([0, X - 50, Y]);
  touch.down([1, X + 50, Y]);
  touch.move([0, X - 150, Y], [1, X + 150, Y]);
  touch.up([0, X - 150, Y]);
  touch.move([1, X + 160, Y]);
  touch.up([1, X + 160, Y]);
  await screen.findByText('300%');
  expect(viewer.drawn).toEqual([]);

  touch.stylusDown([0, X, Y]);
  touch.down([1, X + 200, Y + 200]);
  touch.move([0, X, Y + 0.3 * TABLET_WINDOW.height], [1, X + 300, Y + 300]);
  touch.up([0, X, Y]);
  await waitFor(() => expect(viewer.drawn).toHaveLength(1));
  expect(viewer.drawn[0].points.map(([, y]) => y)).toEqual([0.5, 0.6]);
  const { view } = viewer;

  // With the palm first, the system either cancels it or reports the stylus beside it.
  for (const isCancelled of [true, false]) {
    touch.down([0, X + 200, Y + 200]);
    touch.move([0, X + 212, Y + 210]);
    if (isCancelled) touch.cancel([0, X + 212, Y + 210]);
    touch.stylusDown([1, X, Y]);
    touch.move([1, X + 60, Y]);
    if (!isCancelled) touch.up([0, X + 212, Y + 210]);
    touch.move([1, X + 120, Y]);
    touch.up([1, X + 120, Y]);
  }
  await waitFor(() => expect(viewer.drawn.map(({ points }) => points.length)).toEqual([2, 3, 3]));
  expect(viewer.view).toEqual({ ...view, zoom: 3 });

  touch.down([0, X, Y]);
  touch.move([0, X, Y - 100]);
  touch.up([0, X, Y - 100]);
  await waitFor(() => expect(viewer.view.offsetY).toBeGreaterThan(view.offsetY));
  expect(viewer.drawn).toHaveLength(3);
});

test('under Fit width a follower scrolls without leaving, and a drag past the foot reads on', async () => {
  const { viewer, screen } = await showPdf({ control: 'synced' });
  const dragUp = () => {
    touch.down([0, X, Y]);
    touch.move([0, X, Y - 3 * TABLET_WINDOW.height]);
    touch.up([0, X, Y - 3 * TABLET_WINDOW.height]);
  };
  await viewer.tablet.press('Fit width');
  await waitFor(() =>
    expect(layoutWidthOf(screen.getByTestId('native-pdf'))).toBeGreaterThan(
      TABLET_WINDOW.width / 2,
    ),
  );
  expect(screen.queryByText('100%')).toBeNull();

  dragUp();
  dragUp();
  await screen.findByText('2 / 9');
  expect(viewer.changes).toEqual([expect.objectContaining({ page: 2 })]);
});

test('a file that cannot be opened or played says so', async () => {
  const junk = new TextEncoder().encode('neither');
  const pdf = await showViewer('a.pdf', junk, { kind: 'pdf', pageCount: 1 });
  expect(await pdf.tablet.screen.findByText('Cannot open this file.')).toBeOnTheScreen();
  const video = await showViewer('a.mp4', junk, { kind: 'mp4', pageCount: null });
  expect(await video.tablet.screen.findByText(/video cannot play/)).toBeOnTheScreen();
});

test("a video's own progress is reported apart from the user's actions", async () => {
  const viewer = await showViewer('a.mp4', sampleMp4(), { kind: 'mp4', pageCount: null });
  const { tablet } = viewer;
  const { player } = tablet.screen.getByTestId('native-video').props;
  await tablet.screen.findByText('0:00 / 0:20');
  await tablet.press('Play');
  await waitFor(() => expect(player).toMatchObject({ playing: true, muted: false }));

  tablet.skipTime(5_000);
  await waitFor(() => expect(viewer.view.videoPosMs).toBeGreaterThanOrEqual(5_000));
  tablet.skipTime(20_000);
  await waitFor(() =>
    expect(viewer.view).toMatchObject({ videoPlaying: false, videoPosMs: 20_000 }),
  );
  expect(viewer.changes).toEqual([{ videoPlaying: true, videoPosMs: 0 }]);
  expect(player.seeks).toEqual([]);
});

test('a follower starts muted, shows the very frame while paused, and lets a playing video drift a second', async () => {
  const document = { kind: 'mp4', pageCount: null };
  const viewer = await showViewer('a.mp4', sampleMp4(), document, { control: 'synced' });
  const { screen } = viewer.tablet;
  const { player } = screen.getByTestId('native-video').props;
  await screen.findByText('0:00 / 0:20');

  viewer.set({ view: { videoPosMs: 900 } });
  await screen.findByText('0:01 / 0:20');
  viewer.set({ view: { videoPosMs: 7_000 } });
  await waitFor(() => expect(player.seeks).toEqual([0.9, 7]));
  viewer.set({ view: { videoPlaying: true } });
  await waitFor(() => expect(player).toMatchObject({ playing: true, muted: true }));
  viewer.set({ view: { videoPosMs: player.currentTime * 1000 + 500 } });
  await screen.findByText(/^0:(09|1\d) /);
  expect([player.seeks.length, viewer.changes, viewer.reports]).toEqual([2, [], []]);
});
