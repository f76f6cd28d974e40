import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import type * as PdfJs from 'pdfjs-dist';
import manifest from 'pdfjs-dist/package.json';
import { largePaperAt } from '../../storage/browserPapers';
import { largePaperSource } from './largePaperSource';

interface Parser {
  pdfjs: typeof PdfJs;
  worker: PdfJs.PDFWorker;
  port: Worker;
}

interface Opened {
  task: PdfJs.PDFDocumentLoadingTask;
  /** Draws this file, off the thread that handles touches. */
  renderer: Worker;
}

/** A worker that is stuck in a page never answers, and must not hold up an erasure. */
const CLOSING_PATIENCE_MS = 1_000;
/** Each open file has a worker of its own, and a search opens every paper of the meeting. */
const FILES_KEPT_OPEN = 4;

function assetUrl(path: string): string {
  return `${location.origin}/pdfjs/${manifest.version}/${path}`;
}

async function startParser(): Promise<Parser> {
  // Started here, since pdf.js never tries again once a worker of its own has failed to load.
  const port = new Worker(assetUrl('pdf.worker.min.mjs'), { type: 'module' });
  const started = new Promise((resolve, reject) => {
    port.addEventListener('message', resolve, { once: true });
    port.addEventListener('error', () => reject(new Error('The PDF worker did not load')));
  });
  try {
    const [pdfjs] = await Promise.all([import('pdfjs-dist/legacy/build/pdf.mjs'), started]);
    const worker = pdfjs.PDFWorker.create({ port, verbosity: pdfjs.VerbosityLevel.ERRORS });
    return { pdfjs, worker, port };
  } catch (error) {
    port.terminate();
    throw error;
  }
}

/** pdf.js with its workers, and the files that it may open. One worker parses them all. */
export class Runtime {
  /** The last try to fetch pdf.js failed, which is no fault of any file. */
  isMissing = false;
  private parser: Promise<Parser> | undefined;
  /** Left by the last file that was closed, so that the next finds it running. */
  private idleRenderer: Worker | undefined;
  /** Aborted when the workers are ended, after which none of them will answer. */
  private running = new AbortController();
  /** The one that was used last comes last. */
  private readonly files = new Map<string, Promise<Opened> | undefined>();
  private readonly inUse: string[] = [];

  /** Only an admitted file opens, so that nothing late can bring a closed one back. */
  admit(uri: string): void {
    this.files.set(uri, undefined);
  }

  /**
   * Keeps the file open while `work` runs. Given the file's `content`, which pdf.js then takes over,
   * it is not read again.
   */
  async use<Result>(
    uri: string,
    work: (pdf: PdfJs.PDFDocumentProxy) => Promise<Result>,
    content?: Uint8Array,
  ): Promise<Result> {
    this.inUse.push(uri);
    try {
      return await work(await this.open(uri, content));
    } finally {
      this.inUse.splice(this.inUse.indexOf(uri), 1);
      const opened = [...this.files]
        .filter(([, loading]) => loading !== undefined)
        .map(([one]) => one);
      for (const old of opened.slice(0, -FILES_KEPT_OPEN)) {
        if (!this.inUse.includes(old)) this.setAside(old);
      }
    }
  }

  /** Frees what the file holds until it is next opened. */
  setAside(uri: string): void {
    if (!this.files.has(uri)) return;
    void this.close(uri);
    this.admit(uri);
  }

  async close(uri: string): Promise<void> {
    const { parser } = this;
    const { signal } = this.running;
    const loading = this.files.get(uri);
    this.files.delete(uri);
    // A document that never opened holds nothing, and one that waits for pdf.js will not open.
    const opened = await Promise.race([
      loading?.catch(() => undefined),
      delay(CLOSING_PATIENCE_MS),
    ]);
    if (!opened) return;
    const hasAnswered = await Promise.race([
      opened.task.destroy().then(
        () => true,
        () => false,
      ),
      delay(CLOSING_PATIENCE_MS, { signal }).catch(noop),
    ]);
    const isKept = hasAnswered && !this.idleRenderer && parser && parser === this.parser;
    if (isKept) this.idleRenderer = opened.renderer;
    else opened.renderer.terminate();
  }

  /** Ends every worker at once. The admitted files open afresh when they are next wanted. */
  restart(): void {
    const { parser, idleRenderer } = this;
    this.parser = this.idleRenderer = undefined;
    idleRenderer?.terminate();
    for (const [uri, loading] of [...this.files]) {
      void loading?.then(({ renderer }) => renderer.terminate(), noop);
      this.setAside(uri);
    }
    void parser?.then(({ worker, port }) => {
      worker.destroy();
      port.terminate();
    }, noop);
    this.running.abort();
    this.running = new AbortController();
  }

  private async open(uri: string, content?: Uint8Array): Promise<PdfJs.PDFDocumentProxy> {
    if (!this.files.has(uri)) throw new Error('The file is closed');
    const loading = this.files.get(uri) ?? this.load(uri, content);
    this.files.delete(uri);
    this.files.set(uri, loading);
    try {
      return await (
        await loading
      ).task.promise;
    } catch (error) {
      if (this.files.get(uri) === loading) this.setAside(uri);
      throw error;
    }
  }

  private async load(uri: string, content?: Uint8Array): Promise<Opened> {
    this.parser ??= startParser().catch((error: unknown) => {
      this.parser = undefined;
      this.isMissing = true;
      throw error;
    });
    const large = content ? undefined : largePaperAt(uri);
    const [{ pdfjs, worker }, data] = await Promise.all([
      this.parser,
      large ? undefined : (content ?? fetch(uri).then((response) => response.arrayBuffer())),
    ]);
    this.isMissing = false;
    if (!this.files.has(uri)) throw new Error('The file is closed');
    const renderer =
      this.idleRenderer ?? new Worker(assetUrl('pdf.renderer.min.mjs'), { type: 'module' });
    this.idleRenderer = undefined;
    pdfjs.GlobalWorkerOptions.rendererPorts = [renderer];
    const task = pdfjs.getDocument({
      ...(large ? largePaperSource(pdfjs, large) : { data }),
      worker,
      verbosity: pdfjs.VerbosityLevel.ERRORS,
      cMapUrl: assetUrl('cmaps/'),
      standardFontDataUrl: assetUrl('standard_fonts/'),
      wasmUrl: assetUrl('wasm/'),
      iccUrl: assetUrl('iccs/'),
    });
    return { task, renderer };
  }
}
