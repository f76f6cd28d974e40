import { useEffect, useState } from 'react';
import { fetchInviteUrl } from '../../api/invitation';
import type { MeetingAddress } from '../../api/meetings';
import { useAppSelector } from '../../hooks/useStore';

/** This device's meeting or draft as others reach it. Null until the server has had its say. */
export function useInviteAddress(): MeetingAddress | null {
  const seat = useAppSelector(({ seat }) => ('seat' in seat ? seat.seat : null));
  const ownUrl = seat?.serverUrl;
  const [serverUrl, setServerUrl] = useState<string>();
  useEffect(() => {
    if (ownUrl) void fetchInviteUrl(ownUrl).then(setServerUrl);
  }, [ownUrl]);
  return seat && serverUrl ? { serverUrl, meetingId: seat.meetingId } : null;
}
