import type { PageSize, Rect, Size } from '@paperless/shared';
import type { Ref } from 'react';

/** A PdfPage fills its parent, which has the page's shape, and takes no touches. */
export interface PdfPageHandle {
  /** Unpacks a page that was painted ahead, so that a turn to it shows no blank sheet between. */
  bringOut: (page: number) => Promise<void>;
  /** Shows another page of the same shape at once, ahead of the props. Only browsers can. */
  turnTo: (page: number) => void;
}

export interface PdfPageProps {
  handle?: Ref<PdfPageHandle>;
  uri: string;
  page: number;
  /** Given, other pages are painted ahead. */
  pageCount?: number;
  pageSizes?: PageSize[];
  /** The room in which each page is fitted. */
  box: Size;
  /** Given, whole pages are painted to fit this larger room, as they are read at that size. */
  readingBox?: Size;
  /** The parent's size. */
  sheet: Size;
  /** What is in view, and how far the parent is magnified. */
  focus?: { zoom: number; region: Rect };
  onShape: (size: PageSize) => void;
  /** Whether the page is still without a picture. */
  onWaiting?: (isWaiting: boolean) => void;
  /** `engineMissing`: a browser could not fetch the code that draws PDFs. */
  onError?: (cause?: 'engineMissing') => void;
}
