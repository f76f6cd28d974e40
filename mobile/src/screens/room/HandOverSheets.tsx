import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import { AttendeeList } from './AttendeeList';
import { AttendeeBadges } from './AttendeesSheet';
import { selectNameOf } from './roomSelectors';
import type { SheetProps } from './sheets';
import { useCancellable, useSend } from './useCommand';

export function HandOverSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { send, busy } = useCancellable();
  const others = useAppSelector(({ room }) => room.attendees).filter(
    ({ role, screen }) => role !== 'presenter' && !screen,
  );
  const offer = async (toDeviceId: string): Promise<void> => {
    if (await send({ type: 'handOver', toDeviceId })) onClose();
  };
  return (
    <Sheet title={t('tools.handOver.title')} onClose={onClose} scrolls={false}>
      <AttendeeList
        attendees={others}
        header={
          others.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('tools.handOver.alone')}
              hint={t('tools.handOver.aloneHint')}
            />
          ) : (
            <Text color="muted">{t('tools.handOver.hint')}</Text>
          )
        }
        renderRow={(attendee) => (
          <Row
            icon={User}
            title={attendee.displayName}
            trailing={<AttendeeBadges {...attendee} />}
            disabled={busy || !attendee.online}
            onPress={() => void offer(attendee.deviceId)}
          />
        )}
      />
    </Sheet>
  );
}

export function OfferDialog(): ReactElement {
  const { t } = useTranslation();
  const { send, busy } = useCancellable();
  const name = useAppSelector((state) => selectNameOf(state, state.room.presenterDeviceId));
  const message = t('tools.handOver.offerMessage', { name });
  useAnnouncement(message);
  // Declining closes the dialog at once, which takes back an Accept that has not gone out.
  const sendAtOnce = useSend();
  const answer = (accept: boolean): void =>
    void (accept ? send : sendAtOnce)({ type: 'handOverAnswer', accept });
  return (
    <Dialog
      title={t('tools.handOver.offerTitle')}
      message={message}
      unbidden
      cancelLabel={t('tools.handOver.decline')}
      onCancel={() => answer(false)}
      confirm={{ label: t('tools.handOver.accept'), busy, onPress: () => answer(true) }}
    />
  );
}
