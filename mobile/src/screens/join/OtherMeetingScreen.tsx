import DoorOpen from 'lucide-react-native/icons/door-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeetingAddress } from '../../api/meetings';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LeaveDialog } from '../../components/LeaveDialog';
import { Screen } from '../../components/Screen';
import { useBack } from '../../hooks/useBack';
import { useMeetings } from '../../hooks/useMeetings';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { invitationChanged } from '../../store/invitationSlice';
import { selectLeavingCosts, selectSeat } from '../../store/selectors';
import { useWhenOver } from './useWhenOver';

/** For a device that sits in one meeting and opens an invitation to another. */
export function OtherMeetingScreen({ invitation }: { invitation: MeetingAddress }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const meetings = useMeetings();
  const title = useAppSelector(({ room }) => room.meeting?.title);
  const seat = useAppSelector(selectSeat);
  const leavingCosts = useAppSelector(selectLeavingCosts);
  const [asking, setAsking] = useState(false);
  const stay = (): void => void dispatch(invitationChanged(null));
  useBack(stay);
  // Another server hears nothing of this device until the user has agreed to use it.
  useWhenOver(invitation, stay, invitation.serverUrl === seat?.serverUrl);
  return (
    <Screen overlays={asking && <LeaveDialog onCancel={() => setAsking(false)} />}>
      <EmptyState
        icon={DoorOpen}
        tone="accent"
        title={title ? t('door.other.title', { title }) : t('door.other.untitled')}
        hint={t('door.other.hint')}
      >
        <Button label={t('door.other.stay')} onPress={stay} />
        <Button
          look="primary"
          label={t('door.other.leave')}
          onPress={() => (leavingCosts ? setAsking(true) : void meetings.leave())}
        />
      </EmptyState>
    </Screen>
  );
}
