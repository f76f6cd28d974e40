import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { PasswordField } from '../../components/PasswordField';

interface Props {
  refused: boolean;
  onSubmit: (key: string) => void;
  onCancel: () => void;
}

export function HostingKeyDialog({ refused, onSubmit, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const key = typed.trim();
  const submit = (): void => {
    if (key !== '') onSubmit(key);
  };
  return (
    <Dialog
      title={t('host.key.title')}
      message={t('host.key.message')}
      confirm={{ label: t('host.key.continue'), disabled: key === '', onPress: submit }}
      onCancel={onCancel}
    >
      <PasswordField
        label={t('host.key.label')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={refused ? t('host.key.refused') : undefined}
        autoFocus
      />
    </Dialog>
  );
}
