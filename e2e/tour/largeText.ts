import type { Page } from '@playwright/test';

/** Does what the system's setting does on a tablet: text grows, and the boxes around it do not. */
export function scaleText(page: Page, scale: number) {
  return page.evaluate((percent) => {
    document.documentElement.style.fontSize = `${percent}%`;
  }, 100 * scale);
}

/** Text that spills out of its box, that is squeezed until a word breaks, or that cannot be scrolled into the window. */
export function clippedText(page: Page) {
  return page.evaluate(() => {
    const scrolls = (element: Element, side: 'overflowX' | 'overflowY') =>
      /auto|scroll/.test(getComputedStyle(element)[side]);
    const spills = (text: Element) => {
      const box = text.getBoundingClientRect();
      const isShortened = getComputedStyle(text).textOverflow === 'ellipsis';
      if (text.scrollWidth > text.clientWidth + 1 && (!isShortened || box.width < 2 * box.height))
        return true;
      let [across, down] = [true, true];
      for (let outer = text.parentElement; outer; outer = outer.parentElement) {
        across &&= !scrolls(outer, 'overflowX');
        down &&= !scrolls(outer, 'overflowY');
        const { left, right, top, bottom, width } = outer.getBoundingClientRect();
        if (width === 0) continue;
        if (across && (box.left < left - 1 || box.right > right + 1)) return true;
        if (down && (box.top < top - 1 || box.bottom > bottom + 1)) return true;
        // What floats is held only by the window.
        if (getComputedStyle(outer).position !== 'relative') return box.top < 0 && down;
      }
      return false;
    };
    const breaksWord = ({ firstChild: node }: Element) =>
      node instanceof Text &&
      [...node.data.matchAll(/(?<!\S)\p{Script=Latin}+(?![^\s.,?])/gu)].some(
        ({ index, 0: word }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
        },
      );
    return [...document.querySelectorAll('#root [dir=auto]:not(input, textarea)')]
      .filter(
        (text) => text.textContent && text.checkVisibility() && (spills(text) || breaksWord(text)),
      )
      .map((text) => text.textContent);
  });
}
