import type { Arrival, PdfEngine, PdfFile } from '../../device/pdf/pdfEngine.types';
import { Canvases } from '../../device/pdf/pdfjs/Canvases';
import { FileExtractor } from '../../device/pdf/pdfjs/FileExtractor';
import { orderFor } from '../../device/pdf/pdfjs/orders';
import { rehearse } from '../../device/pdf/pdfjs/rehearsal';
import { Studio } from '../../device/pdf/pdfjs/Studio';

/** pdf.js paints and extracts in workers. */
export function createPdfEngine(): PdfEngine {
  const studio = new Studio();
  const { runtime } = studio.front;
  let isWarm = false;

  function paintFirstPicture(uri: string, { content, shownPage }: Arrival): void {
    // The pane has no size until the room is laid out, but it is no larger than the window.
    const box = { width: innerWidth, height: innerHeight };
    studio.open({ uri, page: 1, pageCount: 1, box });
    if (!shownPage) return;
    runtime.open(uri, content).catch(() => undefined);
    studio.paintFirst(orderFor(uri, shownPage, box));
  }

  return {
    warm() {
      if (isWarm) return;
      isWarm = true;
      // A failure shows when a page is wanted, which also tries again.
      rehearse(runtime).catch(() => undefined);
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
    async stop() {
      isWarm = false;
      studio.stop();
    },
    Backstage: () => null,
  };
}
