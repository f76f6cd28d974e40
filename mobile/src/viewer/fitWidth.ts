// Where a pane looks under Fit width. The layout's `leastZoom` is the zoom at which the page is as
// wide as the pane.
import {
  atEdge,
  cameraFor,
  clamp,
  confined,
  layOut,
  LIMITS,
  turnedSize,
  visibleRegion,
  type Camera,
  type Layout,
  type PaneView,
  type Rect,
} from '@paperless/shared';

type View = Camera & Pick<PaneView, 'paneAspect'>;

/** Zooms and shares of a page that differ by less are the same. */
const TOLERANCE = 0.005;
const MIDDLE = { offsetX: 0.5, offsetY: 0.5 };

function widthZoom({ pane, sheet, rotation }: Layout): number {
  const zoom = pane.width / turnedSize(sheet, rotation).width;
  return clamp(zoom, LIMITS.minZoom, LIMITS.maxZoom);
}

export function fittingWidth(layout: Layout): Layout {
  return { ...layout, leastZoom: widthZoom(layout) };
}

/** How many panes wide the page is at this zoom. */
export function widthsAt(layout: Layout, zoom: number): number {
  return zoom / widthZoom(layout);
}

export function zoomFor(layout: Layout, widths: number): number {
  return Math.min(LIMITS.maxZoom, widths * widthZoom(layout));
}

export function exceeds(zoom: number, other: number): boolean {
  return zoom > other + TOLERANCE;
}

/** A view of the whole page has no use for its centre, so any but the middle names a place. */
function opened(layout: Layout, zoom: number, { offsetX, offsetY }: Camera): Camera {
  const camera = confined(layout, { zoom, offsetX, offsetY });
  const namesPlace = offsetX !== MIDDLE.offsetX || offsetY !== MIDDLE.offsetY;
  return namesPlace ? camera : atEdge(layout, camera, [-1, -1]);
}

/** A device's own view, as many panes wide as in the pane for which it was made. */
export function ownCamera(layout: Layout, view: View, widths: number): Camera {
  if (view.zoom === LIMITS.minZoom) return opened(layout, zoomFor(layout, widths), view);
  const { pane, sheet, rotation } = layout;
  const madeFor = { width: view.paneAspect ?? pane.width / pane.height, height: 1 };
  const had = widthsAt(layOut([sheet.width, sheet.height], madeFor, rotation), view.zoom);
  return confined(layout, { ...view, zoom: zoomFor(layout, Math.max(had, widths)) });
}

/**
 * The presenter's region, if that is enlarged enough. Otherwise a part of it: at the page's top
 * while they are at its top, at its foot while they are at its foot.
 */
export function followingCamera(layout: Layout, view: View, widths: number): Camera {
  const zoom = zoomFor(layout, widths);
  if (view.zoom === LIMITS.minZoom) return opened(layout, zoom, view);
  const theirs = cameraFor({ ...layout, leastZoom: undefined }, view, view.paneAspect);
  if (!exceeds(zoom, theirs.zoom)) return theirs;

  const start = opened(layout, zoom, { zoom, ...MIDDLE });
  const [region, own] = [visibleRegion(layout, theirs), visibleRegion(layout, start)];
  const along = (from: number, span: number, ownSpan: number): number | undefined =>
    exceeds(1, span) ? ownSpan / 2 + (from / (1 - span)) * (1 - ownSpan) : undefined;
  return {
    zoom,
    offsetX: along(region.x, region.w, own.w) ?? start.offsetX,
    offsetY: along(region.y, region.h, own.h) ?? start.offsetY,
  };
}

export function contains(outer: Rect, inner: Rect): boolean {
  return ![
    [outer.x, inner.x],
    [outer.y, inner.y],
    [inner.x + inner.w, outer.x + outer.w],
    [inner.y + inner.h, outer.y + outer.h],
  ].some(([low = 0, high = 0]) => exceeds(low, high));
}

/** Centres a rectangle, unless it is in view or takes in all that is. */
export function revealing(layout: Layout, camera: Camera, rect: Rect): Camera {
  const region = visibleRegion(layout, camera);
  if (contains(region, rect) || contains(rect, region)) return camera;
  const centre = { offsetX: rect.x + rect.w / 2, offsetY: rect.y + rect.h / 2 };
  return confined(layout, { zoom: camera.zoom, ...centre });
}
