import { addListener, type UnsubscribeListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { notify } from '../../components/notify';
import { useAppStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { shortened } from '../../i18n/shortened';
import { announce } from '../../platform/access/announce';
import type { AppState } from '../../store';
import { messageReceived } from '../../store/roomSlice';
import { selectOpenVote, selectPresents, selectSynced } from '../../store/selectors';
import { selectMayVote } from './chairSelectors';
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

function tellOfVoting(before: AppState, now: AppState): void {
  const mayVote = selectMayVote(now);
  if (mayVote === selectMayVote(before)) return;
  notify(i18n.t(mayVote ? 'tools.vote.votingAgain' : 'tools.vote.notVoting'));
}

/** By its own message, since an inbox that comes with the role is no news. */
const tellOfQuestions = addListener({
  actionCreator: messageReceived,
  effect: ({ payload: { message } }, task) => {
    const isNew = message.type === 'question' && message.question.state === 'new';
    if (isNew && selectPresents(task.getState() as AppState))
      notify(i18n.t('tools.questions.arrived', { name: message.question.authorName }));
  },
});

function isVoteWithdrawn(before: AppState, now: AppState): boolean {
  const open = selectOpenVote(before);
  return open !== undefined && !now.room.votes.some(({ id }) => id === open.id);
}

function voteNews(before: AppState, now: AppState): string | null {
  const [was, vote] = [before.room.votes.at(-1), now.room.votes.at(-1)];
  if (!vote || (vote.id === was?.id && vote.state === was.state)) return null;
  return vote.state === 'closed' && vote.tally
    ? i18n.t('tools.vote.closed', vote.tally)
    : i18n.t('tools.vote.isOpen', { subject: shortened(vote.subject) });
}

/** Tells the user what happens in the room without their doing. */
export function useRoomNews(onVote: (news: string) => void, onVoteWithdrawn: () => void): void {
  const store = useAppStore();
  const tellOfVote = useEffectEvent(onVote);
  const dropVote = useEffectEvent(onVoteWithdrawn);
  useEffect(() => store.dispatch(tellOfQuestions) as unknown as UnsubscribeListener, [store]);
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
      tellOfVoting(before, now);
      if (isVoteWithdrawn(before, now)) {
        notify(i18n.t('tools.vote.withdrawn'));
        if (!selectOpenVote(now)) return dropVote();
      }
      const news = voteNews(before, now);
      if (news !== null) tellOfVote(news);
    });
  }, [store]);
}
