import Link from 'lucide-react-native/icons/link-2';
import LinkOff from 'lucide-react-native/icons/link-2-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAttendance } from '../../hooks/useMeetings';
import { useAppSelector } from '../../hooks/useStore';
import { useWindowShape } from '../../hooks/useWindowShape';
import { selectPresents, selectSynced } from '../../store/selectors';
import { ICON, RADIUS, SPACE, useColors } from '../../theme';
import { selectDocument, selectPlaceName, selectView } from './roomSelectors';

/** Says where the presenter is, which is where a tap leads. */
function FreeButton(): ReactElement {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const { warning, warningWash } = useColors();
  const isNarrow = useWindowShape() === 'narrow';
  const place = useAppSelector((state) => {
    const { materialId, page } = state.room.shared.view;
    const { name, kind } = selectDocument(state, materialId) ?? {};
    if (name === undefined || kind === 'mp4') return selectPlaceName(state, { materialId, page });
    if (materialId === selectView(state).materialId) return t('viewer.page', { page });
    return t('viewer.pageIn', { page, name });
  });
  return (
    <Touchable
      testID="sync-badge"
      accessibilityHint={t('room.freeHint')}
      onPress={() => views.follow()}
      style={[
        styles.free,
        isNarrow && styles.narrow,
        { backgroundColor: warningWash, borderColor: warning },
      ]}
    >
      {!isNarrow && <LinkOff size={ICON.small} color={warning} />}
      <View style={styles.lines}>
        <Text size="small" weight="semibold" color="warning">
          {t('room.free')}
        </Text>
        <Text size="caption" color="warning" numberOfLines={1}>
          {t('viewer.presenterAt', { place })}
        </Text>
      </View>
    </Touchable>
  );
}

export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const { views } = useAttendance();
  const synced = useAppSelector(selectSynced);
  const presents = useAppSelector(selectPresents);
  const status = useAppSelector(({ connection }) => connection.status);
  if (!synced) return <FreeButton />;
  const badge =
    status === 'online' ? (
      <Badge label={t('room.synced')} tone="success" icon={Link} />
    ) : (
      <Badge label={t(`offline.badge.${status}`)} icon={WifiOff} />
    );
  if (presents) {
    return (
      <View testID="sync-badge" style={styles.badge}>
        {badge}
      </View>
    );
  }
  return (
    <Touchable
      testID="sync-badge"
      accessibilityHint={t('room.syncedHint')}
      onPress={() => views.browse()}
      style={styles.badge}
    >
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 100, justifyContent: 'center', borderRadius: RADIUS.control },
  free: {
    maxWidth: '26%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  narrow: { maxWidth: '34%', paddingHorizontal: SPACE.sm },
  lines: { flexShrink: 1 },
});
