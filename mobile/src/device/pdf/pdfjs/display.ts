import { fitted, type Rect, type Size } from '@paperless/shared';
import type { PdfPageProps } from '../pdfPageProps';
import { covers, orderFor, type Order } from './orders';
import { wipe, type Picture } from './paint';
import type { Studio, Wishes } from './Studio';

type Request = Pick<PdfPageProps, 'page' | 'pageCount' | 'box' | 'readingBox' | 'sheet' | 'focus'>;
type Listeners = Required<Pick<PdfPageProps, 'onShape' | 'onWaiting' | 'onError'>>;

/** Longer than the gap between a presenter's states, so that nothing is painted mid-gesture. */
const SETTLE_MS = 200;
/** The whole page's picture may be magnified this far. */
const SHARP_ENOUGH = 1.05;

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
    private readonly studio: Studio,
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
    this.studio.stir();
    this.settling = setTimeout(() => this.order(request), SETTLE_MS);
    this.refresh();
  }

  async bringOut(page: number): Promise<void> {
    if (!this.request || this.isClosed) return;
    const { box, readingBox = box } = this.request;
    await this.studio.bringOut(orderFor(this.uri, page, readingBox));
  }

  turnTo(page: number): void {
    if (this.request && this.request.page !== page) this.show({ ...this.request, page });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.settling);
    this.studio.withdraw(this.wishes);
    for (const picture of this.mounted.keys()) this.unmount(picture);
  }

  private order({ page, pageCount, box, readingBox = box, sheet, focus }: Request): void {
    const { uri } = this;
    const whole = orderFor(uri, page, readingBox);
    const isCloser =
      focus &&
      focus.zoom * sheet.width >
        SHARP_ENOUGH * fitted([sheet.width, sheet.height], readingBox).width;
    const detail = !isCloser
      ? undefined
      : orderFor(
          uri,
          page,
          { width: box.width * focus.zoom, height: box.height * focus.zoom },
          focus.region,
        );
    const neighbours = [page + 1, page - 1].filter((near) => near >= 1 && near <= (pageCount ?? 0));
    Object.assign(this, { whole, detail });
    this.wishes.now = detail ? [detail, whole] : [whole];
    this.wishes.ahead = neighbours.map((near) => orderFor(uri, near, readingBox));
    this.wishes.reading = pageCount ? { uri, page, pageCount, box } : undefined;
    this.studio.wish(this.wishes);
    this.refresh();
  }

  private refresh(): void {
    const { request, whole, detail } = this;
    if (!request || !whole) return;
    const { pictures } = this.studio;
    const shown = [...this.mounted.keys()].filter(({ order }) => order.page === request.page);
    const base = pictures.covering(whole) ?? pictures.standIn(whole);
    const closeUp = detail && (pictures.exactly(detail) ?? shown.find(({ order }) => order.region));

    // A neighbour waits out of sight, so that a turn has no pixels to hand to the compositor.
    // Were it hidden or transparent, the browser would put that off.
    const waiting = this.wishes.ahead
      .map((order) => pictures.covering(order))
      .filter((picture) => picture?.isBitmap);

    const wanted = [base, closeUp, ...waiting];
    for (const picture of this.mounted.keys()) if (!wanted.includes(picture)) this.unmount(picture);
    for (const picture of wanted) if (picture) this.mount(picture, request, whole);
    this.listeners.onWaiting(!base && !closeUp);
    if (base) this.listeners.onShape(base.pageSize);
    else if (this.studio.hasFailed(whole))
      this.listeners.onError(this.studio.front.runtime.isMissing ? 'engineMissing' : undefined);
  }

  private mount(picture: Picture, request: Request, whole: Order): void {
    const { order, canvas } = picture;
    let element = this.mounted.get(picture);
    if (!element) {
      // The other pane may be showing the same page.
      element = canvas.isConnected ? copyOf(canvas) : canvas;
      element.style.cssText =
        'position:absolute;left:0;top:0;width:100%;height:100%;will-change:transform';
      this.mounted.set(picture, element);
      if (order.region) this.holder.append(element);
      else this.holder.prepend(element);
    }
    if (order.region) Object.assign(element.style, placement(picture, order.region, request.box));
    const isShown = order.page === request.page;
    if (!order.region) element.style.transform = isShown ? 'translateX(0)' : 'translateX(200%)';
    const ofWhole = covers(order, { ...whole, page: order.page }) ? 'sharp' : 'sketch';
    element.dataset.quality = order.region ? 'detail' : ofWhole;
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
