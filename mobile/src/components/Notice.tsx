import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON, RADIUS, SPACE, toneColors, useColors, type Tone } from '../theme';
import { Text } from './Text';

interface Props {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Runs from edge to edge under a header, as the connection strip does. */
  strip?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function Notice({
  text,
  tone = 'warning',
  icon: Icon,
  strip,
  children,
}: Props): ReactElement {
  const { ink, wash } = toneColors(useColors(), tone);
  return (
    <View style={[styles.notice, strip ? styles.strip : styles.box, { backgroundColor: wash }]}>
      {Icon && <Icon size={ICON.small} color={ink} />}
      <Text
        size="small"
        weight="medium"
        role={tone === 'danger' ? 'alert' : undefined}
        style={[strip ? styles.stripText : styles.boxText, { color: ink }]}
      >
        {text}
      </Text>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
  strip: { justifyContent: 'center', paddingVertical: SPACE.sm },
  box: { borderRadius: RADIUS.control, paddingVertical: SPACE.md },
  // A button is taller than a line of text, and needs less margin than it.
  buttons: { maxWidth: '50%', marginVertical: -SPACE.xs },
  stripText: { flexShrink: 1 },
  boxText: { flex: 1 },
});
