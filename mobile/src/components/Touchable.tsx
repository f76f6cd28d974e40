import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '../theme';
import { admitTap } from './taps';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** For a control that is meant to be tapped fast, as a page turn is. Any other acts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough, labelled by role, visibly pressed. */
export function Touchable({
  style,
  role = 'button',
  onPress,
  repeats,
  ...rest
}: TouchableProps): ReactElement {
  // react-native-web lets the space bar press buttons only, and leaves Enter on a link to an href.
  const keyboard = role !== 'button' && {
    onKeyDown: (event: { key: string; preventDefault: () => void }): void => {
      if (event.key !== (role === 'link' ? 'Enter' : ' ') || rest.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...keyboard}
      role={role}
      onPress={(event) => admitTap(event, repeats) && onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});
