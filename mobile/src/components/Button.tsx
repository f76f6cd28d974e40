import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ICON, RADIUS, SPACE, useColors, type Palette } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ColorName = keyof Palette;

const LOOKS = {
  primary: { ink: 'onFill', fill: 'accent', edge: 'accent' },
  danger: { ink: 'onFill', fill: 'danger', edge: 'danger' },
  secondary: { ink: 'text', fill: 'card', edge: 'border' },
  quiet: { ink: 'accentText' },
  plain: { ink: 'text' },
} satisfies Record<string, { ink: ColorName; fill?: ColorName; edge?: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** Shows the icon alone; the label then serves screen readers. */
  iconOnly?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  look = 'secondary',
  icon: Icon,
  iconOnly,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { ink, fill, edge }: { ink: ColorName; fill?: ColorName; edge?: ColorName } = LOOKS[look];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[
        styles.button,
        !iconOnly && styles.labelled,
        fill && edge && { backgroundColor: colors[fill], borderColor: colors[edge] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Icon && <Icon size={ICON.regular} color={colors[ink]} />
      )}
      {!iconOnly && (
        <Text weight="medium" color={ink} centered style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  labelled: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
