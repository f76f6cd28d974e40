import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import type { PdfPageProps } from '../pdfPageProps';
import { PageDisplay } from './display';
import type { Studio } from './Studio';

const FILL = { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' } as const;

/** The canvases are swapped outside React, so a finished picture costs no render. */
export function Canvases(props: PdfPageProps & { studio: Studio }): ReactElement {
  const { studio, uri, page, pageCount, box, readingBox, sheet, focus } = props;
  const holder = useRef<HTMLDivElement>(null);
  const display = useRef<PageDisplay>(undefined);
  const onShape = useEffectEvent(props.onShape);
  const onWaiting = useEffectEvent((isWaiting: boolean) => props.onWaiting?.(isWaiting));
  const onError = useEffectEvent((cause?: 'engineMissing') => props.onError?.(cause));

  useLayoutEffect(() => {
    if (!holder.current) return;
    const opened = new PageDisplay(holder.current, studio, uri, {
      onShape: (size) => onShape(size),
      onWaiting: (isWaiting) => onWaiting(isWaiting),
      onError: (cause) => onError(cause),
    });
    display.current = opened;
    return () => opened.close();
  }, [studio, uri]);
  useLayoutEffect(
    () => display.current?.show({ page, pageCount, box, readingBox, sheet, focus }),
    [uri, page, pageCount, box, readingBox, sheet, focus],
  );
  useImperativeHandle(
    props.handle,
    () => ({
      bringOut: async (to) => display.current?.bringOut(to),
      turnTo: (to) => display.current?.turnTo(to),
    }),
    [],
  );

  return <div ref={holder} style={FILL} />;
}
