import { Observable } from '../device/Observable';
import type { PageContent, Structure } from '../device/pdf/content';
import { SystemTooOld, type PdfFile } from '../device/pdf/pdfEngine.types';
import type { Span } from './folding';
import { SearchableText } from './search';

/** The page in view comes soon, and then enough at a time to keep the extractor busy. */
const PAGES_PER_BATCH = { first: 4, later: 40 };

export type ReadingFailure = 'unreadable' | 'systemTooOld';

/**
 * All that the app knows of one PDF, the same on every platform. Its pictures do not depend on
 * the rest, which is read once, in the background, and kept in memory alone.
 */
export class PdfDocument extends Observable {
  readonly Picture: PdfFile['Picture'];
  structure: Structure | undefined;
  failure: ReadingFailure | undefined;
  private readonly contents = new Map<number, PageContent>();
  private readonly index = new Map<number, SearchableText>();
  private reading: Promise<void> | undefined;
  private wantedPage = 1;
  private isClosed = false;

  constructor(private readonly file: PdfFile) {
    super();
    this.Picture = file.Picture;
  }

  get pagesRead(): number {
    return this.contents.size;
  }

  get isRead(): boolean {
    return this.contents.size === this.structure?.pageCount;
  }

  get pagesWithoutText(): number {
    return [...this.contents.values()].filter(({ runs }) => runs.length === 0).length;
  }

  /** A page's text, links and comments, once they are read. */
  contentOf(page: number): PageContent | undefined {
    return this.contents.get(page);
  }

  /** The pages with hits among those read so far, in their order. */
  countHits(pattern: RegExp): { page: number; count: number }[] {
    return [...this.index]
      .map(([page, text]) => ({ page, count: text.count(pattern) }))
      .filter(({ count }) => count > 0)
      .sort((one, other) => one.page - other.page);
  }

  findHits(page: number, pattern: RegExp): Span[] {
    return this.index.get(page)?.find(pattern) ?? [];
  }

  /** Reads the whole file, going on at `page`. Resolves when it is read or has failed. */
  read(page = this.wantedPage): Promise<void> {
    this.wantedPage = page;
    return (this.reading ??= this.readAll());
  }

  readAgain(): Promise<void> {
    if (this.failure) this.reading = this.failure = undefined;
    this.changed();
    return this.read();
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.structure = undefined;
    this.contents.clear();
    this.index.clear();
    this.changed();
    return this.file.close();
  }

  private async readAll(): Promise<void> {
    if (this.isClosed) return;
    try {
      const structure = await this.file.structure();
      if (this.isClosed) return;
      this.structure = structure;
      while (!this.isRead) {
        this.changed();
        const pages = this.nextPages(structure.pageCount);
        const contents = await this.file.pages(pages);
        if (this.isClosed) return;
        pages.forEach((page, index) => this.keep(page, contents[index] as PageContent));
      }
    } catch (error) {
      // A file of the same name may have been opened since.
      if (this.isClosed) return;
      this.failure = error instanceof SystemTooOld ? 'systemTooOld' : 'unreadable';
    }
    this.file.stopExtracting();
    this.changed();
  }

  private keep(page: number, content: PageContent): void {
    this.contents.set(page, content);
    this.index.set(page, new SearchableText(content.text));
  }

  private nextPages(pageCount: number): number[] {
    const size = PAGES_PER_BATCH[this.contents.size === 0 ? 'first' : 'later'];
    const pages: number[] = [];
    for (let step = 0; step < pageCount && pages.length < size; step += 1) {
      const page = ((this.wantedPage - 1 + step) % pageCount) + 1;
      if (!this.contents.has(page)) pages.push(page);
    }
    return pages;
  }
}
