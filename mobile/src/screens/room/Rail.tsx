import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Later } from '../../components/Later';
import { useTextScale } from '../../platform/access/textScale';
import { SPACE, useColors } from '../../theme';

const ONE_COLUMN = 112;
const MAX_SCALE = 1.6;
/** Two columns may take this share of the window. */
const MOST_SHARE = 0.28;

export function useRailButtonWidth(): number {
  return 96 * Math.min(useTextScale(), MAX_SCALE);
}

export function RailGroup(props: { divided?: boolean; children: ReactNode }): ReactElement {
  const { border } = useColors();
  return (
    <View style={[styles.group, props.divided && styles.divided, { borderColor: border }]}>
      {props.children}
    </View>
  );
}

interface Props {
  children: ReactNode;
  /** Stays in view if the rest has to scroll. */
  foot: ReactNode;
}

/** One column of tools, or two where one would hide some below the window's edge. */
export function Rail({ children, foot }: Props): ReactElement {
  const { t } = useTranslation();
  const { card, border } = useColors();
  const [heights, setHeights] = useState({ rail: Infinity, tools: 0, foot: 0 });
  const note = (name: keyof typeof heights, height: number): void =>
    setHeights((old) => ({ ...old, [name]: height }));
  const oneColumn = ONE_COLUMN * Math.min(useTextScale(), MAX_SCALE);
  const twoColumns = 2 * (useRailButtonWidth() + SPACE.xs + 1);
  const hasRoom = twoColumns <= MOST_SHARE * useWindowDimensions().width;
  const isDouble = hasRoom && heights.tools + heights.foot > heights.rail + 1;
  return (
    <View
      role="toolbar"
      aria-label={t('room.tools')}
      onLayout={({ nativeEvent }) =>
        Keyboard.isVisible() || note('rail', nativeEvent.layout.height)
      }
      style={[
        styles.rail,
        { width: isDouble ? twoColumns : oneColumn, backgroundColor: card, borderColor: border },
      ]}
    >
      <Later>
        <ScrollView onContentSizeChange={(_width, height) => isDouble || note('tools', height)}>
          {children}
        </ScrollView>
        <View onLayout={({ nativeEvent }) => isDouble || note('foot', nativeEvent.layout.height)}>
          <RailGroup divided>{foot}</RailGroup>
        </View>
      </Later>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderEndWidth: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs },
  divided: { borderTopWidth: 1 },
});
