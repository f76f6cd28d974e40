import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { MinutesField, minutesItems } from '../ending/MinutesFields';
import type { SheetProps } from './sheets';

export function MinutesSheet({ onClose }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const summary = useAppSelector(({ summaries, room }) => summaries[room.meeting?.id ?? '']);
  // The focus stays where the clerk writes when the presenter moves on.
  const [current] = useState(useAppSelector(({ room }) => room.agendaItem));
  if (!summary) return null;
  const items = minutesItems(summary);
  return (
    <Sheet
      title={t('clerk.minutes.title')}
      onClose={onClose}
      footer={<Button look="primary" label={t('tools.textNote.done')} onPress={onClose} />}
    >
      <Text color="muted">{t('clerk.minutes.hint')}</Text>
      {items.map((item) => (
        <MinutesField
          key={item}
          summary={summary}
          item={item}
          autoFocus={item === (current ?? items[0])}
        />
      ))}
    </Sheet>
  );
}
