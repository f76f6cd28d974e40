import { clamp, type Rect, type Size } from '@paperless/shared';

/** A picture to paint: a page, or a region of it, at the scale at which the page fits `box`. */
export interface Order {
  key: string;
  /** A sketch is small, and stands in until the sharp picture is ready. */
  quality: 'sketch' | 'sharp' | 'detail';
  uri: string;
  page: number;
  box: Size;
  region?: Rect;
}

/** The sketches of one document share this many pixels, of four bytes each. */
const SKETCH_PIXELS = 16_000_000;
const SKETCH_SIDE = { least: 520, most: 760 };
const MOST_SKETCHES = Math.floor(SKETCH_PIXELS / SKETCH_SIDE.least ** 2);

export function sketchOrder(uri: string, page: number, pageCount = 1): Order {
  const side = clamp(Math.sqrt(SKETCH_PIXELS / pageCount), SKETCH_SIDE.least, SKETCH_SIDE.most);
  return {
    key: `${uri} ${page}`,
    quality: 'sketch',
    uri,
    page,
    box: { width: side, height: side },
  };
}

/** `box` is in CSS pixels. */
export function sharpOrder(uri: string, page: number, box: Size, region?: Rect): Order {
  const width = Math.round(box.width * devicePixelRatio);
  const height = Math.round(box.height * devicePixelRatio);
  return {
    key: `${uri} ${page} ${width} ${height} ${JSON.stringify(region)}`,
    quality: region ? 'detail' : 'sharp',
    uri,
    page,
    box: { width, height },
    region,
  };
}

/** Whether a picture made to `order` can stand for `wanted`: it has every pixel, and not too many. */
export function covers(order: Order, wanted: Order): boolean {
  if (order.key === wanted.key) return true;
  const { width, height } = wanted.box;
  return (
    [order, wanted].every(({ quality }) => quality === 'sharp') &&
    order.uri === wanted.uri &&
    order.page === wanted.page &&
    order.box.width >= width &&
    order.box.height >= height &&
    order.box.height <= 2 * height
  );
}

/** What a reader of `page` may want next, likeliest first. */
export function ordersAhead(uri: string, page: number, pageCount: number, box: Size): Order[] {
  const others: number[] = [];
  for (let away = 1; away < pageCount && others.length < MOST_SKETCHES; away += 1) {
    others.push(...[page + away, page - away].filter((near) => near >= 1 && near <= pageCount));
  }
  const neighbours = others.filter((near) => Math.abs(near - page) === 1);
  return [
    ...neighbours.map((near) => sharpOrder(uri, near, box)),
    ...[...others, page].map((near) => sketchOrder(uri, near, pageCount)),
  ];
}
