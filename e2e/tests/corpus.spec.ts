import { readFileSync } from 'node:fs';
import { LITE_LIMITS } from '@paperless/shared';
import { corpusFiles, type CorpusFile } from '../../testkit/corpus';
import { hostMeeting } from '../../testkit/scriptedDevice';
import { expect, test } from '../fixtures';
import { enterMeeting, type ViewerPage } from '../pages/ViewerPage';

const corpus = corpusFiles('real files in the viewer').filter(
  ({ expect }) => expect !== 'over-limit',
);
/** These need character maps or decoders, which have to come from our own server. */
const needsAssets = ({ file }: CorpusFile) => /^(japanese-not|chinese-not|scan-j)/.test(file);

async function expectDrawn(viewer: ViewerPage, { pages, page1 }: CorpusFile) {
  await viewer.expectPage(1);
  await expect(viewer.control('page-indicator')).toHaveText(`1 / ${pages}`);
  expect(await viewer.inkShare()).toBeGreaterThan(0.0001);
  const { width, height } = await viewer.sheetBox();
  expect(width / height).toBeCloseTo(page1!.width / page1!.height, 2);
}

async function expectPlaying(viewer: ViewerPage) {
  await expect.poll(async () => (await viewer.playback()).ms).toBeGreaterThan(200);
  expect(
    await viewer.video.evaluate((video: HTMLVideoElement) => video.videoWidth),
  ).toBeGreaterThan(0);
}

function testMeetingOf(title: string, files: CorpusFile[]) {
  test(title, async ({ openDevice, server }) => {
    // No page sizes are given, so each shape is the painter's own.
    const host = await hostMeeting(server.url, {
      files: files.map(({ file, path, pages }) => ({
        name: file,
        content: readFileSync(path),
        pageCount: pages,
      })),
    });
    const viewer = await enterMeeting(await openDevice());
    for (const [index, file] of files.entries()) {
      await test.step(file.file, async () => {
        const materialId = host.snapshot.meeting.materials[index]!.id;
        host.show({ materialId, videoPlaying: file.kind === 'mp4' });
        await expect(viewer.pane).toHaveAccessibleName(new RegExp(`^${file.file}`));

        if (file.expect === 'needs-password') {
          await expect(viewer.pane).toContainText('Cannot open this file.');
        } else if (file.expect === 'codec-dependent') {
          const canPlay = await viewer.video.evaluate((video: HTMLVideoElement) =>
            video.canPlayType('video/mp4; codecs="hvc1.1.6.L93.B0"'),
          );
          if (canPlay) await expectPlaying(viewer);
          else await expect(viewer.pane).toContainText('This video cannot play on this device.');
        } else if (file.kind === 'mp4') {
          await expectPlaying(viewer);
        } else {
          await expectDrawn(viewer, file);
          host.show({ materialId, page: file.pages });
          await viewer.expectPage(file.pages!);
        }
      });
    }
  });
}

if (corpus.some(needsAssets)) {
  testMeetingOf(
    'text without embedded fonts, and JBIG2 and JPEG 2000 scans, are drawn with no internet',
    corpus.filter(needsAssets),
  );
}

const others = corpus.filter((file) => !needsAssets(file));
for (let first = 0; first < others.length; first += LITE_LIMITS.files) {
  const files = others.slice(first, first + LITE_LIMITS.files);
  testMeetingOf(`a participant sees ${files.map(({ file }) => file).join(', ')}`, files);
}
