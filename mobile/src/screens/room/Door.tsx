import { CEILINGS, type Attendee, type Door } from '@paperless/shared';
import DoorOpen from 'lucide-react-native/icons/door-open';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Actions } from '../../components/Actions';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { formatTime } from '../../i18n/format';
import { selectOnline } from '../../store/selectors';
import type { OpensSheets } from './sheets';
import { useCommand, useSend } from './useCommand';

type Waiting = Door['waiting'];

/** The rest move up as these are dealt with. */
const ROWS_SHOWN = 10;
const SEATS_OFFERED = 3;
const NOBODY: Waiting = [];

/** Only the organiser is told, and offline there is no knowing who is still there. */
function useWaiting(): Record<Waiting[number]['waitsFor'], Waiting> {
  const waiting = useAppSelector((state) =>
    selectOnline(state) ? state.room.door.waiting : NOBODY,
  );
  // While there is room, whoever waits for a seat is on the way in.
  const isFull = useAppSelector(
    ({ room }) => room.attendees.length >= (room.meeting?.maxDevices ?? Infinity),
  );
  return {
    admission: waiting.filter(({ waitsFor }) => waitsFor === 'admission'),
    seat: waiting.filter(({ waitsFor }) => waitsFor === 'seat' && isFull),
  };
}

/** It answers only those whom the organiser has seen, and not whoever knocks meanwhile. */
function Answer({ to, admit }: { to: Waiting; admit: boolean }): ReactElement {
  const { t } = useTranslation();
  const { send, busy } = useCommand();
  const deviceIds = to.slice(0, CEILINGS.devices).map(({ deviceId }) => deviceId);
  return (
    <Button
      look={admit ? 'primary' : 'secondary'}
      label={t(`door.${admit ? 'admit' : 'turnAway'}${to.length > 1 ? 'All' : ''}`)}
      busy={busy}
      onPress={() => void send({ type: 'doorAnswer', deviceIds, admit })}
    />
  );
}

export function DoorStrip({ onOpen }: OpensSheets): ReactElement | null {
  const { t } = useTranslation();
  const { admission, seat } = useWaiting();
  const asks = admission.length > 0;
  const waiting = asks ? admission : seat;
  const [first] = waiting;
  const text =
    first &&
    t(`door.${asks ? 'asks' : 'full'}${waiting.length > 1 ? 'Many' : ''}`, {
      name: first.displayName,
      number: waiting.length,
    });
  useAnnouncement(text ?? false);
  if (!text) return null;
  return (
    <Notice strip tone="accent" icon={DoorOpen} text={text}>
      <Actions>
        {asks && waiting.length === 1 ? (
          <Answer to={waiting} admit={false} />
        ) : (
          <Button
            label={t(asks ? 'room.show' : 'door.makeRoom')}
            onPress={() => onOpen('attendees')}
          />
        )}
        {asks && <Answer to={waiting} admit />}
      </Actions>
    </Notice>
  );
}

function OfflineSeats({ onFree }: { onFree: (attendee: Attendee) => void }): ReactElement {
  const { t } = useTranslation();
  const longestOffline = useAppSelector(({ room }) => room.attendees)
    .filter(({ online }) => !online)
    .sort((one, other) => one.lastSeen - other.lastSeen)
    .slice(0, SEATS_OFFERED);
  return (
    <>
      <Text color="muted">{t(longestOffline.length > 0 ? 'door.offered' : 'door.allOnline')}</Text>
      {longestOffline.map((attendee) => (
        <Row
          key={attendee.deviceId}
          testID="offline-seat"
          icon={UserX}
          title={attendee.displayName}
          subtitle={t('door.offlineSince', { time: formatTime(attendee.lastSeen) })}
          actions={<Button label={t('door.free')} onPress={() => onFree(attendee)} />}
        />
      ))}
    </>
  );
}

/** The organiser's part of Attendees: the switch, who waits, and the seats that could be freed. */
export function DoorPanel({ onFree }: { onFree: (attendee: Attendee) => void }): ReactElement {
  const { t } = useTranslation();
  const send = useSend();
  const asks = useAppSelector(({ room }) => room.door.askToAdmit);
  const { admission, seat } = useWaiting();
  const waiting = [...admission, ...seat];
  return (
    <>
      <Switch
        label={t('door.switch')}
        value={asks}
        onChange={(askToAdmit) => void send({ type: 'door', askToAdmit })}
      />
      {waiting.slice(0, ROWS_SHOWN).map((one) => (
        <Row
          key={one.deviceId}
          testID="waiting-row"
          icon={DoorOpen}
          title={one.displayName}
          subtitle={t(`door.waitsFor.${one.waitsFor}`)}
          selected
          actions={
            <>
              <Answer to={[one]} admit={false} />
              {one.waitsFor === 'admission' && <Answer to={[one]} admit />}
            </>
          }
        />
      ))}
      {waiting.length > ROWS_SHOWN && (
        <Text color="muted">{t('door.more', { number: waiting.length - ROWS_SHOWN })}</Text>
      )}
      {waiting.length > 1 && (
        <Actions>
          <Answer to={waiting} admit={false} />
          {admission.length > 1 && <Answer to={admission} admit />}
        </Actions>
      )}
      {seat.length > 0 && <OfflineSeats onFree={onFree} />}
    </>
  );
}
