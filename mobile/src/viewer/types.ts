import type {
  MaterialKind,
  PageSize,
  PaneView,
  Rect,
  Rotation,
  Size,
  Stroke,
} from '@paperless/shared';
import type { ReactNode, Ref } from 'react';
import type { PdfPageHandle } from '../device/pdf/pdfPageProps';

export interface ViewerDocument {
  id: string;
  name: string;
  kind: MaterialKind | 'whiteboard';
  /** Absent for the whiteboard, and while a file is being fetched. */
  uri?: string;
  pageCount: number | null;
  pageSizes?: PageSize[];
}

export type PageView = PaneView & { page: number };

export type ViewChange = Partial<PageView>;

/** What one finger, or a stylus, does. Two fingers always zoom and move. */
export type Tool =
  | { kind: 'move' }
  | { kind: 'pen'; color: string }
  | { kind: 'marker' }
  | { kind: 'eraser' }
  | { kind: 'highlight' };

/** What a pen, an eraser or the Highlight tool left on a page, in the page's coordinates. */
export type Mark =
  | ({ kind: 'stroke' } & Pick<Stroke, 'color' | 'width' | 'points'>)
  | { kind: 'erasure'; strokeIds: string[] }
  | { kind: 'highlight'; rect: Rect };

export interface MarkProps {
  strokes?: readonly Stroke[];
  highlight?: Rect;
  tool?: Tool;
  /** A mark goes to the `onMark` that was passed when it began. */
  onMark?: (mark: Mark) => void;
  /** From a mark's first point to its last. */
  onMarking?: (isMarking: boolean) => void;
  /** Someone is writing, so nothing may move the page. */
  holdsStill?: boolean;
  /** Only a stylus or a mouse draws, and fingers move the page. */
  hasStylus?: boolean;
  onStylus?: () => void;
}

export interface OverlaidPage {
  page: number;
  /** The page's size at zoom 1, before the user's rotation. */
  sheet: Size;
  zoom: number;
  rotation: Rotation;
}

export interface ViewerProps extends MarkProps {
  document: ViewerDocument;
  view: PageView;
  /** The `performance.now()` at which `view.videoPosMs` held. By default, when it was passed. */
  videoAt?: number;
  /** Whose view this is. Only the presenter's video starts with its sound on. */
  control: 'presenter' | 'synced' | 'free';
  /** Each rise brings back a follower who has scrolled elsewhere on the page. */
  recalls?: number;
  side?: 'left' | 'right';
  /** The user changed the view. */
  onChange: (change: ViewChange) => void;
  /** The change that follows takes the reader far from their place. */
  onJump?: () => void;
  /** The view changed by itself: a video went on or ended, or the pane changed shape. */
  onReport: (change: ViewChange) => void;
  /** Under Fit width, how many panes wide a PDF's page is at least: 1, or more for larger text. */
  pageWidths: number | null;
  onPageWidths: (widths: number | null) => void;
  /** Turns the picture ahead of `view`. */
  pageHandle?: Ref<PdfPageHandle>;
  /** Fills the page and moves with it. It takes taps unless a tool is drawing. */
  renderOverlay?: (shown: OverlaidPage) => ReactNode;
  /** Lies over the foot of the pane. */
  floating?: ReactNode;
  barExtras?: ReactNode;
  hidesBar?: boolean;
  /** The bar is at least this high, so that panes side by side are equal. */
  barHeight?: number;
  /** The height that the bar needs. */
  onBarHeight?: (height: number) => void;
}
