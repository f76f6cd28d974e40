import { closeDocument, closeEngine } from './pdfjs/documents';
import { sketchOrder } from './pdfjs/orders';
import { forgetPictures, paintAhead } from './pdfjs/pictures';
import { rehearse } from './pdfjs/rehearsal';

let isWarm = false;

export function warmPdfEngine(): void {
  if (isWarm) return;
  isWarm = true;
  // A failure shows when a page is wanted, which also tries again.
  rehearse().catch(() => undefined);
}

export function preparePdf(uri: string): void {
  paintAhead(sketchOrder(uri, 1));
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
