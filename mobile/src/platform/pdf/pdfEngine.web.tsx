import type { Extractor } from './content';
import type { Arrival, PdfEngine, PdfFile } from './pdfEngine.types';
import { Canvases } from './pdfjs/Canvases';
import { orderFor } from './pdfjs/orders';
import { rehearse } from './pdfjs/rehearsal';
import { Studio } from './pdfjs/Studio';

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

  /** Its work shares a worker with the painting, so it waits for any page that is wanted now. */
  async function extractorOf(uri: string): Promise<Extractor> {
    await studio.whenNoneIsUrgent();
    const { createExtractor } = await import('./extractor');
    return createExtractor(await runtime.open(uri));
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
      return {
        Picture: (props) => <Canvases {...props} uri={uri} studio={studio} />,
        structure: async () => (await extractorOf(uri)).structure(),
        pages: async (pages) => (await extractorOf(uri)).pages(pages),
        stopExtracting: () => undefined,
        close: () => studio.close(uri),
      };
    },
    async stop() {
      isWarm = false;
      studio.stop();
    },
    Backstage: () => null,
  };
}
