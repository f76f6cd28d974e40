// On a tablet a document lives and dies with the view that shows it, and nothing is kept beside it.

export interface Arrival {
  /** The file's bytes, if they are at hand and nothing else needs them. */
  content?: Uint8Array;
  /** The page that the meeting is on, if it is on this file. */
  shownPage?: number;
}

/** Starts the PDF engine, so that the first page does not wait for it. */
export function warmPdfEngine(): void {}

/** Starts opening a file that is about to be shown. */
export function preparePdf(_uri: string, _arrival: Arrival): void {}

/** Drops one document and every picture of it. */
export async function releasePdf(_uri: string): Promise<void> {}

/** Drops every document and picture, and the engine with them. */
export async function releasePdfs(): Promise<void> {}
