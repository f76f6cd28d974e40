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
    async compress(canvas) {
      const bitmap = await createImageBitmap(canvas);
      return worker.run((work) => work.compress(transfer(bitmap, [bitmap])));
    },
    expand: (compressed, to) => worker.run((work) => work.expand(compressed, to)),
    stop: () => worker.stop(),
  };
}
