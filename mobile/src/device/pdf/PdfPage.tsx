import { fitted, sizeOfPage, type PageSize } from '@paperless/shared';
import { memo, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { Magnified } from '../../platform/viewing/Magnified';
import type { PdfPageProps } from './pdfPageProps';

/** Android crashes if a view goes while it paints, and does not say when it has finished. */
const PAINTING_MS = 700;
/** Bounds memory. Pages that are turned faster than views can go are skipped. */
const MOST_VIEWS = 8;
/** iOS refits a resized page only within the old limits. */
const SCALE = { minScale: 0.01, maxScale: 100 };

/** One native view. It shows one page for life: asked for another, Android paints page 1. */
interface PageView {
  page: number;
  result?: PageSize | 'failed';
  canGo?: boolean;
}

interface PainterProps {
  uri: string;
  page: number;
  isShown: boolean;
  onChange: (view: PageView) => void;
}

const Painter = memo(function Painter(props: PainterProps): ReactElement {
  const { uri, page, isShown, onChange } = props;
  const source = useMemo(() => ({ uri }), [uri]);
  const [result, setResult] = useState<PageView['result']>();
  const [replacements, setReplacements] = useState(0);
  const hasLoaded = useRef(false);
  useEffect(() => {
    onChange({ page, result });
    if (!result || isShown) return;
    const timer = setTimeout(() => onChange({ page, result, canGo: true }), PAINTING_MS);
    return () => clearTimeout(timer);
  }, [page, result, isShown, onChange]);

  const onLoad = (size: PageSize): void => {
    // Android loads again when a list or a screen brings the view back, and then loads page 1.
    const hasLostPage = hasLoaded.current && page > 1;
    hasLoaded.current = !hasLostPage;
    setResult(hasLostPage ? undefined : size);
    if (hasLostPage) setReplacements((count) => count + 1);
  };
  // iOS takes its scale from the first page until the view is next resized, which `loading` causes.
  return (
    <View collapsable={false} style={[styles.fill, !result && styles.loading]}>
      <Pdf
        key={replacements}
        source={source}
        page={page}
        singlePage
        spacing={0}
        {...SCALE}
        enableDoubleTapZoom={false}
        enableTextSelection={false}
        trustAllCerts={false}
        renderActivityIndicator={() => <View />}
        onLoadComplete={(_count, _path, { width, height }) => onLoad([width, height])}
        onError={() => setResult('failed')}
        style={styles.pdf}
      />
    </View>
  );
});

/** The page, its neighbours once it is in, and the views that cannot go yet, in their old order. */
function viewsFor(views: PageView[], page: number, pageCount = 0): PageView[] {
  const neighbours = [page + 1, page - 1].filter((near) => near >= 1 && near <= pageCount);
  const isIn = views.some((view) => view.page === page && view.result);
  const kept = views.filter((view) => !view.canGo || [page, ...neighbours].includes(view.page));
  const added = (isIn ? neighbours : [page])
    .filter((wanted) => !kept.some((view) => view.page === wanted))
    .map((wanted) => ({ page: wanted }));
  return [...kept, ...added].slice(0, MOST_VIEWS);
}

function PageViews(props: PdfPageProps): ReactElement {
  const { uri, page, pageCount, pageSizes, box, sheet, focus } = props;
  const [known, setKnown] = useState<PageView[]>([]);
  const views = viewsFor(known, page, pageCount);
  if (views.length !== known.length || views.some((view, index) => view !== known[index])) {
    setKnown(views);
  }
  const onChange = useCallback(
    (changed: PageView) =>
      setKnown((old) => old.map((view) => (view.page === changed.page ? changed : view))),
    [],
  );

  const result = views.find((view) => view.page === page)?.result;
  const tell = useEffectEvent(() => {
    props.onWaiting?.(!result);
    if (result === 'failed') props.onError?.();
    else if (result) props.onShape(result);
  });
  useEffect(() => tell(), [result]);

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {views.map(({ page: held }) => {
        const shape = sizeOfPage(pageSizes, held);
        return (
          <Magnified
            key={held}
            size={shape ? fitted(shape, box) : sheet}
            zoom={focus?.zoom ?? 1}
            hidden={held !== page}
          >
            <Painter uri={uri} page={held} isShown={held === page} onChange={onChange} />
          </Magnified>
        );
      })}
    </View>
  );
}

export function PdfPage(props: PdfPageProps): ReactElement {
  return <PageViews key={props.uri} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  loading: { marginBottom: 1 },
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
