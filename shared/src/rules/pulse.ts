import type { ViewState } from '../model';
import { fitView } from '../views';
import type { LiveMeeting, Meeting } from './meeting';
import { opensTerm } from './presenting';

/** What changes too often to commit each time. Pulses only move forward, so any order merges. */
export interface Pulse {
  view: ViewState;
  viewAt: number;
  activeAt: number;
  heardAt: Record<string, number>;
}

type Shown = Pick<Pulse, 'view' | 'viewAt'>;

export function pulseOf({ view, viewAt, activeAt, seats }: LiveMeeting): Pulse {
  const heardAt = Object.fromEntries(seats.map((seat) => [seat.deviceId, seat.lastSeen]));
  return { view, viewAt, activeAt, heardAt };
}

function laterOf(first: Shown, second: Shown): Shown {
  const [lower, higher] = second.view.seq > first.view.seq ? [first, second] : [second, first];
  // A term opens on a copy of the view, and a state still on its way may be newer than that copy.
  return opensTerm(higher.view) && lower.viewAt > higher.viewAt
    ? { view: { ...lower.view, seq: higher.view.seq }, viewAt: lower.viewAt }
    : higher;
}

export function withPulse(meeting: Meeting, pulse: Pulse | null): Meeting {
  if (meeting.state === 'ended' || !pulse) return meeting;
  const { view, viewAt } = laterOf(meeting, pulse);
  const activeAt = Math.max(meeting.activeAt, pulse.activeAt);
  const seats = meeting.seats.map((seat) => {
    const lastSeen = pulse.heardAt[seat.deviceId] ?? 0;
    return lastSeen > seat.lastSeen ? { ...seat, lastSeen } : seat;
  });
  // A state can be on its way while the file that it shows is withdrawn.
  return { ...meeting, seats, view: fitView(view, meeting), viewAt, activeAt };
}
