import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Projector from 'lucide-react-native/icons/projector';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { appLink, browserLink, screenLink } from '../../api/invitation';
import { isOnThisDevice } from '../../api/serverAddress';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { notify } from '../../components/notify';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { LINK_HANDOVER, passLinkOn } from '../../platform/network/links';
import { useTextScale } from '../../platform/access/textScale';
import { SPACE } from '../../theme';
import { QrCode } from './QrCode';
import { useInviteAddress } from './useInviteAddress';

const LEAST_TEXT_WIDTH = 200;

const KINDS = {
  browser: { linkTo: browserLink, hint: 'join.invite.hint' },
  app: { linkTo: appLink, hint: 'join.invite.appHint' },
  screen: { linkTo: screenLink, hint: 'join.invite.screenHint' },
} as const;

interface Props {
  onClose: () => void;
  /** For a draft, which the store does not hold. */
  hasPassword?: boolean;
}

export function InviteSheet({ onClose, hasPassword }: Props): ReactElement | null {
  const { t } = useTranslation();
  const address = useInviteAddress();
  const locked = useAppSelector(({ room }) => hasPassword ?? room.meeting?.locked);
  const [kind, setKind] = useState<keyof typeof KINDS>('browser');
  const minWidth = LEAST_TEXT_WIDTH * useTextScale();
  if (!address) return null;
  const link = KINDS[kind].linkTo(address);

  const passOn = (): void =>
    void passLinkOn(link).then(
      () => LINK_HANDOVER === 'copy' && notify(t('join.invite.copied'), 'success'),
      () => notify(t('join.invite.notPassed'), 'danger'),
    );

  return (
    <Sheet
      title={t('join.invite.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            look="quiet"
            label={t(kind === 'browser' ? 'join.invite.forApp' : 'join.invite.forBrowser')}
            onPress={() => setKind(kind === 'browser' ? 'app' : 'browser')}
          />
          {kind !== 'screen' && (
            <Button
              look="quiet"
              icon={Projector}
              label={t('join.invite.forScreen')}
              onPress={() => setKind('screen')}
            />
          )}
          <Button
            look="primary"
            icon={LINK_HANDOVER === 'copy' ? Copy : Share}
            label={t(`join.invite.${LINK_HANDOVER}`)}
            onPress={passOn}
          />
        </>
      }
    >
      {isOnThisDevice(address.serverUrl) && (
        <Notice icon={TriangleAlert} text={t('join.invite.localhost')} />
      )}
      <View style={styles.columns}>
        <QrCode value={link} label={t('join.invite.code')} />
        <View style={[styles.words, { minWidth }]}>
          <Text color="muted">{t(KINDS[kind].hint)}</Text>
          <Text selectable size="small" weight="medium" testID="invite-link">
            {link}
          </Text>
        </View>
      </View>
      {locked && <Notice tone="neutral" icon={Lock} text={t('join.invite.password')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
  },
  words: { flex: 1, gap: SPACE.md },
});
