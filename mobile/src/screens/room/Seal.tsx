import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isEncrypted } from '../../api/serverAddress';
import { Badge } from '../../components/Badge';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../hooks/useStore';
import { useWindowShape } from '../../hooks/useWindowShape';
import type { AppState } from '../../store';
import { selectSeat } from '../../store/selectors';
import { ICON, RADIUS, useColors } from '../../theme';
import type { OpensSheets, SheetProps } from './sheets';

const selectSealed = ({ room }: AppState): boolean => Boolean(room.meeting?.keyCheck);

export function SealMark({ onOpen }: OpensSheets): ReactElement {
  const { t } = useTranslation();
  const sealed = useAppSelector(selectSealed);
  const colors = useColors();
  const hasRoom = useWindowShape() === 'tablet';
  const label = t(sealed ? 'common.seal.sealed' : 'common.seal.notSealed');
  const Icon = sealed ? ShieldCheck : ShieldOff;
  return (
    <Touchable
      testID="seal-mark"
      aria-label={label}
      onPress={() => onOpen('seal')}
      style={styles.mark}
    >
      {hasRoom ? (
        <Badge label={label} tone={sealed ? 'neutral' : 'warning'} icon={Icon} />
      ) : (
        <Icon size={ICON.regular} color={sealed ? colors.muted : colors.warning} />
      )}
    </Touchable>
  );
}

export function SealSheet({ onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const sealed = useAppSelector(selectSealed);
  const isPlainHttp = useAppSelector((state) => !isEncrypted(selectSeat(state)?.serverUrl ?? ''));
  return (
    <Sheet title={t(sealed ? 'common.seal.sealed' : 'common.seal.notSealed')} onClose={onClose}>
      <Text>{t(sealed ? 'common.seal.meaning' : 'common.seal.notSealedMeaning')}</Text>
      {isPlainHttp && (
        <Text color="muted">
          {t(sealed ? 'common.seal.plainHttp' : 'common.seal.notSealedPlainHttp')}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
