import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Failure } from '../../api/failure';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { describeFailure } from '../../i18n/failures';
import { SPACE, useColors } from '../../theme';
import type { AtTheDoor } from './useJoining';

interface Props {
  title: string;
  state: AtTheDoor;
  onClose: () => void;
}

/** What a device at the door waits for, or why its wait is over. */
export function WaitingDialog({ title, state, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const waits = state.stage === 'waiting';
  const text = describeFailure(new Failure(state.code, state));
  useAnnouncement(text);
  return (
    <Sheet
      kind="dialog"
      title={title}
      onClose={onClose}
      footer={<Button label={t(waits ? 'common.cancel' : 'common.close')} onPress={onClose} />}
    >
      <View testID="door-state" style={styles.line}>
        {waits && <ActivityIndicator aria-hidden color={colors.accent} />}
        <Text weight="medium" style={styles.text}>
          {text}
        </Text>
      </View>
      {waits && <Text color="muted">{t(`door.waiting.${state.code}`)}</Text>}
      {waits && state.unreachable && <Notice icon={WifiOff} text={t('join.reconnecting')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
});
