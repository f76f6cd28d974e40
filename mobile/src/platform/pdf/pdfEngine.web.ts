import type { Arrival } from './pdfEngine';
import { closeDocument, closeEngine, openDocument } from './pdfjs/documents';
import { sharpOrder, sketchOrder } from './pdfjs/orders';
import { forgetPictures, paintAhead } from './pdfjs/pictures';
import { rehearse } from './pdfjs/rehearsal';

let isWarm = false;

export function warmPdfEngine(): void {
  if (isWarm) return;
  isWarm = true;
  // A failure shows when a page is wanted, which also tries again.
  rehearse().catch(() => undefined);
}

export function preparePdf(uri: string, { content, shownPage }: Arrival): void {
  if (!shownPage) return paintAhead(sketchOrder(uri, 1), 'last');
  openDocument(uri, content).catch(() => undefined);
  // The pane has no size until the room is laid out, but it is no larger than the window.
  paintAhead(sharpOrder(uri, shownPage, { width: innerWidth, height: innerHeight }), 'first');
}

export async function releasePdf(uri: string): Promise<void> {
  forgetPictures((other) => other === uri);
  await closeDocument(uri);
}

export async function releasePdfs(): Promise<void> {
  isWarm = false;
  forgetPictures(() => true);
  await closeEngine();
}
