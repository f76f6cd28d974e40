import type { RoomCommand } from '@paperless/shared';
import { useCallback, useState } from 'react';
import { notify } from '../../components/notify';
import { useAttendance } from '../../hooks/useMeetings';
import { describeFailure } from '../../i18n/failures';

/** Resolves to whether the server took the command. If not, the user has been told why. */
type Send = (command: RoomCommand) => Promise<boolean>;

export function useSend(): Send {
  const attendance = useAttendance();
  return useCallback(
    (command) =>
      attendance.send(command).then(
        () => true,
        (error: unknown) => {
          notify(describeFailure(error), 'danger');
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
    send: (command) => {
      setBusy(true);
      return send(command).finally(() => setBusy(false));
    },
  };
}
