import {
  cameraFor,
  clamp,
  layOut,
  rounded,
  sizeOfPage,
  type Camera,
  type Layout,
  type PageSize,
  type Size,
} from '@paperless/shared';
import { useMemo, useState } from 'react';
import type { PaneView, ViewerDocument } from './types';

/** Until a PDF's own shape is known, and for a video whose material states none. */
const USUAL_SHAPES: Record<ViewerDocument['kind'], PageSize> = {
  pdf: [595, 842],
  mp4: [16, 9],
  whiteboard: [4, 3],
};

/** A page's shape, and where to report the painter's, which counts if the document gives none. */
export function usePageShape(
  { kind, pageSizes }: ViewerDocument,
  page: number,
): [PageSize, (size: PageSize) => void] {
  const [painted, setPainted] = useState<PageSize>();
  const stated = sizeOfPage(pageSizes, page) ?? (kind === 'pdf' ? painted : undefined);
  const learn = (size: PageSize): void => {
    if (!pageSizes && String(size) !== String(painted)) setPainted(size);
  };
  return [stated ?? USUAL_SHAPES[kind], learn];
}

export interface PageLayout {
  page: number;
  pageCount: number;
  layout: Layout;
  /** The view as this pane shows it. */
  camera: Camera;
  ownAspect: number;
  onShape: (size: PageSize) => void;
}

export function usePageLayout(
  document: ViewerDocument,
  view: PaneView,
  pane: Size,
  follows: boolean,
): PageLayout {
  const { zoom, offsetX, offsetY, rotation } = view;
  const pageCount = document.pageCount ?? 1;
  const page = clamp(view.page, 1, pageCount);
  const [[width, height], onShape] = usePageShape(document, page);
  const paneAspect = follows ? view.paneAspect : undefined;

  const layout = useMemo(
    () => layOut([width, height], pane, rotation),
    [width, height, pane, rotation],
  );
  const camera = useMemo(
    () => cameraFor(layout, { zoom, offsetX, offsetY }, paneAspect),
    [layout, zoom, offsetX, offsetY, paneAspect],
  );
  return { page, pageCount, layout, camera, onShape, ownAspect: rounded(pane.width / pane.height) };
}
