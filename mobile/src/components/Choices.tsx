import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useColors } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio buttons under their label. */
export function Choices<Value>(props: Props<Value>): ReactElement {
  const { label, options, labelOf, value, onChange } = props;
  const colors = useColors();
  const chosen = { backgroundColor: colors.accentWash, borderColor: colors.accent };
  return (
    <View style={styles.field}>
      <Text size="small" weight="medium">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option, index) => (
          <Button
            key={index}
            role="radio"
            aria-checked={option === value}
            label={labelOf(option)}
            icon={option === value ? CircleDot : Circle}
            style={[styles.option, option === value && chosen]}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  option: { flexGrow: 1, maxWidth: '100%', justifyContent: 'flex-start' },
});
