import { fitted, type Rect, type Size } from '@paperless/shared';
import type { PdfPageProps } from '../pdfPageProps';
import { ordersAhead, sharpOrder, sketchOrder, type Order } from './orders';
import { wipe, type Picture } from './paint';
import type { Pictures, Wishes } from './Pictures';

type Request = Pick<PdfPageProps, 'page' | 'pageCount' | 'box' | 'focus'>;
type Listeners = Pick<PdfPageProps, 'onShape' | 'onError'>;

/** Longer than the gap between a presenter's states, so that nothing is painted mid-gesture. */
const SETTLE_MS = 200;

function copyOf(canvas: HTMLCanvasElement): HTMLCanvasElement {
  const copy = canvas.cloneNode() as HTMLCanvasElement;
  copy.getContext('2d')?.drawImage(canvas, 0, 0);
  return copy;
}

/** Layout snaps to whole pixels, which the zoom would magnify. A transform does not. */
function placement(picture: Picture, { x, y }: Rect, box: Size): Partial<CSSStyleDeclaration> {
  const { order, canvas, pageSize } = picture;
  const sheet = fitted(pageSize, box);
  const scale = sheet.width / fitted(pageSize, order.box).width;
  return {
    width: `${canvas.width}px`,
    height: `${canvas.height}px`,
    transformOrigin: '0 0',
    transform: `translate(${x * sheet.width}px, ${y * sheet.height}px) scale(${scale})`,
  };
}

/** Keeps the best pictures there are of one page in an element: the whole, and the part in view. */
export class PageDisplay {
  private readonly wishes: Wishes;
  private readonly mounted = new Map<Picture, HTMLCanvasElement>();
  private isClosed = false;
  private request: Request | undefined;
  private whole: Order | undefined;
  private detail: Order | undefined;
  private settling: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly holder: HTMLElement,
    private readonly pictures: Pictures,
    private readonly uri: string,
    private readonly listeners: Listeners,
  ) {
    this.wishes = {
      uri,
      now: [],
      ahead: [],
      onResult: () => this.refresh(),
      onForgotten: () => this.close(),
    };
  }

  show(request: Request): void {
    if (this.isClosed) return;
    const isTurn = request.page !== this.request?.page;
    this.request = request;
    clearTimeout(this.settling);
    if (isTurn) return this.order(request);
    this.settling = setTimeout(() => this.order(request), SETTLE_MS);
    this.refresh();
  }

  turnTo(page: number): void {
    if (this.request && this.request.page !== page) this.show({ ...this.request, page });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.settling);
    this.pictures.withdraw(this.wishes);
    for (const picture of this.mounted.keys()) this.unmount(picture);
  }

  private order({ page, pageCount, box, focus }: Request): void {
    this.whole = sharpOrder(this.uri, page, box);
    this.detail =
      focus &&
      sharpOrder(
        this.uri,
        page,
        { width: box.width * focus.zoom, height: box.height * focus.zoom },
        focus.region,
      );
    this.wishes.now = this.detail ? [this.detail, this.whole] : [this.whole];
    this.wishes.ahead = pageCount ? ordersAhead(this.uri, page, pageCount, box) : [];
    this.pictures.wish(this.wishes);
    this.refresh();
  }

  private refresh(): void {
    const { pictures, request, whole, detail } = this;
    if (!request || !whole) return;
    const shown = [...this.mounted.keys()].filter(({ order }) => order.page === request.page);
    const base =
      pictures.pictureFor(whole) ??
      shown.find(({ order }) => !order.region) ??
      pictures.pictureFor(sketchOrder(this.uri, request.page));
    const closeUp =
      detail && (pictures.pictureFor(detail) ?? shown.find(({ order }) => order.region));

    // A neighbour waits out of sight, so that a turn has no pixels to hand to the compositor.
    // Were it hidden or transparent, the browser would put that off.
    const waiting = this.wishes.ahead
      .filter(({ quality }) => quality === 'sharp')
      .map((order) => pictures.pictureFor(order))
      .filter((picture) => picture?.isBitmap);

    const wanted = [base, closeUp, ...waiting];
    for (const picture of this.mounted.keys()) if (!wanted.includes(picture)) this.unmount(picture);
    for (const picture of wanted) if (picture) this.mount(picture, request);
    if (base) this.listeners.onShape(base.pageSize);
    else if (pictures.hasFailed(whole)) this.listeners.onError?.();
  }

  private mount(picture: Picture, request: Request): void {
    const { order, canvas } = picture;
    let element = this.mounted.get(picture);
    if (!element) {
      // The other pane may be showing the same page.
      element = canvas.isConnected ? copyOf(canvas) : canvas;
      element.style.cssText =
        'position:absolute;left:0;top:0;width:100%;height:100%;will-change:transform';
      element.dataset.quality = order.quality;
      this.mounted.set(picture, element);
      if (order.region) this.holder.append(element);
      else this.holder.prepend(element);
    }
    if (order.region) Object.assign(element.style, placement(picture, order.region, request.box));
    const isShown = order.page === request.page;
    if (!order.region) element.style.transform = isShown ? 'translateX(0)' : 'translateX(200%)';
    if (isShown) element.dataset.page = String(order.page);
    else delete element.dataset.page;
  }

  private unmount(picture: Picture): void {
    const element = this.mounted.get(picture);
    this.mounted.delete(picture);
    if (element === picture.canvas) element.remove();
    else if (element) wipe(element);
  }
}
