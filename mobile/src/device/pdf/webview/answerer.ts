import { concatBytes } from '@noble/hashes/utils.js';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
// A page that was loaded from a file may start no worker. With this, pdf.js needs none.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import type { Extractor } from '../content';
import { createExtractor } from '../extractor';
import type { Asked, Bridge } from './messages';

function decoded(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

async function wholeFile({ readFile }: Bridge): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  for (let offset = 0; ;) {
    const piece = decoded(await readFile(offset));
    if (piece.length === 0) return concatBytes(...pieces);
    pieces.push(piece);
    offset += piece.length;
  }
}

async function open(bridge: Bridge): Promise<Extractor> {
  const { promise } = getDocument({
    data: await wholeFile(bridge),
    verbosity: VerbosityLevel.ERRORS,
    useWorkerFetch: false,
    // Text needs the character tables, and neither fonts nor image decoders.
    BinaryDataFactory: class {
      async fetch({ kind, filename }: { kind: string; filename: string }): Promise<Uint8Array> {
        if (kind !== 'cMapUrl') throw new Error('Not bundled');
        return decoded(await bridge.readCMap(filename));
      }
    },
  });
  return createExtractor(await promise);
}

/** The web view's side of the bridge. */
export function createAnswerer(bridge: Bridge): (asked: Asked) => Promise<void> {
  let opening: Promise<Extractor> | undefined;
  return async ({ id, question }) => {
    const answer = (opening ??= open(bridge)).then<unknown>((extractor) =>
      question.type === 'pages' ? extractor.pages(question.pages) : extractor.structure(),
    );
    await bridge.onAnswer(id, await answer.catch(() => null));
  };
}
