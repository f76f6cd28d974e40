import {
  atEdge,
  clamp,
  confined,
  dragged,
  layOut,
  LIMITS,
  nextRotation,
  nextZoom,
  previousZoom,
  rounded,
  scrolled,
  sizeOfPage,
  type Camera,
  type Layout,
  type PageSize,
  type Point,
  type Rotation,
} from '@paperless/shared';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { exceeds, fittingWidth, followingCamera, widthsAt, zoomFor } from './fitWidth';
import { isSameCamera } from './touches';
import type { ViewChange, ViewerProps } from './types';
import type { PageLayout } from './usePageLayout';

export interface ViewActions {
  goTo: (page: number) => void;
  turn: (pages: number) => void;
  /** Turns to where the text goes on: the next page's top, or the foot of the one before. */
  readOn: (direction: number) => void;
  /** Moves down by this share of the pane, or up, and past the page's edge to the next. */
  scroll: (share: number) => void;
  zoomIn: () => void;
  zoomOut: () => void;
  fit: () => void;
  toggleFitWidth: () => void;
  /** Zooms in on a point of the pane, or out again. */
  toggleZoom: (at: Point) => void;
  /** Moves the view by a step in this direction. */
  nudge: (direction: Point) => void;
  move: (camera: Camera) => void;
  rotate: () => void;
  /** Makes the other actions start from a camera that a gesture has moved ahead of the view. */
  track: (camera: Camera | undefined) => void;
}

type Current = PageLayout &
  Pick<ViewerProps, 'document' | 'view' | 'control' | 'onChange' | 'onJump' | 'onPageWidths'>;

const DOUBLE_TAP_ZOOM = 2;
/** As a share of the pane. */
export const NUDGE = 0.4;

export function viewOf({ zoom, offsetX, offsetY }: Camera, paneAspect: number): ViewChange {
  return { zoom: rounded(zoom), offsetX: rounded(offsetX), offsetY: rounded(offsetY), paneAspect };
}

/** A follower who enlarges the text keeps that size. Anyone who zooms out has no need of it. */
function learnTextSize(current: Current, widths: number, zoom: number): void {
  const { layout, view, control, onPageWidths } = current;
  const usual = zoomFor(layout, widths);
  const isOwnSize =
    control === 'synced' && !exceeds(followingCamera(layout, view, widths).zoom, usual);
  if (exceeds(usual, zoom) || (isOwnSize && exceeds(zoom, usual))) {
    onPageWidths(Math.max(1, rounded(widthsAt(layout, zoom))));
  }
}

function actionsOn(rendered: () => Current): ViewActions {
  let held: Camera | undefined;
  const current = (): Current =>
    held ? { ...rendered(), camera: held, zoom: held.zoom } : rendered();
  const change = (camera: Camera, more?: ViewChange): void =>
    current().onChange({ ...viewOf(camera, current().ownAspect), ...more });
  const move = (camera: Camera): void => {
    const { pageWidths, control, wander } = current();
    if (pageWidths === null) return change(camera);
    learnTextSize(current(), pageWidths, camera.zoom);
    if (control === 'synced') wander(camera);
    else change(camera);
  };
  // Buttons go on from the zoom that the bar shows.
  const at = (zoom: number): Camera => ({ ...current().camera, zoom });
  const zoomTo = (zoom: number): void => move(confined(current().layout, at(zoom)));
  const leastZoom = (): number => current().layout.leastZoom ?? LIMITS.minZoom;

  /** Another page, or this one turned, and the zoom that keeps its text the same size. */
  const reshaped = (shape: PageSize | undefined, rotation: Rotation): [Layout, Camera] => {
    const { layout, zoom, pageWidths } = current();
    const next = layOut(shape ?? [layout.sheet.width, layout.sheet.height], layout.pane, rotation);
    if (pageWidths === null) return [next, at(zoom)];
    return [fittingWidth(next), at(zoomFor(next, widthsAt(layout, zoom)))];
  };
  const goTo = (wanted: number, edge = -1): void => {
    const { document, layout, page, pageCount } = current();
    const next = clamp(wanted, 1, pageCount);
    if (next === page) return;
    const [nextLayout, camera] = reshaped(sizeOfPage(document.pageSizes, next), layout.rotation);
    change(atEdge(nextLayout, camera, [0, edge]), { page: next });
  };
  const readOn = (direction: number): void => goTo(current().page + direction, -direction);
  const fit = (): void => {
    const { pageWidths, onPageWidths, control, layout } = current();
    if (pageWidths !== null) onPageWidths(null);
    if (pageWidths !== null && control === 'synced') return;
    change(confined({ ...layout, leastZoom: undefined }, at(LIMITS.minZoom)));
  };

  return {
    move,
    fit,
    readOn,
    goTo(page) {
      if (page !== current().page) current().onJump?.();
      goTo(page);
    },
    track: (camera) => void (held = camera),
    turn: (pages) => goTo(current().page + pages),
    scroll(share) {
      const { layout, camera } = current();
      const moved = scrolled(layout, camera, [0, share * layout.pane.height]);
      if (isSameCamera(moved, confined(layout, camera))) readOn(Math.sign(share));
      else move(moved);
    },
    zoomIn: () => zoomTo(nextZoom(current().zoom)),
    zoomOut: () =>
      exceeds(current().zoom, leastZoom()) ? zoomTo(previousZoom(current().zoom)) : fit(),
    toggleFitWidth() {
      const { pageWidths, onPageWidths, control, layout, zoom } = current();
      if (pageWidths !== null) return fit();
      onPageWidths(1);
      // A view that is narrower than the pane is widened by the layout alone.
      const widthZoom = zoomFor(layout, 1);
      if (control !== 'synced' && zoom > widthZoom) change(confined(layout, at(widthZoom)));
    },
    toggleZoom(point) {
      const { zoom, layout, camera } = current();
      if (exceeds(zoom, leastZoom())) zoomTo(leastZoom());
      else move(dragged(layout, camera, point, point, (DOUBLE_TAP_ZOOM * zoom) / camera.zoom));
    },
    nudge([across, down]) {
      const { zoom, layout, camera } = current();
      if (zoom === LIMITS.minZoom) return;
      const { width, height } = layout.pane;
      move(scrolled(layout, camera, [across * width * NUDGE, down * height * NUDGE]));
    },
    rotate() {
      const rotation = nextRotation(current().view.rotation);
      change(confined(...reshaped(undefined, rotation)), { rotation });
    },
  };
}

/** The actions keep their identity, so that a page turn does not render the buttons again. */
export function useViewActions(current: Current): ViewActions {
  const latest = useRef(current);
  useLayoutEffect(() => {
    latest.current = current;
  });
  return useMemo(() => actionsOn(() => latest.current), []);
}
