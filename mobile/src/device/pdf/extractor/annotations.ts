import type { Rect } from '@paperless/shared';
import type { PageViewport } from 'pdfjs-dist';
import type { Comment, Link, PageText, Target } from '../content';
import { rectAround, touchesPage } from './places';
import type { Action } from './targets';

/** The part of pdf.js's annotation data that is used. */
export interface Annotation extends Action {
  id: string;
  subtype: string;
  rect: [number, number, number, number];
  contentsObj?: { str: string };
  titleObj?: { str: string };
  inReplyTo?: string | null;
  /** The lines that it shows. */
  textContent?: string[];
  fieldType?: string;
  fieldValue?: unknown;
  password?: boolean;
}

/** Their contents describe them, or repeat their parent's. */
const NOT_COMMENTS = ['Link', 'Widget', 'Popup'];

function rectOf({ rect: [x1, y1, x2, y2] }: Annotation, viewport: PageViewport): Rect {
  return rectAround(viewport, [
    [x1, y1],
    [x2, y2],
  ]);
}

export async function linksAmong(
  annotations: Annotation[],
  viewport: PageViewport,
  targetOf: (link: Action) => Promise<Target | undefined>,
): Promise<Link[]> {
  const links = await Promise.all(
    annotations
      .filter(({ subtype }) => subtype === 'Link')
      .map(async (link) => ({ rect: rectOf(link, viewport), target: await targetOf(link) })),
  );
  return links.flatMap(({ rect, target }) => (target && touchesPage(rect) ? { rect, target } : []));
}

/** Adds what was typed onto the page or into its form. Its place is known only as a box. */
export function withTypedText(
  page: PageText,
  annotations: Annotation[],
  viewport: PageViewport,
): PageText {
  let { text } = page;
  const runs = [...page.runs];
  for (const annotation of annotations) {
    const { textContent, fieldType, fieldValue, password } = annotation;
    const value = fieldType === 'Tx' && typeof fieldValue === 'string' ? fieldValue : '';
    const typed = (textContent?.join('\n') ?? value).trim();
    if (password || typed === '') continue;
    const start = text.length + 1;
    text += `\n${typed}`;
    runs.push({ start, end: text.length, rect: rectOf(annotation, viewport), isMonospaced: false });
  }
  return { text, runs };
}

/** A reply joins the comment that it answers. */
export function commentsAmong(annotations: Annotation[], viewport: PageViewport): Comment[] {
  const threads = new Map<string, Comment>();
  for (const annotation of annotations) {
    const { id, subtype, contentsObj, titleObj, inReplyTo } = annotation;
    if (NOT_COMMENTS.includes(subtype)) continue;
    const thread = threads.get(inReplyTo ?? '') ?? {
      rect: rectOf(annotation, viewport),
      remarks: [],
    };
    threads.set(id, thread);
    const text = contentsObj?.str.replace(/\r\n?/g, '\n').trim();
    if (text) thread.remarks.push({ author: titleObj?.str ?? '', text });
  }
  return [...new Set(threads.values())].filter(({ remarks }) => remarks.length > 0);
}
