import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTextScale } from '../../platform/access/textScale';
import { RADIUS, SPACE, useColors } from '../../theme';

const LEAST_WIDTH = 220;

interface Props {
  label: string;
  hint: string;
  icon: LucideIcon;
  filled?: boolean;
  onPress: () => void;
}

export function HomeButton({ label, hint, icon: Icon, filled, onPress }: Props): ReactElement {
  const colors = useColors();
  const flexBasis = LEAST_WIDTH * useTextScale();
  const frame = filled
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.button, frame, { flexBasis }]}
    >
      <Icon size={SPACE.xxl} color={filled ? colors.onFill : colors.accentText} />
      <Text size="heading" role="none" color={filled ? 'onFill' : 'text'}>
        {label}
      </Text>
      <Text size="small" color={filled ? 'onFill' : 'muted'}>
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACE.sm,
    padding: SPACE.xl,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
});
