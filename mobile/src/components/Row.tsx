import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../platform/access/textScale';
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
  /** More lines, under the subtitle and the badges. */
  children?: ReactNode;
}

/** Badges and buttons go under the text before they squeeze it to less than this. */
const LEAST_TEXT_WIDTH = 150;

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
  const textWidth = LEAST_TEXT_WIDTH * useTextScale();
  // In a tall row, the icon and the buttons stay on the line of the title and its badges.
  const isTall = Children.toArray(children).length > 0;
  const main = [styles.main, isTall && styles.atTop, { flexBasis: 2 * textWidth }];
  const content = (
    <>
      {leading}
      {Icon && (
        <View style={[styles.icon, { backgroundColor: colors.accentWash }]}>
          <Icon size={ICON.regular} color={colors.accentText} />
        </View>
      )}
      <View style={styles.body}>
        <View style={styles.top}>
          <View style={[styles.lines, { flexBasis: textWidth }]}>
            <Text weight="medium" color={pressable.disabled ? 'muted' : 'text'}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text size="small" color="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
        </View>
        {children}
      </View>
    </>
  );
  const frame = selected
    ? { backgroundColor: colors.accentWash, borderColor: colors.accent }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <View style={[styles.row, frame, style]}>
      {onPress ? (
        <Touchable {...pressable} onPress={onPress} testID={testID} style={main}>
          {content}
        </Touchable>
      ) : (
        <View testID={testID} style={main}>
          {content}
        </View>
      )}
      {actions ? (
        <View style={[styles.actions, isTall && styles.actionsAtTop]}>{actions}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  atTop: { alignItems: 'flex-start' },
  actionsAtTop: { alignSelf: 'flex-start', paddingTop: SPACE.md },
  icon: { padding: SPACE.md - 2, borderRadius: RADIUS.control },
  body: { flex: 1, gap: SPACE.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
  },
  lines: { flexGrow: 1, flexShrink: 1, gap: 2 },
  trailing: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingStart: 0,
  },
});
