import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invited } from '../../api/invitation';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { notify } from '../../components/notify';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { invitationChanged } from '../../store/invitationSlice';
import { useServerChoice } from '../home/useServerChoice';
import { selectIsUnnamed, YourNameField } from '../home/YourNameField';
import { useWhenOver } from './useWhenOver';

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

interface NamingProps {
  meeting: Invited;
  title: string;
  onDone: () => void;
  onCancel: () => void;
}

function NameDialog({ meeting, title, onDone, onCancel }: NamingProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useWhenOver(meeting, onCancel)) return null;
  return (
    <Dialog title={title} confirm={{ label: t('join.join'), onPress: onDone }} onCancel={onCancel}>
      <YourNameField
        testID="invited-name"
        autoFocus
        returnKeyType="join"
        onSubmitEditing={onDone}
      />
    </Dialog>
  );
}

/** A guest who came by a link has never seen Home, and would be "Tablet 3F2A" to the room. */
function NameIfUnnamed(props: NamingProps): ReactElement | null {
  const [asks] = useState(useAppSelector(selectIsUnnamed) && !props.meeting.screen);
  const passOver = useEffectEvent(props.onDone);
  useEffect(() => void (asks || passOver()), [asks]);
  return asks ? <NameDialog {...props} /> : null;
}

interface Props {
  join: (meetingId: string) => void;
  joinAsScreen: (meetingId: string) => void;
  titleOf: (meetingId: string) => string;
}

/** Follows an invitation into its meeting, after asking if that means another server. */
export function FollowInvitation({ join, joinAsScreen, titleOf }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const invitation = useAppSelector((state) => state.invitation);
  const serverUrl = useAppSelector(({ device }) => device.serverUrl);
  const dismiss = useCallback(() => void dispatch(invitationChanged(null)), [dispatch]);
  useEffect(() => {
    if (invitation !== 'broken') return;
    dismiss();
    notify(t('join.invited.broken'), 'danger');
  }, [invitation, dismiss, t]);

  if (invitation === null || invitation === 'broken') return null;
  if (invitation.serverUrl !== serverUrl) {
    return <SwitchDialog serverUrl={invitation.serverUrl} onCancel={dismiss} />;
  }
  const follow = (): void => {
    dismiss();
    (invitation.screen ? joinAsScreen : join)(invitation.meetingId);
  };
  return (
    <NameIfUnnamed
      meeting={invitation}
      title={titleOf(invitation.meetingId)}
      onDone={follow}
      onCancel={dismiss}
    />
  );
}
