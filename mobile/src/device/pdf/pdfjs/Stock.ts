import { fitted, type PageSize, type Size } from '@paperless/shared';
import { orderFor, sharpness, type Order } from './orders';
import { canvasOf, type Picture } from './paint';

/** Where a view is in its file. The pages around it are worth painting while nothing else is. */
export interface Reading {
  uri: string;
  page: number;
  pageCount: number;
  box: Size;
}

interface Packed {
  order: Order;
  pageSize: PageSize;
  type: string;
  /** Not a Blob, which a browser may move to its disk. */
  bytes: ArrayBuffer;
}

/** About 300 pages of text on a tablet's screen. */
const BUDGET_BYTES = 96_000_000;
/** PNG keeps text exact. A page that takes more than this is a photograph, and JPEG suits it. */
const MOST_PNG_BYTES_PER_PIXEL = 0.5;
const JPEG_QUALITY = 0.88;
/** A pane that has grown by less does not have the whole file painted again. */
const SHARP_ENOUGH = 0.8;

const keyOf = ({ uri, page }: Pick<Order, 'uri' | 'page'>): string => `${uri} ${page}`;

function encoded(canvas: HTMLCanvasElement, type: string): Promise<Blob | null> {
  return new Promise((resolve) => canvas.toBlob(resolve, type, JPEG_QUALITY));
}

/** How unlikely a reader is to want a page next. People read forwards. */
function distance({ uri, page }: Pick<Order, 'uri' | 'page'>, from: Reading): number {
  if (uri !== from.uri) return Infinity;
  return page >= from.page ? page - from.page : 1.5 * (from.page - page);
}

/** Whole pages, painted ahead and compressed. Unpacking one is far quicker than painting it. */
export class Stock {
  private readonly pages = new Map<string, Packed>();
  private readonly givenUp = new Map<string, string>();

  /** The share of the pixels that `wanted` needs which are in stock, from 0. */
  sharpnessFor(wanted: Order): number {
    const packed = !wanted.region && this.pages.get(keyOf(wanted));
    return packed ? sharpness(packed.order, wanted) : 0;
  }

  /** The nearest missing page, if there is room for it or a much farther one can make room. */
  nextOrder(readings: Reading[]): Order | undefined {
    let best: { order: Order; away: number } | undefined;
    for (const reading of readings) {
      const { uri, pageCount, box } = reading;
      const sized = orderFor(uri, 1, box);
      for (let page = 1; page <= pageCount; page++) {
        const away = distance({ uri, page }, reading);
        if (best && away >= best.away) continue;
        const key = keyOf({ uri, page });
        const packed = this.pages.get(key);
        if (this.givenUp.has(key) || (packed && sharpness(packed.order, sized) >= SHARP_ENOUGH))
          continue;
        best = { order: orderFor(uri, page, box), away };
      }
    }
    if (!best || this.bytes() < BUDGET_BYTES) return best?.order;
    const [farthest] = this.byDistance(readings);
    if (!farthest || farthest.away <= best.away + 1) return undefined;
    this.pages.delete(farthest.key);
    return this.nextOrder(readings);
  }

  giveUp(order: Order): void {
    this.givenUp.set(keyOf(order), order.uri);
  }

  /** `isOpen` is asked last, since the file may be closed while its page is being packed. */
  async pack({ order, canvas, pageSize }: Picture, isOpen: () => boolean): Promise<void> {
    const png = await encoded(canvas, 'image/png');
    const isPhoto = png && png.size > MOST_PNG_BYTES_PER_PIXEL * canvas.width * canvas.height;
    const blob = isPhoto ? await encoded(canvas, 'image/jpeg') : png;
    const bytes = await blob?.arrayBuffer();
    if (!isOpen()) return;
    if (blob && bytes) this.pages.set(keyOf(order), { order, pageSize, type: blob.type, bytes });
    else this.giveUp(order);
  }

  /** A picture that is far too large, as for a thumbnail, is shrunk to order. */
  async unpack(wanted: Order): Promise<Picture | undefined> {
    const packed = this.pages.get(keyOf(wanted));
    if (!packed) return undefined;
    const { pageSize, type, bytes } = packed;
    const shrinks = sharpness(packed.order, wanted) > 2;
    const { width, height } = fitted(pageSize, wanted.box);
    const size = { resizeWidth: Math.ceil(width), resizeHeight: Math.ceil(height) };
    const bitmap = await createImageBitmap(
      new Blob([bytes], { type }),
      shrinks ? { ...size, resizeQuality: 'high' } : {},
    ).catch(() => {
      this.pages.delete(keyOf(wanted));
      this.giveUp(wanted);
    });
    const order = shrinks ? wanted : packed.order;
    return bitmap ? { order, pageSize, canvas: canvasOf(bitmap), isBitmap: true } : undefined;
  }

  forget(uri: string): void {
    for (const [key, { order }] of this.pages) if (order.uri === uri) this.pages.delete(key);
    for (const [key, of] of this.givenUp) if (of === uri) this.givenUp.delete(key);
  }

  private bytes(): number {
    return [...this.pages.values()].reduce((sum, { bytes }) => sum + bytes.byteLength, 0);
  }

  /** Farthest first. */
  private byDistance(readings: Reading[]): { key: string; away: number }[] {
    return [...this.pages]
      .map(([key, { order }]) => ({
        key,
        away: Math.min(Number.MAX_VALUE, ...readings.map((reading) => distance(order, reading))),
      }))
      .sort((one, other) => other.away - one.away);
  }
}
