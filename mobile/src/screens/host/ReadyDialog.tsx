import CircleAlert from 'lucide-react-native/icons/circle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { InviteSheet } from '../join/InviteSheet';

interface Props {
  beginning?: boolean;
  failure?: string;
  hasPassword: boolean;
  onBegin: () => void;
  onCancel: () => void;
}

export function ReadyDialog({
  beginning,
  failure,
  hasPassword,
  onBegin,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [inviting, setInviting] = useState(false);
  return (
    <>
      <Dialog
        title={t('host.ready.title')}
        message={t('host.ready.message')}
        confirm={{ label: t('host.ready.begin'), busy: beginning, onPress: onBegin }}
        onCancel={onCancel}
      >
        <Button icon={UserPlus} label={t('room.invite')} onPress={() => setInviting(true)} />
        {failure !== undefined && <Notice tone="danger" icon={CircleAlert} text={failure} />}
      </Dialog>
      {inviting && <InviteSheet hasPassword={hasPassword} onClose={() => setInviting(false)} />}
    </>
  );
}
