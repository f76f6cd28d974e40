import { AxeBuilder } from '@axe-core/playwright';
import { SAMPLE_MARKS, sampleMp4, samplePdf } from '../../testkit/samples';
import { expect, test } from '../fixtures';
import { LibraryPage } from '../pages/LibraryPage';
import { ViewerPage } from '../pages/ViewerPage';

test("the Library's preview gives each page its shape, plays video, and frees what it painted", async ({
  openDevice,
}) => {
  const page = await openDevice({ viewport: { width: 360, height: 1024 } });
  const viewer = new ViewerPage(page);
  const library = await LibraryPage.open(page);
  await library.import([
    { name: 'Plan.pdf', content: await samplePdf({ pages: [{}, { size: [800, 400] }] }) },
    { name: 'Site.mp4', content: sampleMp4() },
  ]);
  const expectUsable = async () => {
    await expect(viewer.control('rotate')).toBeInViewport({ ratio: 1 });
    expect((await new AxeBuilder({ page }).withTags(['wcag2a']).analyze()).violations).toEqual([]);
  };

  await library.row('Plan.pdf').getByText('2 pages').click();
  await viewer.expectPage(1);
  await viewer.control('page-next').click();
  await viewer.expectPage(2);
  const { width, height } = await viewer.sheetBox();
  expect(width / height).toBeCloseTo(2, 2);
  // On a narrow screen the zoom's button opens the rest of the bar.
  await viewer.control('zoom-indicator').click();
  await viewer.control('rotate').click();
  await viewer.expectColorAt(SAMPLE_MARKS.red.rgb, 0.9, 0.1);
  await expectUsable();

  const pixelsLeft = await viewer.watchCanvases();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(pixelsLeft).toBe(0);

  await library.row('Site.mp4').getByText('0:20').click();
  await viewer.control('video-play').click();
  await expect(viewer.control('video-time')).toHaveText(/^0:0[1-9] \/ 0:20$/);
  await viewer.control('zoom-indicator').click();
  await expectUsable();
});
