import { closeDocument, closeEngine, startEngine } from './pdfjs/documents';
import { sketchOrder } from './pdfjs/orders';
import { forgetPictures, paintAhead } from './pdfjs/pictures';

export function warmPdfEngine(): void {
  // A failure shows when a page is wanted, which also tries again.
  startEngine().catch(() => undefined);
}

export function preparePdf(uri: string): void {
  paintAhead(sketchOrder(uri, 1));
}

export async function releasePdf(uri: string): Promise<void> {
  forgetPictures((other) => other === uri);
  await closeDocument(uri);
}

export async function releasePdfs(): Promise<void> {
  forgetPictures(() => true);
  await closeEngine();
}
