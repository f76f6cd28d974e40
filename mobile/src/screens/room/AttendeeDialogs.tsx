import { LIMITS, tidyText, type Attendee } from '@paperless/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { TextField } from '../../components/TextField';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deviceRenamed, isDeviceName } from '../../store/deviceSlice';
import type { SheetProps } from './sheets';
import { useCancellable } from './useCommand';

interface Props extends SheetProps {
  attendee: Attendee;
}

/** Removing also shuts the door; freeing an offline device's seat does not. */
export function UnseatDialog(props: Props & { type: 'remove' | 'freeSeat' }): ReactElement {
  const { t } = useTranslation();
  const { send, busy } = useCancellable();
  const { attendee, type, onClose } = props;
  return (
    <Dialog
      title={t(`door.${type}.title`, { name: attendee.displayName })}
      message={t(`door.${type}.message`)}
      onCancel={onClose}
      confirm={{
        look: 'danger',
        label: t(type === 'remove' ? 'room.attendees.remove' : 'door.free'),
        busy,
        onPress: () => void send({ type, deviceId: attendee.deviceId }).then(onClose),
      }}
    />
  );
}

export function RenameDialog({ attendee, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { send, busy } = useCancellable();
  const { deviceId, displayName: name } = attendee;
  const isOwn = useAppSelector(({ room }) => room.deviceId === deviceId);
  const [typed, setTyped] = useState(name);
  const valid = isDeviceName(typed);
  const save = async (): Promise<void> => {
    const displayName = tidyText(typed);
    if (!valid || busy || !(await send({ type: 'rename', deviceId, displayName }))) return;
    if (isOwn) dispatch(deviceRenamed(displayName));
    onClose();
  };
  return (
    <Dialog
      title={t('door.rename.named', { name })}
      onCancel={onClose}
      confirm={{ label: t('door.rename.save'), busy, onPress: () => void save() }}
    >
      <TextField
        testID="attendee-name"
        label={t(isOwn ? 'door.yourName' : 'door.rename.field')}
        error={valid ? undefined : t('door.rename.invalid', { max: LIMITS.deviceNameChars })}
        value={typed}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={setTyped}
        onSubmitEditing={() => void save()}
      />
    </Dialog>
  );
}
