import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { sampleMp4 } from '../../testkit/samples';
import { hostMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { enterMeeting, presentFile, type ViewerPage } from '../pages/ViewerPage';

const clip = () => ({ name: 'Site.mp4', content: sampleMp4() });

/** Where the video started on this machine's clock, which stays the same while it plays. */
function startedAt(viewer: ViewerPage) {
  return viewer.video.evaluate(
    (video: HTMLVideoElement) =>
      performance.timeOrigin + performance.now() - video.currentTime * 1000,
  );
}

function setClockAhead(page: Page) {
  return page.addInitScript(() => {
    const now = Date.now;
    Date.now = () => now() + 5 * 60_000;
  });
}

/** As Safari does in low power mode. Chromium never refuses a muted video. */
function refuseAutoplay(page: Page) {
  return page.addInitScript(() => {
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      if (window.event?.isTrusted && window.event.type === 'click') return play.call(this);
      return Promise.reject(new DOMException('A tap is needed.', 'NotAllowedError'));
    };
  });
}

test('play, pause, seek and the end of a video are mirrored', async ({ openDevice }) => {
  const presenter = await presentFile(await openDevice(), clip());
  const follower = await enterMeeting(await openDevice());
  const time = follower.control('video-time');
  await expect(time).toHaveText('0:00 / 0:20');

  await presenter.control('video-seek').click();
  await expect(time).toHaveText('0:10 / 0:20');
  await presenter.page.keyboard.press('ArrowLeft');
  await expect.poll(async () => (await follower.playback()).ms).toBeCloseTo(5000, -3);

  await presenter.control('video-play').click();
  await expect.poll(() => follower.playback()).toMatchObject({ paused: false, muted: true });
  expect(await presenter.playback()).toMatchObject({ paused: false, muted: false });
  await follower.page.getByRole('button', { name: 'Unmute' }).click();
  await expect.poll(() => follower.playback()).toMatchObject({ paused: false, muted: false });
  await presenter.control('video-play').click();
  await expect.poll(() => follower.playback()).toMatchObject({ paused: true });

  const { width } = (await presenter.control('video-seek').boundingBox())!;
  await presenter.control('video-seek').click({ position: { x: 0.93 * width, y: 22 } });
  await presenter.control('video-play').click();
  await expect(time).toHaveText('0:20 / 0:20');
  await expect(follower.control('video-play')).toHaveAccessibleName('Play');
  await expect(follower.page.getByTestId('sync-badge')).toContainText('Synced');

  await follower.control('video-play').click();
  await expect(follower.page.getByTestId('sync-badge')).toContainText('Free');
  await expect(time).toHaveText('0:02 / 0:20');
  expect(await presenter.playback()).toMatchObject({ paused: true });
});

test('a device whose clock is off joins a video within a second, and a paused one at its frame', async ({
  openDevice,
  server,
}) => {
  const host = await hostMeeting(server.url, { files: [clip()] });
  host.show({ videoPosMs: 12_000 });
  const first = await enterMeeting(await openDevice({ prepare: setClockAhead }));
  await expect.poll(() => first.playback()).toMatchObject({ ms: 12_000, paused: true });

  host.show({ videoPosMs: 12_300 });
  await expect.poll(async () => (await first.playback()).ms).toBeCloseTo(12_300, -1);

  const latecomer = await openDevice({ prepare: setClockAhead });
  const presenterStartedAt = Date.now();
  host.show({ videoPosMs: 0, videoPlaying: true });
  await expect(first.control('video-time')).toHaveText(/^0:0[2-9]/);
  for (const viewer of [first, await enterMeeting(latecomer)]) {
    await expect.poll(() => viewer.playback()).toMatchObject({ paused: false });
    const drift = async () => Math.abs((await startedAt(viewer)) - presenterStartedAt);
    await expect.poll(drift).toBeLessThan(1000);
  }
});

test('refused autoplay asks for a tap, and a highlight lasts 10 s on a wrong clock', async ({
  openDevice,
  server,
}) => {
  const prepare = (page: Page) => Promise.all([setClockAhead(page), refuseAutoplay(page)]);
  const host = await hostMeeting(server.url, { files: [clip()] });
  const viewer = await enterMeeting(await openDevice({ prepare }));
  const materialId = host.snapshot.meeting.materials[0]!.id;

  const presenterStartedAt = Date.now() - 3000;
  host.show({ videoPosMs: 3000, videoPlaying: true });
  const highlightedAt = Date.now();
  const rect = { x: 0.2, y: 0.2, w: 0.3, h: 0.3 };
  await host.perform({
    type: 'highlight',
    highlight: { id: randomUUID(), materialId, page: 1, rect },
  });

  await viewer.page.getByRole('button', { name: 'Start the video' }).click();
  await expect.poll(() => viewer.playback()).toMatchObject({ paused: false });
  const drift = async () => Math.abs((await startedAt(viewer)) - presenterStartedAt);
  await expect.poll(drift).toBeLessThan(1000);
  await expect(viewer.page.getByTestId('sync-badge')).toContainText('Synced');

  await expect(viewer.pane.getByTestId('highlight')).toBeVisible();
  await expect(viewer.pane.getByTestId('highlight')).toBeHidden();
  expect(Date.now() - highlightedAt).toBeGreaterThan(9_900);
});
