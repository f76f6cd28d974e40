import type { MaterialKind, PageSize, Rect, Stroke, ViewState } from '@paperless/shared';
import type { ReactNode, Ref } from 'react';
import type { PdfPageHandle } from '../platform/pdf/pdfPageProps';

export interface ViewerDocument {
  id: string;
  name: string;
  kind: MaterialKind | 'whiteboard';
  /** Absent for the whiteboard, and while a file is being fetched. */
  uri?: string;
  pageCount: number | null;
  pageSizes?: PageSize[];
}

export type PaneView = Pick<
  ViewState,
  | 'page'
  | 'zoom'
  | 'offsetX'
  | 'offsetY'
  | 'rotation'
  | 'paneAspect'
  | 'videoPosMs'
  | 'videoPlaying'
>;

export type ViewChange = Partial<PaneView>;

/** What one finger does. Two always zoom and move. */
export type Tool = { kind: 'move' } | { kind: 'pen'; color: string } | { kind: 'highlight' };

export interface PagePlace {
  materialId: string;
  page: number;
}

export type DrawnStroke = PagePlace & Pick<Stroke, 'color' | 'width' | 'points'>;
export type DrawnHighlight = PagePlace & { rect: Rect };

export interface MarkProps {
  strokes?: readonly Stroke[];
  highlight?: Rect;
  tool?: Tool;
  onStroke?: (stroke: DrawnStroke) => void;
  onHighlight?: (highlight: DrawnHighlight) => void;
}

export interface ViewerProps extends MarkProps {
  document: ViewerDocument;
  view: PaneView;
  /** The `performance.now()` at which `view.videoPosMs` held. By default, when it was passed. */
  videoAt?: number;
  /** Whose view this is. Only the presenter's video starts with its sound on. */
  control: 'presenter' | 'synced' | 'free';
  side?: 'left' | 'right';
  /** The user changed the view. */
  onChange: (change: ViewChange) => void;
  /** The view changed by itself: a video went on or ended, or the pane changed shape. */
  onReport: (change: ViewChange) => void;
  /** Turns the picture ahead of `view`. */
  pageHandle?: Ref<PdfPageHandle>;
  barExtras?: ReactNode;
}
