import { turnedSize, visibleRegion } from '@paperless/shared';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfPage } from './PdfPage';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Frame } from './Frame';
import { PageControls } from './PageControls';
import type { ViewerDocument, ViewerProps } from './types';
import type { PageLayout } from './usePageLayout';

/** Below this the whole page's picture is sharp enough. */
const DETAIL_ZOOM = 1.05;

interface PdfProps {
  handle: ViewerProps['pageHandle'];
  uri: string;
  document: ViewerDocument;
  shown: PageLayout;
  onError: () => void;
}

function FittedPdf({ handle, uri, document, shown, onError }: PdfProps): ReactElement {
  const { layout, camera } = shown;
  const { pane, rotation } = layout;
  const box = useMemo(() => turnedSize(pane, rotation), [pane, rotation]);
  const focus = useMemo(
    () =>
      camera.zoom < DETAIL_ZOOM
        ? undefined
        : { zoom: camera.zoom, region: visibleRegion(layout, camera) },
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
      sheet={layout.sheet}
      focus={focus}
      onShape={shown.onShape}
      onError={onError}
    />
  );
}

/** A PDF, or the whiteboard's blank pages. */
export function PagedViewer(props: ViewerProps): ReactElement {
  const { document, view, side = 'left' } = props;
  const { t } = useTranslation();
  const [failedAt, setFailedAt] = useState<string>();
  const uri = document.kind === 'pdf' ? document.uri : undefined;
  const place = `${uri} ${view.page}`;
  const hasFailed = failedAt === place;
  return (
    <Frame
      {...props}
      renderPage={(shown) =>
        uri &&
        !hasFailed && (
          <FittedPdf
            handle={props.pageHandle}
            uri={uri}
            document={document}
            shown={shown}
            onError={() => setFailedAt(place)}
          />
        )
      }
      renderControls={({ page, pageCount }, actions) => (
        <PageControls side={side} page={page} pageCount={pageCount} actions={actions} />
      )}
      notice={
        hasFailed && (
          <EmptyState icon={FileX} title={t('viewer.cannotOpen')} hint={t('viewer.cannotOpenHint')}>
            <Button label={t('common.retry')} onPress={() => setFailedAt(undefined)} />
          </EmptyState>
        )
      }
    />
  );
}
