import { clamp, fitted, sizeOfPage, type PageSize } from '@paperless/shared';
import { memo, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { Magnified } from '../viewing/Magnified';
import type { PdfPageProps } from './pdfPageProps';

/** The page in view and its two neighbours. A turn reloads only the view that is furthest away. */
const VIEWS = 3;

interface PainterProps {
  uri: string;
  page: number;
  onLoad: (page: number, size: PageSize) => void;
  onError: (page: number) => void;
}

/** Both systems reload the document when any prop of the PDF view changes, so only `page` does. */
const Painter = memo(function Painter({ uri, page, onLoad, onError }: PainterProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  const [loadedPage, setLoadedPage] = useState<number>();
  // iOS takes its scale from the first page until the view is next resized, which this causes.
  const unsettled = loadedPage !== page && styles.unsettled;
  return (
    <View collapsable={false} style={[styles.fill, unsettled]}>
      <Pdf
        source={source}
        page={page}
        singlePage
        spacing={0}
        maxScale={1}
        enableDoubleTapZoom={false}
        enableTextSelection={false}
        trustAllCerts={false}
        renderActivityIndicator={() => <View />}
        onLoadComplete={(_count, _path, { width, height }) => {
          setLoadedPage(page);
          onLoad(page, [width, height]);
        }}
        onPageChanged={() => setLoadedPage(page)}
        onError={() => onError(page)}
        style={styles.pdf}
      />
    </View>
  );
});

function pagesByView(page: number, pageCount: number | undefined): number[] {
  if (pageCount === undefined) return [page];
  const count = Math.min(VIEWS, pageCount);
  const first = clamp(page - 1, 1, pageCount - count + 1);
  return Array.from(
    { length: count },
    (_, view) => first + ((view + count * first - first) % count),
  );
}

export function PdfPage(props: PdfPageProps): ReactElement {
  const { uri, page, pageCount, pageSizes, box, sheet, focus } = props;
  const latest = useRef(props);
  const results = useRef(new Map<string, PageSize | 'failed'>());
  const tell = useCallback(() => {
    const { uri, page, onShape, onError } = latest.current;
    const result = results.current.get(`${uri} ${page}`);
    if (result === 'failed') onError?.();
    else if (result) onShape(result);
  }, []);
  const record = useCallback(
    (loaded: number, result: PageSize | 'failed' = 'failed') => {
      results.current.set(`${uri} ${loaded}`, result);
      tell();
    },
    [uri, tell],
  );
  useLayoutEffect(() => {
    latest.current = props;
  });
  useLayoutEffect(tell, [tell, uri, page]);

  // Keyed by file: Android forgets `page` once loaded, and would open another file at its first.
  return (
    <View key={uri} pointerEvents="none" style={StyleSheet.absoluteFill}>
      {pagesByView(page, pageCount).map((held, view) => {
        const shape = sizeOfPage(pageSizes, held);
        return (
          <Magnified
            key={view}
            size={shape ? fitted(shape, box) : sheet}
            zoom={held === page ? (focus?.zoom ?? 1) : 1}
            hidden={held !== page}
          >
            <Painter uri={uri} page={held} onLoad={record} onError={record} />
          </Magnified>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unsettled: { marginBottom: 1 },
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
