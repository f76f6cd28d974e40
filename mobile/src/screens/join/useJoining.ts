import { TIMINGS } from '@paperless/shared';
import { useRef, useState } from 'react';
import { Failure } from '../../api/failure';
import { clearMessages, notify } from '../../components/notify';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { useMeetings } from '../../hooks/useMeetings';
import { i18n } from '../../i18n';
import { describeFailure } from '../../i18n/failures';

export interface Prompt {
  meetingId: string;
  error?: string;
  /** A reading of `performance.now()`. */
  lockedUntil?: number;
}

interface Joining {
  joiningId: string | null;
  prompt: Prompt | null;
  join: (meetingId: string, password?: string) => void;
  /** Closes the prompt, and takes back a request that is still on its way. */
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
    case 'meetingFull':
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

  async function join(meetingId: string, password?: string): Promise<void> {
    if (joiningId !== null) return;
    request.current = new AbortController();
    const { signal } = request.current;
    setJoiningId(meetingId);
    clearMessages();
    try {
      await meetings.join(meetingId, password, signal);
    } catch (error) {
      if (signal.aborted) return;
      const next = promptAfter(error, meetingId, password !== undefined);
      setPrompt(next);
      if (!next) notify(describeFailure(error), 'danger');
    } finally {
      setJoiningId(null);
    }
  }

  return {
    joiningId,
    prompt,
    join: useLatestCallback((meetingId, password) => void join(meetingId, password)),
    cancel: () => {
      request.current?.abort();
      setPrompt(null);
    },
  };
}
