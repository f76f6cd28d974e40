import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { AttendeeList } from '../AttendeeList';
import type { SheetProps } from '../sheets';

interface Props extends SheetProps {
  title: string;
  /** It may hold devices that have left. They stay in it, in case they return. */
  withheldFrom: string[];
  busy?: boolean;
  onSave: (deviceIds: string[]) => void;
}

export function WithholdSheet({ title, withheldFrom, busy, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(withheldFrom);
  const ownId = useAppSelector(({ room }) => room.deviceId);
  const guests = useAppSelector(({ room }) => room.attendees).filter(
    ({ deviceId }) => deviceId !== ownId,
  );
  const toggle = (id: string): void =>
    setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      scrolls={false}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button
            look="primary"
            label={t('papers.save')}
            busy={busy}
            onPress={() => onSave(chosen)}
          />
        </>
      }
    >
      <AttendeeList
        attendees={guests}
        header={
          <Text color="muted">
            {t(guests.length > 0 ? 'papers.withholdHint' : 'papers.nobodyYet')}
          </Text>
        }
        renderRow={({ deviceId: id, displayName }) => (
          <Row
            testID="withhold-option"
            role="checkbox"
            aria-checked={chosen.includes(id)}
            selected={chosen.includes(id)}
            icon={chosen.includes(id) ? SquareCheck : Square}
            title={displayName}
            onPress={() => toggle(id)}
          />
        )}
      />
    </Sheet>
  );
}
