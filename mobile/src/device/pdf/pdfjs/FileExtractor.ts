import type { Extractor, PageContent, Structure } from '../content';
import { Runtime } from './Runtime';
import type { Studio } from './Studio';

/** This many pages are read in less time than a worker takes to start. */
const FEW_PAGES = 16;

/** Reads a few pages with the workers that paint, and a long paper with one of its own. */
export class FileExtractor implements Extractor {
  private own: Runtime | undefined;
  private resumeStock: (() => void) | undefined;

  constructor(
    private readonly studio: Studio,
    private readonly uri: string,
  ) {}

  structure(): Promise<Structure> {
    return this.extract(undefined, (extractor) => extractor.structure());
  }

  pages(pages: number[]): Promise<PageContent[]> {
    if (!this.own && pages.length > FEW_PAGES) {
      this.own = new Runtime();
      this.own.admit(this.uri);
      this.resumeStock = this.studio.pauseStock();
    }
    return this.extract(this.own, (extractor) => extractor.pages(pages));
  }

  stop(): void {
    const { own } = this;
    this.resumeStock?.();
    this.own = this.resumeStock = undefined;
    own?.restart();
    void own?.close(this.uri);
  }

  /** Without a runtime of its own, it waits for any picture that is wanted now. */
  private async extract<Result>(
    own: Runtime | undefined,
    work: (extractor: Extractor) => Promise<Result>,
  ): Promise<Result> {
    if (!own) await this.studio.whenNoneIsUrgent();
    const { createExtractor } = await import('../extractor');
    return (own ?? this.studio.front.runtime).use(this.uri, (pdf) => work(createExtractor(pdf)));
  }
}
