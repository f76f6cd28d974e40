import type { ListedMeeting } from '@paperless/shared';
import Lock from 'lucide-react-native/icons/lock';
import Presentation from 'lucide-react-native/icons/presentation';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';

interface Props extends ListedMeeting {
  own: boolean;
  joining: boolean;
  onJoin: (meetingId: string) => void;
}

/** A full meeting can still be tapped: the server knows best, and says why not. */
export const MeetingRow = memo(function MeetingRow(props: Props): ReactElement {
  const { t } = useTranslation();
  const { id, title, hostName, locked, attendeeCount, maxDevices, own, joining, onJoin } = props;
  return (
    <Row
      testID="meeting-row"
      icon={Presentation}
      title={title}
      subtitle={t('join.list.host', { name: hostName })}
      aria-busy={joining}
      onPress={() => onJoin(id)}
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
});
