import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeetings } from '../hooks/useMeetings';
import { useAppSelector } from '../hooks/useStore';
import { selectHasNotes, selectSeat } from '../store/selectors';
import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { OpenVoteWarning } from './OpenVoteWarning';

/** Says what leaving erases, and leaves. */
export function LeaveDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const meetings = useMeetings();
  const hosts = useAppSelector((state) => selectSeat(state)?.hosts);
  const { status, turnedAway } = useAppSelector(({ connection }) => connection);
  const isLost = turnedAway === 'unknownMeeting';
  const role = hosts ? 'host' : 'guest';
  const loss = useAppSelector(selectHasNotes) ? 'notes' : 'materials';
  return (
    <Dialog
      title={t(hosts ? 'join.leave.hostTitle' : 'join.leave.title')}
      message={t(`join.leave.${hosts ? 'host' : loss}`)}
      confirm={{
        label: t(hosts ? 'join.leave.hostConfirm' : 'common.leave'),
        look: 'danger',
        testID: 'leave-confirm',
        onPress: () => void meetings.leave(),
      }}
      onCancel={onCancel}
    >
      {status !== 'online' && (
        <Notice icon={WifiOff} text={t(`offline.leave.${isLost ? 'lost' : role}`)} />
      )}
      {hosts && <OpenVoteWarning />}
    </Dialog>
  );
}
