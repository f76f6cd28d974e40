import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { useWindowShape } from '../../hooks/useWindowShape';
import { useTextScale } from '../../platform/access/textScale';
import { ICON, RADIUS, SPACE, useColors } from '../../theme';

const MAX_SCALE = 1.6;
const WIDTHS = { tablet: 96, low: 84, narrow: undefined };

/** Undefined on an upright phone, where each button is as wide as its label. */
export function useRailButtonWidth(): number | undefined {
  const width = WIDTHS[useWindowShape()];
  const scale = Math.min(useTextScale(), MAX_SCALE);
  return width && width * scale;
}

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: LucideIcon;
  /** Given for a tool that stays on. */
  on?: boolean;
  /** How many things wait behind the button. */
  count?: number;
  danger?: boolean;
  /** Outside the rail, it is only as wide as its label. */
  narrow?: boolean;
}

export function RailButton(props: Props): ReactElement {
  const { label, icon: Icon, on, count = 0, danger, narrow, ...rest } = props;
  const colors = useColors();
  const scale = useTextScale();
  const width = useRailButtonWidth();
  const resting = danger ? 'danger' : 'text';
  const ink = on ? 'accentText' : resting;
  return (
    <Touchable
      aria-label={label}
      // Browsers read the first, tablets the second.
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      {...rest}
      style={[
        styles.button,
        !narrow && (width ? { width, flexGrow: 1 } : styles.inStrip),
        on && { backgroundColor: colors.accentWash, borderColor: colors.accent },
      ]}
    >
      <Icon size={ICON.regular} color={colors[ink]} />
      <Text size="caption" weight="medium" color={ink} centered>
        {label}
      </Text>
      {count > 0 && (
        <View
          style={[styles.count, { minWidth: SPACE.lg * scale, backgroundColor: colors.accent }]}
        >
          <Text size="caption" weight="semibold" color="onFill" centered>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: SPACE.xs + 2,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  inStrip: { paddingHorizontal: SPACE.sm },
  count: {
    position: 'absolute',
    top: 0,
    start: '58%',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
