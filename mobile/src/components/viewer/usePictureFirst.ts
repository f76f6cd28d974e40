import { LIMITS, sizeOfPage } from '@paperless/shared';
import { useDeferredValue, useLayoutEffect, useRef, type Ref } from 'react';
import type { PdfPageHandle } from '../../platform/pdfPageProps';
import type { ViewerProps } from './types';

/** Whether a follower's new picture fits exactly where the old one is, with no marks left on it. */
function isPlainTurn(from: ViewerProps, to: ViewerProps): boolean {
  const { pageSizes } = to.document;
  return (
    to.control === 'synced' &&
    to.view.page !== from.view.page &&
    to.document.uri === from.document.uri &&
    to.view.rotation === from.view.rotation &&
    [from, to].every(({ view }) => view.zoom === LIMITS.minZoom) &&
    String(sizeOfPage(pageSizes, to.view.page)) === String(sizeOfPage(pageSizes, from.view.page)) &&
    !from.strokes?.length &&
    !from.highlight
  );
}

/**
 * On a plain page turn the picture changes at once, and the rest of the viewer, which takes
 * longer than a frame to render, follows in the background. Returns the props to render now.
 */
export function usePictureFirst(props: ViewerProps): [ViewerProps, Ref<PdfPageHandle>] {
  const handle = useRef<PdfPageHandle>(null);
  const before = useDeferredValue(props);
  const { page } = props.view;
  useLayoutEffect(() => handle.current?.turnTo(page), [page]);
  return [isPlainTurn(before, props) ? before : props, handle];
}
