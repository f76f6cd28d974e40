import { LIMITS, type Attendee } from '@paperless/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useAppSelector } from '../../hooks/useStore';
import type { AppState } from '../../store';
import { selectOnline, selectPresents } from '../../store/selectors';
import { RenameDialog, UnseatDialog } from './AttendeeDialogs';
import { AttendeeList } from './AttendeeList';
import { DoorPanel } from './Door';
import { selectHosts } from './roomSelectors';
import type { SheetProps } from './sheets';
import { VotingSwitch } from './VotingSwitch';

interface Action {
  type: 'rename' | 'remove' | 'freeSeat';
  attendee: Attendee;
}

/** In a large meeting a participant is not told how the other devices are doing. */
function selectKnowsStatus(state: AppState): boolean {
  const isSmall = (state.room.meeting?.limits.devices ?? 0) <= LIMITS.devicesWithOpenStatus;
  return selectOnline(state) && (isSmall || selectHosts(state) || selectPresents(state));
}

export function AttendeeBadges(attendee: Attendee): ReactElement {
  const { t } = useTranslation();
  const { role, online, downloading, synced, voting, screen } = attendee;
  const known = useAppSelector(selectKnowsStatus);
  return (
    <>
      {role === 'presenter' && <Badge label={t('room.attendees.presenter')} tone="accent" />}
      {!voting && <Badge label={t(screen ? 'join.screen.badge' : 'room.attendees.notVoting')} />}
      {known && !synced && <Badge label={t('room.free')} tone="warning" />}
      {known && downloading && <Badge label={t('room.attendees.downloading')} />}
      {known && !online && <Badge label={t('room.attendees.offline')} tone="danger" />}
    </>
  );
}

interface RowProps {
  attendee: Attendee;
  onAction: (action: Action) => void;
}

const AttendeeRow = memo(function AttendeeRow({ attendee, onAction }: RowProps): ReactElement {
  const { t } = useTranslation();
  const { deviceId, displayName: name } = attendee;
  const isOwn = useAppSelector(({ room }) => room.deviceId === deviceId);
  const isHost = useAppSelector(({ room }) => room.meeting?.hostDeviceId === deviceId);
  const hosts = useAppSelector(selectHosts);
  const facts = [isHost && t('room.attendees.organiser'), isOwn && t('room.attendees.you')];
  const actions = (
    <>
      <Button
        look="quiet"
        icon={Pencil}
        iconOnly={!isOwn}
        label={t('door.rename.action')}
        aria-label={t('door.rename.named', { name })}
        onPress={() => onAction({ type: 'rename', attendee })}
      />
      {!isOwn && (
        <Button
          look="quiet"
          label={t('room.attendees.remove')}
          aria-label={t('room.attendees.removeNamed', { name })}
          onPress={() => onAction({ type: 'remove', attendee })}
        />
      )}
    </>
  );
  return (
    <Row
      testID="attendee-row"
      icon={User}
      title={name}
      subtitle={facts.filter(Boolean).join(' · ') || undefined}
      trailing={<AttendeeBadges {...attendee} />}
      actions={(hosts || isOwn) && actions}
    >
      {hosts && !attendee.screen && <VotingSwitch {...attendee} />}
    </Row>
  );
});

export function AttendeesSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const attendees = useAppSelector(({ room }) => room.attendees);
  const hosts = useAppSelector(selectHosts);
  const [action, setAction] = useState<Action>();
  if (action) {
    const { type, attendee } = action;
    const dialog = { attendee, onClose: () => setAction(undefined) };
    return type === 'rename' ? (
      <RenameDialog {...dialog} />
    ) : (
      <UnseatDialog type={type} {...dialog} />
    );
  }
  return (
    <Sheet title={t('room.attendees.title')} onClose={onClose} scrolls={false}>
      <AttendeeList
        attendees={attendees}
        header={
          hosts && <DoorPanel onFree={(attendee) => setAction({ type: 'freeSeat', attendee })} />
        }
        renderRow={(attendee) => <AttendeeRow attendee={attendee} onAction={setAction} />}
      />
    </Sheet>
  );
}
