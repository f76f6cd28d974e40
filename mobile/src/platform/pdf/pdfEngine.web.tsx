import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import type { Arrival, FirstPageStep, PdfEngine, PdfFile } from '../../device/pdf/pdfEngine.types';
import { Canvases } from '../../device/pdf/pdfjs/Canvases';
import { FileExtractor } from '../../device/pdf/pdfjs/FileExtractor';
import { orderFor } from '../../device/pdf/pdfjs/orders';
import { rehearse } from '../../device/pdf/pdfjs/rehearsal';
import { Studio } from '../../device/pdf/pdfjs/Studio';

/** The room, and then its tools, wait no longer than this for a slow page. */
const PATIENCE_MS = { begun: 100, painted: 400 };
/** Of the header above a pane and the bar below it. */
const LEAST_BARS_HEIGHT = 120;

/** pdf.js paints and extracts in workers. */
export function createPdfEngine(): PdfEngine {
  const studio = new Studio();
  const { runtime } = studio.front;
  let isWarm = false;
  let firstPage: Record<FirstPageStep, Promise<unknown>> | undefined;
  // Painting ahead gives way to whatever the reader is about to do.
  for (const input of ['pointerdown', 'keydown'])
    addEventListener(input, () => studio.stir(), true);

  function paintFirstPicture(uri: string, { content, shownPage }: Arrival): void {
    // The pane has no size until the room is laid out, but it is no larger than this.
    const box = { width: innerWidth, height: innerHeight - LEAST_BARS_HEIGHT };
    studio.open({ uri, page: 1, pageCount: 1, box });
    if (!shownPage) return;
    const begun = runtime.use(uri, (pdf) => pdf.getPage(shownPage), content);
    const painted = studio.paintFirst(orderFor(uri, shownPage, box));
    firstPage = {
      begun: Promise.race([begun.then(noop, noop), delay(PATIENCE_MS.begun)]),
      painted: Promise.race([painted, delay(PATIENCE_MS.painted)]),
    };
  }

  return {
    warm() {
      if (isWarm) return;
      isWarm = true;
      // A failure shows when a page is wanted, which also tries again.
      rehearse(runtime).catch(noop);
    },
    open(uri, arrival): PdfFile {
      paintFirstPicture(uri, arrival);
      const extractor = new FileExtractor(studio, uri);
      return {
        Picture: (props) => <Canvases {...props} uri={uri} studio={studio} />,
        structure: () => extractor.structure(),
        pages: (pages) => extractor.pages(pages),
        stopExtracting: () => extractor.stop(),
        close() {
          extractor.stop();
          return studio.close(uri);
        },
      };
    },
    whenFirstPage: async (step) => firstPage?.[step],
    async stop() {
      isWarm = false;
      studio.stop();
    },
    Backstage: () => null,
  };
}
