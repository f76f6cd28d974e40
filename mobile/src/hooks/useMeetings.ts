import { createContext, use, useState } from 'react';
import type { Meetings } from '../meeting/Meetings';
import type { Session } from '../meeting/Session';

export const MeetingsContext = createContext<Meetings | null>(null);

export function useMeetings(): Meetings {
  const meetings = use(MeetingsContext);
  if (!meetings) throw new Error('useMeetings needs a MeetingsContext');
  return meetings;
}

/** For screens that exist only while the device is seated. They keep the session they began with. */
export function useSession(): Session {
  const [session] = useState(useMeetings().session);
  if (!session) throw new Error('useSession needs a seat');
  return session;
}
