import { fitted, type PageSize } from '@paperless/shared';
import type { PDFPageProxy } from 'pdfjs-dist';
import type { Order } from './orders';

export interface Picture {
  order: Order;
  canvas: HTMLCanvasElement;
  pageSize: PageSize;
  isBitmap?: boolean;
}

const WHOLE_PAGE = { x: 0, y: 0, w: 1, h: 1 };

/** Frees a canvas's pixels now, and not when it happens to be collected. */
export function wipe(canvas: HTMLCanvasElement): void {
  canvas.remove();
  canvas.width = canvas.height = 0;
  canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(null);
}

export function canvasOf(bitmap: ImageBitmap): HTMLCanvasElement {
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width;
  canvas.height = bitmap.height;
  canvas.getContext('bitmaprenderer', { alpha: false })?.transferFromImageBitmap(bitmap);
  return canvas;
}

/**
 * Chromium copies a 2D canvas's pixels in every frame in which it moves, and a bitmap's only once.
 * The conversion is itself a copy, so it waits until there is time for it.
 */
export async function asBitmap(picture: Picture): Promise<Picture> {
  return { ...picture, canvas: canvasOf(await createImageBitmap(picture.canvas)), isBitmap: true };
}

export async function paint(
  source: PDFPageProxy,
  order: Order,
  signal: AbortSignal,
): Promise<Picture> {
  const natural = source.getViewport({ scale: 1 });
  const pageSize: PageSize = [natural.width, natural.height];
  const { width, height } = fitted(pageSize, order.box);
  const { x, y, w, h } = order.region ?? WHOLE_PAGE;

  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width * w));
  canvas.height = Math.max(1, Math.round(height * h));
  const task = source.render({
    canvas,
    viewport: source.getViewport({
      scale: width / natural.width,
      offsetX: -x * width,
      offsetY: -y * height,
    }),
  });
  signal.addEventListener('abort', () => task.cancel());
  try {
    await task.promise;
  } catch (error) {
    wipe(canvas);
    throw error;
  }
  return { order, canvas, pageSize };
}
