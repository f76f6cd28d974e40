import type * as PdfJs from 'pdfjs-dist';
import { largePaperAt } from '../../../device/storage/browserPapers';
import { largePaperSource } from './largePaperSource';

interface Workers {
  pdfjs: typeof PdfJs;
  worker: PdfJs.PDFWorker;
  renderer: Worker;
  assets: string;
}

/** A worker that is stuck in a page never answers, and must not hold up an erasure. */
const CLOSING_PATIENCE_MS = 1_000;

async function startWorkers(): Promise<Workers> {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const assets = `${location.origin}/pdfjs/${pdfjs.version}/`;
  pdfjs.GlobalWorkerOptions.workerSrc = `${assets}pdf.worker.min.mjs`;
  const worker = new pdfjs.PDFWorker({ verbosity: pdfjs.VerbosityLevel.ERRORS });
  // Each document is drawn in a worker of its own, off the thread that handles touches. The first
  // finds this one running.
  const rendererSrc = `${assets}pdf.renderer.min.mjs`;
  const renderer = new Worker(rendererSrc, { type: 'module' });
  Object.assign(pdfjs.GlobalWorkerOptions, { rendererSrc, rendererPorts: [renderer] });
  return { pdfjs, worker, renderer, assets };
}

/** pdf.js with its workers, and the files that it may open. One worker parses them all. */
export class Runtime {
  private workers: Promise<Workers> | undefined;
  private readonly files = new Map<string, Promise<PdfJs.PDFDocumentLoadingTask> | undefined>();

  /** Only an admitted file opens, so that nothing late can bring a closed one back. */
  admit(uri: string): void {
    this.files.set(uri, undefined);
  }

  /** Given the file's `content`, which pdf.js then takes over, it is not read again. */
  async open(uri: string, content?: Uint8Array): Promise<PdfJs.PDFDocumentProxy> {
    if (!this.files.has(uri)) throw new Error('The file is closed');
    const loading = this.files.get(uri) ?? this.load(uri, content);
    this.files.set(uri, loading);
    try {
      return await (
        await loading
      ).promise;
    } catch (error) {
      if (this.files.get(uri) === loading) {
        void this.close(uri);
        this.admit(uri);
      }
      throw error;
    }
  }

  async close(uri: string): Promise<void> {
    const loading = this.files.get(uri);
    this.files.delete(uri);
    await Promise.race([
      // A document that never opened holds nothing.
      loading?.then((task) => task.destroy()).catch(() => undefined),
      new Promise((resolve) => setTimeout(resolve, CLOSING_PATIENCE_MS)),
    ]);
  }

  async stop(): Promise<void> {
    const stopping = this.workers;
    this.workers = undefined;
    await Promise.all([...this.files.keys()].map((uri) => this.close(uri)));
    const started = await stopping?.catch(() => undefined);
    started?.worker.destroy();
    started?.renderer.terminate();
  }

  private async load(uri: string, content?: Uint8Array): Promise<PdfJs.PDFDocumentLoadingTask> {
    this.workers ??= startWorkers().catch((error: unknown) => {
      this.workers = undefined;
      throw error;
    });
    const large = largePaperAt(uri);
    const [{ pdfjs, worker, assets }, data] = await Promise.all([
      this.workers,
      large ? undefined : (content ?? fetch(uri).then((response) => response.arrayBuffer())),
    ]);
    return pdfjs.getDocument({
      ...(large ? largePaperSource(pdfjs, large) : { data }),
      worker,
      verbosity: pdfjs.VerbosityLevel.ERRORS,
      cMapUrl: `${assets}cmaps/`,
      standardFontDataUrl: `${assets}standard_fonts/`,
      wasmUrl: `${assets}wasm/`,
      iccUrl: `${assets}iccs/`,
    });
  }
}
