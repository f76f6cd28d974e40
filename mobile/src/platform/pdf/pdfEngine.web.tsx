import type { Extractor } from './content';
import type { Arrival, PdfEngine, PdfFile } from './pdfEngine.types';
import { Canvases } from './pdfjs/Canvases';
import { sharpOrder, sketchOrder } from './pdfjs/orders';
import { Pictures } from './pdfjs/Pictures';
import { rehearse } from './pdfjs/rehearsal';
import { Runtime } from './pdfjs/Runtime';

/** pdf.js paints and extracts from one parsed copy of each file. */
export function createPdfEngine(): PdfEngine {
  const runtime = new Runtime();
  const pictures = new Pictures(runtime);
  let isWarm = false;

  function paintFirstPicture(uri: string, { content, shownPage }: Arrival): void {
    if (!shownPage) return pictures.paintAhead(sketchOrder(uri, 1), 'last');
    runtime.open(uri, content).catch(() => undefined);
    // The pane has no size until the room is laid out, but it is no larger than the window.
    const order = sharpOrder(uri, shownPage, { width: innerWidth, height: innerHeight });
    pictures.paintAhead(order, 'first');
  }

  /** Its work shares a worker with the painting, so it waits for any page that is wanted now. */
  async function extractorOf(uri: string): Promise<Extractor> {
    await pictures.whenNoneIsUrgent();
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
      runtime.admit(uri);
      paintFirstPicture(uri, arrival);
      return {
        Picture: (props) => <Canvases {...props} uri={uri} pictures={pictures} />,
        structure: async () => (await extractorOf(uri)).structure(),
        pages: async (pages) => (await extractorOf(uri)).pages(pages),
        stopExtracting: () => undefined,
        close() {
          pictures.forget(uri);
          return runtime.close(uri);
        },
      };
    },
    stop() {
      isWarm = false;
      return runtime.stop();
    },
    Backstage: () => null,
  };
}
