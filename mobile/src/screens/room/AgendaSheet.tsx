import type { Vote } from '@paperless/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AgendaList } from '../../components/AgendaList';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { SPACE } from '../../theme';
import { RowList } from './RowList';
import type { SheetProps } from './sheets';
import { TallyBars } from './TallyBars';

const renderResult = ({ subject, tally }: Vote): ReactElement => (
  <Card>
    <Text weight="medium">{subject}</Text>
    {tally && <TallyBars tally={tally} />}
  </Card>
);

export function AgendaSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const agenda = useAppSelector(({ room }) => room.meeting?.agenda) ?? [];
  const closed = useAppSelector(({ room }) => room.votes).filter(({ state }) => state === 'closed');
  const header = (
    <>
      {agenda.length === 0 ? (
        <Text color="muted">{t('tools.agenda.none')}</Text>
      ) : (
        <AgendaList items={agenda} />
      )}
      <Text role="heading" weight="semibold" style={{ marginTop: SPACE.md }}>
        {t('tools.agenda.results')}
      </Text>
      {closed.length === 0 && <Text color="muted">{t('tools.agenda.noResults')}</Text>}
    </>
  );
  return (
    <Sheet title={t('tools.agenda.title')} onClose={onClose} scrolls={false}>
      <RowList header={header} items={closed} renderRow={renderResult} />
    </Sheet>
  );
}
