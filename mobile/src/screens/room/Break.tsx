import { LIMITS } from '@paperless/shared';
import Coffee from 'lucide-react-native/icons/coffee';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCountdown } from '../../hooks/useCountdown';
import { useAppSelector } from '../../hooks/useStore';
import { formatTime } from '../../i18n/format';
import { selectHosts } from './roomSelectors';
import type { SheetProps } from './sheets';
import { useCancellable, useSend } from './useCommand';

const LENGTHS_IN_MINUTES = [10, 15, 30, 45, 60, 90, 120, LIMITS.breakMinutes];

/** What this device's clock will read at a moment of `performance.now()`. */
function clockTimeAt(moment: number): string {
  return formatTime(Date.now() + moment - performance.now());
}

export function BreakSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { send, busy } = useCancellable();
  const [minutes, setMinutes] = useState(15);
  const start = async (): Promise<void> => {
    if (await send({ type: 'break', minutes })) onClose();
  };
  return (
    <Sheet
      title={t('tools.break.title')}
      onClose={onClose}
      footer={
        <Button
          look="primary"
          label={t('tools.break.start')}
          busy={busy}
          onPress={() => void start()}
        />
      }
    >
      <Text color="muted">{t('tools.break.hint')}</Text>
      <Choices
        label={t('tools.break.length')}
        options={LENGTHS_IN_MINUTES}
        labelOf={(length) => t('tools.break.minutes', { minutes: length })}
        value={minutes}
        onChange={setMinutes}
      />
    </Sheet>
  );
}

export function BreakStrip(): ReactElement | null {
  const { t } = useTranslation();
  const send = useSend();
  const hosts = useAppSelector(selectHosts);
  const until = useAppSelector(({ room }) => room.break?.until ?? 0);
  const text = useCountdown(until) > 0 && t('tools.break.until', { time: clockTimeAt(until) });
  useAnnouncement(text);
  if (!text) return null;
  return (
    <Notice strip tone="accent" icon={Coffee} text={text}>
      {hosts && (
        <Button label={t('tools.break.end')} onPress={() => void send({ type: 'breakEnd' })} />
      )}
    </Notice>
  );
}
