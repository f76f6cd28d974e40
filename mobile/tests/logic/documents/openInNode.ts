import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import '../../../../testkit/pdfJsOnNode.mjs';
import { repositoryRoot } from '../../../../testkit/repository';
import { Documents } from '../../../src/documents/Documents';
import { createAnswerer } from '../../../src/device/pdf/webview/answerer';

const CMAPS = join(repositoryRoot, 'node_modules/pdfjs-dist/cmaps');

/** Documents over the extractor as a tablet's web view runs it, for files by their name. */
export function documentsOf(files: Record<string, Buffer>) {
  const open = (uri) => {
    let answer;
    const ask = createAnswerer({
      readFile: async (offset) => files[uri].subarray(offset, offset + 300_000).toString('base64'),
      readCMap: async (filename) => readFileSync(join(CMAPS, filename), 'base64'),
      onAnswer: async (_id, given) => void (answer = JSON.parse(JSON.stringify(given))),
    });
    const answerTo = async (question) => {
      await ask({ id: 0, question });
      if (answer === null) throw new Error('Unreadable');
      return answer;
    };
    return {
      structure: () => answerTo({ type: 'structure' }),
      pages: (pages) => answerTo({ type: 'pages', pages }),
      stopExtracting() {},
      async close() {},
    };
  };
  const documents = new Documents({ open, async stop() {} });
  for (const uri of Object.keys(files)) documents.prepare(uri, {});
  return documents;
}

export async function readInNode(content: Buffer) {
  const pdf = documentsOf({ file: content }).get('file');
  await pdf.read();
  return pdf;
}
