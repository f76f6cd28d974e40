import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaList } from '../../components/AgendaList';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { SPACE } from '../../theme';
import type { SheetProps } from './sheets';
import { TallyBars } from './TallyBars';

export function AgendaSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const agenda = useAppSelector(({ room }) => room.meeting?.agenda) ?? [];
  const closed = useAppSelector(({ room }) => room.votes).filter(({ state }) => state === 'closed');
  return (
    <Sheet title={t('tools.agenda.title')} onClose={onClose}>
      {agenda.length === 0 ? (
        <Text color="muted">{t('tools.agenda.none')}</Text>
      ) : (
        <AgendaList items={agenda} />
      )}
      <Text role="heading" weight="semibold" style={{ marginTop: SPACE.md }}>
        {t('tools.agenda.results')}
      </Text>
      {closed.length === 0 && <Text color="muted">{t('tools.agenda.noResults')}</Text>}
      {closed.map(({ id, subject, tally }) => (
        <Card key={id}>
          <Text weight="medium">{subject}</Text>
          {tally && <TallyBars tally={tally} />}
        </Card>
      ))}
    </Sheet>
  );
}
