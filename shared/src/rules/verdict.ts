import type { RoomCommand, ServerMessage } from '../protocol';
import { refusal, type Refusal, type RefusalCode } from '../refusals';
import type { LiveMeeting, Seat } from './meeting';
import type { Outcome } from './outcomes';

/** A message for every connected device, or `only` one, or all `except` some. */
export interface MeetingEvent {
  message: ServerMessage;
  only?: string;
  except?: string[];
}

export function reaches({ only, except }: MeetingEvent, deviceId: string): boolean {
  return only === undefined ? !except?.includes(deviceId) : only === deviceId;
}

/** What a rule answers. A wrong password is refused and still has an outcome. */
export interface Verdict {
  outcomes: Outcome[];
  refusal?: Refusal;
  /** The answer to a command that only reads. */
  reply?: MeetingEvent;
}

/** What one kind of command does, once the sender's seat and role are checked. */
export type Rule<Type extends RoomCommand['type']> = (
  meeting: LiveMeeting,
  command: Extract<RoomCommand, { type: Type }>,
  seat: Seat,
  now: number,
) => Verdict;

export function accept(...outcomes: Outcome[]): Verdict {
  return { outcomes };
}

export function refuse(reason: RefusalCode | Refusal, ...outcomes: Outcome[]): Verdict {
  return { outcomes, refusal: typeof reason === 'string' ? refusal(reason) : reason };
}
