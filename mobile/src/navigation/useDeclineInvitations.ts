import { useEffect } from 'react';
import { Failure } from '../api/failure';
import { notify } from '../components/notify';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { describeFailure } from '../i18n/failures';
import { invitationChanged } from '../store/invitationSlice';
import { selectSeat } from '../store/selectors';

/** A seated device stays where it is. */
export function useDeclineInvitations(): void {
  const dispatch = useAppDispatch();
  const invitation = useAppSelector((state) => state.invitation);
  const seatedIn = useAppSelector((state) => selectSeat(state)?.meetingId);
  useEffect(() => {
    if (!invitation || seatedIn === undefined) return;
    dispatch(invitationChanged(null));
    if (invitation === 'broken' || invitation.meetingId !== seatedIn)
      notify(describeFailure(new Failure('alreadySeated')), 'danger');
  }, [invitation, seatedIn, dispatch]);
}
