import { largePaperAt } from '../../storage/browserPapers';
import { Easel } from './Easel';
import { isSamePage, sharpness, type Order } from './orders';
import { asBitmap, wipe, type Picture } from './paint';
import { Pictures } from './Pictures';
import { Runtime } from './Runtime';
import { Stock, type Reading } from './Stock';

/** What one view wants painted. It may change them, and then calls `wish` again. */
export interface Wishes {
  uri: string;
  now: Order[];
  ahead: Order[];
  /** Absent for a thumbnail, which gives way to any pane. */
  reading?: Reading;
  /** Called when a picture of a page in either list is ready or has failed. */
  onResult: () => void;
  /** The file has been closed, and must not be wished for again. */
  onForgotten: () => void;
}

/** Painting ahead waits this long, so that the frame that was asked for goes out first. */
const AHEAD_DELAY_MS = 50;
/** Packing takes the thread that handles input, so it waits until the reader has been still. */
const STILLNESS_MS = 250;
/** Workers that have finished nothing for this long are taken to be inside a slow page. */
const STUCK_MS = 700;
/** A parser may hold all of its file, so a larger one is painted ahead by the front easel. */
const MOST_BYTES_TWICE = 40_000_000;

/**
 * Decides what is painted when. What is wanted now goes to the front easel. The back easel paints
 * ahead, so that a slow page blocks no other, and takes over while the front one is stuck in one.
 */
export class Studio {
  readonly pictures = new Pictures();
  readonly front = new Easel(new Runtime());
  private readonly back = new Easel(new Runtime());
  private readonly stock = new Stock();
  /** Each open file, with the page at which it will first be shown. */
  private readonly files = new Map<string, Reading>();
  private readonly wishers = new Set<Wishes>();
  private readonly failures = new Map<string, { easel: Easel; uri: string }>();
  /** The pictures that are being unpacked or converted, by key. */
  private readonly copying = new Map<string, Promise<void>>();
  private readonly waiting: (() => void)[] = [];
  private isPacking = false;
  private stockPauses = 0;
  private stirredAt = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  open(opening: Reading): void {
    this.files.set(opening.uri, opening);
    for (const { runtime } of [this.front, this.back]) runtime.admit(opening.uri);
    this.stir();
  }

  /** Starts on the picture that a pane will want, while the room is still being built. */
  async paintFirst(order: Order): Promise<void> {
    if (this.urgent().length > 0) return;
    await new Promise<void>((done) => this.paint(this.front, order, done));
  }

  async close(uri: string): Promise<void> {
    this.files.delete(uri);
    for (const wishes of this.wishers) if (wishes.uri === uri) wishes.onForgotten();
    for (const [key, failure] of this.failures) if (failure.uri === uri) this.failures.delete(key);
    this.pictures.forget(uri);
    this.stock.forget(uri);
    for (const easel of [this.front, this.back]) if (easel.order?.uri === uri) easel.interrupt();
    this.schedule();
    await Promise.all([this.front.runtime.close(uri), this.back.runtime.close(uri)]);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.front.restart();
    this.back.restart();
  }

  /** Resolves as soon as the picture is as ready as it can be without painting. */
  async bringOut(order: Order): Promise<void> {
    if (this.pictures.covering(order)) return;
    this.unpack(order);
    await this.copying.get(order.key);
  }

  hasFailed({ key }: Order): boolean {
    return this.failures.get(key)?.easel === this.front;
  }

  wish(wishes: Wishes): void {
    this.wishers.add(wishes);
    this.stir();
  }

  withdraw(wishes: Wishes): void {
    this.wishers.delete(wishes);
    // Whoever comes to these pages next tries again.
    for (const { key } of [...wishes.now, ...wishes.ahead]) this.failures.delete(key);
  }

  /** The reader has done something. */
  stir(): void {
    this.stirredAt = performance.now();
    this.schedule();
  }

  /** Leaves the processor to other work, until the returned function is called. */
  pauseStock(): () => void {
    this.stockPauses += 1;
    return () => {
      this.stockPauses -= 1;
      this.schedule();
    };
  }

  async whenNoneIsUrgent(): Promise<void> {
    if (this.urgent().length > 0) await new Promise<void>((go) => this.waiting.push(go));
  }

  private wished(list: 'now' | 'ahead', of = [...this.wishers]): Order[] {
    return of.flatMap((wishes) => wishes[list]).filter((order) => !this.hasFailed(order));
  }

  private panes(): Wishes[] {
    return [...this.wishers].filter(({ reading }) => reading);
  }

  /** The panes' first. */
  private urgent(): Order[] {
    const orders = new Set([...this.wished('now', this.panes()), ...this.wished('now')]);
    return [...orders].filter((order) => !this.pictures.covering(order));
  }

  private schedule(): void {
    clearTimeout(this.timer);
    const urgent = this.urgent();
    if (urgent.length === 0) this.waiting.splice(0).forEach((go) => go());
    urgent.forEach((order) => this.unpack(order));
    this.paintNow(urgent.filter((order) => this.stock.sharpnessFor(order) < 1));
    if (this.files.size === 0) return;
    this.timer = setTimeout(() => this.workAhead(), AHEAD_DELAY_MS);
  }

  private paintNow(orders: Order[]): void {
    const { front, back } = this;
    const ofPanes = orders.filter((order) => this.wished('now', this.panes()).includes(order));
    const isNeeded = (easel: Easel): boolean =>
      (ofPanes.length > 0 ? ofPanes : orders).some((order) => easel.isPainting(order));
    const [first, second] = orders.filter((one) => !front.isPainting(one) && !back.isPainting(one));
    const takesFirst = first && !isNeeded(front) && (!front.order || !isNeeded(back));
    if (takesFirst) this.paint(front, first);

    if (front.silentMs < STUCK_MS || isNeeded(back)) return;
    const blocked = front.wasInterrupted && isNeeded(front) ? front.order : undefined;
    const other = blocked ?? (takesFirst ? second : first);
    if (!other || this.failures.has(other.key)) return;
    if (back.silentMs >= STUCK_MS) back.restart();
    if (!back.order) this.paint(back, other);
  }

  private workAhead(): void {
    if (this.urgent().length > 0) return this.schedule();
    const wished = [...this.wished('now', this.panes()), ...this.wished('ahead')];
    wished.forEach((order) => this.pictures.covering(order) ?? this.unpack(order));
    wished.forEach((order) => this.convert(order));
    if (this.isPacking || this.copying.size > 0) return;

    const missing = wished.find(
      (order) => !this.pictures.exactly(order) && !this.failures.has(order.key),
    );
    if (missing) {
      const usual = this.easelAhead(missing);
      // The next page does not wait behind a far one, which may be a slow scan.
      const easel = usual.order && !usual.isPainting(missing) ? this.front : usual;
      if (!easel.order) this.paint(easel, missing);
    } else if (performance.now() - this.stirredAt < STILLNESS_MS) this.schedule();
    else this.fillStock();
  }

  private easelAhead({ uri }: Order): Easel {
    return (largePaperAt(uri)?.bytes ?? 0) > MOST_BYTES_TWICE ? this.front : this.back;
  }

  private fillStock(): void {
    const read = this.panes().flatMap(({ reading }) => reading ?? []);
    // The first page in view has the processor to itself.
    if (read.length === 0 || this.stockPauses > 0) return;
    const unread = [...this.files.values()].filter(({ uri }) => !read.some((r) => r.uri === uri));
    const order = this.stock.nextOrder([...read, ...unread]);
    if (!this.back.order) for (const { uri } of unread) this.back.runtime.setAside(uri);
    if (!order || this.easelAhead(order).order) return;
    const isOpen = (): boolean => this.files.has(order.uri);
    const painted = this.pictures.exactly(order);
    if (painted) return this.pack(this.stock.pack(painted, isOpen));
    this.easelAhead(order).start(order, (picture) => {
      // The reader may have turned to it meanwhile.
      const isWanted = this.urgent().some((wanted) => isSamePage(order, wanted));
      // While there is room, the nearest pages need not even be unpacked.
      if (picture && (isWanted || this.pictures.hasRoomFor(picture))) return this.take(picture);
      if (!picture) this.stock.giveUp(order);
      this.pack(picture && this.stock.pack(picture, isOpen).finally(() => wipe(picture.canvas)));
    });
  }

  private pack(work: Promise<void> | undefined): void {
    this.isPacking = true;
    void Promise.allSettled([work]).then(() => {
      this.isPacking = false;
      this.workAhead();
    });
  }

  /** Takes the page from the stock, if that is better than what there is. */
  private unpack(order: Order): void {
    const standIn = this.pictures.standIn(order);
    const stocked = this.stock.sharpnessFor(order);
    const isBetter = stocked >= 1 || stocked > (standIn ? sharpness(standIn.order, order) : 0);
    if (isBetter) this.copy(order, () => this.stock.unpack(order));
  }

  private convert(order: Order): void {
    const picture = this.pictures.exactly(order);
    if (!picture || picture.isBitmap) return;
    // Short of memory, the canvas itself will do.
    this.copy(order, () =>
      asBitmap(picture).catch(() => Object.assign(picture, { isBitmap: true })),
    );
  }

  private copy({ key }: Order, make: () => Promise<Picture | undefined>): void {
    if (this.copying.has(key)) return;
    const copied = make().then((picture) => {
      this.copying.delete(key);
      if (picture) this.take(picture);
      else this.schedule();
    });
    this.copying.set(key, copied);
  }

  private paint(easel: Easel, order: Order, onDone?: () => void): void {
    easel.start(order, (picture) => {
      onDone?.();
      if (picture) return this.take(picture);
      this.failures.set(order.key, { easel, uri: order.uri });
      this.tell(order);
      this.schedule();
    });
  }

  private take(picture: Picture): void {
    if (!this.files.has(picture.order.uri)) return wipe(picture.canvas);
    const replaced = this.pictures.put(picture);
    this.tell(picture.order);
    if (replaced) wipe(replaced.canvas);
    this.pictures.trim([...this.wished('now'), ...this.wished('ahead')]);
    this.schedule();
  }

  private tell(order: Order): void {
    for (const { now, ahead, onResult } of [...this.wishers]) {
      if ([...now, ...ahead].some((wanted) => isSamePage(order, wanted))) onResult();
    }
  }
}
