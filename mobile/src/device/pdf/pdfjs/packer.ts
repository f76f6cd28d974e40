import { transfer } from 'comlink';
import { LazyWorker } from '../../workers/LazyWorker';
import type { PackingWork } from './packingWorker';

export interface Compressed {
  type: string;
  /** Not a Blob, which a browser may move to its disk. */
  bytes: ArrayBuffer;
}

export interface Packer {
  compress(canvas: HTMLCanvasElement): Promise<Compressed>;
  expand(compressed: Compressed, to: ImageBitmapOptions): Promise<ImageBitmap>;
  stop(): void;
}

export function createPacker(): Packer {
  const worker = new LazyWorker<PackingWork>(
    () => new Worker(new URL('./packingWorker', window.location.href)),
  );
  return {
    // The call begins before the copy, so that a stop meanwhile starts no new worker.
    compress: (canvas) =>
      worker.run(async (work) => {
        const bitmap = await createImageBitmap(canvas);
        return work.compress(transfer(bitmap, [bitmap]));
      }),
    expand: (compressed, to) => worker.run((work) => work.expand(compressed, to)),
    stop: () => worker.stop(),
  };
}
