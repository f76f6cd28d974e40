import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS } from '../platform/fonts';
import { RADIUS, SPACE, TARGET, TYPE, useColors } from '../theme';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A button beside the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text size="small" weight="medium">
        {label}
      </Text>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholderTextColor={colors.muted}
          {...rest}
          style={[
            styles.input,
            rest.multiline && styles.multiline,
            {
              color: colors.text,
              backgroundColor: colors.card,
              borderColor: error ? colors.danger : colors.fieldBorder,
            },
            style,
          ]}
        />
        {trailing}
      </View>
      {note !== undefined && (
        <Text size="small" color={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  input: {
    ...FONTS.regular,
    fontSize: TYPE.body.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  multiline: { minHeight: 2.5 * TARGET, textAlignVertical: 'top' },
});
