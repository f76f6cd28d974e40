import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { browserLink } from '../../api/invitation';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { useTextScale } from '../../platform/access/textScale';
import { SPACE, useColors } from '../../theme';
import { QrCode } from '../join/QrCode';
import { useInviteAddress } from '../join/useInviteAddress';

/** Beside the page, and large enough to be scanned from a seat. */
export function JoinCode(): ReactElement | null {
  const { t } = useTranslation();
  const { card } = useColors();
  const { width, height } = useWindowDimensions();
  const address = useInviteAddress();
  const meeting = useAppSelector(({ room }) => room.meeting);
  const textScale = useTextScale();
  if (!address) return null;
  const link = browserLink(address);
  const side = Math.round(Math.min(width / 3, height / 2));
  return (
    <View style={[styles.panel, { width: side + 2 * SPACE.xl, backgroundColor: card }]}>
      <Text size="title" centered numberOfLines={2}>
        {meeting?.title}
      </Text>
      <QrCode value={link} side={side / Math.max(1, textScale)} label={t('join.invite.code')} />
      <Text centered>{t(meeting?.locked ? 'join.screen.scanLocked' : 'join.screen.scan')}</Text>
      <Text size="small" color="muted" centered testID="invite-link">
        {link}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'center', gap: SPACE.md, padding: SPACE.xl },
});
