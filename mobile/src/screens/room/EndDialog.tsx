import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/useStore';
import { selectOpenVote } from '../../store/selectors';
import type { SheetProps } from './sheets';
import { useCommand } from './useCommand';

export function EndDialog({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { send, busy } = useCommand();
  const openVote = useAppSelector(selectOpenVote);
  return (
    <Dialog
      title={t('room.end.title')}
      message={t('room.end.message')}
      onCancel={onClose}
      confirm={{
        testID: 'end-confirm',
        look: 'danger',
        label: t('room.end.action'),
        busy,
        onPress: () => void send({ type: 'end' }),
      }}
    >
      {openVote && <Notice text={t('room.end.openVote')} />}
    </Dialog>
  );
}
