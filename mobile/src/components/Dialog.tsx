import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
  /** It appears without the user's doing, perhaps under a finger. */
  unbidden?: boolean;
  children?: ReactNode;
}

/** A question with two answers. It belongs in the `overlays` of a Screen or Stage. */
export function Dialog({
  title,
  message,
  confirm,
  cancelLabel,
  onCancel,
  unbidden,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      kind="dialog"
      title={title}
      onClose={onCancel}
      unbidden={unbidden}
      footer={
        <>
          <Button label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          <Button look="primary" {...confirm} />
        </>
      }
    >
      {message !== undefined && <Text color="muted">{message}</Text>}
      {children}
    </Sheet>
  );
}
