import type { ListedMeeting } from '@paperless/shared';
import Lock from 'lucide-react-native/icons/lock';
import Presentation from 'lucide-react-native/icons/presentation';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';

interface Props {
  meeting: ListedMeeting;
  own: boolean;
  joining: boolean;
  onPress: () => void;
}

/** A full meeting can still be tapped: the server knows best, and says why not. */
export function MeetingRow({ meeting, own, joining, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, hostName, locked, attendeeCount, maxDevices } = meeting;
  return (
    <Row
      testID="meeting-row"
      icon={Presentation}
      title={title}
      subtitle={t('join.list.host', { name: hostName })}
      aria-busy={joining}
      onPress={onPress}
      trailing={
        <>
          {joining && <ActivityIndicator aria-hidden />}
          {own && <Badge label={t('join.list.own')} tone="success" />}
          {!own && attendeeCount >= maxDevices && (
            <Badge label={t('join.list.full')} tone="warning" />
          )}
          {locked && <Badge label={t('join.list.locked')} icon={Lock} />}
          <Badge label={`${attendeeCount}/${maxDevices}`} icon={Users} />
        </>
      }
    />
  );
}
