import { characterCount, tidyText, type RoomCommand } from '@paperless/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { waitsForConnection } from '../../store/connectionSlice';
import type { TypingProps } from './sheets';
import { useCancellable, useSend } from './useCommand';

interface Submission {
  submit: () => void;
  busy: boolean;
  error?: string;
}

/** Sends a typed text, and clears it once the server has it or the outbox keeps it. */
export function useSubmission(
  { typed, onTyped }: TypingProps,
  { whenEmpty, limit }: { whenEmpty: string; limit: number },
  commandFor: (text: string) => RoomCommand,
): Submission {
  const { t } = useTranslation();
  const { send, busy } = useCancellable();
  const queue = useSend();
  const [triedEmpty, setTriedEmpty] = useState(false);
  const text = tidyText(typed);
  const length = characterCount(text);
  const submit = async (): Promise<void> => {
    setTriedEmpty(length === 0);
    if (busy || length === 0 || length > limit) return;
    const command = commandFor(text);
    if (waitsForConnection(command)) {
      // Left in the field, it would be sent again and arrive twice.
      onTyped('');
      if (!(await queue(command))) onTyped(typed);
    } else if (await send(command)) onTyped('');
  };
  const missing = triedEmpty && length === 0 ? whenEmpty : undefined;
  const error = length > limit ? t('tools.tooLong', { limit, length }) : missing;
  return { submit: () => void submit(), busy, error };
}
