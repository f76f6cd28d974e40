import { covers, type Order } from './orders';
import { asBitmap, paint, wipe, type Picture } from './paint';
import type { Runtime } from './Runtime';

/** What one view wants painted. It may change its lists, and then calls `wish` again. */
export interface Wishes {
  uri: string;
  now: Order[];
  ahead: Order[];
  /** Called when a picture in either list is ready or has failed. */
  onResult: () => void;
  /** The file has been closed, and must not be wished for again. */
  onForgotten?: () => void;
}

/** Pictures that nobody wishes for are dropped beyond this many pixels: 96 MB. */
const KEPT_PIXELS = 24_000_000;
/** Painting ahead waits this long, so that the frame that was asked for goes out first. */
const AHEAD_DELAY_MS = 50;

const pixelsOf = ({ canvas }: Picture): number => canvas.width * canvas.height;

/** The pictures of all open files, and the order in which missing ones are painted. */
export class Pictures {
  /** Least recently used first. */
  private readonly pictures = new Map<string, Picture>();
  private readonly failures = new Map<string, Order>();
  private readonly wishers = new Set<Wishes>();
  private readonly waiting: (() => void)[] = [];
  private running: { order: Order; controller: AbortController } | undefined;
  private aheadTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly runtime: Runtime) {}

  pictureFor(wanted: Order): Picture | undefined {
    const picture = this.find(wanted);
    if (picture) {
      this.pictures.delete(picture.order.key);
      this.pictures.set(picture.order.key, picture);
    }
    return picture;
  }

  hasFailed({ key }: Order): boolean {
    return this.failures.has(key);
  }

  wish(wishes: Wishes): void {
    this.wishers.add(wishes);
    this.schedule();
  }

  withdraw(wishes: Wishes): void {
    this.wishers.delete(wishes);
    // Whoever comes to these pages next tries again.
    for (const { key } of [...wishes.now, ...wishes.ahead]) this.failures.delete(key);
  }

  /** Paints for no view yet, and gives way to any page in view. */
  paintAhead(order: Order, when: 'first' | 'last'): void {
    if (this.pictures.has(order.key)) return;
    const wishes: Wishes = {
      uri: order.uri,
      now: [],
      ahead: [order],
      onResult: () => this.withdraw(wishes),
    };
    if (when === 'first') {
      this.stop();
      void this.run(order);
    }
    this.wish(wishes);
  }

  async whenNoneIsUrgent(): Promise<void> {
    if (this.urgent().length > 0) await new Promise<void>((go) => this.waiting.push(go));
  }

  forget(uri: string): void {
    for (const wishes of this.wishers) {
      if (wishes.uri !== uri) continue;
      this.wishers.delete(wishes);
      wishes.onForgotten?.();
    }
    for (const order of this.failures.values())
      if (order.uri === uri) this.failures.delete(order.key);
    for (const picture of this.pictures.values()) if (picture.order.uri === uri) this.drop(picture);
    if (this.running?.order.uri === uri) this.stop();
    this.schedule();
  }

  private find(wanted: Order): Picture | undefined {
    return (
      this.pictures.get(wanted.key) ??
      [...this.pictures.values()].find(({ order }) => covers(order, wanted))
    );
  }

  private wished(list: 'now' | 'ahead'): Order[] {
    return [...this.wishers].flatMap((wishes) => wishes[list]).filter((o) => !this.hasFailed(o));
  }

  private urgent(): Order[] {
    return this.wished('now').filter((wanted) => !this.find(wanted));
  }

  private isUnfinished({ key, quality }: Order): boolean {
    const picture = this.pictures.get(key);
    return !picture || (quality !== 'sketch' && !picture.isBitmap);
  }

  private drop({ order, canvas, source }: Picture): void {
    this.pictures.delete(order.key);
    wipe(canvas);
    if (![...this.pictures.values()].some((other) => other.source === source)) source.cleanup();
  }

  private trim(): void {
    const orders = [...this.wished('now'), ...this.wished('ahead')];
    const keys = new Set(orders.map(({ key }) => key));
    let pixels = [...this.pictures.values()].reduce((sum, picture) => sum + pixelsOf(picture), 0);
    for (const picture of this.pictures.values()) {
      if (keys.has(picture.order.key) || picture.canvas.isConnected) continue;
      if (pixels <= KEPT_PIXELS && picture.order.quality !== 'detail') continue;
      pixels -= pixelsOf(picture);
      this.drop(picture);
    }

    // pdf.js keeps a page parsed, which speeds up its next picture. It also keeps the page's decoded
    // images, which for a scan outweigh that picture many times.
    const near = orders.filter(({ quality }) => quality !== 'sketch');
    for (const { order, source } of this.pictures.values()) {
      const isNear = near.some(({ uri, page }) => uri === order.uri && page === order.page);
      const holdsImages = [...source.objs].length > 0;
      if (holdsImages && !isNear && order.page !== 1) source.cleanup();
    }
  }

  /** Paints a picture or, if it has been painted, makes it a bitmap. */
  private async run(order: Order): Promise<void> {
    const controller = new AbortController();
    this.running = { order, controller };
    const before = this.pictures.get(order.key);
    const work = before ? asBitmap(before) : paint(this.runtime, order, controller.signal);
    const picture = await work.catch(() => undefined);
    if (controller.signal.aborted) return picture && wipe(picture.canvas);
    this.running = undefined;
    if (picture) this.pictures.set(order.key, picture);
    else this.failures.set(order.key, order);
    for (const wishes of [...this.wishers]) {
      const wanted = [...wishes.now, ...wishes.ahead];
      if (wanted.some((other) => covers(order, other))) wishes.onResult();
    }
    if (picture && before) wipe(before.canvas);
    this.trim();
    this.schedule();
  }

  private stop(): void {
    this.running?.controller.abort();
    this.running = undefined;
  }

  /** One picture is painted at a time, and one that is wanted now interrupts any other. */
  private schedule(): void {
    clearTimeout(this.aheadTimer);
    const { running } = this;
    const urgent = this.urgent();
    if (urgent.length === 0) this.waiting.splice(0).forEach((go) => go());
    if (urgent[0] && !urgent.some((wanted) => running && covers(running.order, wanted))) {
      this.stop();
      void this.run(urgent[0]);
    } else if (!running) {
      this.aheadTimer = setTimeout(() => {
        const wished = [...this.wished('now'), ...this.wished('ahead')];
        const next = wished.find((order) => this.isUnfinished(order));
        if (next) void this.run(next);
      }, AHEAD_DELAY_MS);
    }
  }
}
