import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../api/failure';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppSelector } from '../hooks/useStore';
import { describeFailure } from '../i18n/failures';
import { Notice } from './Notice';
import { Text } from './Text';

export function ConnectionStrip(): ReactElement | null {
  const { t } = useTranslation();
  const isLost = useAppSelector(({ connection }) => connection.status === 'reconnecting');
  const turnedAway = useAppSelector(({ connection }) => connection.turnedAway);
  const [wasLost, setWasLost] = useState(false);
  if (isLost && !wasLost) setWasLost(true);
  useAnnouncement(wasLost && t(isLost ? 'join.connectionLost' : 'join.connectionBack'));
  if (!isLost) return null;
  return (
    <Notice strip icon={WifiOff} text={t('join.reconnecting')}>
      {turnedAway && (
        <Text size="small" color="warning" style={{ flexShrink: 1 }}>
          {describeFailure(new Failure(turnedAway))}
        </Text>
      )}
    </Notice>
  );
}
