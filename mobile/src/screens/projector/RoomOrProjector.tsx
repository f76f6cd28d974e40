import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notify } from '../../components/notify';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { invitationChanged } from '../../store/invitationSlice';
import { selectSeat } from '../../store/selectors';
import { RoomScreen } from '../room/RoomScreen';
import { ProjectorScreen } from './ProjectorScreen';

export function RoomOrProjector(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isScreen = useAppSelector((state) => selectSeat(state)?.screen !== undefined);
  // A browser has one seat, so a second tab cannot be the screen.
  const isSeatedOtherwise = useAppSelector(
    ({ invitation }) => !isScreen && invitation !== 'broken' && invitation?.screen === true,
  );
  useEffect(() => {
    if (!isSeatedOtherwise) return;
    dispatch(invitationChanged(null));
    notify(t('join.screen.alreadySeated'));
  }, [isSeatedOtherwise, dispatch, t]);
  return isScreen ? <ProjectorScreen /> : <RoomScreen />;
}
