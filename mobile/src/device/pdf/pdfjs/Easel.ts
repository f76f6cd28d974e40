import type { PDFPageProxy } from 'pdfjs-dist';
import { covers, type Order } from './orders';
import { paint, wipe, type Picture } from './paint';
import type { Runtime } from './Runtime';

/** One set of pdf.js's workers, which paints one picture at a time. */
export class Easel {
  order: Order | undefined;
  /** The workers may still be inside a picture that was given up: they stop only between steps. */
  wasInterrupted = false;
  private busySince: number | undefined;
  private controller: AbortController | undefined;
  private parsed: PDFPageProxy | undefined;

  constructor(readonly runtime: Runtime) {}

  /** For how long the workers have been asked for pictures, and have finished none. */
  get silentMs(): number {
    return this.busySince === undefined ? 0 : performance.now() - this.busySince;
  }

  isPainting(wanted: Order): boolean {
    return this.order !== undefined && covers(this.order, wanted);
  }

  /** Interrupts the picture before. The listener hears nothing if this one is interrupted in turn. */
  start(order: Order, onDone: (picture: Picture | undefined) => void): void {
    this.interrupt();
    const { signal } = (this.controller = new AbortController());
    this.order = order;
    this.busySince ??= performance.now();
    const finish = (picture?: Picture): void => {
      if (signal.aborted) return picture && wipe(picture.canvas);
      this.order = this.controller = this.busySince = undefined;
      this.wasInterrupted = false;
      onDone(picture);
    };
    this.paint(order, signal).then(finish, () => finish());
  }

  interrupt(): void {
    if (!this.controller) return;
    this.controller.abort();
    this.order = this.controller = undefined;
    this.wasInterrupted = true;
  }

  /** Ends the workers, whatever they are in. The next picture starts new ones. */
  restart(): void {
    this.interrupt();
    this.runtime.restart();
    this.busySince = this.parsed = undefined;
    this.wasInterrupted = false;
  }

  private paint(order: Order, signal: AbortSignal): Promise<Picture> {
    return this.runtime.use(order.uri, async (pdf) => {
      const source = await pdf.getPage(order.page);
      signal.throwIfAborted();
      // A parsed page is quick to paint again, but a scan's decoded image outweighs many pictures.
      if (source !== this.parsed) this.parsed?.cleanup();
      this.parsed = source;
      return paint(source, order, signal);
    });
  }
}
