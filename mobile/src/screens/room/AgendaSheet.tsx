import type { Vote } from '@paperless/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowList } from '../../components/RowList';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { numbered } from '../../i18n/agenda';
import { selectPresents } from '../../store/selectors';
import { SPACE } from '../../theme';
import { BreakSheet } from './Break';
import { selectAgenda } from './chairSelectors';
import { selectDocument, selectHosts } from './roomSelectors';
import type { SheetProps } from './sheets';
import { useSend } from './useCommand';
import { VoteResult } from './VoteSheet';

interface ItemProps extends SheetProps {
  index: number;
  title: string;
}

/** The presenter's tap takes the room there. Anyone else's opens the item's page for themselves. */
function AgendaItem({ index, title, onClose }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const attendance = useAttendance();
  const send = useSend();
  const presents = useAppSelector(selectPresents);
  const isCurrent = useAppSelector(({ room }) => room.agendaItem === index);
  const link = useAppSelector(({ room }) => room.meeting?.agendaLinks[index]);
  const paper = useAppSelector((state) => link && selectDocument(state, link.materialId));
  // The paper may have been replaced by a shorter one.
  const page = Math.min(link?.page ?? 1, paper?.pageCount ?? 1);
  const go = (): void => {
    if (presents) {
      void send({ type: 'agendaItem', agendaItem: index });
      // Out of any looking ahead, or the room would not come along.
      attendance.views.follow();
    }
    if (paper) attendance.views.jump({ materialId: paper.id, page });
    onClose();
  };
  return (
    <Row
      testID="agenda-item"
      title={title}
      subtitle={paper ? t('room.place', { name: paper.name, page }) : undefined}
      selected={isCurrent}
      trailing={isCurrent ? <Badge label={t('tools.agenda.current')} tone="accent" /> : undefined}
      onPress={presents || paper ? go : undefined}
    />
  );
}

const renderResult = (vote: Vote): ReactElement => <VoteResult {...vote} />;

export function AgendaSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const agenda = useAppSelector(selectAgenda);
  const presents = useAppSelector(selectPresents);
  const hosts = useAppSelector(selectHosts);
  const closed = useAppSelector(({ room }) => room.votes).filter(({ state }) => state === 'closed');
  const [callsBreak, setCallsBreak] = useState(false);
  if (callsBreak) return <BreakSheet onClose={onClose} />;
  const header = (
    <>
      {agenda.length === 0 && <Text color="muted">{t('tools.agenda.none')}</Text>}
      {agenda.length > 0 && presents && <Text color="muted">{t('tools.agenda.hint')}</Text>}
      {numbered(agenda).map((title, index) => (
        <AgendaItem key={index} index={index} title={title} onClose={onClose} />
      ))}
      <Text role="heading" weight="semibold" style={{ marginTop: SPACE.md }}>
        {t('tools.agenda.results')}
      </Text>
      {closed.length === 0 && <Text color="muted">{t('tools.agenda.noResults')}</Text>}
    </>
  );
  return (
    <Sheet
      title={t('tools.agenda.title')}
      onClose={onClose}
      scrolls={false}
      footer={
        hosts && (
          <Button
            icon={Coffee}
            label={t('tools.break.title')}
            onPress={() => setCallsBreak(true)}
          />
        )
      }
    >
      <RowList header={header} items={closed} renderRow={renderResult} />
    </Sheet>
  );
}
