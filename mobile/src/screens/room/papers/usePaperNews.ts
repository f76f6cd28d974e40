import { useEffect } from 'react';
import { notify } from '../../../components/notify';
import { useAppStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { announce } from '../../../platform/access/announce';
import type { AppState } from '../../../store';
import { paperRead, roomEntered } from '../../../store/seenPapersSlice';
import { selectPaper } from '../../../store/transfersSlice';
import { selectHosts, selectShownPages } from '../roomSelectors';

function shownIds(state: AppState): string[] {
  return selectShownPages(state).map(({ materialId }) => materialId);
}

function tellOfPapers(before: AppState, now: AppState): void {
  const [was, is] = [before.room.meeting, now.room.meeting];
  if (!was || !is || was === is || selectHosts(now)) return;
  for (const { id, name, version } of is.materials) {
    const old = was.materials.find((paper) => paper.id === id);
    if (old?.version !== version)
      announce(i18n.t(old ? 'papers.saidUpdated' : 'papers.saidNew', { name }));
  }
  const isOffer = (id: string): boolean => is.incoming.some(({ material }) => material.id === id);
  for (const {
    material: { id, name },
  } of was.incoming.filter(({ material }) => !isOffer(material.id))) {
    const isListed = is.materials.some((paper) => paper.id === id);
    notify(i18n.t(isListed ? 'papers.accepted' : 'papers.notAccepted', { name }));
  }
  const isWithdrawn = (id: string): boolean =>
    was.materials.some((paper) => paper.id === id) && selectPaper(now, id).status === 'withdrawn';
  if (shownIds(before).some(isWithdrawn)) notify(i18n.t('papers.shownWithdrawn'));
}

/** Tells a guest what became of the papers, and clears a tab's mark once its paper has been read. */
export function usePaperNews(): void {
  const store = useAppStore();
  useEffect(() => {
    let now = store.getState();
    store.dispatch(roomEntered(now.room.meeting?.materials ?? []));
    return store.subscribe(() => {
      const before = now;
      now = store.getState();
      if (before.room === now.room) return;
      tellOfPapers(before, now);
      // On leaving it, so that a paper which is replaced while it is open says so.
      const left = shownIds(before).filter((id) => !shownIds(now).includes(id));
      for (const { id, version } of before.room.meeting?.materials ?? []) {
        const wasRead = left.includes(id) && selectPaper(before, id).status === 'ready';
        if (wasRead && now.seenPapers?.[id] !== version) store.dispatch(paperRead({ id, version }));
      }
    });
  }, [store]);
}
