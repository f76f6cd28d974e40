import { useFocusEffect } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { notify } from '../../components/notify';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatDate } from '../../i18n/format';
import { SPACE } from '../../theme';
import {
  deletePrepared,
  listPrepared,
  savePrepared,
  type PreparedMeeting,
} from '../host/preparedMeetings';
import { useTakeUp } from '../host/useTakeUp';

export function PreparedMeetings(): ReactElement | null {
  const { t } = useTranslation();
  const takeUp = useTakeUp();
  const [meetings, setMeetings] = useState<PreparedMeeting[]>([]);
  const listAfter = useCallback(
    (change?: Promise<void>) =>
      void Promise.resolve(change)
        .then(listPrepared)
        .then(setMeetings, () => notify(t('clerk.prepared.failed'), 'danger')),
    [t],
  );
  useFocusEffect(useCallback(() => listAfter(), [listAfter]));
  if (meetings.length === 0) return null;

  const remove = (meeting: PreparedMeeting, title: string): void => {
    listAfter(deletePrepared(meeting.preparedId));
    notify(t('clerk.prepared.deleted', { title }), 'accent', {
      label: t('common.undo'),
      onPress: () => listAfter(savePrepared(meeting)),
    });
  };
  return (
    <View style={styles.list}>
      <Text role="heading" weight="semibold">
        {t('clerk.prepared.title')}
      </Text>
      {meetings.map((meeting) => {
        const title = meeting.title.trim() || t('clerk.prepared.untitled');
        return (
          <Row
            key={meeting.preparedId}
            testID="prepared-meeting"
            icon={CalendarClock}
            title={title}
            subtitle={t('clerk.prepared.savedOn', { date: formatDate(meeting.savedAt) })}
            onPress={() => takeUp(meeting)}
            actions={
              <Button
                look="plain"
                icon={Trash}
                iconOnly
                label={t('clerk.prepared.delete', { title })}
                onPress={() => remove(meeting, title)}
              />
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACE.sm, marginTop: SPACE.sm } });
