import { openingView } from '@paperless/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '../components/Screen';
import { usePageWidths } from '../hooks/usePageWidths';
import { Documents } from '../documents/Documents';
import { DocumentsProvider } from '../viewer/DocumentsProvider';
import type { ViewChange } from '../viewer/types';
import { Viewer } from '../viewer/Viewer';
import type { ScreenProps } from '../navigation/routes';
import { createPdfEngine } from '../platform/pdf/pdfEngine';

/** A Library file as the meeting will show it. */
export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactElement {
  const { name, kind, uri } = route.params;
  const [view, setView] = useState(() => openingView(uri));
  const pageWidths = usePageWidths();
  const apply = (change: ViewChange): void => setView((before) => ({ ...before, ...change }));
  const [documents] = useState(() => new Documents(createPdfEngine()));
  useEffect(() => {
    if (kind === 'pdf') documents.prepare(uri, { shownPage: 1 });
    return () => void documents.release();
  }, [documents, kind, uri]);
  return (
    <Screen title={name} onBack={() => navigation.goBack()} width="full">
      <DocumentsProvider documents={documents}>
        <Viewer
          document={{ id: uri, ...route.params }}
          {...pageWidths}
          view={view}
          control="presenter"
          onChange={apply}
          onReport={apply}
        />
      </DocumentsProvider>
    </Screen>
  );
}
