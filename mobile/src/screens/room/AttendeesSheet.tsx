import type { Attendee } from '@paperless/shared';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useAppSelector } from '../../hooks/useStore';
import { selectHosts } from './roomSelectors';
import type { SheetProps } from './sheets';
import { useCommand } from './useCommand';
import { VotingSwitch } from './VotingSwitch';

export function AttendeeBadges({
  role,
  online,
  downloading,
  synced,
  voting,
}: Attendee): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {role === 'presenter' && <Badge label={t('room.attendees.presenter')} tone="accent" />}
      {!voting && <Badge label={t('room.attendees.notVoting')} />}
      {!synced && <Badge label={t('room.free')} tone="warning" />}
      {downloading && <Badge label={t('room.attendees.downloading')} />}
      {!online && <Badge label={t('room.attendees.offline')} tone="danger" />}
    </>
  );
}

function RemoveDialog({ attendee, onClose }: SheetProps & { attendee: Attendee }): ReactElement {
  const { t } = useTranslation();
  const { send, busy } = useCommand();
  return (
    <Dialog
      title={t('room.attendees.removeTitle', { name: attendee.displayName })}
      message={t('room.attendees.removeMessage')}
      onCancel={onClose}
      confirm={{
        look: 'danger',
        label: t('room.attendees.remove'),
        busy,
        onPress: () => void send({ type: 'remove', deviceId: attendee.deviceId }).then(onClose),
      }}
    />
  );
}

export function AttendeesSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const attendees = useAppSelector(({ room }) => room.attendees);
  const ownId = useAppSelector(({ room }) => room.deviceId);
  const hostId = useAppSelector(({ room }) => room.meeting?.hostDeviceId);
  const hosts = useAppSelector(selectHosts);
  const [removing, setRemoving] = useState<Attendee>();
  if (removing) return <RemoveDialog attendee={removing} onClose={() => setRemoving(undefined)} />;
  return (
    <Sheet title={t('room.attendees.title')} onClose={onClose}>
      {attendees.map((attendee) => {
        const { deviceId, displayName: name } = attendee;
        const facts = [
          deviceId === hostId && t('room.attendees.organiser'),
          deviceId === ownId && t('room.attendees.you'),
        ];
        return (
          <Row
            key={deviceId}
            testID="attendee-row"
            icon={User}
            title={name}
            subtitle={facts.filter(Boolean).join(' · ') || undefined}
            trailing={<AttendeeBadges {...attendee} />}
            actions={
              hosts &&
              deviceId !== ownId && (
                <Button
                  look="quiet"
                  label={t('room.attendees.remove')}
                  aria-label={t('room.attendees.removeNamed', { name })}
                  onPress={() => setRemoving(attendee)}
                />
              )
            }
          >
            {hosts && !attendee.screen && <VotingSwitch {...attendee} />}
          </Row>
        );
      })}
    </Sheet>
  );
}
