import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Later } from '../../components/Later';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { useWindowShape } from '../../hooks/useWindowShape';
import { useTextScale } from '../../platform/access/textScale';
import { selectOnline } from '../../store/selectors';
import { SPACE, TARGET, useColors } from '../../theme';
import { CurrentItem } from './CurrentItem';
import { PaneTabs } from './MaterialTabs';
import { PresenterName } from './PresenterName';
import { selectDocuments, selectView } from './roomSelectors';
import { SealMark } from './Seal';
import type { OpensSheets } from './sheets';
import { SyncBadge } from './SyncBadge';

/** The title and the buttons, and a usual tab. Tabs that would not fit get a line of their own. */
const FIXED_WIDTH = 560;
const TAB_WIDTH = 135;

export const RoomHeader = memo(function RoomHeader({ onOpen }: OpensSheets): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const tabs = useAppSelector((state) => selectDocuments(state).length);
  const shape = useWindowShape();
  const width = useWindowDimensions().width / useTextScale();
  // A phone on its side has no height for a second line.
  const isWide = shape === 'low' || width >= FIXED_WIDTH + tabs * TAB_WIDTH;
  // In a split each pane has its own tabs.
  const hasTabs = useAppSelector((state) => !selectView(state).split);
  const title = useAppSelector(({ room }) => room.meeting?.title);
  const seats = useAppSelector((state) => {
    const { attendees, meeting } = state.room;
    // Offline there is no knowing who is there.
    return `${selectOnline(state) ? attendees.length : '–'}/${meeting?.maxDevices ?? ''}`;
  });
  return (
    <View
      style={[
        styles.header,
        shape !== 'tablet' && styles.tight,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <View style={styles.line}>
        <View style={[styles.title, hasTabs && isWide ? styles.shortTitle : styles.longTitle]}>
          <Text role="heading" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <PresenterName />
          <CurrentItem />
        </View>
        <Later>
          {hasTabs && isWide && <PaneTabs side="left" onOpen={onOpen} />}
          <Button
            look="plain"
            icon={UserPlus}
            iconOnly={shape !== 'tablet'}
            label={t('room.invite')}
            onPress={() => onOpen('invite')}
            style={styles.compact}
          />
          <Button
            testID="attendee-count"
            look="plain"
            icon={Users}
            label={seats}
            aria-label={t('room.attendeeCount', { seats })}
            onPress={() => onOpen('attendees')}
            style={styles.compact}
          />
          <SealMark onOpen={onOpen} />
          <SyncBadge />
        </Later>
      </View>
      {hasTabs && !isWide && (
        <View style={styles.line}>
          <Later>
            <PaneTabs side="left" onOpen={onOpen} />
          </Later>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderBottomWidth: 1 },
  tight: { paddingHorizontal: SPACE.xs, paddingVertical: 0 },
  line: {
    minHeight: TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 2,
  },
  title: { marginHorizontal: SPACE.sm },
  shortTitle: { maxWidth: '20%' },
  longTitle: { flex: 1 },
  compact: { paddingHorizontal: SPACE.sm },
});
