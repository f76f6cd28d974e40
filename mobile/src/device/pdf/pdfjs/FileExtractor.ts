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

  async structure(): Promise<Structure> {
    return (await this.shared()).structure();
  }

  async pages(pages: number[]): Promise<PageContent[]> {
    if (!this.own && pages.length > FEW_PAGES) {
      this.own = new Runtime();
      this.own.admit(this.uri);
      this.resumeStock = this.studio.pauseStock();
    }
    return (await (this.own ? this.extractorIn(this.own) : this.shared())).pages(pages);
  }

  stop(): void {
    const { own } = this;
    this.resumeStock?.();
    this.own = this.resumeStock = undefined;
    own?.restart();
    void own?.close(this.uri);
  }

  /** Waits for any picture that is wanted now. */
  private async shared(): Promise<Extractor> {
    await this.studio.whenNoneIsUrgent();
    return this.extractorIn(this.studio.front.runtime);
  }

  private async extractorIn(runtime: Runtime): Promise<Extractor> {
    const { createExtractor } = await import('../extractor');
    return createExtractor(await runtime.open(this.uri));
  }
}
