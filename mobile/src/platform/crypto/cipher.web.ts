import type { Bytes, Cipher, CipherWork } from '../../device/cipher';
import { LazyWorker, WorkerMissing } from '../../device/workers/LazyWorker';
import { nobleCipher } from '../../device/workers/nobleCipher';

/** About a millisecond's work. A paper's chunk would hold up a page turn for a frame or more. */
const MOST_BYTES_IN_PAGE = 64 * 1024;

const startWorker = (): Worker =>
  new Worker(new URL('../../device/workers/cipherWorker', window.location.href));

const workers = [new LazyWorker<CipherWork>(startWorker), new LazyWorker<CipherWork>(startWorker)];
let turn = 0;

function perform({ length }: Bytes, work: (on: CipherWork) => Promise<Bytes>): Promise<Bytes> {
  const worker = length > MOST_BYTES_IN_PAGE && workers[turn++ % workers.length];
  if (!worker) return work(nobleCipher);
  return worker.run(work).catch((error: unknown) => {
    // What is stored must also open while the server is out of reach.
    if (error instanceof WorkerMissing) return work(nobleCipher);
    throw error;
  });
}

export const cipher: Cipher = {
  seal: (key, plain, context) => perform(plain, (on) => on.seal(key, plain, context)),
  open: (key, sealed, context) => perform(sealed, (on) => on.open(key, sealed, context)),
  release: () => workers.forEach((worker) => worker.stop()),
};
