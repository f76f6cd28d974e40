import { Observable } from '../device/Observable';
import type { Arrival, FirstPageStep, PdfEngine } from '../device/pdf/pdfEngine.types';
import { PdfDocument } from './PdfDocument';

/** The open PDFs of a meeting or a preview. No picture or word of one is kept anywhere else. */
export class Documents extends Observable {
  readonly Backstage: PdfEngine['Backstage'];
  private readonly byUri = new Map<string, PdfDocument>();

  constructor(private readonly engine: PdfEngine) {
    super();
    this.Backstage = engine.Backstage;
  }

  get(uri: string | undefined): PdfDocument | undefined {
    return uri === undefined ? undefined : this.byUri.get(uri);
  }

  warm(): void {
    this.engine.warm();
  }

  /** Opens a file that is about to be shown. */
  prepare(uri: string, arrival: Arrival): void {
    if (this.byUri.has(uri)) return;
    this.byUri.set(uri, new PdfDocument(this.engine.open(uri, arrival)));
    this.changed();
  }

  whenFirstPage(step: FirstPageStep): Promise<unknown> {
    return this.engine.whenFirstPage(step);
  }

  async forget(uri: string): Promise<void> {
    const document = this.byUri.get(uri);
    this.byUri.delete(uri);
    this.changed();
    await document?.close();
  }

  /** Forgets every file, and stops the engine. */
  async release(): Promise<void> {
    const closing = [...this.byUri.keys()].map((uri) => this.forget(uri));
    await Promise.all([...closing, this.engine.stop()]);
  }
}
