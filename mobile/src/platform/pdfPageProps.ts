import type { PageSize, Rect, Size } from '@paperless/shared';

/** A PdfPage fills its parent, which has the page's shape, and takes no touches. */
export interface PdfPageProps {
  uri: string;
  page: number;
  /** Given, other pages are painted ahead. */
  pageCount?: number;
  pageSizes?: PageSize[];
  /** The room in which each page is fitted. */
  box: Size;
  /** The parent's size. */
  sheet: Size;
  /** What is in view while the parent is magnified. */
  focus?: { zoom: number; region: Rect };
  onShape: (size: PageSize) => void;
  onError?: () => void;
}
