import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { Bookmark, Extractor, PageContent, Structure } from '../content';
import { commentsAmong, linksAmong, withTypedText, type Annotation } from './annotations';
import { targetOf, type Action } from './targets';
import { textOf } from './text';

interface OutlineNode extends Action {
  title: string;
  items: OutlineNode[];
}

function flattened(nodes: OutlineNode[], depth: number): [OutlineNode, number][] {
  return nodes.flatMap((node) => [[node, depth], ...flattened(node.items, depth + 1)]);
}

async function readOutline(pdf: PDFDocumentProxy): Promise<Bookmark[]> {
  const nodes = ((await pdf.getOutline()) ?? []) as OutlineNode[];
  return Promise.all(
    flattened(nodes, 0).map(async ([node, depth]) => ({
      title: node.title.replace(/\s+/g, ' ').trim(),
      depth,
      target: await targetOf(pdf, node),
    })),
  );
}

async function readStructure(pdf: PDFDocumentProxy): Promise<Structure> {
  const [labels, outline] = await Promise.all([pdf.getPageLabels(), readOutline(pdf)]);
  const differs = labels?.some((label, index) => label !== '' && label !== String(index + 1));
  return { pageCount: pdf.numPages, labels: labels && differs ? labels : undefined, outline };
}

async function readPage(pdf: PDFDocumentProxy, number: number): Promise<PageContent> {
  try {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: 1 });
    const [text, annotations] = await Promise.all([
      textOf(page, viewport),
      page.getAnnotations() as Promise<Annotation[]>,
    ]);
    return {
      ...withTypedText(text, annotations, viewport),
      links: await linksAmong(annotations, viewport, (link) => targetOf(pdf, link, number)),
      comments: commentsAmong(annotations, viewport),
    };
  } catch {
    // One damaged page leaves the others searchable, and counts as a page without text.
    return { text: '', runs: [], links: [], comments: [] };
  }
}

/** Reads all of a PDF but its pictures. Browsers and tablets run this same code. */
export function createExtractor(pdf: PDFDocumentProxy): Extractor {
  return {
    structure: () => readStructure(pdf),
    pages: (pages) => Promise.all(pages.map((page) => readPage(pdf, page))),
  };
}
