import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { notify } from '../../components/notify';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { defaultDeviceName } from '../../i18n/defaultDeviceName';
import { invitationChanged } from '../../store/invitationSlice';
import { DeviceNameField } from '../home/DeviceNameField';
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

interface NamingProps {
  title: string;
  onDone: () => void;
  onCancel: () => void;
}

/** A guest who came by a link has never seen Home, and would be "Tablet 3F2A" to the room. */
function NameIfUnnamed({ title, onDone, onCancel }: NamingProps): ReactElement | null {
  const { t } = useTranslation();
  const { id, name } = useAppSelector(({ device }) => device);
  const isUnnamed = name === defaultDeviceName(id);
  const [asks] = useState(isUnnamed);
  const passOver = useEffectEvent(onDone);
  useEffect(() => void (asks || passOver()), [asks]);
  if (!asks) return null;
  return (
    <Dialog title={title} confirm={{ label: t('join.join'), onPress: onDone }} onCancel={onCancel}>
      <DeviceNameField
        testID="invited-name"
        autoFocus
        {...(isUnnamed && { value: '', placeholder: name })}
        returnKeyType="join"
        onSubmitEditing={onDone}
      />
    </Dialog>
  );
}

interface Props {
  join: (meetingId: string) => void;
  titleOf: (meetingId: string) => string;
}

/** Follows an invitation into its meeting, after asking if that means another server. */
export function FollowInvitation({ join, titleOf }: Props): ReactElement | null {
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
    join(invitation.meetingId);
  };
  return <NameIfUnnamed title={titleOf(invitation.meetingId)} onDone={follow} onCancel={dismiss} />;
}
