import CalendarX from 'lucide-react-native/icons/calendar-x';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { RowList } from '../../components/RowList';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Text } from '../../components/Text';
import { useDocuments } from '../../hooks/useDocuments';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { DeviceNameField } from '../home/DeviceNameField';
import { FollowInvitation } from './FollowInvitation';
import { MeetingRow } from './MeetingRow';
import { PasswordDialog } from './PasswordDialog';
import { useJoining } from './useJoining';
import { useMeetingList } from './useMeetingList';
import { WaitingDialog } from './WaitingDialog';

export function JoinScreen({ navigation }: ScreenProps<'Join'>): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useAppSelector(({ device }) => device.serverUrl);
  const { meetings, ownIds, failure, refreshing, refresh } = useMeetingList(serverUrl);
  const { join, joinAsScreen, joiningId, prompt, door, cancel } = useJoining();
  const documents = useDocuments();
  useEffect(() => documents.warm(), [documents]);
  // Whoever has gone back must not be pulled into the meeting by a late answer.
  useEffect(() => navigation.addListener('beforeRemove', cancel));
  const titleOf = (meetingId: string): string =>
    meetings?.find(({ id }) => id === meetingId)?.title ?? t('join.title');

  const unlisted = failure ? (
    <EmptyState icon={WifiOff} tone="warning" title={t('join.list.failed')} hint={failure}>
      <Button label={t('common.retry')} onPress={refresh} />
    </EmptyState>
  ) : (
    <SkeletonRows />
  );
  const empty = (
    <EmptyState
      icon={CalendarX}
      tone="accent"
      title={t('join.list.empty')}
      hint={t('join.list.emptyHint')}
    />
  );
  return (
    <Screen
      title={t('join.title')}
      onBack={navigation.goBack}
      scrolls={false}
      headerActions={
        <Button look="plain" icon={RefreshCw} label={t('common.refresh')} onPress={refresh} />
      }
      strips={
        meetings &&
        failure !== undefined && <Notice strip icon={WifiOff} text={t('join.list.stale')} />
      }
      overlays={
        <>
          {prompt && serverUrl !== null && (
            <PasswordDialog
              key={prompt.meetingId}
              meeting={{ serverUrl, meetingId: prompt.meetingId }}
              title={titleOf(prompt.meetingId)}
              prompt={prompt}
              busy={joiningId !== null}
              onSubmit={(password) => join(prompt.meetingId, password)}
              onCancel={cancel}
            />
          )}
          {door && (
            <WaitingDialog
              title={titleOf('seat' in door ? door.seat.meetingId : door.meetingId)}
              state={door}
              onClose={cancel}
            />
          )}
          <FollowInvitation join={join} joinAsScreen={joinAsScreen} titleOf={titleOf} />
        </>
      }
    >
      <Card>
        <DeviceNameField />
      </Card>
      <RowList
        fills
        testID="meeting-list"
        items={meetings ?? []}
        refreshing={refreshing}
        onRefresh={refresh}
        header={
          meetings?.length ? (
            <Text role="heading" weight="semibold">
              {t('join.list.pick')}
            </Text>
          ) : null
        }
        empty={meetings ? empty : unlisted}
        renderRow={(item) => (
          <MeetingRow
            {...item}
            own={ownIds.includes(item.id)}
            joining={joiningId === item.id}
            onJoin={join}
          />
        )}
      />
    </Screen>
  );
}
