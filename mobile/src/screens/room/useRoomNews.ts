import { useEffect, useEffectEvent } from 'react';
import { notify } from '../../components/notify';
import { useAppStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { announce } from '../../platform/access/announce';
import type { AppState } from '../../store';
import { selectPresents, selectSynced } from '../../store/selectors';
import { selectNameOf } from './roomSelectors';

function tellOfRole(before: AppState, now: AppState): void {
  const { presenterDeviceId, offerAnswer } = now.room;
  if (presenterDeviceId !== before.room.presenterDeviceId) {
    const name = selectNameOf(now, presenterDeviceId);
    notify(
      i18n.t(`tools.handOver.${selectPresents(now) ? 'youPresent' : 'otherPresents'}`, { name }),
    );
  }
  if (offerAnswer === before.room.offerAnswer || !offerAnswer || !selectPresents(now)) return;
  const { outcome, toDeviceId } = offerAnswer;
  if (outcome === 'accepted' || outcome === 'withdrawn' || toDeviceId === presenterDeviceId) return;
  notify(i18n.t(`tools.handOver.${outcome}`, { name: selectNameOf(now, toDeviceId) }));
}

function tellOfQuestion(before: AppState, now: AppState): void {
  const { questions } = now.room;
  const name = questions.length > before.room.questions.length && questions.at(-1)?.authorName;
  if (name && selectPresents(before)) notify(i18n.t('tools.questions.arrived', { name }));
}

function voteNews(before: AppState, now: AppState): string | null {
  const [was, vote] = [before.room.votes.at(-1), now.room.votes.at(-1)];
  if (!vote || (vote.id === was?.id && vote.state === was.state)) return null;
  return vote.state === 'closed' && vote.tally
    ? i18n.t('tools.vote.closed', vote.tally)
    : i18n.t('tools.vote.isOpen', { subject: vote.subject });
}

/** Tells the user what happens in the room without their doing. */
export function useRoomNews(onVote: (news: string) => void): void {
  const store = useAppStore();
  const tellOfVote = useEffectEvent(onVote);
  useEffect(() => {
    let now = store.getState();
    return store.subscribe(() => {
      const before = now;
      now = store.getState();
      // The first snapshot is no news, and nor is the emptying of the room.
      if (before.room.presenterDeviceId === null || now.room.presenterDeviceId === null) return;
      const synced = selectSynced(now);
      if (synced !== selectSynced(before))
        announce(i18n.t(synced ? 'room.nowSynced' : 'room.nowFree'));
      tellOfRole(before, now);
      tellOfQuestion(before, now);
      const news = voteNews(before, now);
      if (news !== null) tellOfVote(news);
    });
  }, [store]);
}
