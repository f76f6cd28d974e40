import { covers, type Order } from './orders';
import { asBitmap, paint, wipe, type Picture } from './paint';

/** What one view wants painted. It may change its lists, and then calls `wish` again. */
export interface Wishes {
  uri: string;
  now: Order[];
  ahead: Order[];
  /** Called when a picture in either list is ready or has failed. */
  onResult: () => void;
  /** The file has been released, and must not be wished for again. */
  onForgotten?: () => void;
}

/** Pictures that nobody wishes for are dropped beyond this many pixels: 96 MB. */
const KEPT_PIXELS = 24_000_000;
/** Painting ahead waits this long, so that the frame that was asked for goes out first. */
const AHEAD_DELAY_MS = 50;

/** Least recently used first. */
const pictures = new Map<string, Picture>();
const failures = new Map<string, Order>();
const wishers = new Set<Wishes>();
let running: { order: Order; controller: AbortController } | undefined;
let aheadTimer: ReturnType<typeof setTimeout> | undefined;

function find(wanted: Order): Picture | undefined {
  return (
    pictures.get(wanted.key) ?? [...pictures.values()].find(({ order }) => covers(order, wanted))
  );
}

export function pictureFor(wanted: Order): Picture | undefined {
  const picture = find(wanted);
  if (picture) {
    pictures.delete(picture.order.key);
    pictures.set(picture.order.key, picture);
  }
  return picture;
}

export function hasFailed({ key }: Order): boolean {
  return failures.has(key);
}

function wished(list: 'now' | 'ahead'): Order[] {
  return [...wishers].flatMap((wishes) => wishes[list]).filter(({ key }) => !failures.has(key));
}

function isUnfinished({ key, quality }: Order): boolean {
  const picture = pictures.get(key);
  return !picture || (quality !== 'sketch' && !picture.isBitmap);
}

function drop({ order, canvas, source }: Picture): void {
  pictures.delete(order.key);
  wipe(canvas);
  if (![...pictures.values()].some((other) => other.source === source)) source.cleanup();
}

function trim(): void {
  const orders = [...wished('now'), ...wished('ahead')];
  const keys = new Set(orders.map(({ key }) => key));
  const pixelsOf = ({ canvas }: Picture): number => canvas.width * canvas.height;
  let pixels = [...pictures.values()].reduce((sum, picture) => sum + pixelsOf(picture), 0);
  for (const picture of pictures.values()) {
    if (keys.has(picture.order.key) || picture.canvas.isConnected) continue;
    if (pixels <= KEPT_PIXELS && picture.order.quality !== 'detail') continue;
    pixels -= pixelsOf(picture);
    drop(picture);
  }

  // pdf.js keeps a page parsed, which speeds up its next picture. It also keeps the page's decoded
  // images, which for a scan outweigh that picture many times.
  const near = orders.filter(({ quality }) => quality !== 'sketch');
  for (const { order, source } of pictures.values()) {
    const isNear = near.some(({ uri, page }) => uri === order.uri && page === order.page);
    const holdsImages = [...source.objs].length > 0;
    if (holdsImages && !isNear && order.page !== 1) source.cleanup();
  }
}

/** Paints a picture or, if it has been painted, makes it a bitmap. */
async function run(order: Order): Promise<void> {
  const controller = new AbortController();
  running = { order, controller };
  const before = pictures.get(order.key);
  const work = before ? asBitmap(before) : paint(order, controller.signal);
  const picture = await work.catch(() => undefined);
  if (controller.signal.aborted) return picture && wipe(picture.canvas);
  running = undefined;
  if (picture) pictures.set(order.key, picture);
  else failures.set(order.key, order);
  for (const wishes of [...wishers]) {
    if ([...wishes.now, ...wishes.ahead].some((wanted) => covers(order, wanted))) wishes.onResult();
  }
  if (picture && before) wipe(before.canvas);
  trim();
  schedule();
}

function stop(): void {
  running?.controller.abort();
  running = undefined;
}

/** One picture is painted at a time, and one that is wanted now interrupts any other. */
function schedule(): void {
  clearTimeout(aheadTimer);
  const urgent = wished('now').filter((wanted) => !find(wanted));
  if (urgent[0] && !urgent.some((wanted) => running && covers(running.order, wanted))) {
    stop();
    void run(urgent[0]);
  } else if (!running) {
    aheadTimer = setTimeout(() => {
      const next = [...wished('now'), ...wished('ahead')].find(isUnfinished);
      if (next) void run(next);
    }, AHEAD_DELAY_MS);
  }
}

export function wish(wishes: Wishes): void {
  wishers.add(wishes);
  schedule();
}

export function withdraw(wishes: Wishes): void {
  wishers.delete(wishes);
  // Whoever comes to these pages next tries again.
  for (const { key } of [...wishes.now, ...wishes.ahead]) failures.delete(key);
}

/** Paints for no view yet, and gives way to any page in view. */
export function paintAhead(order: Order, when: 'first' | 'last'): void {
  if (pictures.has(order.key)) return;
  const wishes: Wishes = {
    uri: order.uri,
    now: [],
    ahead: [order],
    onResult: () => withdraw(wishes),
  };
  if (when === 'first') {
    stop();
    void run(order);
  }
  wish(wishes);
}

export function forgetPictures(isGone: (uri: string) => boolean): void {
  for (const wishes of wishers) {
    if (!isGone(wishes.uri)) continue;
    wishers.delete(wishes);
    wishes.onForgotten?.();
  }
  for (const order of failures.values()) if (isGone(order.uri)) failures.delete(order.key);
  for (const picture of pictures.values()) if (isGone(picture.order.uri)) drop(picture);
  if (running && isGone(running.order.uri)) stop();
  schedule();
}
