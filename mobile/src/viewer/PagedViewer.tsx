import { turnedSize, visibleRegion } from '@paperless/shared';
import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfPage } from './PdfPage';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import type { PdfPageProps } from '../device/pdf/pdfPageProps';
import { Frame } from './Frame';
import { PageControls } from './PageControls';
import type { ViewerDocument, ViewerProps } from './types';
import type { PageLayout } from './usePageLayout';

/** In page widths. A taller page is painted in parts under Fit width, which bounds the memory. */
const TALLEST_PAGE = 1.5;

interface PdfProps {
  handle: ViewerProps['pageHandle'];
  uri: string;
  document: ViewerDocument;
  shown: PageLayout;
  onWaiting: (isWaiting: boolean) => void;
  onError: PdfPageProps['onError'];
}

function FittedPdf({ handle, uri, document, shown, ...listeners }: PdfProps): ReactElement {
  const { layout, camera } = shown;
  const { pane, rotation, leastZoom } = layout;
  const box = useMemo(() => turnedSize(pane, rotation), [pane, rotation]);
  const fitsWidth = leastZoom !== undefined;
  const readingBox = useMemo(
    () =>
      fitsWidth ? turnedSize({ ...pane, height: TALLEST_PAGE * pane.width }, rotation) : undefined,
    [fitsWidth, pane, rotation],
  );
  const focus = useMemo(
    () => ({ zoom: camera.zoom, region: visibleRegion(layout, camera) }),
    [layout, camera],
  );
  return (
    <PdfPage
      handle={handle}
      uri={uri}
      page={shown.page}
      pageCount={shown.pageCount}
      pageSizes={document.pageSizes}
      box={box}
      readingBox={readingBox}
      sheet={layout.sheet}
      focus={focus}
      onShape={shown.onShape}
      {...listeners}
    />
  );
}

/** A PDF, or the whiteboard's blank pages. */
export function PagedViewer(props: ViewerProps): ReactElement {
  const { document, view, side = 'left' } = props;
  const { t } = useTranslation();
  const [failure, setFailure] = useState<{ place: string; cause?: 'engineMissing' }>();
  const [isWaiting, setWaiting] = useState(false);
  const uri = document.kind === 'pdf' ? document.uri : undefined;
  const place = `${uri} ${view.page}`;
  const hasFailed = failure?.place === place;
  const fault = failure?.cause
    ? { icon: WifiOff, title: t('offline.viewerMissing'), hint: t('failures.unreachable') }
    : { icon: FileX, title: t('viewer.cannotOpen'), hint: t('viewer.cannotOpenHint') };
  return (
    <Frame
      {...props}
      isWaiting={isWaiting && uri !== undefined}
      renderPage={(shown) =>
        uri &&
        !hasFailed && (
          <FittedPdf
            handle={props.pageHandle}
            uri={uri}
            document={document}
            shown={shown}
            onWaiting={setWaiting}
            onError={(cause) => setFailure({ place, cause })}
          />
        )
      }
      renderControls={({ page, pageCount }, actions) => (
        <PageControls uri={uri} side={side} page={page} pageCount={pageCount} actions={actions} />
      )}
      notice={
        hasFailed && (
          <EmptyState {...fault}>
            <Button label={t('common.retry')} onPress={() => setFailure(undefined)} />
          </EmptyState>
        )
      }
    />
  );
}
