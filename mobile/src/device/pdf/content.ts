// What is read from a PDF. It is plain JSON, since on a tablet it crosses from a web view.
// Places are fractions of the page as the PDF displays it, like those of strokes.
import type { Point, Rect } from '@paperless/shared';

/** Where a link or bookmark leads. One that would run a script or open a file has no target. */
export type Target =
  | { kind: 'page'; page: number; point?: Point }
  | { kind: 'web'; url: string }
  | { kind: 'missing' };

export interface Bookmark {
  title: string;
  depth: number;
  target?: Target;
}

export interface Structure {
  pageCount: number;
  /** The page numbers as printed, if the file states others than 1, 2, 3. */
  labels?: string[];
  outline: Bookmark[];
}

/** The characters of a page's text from `start` to before `end`. */
export interface Run {
  start: number;
  end: number;
  rect: Rect;
  /** Absent where it is not known how the characters fill the rectangle. */
  flow?: 'right' | 'down' | 'left' | 'up';
  isMonospaced: boolean;
}

export interface Link {
  rect: Rect;
  target: Target;
}

export interface Comment {
  rect: Rect;
  /** The comment, and then its replies. */
  remarks: { author: string; text: string }[];
}

export interface PageText {
  text: string;
  runs: Run[];
}

export interface PageContent extends PageText {
  links: Link[];
  comments: Comment[];
}

export interface Extractor {
  structure(): Promise<Structure>;
  pages(pages: number[]): Promise<PageContent[]>;
}
