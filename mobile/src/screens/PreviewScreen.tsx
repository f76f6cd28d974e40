import { openingView } from '@paperless/shared';
import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '../components/Screen';
import type { ViewChange } from '../viewer/types';
import { Viewer } from '../viewer/Viewer';
import type { ScreenProps } from '../navigation/routes';
import { releasePdf } from '../platform/pdf/pdfEngine';

/** A Library file as the meeting will show it. */
export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactElement {
  const { name, uri } = route.params;
  const [view, setView] = useState(() => openingView(uri));
  const apply = (change: ViewChange): void => setView((before) => ({ ...before, ...change }));
  useEffect(() => () => void releasePdf(uri), [uri]);
  return (
    <Screen title={name} onBack={() => navigation.goBack()} width="full">
      <Viewer
        document={{ id: uri, ...route.params }}
        view={view}
        control="presenter"
        onChange={apply}
        onReport={apply}
      />
    </Screen>
  );
}
