import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../hooks/useStore';
import { selectOpenVote } from '../store/selectors';
import { Notice } from './Notice';

/** For every dialog that ends the meeting. */
export function OpenVoteWarning(): ReactElement | null {
  const { t } = useTranslation();
  return useAppSelector(selectOpenVote) ? <Notice text={t('room.end.openVote')} /> : null;
}
