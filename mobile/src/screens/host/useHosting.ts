import { useEffect, useRef, useState } from 'react';
import { failureCode, type FailureCode } from '../../api/failure';
import { useLibrary } from '../../hooks/useLibrary';
import { useMeetings } from '../../hooks/useMeetings';
import { useAppStore } from '../../hooks/useStore';
import { i18n } from '../../i18n';
import { describeFailure } from '../../i18n/failures';
import { StaleFilesError } from '../../library/contents';
import { meetingPrepared } from '../../store/handedOutSlice';
import { describeFileError } from '../library/fileText';
import { retireForm } from './preparedMeetings';
import type { Registration } from './registration';

type Step =
  | { name: 'review'; failure?: string }
  | { name: 'uploading'; fraction: number; stalled: boolean }
  | { name: 'needsKey'; refused: boolean }
  | { name: 'ready'; beginning?: boolean; failure?: string };

export interface Hosting {
  step: Step;
  start: (hostingKey?: string) => void;
  begin: () => void;
  /** Stops the upload or deletes the draft, and returns to the summary. */
  cancel: () => void;
}

/** A draft lapses when it is idle, and another tab clears it away while this one is frozen. */
const DRAFT_GONE: (FailureCode | null)[] = ['meetingEnded', 'unknownMeeting'];

function afterFailure(error: unknown, triedKey: boolean): Step {
  const fileError = describeFileError(error);
  if (fileError) return { name: 'review', failure: `${fileError} ${i18n.t('host.reviewAgain')}` };
  if (failureCode(error) === 'hostingKeyNeeded') return { name: 'needsKey', refused: triedKey };
  return { name: 'review', failure: describeFailure(error) };
}

/** Takes a reviewed meeting through its upload to Begin. Leaving on the way leaves no draft. */
export function useHosting({ files, ...details }: Registration): Hosting {
  const library = useLibrary();
  const meetings = useMeetings();
  const store = useAppStore();
  const [step, setStep] = useState<Step>({ name: 'review' });
  const undo = useRef<() => void>(null);
  const reviewed = useRef(files);
  useEffect(() => () => undo.current?.(), []);

  // A draft that cannot be deleted now expires on the server.
  const deleteDraft = (): void => void meetings.leave().catch(() => undefined);
  const showReady = (): void => setStep({ name: 'ready' });

  const fail = async (error: unknown, triedKey = false): Promise<void> => {
    // The host is told of a change once, and the next start takes the files as they are then.
    if (error instanceof StaleFilesError) reviewed.current = await library.current(files);
    setStep(afterFailure(error, triedKey));
  };

  const start = async (hostingKey?: string, onUploaded = showReady): Promise<void> => {
    const upload = new AbortController();
    const { signal } = upload;
    undo.current = () => upload.abort();
    const onProgress = (fraction: number, stalled = false): void => {
      if (!signal.aborted) setStep({ name: 'uploading', fraction, stalled });
    };
    onProgress(0);
    try {
      if (hostingKey !== undefined) await meetings.setHostingKey(hostingKey);
      const outgoing = await library.outgoing(reviewed.current);
      const since = Date.now();
      if (signal.aborted) return;
      const materialIds = await meetings.prepare(
        { ...details, files: outgoing },
        { onProgress, signal },
      );
      if (signal.aborted) return deleteDraft();
      const { seat } = store.getState();
      const meetingId = seat.stage === 'joining' ? seat.seat.meetingId : null;
      store.dispatch(meetingPrepared({ meetingId, since, files: reviewed.current, materialIds }));
      undo.current = deleteDraft;
      onUploaded();
    } catch (error) {
      if (!signal.aborted) await fail(error, hostingKey !== undefined);
    } finally {
      // After one file fails, the progress of the others would cover the error.
      upload.abort();
    }
  };

  const begin = async (isFresh = false): Promise<void> => {
    // On success the room replaces this screen, which must not delete the meeting.
    undo.current = null;
    setStep({ name: 'ready', beginning: true });
    try {
      await library.demandUnchanged(reviewed.current);
      await meetings.begin();
      retireForm();
    } catch (error) {
      if (error instanceof StaleFilesError) {
        deleteDraft();
        return fail(error);
      }
      if (!isFresh && DRAFT_GONE.includes(failureCode(error))) {
        return start(undefined, () => void begin(true));
      }
      undo.current = deleteDraft;
      setStep({ name: 'ready', failure: describeFailure(error) });
    }
  };

  return {
    step,
    start: (hostingKey) => void start(hostingKey),
    begin: () => void begin(),
    cancel: () => {
      if (step.name === 'ready' && step.beginning) return;
      undo.current?.();
      undo.current = null;
      setStep({ name: 'review' });
    },
  };
}
