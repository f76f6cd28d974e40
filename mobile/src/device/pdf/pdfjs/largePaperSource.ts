import { CHUNK_BYTES } from '@paperless/shared';
import type * as PdfJs from 'pdfjs-dist';
import type { DocumentInitParameters } from 'pdfjs-dist/types/src/display/api';
import type { LargePaper } from '../../storage/browserPapers';

/** Lets pdf.js read only the chunks that the wanted pages lie in. */
export function largePaperSource(pdfjs: typeof PdfJs, paper: LargePaper): DocumentInitParameters {
  class Chunks extends pdfjs.PDFDataRangeTransport {
    override requestDataRange(begin: number, end: number): void {
      // A paper that cannot be read is closed and fetched again.
      this.deliver(begin, end).catch(() => undefined);
    }

    private async deliver(begin: number, end: number): Promise<void> {
      const content = new Uint8Array(end - begin);
      for (let offset = begin; offset < end; offset += CHUNK_BYTES) {
        content.set(await paper.read(offset / CHUNK_BYTES), offset - begin);
      }
      this.onDataRange(begin, content);
    }
  }
  return {
    range: new Chunks(paper.bytes, null),
    rangeChunkSize: CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
  };
}
