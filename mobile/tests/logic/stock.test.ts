import { expect, test, vi } from 'vitest';
import { Stock } from '../../src/device/pdf/pdfjs/Stock';

vi.stubGlobal('devicePixelRatio', 1);

const BOX = { width: 1000, height: 700 };
const TENTH_OF_BUDGET = new Blob([new Uint8Array(9_600_000)]);
const canvas = { width: 5_000, height: 5_000, toBlob: (give) => give(TENTH_OF_BUDGET) };

/** The pages that are painted while a reader stays on `page`. */
async function paintedAt(stock: Stock, page: number, box = BOX) {
  const pages: number[] = [];
  for (;;) {
    const order = stock.nextOrder([{ uri: 'pack', page, pageCount: 300, box }]);
    if (!order) return pages;
    pages.push(order.page);
    await stock.pack({ order, canvas, pageSize: [595, 842] }, () => true);
  }
}

test('pages are painted ahead nearest first, within the budget, and far ones make room', async () => {
  const stock = new Stock();
  expect(await paintedAt(stock, 1)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  expect(await paintedAt(stock, 1, { width: 1000, height: 750 })).toEqual([]);
  const later = await paintedAt(stock, 200);
  expect([later.length, ...later.slice(0, 3)]).toEqual([10, 200, 201, 199]);

  stock.forget('pack');
  expect(await paintedAt(stock, 200)).toEqual(later);
});
