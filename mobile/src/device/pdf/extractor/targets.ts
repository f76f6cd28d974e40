import type { Point } from '@paperless/shared';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { RefProxy } from 'pdfjs-dist/types/src/display/api';
import type { Target } from '../content';
import { pointOnPage } from './places';

type Destination = [page: RefProxy | number, fit: { name: string }, ...place: (number | null)[]];

/** What pdf.js makes of a link's or a bookmark's action. */
export interface Action {
  dest?: string | Destination | null;
  url?: string | null;
  action?: string | null;
}

const WEB_ADDRESS = /^(https?|mailto):/;

/** The left and top that a destination names, in the PDF's own coordinates. */
function cornerOf([, { name }, ...place]: Destination): (number | null | undefined)[] {
  if (name === 'XYZ') return place;
  if (name === 'FitR') return [place[0], place[3]];
  return name === 'FitH' || name === 'FitBH' ? [null, place[0]] : [];
}

async function follow(pdf: PDFDocumentProxy, dest: string | Destination): Promise<Target> {
  const destination = typeof dest === 'string' ? await pdf.getDestination(dest) : dest;
  if (!destination) return { kind: 'missing' };
  const [ref] = destination as Destination;
  const page = (typeof ref === 'number' ? ref : await pdf.getPageIndex(ref)) + 1;
  const viewport = (await pdf.getPage(page)).getViewport({ scale: 1 });
  const [left, top] = cornerOf(destination as Destination);
  if (top == null) return { kind: 'page', page };
  const corner: Point = [left ?? viewport.viewBox[0] ?? 0, top];
  return { kind: 'page', page, point: pointOnPage(viewport, corner) };
}

/** `from` is the page of a link, which may lead to the next or the previous one. */
export async function targetOf(
  pdf: PDFDocumentProxy,
  { dest, url, action }: Action,
  from?: number,
): Promise<Target | undefined> {
  if (url) return WEB_ADDRESS.test(url) ? { kind: 'web', url } : undefined;
  if (dest) return follow(pdf, dest).catch((): Target => ({ kind: 'missing' }));
  const page = new Map([
    ['FirstPage', 1],
    ['LastPage', pdf.numPages],
    ['NextPage', from && from + 1],
    ['PrevPage', from && from - 1],
  ]).get(action ?? '');
  if (page === undefined) return undefined;
  return page >= 1 && page <= pdf.numPages ? { kind: 'page', page } : { kind: 'missing' };
}
