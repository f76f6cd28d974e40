import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkServer } from '../../api/serverCheck';
import { useAppDispatch } from '../../hooks/useStore';
import { serverChosen } from '../../store/deviceSlice';

interface ServerChoice {
  choose: (typed: string) => void;
  busy: boolean;
  problem?: string;
}

/** Stores an address only once a server of ours has answered there, and its dialog is still open. */
export function useServerChoice(onChosen?: () => void): ServerChoice {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<Omit<ServerChoice, 'choose'>>({ busy: false });
  const awaited = useRef<Promise<unknown>>(null);
  useEffect(() => () => void (awaited.current = null), []);

  async function choose(typed: string): Promise<void> {
    setState({ busy: true });
    const check = checkServer(typed);
    awaited.current = check;
    const outcome = await check;
    if (awaited.current !== check) return;
    if ('problem' in outcome)
      return setState({ busy: false, problem: t(`home.server.problems.${outcome.problem}`) });
    dispatch(serverChosen(outcome.serverUrl));
    onChosen?.();
  }
  return { ...state, choose: (typed) => void choose(typed) };
}
