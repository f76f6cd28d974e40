import type { Rect } from '@paperless/shared';
import type { PageViewport } from 'pdfjs-dist';
import type { Comment, Link, Target } from '../content';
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
