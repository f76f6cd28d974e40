import { createContext, use, useState } from 'react';
import type { Meetings } from '../meeting/Meetings';
import type { Attendance } from '../meeting/Attendance';

export const MeetingsContext = createContext<Meetings | null>(null);

export function useMeetings(): Meetings {
  const meetings = use(MeetingsContext);
  if (!meetings) throw new Error('useMeetings needs a MeetingsContext');
  return meetings;
}

/** For screens that exist only while the device is seated. They keep the attendance they began with. */
export function useAttendance(): Attendance {
  const [attendance] = useState(useMeetings().attendance);
  if (!attendance) throw new Error('useAttendance needs a seat');
  return attendance;
}
