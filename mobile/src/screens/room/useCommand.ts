import type { RoomCommand } from '@paperless/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { failureCode } from '../../api/failure';
import { notify } from '../../components/notify';
import { useAttendance } from '../../hooks/useMeetings';
import { describeFailure } from '../../i18n/failures';

/** Resolves to whether the server took the command. If not, the user has been told why. */
type Send = (command: RoomCommand, signal?: AbortSignal) => Promise<boolean>;

export function useSend(): Send {
  const attendance = useAttendance();
  return useCallback(
    (command, signal) =>
      attendance.send(command, signal).then(
        () => true,
        (error: unknown) => {
          if (failureCode(error) !== 'cancelled') notify(describeFailure(error), 'danger');
          return false;
        },
      ),
    [attendance],
  );
}

/** For a button that must not be pressed again before the server has answered. */
export function useCommand(): { send: Send; busy: boolean } {
  const send = useSend();
  const [busy, setBusy] = useState(false);
  return {
    busy,
    send: (command, signal) => {
      setBusy(true);
      return send(command, signal).finally(() => setBusy(false));
    },
  };
}

/**
 * For a sheet that stays until its command is answered, so that closing it means Cancel. That, or
 * `takeBack`, stops every command of it that has not gone out.
 */
export function useCancellable(): { send: Send; busy: boolean; takeBack: () => void } {
  const { send, busy } = useCommand();
  const pending = useRef<AbortController>(null);
  const takeBack = useCallback(() => {
    pending.current?.abort();
    pending.current = null;
  }, []);
  useEffect(() => takeBack, [takeBack]);
  return {
    busy,
    takeBack,
    send: (command) => send(command, (pending.current ??= new AbortController()).signal),
  };
}
