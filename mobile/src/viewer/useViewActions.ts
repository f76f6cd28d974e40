import {
  atTop,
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
  type Point,
} from '@paperless/shared';
import { useLayoutEffect, useMemo, useRef } from 'react';
import type { PaneView, ViewChange, ViewerDocument } from './types';
import type { PageLayout } from './usePageLayout';

export interface ViewActions {
  goTo: (page: number) => void;
  turn: (pages: number) => void;
  zoomIn: () => void;
  zoomOut: () => void;
  fit: () => void;
  /** Zooms in on a point of the pane, or out again. */
  toggleZoom: (at: Point) => void;
  /** Moves the view by a step in this direction. */
  nudge: (direction: Point) => void;
  move: (camera: Camera) => void;
  rotate: () => void;
  /** Makes the other actions start from a camera that a gesture has moved ahead of the view. */
  track: (camera: Camera | undefined) => void;
}

interface Current extends PageLayout {
  document: ViewerDocument;
  view: PaneView;
  onChange: (change: ViewChange) => void;
}

const DOUBLE_TAP_ZOOM = 2;
/** As a share of the pane. */
const NUDGE = 0.4;

function actionsOn(rendered: () => Current): ViewActions {
  let held: Camera | undefined;
  const current = (): Current => {
    const last = rendered();
    return held ? { ...last, camera: held, view: { ...last.view, ...held } } : last;
  };
  const move = ({ zoom, offsetX, offsetY }: Camera, more?: ViewChange): void =>
    current().onChange({
      zoom: rounded(zoom),
      offsetX: rounded(offsetX),
      offsetY: rounded(offsetY),
      paneAspect: current().ownAspect,
      ...more,
    });
  // Buttons go on from the zoom that the bar shows, which on a follower is the presenter's.
  const at = (zoom: number): Camera => ({ ...current().camera, zoom });
  const zoomTo = (zoom: number): void => move(confined(current().layout, at(zoom)));
  const goTo = (wanted: number): void => {
    const { document, view, layout, page, pageCount } = current();
    const next = clamp(wanted, 1, pageCount);
    if (next === page) return;
    const shape = sizeOfPage(document.pageSizes, next);
    const nextLayout = shape ? layOut(shape, layout.pane, layout.rotation) : layout;
    move(atTop(nextLayout, at(view.zoom)), { page: next });
  };
  return {
    move,
    goTo,
    track: (camera) => void (held = camera),
    turn: (pages) => goTo(current().page + pages),
    zoomIn: () => zoomTo(nextZoom(current().view.zoom)),
    zoomOut: () => zoomTo(previousZoom(current().view.zoom)),
    fit: () => zoomTo(LIMITS.minZoom),
    toggleZoom(point) {
      const { view, layout, camera } = current();
      if (view.zoom > LIMITS.minZoom) zoomTo(LIMITS.minZoom);
      else move(dragged(layout, camera, point, point, DOUBLE_TAP_ZOOM / camera.zoom));
    },
    nudge([across, down]) {
      const { view, layout, camera } = current();
      if (view.zoom === LIMITS.minZoom) return;
      const { width, height } = layout.pane;
      move(scrolled(layout, camera, [across * width * NUDGE, down * height * NUDGE]));
    },
    rotate() {
      const { view, layout } = current();
      const rotation = nextRotation(view.rotation);
      const turned = layOut([layout.sheet.width, layout.sheet.height], layout.pane, rotation);
      move(confined(turned, at(view.zoom)), { rotation });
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
