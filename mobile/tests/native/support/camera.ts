import { waitFor } from '@testing-library/react-native/pure';
import jsQR from 'jsqr';
import type { Tablet } from './tablet';

const MARGIN = 24;

/** Reads the QR code on a tablet's screen from its drawing, as another tablet's camera would. */
export async function scanCode({ screen }: Tablet) {
  const { d, strokeWidth } = await waitFor(
    () =>
      screen
        .getByLabelText(/^QR code/)
        .find(({ type, props }) => type === 'RNSVGPath' && props.d.length > 100).props,
  );
  const lines = [...d.matchAll(/M(\S+) (\S+) L(\S+)/g)].map((line) => line.slice(1).map(Number));
  const side = Math.ceil(Math.max(...lines.flat())) + 2 * MARGIN;
  const pixels = new Uint8ClampedArray(4 * side * side).fill(255);
  const at = (position: number) => Math.round(position) + MARGIN;
  for (const [from, middle, to] of lines) {
    for (let y = at(middle - strokeWidth / 2); y < at(middle + strokeWidth / 2); y++) {
      pixels.fill(0, 4 * (y * side + at(from)), 4 * (y * side + at(to)));
    }
  }
  return jsQR(pixels, side, side)!.data;
}
