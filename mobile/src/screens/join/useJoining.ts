import { TIMINGS } from '@paperless/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Failure, PASSWORD_REFUSALS } from '../../api/failure';
import { clearMessages, notify } from '../../components/notify';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useMeetings } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { describeFailure } from '../../i18n/failures';
import type { SeatState } from '../../store/seatSlice';

export interface Prompt {
  meetingId: string;
  error?: string;
  /** A reading of `performance.now()`. */
  lockedUntil?: number;
}

export type AtTheDoor = Extract<SeatState, { stage: 'waiting' | 'refused' }>;

interface Joining {
  joiningId: string | null;
  prompt: Prompt | null;
  door: AtTheDoor | null;
  join: (meetingId: string, password?: string) => void;
  joinAsScreen: (meetingId: string) => void;
  /** Closes the prompt, and takes back a request that is on its way or waiting at the door. */
  cancel: () => void;
}

/** Null where the password is not what stands in the way. */
function promptAfter(error: unknown, meetingId: string, typed: boolean): Prompt | null {
  if (!(error instanceof Failure)) return null;
  const { triesLeft, retryAfterMs = TIMINGS.passwordLock } = error.details;
  switch (error.code) {
    case 'passwordNeeded':
      return { meetingId };
    case 'wrongPassword':
      return { meetingId, error: i18n.t('join.password.wrong', { triesLeft }) };
    case 'joinLocked':
      return { meetingId, lockedUntil: performance.now() + retryAfterMs };
    case 'meetingEnded':
    case 'turnedAway':
    case 'unknownMeeting':
      return null;
    default:
      // The prompt stays, and with it what was typed.
      return typed ? { meetingId, error: describeFailure(error) } : null;
  }
}

/**
 * A tap always asks the server first. It then says whether a password is needed at all, and how
 * long a lock has left, so the countdown outlives a restart without being stored.
 */
export function useJoining(): Joining {
  const meetings = useMeetings();
  const [joiningId, setJoiningId] = useState<string | null>(null);
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const request = useRef<AbortController>(null);
  // Kept for the tries that follow, as with a password.
  const screenIn = useRef<string>(null);

  async function join(meetingId: string, password?: string): Promise<void> {
    if (joiningId !== null) return;
    request.current = new AbortController();
    const { signal } = request.current;
    setJoiningId(meetingId);
    clearMessages();
    try {
      const screen =
        screenIn.current === meetingId ? { name: i18n.t('join.screen.name') } : undefined;
      await meetings.join(meetingId, password, signal, screen);
      setPrompt(null);
    } catch (error) {
      if (signal.aborted) return;
      const next = promptAfter(error, meetingId, password !== undefined);
      setPrompt(next);
      if (!next) notify(describeFailure(error), 'danger');
    } finally {
      setJoiningId(null);
    }
  }

  const seat = useAppSelector((state) => state.seat);
  // The meeting has begun, or the door has forgotten this device.
  const needsPassword = seat.stage === 'refused' && PASSWORD_REFUSALS.includes(seat.code);
  // After a reload at the door.
  useEffect(() => {
    if (seat.stage === 'waiting' && seat.seat.screen) screenIn.current = seat.seat.meetingId;
  }, [seat]);
  const askAgain = useEffectEvent(join);
  useEffect(() => void (needsPassword && askAgain(seat.meetingId)), [needsPassword, seat]);

  return {
    joiningId,
    prompt,
    door: seat.stage === 'waiting' || (seat.stage === 'refused' && !needsPassword) ? seat : null,
    join: useLatestCallback((meetingId, password) => void join(meetingId, password)),
    joinAsScreen: (meetingId) => {
      screenIn.current = meetingId;
      void join(meetingId);
    },
    cancel: () => {
      screenIn.current = null;
      request.current?.abort();
      setPrompt(null);
      if (seat.stage === 'waiting') void meetings.leave();
      if (seat.stage === 'refused') meetings.dismissExit();
    },
  };
}
