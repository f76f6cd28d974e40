import { proxy, transfer, wrap, type Remote } from 'comlink';
import { InspectorMissingError, type Inspector } from '../../device/inspection/inspection';
import type { InspectRemotely } from '../../device/inspection/worker';

let starting: Promise<Remote<InspectRemotely>> | undefined;

/** The worker's first message says that it runs. One that failed to load is started anew. */
function startWorker(): Promise<Remote<InspectRemotely>> {
  return (starting ??= new Promise((resolve, reject) => {
    const worker = new Worker(new URL('../../device/inspection/worker', window.location.href));
    worker.onmessage = () => resolve(wrap<InspectRemotely>(worker));
    worker.onerror = () => {
      starting = undefined;
      worker.terminate();
      reject(new InspectorMissingError());
    };
  }));
}

export const inspect: Inspector = async (source) => {
  const inspectRemotely = await startWorker();
  // An error would lose its class on the way through the worker.
  let readFailure: unknown;
  const read = async (offset: number, length: number): Promise<Uint8Array> => {
    const piece = await source.read(offset, length).catch((error: unknown) => {
      throw (readFailure = error);
    });
    return transfer(piece, [piece.buffer]);
  };
  return inspectRemotely(source.bytes, proxy(read)).catch((error: unknown) => {
    throw readFailure ?? error;
  });
};
