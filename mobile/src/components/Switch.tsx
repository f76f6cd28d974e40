import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useColors } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

const KNOB = 24;

/** The whole line is the target. React Native's own switch is 20 px high in a browser. */
export function Switch({ label, value, onChange }: Props): ReactElement {
  const colors = useColors();
  const track = value
    ? { backgroundColor: colors.accent, alignItems: 'flex-end' as const }
    : { backgroundColor: colors.fieldBorder };
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, track]}>
        <View style={[styles.knob, { backgroundColor: colors.onFill }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  label: { flex: 1 },
  track: { width: 2 * KNOB + SPACE.xs, padding: SPACE.xs - 1, borderRadius: KNOB },
  knob: { width: KNOB, height: KNOB, borderRadius: KNOB },
});
