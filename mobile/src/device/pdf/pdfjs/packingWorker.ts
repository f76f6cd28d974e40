// Compresses pictures of pages and unpacks them, which takes a frame or two each.
import { expose, transfer } from 'comlink';
import type { Compressed, Packer } from './packer';

/** PNG keeps text exact. A page that takes more than this is a photograph, and JPEG suits it. */
const MOST_PNG_BYTES_PER_PIXEL = 0.5;
const JPEG = { type: 'image/jpeg', quality: 0.88 };

async function compress(bitmap: ImageBitmap): Promise<Compressed> {
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  const context = canvas.getContext('2d', { alpha: false });
  if (!context) throw new Error('No memory for a canvas');
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  const png = await canvas.convertToBlob();
  const isPhoto = png.size > MOST_PNG_BYTES_PER_PIXEL * canvas.width * canvas.height;
  const blob = isPhoto ? await canvas.convertToBlob(JPEG) : png;
  // Frees the pixels now, and not when they happen to be collected.
  canvas.width = canvas.height = 0;
  const bytes = await blob.arrayBuffer();
  return transfer({ type: blob.type, bytes }, [bytes]);
}

async function expand({ type, bytes }: Compressed, to: ImageBitmapOptions): Promise<ImageBitmap> {
  const bitmap = await createImageBitmap(new Blob([bytes], { type }), to);
  return transfer(bitmap, [bitmap]);
}

export type PackingWork = Pick<Packer, 'expand'> & { compress: typeof compress };

expose({ compress, expand } satisfies PackingWork);
postMessage('running');
