import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import type { PdfPageProps } from '../pdfPageProps';
import { PageDisplay } from './display';
import type { Pictures } from './Pictures';

const FILL = { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' } as const;

/** The canvases are swapped outside React, so a finished picture costs no render. */
export function Canvases(props: PdfPageProps & { pictures: Pictures }): ReactElement {
  const { pictures, uri, page, pageCount, box, focus } = props;
  const holder = useRef<HTMLDivElement>(null);
  const display = useRef<PageDisplay>(undefined);
  const onShape = useEffectEvent(props.onShape);
  const onError = useEffectEvent(() => props.onError?.());

  useLayoutEffect(() => {
    if (!holder.current) return;
    const opened = new PageDisplay(holder.current, pictures, uri, {
      onShape: (size) => onShape(size),
      onError: () => onError(),
    });
    display.current = opened;
    return () => opened.close();
  }, [pictures, uri]);
  useLayoutEffect(
    () => display.current?.show({ page, pageCount, box, focus }),
    [uri, page, pageCount, box, focus],
  );
  useImperativeHandle(props.handle, () => ({ turnTo: (to) => display.current?.turnTo(to) }), []);

  return <div ref={holder} style={FILL} />;
}
