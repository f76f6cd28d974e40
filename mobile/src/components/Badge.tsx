import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON, RADIUS, SPACE, toneColors, useColors, type Tone } from '../theme';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: Props): ReactElement {
  const { ink, wash } = toneColors(useColors(), tone);
  return (
    <View style={[styles.badge, { backgroundColor: wash }]}>
      {Icon && <Icon size={ICON.small} color={ink} />}
      <Text size="small" weight="medium" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1 },
});
