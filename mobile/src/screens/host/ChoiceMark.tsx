import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { RADIUS, SPACE, useColors } from '../../theme';

/** A tick box that shows the place of its file in the meeting. 0 is not chosen. */
export function ChoiceMark({
  place,
  disabled,
}: {
  place: number;
  disabled?: boolean;
}): ReactElement {
  const colors = useColors();
  const unchosen = disabled
    ? { backgroundColor: colors.recess, borderColor: colors.border }
    : { borderColor: colors.fieldBorder };
  const chosen = { backgroundColor: colors.accent, borderColor: colors.accent };
  return (
    <View style={[styles.mark, place > 0 ? chosen : unchosen]}>
      {place > 0 && (
        <Text size="small" weight="semibold" color="onFill">
          {place}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: SPACE.xl + SPACE.xs,
    minHeight: SPACE.xl + SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
