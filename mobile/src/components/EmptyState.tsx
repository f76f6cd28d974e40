import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON, SPACE, toneColors, useColors, WIDTH, type Tone } from '../theme';
import { Actions } from './Actions';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the place of a list or a document that is empty, finished or broken. */
export function EmptyState({
  icon: Icon,
  title,
  hint,
  tone = 'neutral',
  children,
}: Props): ReactElement {
  const { ink } = toneColors(useColors(), tone);
  return (
    <View style={styles.area}>
      <Icon size={ICON.large} color={ink} strokeWidth={1.5} />
      <Text size="heading" centered style={styles.text}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text color="muted" centered style={styles.text}>
          {hint}
        </Text>
      )}
      {children ? <Actions centered>{children}</Actions> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.xxl,
  },
  text: { maxWidth: WIDTH.sheet },
});
