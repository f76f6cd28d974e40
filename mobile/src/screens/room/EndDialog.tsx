import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { LeaveDialog } from '../../components/LeaveDialog';
import { Notice } from '../../components/Notice';
import { OpenVoteWarning } from '../../components/OpenVoteWarning';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/selectors';
import { selectHosts, selectNameOf } from './roomSelectors';
import type { SheetProps } from './sheets';
import { useCancellable } from './useCommand';

/** A guest who has finished presenting seldom means to end the meeting. */
function HandBack(): ReactElement {
  const { t } = useTranslation();
  const { send, busy } = useCancellable();
  const name = useAppSelector((state) => selectNameOf(state, state.room.meeting?.hostDeviceId));
  return (
    <>
      <Text>{t('room.end.handBackMessage', { name })}</Text>
      <Button
        look="primary"
        label={t('room.end.handBack')}
        busy={busy}
        onPress={() => void send({ type: 'handBack' })}
      />
      <Text color="muted">{`${t('room.end.orEnd')} ${t('room.end.message')}`}</Text>
    </>
  );
}

export function EndDialog({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { send, busy } = useCancellable();
  const hosts = useAppSelector(selectHosts);
  const online = useAppSelector(selectOnline);
  const [leaving, setLeaving] = useState(false);
  if (leaving) return <LeaveDialog onCancel={onClose} />;
  return (
    <Dialog
      title={t(hosts ? 'room.end.title' : 'room.end.guestTitle')}
      message={hosts ? t('room.end.message') : undefined}
      onCancel={onClose}
      confirm={{
        testID: 'end-confirm',
        look: hosts ? 'danger' : 'secondary',
        label: t('room.end.action'),
        busy,
        disabled: !online,
        onPress: () => void send({ type: 'end' }),
      }}
    >
      {!hosts && <HandBack />}
      <OpenVoteWarning />
      {!online && (
        <Notice icon={WifiOff} text={t('offline.endNeedsConnection')}>
          <Button label={t('common.leave')} onPress={() => setLeaving(true)} />
        </Notice>
      )}
    </Dialog>
  );
}
