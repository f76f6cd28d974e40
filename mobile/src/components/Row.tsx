import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON, RADIUS, SPACE, useColors } from '../theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** In place of the icon: a thumbnail, a tick box. */
  leading?: ReactNode;
  /** Badges and figures at the end. */
  trailing?: ReactNode;
  /** Buttons. They stand beside the pressable part, since controls must not nest. */
  actions?: ReactNode;
  selected?: boolean;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

/** One entry of any list, pressable if it has `onPress`. */
export function Row(props: Props): ReactElement {
  const {
    title,
    subtitle,
    icon: Icon,
    leading,
    trailing,
    actions,
    selected,
    children,
    onPress,
    testID,
    style,
    ...pressable
  } = props;
  const colors = useColors();
  const content = (
    <>
      {leading}
      {Icon && (
        <View style={[styles.icon, { backgroundColor: colors.accentWash }]}>
          <Icon size={ICON.regular} color={colors.accentText} />
        </View>
      )}
      <View style={styles.lines}>
        <Text weight="medium" color={pressable.disabled ? 'muted' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text size="small" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  const frame = selected
    ? { backgroundColor: colors.accentWash, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.row, frame, style]}>
      {onPress ? (
        <Touchable {...pressable} onPress={onPress} testID={testID} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View testID={testID} style={styles.main}>
          {content}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.card },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  icon: { padding: SPACE.md - 2, borderRadius: RADIUS.control },
  lines: { flex: 1, gap: 2 },
  trailing: {
    maxWidth: '50%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, paddingEnd: SPACE.sm },
});
