import { characterCount, tidyText, type RoomCommand } from '@paperless/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TypingProps } from './sheets';
import { useCommand } from './useCommand';

interface Submission {
  submit: () => void;
  busy: boolean;
  error?: string;
}

/** Sends a typed question, and clears it only once the server has it. */
export function useSubmission(
  { typed, onTyped }: TypingProps,
  { whenEmpty, limit }: { whenEmpty: string; limit: number },
  commandFor: (text: string) => RoomCommand,
): Submission {
  const { t } = useTranslation();
  const { send, busy } = useCommand();
  const [triedEmpty, setTriedEmpty] = useState(false);
  const text = tidyText(typed);
  const length = characterCount(text);
  const submit = async (): Promise<void> => {
    setTriedEmpty(length === 0);
    if (busy || length === 0 || length > limit) return;
    if (await send(commandFor(text))) onTyped('');
  };
  const missing = triedEmpty && length === 0 ? whenEmpty : undefined;
  const error = length > limit ? t('tools.tooLong', { limit, length }) : missing;
  return { submit: () => void submit(), busy, error };
}
