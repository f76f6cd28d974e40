import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../platform/access/textScale';
import { SPACE, WIDTH, type Tone } from '../theme';
import { Actions } from './Actions';
import { Emblem } from './Emblem';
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
export function EmptyState({ icon, title, hint, tone = 'neutral', children }: Props): ReactElement {
  const measure = { maxWidth: WIDTH.sheet * useTextScale() };
  return (
    <View style={styles.area}>
      <Emblem icon={icon} tone={tone} />
      <Text size="heading" centered style={measure}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text color="muted" centered style={measure}>
          {hint}
        </Text>
      )}
      {children ? (
        <View style={styles.actions}>
          <Actions centered>{children}</Actions>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.xl,
  },
  actions: { alignSelf: 'stretch', marginTop: SPACE.lg },
});
