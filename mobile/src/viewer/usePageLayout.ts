import {
  cameraFor,
  clamp,
  confined,
  layOut,
  rounded,
  sizeOfPage,
  type Camera,
  type Layout,
  type PageSize,
  type Size,
} from '@paperless/shared';
import { useMemo, useState } from 'react';
import { fittingWidth, followingCamera, ownCamera, widthsAt, zoomFor } from './fitWidth';
import type { ViewerDocument, ViewerProps } from './types';

/** Until a PDF's own shape is known, and for a video whose material states none. */
const USUAL_SHAPES: Record<ViewerDocument['kind'], PageSize> = {
  pdf: [595, 842],
  mp4: [16, 9],
  whiteboard: [4, 3],
};

export function shapeOfPage(
  { kind, pageSizes }: Pick<ViewerDocument, 'kind' | 'pageSizes'>,
  page: number,
): PageSize {
  return sizeOfPage(pageSizes, page) ?? USUAL_SHAPES[kind];
}

/** A page's shape, and where to report the painter's, which counts if the document gives none. */
export function usePageShape(
  document: ViewerDocument,
  page: number,
): [PageSize, (size: PageSize) => void] {
  const [painted, setPainted] = useState<PageSize>();
  const asksPainter = document.kind === 'pdf' && !document.pageSizes;
  const learn = (size: PageSize): void => {
    if (asksPainter && String(size) !== String(painted)) setPainted(size);
  };
  return [(asksPainter && painted) || shapeOfPage(document, page), learn];
}

export interface PageLayout {
  page: number;
  pageCount: number;
  layout: Layout;
  /** The view as this pane shows it. */
  camera: Camera;
  /** What the bar says. On a follower that shows the whole view, it is the presenter's. */
  zoom: number;
  /** Null unless this pane fits the page's width. */
  pageWidths: number | null;
  ownAspect: number;
  onShape: (size: PageSize) => void;
  /** Under Fit width, looks elsewhere on the page until the view next changes. */
  wander: (camera: Camera | undefined) => void;
}

interface Wandering extends Omit<Camera, 'zoom'> {
  from: string;
  recalls: number | undefined;
  widths: number;
}

export function usePageLayout(props: ViewerProps, pane: Size): PageLayout {
  const { document, view, recalls, holdsStill } = props;
  const { zoom, offsetX, offsetY, rotation, paneAspect } = view;
  const follows = props.control === 'synced';
  const pageWidths = document.kind === 'pdf' ? props.pageWidths : null;
  const fitsWidth = pageWidths !== null;
  const pageCount = document.pageCount ?? 1;
  const page = clamp(view.page, 1, pageCount);
  const [[width, height], onShape] = usePageShape(document, page);

  const from = [document.id, page, rotation, zoom, offsetX, offsetY, fitsWidth].join();
  const [wandering, setWandering] = useState<Wandering>();
  const isRecalled = wandering?.recalls !== recalls && !holdsStill;
  if (wandering && (wandering.from !== from || isRecalled)) setWandering(undefined);

  const layout = useMemo(() => {
    const whole = layOut([width, height], pane, rotation);
    return fitsWidth ? fittingWidth(whole) : whole;
  }, [width, height, pane, rotation, fitsWidth]);
  const camera = useMemo(() => {
    const asked = { zoom, offsetX, offsetY, paneAspect };
    if (pageWidths === null) return cameraFor(layout, asked, follows ? paneAspect : undefined);
    if (wandering) {
      return confined(layout, { ...wandering, zoom: zoomFor(layout, wandering.widths) });
    }
    return (follows ? followingCamera : ownCamera)(layout, asked, pageWidths);
  }, [layout, zoom, offsetX, offsetY, paneAspect, follows, pageWidths, wandering]);

  return {
    page,
    pageCount,
    layout,
    camera,
    zoom: fitsWidth ? camera.zoom : zoom,
    pageWidths,
    ownAspect: rounded(pane.width / pane.height),
    onShape,
    wander: (to) => setWandering(to && { ...to, from, recalls, widths: widthsAt(layout, to.zoom) }),
  };
}
