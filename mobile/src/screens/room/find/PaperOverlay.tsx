import { useMemo, type ReactElement } from 'react';
import { patternFor } from '../../../documents/search';
import { usePdf } from '../../../hooks/useDocuments';
import { useAppSelector, useAppStore } from '../../../hooks/useStore';
import { findChanged } from '../../../store/findSlice';
import type { Side } from '../../../store/panes';
import { PageOverlay } from '../../../viewer/overlay/PageOverlay';
import type { OverlaidPage, ViewerDocument } from '../../../viewer/types';
import { useFollow } from './useFollow';

interface Props extends OverlaidPage {
  document: ViewerDocument;
  side: Side;
}

export function PaperOverlay({ document, side, ...shown }: Props): ReactElement | null {
  const { uri } = document;
  const { page } = shown;
  const store = useAppStore();
  const pdf = usePdf(uri);
  const follow = useFollow(document, side);
  // Hits are marked only beside the bar that can dismiss them.
  const hit = useAppSelector(({ find, room }) => (room.waysBack.length > 0 ? find.hit : null));
  const query = useAppSelector(({ find }) => (hit ? find.query : ''));
  const pattern = useMemo(() => patternFor(query), [query]);
  if (!pdf || !uri) return null;
  return (
    <PageOverlay
      {...shown}
      pdf={pdf}
      pattern={pattern}
      pickedHit={hit?.uri === uri && hit.page === page ? hit.index : undefined}
      onLink={follow}
      onComment={(index) =>
        store.dispatch(findChanged({ opened: { kind: 'comment', uri, page, index } }))
      }
    />
  );
}
