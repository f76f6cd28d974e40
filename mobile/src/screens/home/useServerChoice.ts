import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { checkServer } from '../../api/serverCheck';
import { useAppDispatch } from '../../hooks/useStore';
import { serverChosen } from '../../store/deviceSlice';

interface ServerChoice {
  choose: (typed: string) => void;
  busy: boolean;
  problem?: string;
}

/** Stores an address only once a server of ours has answered there. */
export function useServerChoice(onChosen?: () => void): ServerChoice {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<Omit<ServerChoice, 'choose'>>({ busy: false });
  async function choose(typed: string): Promise<void> {
    setState({ busy: true });
    const outcome = await checkServer(typed);
    if ('problem' in outcome)
      return setState({ busy: false, problem: t(`home.server.problems.${outcome.problem}`) });
    dispatch(serverChosen(outcome.serverUrl));
    onChosen?.();
  }
  return { ...state, choose: (typed) => void choose(typed) };
}
