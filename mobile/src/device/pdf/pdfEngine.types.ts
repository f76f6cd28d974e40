import type { ComponentType } from 'react';
import type { Extractor } from './content';
import type { PdfPageProps } from './pdfPageProps';

export interface Arrival {
  /** The file's bytes, if they are at hand and nothing else needs them. */
  content?: Uint8Array;
  /** The page that the meeting is on, if it is on this file. */
  shownPage?: number;
}

export type FirstPageStep = 'begun' | 'painted';

/** Nothing but its pictures can be had of a PDF on this system. */
export class SystemTooOld extends Error {}

export interface PdfFile extends Extractor {
  Picture: ComponentType<Omit<PdfPageProps, 'uri'>>;
  /** Frees what only the extractor needs. */
  stopExtracting(): void;
  close(): Promise<void>;
}

export interface PdfEngine {
  /** Starts the engine, so that the first page does not wait for it. */
  warm(): void;
  open(uri: string, arrival: Arrival): PdfFile;
  /** Resolves when the `shownPage` that was opened last has got this far, or has proved slow. */
  whenFirstPage(step: FirstPageStep): Promise<unknown>;
  /** Stops the engine until it is next needed. */
  stop(): Promise<void>;
  /** Whatever the engine needs mounted. It shows nothing. */
  Backstage: ComponentType;
}
