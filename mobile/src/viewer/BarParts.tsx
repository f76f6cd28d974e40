import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../theme';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { ViewerProps } from './types';

export type Side = NonNullable<ViewerProps['side']>;

export function sideTestID(side: Side, name: string): string {
  return side === 'left' ? name : `right-${name}`;
}

/** Controls that stay on one line when the bar wraps. */
export function BarGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

interface BarButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

export const BarButton = memo(function BarButton(props: BarButtonProps): ReactElement {
  return <Button look="plain" iconOnly repeats {...props} />;
});

interface ReadoutProps {
  text: string;
  label: string;
  onPress: () => void;
  testID: string;
}

/** A figure that can be tapped to change it. */
export function Readout({ text, label, onPress, testID }: ReadoutProps): ReactElement {
  return (
    <Touchable testID={testID} aria-label={label} onPress={onPress} style={styles.readout}>
      <Text size="small" weight="medium" numberOfLines={1} style={styles.figures}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  readout: {
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  figures: { fontVariant: ['tabular-nums'] },
});
