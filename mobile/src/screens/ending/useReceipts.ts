import { useEffect, useState } from 'react';
import { useAppInFront } from '../../hooks/useAppInFront';
import { useMeetings } from '../../hooks/useMeetings';
import type { Timer } from '../../meeting/timing';

/** Most receipts arrive within moments of the end; the rest when a device is next opened. */
const FIRST_DELAY_MS = 50;
const LONGEST_DELAY_MS = 3_000;
const SLOWING = 1.4;

/** Asks for receipts for as long as some are missing. Returns whether the last try failed. */
export function useReceipts(meetingId: string, complete: boolean): boolean {
  const { summaries } = useMeetings();
  const [failed, setFailed] = useState(false);
  const inFront = useAppInFront();
  useEffect(() => {
    if (!inFront) return;
    let timer: Timer | undefined;
    let watching = true;
    async function ask(delayMs: number): Promise<void> {
      const answered = await summaries.refreshReceipts(meetingId).then(
        () => true,
        () => false,
      );
      if (!watching) return;
      setFailed(!answered);
      if (complete) return;
      timer = setTimeout(() => void ask(Math.min(delayMs * SLOWING, LONGEST_DELAY_MS)), delayMs);
    }
    void ask(FIRST_DELAY_MS);
    return () => {
      watching = false;
      clearTimeout(timer);
    };
  }, [summaries, meetingId, complete, inFront]);
  return failed && !complete;
}
