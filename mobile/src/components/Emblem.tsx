import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ICON, RADIUS, SPACE, toneColors, useColors, type Tone } from '../theme';

/** The large icon above a message that fills a screen or a list. */
export function Emblem({ icon: Icon, tone }: { icon: LucideIcon; tone: Tone }): ReactElement {
  const { ink, wash } = toneColors(useColors(), tone);
  return (
    <View style={[styles.emblem, { backgroundColor: wash }]}>
      <Icon size={ICON.large} color={ink} strokeWidth={1.5} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { padding: SPACE.lg + SPACE.xs, borderRadius: RADIUS.pill, marginBottom: SPACE.sm },
});
