import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS } from '../platform/access/fonts';
import { scalable } from '../platform/access/textScale';
import { ICON, RADIUS, SPACE, TARGET, TYPE, useColors } from '../theme';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field that its icon explains, as a search does. The label then stands inside. */
  icon?: LucideIcon;
  hint?: string;
  error?: string;
  /** A button beside the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon: Icon,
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
      {!Icon && (
        <Text size="small" weight="medium">
          {label}
        </Text>
      )}
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          placeholder={Icon && label}
          placeholderTextColor={colors.muted}
          // Otherwise a browser writes what is typed to its profile, readable, to restore the tab.
          autoComplete="off"
          {...rest}
          style={[
            styles.input,
            Icon && styles.indented,
            rest.multiline && styles.multiline,
            {
              color: colors.text,
              backgroundColor: colors.card,
              borderColor: error ? colors.danger : colors.fieldBorder,
            },
            style,
          ]}
        />
        {Icon && (
          <View style={styles.icon}>
            <Icon size={ICON.regular} color={colors.muted} />
          </View>
        )}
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
    fontSize: scalable(TYPE.body.fontSize),
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  icon: { position: 'absolute', start: SPACE.md, pointerEvents: 'none' },
  indented: { paddingStart: SPACE.md + ICON.regular + SPACE.sm },
  multiline: { minHeight: 2.5 * TARGET, textAlignVertical: 'top' },
});
