import type { Rect, Size } from '@paperless/shared';

/** A picture to paint: a page, or a region of it, at the scale at which the page fits `box`. */
export interface Order {
  key: string;
  uri: string;
  page: number;
  box: Size;
  region?: Rect;
}

/** `box` is in CSS pixels. */
export function orderFor(uri: string, page: number, box: Size, region?: Rect): Order {
  const width = Math.round(box.width * devicePixelRatio);
  const height = Math.round(box.height * devicePixelRatio);
  return {
    key: `${uri} ${page} ${width} ${height} ${JSON.stringify(region)}`,
    uri,
    page,
    box: { width, height },
    region,
  };
}

export function isSamePage(one: Order, other: Order): boolean {
  return one.uri === other.uri && one.page === other.page;
}

/** The share of the wanted width and height for which a picture made to `order` has the pixels. */
export function sharpness(order: Order, wanted: Order): number {
  return Math.min(order.box.width / wanted.box.width, order.box.height / wanted.box.height);
}

/** Whether a picture made to `order` can stand for `wanted`: it has every pixel, and not too many. */
export function covers(order: Order, wanted: Order): boolean {
  if (order.region || wanted.region) return order.key === wanted.key;
  if (!isSamePage(order, wanted)) return false;
  const share = sharpness(order, wanted);
  return share >= 1 && share <= 2;
}
