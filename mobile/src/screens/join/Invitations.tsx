import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../api/failure';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { notify } from '../../components/notify';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { describeFailure } from '../../i18n/failures';
import { invitationChanged } from '../../store/invitationSlice';
import { useServerChoice } from '../home/useServerChoice';

function SwitchDialog({
  serverUrl,
  onCancel,
}: {
  serverUrl: string;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isFirst = useAppSelector(({ device }) => device.serverUrl === null);
  const { choose, busy, problem } = useServerChoice();
  return (
    <Dialog
      title={t(isFirst ? 'join.invited.firstTitle' : 'join.invited.switchTitle')}
      message={t('join.invited.switchMessage', { server: serverUrl })}
      confirm={{ label: t('home.server.connect'), busy, onPress: () => choose(serverUrl) }}
      onCancel={onCancel}
    >
      {problem !== undefined && <Notice tone="danger" text={problem} />}
    </Dialog>
  );
}

/** Follows an invitation into its meeting, after asking if that means another server. */
export function FollowInvitation({
  join,
}: {
  join: (meetingId: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const invitation = useAppSelector((state) => state.invitation);
  const serverUrl = useAppSelector(({ device }) => device.serverUrl);
  const elsewhere =
    invitation !== 'broken' && invitation?.serverUrl !== serverUrl ? invitation : null;
  const dismiss = (): void => void dispatch(invitationChanged(null));
  const follow = useEffectEvent(() => {
    dismiss();
    if (invitation === 'broken') notify(t('join.invited.broken'), 'danger');
    else if (invitation) join(invitation.meetingId);
  });
  useEffect(() => {
    if (invitation && !elsewhere) follow();
  }, [invitation, elsewhere]);
  return elsewhere && <SwitchDialog serverUrl={elsewhere.serverUrl} onCancel={dismiss} />;
}

/** A seated device stays where it is. */
export function useDeclineInvitations(): void {
  const dispatch = useAppDispatch();
  const invitation = useAppSelector((state) => state.invitation);
  const seatedIn = useAppSelector(({ visit }) => visit.seating?.meetingId);
  useEffect(() => {
    if (!invitation || seatedIn === undefined) return;
    dispatch(invitationChanged(null));
    if (invitation === 'broken' || invitation.meetingId !== seatedIn)
      notify(describeFailure(new Failure('alreadySeated')), 'danger');
  }, [invitation, seatedIn, dispatch]);
}
