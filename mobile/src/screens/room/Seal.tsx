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
import type { AppState } from '../../store';
import { selectSeat } from '../../store/selectors';
import { RADIUS } from '../../theme';
import type { OpensSheets, SheetProps } from './sheets';

const selectSealed = ({ room }: AppState): boolean => Boolean(room.meeting?.keyCheck);

export function SealMark({ onOpen }: OpensSheets): ReactElement {
  const { t } = useTranslation();
  const sealed = useAppSelector(selectSealed);
  return (
    <Touchable testID="seal-mark" onPress={() => onOpen('seal')} style={styles.mark}>
      {sealed ? (
        <Badge label={t('common.seal.sealed')} icon={ShieldCheck} />
      ) : (
        <Badge label={t('common.seal.notSealed')} tone="warning" icon={ShieldOff} />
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
  mark: { justifyContent: 'center', borderRadius: RADIUS.control },
});
