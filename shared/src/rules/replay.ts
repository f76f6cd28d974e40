import { announce } from './announce';
import { apply } from './apply';
import type { Meeting } from './meeting';
import type { LiveOutcome, Outcome } from './outcomes';
import type { MeetingEvent } from './verdict';

export interface Replayed {
  /** The same object if there were no outcomes. */
  meeting: Meeting;
  events: MeetingEvent[];
}

function isLive(outcome: Outcome): outcome is LiveOutcome {
  const { type } = outcome;
  return type !== 'ended' && type !== 'erasureConfirmed' && type !== 'remainsChanged';
}

/** Applies what happened at one moment, and says who is to be told. It decides nothing. */
export function replay(start: Meeting, outcomes: Outcome[], at: number): Replayed {
  let meeting = start;
  const events: MeetingEvent[] = [];
  for (const outcome of outcomes) {
    const before = meeting;
    meeting = apply(before, outcome, at);
    if (isLive(outcome) && before.state === 'open' && meeting.state === 'open') {
      events.push(...announce(before, meeting, outcome, at));
    }
  }
  return { meeting, events };
}
