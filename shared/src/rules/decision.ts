import type { RoomCommand, ServerMessage } from '../protocol';
import { refusal, type Refusal, type RefusalCode } from '../refusals';
import type { LiveMeeting, Meeting, Seat } from './meeting';

/** A message for every connected device, or `only` one, or all `except` one. */
export interface MeetingEvent {
  message: ServerMessage;
  only?: string;
  except?: string;
}

export interface Decision<Next extends Meeting = Meeting> {
  /** The same object if nothing changed. A wrong password is refused and still changes it. */
  meeting: Next;
  events: MeetingEvent[];
  refusal?: Refusal;
}

/** What one kind of room command does, once the sender's seat and role are checked. */
export type RoomRule<Type extends RoomCommand['type']> = (
  meeting: LiveMeeting,
  command: Extract<RoomCommand, { type: Type }>,
  seat: Seat,
  now: number,
) => Decision;

export function accept<Next extends Meeting>(
  meeting: Next,
  ...events: MeetingEvent[]
): Decision<Next> {
  return { meeting, events };
}

export function refuse<Next extends Meeting>(
  meeting: Next,
  code: RefusalCode,
  details?: Parameters<typeof refusal>[1],
): Decision<Next> {
  return { meeting, events: [], refusal: refusal(code, details) };
}

export function andThen<Next extends Meeting>(
  first: Decision<LiveMeeting>,
  step: (meeting: LiveMeeting) => Decision<Next>,
): Decision<Next> {
  const second = step(first.meeting);
  return { ...second, events: [...first.events, ...second.events] };
}

export function reaches(event: MeetingEvent, deviceId: string): boolean {
  return event.only === undefined ? event.except !== deviceId : event.only === deviceId;
}
