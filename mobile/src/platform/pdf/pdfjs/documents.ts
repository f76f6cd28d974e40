import type * as PdfJs from 'pdfjs-dist';

interface Engine {
  pdfjs: typeof PdfJs;
  worker: PdfJs.PDFWorker;
  renderer: Worker;
  assets: string;
}

/** A worker that is stuck in a page never answers, and must not hold up an erasure. */
const CLOSING_PATIENCE_MS = 1_000;

let engine: Promise<Engine> | undefined;
const documents = new Map<string, Promise<PdfJs.PDFDocumentLoadingTask>>();

async function loadEngine(): Promise<Engine> {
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

/** One worker parses every document. */
export function startEngine(): Promise<Engine> {
  engine ??= loadEngine().catch((error: unknown) => {
    engine = undefined;
    throw error;
  });
  return engine;
}

async function loadDocument(
  uri: string,
  content?: Uint8Array,
): Promise<PdfJs.PDFDocumentLoadingTask> {
  const [{ pdfjs, worker, assets }, data] = await Promise.all([
    startEngine(),
    content ?? fetch(uri).then((response) => response.arrayBuffer()),
  ]);
  return pdfjs.getDocument({
    data,
    worker,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
    cMapUrl: `${assets}cmaps/`,
    standardFontDataUrl: `${assets}standard_fonts/`,
    wasmUrl: `${assets}wasm/`,
    iccUrl: `${assets}iccs/`,
  });
}

/** Given the file's `content`, which pdf.js then takes over, it is not read again. */
export async function openDocument(
  uri: string,
  content?: Uint8Array,
): Promise<PdfJs.PDFDocumentProxy> {
  const loading = documents.get(uri) ?? loadDocument(uri, content);
  documents.set(uri, loading);
  try {
    return await (
      await loading
    ).promise;
  } catch (error) {
    if (documents.get(uri) === loading) void closeDocument(uri);
    throw error;
  }
}

export async function closeDocument(uri: string): Promise<void> {
  const loading = documents.get(uri);
  documents.delete(uri);
  // A document that never opened holds nothing.
  await loading?.then((task) => task.destroy()).catch(() => undefined);
}

export async function closeEngine(): Promise<void> {
  const closing = engine;
  engine = undefined;
  await Promise.race([
    Promise.all([...documents.keys()].map(closeDocument)),
    new Promise((resolve) => setTimeout(resolve, CLOSING_PATIENCE_MS)),
  ]);
  const started = await closing?.catch(() => undefined);
  started?.worker.destroy();
  started?.renderer.terminate();
}
