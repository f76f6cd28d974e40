// The wire spreads the two panes over a view state unevenly. Here they are one kind of thing.
import { openingView, type PaneView, type ViewState } from '@paperless/shared';

export type Side = 'left' | 'right';

export interface PaneState extends PaneView {
  materialId: string;
  page: number;
}

export type PaneChange = Partial<PaneState>;

function viewPart(pane: PaneView): PaneView {
  const { zoom, offsetX, offsetY, rotation, videoPosMs, videoPlaying, paneAspect } = pane;
  return { zoom, offsetX, offsetY, rotation, videoPosMs, videoPlaying, paneAspect };
}

export function openingPane(materialId: string): PaneState {
  return { ...viewPart(openingView(materialId)), materialId, page: 1 };
}

export function sidesOf({ split }: ViewState): Side[] {
  return split ? ['left', 'right'] : ['left'];
}

export function paneOf(view: ViewState, side: Side): PaneState {
  if (side === 'left') return { ...viewPart(view), materialId: view.materialId, page: view.page };
  const opening = openingPane(view.rightMaterialId ?? view.materialId);
  return { ...opening, ...view.right, page: view.rightPage ?? 1 };
}

export function withPane(view: ViewState, side: Side, pane: PaneState): ViewState {
  const { materialId, page } = pane;
  return side === 'left'
    ? { ...view, ...viewPart(pane), materialId, page }
    : { ...view, right: viewPart(pane), rightMaterialId: materialId, rightPage: page };
}

/** Changes each pane whose video is playing. */
export function withVideos(view: ViewState, change: (pane: PaneState) => PaneChange): ViewState {
  return (['left', 'right'] as const).reduce((changed, side) => {
    const pane = paneOf(view, side);
    return pane.videoPlaying ? withPane(changed, side, { ...pane, ...change(pane) }) : changed;
  }, view);
}
