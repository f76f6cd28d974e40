import { covers, isSamePage, type Order } from './orders';
import { wipe, type Picture } from './paint';

/** Pictures that nobody wishes for are dropped beyond this many pixels: 96 MB. */
const KEPT_PIXELS = 24_000_000;

const pixelsOf = ({ canvas }: Picture): number => canvas.width * canvas.height;

/** The pictures that are ready to be shown, oldest first. */
export class Pictures {
  private readonly byKey = new Map<string, Picture>();

  exactly({ key }: Order): Picture | undefined {
    return this.byKey.get(key);
  }

  covering(wanted: Order): Picture | undefined {
    return this.exactly(wanted) ?? this.all().find(({ order }) => covers(order, wanted));
  }

  /** The largest picture of the whole page, at whatever size. */
  standIn(wanted: Order): Picture | undefined {
    return this.all()
      .filter(({ order }) => !order.region && isSamePage(order, wanted))
      .sort((one, other) => pixelsOf(other) - pixelsOf(one))[0];
  }

  /** Returns the picture that this one takes the place of, if it is another. */
  put(picture: Picture): Picture | undefined {
    const before = this.exactly(picture.order);
    this.byKey.delete(picture.order.key);
    this.byKey.set(picture.order.key, picture);
    return before === picture ? undefined : before;
  }

  hasRoomFor(picture: Picture): boolean {
    return this.pixels() + pixelsOf(picture) <= KEPT_PIXELS;
  }

  trim(wished: Order[]): void {
    const inUse = wished.map((wanted) => this.covering(wanted) ?? this.standIn(wanted));
    let pixels = this.pixels();
    for (const picture of this.all()) {
      const { order, canvas } = picture;
      if (canvas.isConnected || inUse.includes(picture)) continue;
      if (pixels <= KEPT_PIXELS && !order.region) continue;
      pixels -= pixelsOf(picture);
      this.drop(picture);
    }
  }

  forget(uri: string): void {
    for (const picture of this.all()) if (picture.order.uri === uri) this.drop(picture);
  }

  private all(): Picture[] {
    return [...this.byKey.values()];
  }

  private pixels(): number {
    return this.all().reduce((sum, picture) => sum + pixelsOf(picture), 0);
  }

  private drop({ order, canvas }: Picture): void {
    this.byKey.delete(order.key);
    wipe(canvas);
  }
}
