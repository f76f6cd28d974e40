import { proxy, transfer } from 'comlink';
import { InspectorMissingError, type Inspector } from '../../device/inspection/inspection';
import type { InspectRemotely } from '../../device/inspection/worker';
import { LazyWorker, WorkerMissing } from '../../device/workers/LazyWorker';

const worker = new LazyWorker<InspectRemotely>(
  () => new Worker(new URL('../../device/inspection/worker', window.location.href)),
);

export const inspect: Inspector = (source) => {
  // An error would lose its class on the way through the worker.
  let readFailure: unknown;
  const read = async (offset: number, length: number): Promise<Uint8Array> => {
    const piece = await source.read(offset, length).catch((error: unknown) => {
      throw (readFailure = error);
    });
    return transfer(piece, [piece.buffer]);
  };
  return worker
    .run((inspectRemotely) => inspectRemotely(source.bytes, proxy(read)))
    .catch((error: unknown) => {
      throw error instanceof WorkerMissing ? new InspectorMissingError() : (readFailure ?? error);
    });
};
