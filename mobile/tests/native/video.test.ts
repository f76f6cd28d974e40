import { sampleMp4 } from '../../../testkit/samples';
import { until } from './support';
import { showViewer } from './viewerSupport';

const showVideo = () => showViewer('a.mp4', sampleMp4(), { kind: 'mp4', pageCount: null });

test("a presenter's slow seek does not pause the room, and leaving the app does", async () => {
  const viewer = await showVideo();
  const { tablet } = viewer;
  const { player } = tablet.screen.getByTestId('native-video').props;
  await tablet.screen.findByText('0:00 / 0:20');
  await tablet.press('Play');
  await until(() => expect(player.playing).toBe(true));

  tablet.videoSeekMs = 60_000;
  viewer.set({ view: { videoPosMs: 5_000 } });
  await until(() => expect(player.status).toBe('loading'));
  tablet.skipTime(2_000);
  await new Promise((ticked) => tablet.process!.globals.setTimeout(ticked, 0));
  expect(viewer.reports.map(({ videoPlaying }) => videoPlaying)).not.toContain(false);

  tablet.videoSeekMs = 0;
  player.currentTime = 5;
  await until(() => expect(player.playing).toBe(true));
  tablet.setAppState('background');
  await until(() => expect(viewer.view.videoPlaying).toBe(false));
});

test('a picture that the tablet cannot decode is named, and not played as sound alone', async () => {
  const { tablet } = await showViewer(
    'a.mp4',
    sampleMp4(),
    { kind: 'mp4', pageCount: null },
    {},
    { decodesVideo: false },
  );
  await tablet.screen.findByText(/video cannot play/);
});
